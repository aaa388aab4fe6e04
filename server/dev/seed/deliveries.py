"""A delivery between a branch and a trade partner, and the documents that describe it."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.seed.businesses import DemoBranch
from dev.seed.trade_partners import TradeItem, TradePartner
from tillsight.core.money import round_half_up
from tillsight.documents.content import DocumentContent, Party
from tillsight.documents.enums import DocumentKind
from tillsight.documents.models import Document
from tillsight.documents.normalization import build_match_key
from tillsight.documents.persistence import DocumentDraft, build_document_draft
from tillsight.documents.records import DocLineInput, DocumentInput, build_record_content

EXTERNAL_ID_PREFIX = "demo:"
BASE_PRICE_DATE = date(2027, 1, 1)
PRICE_STEP_DAYS = 200
PRICE_STEP_FACTOR = Decimal("1.04")
PAYMENT_TERM = timedelta(days=30)
NUMBER_PREFIXES = {
    DocumentKind.ORDER: "OR",
    DocumentKind.DELIVERY_NOTE: "DN",
    DocumentKind.RETURN: "RT",
    DocumentKind.CANCELLATION: "CX",
}


@dataclass(frozen=True)
class Delivery:
    branch: DemoBranch
    partner: TradePartner
    day: date
    serial_number: str
    lines: list[DocLineInput]


def generate_delivery(
    branch: DemoBranch, partner: TradePartner, day: date, *, serial_digit: int
) -> Delivery:
    """Return the same delivery for the same arguments."""
    random = Random(f"{partner.code}:{day}:{serial_digit}")
    lines = [
        DocLineInput(
            product_name=item.name,
            unit=item.unit,
            qty=Decimal(round(item.typical_quantity * random.uniform(0.8, 1.2))),
            unit_price=round_half_up(_calculate_price(item, day), branch.business.minor_unit),
            tax_rate=Decimal(partner.tax_rate),
        )
        for item in partner.items
    ]
    return Delivery(branch, partner, day, f"{day:%y-%j}{serial_digit}", lines)


def build_delivery_content(
    delivery: Delivery, kind: DocumentKind, *, note: str | None = None
) -> DocumentContent:
    partner, business = delivery.partner, delivery.branch.business
    is_invoice = kind not in NUMBER_PREFIXES
    prefix = partner.code if is_invoice else f"{NUMBER_PREFIXES[kind]}-{partner.code}"
    number = f"{prefix}-{delivery.serial_number}"
    record = DocumentInput(
        external_id=number,
        kind=kind,
        number=number,
        counterparty=partner.name,
        date=delivery.day,
        due_date=delivery.day + PAYMENT_TERM if is_invoice else None,
        bank_account=partner.bank_account if is_invoice else None,
        lines=delivery.lines,
        note=note,
    )
    return replace(
        build_record_content(record, business=business),
        counterparty=Party(name=partner.name, address_lines=list(partner.address_lines)),
        buyer=Party(name=business.name, address_lines=[delivery.branch.branch.name]),
    )


def build_delivery_draft(delivery: Delivery, content: DocumentContent) -> DocumentDraft:
    draft = build_document_draft(
        content,
        business_id=delivery.branch.business.id,
        branch_id=delivery.branch.branch.id,
        counterparty_key=build_match_key(delivery.partner.name),
    )
    draft.document.external_id = f"{EXTERNAL_ID_PREFIX}{content.number}:{content.date}"
    draft.document.counterparty_type = delivery.partner.type
    return draft


def build_invoice_draft(delivery: Delivery, *, total_error: Decimal = Decimal(0)) -> DocumentDraft:
    """Return a pending supplier invoice, linked to an e-invoice if the supplier sends those."""
    sends_e_invoices = delivery.partner.sends_e_invoices
    kind = DocumentKind.E_INVOICE if sends_e_invoices else DocumentKind.SUPPLIER_INVOICE
    content = build_delivery_content(delivery, kind)
    content = replace(content, total=(content.total or 0) + total_error)
    return build_delivery_draft(delivery, content)


def get_supplier_invoice(draft: DocumentDraft) -> Document:
    return draft.document.derived_document or draft.document


def _calculate_price(item: TradeItem, day: date) -> Decimal:
    """Raise the price every PRICE_STEP_DAYS, on a different day for each item."""
    offset_days = Random(item.name).randrange(PRICE_STEP_DAYS)
    step_count = ((day - BASE_PRICE_DATE).days + offset_days) // PRICE_STEP_DAYS
    return Decimal(item.base_price) * PRICE_STEP_FACTOR**step_count
