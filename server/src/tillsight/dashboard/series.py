"""Turnover per hour and per day, with zeros for intervals without sales."""

from collections import defaultdict
from datetime import date, datetime
from decimal import Decimal
from itertools import accumulate
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.periods import DateRange, Period
from tillsight.dashboard.schemas import DailySales, HourlySalesItem, HourlySalesPage
from tillsight.rollups.models import HourlySales
from tillsight.rollups.queries import build_hourly_sales_filter

KeyT = TypeVar("KeyT")


class IntervalSales(NamedTuple):
    turnover: Decimal
    receipt_count: int


def list_hourly_sales(
    db: Session, *, scope: BranchScope, day: date, branch_id: UUID | None = None
) -> HourlySalesPage:
    """Return 24 items in business-day order. `branch_id` only labels them."""
    sales = _sum_sales(db, scope, DateRange(day, day), group_column=HourlySales.hour)
    items = [
        HourlySalesItem(
            branch_id=branch_id,
            date=day,
            hour=hour,
            turnover=sales[hour].turnover,
            receipt_count=sales[hour].receipt_count,
        )
        for hour in scope.business.calendar.list_hours()
    ]
    return HourlySalesPage(items=items, next_cursor=None, untimed_turnover=sales[None].turnover)


def list_daily_sales(db: Session, *, scope: BranchScope, date_range: DateRange) -> list[DailySales]:
    sales = _sum_sales(db, scope, date_range, group_column=HourlySales.business_date)
    return [
        DailySales(date=day, turnover=sales[day].turnover, receipt_count=sales[day].receipt_count)
        for day in date_range.list_dates()
    ]


def list_cumulative_turnover(
    db: Session,
    *,
    scope: BranchScope,
    period: Period,
    date_range: DateRange,
    cutoff: datetime | None = None,
) -> list[Decimal]:
    """Return the running total per hour of a day or per day of a longer period, up to `cutoff`."""
    calendar = scope.business.calendar
    if period is not Period.DAY:
        end = calendar.get_business_date(cutoff) if cutoff else date_range.end
        days = list_daily_sales(db, scope=scope, date_range=DateRange(date_range.start, end))
        return list(accumulate(day.turnover for day in days))
    hourly_sales = list_hourly_sales(db, scope=scope, day=date_range.start)
    amounts = [item.turnover for item in hourly_sales.items]
    # Sales without a time offset the whole curve, so that it ends at the day's turnover.
    amounts[0] += hourly_sales.untimed_turnover
    if cutoff:
        amounts = amounts[: calendar.list_hours().index(calendar.get_local_time(cutoff).hour) + 1]
    return list(accumulate(amounts))


def _sum_sales(
    db: Session,
    scope: BranchScope,
    date_range: DateRange,
    *,
    group_column: InstrumentedAttribute[KeyT],
) -> defaultdict[KeyT, IntervalSales]:
    rows = db.execute(
        select(group_column, func.sum(HourlySales.turnover), func.sum(HourlySales.receipt_count))
        .where(build_hourly_sales_filter(scope, date_range))
        .group_by(group_column)
    )
    no_sales = IntervalSales(scope.business.zero_amount, 0)
    sales = {key: IntervalSales(turnover, receipt_count) for key, turnover, receipt_count in rows}
    return defaultdict(lambda: no_sales, sales)
