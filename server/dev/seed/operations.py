"""The demo's keys, open receipts, shifts, audit events, reservations and messages."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBranch, DemoBusiness
from dev.seed.events import generate_events
from dev.seed.floor import generate_versions, list_slots
from dev.seed.keys import seed_keys
from dev.seed.messages import seed_messages
from dev.seed.receipts import build_table_reference
from dev.seed.reservations import generate_reservations
from dev.seed.shifts import generate_shifts
from tillsight.auth.models import Membership
from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import DiningTable, StaffMember, Till, TillRecord
from tillsight.businesses.references import resolve_references
from tillsight.core.clock import get_current_time
from tillsight.core.models import Base
from tillsight.events.models import AuditEvent, EventRead
from tillsight.events.schemas import AuditEventInput
from tillsight.events.service import build_event_filter
from tillsight.live.models import Shift
from tillsight.live.schemas import ShiftInput
from tillsight.reservations.models import Reservation, ReservationStatus
from tillsight.sales.calculation import build_receipt_draft
from tillsight.sales.drafts import ReceiptSource
from tillsight.sales.enums import OPEN_STATUSES
from tillsight.sales.ingestion import store_receipts
from tillsight.sales.models import Receipt

# The first branch also gets earlier cycles, which leave delivered and cancelled takeaway orders.
EARLIER_TAKEAWAY_CYCLE_COUNT = 3
UNREAD_PERIOD = timedelta(hours=6)


def seed_operations(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    now = get_current_time()
    latest_closing_time = db.scalar(
        select(func.max(Shift.closed_at)).filter_by(business_id=demo.business.id)
    )
    since = latest_closing_time or now - timedelta(days=history_days)
    seed_keys(db, demo)
    for branch in demo.branches:
        _seed_reservations(db, branch, since)
        earlier_cycle_count = EARLIER_TAKEAWAY_CYCLE_COUNT if branch is demo.branches[0] else 0
        for till in branch.tills:
            _seed_floor(db, branch, till, earlier_cycle_count)
            _store_till_records(db, Shift, till, generate_shifts(db, branch, till, since=since))
            _store_till_records(db, AuditEvent, till, generate_events(db, till, since=since))
            db.execute(update(Till).filter_by(id=till.id).values(last_seen_at=now))
    _seed_read_state(db, demo)
    seed_messages(db, demo)


def _seed_floor(db: Session, demo: DemoBranch, till: Till, earlier_cycle_count: int) -> None:
    """Store the current receipt of each slot, and finish those that an earlier run left open."""
    now = get_current_time()
    open_receipts = db.execute(
        select(Receipt.external_id, Receipt.opened_at).where(
            Receipt.till_id == till.id, Receipt.status.in_(OPEN_STATUSES)
        )
    ).all()
    versions = []
    for slot in list_slots(demo, till):
        for external_id, opened_at in open_receipts:
            candidates = generate_versions(slot, slot.get_cycle(opened_at))
            versions += [item for item in candidates if item.receipt.external_id == external_id]
        for cycle_offset in range(1 if slot.table_number else 1 + earlier_cycle_count):
            versions += generate_versions(slot, slot.get_cycle(now) - cycle_offset)
    drafts = [
        build_receipt_draft(version.receipt, business=demo.business)
        for version in versions
        if version.sent_at <= now
    ]
    source = ReceiptSource(business=demo.business, branch_id=till.branch_id, till_id=till.id)
    store_receipts(db, source=source, drafts=drafts)


def _seed_reservations(db: Session, demo: DemoBranch, since: datetime) -> None:
    owner = {"business_id": demo.business.id, "branch_id": demo.branch.id}
    tables = map(build_table_reference, range(1, demo.profile.table_count + 1))
    table_ids = resolve_references(db, model=DiningTable, owner=owner, references=tables)
    rows = [
        {
            **record.model_dump(exclude={"table"}),
            **owner,
            "table_id": table_ids[record.table.external_id] if record.table else None,
        }
        for record in generate_reservations(demo, since=since)
    ]
    _upsert_rows(db, Reservation, ["business_id", "external_id"], rows)
    db.execute(
        update(Reservation)
        .filter_by(**owner, status=ReservationStatus.BOOKED)
        .where(Reservation.at < get_current_time())
        .values(status=ReservationStatus.SEATED)
    )


def _seed_read_state(db: Session, demo: DemoBusiness) -> None:
    """Leave only the events of UNREAD_PERIOD unread."""
    read_events = (
        select(Membership.user_id, AuditEvent.id)
        .join(AuditEvent, AuditEvent.business_id == Membership.business_id)
        .where(
            build_event_filter(BranchScope(demo.business)),
            AuditEvent.at < get_current_time() - UNREAD_PERIOD,
        )
    )
    db.execute(
        insert(EventRead).from_select(["user_id", "event_id"], read_events).on_conflict_do_nothing()
    )


def _store_till_records(
    db: Session,
    model: type[TillRecord],
    till: Till,
    records: Sequence[ShiftInput | AuditEventInput],
) -> None:
    staff_ids = resolve_references(
        db,
        model=StaffMember,
        owner={"business_id": till.business_id},
        references=(record.staff for record in records),
    )
    rows = [
        {
            **record.model_dump(exclude={"staff"}),
            **till.build_record_key(record.external_id),
            "staff_id": staff_ids[record.staff.external_id] if record.staff else None,
        }
        for record in records
    ]
    _upsert_rows(db, model, ["till_id", "external_id", "business_id"], rows)


def _upsert_rows(
    db: Session, model: type[Base], key_names: list[str], rows: list[dict[str, object]]
) -> None:
    """Write the history in bulk. The integration services store one record per savepoint."""
    if rows:
        statement = insert(model)
        new_values = {name: statement.excluded[name] for name in rows[0]}
        db.connection().execute(
            statement.on_conflict_do_update(index_elements=key_names, set_=new_values), rows
        )
