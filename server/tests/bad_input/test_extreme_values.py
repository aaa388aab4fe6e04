"""Valid values in a notation that PostgreSQL refuses."""

import pytest

from tests.support.products import build_product, send_products
from tests.support.receipts import build_receipt
from tests.support.reports import build_movement, send_movements


@pytest.mark.parametrize(
    "quantity",
    ["0e-999999999", "0e999999999", pytest.param("1." + "0" * 20_000, id="trailing zeros")],
)
def test_quantity_with_surplus_zeros_is_stored(back_office, branch, quantity):
    send_products(back_office, build_product())

    [result] = send_movements(back_office, build_movement(branch, "count", quantity))

    assert result["status"] == "created"


def test_time_with_an_offset_of_23_hours_counts_for_its_business_date(owner, till):
    till.store_receipts(build_receipt("10.00", at="2026-06-10T12:00:00+23:00"))

    assert owner.get_json("/summary", date="2026-06-09")["turnover"] == "10.00"
