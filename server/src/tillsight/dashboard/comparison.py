"""Like-for-like comparison with an earlier period."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Subquery, func, or_, select, union_all
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import DateRange
from tillsight.core.clock import get_current_time
from tillsight.core.money import calculate_average, calculate_change_percent
from tillsight.dashboard.schemas import TurnoverFigures
from tillsight.rollups.models import HourlySales
from tillsight.rollups.queries import build_hourly_sales_filter
from tillsight.sales.enums import ReceiptStatus
from tillsight.sales.models import Receipt


def get_comparison_cutoff(business: Business, current_range: DateRange) -> datetime | None:
    """Return the current time while `current_range` is in progress, else None."""
    now = get_current_time()
    return now if business.calendar.get_business_date(now) in current_range else None


def sum_comparable_turnover(
    db: Session,
    *,
    scope: BranchScope,
    current_range: DateRange,
    earlier_range: DateRange,
    cutoff: datetime | None,
) -> dict[UUID, Decimal]:
    """Return each branch's turnover in `earlier_range`, up to the day and time of `cutoff`."""
    rows = _select_comparable_rows(scope, current_range, earlier_range, cutoff)
    statement = select(rows.c.branch_id, func.sum(rows.c.turnover)).group_by(rows.c.branch_id)
    return dict(db.execute(statement).all())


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


def _select_comparable_rows(
    scope: BranchScope, current_range: DateRange, earlier_range: DateRange, cutoff: datetime | None
) -> Subquery:
    whole_period = select(HourlySales.branch_id, HourlySales.turnover).where(
        build_hourly_sales_filter(scope, earlier_range)
    )
    if cutoff is None:
        return whole_period.subquery()
    calendar = scope.business.calendar
    last_date = earlier_range.start + (calendar.get_business_date(cutoff) - current_range.start)
    if last_date > earlier_range.end:
        return whole_period.subquery()

    local_time = calendar.get_local_time(cutoff)
    hours = calendar.list_hours()
    completed_hours = hours[: hours.index(local_time.hour)]
    whole_hours = whole_period.where(
        HourlySales.business_date <= last_date,
        or_(HourlySales.business_date < last_date, HourlySales.hour.in_(completed_hours)),
    )
    partial_hour = select(Receipt.branch_id, Receipt.total_amount).where(
        scope.build_filter(Receipt.business_id, Receipt.branch_id),
        Receipt.business_date == last_date,
        Receipt.hour == local_time.hour,
        Receipt.status == ReceiptStatus.CLOSED,
        Receipt.closed_at <= calendar.get_instant(last_date, local_time),
    )
    return union_all(whole_hours, partial_hour).subquery()
