"""The single write path for receipts: tills, imports and the demo seed all use it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, func, literal, select
from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock
from tillsight.core.errors import ConflictError
from tillsight.core.models import generate_id
from tillsight.core.sql import build_any_filter
from tillsight.integration.batches import RecordResult, RecordStatus, build_rejection
from tillsight.rollups.service import update_rollups
from tillsight.sales import persistence
from tillsight.sales.drafts import PaymentShares, ReceiptDraft, ReceiptSource
from tillsight.sales.enums import ReceiptStatus
from tillsight.sales.imported_duplicates import find_imported_duplicates
from tillsight.sales.models import Receipt
from tillsight.sales.transitions import ReceiptState, Transition, select_transition

RECORD_STATUS_BY_TRANSITION = {
    Transition.IGNORE: RecordStatus.UNCHANGED,
    Transition.CREATE: RecordStatus.CREATED,
    Transition.REPLACE: RecordStatus.UPDATED,
    Transition.UPDATE_STATUS: RecordStatus.UPDATED,
}


@dataclass
class WritePlan:
    """The net effect of a batch, which can hold several versions of one receipt."""

    states: dict[str, ReceiptState]
    imported_duplicates: set[str]
    deletes: set[UUID] = field(default_factory=set)
    inserts: dict[UUID, ReceiptDraft] = field(default_factory=dict)
    status_updates: dict[UUID, ReceiptDraft] = field(default_factory=dict)

    def apply_draft(self, draft: ReceiptDraft) -> RecordResult:
        stored = self.states.get(draft.external_id)
        if stored is None and draft.external_id in self.imported_duplicates:
            cause = f"receipt {draft.number} of {draft.business_date} is already imported"
            return build_rejection(draft.external_id, cause=cause)
        try:
            transition = select_transition(stored, draft)
        except ConflictError as error:
            return build_rejection(draft.external_id, cause=error.detail)
        if transition is not Transition.IGNORE:
            receipt_id = stored.id if stored else generate_id()
            self.states[draft.external_id] = ReceiptState(
                receipt_id, draft.version, draft.status, draft.total_amount, draft.shares
            )
            if transition is Transition.REPLACE:
                self.deletes.add(receipt_id)
            if transition is Transition.UPDATE_STATUS:
                self.status_updates[receipt_id] = draft
            else:
                self.inserts[receipt_id] = draft
        status = RECORD_STATUS_BY_TRANSITION[transition]
        return RecordResult(external_id=draft.external_id, status=status)

    def get_closed_ids(self) -> set[UUID]:
        return {state.id for state in self.states.values() if state.status is ReceiptStatus.CLOSED}


def store_receipts(
    db: Session, *, source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> list[RecordResult]:
    """Store `drafts` idempotently, update the rollups, and return one result per draft.

    Rollup rows stay locked until the commit, so a transaction that calls this function twice can
    deadlock with a concurrent writer of the same business.
    """
    # Serialize batches of one source, so a concurrent resend reads the first one's rows.
    acquire_advisory_lock(db, name=f"receipt-source:{source.id}")
    plan = WritePlan(
        states=load_receipt_states(db, source=source, drafts=drafts),
        imported_duplicates=find_imported_duplicates(db, source=source, drafts=drafts),
    )
    closed_ids_before = plan.get_closed_ids()
    results = [plan.apply_draft(draft) for draft in drafts]
    closed_ids_after = plan.get_closed_ids()

    persistence.delete_receipts(db, receipt_ids=plan.deletes)
    persistence.insert_receipts(db, source=source, drafts_by_id=plan.inserts)
    persistence.update_statuses(db, drafts_by_id=plan.status_updates)
    update_rollups(
        db,
        business_id=source.business.id,
        added_ids=closed_ids_after - closed_ids_before,
        removed_ids=closed_ids_before - closed_ids_after,
    )
    return results


def revert_receipts(
    db: Session, *, business_id: UUID, deleted_ids: Collection[UUID], restored_ids: Collection[UUID]
) -> None:
    """Delete `deleted_ids`, undo the cancellation of `restored_ids`, and update the rollups."""
    cancelled_ids = _filter_by_status(db, restored_ids, ReceiptStatus.CANCELLED)
    closed_ids = _filter_by_status(db, deleted_ids, ReceiptStatus.CLOSED)
    persistence.revert_cancellations(db, receipt_ids=cancelled_ids)
    update_rollups(db, business_id=business_id, added_ids=cancelled_ids, removed_ids=closed_ids)
    persistence.delete_receipts(db, receipt_ids=deleted_ids)


def _filter_by_status(
    db: Session, receipt_ids: Collection[UUID], status: ReceiptStatus
) -> Sequence[UUID]:
    statement = select(Receipt.id).where(build_any_filter(Receipt.id, receipt_ids))
    return db.scalars(statement.filter_by(status=status)).all()


def build_draft_filter(
    source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> ColumnElement[bool]:
    """Return the WHERE condition that selects the stored receipts of `drafts`."""
    external_ids = [draft.external_id for draft in drafts]
    batch = func.unnest(literal(external_ids, ARRAY(Text))).alias()
    # A subquery forces one index lookup per id. With `external_id = ANY(...)`, the planner reads
    # all index entries of a source that its statistics lack.
    receipt_id = (
        select(Receipt.id)
        .filter_by(source_id=source.id, external_id=batch.column)
        .correlate_except(Receipt)
        .scalar_subquery()
    )
    receipt_ids = select(receipt_id).select_from(batch).scalar_subquery()
    return Receipt.id == any_(func.array(receipt_ids))


def load_receipt_states(
    db: Session, *, source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> dict[str, ReceiptState]:
    """Return the stored state of each of `drafts` that exists, by external id."""
    identity_columns = (Receipt.id, Receipt.external_id, Receipt.version, Receipt.status)
    share_columns = (Receipt.cash_amount, Receipt.card_amount, Receipt.other_amount)
    statement = select(*identity_columns, Receipt.total_amount, *share_columns).where(
        build_draft_filter(source, drafts)
    )
    return {
        row.external_id: ReceiptState(
            id=row.id,
            version=row.version,
            status=row.status,
            total_amount=row.total_amount,
            shares=PaymentShares(
                cash=row.cash_amount, card=row.card_amount, other=row.other_amount
            ),
        )
        for row in db.execute(statement)
    }
