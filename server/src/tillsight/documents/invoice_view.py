"""The HTML view of an e-invoice."""

from datetime import date
from decimal import Decimal
from functools import partial

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_decimal, get_currency_precision
from jinja2 import Environment, PackageLoader, StrictUndefined

from tillsight.documents.content import DocumentAdjustment, DocumentTax, DocumentTotals
from tillsight.documents.models import Document

LOCALE = Locale("en", "GB")

environment = Environment(
    loader=PackageLoader("tillsight.documents"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_invoice_html(document: Document) -> str:
    return environment.get_template("invoice.html").render(
        document=document,
        total_rows=list_total_rows(DocumentTotals.model_validate(document.totals)),
        format_amount=partial(
            _format_number, min_decimals=get_currency_precision(document.currency or "")
        ),
        format_number=_format_number,
        format_date=_format_date,
    )


def _format_number(value: Decimal | None, min_decimals: int = 0) -> str:
    """Format `value` without rounding: a unit price can be smaller than the minor unit."""
    if value is None:
        return ""
    pattern = f"#,##0.{'0' * min_decimals}#"
    return format_decimal(value, pattern, locale=LOCALE, decimal_quantization=False)


def _format_date(value: date) -> str:
    return format_date(value, "d MMM y", locale=LOCALE)


def _format_adjustment_label(prefix: str, adjustment: DocumentAdjustment) -> str:
    return f"{prefix}: {adjustment.reason}" if adjustment.reason else prefix


def _format_tax_label(tax: DocumentTax) -> str:
    name = tax.name or "Tax"
    return name if tax.rate is None else f"{name} {_format_number(tax.rate)}%"


def list_total_rows(totals: DocumentTotals) -> list[tuple[str, Decimal]]:
    """Return the label and signed amount of each row above the payable total."""
    rows = [("Subtotal", totals.subtotal)]
    for allowance in totals.allowances:
        rows.append((_format_adjustment_label("Allowance", allowance), -allowance.amount))
    for charge in totals.charges:
        rows.append((_format_adjustment_label("Charge", charge), charge.amount))
    if totals.net_total != totals.subtotal:
        rows.append(("Total before tax", totals.net_total))
    rows.extend((_format_tax_label(tax), tax.amount) for tax in totals.taxes)
    if not totals.taxes:
        rows.append(("Tax", totals.tax_total))

    settlement_rows = [
        (label, sign * amount)
        for label, sign, amount in [
            ("Tax withheld", -1, totals.withholding_amount),
            ("Already paid", -1, totals.prepaid_amount),
            ("Collected for third parties", 1, totals.third_party_amount),
            ("Rounding", 1, totals.rounding_amount),
        ]
        if amount
    ]
    if settlement_rows:
        rows.extend([("Total with tax", totals.gross_total), *settlement_rows])
    return [(label, amount) for label, amount in rows if amount is not None]
