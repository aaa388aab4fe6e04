import pytest

from tests.support.operations import format_relative_time
from tests.support.products import build_product, send_products
from tests.support.reports import build_movement, build_product_sale, run_report, send_movements


@pytest.fixture(autouse=True)
def products(back_office):
    send_products(back_office, build_product("OIL", cost="6.00"), build_product("JAM"))


def test_stock_is_the_last_count_plus_later_movements_less_later_sales(
    owner, back_office, branch, till
):
    send_movements(
        back_office,
        build_movement(branch, "count", "500", at="2026-05-01T08:00Z"),
        build_movement(branch, "delivery", "70", at="2026-06-10T07:00Z"),
        build_movement(branch, "count", "100", at="2026-06-10T08:00Z"),
        build_movement(branch, "delivery", "20", at="2026-06-12T08:00Z"),
        build_movement(branch, "waste", "0.5", at="2026-07-12T08:00Z"),
    )
    till.store_receipts(
        build_product_sale("OIL", "10.00", "40", at="2026-06-10T07:59Z"),
        build_product_sale("OIL", "10.00", "1", at="2026-06-10T08:01Z"),
        build_product_sale("OIL", "10.00", "2", at="2026-06-30T23:00Z"),
        build_product_sale("OIL", "10.00", "8", at="2026-07-01T00:00Z"),
        build_product_sale("OIL", "-10.00", "-4", at="2026-08-01T12:00Z"),
    )

    rows = run_report(owner, "stock-on-hand")["rows"]

    assert rows[0] == ["Oil", "112.5", "In stock", "Main", "2026-06-10", "675.00"]


def test_sold_product_without_a_count_is_not_counted(owner, till, branch):
    till.store_receipts(build_product_sale("OIL", "10.00"))

    rows = run_report(owner, "stock-on-hand", branch=branch)["rows"]

    assert rows == [["Oil", None, "Not counted", None, None, None]]


def test_low_stock_lists_products_that_run_out_within_the_cover(owner, back_office, branch, till):
    count_time, sale_time = format_relative_time(days=-20), format_relative_time(days=-10)
    send_movements(
        back_office,
        build_movement(branch, "count", "65", at=count_time),
        build_movement(branch, "count", "36", at=count_time, sku="JAM"),
    )
    till.store_receipts(
        build_product_sale("OIL", "99.00", "99", at=format_relative_time(days=-28)),
        build_product_sale("OIL", "56.00", "56", at=sale_time),
        build_product_sale("JAM", "28.00", "28", at=sale_time),
    )

    assert run_report(owner, "low-stock")["rows"] == [["Oil", "4.5", "9", "2", "Main"]]


def test_low_stock_uses_only_the_days_since_a_new_branch_first_sold(
    owner, back_office, branch, till
):
    send_movements(
        back_office, build_movement(branch, "count", "50", at=format_relative_time(days=-3))
    )
    till.store_receipts(build_product_sale("OIL", "30.00", "30", at=format_relative_time(days=-2)))

    assert run_report(owner, "low-stock")["rows"] == [["Oil", "2", "20", "10", "Main"]]


def test_stock_movements_lists_counts_apart_from_changes(owner, back_office, branch):
    send_movements(
        back_office,
        build_movement(branch, "count", "9", at="2026-06-01T08:00Z"),
        build_movement(branch, "waste", "2", at="2026-06-02T08:00Z", reason="Dropped"),
    )

    assert run_report(owner, "stock-movements")["rows"] == [
        ["Oil", "Waste", "-2", None, "2026-06-02T08:00:00Z", "Main", "Dropped"],
        ["Oil", "Count", None, "9", "2026-06-01T08:00:00Z", "Main", None],
    ]


def test_waste_is_valued_at_the_cost_of_each_movement(owner, back_office, branch):
    send_movements(
        back_office,
        build_movement(branch, "waste", "2"),
        build_movement(branch, "waste", "0.5", unitCost="5.01"),
        build_movement(branch, "waste", "1", sku="JAM"),
        build_movement(branch, "delivery", "30"),
    )

    assert run_report(owner, "waste")["rows"] == [["Oil", "2.5", 2, "14.51"], ["Jam", "1", 1, None]]
