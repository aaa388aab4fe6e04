"""What a document states, independent of the syntax in which it arrived."""

import datetime
import re
from dataclasses import dataclass, field
from decimal import Decimal

from pydantic import ConfigDict, Field, field_validator

from tillsight.core.schemas import DecimalString, Schema
from tillsight.documents.enums import DocumentKind

MAX_LINE_COUNT = 10_000
MAX_BANK_ACCOUNT_COUNT = 50
# Keeps products and quotients of amounts within the 28 digits of the decimal context.
MAX_AMOUNT = Decimal(10**14)


class ContentSchema(Schema):
    """Fields are optional in the constructor but always present in responses."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class Party(ContentSchema):
    name: str
    tax_id: str | None = None
    address_lines: list[str] = Field(default_factory=list)

    @field_validator("tax_id")
    @classmethod
    def discard_placeholder_tax_id(cls, tax_id: str | None) -> str | None:
        """A value such as `N/A` or `000000` would match unrelated counterparties."""
        return tax_id if tax_id and re.search("[1-9]", tax_id) else None


class DocLine(ContentSchema):
    product_name: str
    sku: str | None = None
    qty: DecimalString | None = None
    unit: str | None = Field(default=None, description="A label such as `kg`; null for pieces.")
    unit_price: DecimalString | None = Field(
        default=None, description="Per unit, before tax. Can have more decimals than the currency."
    )
    tax_rate: DecimalString | None = None
    allowance_amount: DecimalString | None = None
    charge_amount: DecimalString | None = None
    line_total: DecimalString | None = Field(
        default=None, description="Before tax, after the line's allowance and charge."
    )


class DocumentTax(ContentSchema):
    name: str | None = Field(default=None, description="Set when the document names the tax.")
    rate: DecimalString | None
    taxable_amount: DecimalString | None
    amount: DecimalString


class DocumentAdjustment(ContentSchema):
    """An allowance or a charge."""

    reason: str | None = None
    amount: DecimalString


class DocumentTotals(ContentSchema):
    """The amounts between the lines and the payable total, in order. Null means not stated."""

    subtotal: DecimalString | None = None
    allowances: list[DocumentAdjustment] = Field(default_factory=list, description="Subtracted.")
    charges: list[DocumentAdjustment] = Field(default_factory=list, description="Added.")
    net_total: DecimalString | None = None
    taxes: list[DocumentTax] = Field(default_factory=list, description="The parts of `taxTotal`.")
    tax_total: DecimalString | None = None
    gross_total: DecimalString | None = None
    withholding_amount: DecimalString | None = Field(default=None, description="Subtracted.")
    prepaid_amount: DecimalString | None = Field(default=None, description="Subtracted.")
    third_party_amount: DecimalString | None = Field(
        default=None, description="Added: collected on behalf of a third party."
    )
    rounding_amount: DecimalString | None = Field(default=None, description="Added.")


@dataclass(frozen=True, kw_only=True)
class DocumentContent:
    kind: DocumentKind
    number: str
    date: datetime.date
    due_date: datetime.date | None
    counterparty: Party
    buyer: Party | None
    currency: str | None
    total: Decimal | None
    totals: DocumentTotals
    lines: list[DocLine]
    bank_accounts: list[str] = field(default_factory=list)
    note: str | None = None
    has_credit_type: bool = False
    """The root element or type code declares a credit note."""

    @property
    def is_credit_note(self) -> bool:
        is_negative = self.total is not None and self.total < 0
        return self.kind is DocumentKind.E_INVOICE and (self.has_credit_type or is_negative)
