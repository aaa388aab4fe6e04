from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import LateralFromClause

from tillsight.businesses.models import Business, Till
from tillsight.businesses.references import resolve_staff_id
from tillsight.core.errors import InvalidInputError
from tillsight.core.money import validate_amount
from tillsight.core.schemas import MAX_TIMESTAMP
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row
from tillsight.live.models import Shift
from tillsight.live.schemas import ShiftInput
from tillsight.rollups.queries import sum_amount
from tillsight.sales.enums import ReceiptStatus, ReceiptType
from tillsight.sales.models import Receipt


def store_shift(db: Session, *, business: Business, till: Till, record: ShiftInput) -> RecordStatus:
    """Create or update a shift. An omitted field keeps its stored value."""
    if record.closed_at and record.closed_at < record.opened_at:
        raise InvalidInputError(f"closedAt {record.closed_at} precedes openedAt {record.opened_at}")
    values = record.model_dump(include={"version", "opened_at", "closed_at"}, exclude_none=True)
    amounts = record.model_dump(include={"opening_float", "counted_cash"}, exclude_none=True)
    for name, amount in amounts.items():
        values[name] = validate_amount(amount, name=to_camel(name), minor_unit=business.minor_unit)
    if record.staff:
        values["staff_id"] = resolve_staff_id(db, business_id=business.id, staff=record.staff)

    key = till.build_record_key(record.external_id)
    stored = db.scalar(select(Shift).filter_by(**key))
    if stored and _is_outdated(record, stored):
        # An opening record that arrives after the closing record supplies what that one omitted.
        missing_names = {
            name for name in ("opening_float", "staff_id") if getattr(stored, name) is None
        }
        values = {name: values[name] for name in missing_names & values.keys()}
    _, status = upsert_row(db, model=Shift, key=key, values=values)
    return status


def _is_outdated(record: ShiftInput, stored: Shift) -> bool:
    if record.version != stored.version:
        return record.version < stored.version
    return stored.closed_at is not None and record.closed_at is None


def build_shift_totals(
    business: Business, *receipt_filters: ColumnElement[bool]
) -> LateralFromClause:
    """Return a lateral subquery with the sales figures of each `Shift` row of the outer query."""
    cash = sum_amount(Receipt.cash_amount, business)
    opening_float = func.coalesce(Shift.opening_float, 0)
    expected_cash = opening_float + cash + sum_amount(Receipt.cash_tip_amount, business)
    return (
        select(
            sum_amount(Receipt.total_amount, business).label("total"),
            func.count().filter(Receipt.type == ReceiptType.SALE).label("receipt_count"),
            cash.label("cash"),
            sum_amount(Receipt.card_amount, business).label("card"),
            sum_amount(Receipt.other_amount, business).label("other"),
            expected_cash.label("expected_cash"),
            (Shift.counted_cash - expected_cash).label("cash_difference"),
        )
        .where(
            Receipt.till_id == Shift.till_id,
            Receipt.status == ReceiptStatus.CLOSED,
            Receipt.closed_at >= Shift.opened_at,
            Receipt.closed_at < func.coalesce(Shift.closed_at, MAX_TIMESTAMP),
            *receipt_filters,
        )
        .correlate(Shift)
        .lateral("shift_totals")
    )
