"""The rules that decide what a new version may do to a stored receipt."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from uuid import UUID

from tillsight.core.errors import ConflictError
from tillsight.sales.drafts import PaymentShares, ReceiptDraft
from tillsight.sales.enums import OPEN_STATUSES, ReceiptStatus


@dataclass(frozen=True, slots=True)
class ReceiptState:
    id: UUID
    version: int
    status: ReceiptStatus
    total_amount: Decimal
    shares: PaymentShares


class Transition(Enum):
    IGNORE = auto()
    CREATE = auto()
    REPLACE = auto()
    # Only `version`, `status` and `takeaway_status` change.
    UPDATE_STATUS = auto()


def select_transition(stored: ReceiptState | None, draft: ReceiptDraft) -> Transition:
    """Return the effect of `draft`, or raise ConflictError if it contradicts `stored`."""
    if stored is None:
        return Transition.CREATE
    if draft.version < stored.version:
        return Transition.IGNORE
    if stored.status is ReceiptStatus.CANCELLED:
        if draft.status is not ReceiptStatus.CANCELLED:
            raise ConflictError(f"a cancelled receipt cannot change its status to {draft.status}")
        return Transition.IGNORE
    if draft.version == stored.version:
        if draft.status is not stored.status or not _has_equal_amounts(stored, draft):
            raise ConflictError(
                f"version {stored.version} is already stored with different content: "
                f"status {stored.status}, totalAmount {stored.total_amount}"
            )
        return Transition.IGNORE
    if stored.status in OPEN_STATUSES:
        return Transition.REPLACE
    if draft.status in OPEN_STATUSES:
        raise ConflictError("a closed receipt cannot be reopened; cancel it and send a new one")
    if draft.status is ReceiptStatus.CLOSED and not _has_equal_amounts(stored, draft):
        raise ConflictError(
            "a closed receipt's total and payments cannot change: "
            f"stored totalAmount is {stored.total_amount}, received {draft.total_amount}"
        )
    return Transition.UPDATE_STATUS


def _has_equal_amounts(stored: ReceiptState, draft: ReceiptDraft) -> bool:
    return (stored.total_amount, stored.shares) == (draft.total_amount, draft.shares)
