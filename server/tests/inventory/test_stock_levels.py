"""The stored stock level is the same for every order in which its sources arrive."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, update

from tests.support.clients import run_cli
from tests.support.products import build_product, send_products
from tests.support.receipts import build_cancellation, build_line, build_receipt
from tests.support.reports import build_movement, build_product_sale, send_movements
from tillsight.core.database import open_transaction
from tillsight.inventory.models import StockLevel
from tillsight.products.models import Product


@pytest.fixture(autouse=True)
def products(back_office):
    send_products(back_office, build_product("OIL"), build_product("JAM"))


@pytest.fixture
def stock_count(branch):
    return build_movement(branch, "count", "100", at="2026-06-10T08:00Z")


@pytest.fixture
def sales_around_count():
    return [
        build_product_sale("OIL", "10.00", "40", at="2026-06-09T12:00Z"),
        build_product_sale("OIL", "10.00", "20", at="2026-06-10T07:59Z"),
        build_product_sale("OIL", "10.00", "1", at="2026-06-10T08:01Z"),
        build_product_sale("OIL", "10.00", "2", at="2026-07-01T07:00Z"),
    ]


def load_levels():
    with open_transaction() as db:
        statement = select(Product.sku, StockLevel.on_hand).where(
            Product.id == StockLevel.product_id
        )
        return dict(db.execute(statement).all())


def test_sales_sent_after_a_count_reduce_it_only_if_they_are_later(
    back_office, till, stock_count, sales_around_count
):
    send_movements(back_office, stock_count)

    till.store_receipts(*sales_around_count)

    assert load_levels() == {"OIL": 97}


def test_count_sent_after_sales_is_reduced_only_by_the_later_ones(
    back_office, till, stock_count, sales_around_count
):
    till.store_receipts(*sales_around_count)

    send_movements(back_office, stock_count)

    assert load_levels() == {"OIL": 97}


def test_cancelled_sales_return_to_stock(back_office, till, stock_count, sales_around_count):
    send_movements(back_office, stock_count)
    till.store_receipts(*sales_around_count)

    till.store_receipts(*map(build_cancellation, sales_around_count))

    assert load_levels() == {"OIL": 100}


def test_deleted_line_does_not_reduce_stock(back_office, till, stock_count):
    send_movements(back_office, stock_count)
    lines = [build_line(sku="JAM"), build_line(sku="OIL", status="deleted")]

    till.store_receipts(build_receipt(lines=lines))

    assert load_levels() == {"OIL": 100}


def test_sale_in_another_branch_does_not_reduce_stock(back_office, other_till, stock_count):
    send_movements(back_office, stock_count)

    other_till.store_receipts(build_product_sale("OIL", "10.00"))

    assert load_levels() == {"OIL": 100}


def test_count_resent_with_another_sku_leaves_the_first_product_uncounted(back_office, stock_count):
    send_movements(back_office, stock_count)

    send_movements(back_office, stock_count | {"sku": "JAM"})

    assert load_levels() == {"JAM": 100}


def test_concurrent_sales_and_deliveries_are_all_counted(back_office, branch, till, stock_count):
    send_movements(back_office, stock_count)

    with ThreadPoolExecutor(4) as executor:
        for _ in range(10):
            delivery = build_movement(branch, "delivery", "5", at="2026-06-11T08:00Z")
            executor.submit(send_movements, back_office, delivery)
            executor.submit(till.store_receipts, build_product_sale("OIL", "10.00"))

    assert load_levels() == {"OIL": 140}


@pytest.fixture
def corrupted_level(back_office, stock_count):
    send_movements(back_office, stock_count)
    with open_transaction() as db:
        db.execute(update(StockLevel).values(on_hand=5))


@pytest.mark.usefixtures("corrupted_level")
def test_check_exits_with_1_when_a_stock_level_differs():
    assert run_cli("rebuild-rollups", "--check").exit_code == 1


@pytest.mark.usefixtures("corrupted_level")
def test_rebuild_restores_a_corrupted_stock_level():
    run_cli("rebuild-rollups")

    assert load_levels() == {"OIL": 100}
