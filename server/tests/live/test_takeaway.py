import pytest

from tests.support.operations import format_relative_time
from tests.support.receipts import build_receipt


@pytest.mark.parametrize(
    ("status", "takeaway_status", "age_hours", "expected_statuses"),
    [
        ("open", None, 0, ["new"]),
        ("open", "preparing", 30, ["preparing"]),
        ("closed", "ready", 3, ["ready"]),
        ("closed", "ready", 30, []),
        ("closed", None, 1, ["delivered"]),
        ("closed", "delivered", 3, []),
        ("cancelled", "preparing", 1, ["cancelled"]),
        ("cancelled", "preparing", 3, []),
    ],
)
def test_order_is_listed_by_status_and_age(
    owner, till, status, takeaway_status, age_hours, expected_statuses
):
    at = format_relative_time(hours=-age_hours)
    till.store_receipts(
        build_receipt(at=at, serviceType="takeaway", status=status, takeawayStatus=takeaway_status)
    )

    orders = owner.get_json("/takeaway")["items"]

    assert [order["status"] for order in orders] == expected_statuses
