from decimal import Decimal

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from tillsight.core.money import allocate_amount, round_half_up

CENT = Decimal("0.01")

amounts = st.decimals(-1000, 1000, places=2)


@pytest.mark.parametrize(
    ("value", "expected"), [("2.665", "2.67"), ("-2.665", "-2.67"), ("-0.001", "0.00")]
)
def test_round_half_up(value, expected):
    assert str(round_half_up(Decimal(value), CENT)) == expected


@given(total=amounts, weights=st.lists(amounts, min_size=1, max_size=8))
def test_allocated_shares_sum_to_the_total(total, weights):
    assume(sum(weights) != 0)

    assert sum(allocate_amount(total, weights=weights, minor_unit=CENT)) == total
