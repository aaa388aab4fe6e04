"""Till status, derived from each till's latest shift and latest request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, StaffMember, Till
from tillsight.businesses.periods import DateRange
from tillsight.core.clock import get_current_time
from tillsight.core.sql import AnySelect
from tillsight.live.models import Shift
from tillsight.live.schemas import TillContact, TillItem
from tillsight.live.shifts import build_shift_totals

SILENCE_TIMEOUT = timedelta(minutes=10)

HAS_OPEN_SHIFT = and_(Shift.id.is_not(None), Shift.closed_at.is_(None))
LAST_CONTACT_TIME = func.coalesce(Till.last_seen_at, Shift.opened_at)
LATEST_SHIFT_ID = (
    select(Shift.id)
    .where(Shift.till_id == Till.id)
    .order_by(Shift.opened_at.desc(), Shift.id.desc())
    .limit(1)
    .correlate(Till)
    .scalar_subquery()
)
TILL_CONTACTS = (
    select(Till.id, Till.branch_id, Branch.name.label("branch_name"), Till.name, Till.last_seen_at)
    .join_from(Till, Branch, Branch.id == Till.branch_id)
    .outerjoin(Shift, Shift.id == LATEST_SHIFT_ID)
    .order_by(Branch.name, Till.name)
)


def list_tills(db: Session, *, scope: BranchScope, till_id: UUID | None = None) -> list[TillItem]:
    totals = build_shift_totals(scope.business)
    statement = (
        _select_tills(scope)
        .outerjoin(StaffMember, StaffMember.id == Shift.staff_id)
        .join(totals, true())
        .add_columns(
            HAS_OPEN_SHIFT.label("open"),
            _build_silence_filter().label("is_silent"),
            StaffMember.name.label("cashier"),
            StaffMember.id.label("cashier_id"),
            Shift.opened_at,
            Shift.closed_at,
            Shift.opening_float,
            Shift.counted_cash,
            *totals.columns,
        )
    )
    if till_id:
        statement = statement.where(Till.id == till_id)
    return [TillItem.model_validate(row) for row in db.execute(statement).mappings()]


def list_silent_tills(
    db: Session, *, scope: BranchScope, date_range: DateRange
) -> list[TillContact]:
    """List the silent tills whose unsent receipts could belong to `date_range`."""
    calendar = scope.business.calendar
    if date_range.start > calendar.get_current_date():
        return []
    range_end = calendar.get_day_start(date_range.end + timedelta(days=1))
    # Implied by the silence filter, but it saves the shift lookup for each active till.
    is_inactive = func.coalesce(Till.last_seen_at <= get_current_time() - SILENCE_TIMEOUT, true())
    statement = _select_tills(scope).where(
        is_inactive, _build_silence_filter(), range_end > LAST_CONTACT_TIME
    )
    return [TillContact.model_validate(row) for row in db.execute(statement).mappings()]


def _select_tills(scope: BranchScope) -> AnySelect:
    return TILL_CONTACTS.where(scope.build_filter(Till.business_id, Till.branch_id))


def _build_silence_filter() -> ColumnElement[bool]:
    return and_(HAS_OPEN_SHIFT, get_current_time() - SILENCE_TIMEOUT >= LAST_CONTACT_TIME)
