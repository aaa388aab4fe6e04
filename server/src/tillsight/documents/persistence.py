"""Conversion of document content to rows."""

from decimal import Decimal
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.documents.arithmetic import find_total_mismatches
from tillsight.documents.content import DocLine, DocumentContent, Party
from tillsight.documents.enums import DocumentKind, get_initial_status
from tillsight.documents.models import Document, DocumentLine
from tillsight.documents.normalization import build_match_key, fold_text, normalize_identifier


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


def build_line_rows(
    content: DocumentContent, *, business_id: UUID, counterparty_key: str
) -> list[DocumentLine]:
    def build_item_key(line: DocLine) -> UUID:
        item = line.sku or line.product_name
        name = f"{counterparty_key}|{content.currency}|{item}|{line.unit or ''}"
        return uuid5(business_id, fold_text(name))

    return [
        DocumentLine(
            position=position,
            business_id=business_id,
            document_date=content.date,
            item_key=build_item_key(line),
            **line.model_dump(),
        )
        for position, line in enumerate(content.lines)
    ]


def read_line_rows(document: Document) -> list[DocLine]:
    return [DocLine.model_validate(line, from_attributes=True) for line in document.lines]


def build_document(
    content: DocumentContent, *, business_id: UUID, branch_id: UUID | None, counterparty_key: str
) -> Document:
    """Return a new document. An e-invoice gets its linked supplier invoice or return."""

    def build_row(kind: DocumentKind) -> Document:
        return Document(
            **build_content_values(content, counterparty_key=counterparty_key) | {"kind": kind},
            business_id=business_id,
            branch_id=branch_id,
            status=get_initial_status(kind),
            lines=build_line_rows(
                content, business_id=business_id, counterparty_key=counterparty_key
            ),
        )

    document = build_row(content.kind)
    if content.kind is DocumentKind.E_INVOICE:
        document.derived_document = build_row(
            DocumentKind.RETURN if content.is_credit_note else DocumentKind.SUPPLIER_INVOICE
        )
    return document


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
