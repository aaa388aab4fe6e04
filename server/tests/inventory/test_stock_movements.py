import pytest

from tests.support.products import build_product, send_products
from tests.support.reports import build_movement, send_movements
from tests.support.shops import create_shop


@pytest.fixture(autouse=True)
def product(back_office):
    send_products(back_office, build_product("OIL", cost="6.00"))


def test_movement_is_idempotent_on_external_id(back_office, branch):
    movement = build_movement(branch, "delivery", "5")

    results = send_movements(back_office, movement, movement, movement | {"quantity": "6"})

    assert [result["status"] for result in results] == ["created", "unchanged", "updated"]


def test_resent_movement_keeps_its_cost_after_the_product_cost_changes(back_office, branch):
    movement = build_movement(branch, "waste", "5")
    send_movements(back_office, movement)
    send_products(back_office, build_product("OIL", cost="7.00"))

    assert send_movements(back_office, movement)[0]["status"] == "unchanged"


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"sku": "JAM"}, "product not found (sku=JAM)"),
        ({"quantity": "-1"}, "quantity -1 must not be negative for type count"),
    ],
)
def test_invalid_movement_is_rejected_with_its_cause(back_office, branch, fields, expected_cause):
    movement = build_movement(branch, "count", "5") | fields

    assert expected_cause in send_movements(back_office, movement)[0]["detail"]


def test_movement_for_a_branch_of_another_business_is_rejected(client, back_office):
    movement = build_movement(create_shop(client).branch, "count", "5")

    assert send_movements(back_office, movement)[0]["status"] == "rejected"
