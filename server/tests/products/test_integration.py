from sqlalchemy import update

from tests.support.assertions import assert_fields, select_fields
from tests.support.products import build_product, find_products, send_products
from tests.support.receipts import build_receipt
from tillsight.core.database import open_transaction
from tillsight.products.models import Product


def get_changes(till, **params):
    return till.get_json("/integration/products", **params)


def test_batch_returns_a_status_per_record(back_office):
    records = [build_product(price=price) for price in ("10.00", "10", "11.00", "1.005")]

    assert send_products(back_office, *records) == ["created", "unchanged", "updated", "rejected"]


def test_omitted_field_is_kept_and_null_clears_it(owner, back_office):
    send_products(back_office, build_product(category="Pantry", cost="6.10"))

    send_products(back_office, build_product(cost=None))

    assert_fields(find_products(owner)[0], category="Pantry", cost=None)


def test_record_updates_the_product_that_a_receipt_created(owner, till, back_office):
    till.store_receipts(build_receipt())

    send_products(back_office, build_product("17", sku="SOUP", name="Tomato soup"))

    assert select_fields(find_products(owner), "sku", "name") == [("SOUP", "Tomato soup")]


def test_sku_of_another_product_is_rejected(back_office):
    records = [build_product("1", sku="OIL"), build_product("2", sku="OIL")]

    assert send_products(back_office, *records) == ["created", "rejected"]


def test_feed_returns_only_the_changes_after_the_cursor(till, back_office):
    send_products(back_office, build_product("OIL"), build_product("JAM"))
    cursor = get_changes(till)["nextCursor"]

    send_products(back_office, build_product("OIL"), build_product("JAM", price="5.20", cost="2"))

    items = get_changes(till, cursor=cursor)["items"]
    assert select_fields(items, "sku", "price", "cost") == [("JAM", "5.20", None)]


def test_feed_pages_cover_every_product_once(till, back_office):
    send_products(back_office, *map(build_product, "ABC"))

    first_page = get_changes(till, limit=2)
    last_page = get_changes(till, limit=2, cursor=first_page["nextCursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert sorted(item["sku"] for item in first_page["items"] + last_page["items"]) == list("ABC")


def test_feed_returns_a_change_that_commits_after_a_later_one(till, back_office):
    send_products(back_office, build_product("OIL"), build_product("JAM"))
    cursor = get_changes(till)["nextCursor"]

    with open_transaction() as db:
        db.execute(update(Product).filter_by(sku="OIL").values(name="Olive oil"))
        send_products(back_office, build_product("JAM", price="5.20"))
        cursor = get_changes(till, cursor=cursor)["nextCursor"]

    assert select_fields(get_changes(till, cursor=cursor)["items"], "name") == [("Olive oil",)]
