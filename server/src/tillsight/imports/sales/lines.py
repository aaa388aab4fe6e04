"""Conversion of a row's product and amount columns to a receipt line."""

from collections.abc import Collection
from decimal import Decimal

from tillsight.core.money import ZERO, calculate_included_tax, round_half_up
from tillsight.imports.product_headers import join_variant
from tillsight.imports.sales.headers import AMOUNT_FIELDS
from tillsight.imports.spreadsheets.headers import normalize_header
from tillsight.imports.spreadsheets.numbers import MAX_MAGNITUDE
from tillsight.imports.spreadsheets.rows import Row
from tillsight.sales.drafts import LineDraft

ONE = Decimal(1)
MIN_DIVISOR = Decimal("0.0001")
ROUNDING_TOLERANCE = Decimal("0.01")
UNNAMED_PRODUCT = "Unitemised sales"
# Totals that state what the customer paid, including any tip.
COLLECTED_HEADERS = ("totalcollected", "totalpaid", "amountpaid")
# In a shorter table, discounts that are all below 1 are no sign of fractions.
MIN_ROWS_FOR_FRACTION_CHECK = 20


def select_amount_field(fields: Collection[str]) -> str | None:
    return next((field for field in AMOUNT_FIELDS if field in fields), None)


def read_tip(row: Row) -> Decimal:
    return (row.get_number("tip") or ZERO) + (row.get_number("gratuity") or ZERO)


def read_line(row: Row, *, minor_unit: Decimal) -> LineDraft:
    """Return the line of `row`, whose total includes tax and excludes discounts and tips."""
    profile = row.context.profile
    amount_field = select_amount_field(profile.filled_fields)
    if amount_field is None:
        empty_field = next(name for name in AMOUNT_FIELDS if name in profile.table.column_indexes)
        raise row.build_error(empty_field, "is not a number")
    quantity = _read_quantity(row, is_required=amount_field == "unit_price")
    # A stated tax amount takes precedence, so the rate's spelling cannot reject the row.
    tax_rate = None if row.has_column("tax") else row.get_percentage("tax_rate")
    tax = row.get_number("tax") or ZERO
    unit_price = row.get_number("unit_price")

    if amount_field == "receipt_total":
        total = discount = ZERO
    elif amount_field == "unit_price":
        total, discount = _apply_discount(row, quantity * row.require_number("unit_price"))
    elif amount_field == "subtotal":
        net_total, discount = _apply_discount(row, row.require_number("subtotal"))
        total = net_total + tax.copy_sign(net_total)
    else:
        discount = _read_stated_discount(row)
        list_total = None if unit_price is None else quantity * unit_price
        total = _read_stated_total(row, amount_field, list_total, discount=discount, tax=tax)
    if tax_rate and amount_field in ("net_total", "subtotal"):
        total += total * tax_rate / 100
    if (
        total
        and not row.has_column("receipt_total")
        and (refund := row.get_number("refunded_total"))
    ):
        tax -= tax * min(abs(refund / total), ONE)
        total -= abs(refund)
    if abs(total) >= MAX_MAGNITUDE:
        raise row.build_error(amount_field, f"gives an amount above {MAX_MAGNITUDE:,}")

    total = round_half_up(total, minor_unit)
    if tax_rate:
        tax = calculate_included_tax(total, tax_rate=tax_rate, minor_unit=minor_unit)
    if unit_price is None:
        unit_price = _calculate_unit_price(abs(total) + discount, quantity, minor_unit)
    # Exports differ in which columns of a refund are negative; the total decides.
    sign = total or quantity
    cost = _read_cost(row, quantity)
    name = join_variant(row.get_text("product_name"), row.get_text("variant"))
    category = row.get_text("category")
    sku = row.get_identifier("sku") or name or category or UNNAMED_PRODUCT
    return LineDraft(
        sku=sku,
        name=name or sku,
        category=category or None,
        quantity=quantity.copy_sign(sign),
        unit_price=abs(unit_price),
        total_amount=total,
        discount_amount=round_half_up(discount.copy_sign(sign), minor_unit),
        tax_rate=tax_rate,
        tax_amount=round_half_up(tax.copy_sign(sign), minor_unit),
        cost_amount=None if cost is None else round_half_up(cost.copy_sign(sign), minor_unit),
    )


