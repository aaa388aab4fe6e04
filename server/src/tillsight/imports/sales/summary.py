"""What the files of a sales import contain, and what the import does with it."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from tillsight.core.money import ZERO
from tillsight.imports.sales.receipts import ImportedReceipt
from tillsight.imports.spreadsheets.reading import ReadResult
from tillsight.sales.drafts import PaymentShares, ReceiptDraft
from tillsight.sales.enums import ReceiptStatus, ReceiptType


@dataclass
class SalesTotals:
    turnover: Decimal = ZERO
    shares: PaymentShares = field(default_factory=PaymentShares)
    sale_count: int = 0
    refund_count: int = 0
    cancelled_count: int = 0
    dates: set[date] = field(default_factory=set)

    def add_draft(self, draft: ReceiptDraft) -> None:
        self.dates.add(draft.business_date)
        if draft.status is ReceiptStatus.CANCELLED:
            self.cancelled_count += 1
            return
        self.turnover += draft.total_amount
        self.shares.cash += draft.shares.cash
        self.shares.card += draft.shares.card
        self.shares.other += draft.shares.other
        self.sale_count += draft.type is ReceiptType.SALE
        self.refund_count += draft.type is ReceiptType.REFUND


@dataclass
class SalesImportSummary:
    files: ReadResult
    new_branch_names: list[str]
    import_id: UUID | None = None
    """None for a dry run."""
    contained: SalesTotals = field(default_factory=SalesTotals)
    """Every distinct receipt of the files."""
    added: SalesTotals = field(default_factory=SalesTotals)
    duplicate_count: int = 0
    differing_count: int = 0
    """The duplicates whose total differs from the receipt that is kept."""
    cancellation_count: int = 0
    """The stored receipts that this import cancels."""
    open_count: int = 0
    till_overlap_row_count: int = 0
    untimed_count: int = 0
    unknown_payment_count: int = 0

    def add_contained_receipt(self, receipt: ImportedReceipt) -> None:
        draft = receipt.draft
        self.contained.add_draft(draft)
        self.duplicate_count += len(receipt.duplicate_totals)
        self.differing_count += sum(
            total != draft.total_amount for total in receipt.duplicate_totals
        )
        self.untimed_count += draft.hour is None
        self.unknown_payment_count += not receipt.has_payment_type
