"""The demo's documents: an order, a delivery note and an invoice for each weekly delivery."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date, time, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBranch, DemoBusiness
from dev.seed.deliveries import (
    EXTERNAL_ID_PREFIX,
    Delivery,
    build_delivery_content,
    build_delivery_draft,
    build_invoice_draft,
    generate_delivery,
    get_supplier_invoice,
)
from dev.seed.flagged_invoices import FLAGGED_SERIAL_DIGIT, build_flagged_invoices
from dev.seed.receipts import build_staff_reference
from dev.seed.trade_partners import PARTNERS, TradePartner
from tillsight.auth.models import Membership
from tillsight.auth.permissions import Role
from tillsight.businesses.models import StaffMember
from tillsight.businesses.periods import ONE_DAY, DateRange
from tillsight.businesses.references import resolve_references
from tillsight.documents.enums import CounterpartyType, DocumentKind, DocumentStatus
from tillsight.documents.models import Document
from tillsight.documents.persistence import DocumentDraft, insert_documents

# Long enough for every supplier to have an approved invoice and every kind to occur.
MIN_HISTORY_DAYS = 35
ORDER_LEAD_TIME = timedelta(days=2)
OPEN_DURATION = timedelta(days=2)
FLAGGED_INVOICE_INTERVAL = timedelta(days=7)
RETURN_INTERVAL_WEEKS = 6
CANCELLATION_INTERVAL_WEEKS = 9
REJECTION_INTERVAL_WEEKS = 17
FIELD_STAFF_NAMES = ("Sales rep 1", "Sales rep 2", "Driver 1")
RETURN_REASONS = ("Damaged in transit", "Not what was ordered", "Below the agreed quality")
CANCELLATION_REASONS = ("Order placed twice", "Event called off", "Could not be delivered in time")
REJECTION_REASONS = ("Quantities differ from the delivery note", "The agreed discount is missing")


@dataclass(frozen=True)
class SeedContext:
    today: date
    approver_id: UUID | None
    staff_ids: dict[str, UUID]


def seed_documents(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    """Store the documents of each day after the latest seeded one."""
    context = _load_context(db, demo)
    history_start = context.today - timedelta(days=max(history_days, MIN_HISTORY_DAYS))
    latest_date = _find_latest_date(db, demo)
    latest_flagged_date = _find_latest_date(
        db, demo, Document.number.endswith(str(FLAGGED_SERIAL_DIGIT))
    )
    drafts = [
        draft
        for day in DateRange((latest_date or history_start) + ONE_DAY, context.today).list_dates()
        for branch in demo.branches
        for partner in PARTNERS
        for draft in _generate_day_documents(context, branch, partner, day)
    ]
    if context.today - (latest_flagged_date or history_start) >= FLAGGED_INVOICE_INTERVAL:
        drafts.extend(build_flagged_invoices(demo, today=context.today))
    insert_documents(db, drafts=drafts)


def _load_context(db: Session, demo: DemoBusiness) -> SeedContext:
    owner = {"business_id": demo.business.id}
    staff_names = [*FIELD_STAFF_NAMES, *(branch.profile.staff_names[0] for branch in demo.branches)]
    return SeedContext(
        today=demo.business.calendar.get_current_date(),
        approver_id=db.scalar(select(Membership.user_id).filter_by(**owner, role=Role.OWNER)),
        staff_ids=resolve_references(
            db, model=StaffMember, owner=owner, references=map(build_staff_reference, staff_names)
        ),
    )


def _find_latest_date(
    db: Session, demo: DemoBusiness, *conditions: ColumnElement[bool]
) -> date | None:
    return db.scalar(
        select(func.max(Document.date)).where(
            Document.business_id == demo.business.id,
            Document.external_id.startswith(EXTERNAL_ID_PREFIX),
            *conditions,
        )
    )


def _generate_day_documents(
    context: SeedContext, branch: DemoBranch, partner: TradePartner, day: date
) -> Iterator[DocumentDraft]:
    weekday = partner.weekdays_by_branch.get(branch.profile.code)
    if weekday == (day + ORDER_LEAD_TIME).weekday():
        delivery = generate_delivery(branch, partner, day + ORDER_LEAD_TIME, serial_digit=weekday)
        order = replace(delivery, day=day)
        yield _build_staff_document(context, order, DocumentKind.ORDER)
        if _is_scheduled(day, interval_weeks=CANCELLATION_INTERVAL_WEEKS):
            yield _build_correction(context, order, DocumentKind.CANCELLATION, CANCELLATION_REASONS)
    if weekday == day.weekday():
        delivery = generate_delivery(branch, partner, day, serial_digit=weekday)
        yield _build_staff_document(context, delivery, DocumentKind.DELIVERY_NOTE)
        if _is_scheduled(day, interval_weeks=RETURN_INTERVAL_WEEKS):
            yield _build_correction(context, delivery, DocumentKind.RETURN, RETURN_REASONS)
        if partner.type is CounterpartyType.SUPPLIER:
            yield _build_invoice(context, delivery)


def _is_scheduled(day: date, *, interval_weeks: int) -> bool:
    """True once in `interval_weeks` for each weekday, provided the interval is coprime to 7."""
    return day.toordinal() % interval_weeks == 0


def _build_staff_document(
    context: SeedContext, delivery: Delivery, kind: DocumentKind, note: str | None = None
) -> DocumentDraft:
    draft = build_delivery_draft(delivery, build_delivery_content(delivery, kind, note=note))
    document = draft.document
    document.in_field = delivery.partner.type is CounterpartyType.CUSTOMER
    staff_names = (
        FIELD_STAFF_NAMES if document.in_field else delivery.branch.profile.staff_names[:1]
    )
    staff = build_staff_reference(Random(document.number).choice(staff_names))
    document.staff_id = context.staff_ids[staff.external_id]
    if context.today - delivery.day > OPEN_DURATION:
        document.status = DocumentStatus.CLOSED
    return draft


def _build_correction(
    context: SeedContext, delivery: Delivery, kind: DocumentKind, reasons: tuple[str, ...]
) -> DocumentDraft:
    """Return a return or a cancellation of a few units of one line."""
    random = Random(f"{kind}:{delivery.serial_number}")
    line = random.choice(delivery.lines).model_copy(update={"qty": Decimal(random.randint(1, 2))})
    partial_delivery = replace(delivery, lines=[line])
    return _build_staff_document(context, partial_delivery, kind, random.choice(reasons))


def _build_invoice(context: SeedContext, delivery: Delivery) -> DocumentDraft:
    draft = build_invoice_draft(delivery)
    invoice = get_supplier_invoice(draft)
    if context.today - delivery.day <= OPEN_DURATION:
        return draft
    random = Random(invoice.number)
    is_rejected = _is_scheduled(delivery.day, interval_weeks=REJECTION_INTERVAL_WEEKS)
    invoice.status = DocumentStatus.REJECTED if is_rejected else DocumentStatus.APPROVED
    invoice.reject_reason = random.choice(REJECTION_REASONS) if is_rejected else None
    invoice.decided_by_id = context.approver_id
    invoice.decided_at = delivery.branch.business.calendar.get_instant(
        delivery.day + ONE_DAY, time(random.randint(8, 18), random.randrange(60))
    )
    return draft
