"""Verification of stated totals against the calculation rules of EN 16931."""

from collections.abc import Iterable
from decimal import Decimal

from tillsight.core.money import ZERO, get_minor_unit, round_half_up
from tillsight.documents.content import MAX_AMOUNT, DocumentAdjustment, DocumentContent, DocumentTax
from tillsight.documents.schemas import TotalField, TotalsMismatchCheck

SUM_TOLERANCE = Decimal("0.01")
# Issuers may round tax per line, so a tax amount may differ from base × rate by one currency unit.
TAX_RATE_TOLERANCE = Decimal(1)


def sum_amounts(amounts: Iterable[Decimal | None]) -> Decimal | None:
    """Return the sum of the amounts that are not None, or None if there are none."""
    stated_amounts = [amount for amount in amounts if amount is not None]
    return sum(stated_amounts, ZERO) if stated_amounts else None


def sum_adjustments(adjustments: Iterable[DocumentAdjustment]) -> Decimal:
    return sum((adjustment.amount for adjustment in adjustments), ZERO)


def find_total_mismatches(content: DocumentContent) -> list[TotalsMismatchCheck]:
    """Compare each stated total with the result of the stated amounts that precede it."""
    totals = content.totals
    comparisons = [
        (TotalField.SUBTOTAL, totals.subtotal, _calculate_subtotals(content)),
        (TotalField.NET_TOTAL, totals.net_total, _calculate_net_totals(content)),
        (TotalField.TAX_TOTAL, totals.tax_total, _calculate_tax_totals(content)),
        (TotalField.GROSS_TOTAL, totals.gross_total, _calculate_gross_totals(content)),
        (TotalField.TOTAL, content.total, _calculate_payable_totals(content)),
    ]
    return [
        TotalsMismatchCheck(
            type="totals_mismatch",
            field=field,
            stated_amount=stated_amount,
            calculated_amount=valid_amounts[0],
        )
        for field, stated_amount, valid_amounts in comparisons
        if stated_amount is not None
        and valid_amounts
        and all(abs(stated_amount - amount) > SUM_TOLERANCE for amount in valid_amounts)
    ]


# Each function below returns the valid values of one total, the EN 16931 value first.
# The list is empty when the document does not state the operands.


def _calculate_subtotals(content: DocumentContent) -> list[Decimal]:
    line_sum = sum_amounts(line.line_total for line in content.lines)
    if line_sum is None:
        return []
    # UBL-TR states the subtotal before line allowances and repeats them as a document allowance.
    allowance_sum = sum_adjustments(content.totals.allowances)
    if allowance_sum == sum_amounts(line.allowance_amount for line in content.lines):
        return [line_sum, line_sum + allowance_sum]
    return [line_sum]


def _calculate_net_totals(content: DocumentContent) -> list[Decimal]:
    subtotal = content.totals.subtotal
    return [] if subtotal is None else [subtotal + _calculate_net_adjustment(content)]


def _calculate_tax_totals(content: DocumentContent) -> list[Decimal]:
    if not content.totals.taxes or content.currency is None:
        return []
    minor_unit = get_minor_unit(content.currency)
    tolerance = max(TAX_RATE_TOLERANCE, minor_unit * len(content.lines))
    return [sum((_verify_tax(tax, minor_unit, tolerance) for tax in content.totals.taxes), ZERO)]


def _calculate_gross_totals(content: DocumentContent) -> list[Decimal]:
    totals = content.totals
    net_totals = _calculate_net_totals(content) if totals.net_total is None else [totals.net_total]
    # Withholding is subtracted from either the gross total or the payable amount.
    return [
        net_total + (totals.tax_total or ZERO) - withheld_amount
        for net_total in net_totals
        for withheld_amount in (ZERO, totals.withholding_amount or ZERO)
    ]


def _calculate_payable_totals(content: DocumentContent) -> list[Decimal]:
    totals = content.totals
    # Factur-X MINIMUM omits the subtotal and has no field for a prepaid amount.
    if totals.subtotal is None:
        return []
    withholding_amount = totals.withholding_amount or ZERO
    settlement_amount = (
        (totals.third_party_amount or ZERO)
        + (totals.rounding_amount or ZERO)
        - (totals.prepaid_amount or ZERO)
    )
    # The calculated gross total is also valid, so that one wrong amount is reported once.
    gross_totals = [totals.gross_total, _calculate_gross_totals(content)[0]]
    return [
        gross_total - withholding_amount + settlement_amount
        for gross_total in gross_totals
        if gross_total is not None
    ]


def _calculate_net_adjustment(content: DocumentContent) -> Decimal:
    return sum_adjustments(content.totals.charges) - sum_adjustments(content.totals.allowances)


def _verify_tax(tax: DocumentTax, minor_unit: Decimal, tolerance: Decimal) -> Decimal:
    """Return the stated amount if it is within `tolerance` of base × rate, else that product."""
    if tax.rate is None or tax.taxable_amount is None:
        return tax.amount
    expected_amount = tax.taxable_amount * tax.rate / 100
    if abs(expected_amount - tax.amount) <= tolerance or abs(expected_amount) >= MAX_AMOUNT:
        return tax.amount
    return round_half_up(expected_amount, minor_unit)
