"""Conversion of document rows to response schemas."""

from sqlalchemy.orm import Session

from tillsight.auth.callers import Member
from tillsight.auth.scope import BranchScope
from tillsight.documents.checks import build_reference, find_checks
from tillsight.documents.content import DocumentTotals
from tillsight.documents.enums import DocumentKind
from tillsight.documents.invoice_view import list_total_rows, render_invoice_html
from tillsight.documents.models import Document
from tillsight.documents.persistence import read_lines
from tillsight.documents.schemas import DocumentDetail, DocumentItem, TotalRow
from tillsight.documents.service import get_approval_scope


def build_document_item(document: Document, *, check_count: int) -> DocumentItem:
    return DocumentItem(
        **dict(build_reference(document)),
        counterparty=document.counterparty,
        counterparty_type=document.counterparty_type,
        is_credit_note=document.is_credit_note,
        due_date=document.due_date,
        branch_id=document.branch_id,
        branch_name=document.branch.name if document.branch else None,
        raised_by=document.staff.name if document.staff else None,
        in_field=document.in_field,
        reject_reason=document.reject_reason,
        check_count=check_count,
    )


def build_document_detail(
    db: Session, *, member: Member, scope: BranchScope, document: Document
) -> DocumentDetail:
    checks = find_checks(db, scope=scope, documents=[document])[document.id]
    linked_document = document.source_document or document.derived_document
    has_view = document.kind is DocumentKind.E_INVOICE or document.source_document is not None
    is_approver = get_approval_scope(member).includes_branch(document.branch_id)
    totals = DocumentTotals.model_validate(document.totals)
    return DocumentDetail(
        **dict(build_document_item(document, check_count=len(checks))),
        counterparty_tax_id=document.counterparty_tax_id,
        bank_accounts=document.bank_accounts,
        note=document.note,
        lines=read_lines(document),
        totals=totals,
        total_rows=[
            TotalRow(label=label, amount=amount) for label, amount in list_total_rows(totals)
        ],
        checks=checks,
        linked_document=build_reference(linked_document) if linked_document else None,
        can_decide=document.is_pending and is_approver,
        decided_by=document.decided_by.name if document.decided_by else None,
        decided_at=document.decided_at,
        view_html=render_invoice_html(document) if has_view else None,
    )
