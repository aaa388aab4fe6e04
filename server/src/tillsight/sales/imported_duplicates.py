"""Detection of till receipts that an earlier sales import already contains."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.core.sql import build_any_filter
from tillsight.sales.drafts import ReceiptDraft, ReceiptSource
from tillsight.sales.models import Receipt


def find_imported_duplicates(
    db: Session, *, source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> set[str]:
    """Return the external ids of `drafts` with an imported receipt's date, number and total."""
    if source.is_imported:
        return set()
    statement = select(Receipt.business_date, Receipt.number, Receipt.total_amount).where(
        Receipt.is_imported,
        Receipt.branch_id == source.branch_id,
        build_any_filter(Receipt.business_date, {draft.business_date for draft in drafts}),
    )
    imported_keys = {tuple(row) for row in db.execute(statement)}
    return {
        draft.external_id
        for draft in drafts
        if (draft.business_date, draft.number, draft.total_amount) in imported_keys
    }
