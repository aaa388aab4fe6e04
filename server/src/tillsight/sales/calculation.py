"""Validation of a till's receipt and calculation of its line amounts and payment shares."""

from decimal import Decimal

from tillsight.businesses.models import Business
from tillsight.core.errors import InvalidInputError
from tillsight.core.money import (
    ZERO,
    allocate_amount,
    calculate_included_tax,
    round_half_up,
    validate_amount,
)
from tillsight.sales.drafts import LineDraft, PaymentShares, ReceiptDraft
from tillsight.sales.enums import LineStatus, PaymentType, ReceiptStatus, ReceiptType
from tillsight.sales.schemas import LineInput, ReceiptInput


def build_receipt_draft(receipt: ReceiptInput, *, business: Business) -> ReceiptDraft:
    """Return the receipt with final amounts, or raise InvalidInputError with the cause."""
    minor_unit, calendar = business.minor_unit, business.calendar
    total = validate_amount(receipt.total_amount, name="totalAmount", minor_unit=minor_unit)
    lines = _build_line_drafts(receipt, total=total, minor_unit=minor_unit)
    shares = PaymentShares()
    if receipt.status is ReceiptStatus.CLOSED:
        _validate_closed_receipt(receipt)
        shares = _calculate_payment_shares(receipt, total=total, minor_unit=minor_unit)
    tips = [(payment.type, payment.tip_amount or ZERO) for payment in receipt.payments]
    effective_time = receipt.closed_at or receipt.opened_at
    return ReceiptDraft(
        external_id=receipt.external_id,
        version=receipt.version,
        number=receipt.number,
        type=receipt.type,
        status=receipt.status,
        service_type=receipt.service_type,
        takeaway_status=receipt.takeaway_status,
        opened_at=receipt.opened_at,
        closed_at=receipt.closed_at,
        business_date=calendar.get_business_date(effective_time),
        hour=calendar.get_local_time(effective_time).hour,
        staff=receipt.staff,
        customer=receipt.customer,
        table=receipt.table,
        guest_count=receipt.guest_count,
        lines=lines,
        total_amount=total,
        shares=shares,
        tip_amount=sum((tip for _, tip in tips), ZERO),
        cash_tip_amount=sum((tip for kind, tip in tips if kind is PaymentType.CASH), ZERO),
    )


def _validate_closed_receipt(receipt: ReceiptInput) -> None:
    if receipt.closed_at is None:
        raise InvalidInputError("closedAt is required when status is closed")
    if receipt.type is ReceiptType.SALE and receipt.total_amount < 0:
        raise InvalidInputError(f"type is sale but totalAmount {receipt.total_amount} is negative")
    if receipt.type is ReceiptType.REFUND and receipt.total_amount > 0:
        raise InvalidInputError(
            f"type is refund but totalAmount {receipt.total_amount} is positive"
        )
    for line in receipt.lines:
        if receipt.type is ReceiptType.REFUND and line.total_amount < 0 < line.quantity:
            raise InvalidInputError(
                f"type is refund but quantity {line.quantity} of sku {line.sku} is positive"
            )


def _build_line_drafts(
    receipt: ReceiptInput, *, total: Decimal, minor_unit: Decimal
) -> list[LineDraft]:
    stated_amounts = [
        validate_amount(line.total_amount, name="line totalAmount", minor_unit=minor_unit)
        if line.status is LineStatus.SOLD
        else 0 * minor_unit
        for line in receipt.lines
    ]
    line_sum = sum(stated_amounts, ZERO)
    discount = validate_amount(
        receipt.discount_amount or ZERO, name="discountAmount", minor_unit=minor_unit
    )
    # A cancellation is never rejected for its amounts: some tills omit or zero the lines.
    if line_sum - discount != total and receipt.status is not ReceiptStatus.CANCELLED:
        raise InvalidInputError(
            f"sold lines less discountAmount sum to {line_sum - discount} "
            f"but totalAmount is {total}"
        )
    final_amounts = stated_amounts
    if discount and line_sum:
        final_amounts = allocate_amount(
            line_sum - discount, weights=stated_amounts, minor_unit=minor_unit
        )
    elif discount and receipt.status is not ReceiptStatus.CANCELLED:
        raise InvalidInputError(f"discountAmount is {discount} but sold lines sum to 0")
    return [
        _build_line_draft(line, final_amount=final_amount, minor_unit=minor_unit)
        for line, final_amount in zip(receipt.lines, final_amounts, strict=True)
    ]


def _build_line_draft(line: LineInput, *, final_amount: Decimal, minor_unit: Decimal) -> LineDraft:
    discount = ZERO
    tax = calculate_included_tax(final_amount, tax_rate=line.tax_rate, minor_unit=minor_unit)
    if line.status is LineStatus.SOLD:
        discount = (line.discount_amount or ZERO) + line.total_amount - final_amount
        if line.tax_amount is not None:
            undiscounted_tax = calculate_included_tax(
                line.total_amount, tax_rate=line.tax_rate, minor_unit=minor_unit
            )
            # A tax that was stated before the receipt discount no longer applies.
            predates_discount = abs(line.tax_amount - undiscounted_tax) < abs(line.tax_amount - tax)
            tax = tax if predates_discount else round_half_up(line.tax_amount, minor_unit)
    return LineDraft(
        sku=line.sku,
        name=line.name,
        status=line.status,
        quantity=line.quantity,
        unit_price=line.unit_price,
        total_amount=final_amount,
        discount_amount=round_half_up(discount, minor_unit),
        tax_rate=line.tax_rate,
        tax_amount=tax,
        cost_amount=(
            None
            if line.unit_cost is None
            else round_half_up(line.unit_cost * line.quantity, minor_unit)
        ),
    )


def _calculate_payment_shares(
    receipt: ReceiptInput, *, total: Decimal, minor_unit: Decimal
) -> PaymentShares:
    """Cash is net of change, each share is net of tips, and rounding goes to `other`."""
    amounts = dict.fromkeys(PaymentType, ZERO)
    for payment in receipt.payments:
        amounts[payment.type] += payment.amount - (payment.tip_amount or ZERO)
    amounts[PaymentType.CASH] -= receipt.change_amount or ZERO
    amounts[PaymentType.OTHER] += receipt.rounding_amount or ZERO
    shares = {
        payment_type.value: validate_amount(
            amount, name=f"{payment_type} payment", minor_unit=minor_unit
        )
        for payment_type, amount in amounts.items()
    }
    payment_sum = sum(shares.values())
    if payment_sum != total:
        raise InvalidInputError(f"payments sum to {payment_sum} but totalAmount is {total}")
    return PaymentShares(**shares)