def _read_quantity(row: Row, *, is_required: bool) -> Decimal:
    if row.has_value("quantity") or (is_required and row.has_column("quantity")):
        return row.require_number("quantity")
    return ONE


def _read_cost(row: Row, quantity: Decimal) -> Decimal | None:
    if row.has_value("cost") or not row.has_value("unit_cost"):
        return row.get_number("cost")
    return row.require_number("unit_cost") * quantity


def _calculate_unit_price(amount: Decimal, quantity: Decimal, minor_unit: Decimal) -> Decimal:
    is_divisible = abs(quantity) >= MIN_DIVISOR
    return round_half_up(amount / quantity if is_divisible else amount, minor_unit)


def _has_fractional_discounts(row: Row) -> bool:
    """Return whether the discount column could hold fractions, such as 0.2 for 20%."""
    profile = row.context.profile
    return (
        "discount" not in row.context.explicit_fields
        and profile.row_count >= MIN_ROWS_FOR_FRACTION_CHECK
        and 0 < profile.max_magnitudes["discount"] < 1
    )


def _read_stated_discount(row: Row) -> Decimal:
    """Return the discount that a stated total already reflects, if it is an amount."""
    if not row.has_value("discount") or "%" in row.get_text("discount"):
        return ZERO
    is_amount = row.has_column("net_total") or not _has_fractional_discounts(row)
    return abs(row.require_number("discount")) if is_amount else ZERO


def _apply_discount(row: Row, amount: Decimal) -> tuple[Decimal, Decimal]:
    """Return `amount` after the row's discount, and the magnitude of that discount."""
    if row.has_value("discount") and "%" not in row.get_text("discount"):
        discount = abs(row.require_number("discount"))
        if discount and _has_fractional_discounts(row):
            raise row.build_error(
                "discount",
                "is either an amount or a fraction of the price; "
                "pass --column discount=HEADER or --column discount_fraction=HEADER",
            )
    elif fraction := row.get_number("discount_fraction"):
        if not 0 <= fraction <= 1:
            raise row.build_error("discount_fraction", "is not between 0 and 1")
        discount = abs(amount) * fraction
    else:
        percentage = row.get_percentage("discount") or row.get_percentage("discount_percent")
        discount = abs(amount) * percentage / 100 if percentage else ZERO
    return amount - discount.copy_sign(amount), discount


def _read_stated_total(
    row: Row, amount_field: str, list_total: Decimal | None, *, discount: Decimal, tax: Decimal
) -> Decimal:
    """Return the amount from `total` or `net_total`.

    Some exports call the final amount "net"; the arithmetic of the row shows when they do.
    """
    amount = row.require_number(amount_field)
    is_inferred = amount_field not in row.context.explicit_fields
    if amount_field == "net_total":
        includes_tax = is_inferred and list_total == amount + discount - tax
        return amount if includes_tax else amount + tax.copy_sign(amount or tax)

    net_total = row.get_number("net_total")
    if tip := read_tip(row):
        subtotal = row.get_number("subtotal") or list_total
        if net_total is None and subtotal is not None:
            net_total = subtotal - discount
        return amount - tip if _includes_tip(row, amount, net_total, tip=tip, tax=tax) else amount
    if is_inferred and net_total is not None and net_total + tax != amount:
        is_before_discount = net_total in (amount - discount + tax, amount - discount)
        if is_before_discount and net_total != amount and not _is_collected_total(row):
            return amount - discount + tax
    return amount


def _is_collected_total(row: Row) -> bool:
    return normalize_header(row.context.profile.table.get_header("total")) in COLLECTED_HEADERS


def _includes_tip(
    row: Row, total: Decimal, net_total: Decimal | None, *, tip: Decimal, tax: Decimal
) -> bool:
    if _is_collected_total(row) or not row.context.explicit_fields.isdisjoint(["tip", "gratuity"]):
        return True
    if net_total is not None:
        readings = [(tax, False), (tax + tip, True), (ZERO, False), (tip, True)]
        for surcharge, includes_tip in readings:
            if abs(net_total + surcharge - total) <= ROUNDING_TOLERANCE:
                return includes_tip
    field = "tip" if row.has_value("tip") else "gratuity"
    raise row.build_error(
        field,
        f"may or may not be part of the total; pass --column {field}=HEADER to subtract it "
        f"or --column {field}= to ignore it",
    )
