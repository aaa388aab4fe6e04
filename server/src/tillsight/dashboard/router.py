from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tillsight.auth.dependencies import BranchIdQuery, CurrentMember, require_filtered_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.businesses.periods import Period, calculate_period_range
from tillsight.core.dependencies import Database
from tillsight.core.pagination import LimitQuery
from tillsight.core.schemas import DateInput
from tillsight.dashboard import branches, series, summary, top_products
from tillsight.dashboard.schemas import (
    BranchSummaryPage,
    HourlySalesPage,
    SalesSummary,
    TopProductPage,
)

DEFAULT_TOP_PRODUCT_COUNT = 5

router = APIRouter(tags=["sales"])


async def get_requested_date(
    member: CurrentMember, day: Annotated[DateInput | None, Query(alias="date")] = None
) -> date:
    return day or member.business.calendar.get_current_date()


RequestedDate = Annotated[date, Depends(get_requested_date)]
SalesScope = Annotated[BranchScope, require_filtered_scope(PermissionCode.SALES_VIEW)]


@router.get("/summary")
def get_summary(
    db: Database,
    scope: SalesScope,
    day: RequestedDate,
    period: Period = Period.DAY,
    branch_id: BranchIdQuery = None,
) -> SalesSummary:
    """Summarize the day, week or month that contains `date` (default: today)."""
    return summary.get_sales_summary(db, scope=scope, period=period, day=day, branch_id=branch_id)


@router.get("/summary/branches")
def list_branch_summaries(
    db: Database, scope: SalesScope, day: RequestedDate, period: Period = Period.DAY
) -> BranchSummaryPage:
    """Compare the permitted branches."""
    return branches.list_branch_summaries(db, scope=scope, period=period, day=day)


@router.get("/summary/top-products")
def list_top_products(
    db: Database,
    scope: SalesScope,
    day: RequestedDate,
    period: Period = Period.DAY,
    limit: LimitQuery = DEFAULT_TOP_PRODUCT_COUNT,
) -> TopProductPage:
    """List the products with the highest turnover."""
    date_range = calculate_period_range(period, day)
    items = top_products.list_top_products(db, scope=scope, date_range=date_range, limit=limit)
    return TopProductPage(items=items, next_cursor=None)


@router.get("/hourly")
def list_hourly_sales(
    db: Database, scope: SalesScope, day: RequestedDate, branch_id: BranchIdQuery = None
) -> HourlySalesPage:
    """List the 24 hours of a business day, starting at the business's `dayStartHour`."""
    return series.list_hourly_sales(db, scope=scope, day=day, branch_id=branch_id)
