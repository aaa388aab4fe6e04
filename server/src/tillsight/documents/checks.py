"""The checks shown before approval. Their evidence comes only from documents in `scope`."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased

from tillsight.auth.scope import BranchScope
from tillsight.core.money import ZERO, calculate_change_percent
from tillsight.documents.enums import ACCEPTED_STATUSES, DocumentKind, DocumentStatus
from tillsight.documents.models import Document, DocumentLine
from tillsight.documents.schemas import (
    BankAccountCheck,
    DocumentCheck,
    DocumentReference,
    DuplicateCheck,
    PriceIncreaseCheck,
    TotalsMismatchCheck,
)

InvoiceChecks = Iterator[tuple[UUID, DocumentCheck]]


def find_checks(
    db: Session, *, scope: BranchScope, documents: Sequence[Document]
) -> defaultdict[UUID, list[DocumentCheck]]:
    """Map the id of each pending invoice among `documents` to its checks, in three queries."""
    checks_by_id: defaultdict[UUID, list[DocumentCheck]] = defaultdict(list)
    if invoices := [document for document in documents if document.is_pending]:
        for invoice_id, check in chain(
            _find_duplicates(db, scope, invoices),
            _find_price_increases(db, scope, invoices),
            _find_bank_account_changes(db, scope, invoices),
            _list_total_mismatches(invoices),
        ):
            checks_by_id[invoice_id].append(check)
    return checks_by_id


def build_reference(document: Document) -> DocumentReference:
    return DocumentReference.model_validate(document, from_attributes=True)


def _build_evidence_filter(scope: BranchScope) -> ColumnElement[bool]:
    return and_(
        scope.build_filter(Document.business_id, Document.branch_id),
        Document.kind == DocumentKind.SUPPLIER_INVOICE,
        Document.status != DocumentStatus.REJECTED,
    )


def _find_duplicates(db: Session, scope: BranchScope, invoices: list[Document]) -> InvoiceChecks:
    pending = aliased(Document)
    has_same_number = Document.number_key == pending.number_key
    # Two branches can receive equal deliveries on one day; a missing branch matches any.
    has_same_date_and_total = and_(
        Document.date == pending.date,
        Document.total == pending.total,
        Document.currency == pending.currency,
        func.coalesce(Document.branch_id == pending.branch_id, true()),
    )
    statement = (
        select(pending.id, has_same_number, Document)
        .select_from(pending)
        .join(Document, Document.counterparty_key == pending.counterparty_key)
        .where(
            pending.id.in_([invoice.id for invoice in invoices]),
            Document.id != pending.id,
            _build_evidence_filter(scope),
            or_(has_same_number, has_same_date_and_total),
        )
        .ext(distinct_on(pending.id))
        .order_by(pending.id, has_same_number.desc(), Document.id)
    )
    for invoice_id, is_number_match, other_invoice in db.execute(statement):
        check = DuplicateCheck(
            type="probable_duplicate",
            match="same_number" if is_number_match else "same_date_and_total",
            other_document=build_reference(other_invoice),
        )
        yield invoice_id, check


def _find_price_increases(
    db: Session, scope: BranchScope, invoices: list[Document]
) -> InvoiceChecks:
    """Compare each line with the supplier's last approved invoice that charged for the item."""
    pending_line = aliased(DocumentLine)
    previous_line = (
        select(DocumentLine.document_id, DocumentLine.unit_price)
        .join(Document)
        .where(
            DocumentLine.business_id == scope.business.id,
            DocumentLine.item_key == pending_line.item_key,
            DocumentLine.unit_price > 0,
            _build_evidence_filter(scope),
            Document.status.in_(ACCEPTED_STATUSES),
        )
        .order_by(
            DocumentLine.document_date.desc(),
            DocumentLine.document_id.desc(),
            DocumentLine.unit_price.desc(),
        )
        .limit(1)
        .correlate(pending_line)
        .lateral()
    )
    statement = (
        select(pending_line, previous_line.c.unit_price, Document)
        .select_from(pending_line)
        .join(previous_line, pending_line.unit_price > previous_line.c.unit_price)
        .join(Document, Document.id == previous_line.c.document_id)
        .where(pending_line.document_id.in_([invoice.id for invoice in invoices]))
        .order_by(pending_line.position)
    )
    for line, previous_price, previous_invoice in db.execute(statement):
        unit_price = line.unit_price or ZERO
        check = PriceIncreaseCheck(
            type="price_increase",
            line_index=line.position,
            product_name=line.product_name,
            unit=line.unit,
            unit_price=unit_price,
            previous_unit_price=previous_price,
            change_percent=calculate_change_percent(unit_price, previous=previous_price),
            previous_document=build_reference(previous_invoice),
        )
        yield line.document_id, check


def _find_bank_account_changes(
    db: Session, scope: BranchScope, invoices: list[Document]
) -> InvoiceChecks:
    supplier_keys = {invoice.counterparty_key for invoice in invoices if invoice.bank_accounts}
    accounts_by_supplier = _load_known_accounts(db, scope, supplier_keys)
    for invoice in invoices:
        known_accounts = accounts_by_supplier.get(invoice.counterparty_key, [])
        for account in invoice.bank_accounts:
            if known_accounts and account not in known_accounts:
                check = BankAccountCheck(
                    type="bank_account_changed",
                    bank_account=account,
                    previous_bank_accounts=list(dict.fromkeys(known_accounts)),
                )
                yield invoice.id, check


def _load_known_accounts(
    db: Session, scope: BranchScope, supplier_keys: set[str]
) -> dict[str, list[str]]:
    """Map each supplier to the accounts of its approved invoices, else of its earliest invoice.

    Repeating a new account on a second pending invoice therefore does not make it known.
    """
    group_columns = (Document.counterparty_key, Document.bank_accounts)
    statement = (
        select(*group_columns, func.bool_or(Document.status.in_(ACCEPTED_STATUSES)))
        .where(
            _build_evidence_filter(scope),
            Document.counterparty_key.in_(supplier_keys),
            func.cardinality(Document.bank_accounts) > 0,
        )
        .group_by(*group_columns)
        .order_by(func.min(Document.date).desc(), func.min(Document.created_at).desc())
    )
    earliest_accounts: dict[str, list[str]] = {}
    approved_accounts: dict[str, list[str]] = {}
    for supplier_key, accounts, is_approved in db.execute(statement):
        earliest_accounts[supplier_key] = accounts
        if is_approved:
            approved_accounts.setdefault(supplier_key, []).extend(accounts)
    return earliest_accounts | approved_accounts


def _list_total_mismatches(invoices: list[Document]) -> InvoiceChecks:
    for invoice in invoices:
        for mismatch in invoice.total_mismatches:
            yield invoice.id, TotalsMismatchCheck.model_validate(mismatch)
