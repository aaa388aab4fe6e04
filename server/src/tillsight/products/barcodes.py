"""Barcode comparison. Numeric codes are compared as GTIN-14, any other code as text."""

import re

GTIN_LENGTH = 14
UPC_E_LENGTH = 8
NUMERIC_CODE = re.compile(r"[0-9]{1,14}")
UPC_E_CODE = re.compile(r"[01][0-9]{7}")
# Prefix 20 to 29 (EAN-13) or 02 (UPC-A), 5 item digits, 5 value digits and the check digit.
IN_STORE_GTIN = re.compile(r"(?P<item>0(?:2[0-9]|02)[0-9]{5})[0-9]{6}")


def calculate_check_digit(digits: str) -> str:
    """Return the GS1 check digit that follows `digits`."""
    weighted_sum = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return str(-weighted_sum % 10)


def normalize_barcode(barcode: str) -> str:
    """Return the same value for every spelling of a code, with or without leading zeros."""
    digits = re.sub(r"[\s.,-]", "", barcode)
    if not NUMERIC_CODE.fullmatch(digits):
        return barcode.strip()
    short_code = digits.lstrip("0").zfill(UPC_E_LENGTH)
    if UPC_E_CODE.fullmatch(short_code):
        upc_a_digits, check_digit = _expand_upc_e(short_code), short_code[-1]
        # EAN-8 has the same length; only UPC-E has the check digit of its expansion.
        if calculate_check_digit(upc_a_digits) == check_digit:
            digits = upc_a_digits + check_digit
    return digits.zfill(GTIN_LENGTH)


def list_scale_label_gtins(gtin: str) -> list[str]:
    """Return an in-store `gtin` with zero value digits and each check digit, or an empty list."""
    match = IN_STORE_GTIN.fullmatch(gtin)
    return [f"{match['item']}00000{check_digit}" for check_digit in range(10)] if match else []


def _expand_upc_e(code: str) -> str:
    """Return the 11 UPC-A digits that precede the check digit."""
    number_system, digits, mode = code[0], code[1:6], code[6]
    if mode in "012":
        return f"{number_system}{digits[:2]}{mode}0000{digits[2:]}"
    if mode in "34":
        return f"{number_system}{digits[: int(mode)]}00000{digits[int(mode) :]}"
    return f"{number_system}{digits}0000{mode}"
