from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, case, func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch
from tillsight.businesses.periods import (
    Period,
    calculate_period_range,
    calculate_previous_range,
)
from tillsight.dashboard.comparison import (
    build_turnover_figures,
    calculate_comparable_days,
    get_comparison_cutoff,
    list_partial_day_turnover,
)
from tillsight.dashboard.schemas import BranchSummary, BranchSummaryPage
from tillsight.live.tills import list_silent_tills
from tillsight.rollups.models import DailySales
from tillsight.rollups.queries import build_dates_filter


def list_branch_summaries(
    db: Session, *, scope: BranchScope, period: Period, day: date
) -> BranchSummaryPage:
    """List every branch in `scope` by descending turnover, with their total."""
    business = scope.business
    current_range = calculate_period_range(period, day)
    cutoff = get_comparison_cutoff(business, current_range)
    previous_range = calculate_previous_range(period, current_range)
    previous_days = calculate_comparable_days(
        business, current_range=current_range, earlier_range=previous_range, cutoff=cutoff
    )
    is_current = DailySales.business_date >= current_range.start
    dates = [*previous_days.whole_dates, *current_range.list_dates()]
    sales_filter = and_(
        DailySales.branch_id == Branch.id, build_dates_filter(DailySales, scope, dates)
    )
    turnover = func.sum(case((is_current, DailySales.turnover), else_=0)).label("turnover")
    rows = db.execute(
        select(
            Branch.id,
            Branch.name,
            turnover,
            func.sum(case((~is_current, DailySales.turnover), else_=0)).label("prev_turnover"),
            func.sum(case((is_current, DailySales.receipt_count), else_=0)).label("receipt_count"),
        )
        .outerjoin(DailySales, sales_filter)
        .where(scope.build_filter(Branch.business_id, Branch.id))
        .group_by(Branch.id)
        .order_by(turnover.desc(), Branch.name)
    ).all()
    partial_turnover_by_branch = defaultdict[UUID, Decimal](lambda: business.zero_amount)
    for partial_day in list_partial_day_turnover(
        db, scope=scope, comparisons=[previous_days], cutoff=cutoff
    ):
        partial_turnover_by_branch[partial_day.branch_id] += partial_day.turnover
    items = []
    for row in rows:
        figures = build_turnover_figures(
            business,
            turnover=row.turnover + business.zero_amount,
            prev_turnover=row.prev_turnover + partial_turnover_by_branch[row.id],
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
