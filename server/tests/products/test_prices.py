from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.support.assertions import assert_fields
from tests.support.products import build_product, find_products, send_products
from tests.support.receipts import build_receipt
from tests.support.shops import create_shop
from tillsight.auth.models import User
from tillsight.core.database import open_transaction
from tillsight.products.models import PriceChange


@pytest.fixture
def product(owner, back_office):
    send_products(back_office, build_product(price="10.00"))
    return find_products(owner)[0]


def post_price(user, product, new_price):
    body = {"productId": product["id"], "oldPrice": product["price"], "newPrice": new_price}
    return user.post("/prices", body)


def test_price_change_is_applied(owner, product):
    change = post_price(owner, product, "13").json()

    assert_fields(change, oldPrice="10.00", newPrice="13.00", status="applied")
    assert owner.get_json(f"/products/{product['id']}")["price"] == "13.00"


def test_stale_old_price_returns_409(owner, product):
    post_price(owner, product, "11.00")

    response = post_price(owner, product, "13.00")

    assert (response.status_code, response.json()["code"]) == (409, "price_changed")


def test_retry_returns_the_first_change(owner, product):
    first_change = post_price(owner, product, "13.00").json()

    assert post_price(owner, product, "13.00").json() == first_change


def test_only_one_of_concurrent_changes_is_applied(owner, product):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda price: post_price(owner, product, price), ["7", "8", "9"])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize("new_price", ["0", "-1.00", "12.505", "NaN", "1e30", "10.00"])
def test_invalid_new_price_returns_422(owner, product, new_price):
    assert post_price(owner, product, new_price).status_code == 422


def test_fractional_yen_price_returns_422(client):
    shop = create_shop(client, currency="JPY")
    shop.till.store_receipts(build_receipt("480"))

    assert post_price(shop.owner, find_products(shop.owner)[0], "480.5").status_code == 422


def test_changes_are_recorded_with_their_source_and_user(owner, back_office, product):
    post_price(owner, product, "13.00")
    send_products(back_office, build_product(price="12.00"))

    columns = (PriceChange.source, User.name, PriceChange.old_price, PriceChange.new_price)
    with open_transaction() as db:
        changes = db.execute(select(*columns).outerjoin(User).order_by(PriceChange.id)).all()
    assert changes == [
        ("app", "Account Owner", Decimal("10.00"), Decimal("13.00")),
        ("back_office", None, Decimal("13.00"), Decimal("12.00")),
    ]
