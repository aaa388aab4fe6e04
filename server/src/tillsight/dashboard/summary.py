from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.periods import (
    DateRange,
    Period,
    calculate_period_range,
    calculate_previous_range,
)
from tillsight.core.money import calculate_change_percent
from tillsight.dashboard.comparison import (
    build_turnover_figures,
    get_comparison_cutoff,
    sum_comparable_turnover,
)
from tillsight.dashboard.schemas import SalesSummary, TurnoverBreakdown, TurnoverCurve
from tillsight.dashboard.series import list_cumulative_turnover, list_daily_sales
from tillsight.live.tills import list_silent_tills
from tillsight.rollups.models import HourlySales
from tillsight.rollups.queries import build_hourly_sales_filter, build_sales_total_columns


def get_sales_summary(
    db: Session, *, scope: BranchScope, period: Period, day: date, branch_id: UUID | None = None
) -> SalesSummary:
    """Summarize the period that contains `day`. `branch_id` only labels the result."""
    business = scope.business
    current_range = calculate_period_range(period, day)
    previous_range = calculate_previous_range(period, current_range)
    cutoff = get_comparison_cutoff(business, current_range)

    def sum_earlier_turnover(earlier_range: DateRange) -> Decimal:
        turnover_by_branch = sum_comparable_turnover(
            db, scope=scope, current_range=current_range, earlier_range=earlier_range, cutoff=cutoff
        )
        return sum(turnover_by_branch.values(), business.zero_amount)

    totals = db.execute(
        select(*build_sales_total_columns(business)).where(
            build_hourly_sales_filter(scope, current_range)
        )
    ).one()
    figures = build_turnover_figures(
        business,
        turnover=totals.turnover,
        prev_turnover=sum_earlier_turnover(previous_range),
        receipt_count=totals.receipt_count,
    )
    last_week_turnover = last_week_change_percent = None
    if period is Period.DAY:
        same_weekday = day - timedelta(weeks=1)
        last_week_turnover = sum_earlier_turnover(DateRange(same_weekday, same_weekday))
        last_week_change_percent = calculate_change_percent(
            totals.turnover, previous=last_week_turnover
        )
    has_receipts = totals.receipt_count + totals.refund_count > 0
    return SalesSummary(
        **dict(figures),
        branch_id=branch_id,
        period=period,
        from_date=current_range.start,
        to_date=current_range.end,
        cash=totals.cash,
        card=totals.card,
        other=totals.other,
        compared_until=cutoff,
        last_week_turnover=last_week_turnover,
        last_week_change_percent=last_week_change_percent,
        breakdown=TurnoverBreakdown.model_validate(totals, from_attributes=True),
        days=list_daily_sales(db, scope=scope, date_range=current_range),
        curve=TurnoverCurve(
            current=list_cumulative_turnover(
                db, scope=scope, period=period, date_range=current_range, cutoff=cutoff
            ),
            previous=list_cumulative_turnover(
                db, scope=scope, period=period, date_range=previous_range
            ),
        ),
        silent_tills=list_silent_tills(db, scope=scope, date_range=current_range),
        last_sale_date=None if has_receipts else _find_last_sale_date(db, scope),
    )


def _find_last_sale_date(db: Session, scope: BranchScope) -> date | None:
    return db.scalar(
        select(func.max(HourlySales.business_date)).where(
            scope.build_filter(HourlySales.business_id, HourlySales.branch_id),
            HourlySales.business_date <= scope.business.calendar.get_current_date(),
        )
    )
