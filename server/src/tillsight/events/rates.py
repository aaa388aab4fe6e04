"""The comparison of one person's event rate with that of their colleagues."""

from dataclasses import dataclass
from decimal import Decimal
from math import sqrt

from tillsight.core.money import PERCENT_PRECISION, round_half_up

MIN_RECEIPT_COUNT = 30
MIN_AFFECTED_COUNT = 3
MIN_RATE_RATIO = 2
MIN_Z_SCORE = 2


@dataclass(frozen=True)
class Sample:
    affected_count: int
    receipt_count: int

    @property
    def rate(self) -> Decimal:
        # Events can arrive before their receipts, so the quotient can exceed 1.
        return min(Decimal(self.affected_count) / self.receipt_count, Decimal(1))

    @property
    def rate_percent(self) -> Decimal | None:
        return round_half_up(self.rate * 100, PERCENT_PRECISION) if self.receipt_count else None


def is_sample_sufficient(receipt_count: int, colleague_receipt_count: int) -> bool:
    return min(receipt_count, colleague_receipt_count) >= MIN_RECEIPT_COUNT


def is_rate_unusual(own: Sample, colleagues: Sample) -> bool:
    """Require a sufficient sample, a clearly higher rate and a two-proportion z-test."""
    if not is_sample_sufficient(own.receipt_count, colleagues.receipt_count):
        return False
    if own.affected_count < MIN_AFFECTED_COUNT or own.rate < MIN_RATE_RATIO * colleagues.rate:
        return False
    pooled = Sample(
        own.affected_count + colleagues.affected_count, own.receipt_count + colleagues.receipt_count
    )
    variance = float(pooled.rate * (1 - pooled.rate))
    standard_error = sqrt(variance / own.receipt_count + variance / colleagues.receipt_count)
    return float(own.rate - colleagues.rate) >= MIN_Z_SCORE * standard_error
