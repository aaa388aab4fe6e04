"""Numbers with either decimal separator, grouping, currency signs and accounting negatives."""

import re
import unicodedata
from collections.abc import Mapping
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache

from babel.numbers import is_currency

from tillsight.core.money import round_half_up
from tillsight.imports.spreadsheets.cells import CACHE_SIZE, Cell, CellError


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


MAX_MAGNITUDE = 10**12
# Rounding to this precision removes binary floating-point error, as in 2.4500000000000002.
PRECISION = Decimal("1e-9")
UNIT = re.compile(r"[A-Z]{0,2}[$¢£¥฿\u20a0-\u20c0]|[^\W\d_]+\.?")
UNIT_WORDS = re.compile(r"kr|zł|kč|ft|lei|tl|rs|rp|rm|r|fr|ksh|euros?|円|元|원|pcs?|ea|stk")
NEGATIVE_NUMBER = re.compile(r"-(.+)|(.+)-|\((.+)\)")
POINT_NUMBER = re.compile(
    r"(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?([Ee][+-]?\d{1,2})?",
    re.ASCII,
)
GROUP_SEPARATORS = re.compile(r"[, '’]")
SWAPPED_SEPARATORS = str.maketrans(".,", ",.")


@lru_cache(CACHE_SIZE)
def list_number_readings(text: str) -> Mapping[DecimalSeparator, Decimal]:
    """Return the value of `text` under each decimal separator with which it is well formed."""
    sign, digits = _split_sign(text)
    spellings = {
        DecimalSeparator.POINT: digits,
        DecimalSeparator.COMMA: digits.translate(SWAPPED_SEPARATORS),
    }
    return {
        separator: _remove_float_error(Decimal(sign + GROUP_SEPARATORS.sub("", spelling)))
        for separator, spelling in spellings.items()
        if POINT_NUMBER.fullmatch(spelling)
    }


@lru_cache(CACHE_SIZE)
def parse_number(cell: Cell, separator: DecimalSeparator | None) -> Decimal:
    """Return the value of `cell`. `separator` applies only to text with two readings."""
    if isinstance(cell, Decimal):
        number = cell
    else:
        readings = list_number_readings(str(cell))
        if not readings:
            raise CellError("is not a number")
        if separator and separator in readings:
            number = readings[separator]
        elif len(values := set(readings.values())) == 1:
            number = values.pop()
        else:
            raise CellError(
                "has either a decimal or a thousands separator; "
                "pass --decimal-separator point or --decimal-separator comma"
            )
    if abs(number) >= MAX_MAGNITUDE:
        raise CellError(f"is not below the limit of {MAX_MAGNITUDE:,}")
    return number


def _split_sign(text: str) -> tuple[str, str]:
    text = unicodedata.normalize("NFKC", text).replace("−", "-").replace("–", "-")
    number_text = UNIT.sub(_remove_known_unit, text).strip().removeprefix("'")
    # Accounting formats write zero as a currency sign and a dash.
    if number_text == "-" and text != "-":
        return "", "0"
    if match := NEGATIVE_NUMBER.fullmatch(number_text):
        return "-", "".join(match.groups("")).strip()
    return "", number_text.removeprefix("+").strip()


def _remove_known_unit(match: re.Match[str]) -> str:
    unit = match[0].removesuffix(".")
    is_known = not unit.isalpha() or UNIT_WORDS.fullmatch(unit.lower()) or is_currency(unit.upper())
    return " " if is_known else match[0]


def _remove_float_error(number: Decimal) -> Decimal:
    if abs(number) >= MAX_MAGNITUDE:
        return number
    rounded_number = round_half_up(number, PRECISION)
    return number if rounded_number == number else rounded_number.normalize()
