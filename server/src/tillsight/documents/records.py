"""The documents that a back office sends, and the derivation of the amounts that they omit."""

from collections import defaultdict
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tillsight.businesses.models import Business
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.errors import InvalidInputError
from tillsight.core.money import ZERO, get_minor_unit, round_half_up
from tillsight.core.schemas import (
    STORABLE_TEXT,
    DateInput,
    DecimalInput,
    Schema,
    ShortText,
    TaxRateInput,
)
from tillsight.documents.arithmetic import sum_amounts
from tillsight.documents.content import (
    MAX_AMOUNT,
    MAX_LINE_COUNT,
    DocLine,
    DocumentAdjustment,
    DocumentContent,
    DocumentTax,
    DocumentTotals,
    Party,
)
from tillsight.documents.enums import CounterpartyType, DocumentKind, DocumentStatus
from tillsight.integration.batches import BatchRecord, BatchRecords

INVOICE_KINDS = (DocumentKind.E_INVOICE, DocumentKind.SUPPLIER_INVOICE)

CurrencyCode = Annotated[str, StringConstraints(pattern="^[A-Za-z]{3}$", to_upper=True)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000), STORABLE_TEXT]


class DocLineInput(Schema):
    product_name: ShortText
    qty: DecimalInput
    sku: ShortText | None = None
    unit: ShortText | None = None
    unit_price: DecimalInput | None = Field(default=None, description="Before tax.")
    tax_rate: TaxRateInput | None = None
    line_total: DecimalInput | None = Field(default=None, description="Default: qty × unitPrice.")


class DocumentInput(BatchRecord):
    kind: DocumentKind
    number: ShortText
    counterparty: ShortText
    date: DateInput
    status: DocumentStatus | None = Field(
        default=None, description="Default: pending_approval for a supplier invoice, else received."
    )
    reject_reason: LongText | None = None
    branch_id: UUID | None = None
    due_date: DateInput | None = None
    counterparty_type: CounterpartyType = CounterpartyType.SUPPLIER
    counterparty_tax_id: ShortText | None = None
    bank_account: ShortText | None = None
    currency: CurrencyCode | None = Field(default=None, description="Default: the business's.")
    lines: list[DocLineInput] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    allowance_amount: DecimalInput | None = None
    charge_amount: DecimalInput | None = None
    tax_total: DecimalInput | None = Field(default=None, description="Default: from the lines.")
    withholding_amount: DecimalInput | None = None
    prepaid_amount: DecimalInput | None = None
    total: DecimalInput | None = Field(default=None, description="Default: from the lines.")
    staff: ExternalReference | None = Field(default=None, description="Who raised the document.")
    in_field: bool = False
    note: LongText | None = None

    @model_validator(mode="after")
    def validate_status(self) -> Self:
        is_pending = self.status is DocumentStatus.PENDING_APPROVAL
        if is_pending and self.kind is not DocumentKind.SUPPLIER_INVOICE:
            raise ValueError(f"status pending_approval is invalid for kind {self.kind}")
        return self


class DocumentBatch(Schema):
    documents: BatchRecords[DocumentInput]


def build_record_content(record: DocumentInput, *, business: Business) -> DocumentContent:
    """Return the content of `record`. Stated amounts are kept; omitted ones are calculated."""
    currency = record.currency or business.currency
    minor_unit = get_minor_unit(currency)
    lines = [_build_line(line, minor_unit) for line in record.lines]
    totals = _build_totals(record, lines, minor_unit)
    total = record.total
    if total is None and totals.gross_total is not None:
        total = totals.gross_total - _sum_deductions(record)
    if total is None and record.kind in INVOICE_KINDS:
        raise InvalidInputError(f"kind {record.kind} requires total or lines with amounts")
    return DocumentContent(
        kind=record.kind,
        number=record.number,
        date=record.date,
        due_date=record.due_date,
        counterparty=Party(name=record.counterparty, tax_id=record.counterparty_tax_id),
        buyer=None,
        currency=record.currency if total is None else currency,
        total=total,
        totals=totals,
        lines=lines,
        bank_accounts=[record.bank_account] if record.bank_account else [],
        note=record.note or None,
    )


def _round_amount(amount: Decimal, minor_unit: Decimal) -> Decimal:
    if abs(amount) >= MAX_AMOUNT:
        raise InvalidInputError(f"calculated amount {amount} exceeds the limit {MAX_AMOUNT}")
    return round_half_up(amount, minor_unit)


def _sum_deductions(record: DocumentInput) -> Decimal:
    return (record.withholding_amount or ZERO) + (record.prepaid_amount or ZERO)


def _build_line(line_input: DocLineInput, minor_unit: Decimal) -> DocLine:
    line = DocLine(**dict(line_input))
    if line.line_total is None and line.unit_price is not None:
        line.line_total = _round_amount(line_input.qty * line.unit_price, minor_unit)
    return line


def _build_totals(
    record: DocumentInput, lines: list[DocLine], minor_unit: Decimal
) -> DocumentTotals:
    allowance, charge = record.allowance_amount or ZERO, record.charge_amount or ZERO
    totals = DocumentTotals(
        subtotal=sum_amounts(line.line_total for line in lines),
        allowances=[DocumentAdjustment(amount=allowance)] if allowance else [],
        charges=[DocumentAdjustment(amount=charge)] if charge else [],
        tax_total=record.tax_total,
        withholding_amount=record.withholding_amount,
        prepaid_amount=record.prepaid_amount,
    )
    if totals.subtotal is not None:
        totals.net_total = totals.subtotal - allowance + charge
        net_ratio = totals.net_total / totals.subtotal if totals.subtotal else Decimal(1)
        taxes = _calculate_taxes(lines, net_ratio, minor_unit)
        calculated_tax = sum_amounts(tax.amount for tax in taxes)
        # A calculated breakdown is shown only if it agrees with the stated tax.
        if record.tax_total in (None, calculated_tax):
            totals.taxes, totals.tax_total = taxes, calculated_tax
        totals.gross_total = totals.net_total + (totals.tax_total or ZERO)
    elif record.total is not None:
        totals.gross_total = record.total + _sum_deductions(record)
        totals.net_total = totals.gross_total - (record.tax_total or ZERO)
    return totals


def _calculate_taxes(
    lines: list[DocLine], net_ratio: Decimal, minor_unit: Decimal
) -> list[DocumentTax]:
    """Return the tax per rate. `net_ratio` apportions allowances and charges to the rates."""
    amounts_by_rate: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for line in lines:
        if line.tax_rate is not None and line.line_total is not None:
            amounts_by_rate[line.tax_rate] += line.line_total
    taxes = []
    for rate, line_sum in sorted(amounts_by_rate.items()):
        taxable_amount = _round_amount(line_sum * net_ratio, minor_unit)
        amount = _round_amount(taxable_amount * rate / 100, minor_unit)
        taxes.append(DocumentTax(rate=rate, taxable_amount=taxable_amount, amount=amount))
    return taxes
