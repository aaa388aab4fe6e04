"""Storage of the documents that a back office sends."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business, StaffMember
from tillsight.businesses.references import resolve_references
from tillsight.core.errors import ConflictError
from tillsight.documents.enums import DocumentStatus, get_initial_status
from tillsight.documents.models import Document
from tillsight.documents.persistence import (
    build_content_values,
    read_lines,
    replace_lines,
    resolve_counterparty_key,
)
from tillsight.documents.records import DocumentInput, build_record_content
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row


def store_document_record(
    db: Session, *, business: Business, record: DocumentInput
) -> RecordStatus:
    """Create or replace a document. Call it in a savepoint: it can raise after writing."""
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    content = build_record_content(record, business=business)
    counterparty_key = resolve_counterparty_key(
        db, business_id=business.id, party=content.counterparty
    )
    staff_ids = resolve_references(
        db, model=StaffMember, owner={"business_id": business.id}, references=[record.staff]
    )
    values = build_content_values(content, counterparty_key=counterparty_key) | {
        "branch_id": record.branch_id,
        "counterparty_type": record.counterparty_type,
        "staff_id": staff_ids[record.staff.external_id] if record.staff else None,
        "in_field": record.in_field,
    }

    key = {"business_id": business.id, "external_id": record.external_id}
    # The row lock serializes this update with a concurrent decision.
    decided_at = db.scalar(select(Document.decided_at).filter_by(**key).with_for_update())
    status = record.status or get_initial_status(record.kind)
    # A retry of the original, pending record must not revert the decision.
    if decided_at is None or status is not DocumentStatus.PENDING_APPROVAL:
        values |= {"status": status, "reject_reason": record.reject_reason}

    document, record_status = upsert_row(db, model=Document, key=key, values=values)
    if record_status is RecordStatus.UNCHANGED and read_lines(document) == content.lines:
        return RecordStatus.UNCHANGED
    if decided_at:
        raise ConflictError(f"invoice was decided at {decided_at.isoformat()} and is read-only")
    replace_lines(db, document=document, lines=content.lines)
    return RecordStatus.CREATED if record_status is RecordStatus.CREATED else RecordStatus.UPDATED
