from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import chain
from typing import Any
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
from tillsight.dashboard import schemas
from tillsight.dashboard.comparison import (
    build_turnover_figures,
    calculate_comparable_days,
    get_comparison_cutoff,
    list_partial_day_turnover,
)
from tillsight.dashboard.schemas import SalesSummary, TurnoverBreakdown
from tillsight.dashboard.series import (
    FiguresByDate,
    build_daily_curve,
    load_daily_figures,
    load_hourly_curve,
)
from tillsight.live.tills import list_silent_tills
from tillsight.rollups.models import DailySales


def get_sales_summary(
    db: Session, *, scope: BranchScope, period: Period, day: date, branch_id: UUID | None = None
) -> SalesSummary:
    """Summarize the period that contains `day`. `branch_id` only labels the result."""
    business = scope.business
    current_range = calculate_period_range(period, day)
    previous_range = calculate_previous_range(period, current_range)
    cutoff = get_comparison_cutoff(business, current_range)
    earlier_ranges = [previous_range]
    if period is Period.DAY:
        earlier_ranges.append(calculate_period_range(period, day - timedelta(weeks=1)))

    current_dates = current_range.list_dates()
    earlier_dates = chain.from_iterable(days.list_dates() for days in earlier_ranges)
    daily_figures = load_daily_figures(db, scope=scope, dates=[*earlier_dates, *current_dates])
    current_days = [daily_figures[business_date] for business_date in current_dates]
    totals: dict[str, Any] = {
        name: sum((figures[name] for figures in current_days), business.zero_amount)
        for name in current_days[0]
    }
    earlier_turnovers = _sum_comparable_turnovers(
        db,
        scope,
        daily_figures,
        current_range=current_range,
        earlier_ranges=earlier_ranges,
        cutoff=cutoff,
    )
    figures = build_turnover_figures(
        business,
        turnover=totals["turnover"],
        prev_turnover=earlier_turnovers[0],
        receipt_count=totals["receipt_count"],
    )
    last_week_turnover = last_week_change_percent = None
    if period is Period.DAY:
        last_week_turnover = earlier_turnovers[1]
        last_week_change_percent = calculate_change_percent(
            figures.turnover, previous=last_week_turnover
        )
        curve = load_hourly_curve(db, scope=scope, day=day, cutoff=cutoff)
    else:
        curve = build_daily_curve(
            business,
            daily_figures,
            current_range=current_range,
            previous_range=previous_range,
            cutoff=cutoff,
        )
    has_receipts = totals["receipt_count"] + totals["refund_count"] > 0
    return SalesSummary(
        **dict(figures),
        branch_id=branch_id,
        period=period,
        from_date=current_range.start,
        to_date=current_range.end,
        cash=totals["cash"],
        card=totals["card"],
        other=totals["other"],
        compared_until=cutoff,
        last_week_turnover=last_week_turnover,
        last_week_change_percent=last_week_change_percent,
        breakdown=TurnoverBreakdown.model_validate(totals),
        days=[
            schemas.DailySales(
                date=business_date, turnover=sums["turnover"], receipt_count=sums["receipt_count"]
            )
            for business_date, sums in zip(current_dates, current_days, strict=True)
        ],
        curve=curve,
        silent_tills=list_silent_tills(db, scope=scope, date_range=current_range),
        last_sale_date=None if has_receipts else _find_last_sale_date(db, scope),
    )


def _sum_comparable_turnovers(
    db: Session,
    scope: BranchScope,
    daily_figures: FiguresByDate,
    *,
    current_range: DateRange,
    earlier_ranges: list[DateRange],
    cutoff: datetime | None,
) -> list[Decimal]:
    """Return the turnover of each of `earlier_ranges`, up to the day and time of `cutoff`."""
    comparisons = [
        calculate_comparable_days(
            scope.business, current_range=current_range, earlier_range=earlier_range, cutoff=cutoff
        )
        for earlier_range in earlier_ranges
    ]
    partial_days = list_partial_day_turnover(
        db, scope=scope, comparisons=comparisons, cutoff=cutoff
    )
    return [
        scope.business.zero_amount
        + sum(daily_figures[day]["turnover"] for day in days.whole_dates)
        + sum(row.turnover for row in partial_days if row.business_date == days.partial_date)
        for days in comparisons
    ]


def _find_last_sale_date(db: Session, scope: BranchScope) -> date | None:
    return db.scalar(
        select(func.max(DailySales.business_date)).where(
            scope.build_filter(DailySales.business_id, DailySales.branch_id),
            DailySales.business_date <= scope.business.calendar.get_current_date(),
        )
    )
