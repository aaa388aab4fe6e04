"""Amounts that an export states per receipt instead of per line: its total and its payments."""

from collections.abc import Sequence
from decimal import Decimal

from tillsight.core.errors import InvalidInputError
from tillsight.core.money import ZERO, allocate_amount, round_half_up
from tillsight.imports.sales.keywords import classify_payment
from tillsight.imports.sales.rows import SaleRow
from tillsight.sales.drafts import LineDraft, PaymentShares
from tillsight.sales.enums import PaymentType


def apply_receipt_total(rows: Sequence[SaleRow], *, minor_unit: Decimal) -> None:
    """Where `rows` state the total of their receipt, allocate it and its tax to their lines."""
    lines = [row.line for row in rows if row.line]
    stated_totals = [row.receipt_total for row in rows if row.receipt_total is not None]
    if stated_totals and lines:
        weights = [line.total_amount for line in lines]
        total = _select_stated_total(rows, lines, stated_totals)
    elif len(lines) > 1 and all(row.may_repeat_total for row in rows):
        if len({line.total_amount for line in lines}) > 1:
            return
        weights = [
            round_half_up(line.quantity * line.unit_price, minor_unit) - line.discount_amount
            for line in lines
        ]
        total = lines[0].total_amount
        if not _is_repeated_total(total, weights, tax=_sum_taxes(lines)):
            return
    else:
        return
    if total == sum(line.total_amount for line in lines):
        return
    weights = weights if sum(weights) else [minor_unit] * len(lines)
    tax = min(abs(_sum_taxes(lines)), abs(total)).copy_sign(total)
    totals = allocate_amount(total, weights=weights, minor_unit=minor_unit)
    taxes = allocate_amount(tax, weights=weights, minor_unit=minor_unit)
    for line, line_total, line_tax in zip(lines, totals, taxes, strict=True):
        line.total_amount, line.tax_amount = line_total, line_tax


def sum_tips(rows: Sequence[SaleRow]) -> Decimal:
    return _sum_unless_repeated([row.tip for row in rows if row.tip])


def calculate_shares(rows: Sequence[SaleRow], *, total: Decimal) -> PaymentShares:
    """Split `total` by the amounts tendered, or else by each row's payment type."""
    tenders = [row.tenders for row in rows if row.tenders]
    if not tenders:
        amounts = dict.fromkeys(PaymentType, ZERO)
        receipt_payment = next((row.payment for row in rows if row.payment), "")
        for row in rows:
            if row.line:
                amounts[classify_payment(row.payment or receipt_payment)] += row.line.total_amount
        cash, card = amounts[PaymentType.CASH], amounts[PaymentType.CARD]
        return PaymentShares(cash=cash, card=card, other=total - cash - card)

    if len(set(tenders)) == 1 and abs(tenders[0].cash + tenders[0].card) >= abs(total):
        tenders = tenders[:1]
    cash = sum((tender.cash for tender in tenders), ZERO)
    card = sum((tender.card for tender in tenders), ZERO)
    # A tip is on the card if there is one; any further excess is change or a cash tip.
    if cash + card != total:
        card -= min(abs(sum_tips(rows)), abs(card)).copy_sign(card)
    if abs(cash + card) > abs(total):
        card = min(abs(card), abs(total)).copy_sign(total)
        cash = min(abs(cash), abs(total - card)).copy_sign(total)
    return PaymentShares(cash=cash, card=card, other=total - cash - card)


def _select_stated_total(
    rows: Sequence[SaleRow], lines: Sequence[LineDraft], stated_totals: list[Decimal]
) -> Decimal:
    line_totals = [line.total_amount for line in lines]
    taxed_totals = [line.total_amount + line.tax_amount for line in lines]
    if stated_totals in (line_totals, taxed_totals):
        return sum(stated_totals, ZERO)
    total, tip = _sum_unless_repeated(stated_totals), sum_tips(rows)
    is_without_tip = total - sum(line_totals) in (ZERO, _sum_taxes(lines))
    return total if is_without_tip else total - tip


def _is_repeated_total(total: Decimal, line_totals: Sequence[Decimal], *, tax: Decimal) -> bool:
    """Return whether `total`, which every row states, is the sum of `line_totals`."""
    line_sum = sum(line_totals, ZERO)
    if total in line_totals and total != line_sum:
        return False
    if total in (line_sum, line_sum + tax):
        return True
    is_closer_once = abs(total - line_sum) < abs(total * len(line_totals) - line_sum)
    if is_closer_once and len(set(line_totals)) > 1:
        raise InvalidInputError(
            f"rows with different prices all have the total {total}; pass --column total=HEADER "
            "if it is per row or --column receipt_total=HEADER if it is per receipt"
        )
    return False


def _sum_taxes(lines: Sequence[LineDraft]) -> Decimal:
    """Return the receipt's tax. The same tax on lines of different value is a repetition."""
    taxed_lines = [line for line in lines if line.tax_amount]
    taxes = [line.tax_amount for line in taxed_lines]
    list_totals = {line.quantity * line.unit_price for line in taxed_lines}
    has_equal_lines = len(list_totals) == 1 and ZERO not in list_totals
    return sum(taxes, ZERO) if has_equal_lines else _sum_unless_repeated(taxes)


def _sum_unless_repeated(amounts: Sequence[Decimal]) -> Decimal:
    return amounts[0] if len(set(amounts)) == 1 else sum(amounts, ZERO)
