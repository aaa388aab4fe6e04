from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, UploadFile

from tillsight.auth.dependencies import (
    CurrentMember,
    DetachedMember,
    require_filtered_scope,
    require_scope,
)
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.core.errors import ConflictError
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.core.query_parameters import (
    FromDateQuery,
    SearchText,
    ToDateQuery,
)
from tillsight.documents import service
from tillsight.documents.back_office import store_document_record
from tillsight.documents.checks import find_checks
from tillsight.documents.enums import DocumentKind, DocumentStatus
from tillsight.documents.intake import ParsedFile, import_document_file, parse_file
from tillsight.documents.records import DocumentBatch, DocumentInput
from tillsight.documents.responses import build_document_detail, build_document_item
from tillsight.documents.schemas import (
    DocumentDetail,
    DocumentPage,
    PendingDocumentCount,
    RejectionInput,
    UploadedDocument,
)
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness
from tillsight.integration.records import process_records

router = APIRouter(prefix="/documents", tags=["documents"])
upload_router = APIRouter(prefix="/documents", tags=["documents"])
back_office_router = APIRouter()

DocumentId = Annotated[UUID, Path(alias="id")]
ViewScope = Annotated[BranchScope, require_scope(PermissionCode.DOC_VIEW)]
FilteredViewScope = Annotated[BranchScope, require_filtered_scope(PermissionCode.DOC_VIEW)]


@router.get("")
def list_documents(
    db: Database,
    scope: FilteredViewScope,
    view_scope: ViewScope,
    kind: DocumentKind | None = None,
    status: DocumentStatus | None = None,
    from_date: FromDateQuery = None,
    to_date: ToDateQuery = None,
    search: SearchText | None = None,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> DocumentPage:
    """List documents, newest first. `search` matches the counterparty and the number."""
    filters = service.DocumentFilter(
        kind=kind, status=status, from_date=from_date, to_date=to_date, search=search
    )
    documents, next_cursor = service.list_documents(
        db, scope=scope, filters=filters, cursor=cursor, limit=limit
    )
    # Not narrowed by branchId, so that checkCount equals the number of checks in the detail.
    checks = find_checks(db, scope=view_scope, documents=documents)
    items = [build_document_item(row, check_count=len(checks[row.id])) for row in documents]
    return DocumentPage(items=items, next_cursor=next_cursor)


@router.get("/pending-count")
def count_pending_documents(
    db: Database, member: CurrentMember, scope: FilteredViewScope
) -> PendingDocumentCount:
    """Count the supplier invoices that the caller may approve or reject."""
    approval_scope = scope.intersect_with(service.get_approval_scope(member))
    return PendingDocumentCount(count=service.count_pending_invoices(db, scope=approval_scope))


def parse_upload(member: DetachedMember, file: UploadFile) -> ParsedFile:
    member.require_scope(PermissionCode.DOC_UPLOAD)
    return parse_file(file.file.read())


@upload_router.post("/upload")
def upload_document(
    member: DetachedMember,
    # Declared before `db`, so that the file is parsed before a connection is acquired.
    parsed_file: Annotated[ParsedFile, Depends(parse_upload)],
    db: Database,
    branch_id: Annotated[UUID | None, Form(alias="branchId")] = None,
) -> UploadedDocument:
    """Import a UBL, CII or Factur-X/ZUGFeRD file. An identical file returns its document."""
    scope = member.require_scope(PermissionCode.DOC_UPLOAD)
    scope.narrow_to_branch(db, branch_id).require_branch(branch_id)
    result = import_document_file(
        db, business_id=member.business.id, branch_id=branch_id, parsed_file=parsed_file
    )
    if not scope.includes_branch(result.document.branch_id):
        raise ConflictError(
            "file is already imported outside the permitted branches",
            code="imported_for_other_branch",
        )
    detail = build_document_detail(db, member=member, scope=scope, document=result.document)
    return UploadedDocument(**dict(detail), already_imported=result.already_imported)


@router.get("/{id}")
def get_document(
    db: Database, member: CurrentMember, scope: ViewScope, document_id: DocumentId
) -> DocumentDetail:
    document = service.get_document(db, scope=scope, document_id=document_id)
    return build_document_detail(db, member=member, scope=scope, document=document)


@router.post("/{id}/approve")
def approve_document(
    db: Database, member: CurrentMember, scope: ViewScope, document_id: DocumentId
) -> DocumentDetail:
    """Approve a pending supplier invoice. A second decision gets 409 `already_decided`."""
    document = service.decide_invoice(
        db, member=member, document_id=document_id, status=DocumentStatus.APPROVED
    )
    return build_document_detail(db, member=member, scope=scope, document=document)


@router.post("/{id}/reject")
def reject_document(
    db: Database,
    member: CurrentMember,
    scope: ViewScope,
    document_id: DocumentId,
    rejection: RejectionInput,
) -> DocumentDetail:
    """Reject a pending supplier invoice. A second decision gets 409 `already_decided`."""
    document = service.decide_invoice(
        db,
        member=member,
        document_id=document_id,
        status=DocumentStatus.REJECTED,
        reject_reason=rejection.reason,
    )
    return build_document_detail(db, member=member, scope=scope, document=document)


@back_office_router.post("/documents")
def store_documents(
    db: Database, business: BackOfficeBusiness, batch: DocumentBatch
) -> BatchResponse:
    """Create or replace documents by `externalId`. An invoice that a user decided is read-only."""
    return process_records(
        db,
        raw_records=batch.documents,
        schema=DocumentInput,
        source_id=business.id,
        store_record=lambda record: store_document_record(db, business=business, record=record),
    )
