"""Document queries and approval decisions."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session, joinedload

from tillsight.auth.callers import Member
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.clock import get_current_time
from tillsight.core.errors import ConflictError, NotFoundError
from tillsight.core.pagination import decode_cursor, split_page
from tillsight.core.query_parameters import (
    validate_date_bounds,
)
from tillsight.documents.enums import DocumentKind, DocumentStatus
from tillsight.documents.models import Document
from tillsight.documents.normalization import fold_text

CURSOR_ADAPTER = TypeAdapter(tuple[date, UUID])


@dataclass(frozen=True, kw_only=True)
class DocumentFilter:
    kind: DocumentKind | None
    status: DocumentStatus | None
    from_date: date | None
    to_date: date | None
    search: str | None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        validate_date_bounds(self.from_date, self.to_date)
        conditions = []
        if self.kind:
            conditions.append(Document.kind == self.kind)
        if self.status:
            conditions.append(Document.status == self.status)
        if self.from_date:
            conditions.append(Document.date >= self.from_date)
        if self.to_date:
            conditions.append(Document.date <= self.to_date)
        for term in fold_text(self.search or "").split():
            conditions.append(Document.search_text.contains(term, autoescape=True))
        return conditions


def list_documents(
    db: Session, *, scope: BranchScope, filters: DocumentFilter, cursor: str | None, limit: int
) -> tuple[list[Document], str | None]:
    """Return one page of documents, newest first, and the cursor of the next page."""
    statement = (
        select(Document)
        .options(joinedload(Document.branch), joinedload(Document.staff))
        .where(scope.build_filter(Document.business_id, Document.branch_id))
        .where(*filters.build_conditions())
        .order_by(Document.date.desc(), Document.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        last_key = decode_cursor(cursor, key_adapter=CURSOR_ADAPTER)
        statement = statement.where(tuple_(Document.date, Document.id) < last_key)
    documents = db.scalars(statement).all()
    return split_page(documents, limit=limit, get_sort_key=lambda row: (row.date, row.id))


def get_document(
    db: Session, *, scope: BranchScope, document_id: UUID, for_update: bool = False
) -> Document:
    statement = select(Document).filter_by(id=document_id, business_id=scope.business.id)
    document = db.scalar(statement.with_for_update() if for_update else statement)
    if document is None:
        raise NotFoundError(f"document not found (id={document_id})")
    scope.require_branch(document.branch_id)
    return document


def get_approval_scope(member: Member) -> BranchScope:
    """Return the branches for which `member` holds doc.approve, which can be none."""
    return member.scopes.get(PermissionCode.DOC_APPROVE, BranchScope(member.business, frozenset()))


def count_pending_invoices(db: Session, *, scope: BranchScope) -> int:
    statement = select(func.count()).where(
        scope.build_filter(Document.business_id, Document.branch_id),
        Document.status == DocumentStatus.PENDING_APPROVAL,
    )
    return db.execute(statement).scalar_one()


def decide_invoice(
    db: Session,
    *,
    member: Member,
    document_id: UUID,
    status: DocumentStatus,
    reject_reason: str | None = None,
) -> Document:
    """Record the decision. The row lock makes the second of two concurrent decisions fail."""
    scope = member.require_scope(PermissionCode.DOC_VIEW, PermissionCode.DOC_APPROVE)
    document = get_document(db, scope=scope, document_id=document_id, for_update=True)
    if document.kind is not DocumentKind.SUPPLIER_INVOICE:
        raise ConflictError(
            f"document kind is {document.kind}, not supplier_invoice", code="not_supplier_invoice"
        )
    if document.status in (DocumentStatus.APPROVED, DocumentStatus.REJECTED):
        raise ConflictError(f"invoice is already {document.status}", code="already_decided")
    if not document.is_pending:
        raise ConflictError(
            f"invoice status is {document.status}, not pending_approval",
            code="not_pending_approval",
        )
    document.status = status
    document.reject_reason = reject_reason
    document.decided_by = member.user
    document.decided_at = get_current_time()
    db.flush()
    return document
