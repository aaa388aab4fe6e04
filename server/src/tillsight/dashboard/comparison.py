"""Like-for-like comparison with an earlier period."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import ONE_DAY, DateRange
from tillsight.core.clock import get_current_time
from tillsight.core.money import calculate_average, calculate_change_percent
from tillsight.core.sql import build_any_filter
from tillsight.dashboard.schemas import TurnoverFigures
from tillsight.rollups.models import HourlySales
from tillsight.rollups.queries import build_dates_filter
from tillsight.sales.enums import ReceiptStatus
from tillsight.sales.models import Receipt

HOURLY_TURNOVER = select(
    HourlySales.business_date, HourlySales.branch_id, func.sum(HourlySales.turnover)
).group_by(HourlySales.business_date, HourlySales.branch_id)
RECEIPT_TURNOVER = (
    select(Receipt.business_date, Receipt.branch_id, func.sum(Receipt.total_amount))
    .where(Receipt.status == ReceiptStatus.CLOSED)
    .group_by(Receipt.business_date, Receipt.branch_id)
)


@dataclass(frozen=True)
class ComparableDays:
    """The part of an earlier period that corresponds to the elapsed part of the current one."""

    whole_dates: list[date]
    partial_date: date | None = None
    """The date that counts only up to the local time of the cutoff."""


class PartialDayTurnover(NamedTuple):
    business_date: date
    branch_id: UUID
    turnover: Decimal


def get_comparison_cutoff(business: Business, current_range: DateRange) -> datetime | None:
    """Return the current time while `current_range` is in progress, else None."""
    now = get_current_time()
    return now if business.calendar.get_business_date(now) in current_range else None


def calculate_comparable_days(
    business: Business,
    *,
    current_range: DateRange,
    earlier_range: DateRange,
    cutoff: datetime | None,
) -> ComparableDays:
    if cutoff:
        elapsed_time = business.calendar.get_business_date(cutoff) - current_range.start
        partial_date = earlier_range.start + elapsed_time
        if partial_date in earlier_range:
            whole_days = DateRange(earlier_range.start, partial_date - ONE_DAY)
            return ComparableDays(whole_days.list_dates(), partial_date)
    return ComparableDays(earlier_range.list_dates())


def list_partial_day_turnover(
    db: Session,
    *,
    scope: BranchScope,
    comparisons: Sequence[ComparableDays],
    cutoff: datetime | None,
) -> list[PartialDayTurnover]:
    """Return rows that sum to the turnover of each `partial_date` up to the time of `cutoff`."""
    dates = [days.partial_date for days in comparisons if days.partial_date]
    if cutoff is None or not dates:
        return []
    calendar = scope.business.calendar
    local_time = calendar.get_local_time(cutoff)
    hours = calendar.list_hours()
    whole_hours = HOURLY_TURNOVER.where(
        build_dates_filter(HourlySales, scope, dates),
        build_any_filter(HourlySales.hour, hours[: hours.index(local_time.hour)]),
    )
    partial_hours = (
        RECEIPT_TURNOVER.where(
            scope.build_filter(Receipt.business_id, Receipt.branch_id),
            Receipt.business_date == day,
            Receipt.hour == local_time.hour,
            Receipt.closed_at <= calendar.get_instant(day, local_time),
        )
        for day in dates
    )
    return [PartialDayTurnover(*row) for row in db.execute(union_all(whole_hours, *partial_hours))]


def build_turnover_figures(
    business: Business, *, turnover: Decimal, prev_turnover: Decimal, receipt_count: int
) -> TurnoverFigures:
    return TurnoverFigures(
        turnover=turnover,
        prev_turnover=prev_turnover,
        change_percent=calculate_change_percent(turnover, previous=prev_turnover),
        receipt_count=receipt_count,
        average_receipt=calculate_average(
            turnover, count=receipt_count, minor_unit=business.minor_unit
        ),
    )
