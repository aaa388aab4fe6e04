import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tillsight.core.pagination import Page
from tillsight.core.schemas import STORABLE_TEXT, DecimalString, Schema
from tillsight.documents.content import DocLine, DocumentTotals
from tillsight.documents.enums import CounterpartyType, DocumentKind, DocumentStatus


class DocumentReference(Schema):
    id: UUID
    kind: DocumentKind
    status: DocumentStatus
    number: str
    date: datetime.date
    total: DecimalString | None = Field(description="The payable amount, with its stated sign.")
    currency: str | None


class PriceIncreaseCheck(Schema):
    type: Literal["price_increase"]
    line_index: int
    product_name: str
    unit: str | None
    unit_price: DecimalString
    previous_unit_price: DecimalString
    change_percent: DecimalString
    previous_document: DocumentReference


class DuplicateCheck(Schema):
    type: Literal["probable_duplicate"]
    match: Literal["same_number", "same_date_and_total"]
    other_document: DocumentReference


class BankAccountCheck(Schema):
    type: Literal["bank_account_changed"]
    bank_account: str
    previous_bank_accounts: list[str] = Field(description="The most recently introduced first.")


class TotalField(StrEnum):
    SUBTOTAL = "subtotal"
    NET_TOTAL = "netTotal"
    TAX_TOTAL = "taxTotal"
    GROSS_TOTAL = "grossTotal"
    TOTAL = "total"


class TotalsMismatchCheck(Schema):
    type: Literal["totals_mismatch"]
    field: TotalField
    stated_amount: DecimalString
    calculated_amount: DecimalString


DocumentCheck = PriceIncreaseCheck | DuplicateCheck | BankAccountCheck | TotalsMismatchCheck


class DocumentItem(DocumentReference):
    counterparty: str
    counterparty_type: CounterpartyType
    is_credit_note: bool
    due_date: datetime.date | None
    branch_id: UUID | None
    branch_name: str | None
    raised_by: str | None = Field(description="The name of the staff member who raised it.")
    in_field: bool
    reject_reason: str | None
    check_count: int


class DocumentPage(Page[DocumentItem]):
    pass


class TotalRow(Schema):
    label: str
    amount: DecimalString


class DocumentDetail(DocumentItem):
    counterparty_tax_id: str | None
    bank_accounts: list[str]
    note: str | None
    lines: list[DocLine]
    totals: DocumentTotals
    total_rows: list[TotalRow] = Field(description="`totals` as labelled, signed display rows.")
    checks: list[DocumentCheck] = Field(description="Empty unless the status is pending_approval.")
    linked_document: DocumentReference | None = Field(
        description="An e-invoice's supplier invoice or return, and the reverse."
    )
    can_decide: bool = Field(description="Whether the caller may approve or reject it now.")
    decided_by: str | None = Field(description="The name of the user who approved or rejected it.")
    decided_at: datetime.datetime | None
    view_html: str | None = Field(description="Set for e-invoices and their linked documents.")


class UploadedDocument(DocumentDetail):
    already_imported: bool = Field(description="The same file was imported before.")


class PendingDocumentCount(Schema):
    count: int


class RejectionInput(Schema):
    reason: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=3, max_length=250), STORABLE_TEXT
    ]
