from datetime import date

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch
from tillsight.businesses.periods import Period, calculate_period_range, calculate_previous_range
from tillsight.dashboard.comparison import (
    build_turnover_figures,
    get_comparison_cutoff,
    sum_comparable_turnover,
)
from tillsight.dashboard.schemas import BranchSummary, BranchSummaryPage
from tillsight.live.tills import list_silent_tills
from tillsight.rollups.models import HourlySales
from tillsight.rollups.queries import build_hourly_sales_filter, sum_amount


def list_branch_summaries(
    db: Session, *, scope: BranchScope, period: Period, day: date
) -> BranchSummaryPage:
    """List every branch in `scope` by descending turnover, with their total."""
    business = scope.business
    current_range = calculate_period_range(period, day)
    cutoff = get_comparison_cutoff(business, current_range)
    prev_turnover_by_branch = sum_comparable_turnover(
        db,
        scope=scope,
        current_range=current_range,
        earlier_range=calculate_previous_range(period, current_range),
        cutoff=cutoff,
    )
    turnover = sum_amount(HourlySales.turnover, business).label("turnover")
    receipt_count = func.coalesce(func.sum(HourlySales.receipt_count), 0).label("receipt_count")
    sales_filter = build_hourly_sales_filter(scope, current_range)
    rows = db.execute(
        select(Branch.id, Branch.name, turnover, receipt_count)
        .outerjoin(HourlySales, and_(HourlySales.branch_id == Branch.id, sales_filter))
        .where(scope.build_filter(Branch.business_id, Branch.id))
        .group_by(Branch.id)
        .order_by(turnover.desc(), Branch.name)
    )
    items = []
    for row in rows:
        figures = build_turnover_figures(
            business,
            turnover=row.turnover,
            prev_turnover=prev_turnover_by_branch.get(row.id, business.zero_amount),
            receipt_count=row.receipt_count,
        )
        items.append(BranchSummary(branch_id=row.id, name=row.name, **dict(figures)))
    total = build_turnover_figures(
        business,
        turnover=sum((item.turnover for item in items), business.zero_amount),
        prev_turnover=sum((item.prev_turnover for item in items), business.zero_amount),
        receipt_count=sum(item.receipt_count for item in items),
    )
    return BranchSummaryPage(
        items=items,
        next_cursor=None,
        period=period,
        from_date=current_range.start,
        to_date=current_range.end,
        total=total,
        compared_until=cutoff,
        silent_tills=list_silent_tills(db, scope=scope, date_range=current_range),
    )
