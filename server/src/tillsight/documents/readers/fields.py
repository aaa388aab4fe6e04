"""Field semantics that UBL and CII share."""

import re
from decimal import Decimal
from typing import TypeVar

from tillsight.core.money import ZERO
from tillsight.documents.arithmetic import sum_adjustments
from tillsight.documents.content import DocumentAdjustment
from tillsight.documents.readers.errors import InvalidFieldError, MissingFieldError
from tillsight.documents.readers.xml import Element, bound_decimal, get_text, parse_decimal

ValueT = TypeVar("ValueT")

# The credit note types of UNTDID 1001, and the return types of UBL-TR.
CREDIT_TYPE_CODES = frozenset(
    {"81", "83", "261", "262", "296", "308", "381", "396", "420", "458", "502", "503", "532"}
    | {"IADE", "TEVKIFATIADE", "YTBIADE", "YTBTEVKIFATIADE"}
)
# Unit codes of UN/ECE Recommendations 20 and 21.
PIECE_UNIT_CODES = frozenset({"", "C62", "EA", "H87", "NAR", "NIU", "PCE", "XPP", "ZZ"})
UNIT_LABELS = {
    "ANN": "year",
    "BO": "bottle",
    "BX": "box",
    "CMT": "cm",
    "CS": "case",
    "CT": "carton",
    "DAY": "day",
    "DZN": "dozen",
    "GRM": "g",
    "HUR": "hour",
    "KGM": "kg",
    "KMT": "km",
    "KWH": "kWh",
    "KWT": "kW",
    "LBR": "lb",
    "LTR": "litre",
    "MIN": "minute",
    "MLT": "ml",
    "MON": "month",
    "MTK": "m²",
    "MTQ": "m³",
    "MTR": "m",
    "PA": "pack",
    "PR": "pair",
    "SET": "set",
    "TNE": "tonne",
    "WEE": "week",
    "XBC": "crate",
    "XBG": "bag",
    "XBO": "bottle",
    "XBX": "box",
    "XCR": "crate",
    "XCS": "case",
    "XCT": "carton",
    "XKG": "keg",
    "XPA": "pack",
    "XPK": "pack",
    "XPX": "pallet",
    "XRO": "roll",
}


def require_field(value: ValueT | None, *, name: str) -> ValueT:
    if value is None:
        raise MissingFieldError(f"document states no {name}")
    return value


def parse_currency(code: str | None) -> str | None:
    if code is None:
        return None
    if not re.fullmatch("[A-Za-z]{3}", code):
        raise InvalidFieldError(f"currency {code[:40]!r} is not a three-letter code")
    return code.upper()


def get_unit_label(quantity: Element | None) -> str | None:
    """Return the label of the element's `unitCode`, an unknown code itself, or None for pieces."""
    code = "" if quantity is None else quantity.get("unitCode", "").strip().upper()
    return None if code in PIECE_UNIT_CODES else UNIT_LABELS.get(code, code)


def calculate_unit_price(price: Decimal | None, *, base_quantity: Decimal | None) -> Decimal | None:
    if price is None or not base_quantity or base_quantity == 1:
        return price
    return bound_decimal(price / base_quantity, name="unit price")


def sum_tax_totals(elements: list[Element], *, currency: str | None) -> Decimal | None:
    """Sum the tax totals in `currency`, ignoring their repetition in the accounting currency."""
    amounts = [
        parse_decimal(get_text(element), name="tax total") or ZERO
        for element in elements
        if has_currency(element, currency=currency)
    ]
    return sum(amounts, ZERO) if amounts else None


def has_currency(amount: Element | None, *, currency: str | None) -> bool:
    stated_currency = None if amount is None else amount.get("currencyID")
    return not stated_currency or not currency or stated_currency.strip().upper() == currency


def reconcile_adjustments(
    adjustments: list[DocumentAdjustment], *, stated_total: Decimal | None
) -> list[DocumentAdjustment]:
    """Return the non-zero `adjustments`, or one for `stated_total` if they do not sum to it."""
    if stated_total is not None and sum_adjustments(adjustments) != stated_total:
        adjustments = [DocumentAdjustment(amount=stated_total)]
    return [adjustment for adjustment in adjustments if adjustment.amount]


def parse_boolean(text: str | None) -> bool:
    return (text or "").lower() in ("true", "1")
