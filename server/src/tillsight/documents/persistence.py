"""Conversion of document content to rows."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tillsight.core.bulk_insert import copy_rows
from tillsight.documents.arithmetic import find_total_mismatches
from tillsight.documents.content import DocLine, DocumentContent, Party
from tillsight.documents.enums import DocumentKind, get_initial_status
from tillsight.documents.models import Document, DocumentLine
from tillsight.documents.normalization import build_match_key, fold_text, normalize_identifier


@dataclass(frozen=True)
class DocumentDraft:
    """An unsaved document. Its lines are separate because they are inserted with COPY."""

    document: Document
    lines: list[DocLine]


def resolve_counterparty_key(db: Session, *, business_id: UUID, party: Party) -> str:
    """Return the key of the first document with the same tax id, else the normalized name."""
    if party.tax_id is None:
        return build_match_key(party.name)
    existing_key = db.scalar(
        select(Document.counterparty_key)
        .filter_by(business_id=business_id, counterparty_tax_id=normalize_identifier(party.tax_id))
        .order_by(Document.id)
        .limit(1)
    )
    return existing_key or build_match_key(party.name)


def build_content_values(content: DocumentContent, *, counterparty_key: str) -> dict[str, object]:
    """Return the values of the `Document` columns that `content` determines."""
    party = content.counterparty
    return {
        "kind": content.kind,
        "is_credit_note": content.is_credit_note,
        "number": content.number,
        "number_key": build_match_key(content.number),
        "date": content.date,
        "due_date": content.due_date,
        "counterparty": party.name,
        "counterparty_key": counterparty_key,
        "counterparty_tax_id": party.tax_id and normalize_identifier(party.tax_id),
        "counterparty_address": party.address_lines,
        "buyer": content.buyer and content.buyer.model_dump(mode="json"),
        "search_text": fold_text(f"{party.name} {content.number}"),
        "currency": content.currency,
        "total": content.total,
        "signed_net_amount": _calculate_signed_net_amount(content),
        "totals": content.totals.model_dump(mode="json"),
        "total_mismatches": [
            mismatch.model_dump(mode="json") for mismatch in find_total_mismatches(content)
        ],
        "bank_accounts": list(dict.fromkeys(map(normalize_identifier, content.bank_accounts))),
        "note": content.note,
    }


def build_document_draft(
    content: DocumentContent, *, business_id: UUID, branch_id: UUID | None, counterparty_key: str
) -> DocumentDraft:
    """Return a new document. An e-invoice gets its linked supplier invoice or return."""
    values = build_content_values(content, counterparty_key=counterparty_key)

    def build_row(kind: DocumentKind) -> Document:
        return Document(
            **values | {"kind": kind},
            business_id=business_id,
            branch_id=branch_id,
            status=get_initial_status(kind),
        )

    document = build_row(content.kind)
    if content.kind is DocumentKind.E_INVOICE:
        document.derived_document = build_row(
            DocumentKind.RETURN if content.is_credit_note else DocumentKind.SUPPLIER_INVOICE
        )
    return DocumentDraft(document, content.lines)


def insert_documents(db: Session, *, drafts: Iterable[DocumentDraft]) -> None:
    lines_by_document = {
        document: draft.lines
        for draft in drafts
        for document in (draft.document, draft.document.derived_document)
        if document
    }
    db.add_all(lines_by_document)
    db.flush()
    _insert_lines(db, lines_by_document)


def replace_lines(db: Session, *, document: Document, lines: list[DocLine]) -> None:
    db.execute(delete(DocumentLine).filter_by(document_id=document.id))
    _insert_lines(db, {document: lines})
    db.expire(document, ["lines"])


def read_lines(document: Document) -> list[DocLine]:
    return [DocLine.model_validate(line, from_attributes=True) for line in document.lines]


def _insert_lines(db: Session, lines_by_document: dict[Document, list[DocLine]]) -> None:
    rows = [
        {
            "document_id": document.id,
            "position": position,
            "business_id": document.business_id,
            "document_date": document.date,
            "item_key": _build_item_key(document, line),
            **line.model_dump(),
        }
        for document, lines in lines_by_document.items()
        for position, line in enumerate(lines)
    ]
    copy_rows(db, model=DocumentLine, rows=rows)


def _build_item_key(document: Document, line: DocLine) -> UUID:
    item = line.sku or line.product_name
    name = f"{document.counterparty_key}|{document.currency}|{item}|{line.unit or ''}"
    return uuid5(document.business_id, fold_text(name))


def _calculate_signed_net_amount(content: DocumentContent) -> Decimal | None:
    totals = content.totals
    net_total = totals.net_total
    gross_total = content.total if totals.gross_total is None else totals.gross_total
    if net_total is None and gross_total is not None:
        net_total = gross_total - (totals.tax_total or 0)
    if net_total is None:
        return None
    # An invoice with a negative total already states its net amount with the correct sign.
    is_return = content.has_credit_type or content.kind is DocumentKind.RETURN
    return -abs(net_total) if is_return else net_total
