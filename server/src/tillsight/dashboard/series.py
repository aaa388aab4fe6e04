"""Turnover per hour and per day, with zeros for intervals without sales."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import date, datetime
from decimal import Decimal
from itertools import accumulate
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import ONE_DAY, DateRange
from tillsight.dashboard.schemas import HourlySalesItem, HourlySalesPage, TurnoverCurve
from tillsight.rollups.models import DailySales, HourlySales
from tillsight.rollups.queries import build_dates_filter, build_sales_sums

DAILY_SUMS = build_sales_sums(DailySales)
SALES_BY_DATE = select(DailySales.business_date, *DAILY_SUMS).group_by(DailySales.business_date)
SALES_BY_HOUR = select(
    HourlySales.business_date,
    HourlySales.hour,
    func.sum(HourlySales.turnover),
    func.sum(HourlySales.receipt_count),
).group_by(HourlySales.business_date, HourlySales.hour)

FiguresByDate = Mapping[date, Mapping[str, Any]]
"""The values of `build_sales_sums` by date and label."""


class HourSales(NamedTuple):
    turnover: Decimal
    receipt_count: int


def load_daily_figures(
    db: Session, *, scope: BranchScope, dates: Collection[date]
) -> FiguresByDate:
    statement = SALES_BY_DATE.where(build_dates_filter(DailySales, scope, dates))
    names = [column.name for column in DAILY_SUMS]
    figures = {day: dict(zip(names, sums, strict=True)) for day, *sums in db.execute(statement)}
    no_sales = dict.fromkeys(names, scope.business.zero_amount)
    return defaultdict(lambda: no_sales, figures)


def list_hourly_sales(
    db: Session, *, scope: BranchScope, day: date, branch_id: UUID | None = None
) -> HourlySalesPage:
    """Return 24 items in business-day order. `branch_id` only labels them."""
    sales = _load_hourly_sales(db, scope, [day])
    items = [
        HourlySalesItem(
            branch_id=branch_id,
            date=day,
            hour=hour,
            turnover=sales[day, hour].turnover,
            receipt_count=sales[day, hour].receipt_count,
        )
        for hour in scope.business.calendar.list_hours()
    ]
    return HourlySalesPage(
        items=items, next_cursor=None, untimed_turnover=sales[day, None].turnover
    )


def build_daily_curve(
    business: Business,
    figures: FiguresByDate,
    *,
    current_range: DateRange,
    previous_range: DateRange,
    cutoff: datetime | None,
) -> TurnoverCurve:
    """Return the running totals per day. The current one ends on the day of `cutoff`."""

    def accumulate_turnover(date_range: DateRange) -> list[Decimal]:
        return list(accumulate(figures[day]["turnover"] for day in date_range.list_dates()))

    end = business.calendar.get_business_date(cutoff) if cutoff else current_range.end
    return TurnoverCurve(
        current=accumulate_turnover(DateRange(current_range.start, end)),
        previous=accumulate_turnover(previous_range),
    )


def load_hourly_curve(
    db: Session, *, scope: BranchScope, day: date, cutoff: datetime | None
) -> TurnoverCurve:
    """Return the running totals per hour. The current one ends in the hour of `cutoff`."""
    calendar = scope.business.calendar
    hours = calendar.list_hours()
    sales = _load_hourly_sales(db, scope, [day - ONE_DAY, day])

    def accumulate_turnover(business_date: date) -> list[Decimal]:
        amounts = [sales[business_date, hour].turnover for hour in hours]
        # Sales without a time offset the whole curve, so that it ends at the day's turnover.
        amounts[0] += sales[business_date, None].turnover
        return list(accumulate(amounts))

    hour_count = hours.index(calendar.get_local_time(cutoff).hour) + 1 if cutoff else len(hours)
    return TurnoverCurve(
        current=accumulate_turnover(day)[:hour_count], previous=accumulate_turnover(day - ONE_DAY)
    )


def _load_hourly_sales(
    db: Session, scope: BranchScope, dates: Collection[date]
) -> Mapping[tuple[date, int | None], HourSales]:
    rows = db.execute(SALES_BY_HOUR.where(build_dates_filter(HourlySales, scope, dates)))
    sales = {(day, hour): HourSales(turnover, count) for day, hour, turnover, count in rows}
    no_sales = HourSales(scope.business.zero_amount, 0)
    return defaultdict(lambda: no_sales, sales)
