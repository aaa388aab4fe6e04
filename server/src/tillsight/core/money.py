"""Decimal arithmetic for amounts. `minor_unit` is the currency's smallest amount: 0.01 or 1."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache

from babel.numbers import get_currency_precision

from tillsight.core.errors import InvalidInputError

ZERO = Decimal(0)
PERCENT_PRECISION = Decimal("0.1")


@lru_cache(maxsize=256)
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_half_up(value: Decimal, precision: Decimal) -> Decimal:
    # Adding zero normalizes -0.00 to 0.00.
    return value.quantize(precision, ROUND_HALF_UP) + ZERO


def validate_amount(amount: Decimal, *, name: str, minor_unit: Decimal) -> Decimal:
    """Return `amount` with the currency's scale, or raise if that would require rounding."""
    rounded_amount = round_half_up(amount, minor_unit)
    if rounded_amount != amount:
        raise InvalidInputError(
            f"{name} {amount} is not a multiple of the currency's minor unit {minor_unit}"
        )
    return rounded_amount


def calculate_included_tax(amount: Decimal, *, tax_rate: Decimal, minor_unit: Decimal) -> Decimal:
    """Round the net of a tax-inclusive `amount` and return the remainder."""
    return amount - round_half_up(amount * 100 / (100 + tax_rate), minor_unit)


def calculate_average(total: Decimal, *, count: int, minor_unit: Decimal) -> Decimal | None:
    return round_half_up(total / count, minor_unit) if count else None


def calculate_percentage(part: Decimal, *, whole: Decimal) -> Decimal | None:
    """Return `part` as a percentage of `whole`, or None when `whole` is zero or negative."""
    return round_half_up(part * 100 / whole, PERCENT_PRECISION) if whole > 0 else None


def calculate_change_percent(current: Decimal, *, previous: Decimal) -> Decimal | None:
    return calculate_percentage(current - previous, whole=previous)


def allocate_amount(
    total: Decimal, *, weights: Sequence[Decimal], minor_unit: Decimal
) -> list[Decimal]:
    """Split `total` in proportion to `weights` by largest remainder; ties go to the lower index.

    `weights` are amounts in the same currency, and their sum is not zero.
    """
    total_units = int(total / minor_unit)
    weight_units = [int(weight / minor_unit) for weight in weights]
    weight_sum = sum(weight_units)
    divisions = [divmod(total_units * weight, weight_sum) for weight in weight_units]
    shares = [quotient for quotient, _ in divisions]
    remainders = [abs(remainder) for _, remainder in divisions]
    indexes_by_remainder = sorted(range(len(shares)), key=lambda index: -remainders[index])
    for index in indexes_by_remainder[: total_units - sum(shares)]:
        shares[index] += 1
    return [share * minor_unit for share in shares]
