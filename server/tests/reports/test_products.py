import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.products import build_product, send_products
from tests.support.receipts import build_line, build_receipt
from tests.support.reports import build_product_sale, find_option_id, run_report


@pytest.fixture
def sales(back_office, till):
    send_products(
        back_office,
        build_product("OIL", category="Pantry", cost="6.00"),
        build_product("JAM", category="Pantry", cost="1.00"),
        build_product("TEA", category="Drinks"),
    )
    till.store_receipts(
        build_product_sale("OIL", "50.00", "5", at="2026-06-02T12:00Z"),
        build_product_sale("OIL", "30.00", "4", at="2026-06-16T12:00Z"),
        build_product_sale("JAM", "15.00", "3"),
        build_product_sale("FIG", "5.00", "0.250"),
    )


@pytest.mark.parametrize(
    ("report_id", "expected_rows"),
    [
        (
            "top-products",
            [
                ["Oil", "9", "80.00", "32.5"],
                ["Jam", "3", "15.00", "80.0"],
                ["Fig", "0.25", "5.00", None],
            ],
        ),
        (
            "slow-moving-products",
            [
                ["Tea", "0", "0.00", "Drinks"],
                ["Fig", "0.25", "5.00", "No category"],
                ["Jam", "3", "15.00", "Pantry"],
                ["Oil", "9", "80.00", "Pantry"],
            ],
        ),
        (
            "sales-by-category",
            [["Pantry", "12", "95.00", "95.0"], ["No category", "0.25", "5.00", "5.0"]],
        ),
        (
            "abc-analysis",
            [
                ["Oil", "A", "80.00", "80.0", "80.0"],
                ["Jam", "B", "15.00", "15.0", "95.0"],
                ["Fig", "C", "5.00", "5.0", "100.0"],
            ],
        ),
    ],
)
def test_report_ranks_product_sales(owner, sales, report_id, expected_rows):
    assert run_report(owner, report_id)["rows"] == expected_rows


def test_product_trend_includes_weeks_without_sales(owner, sales):
    product_id = find_option_id(owner, "product", "oil")

    result = run_report(
        owner, "product-trend", end="2026-06-21", productId=product_id, interval="week"
    )

    assert result["columnTypes"][0] == "week"
    assert result["rows"] == [
        ["2026-06-01", "5", "50.00", "10.00"],
        ["2026-06-08", "0", "0.00", None],
        ["2026-06-15", "4", "30.00", "7.50"],
    ]


def test_receipt_discount_is_allocated_to_products_without_losing_a_cent(owner, till):
    lines = [build_line("10.00", sku) for sku in "ABC"]
    till.store_receipts(build_receipt("20.00", lines=lines, discountAmount="10.00"))

    result = run_report(owner, "top-products")

    assert [row[2] for row in [*result["rows"], result["totals"]]] == [
        "6.67",
        "6.67",
        "6.66",
        "20.00",
    ]


@pytest.fixture
def seven_categories(back_office, till):
    skus = "ABCDEFG"
    send_products(back_office, *(build_product(sku, category=sku) for sku in skus))
    till.store_receipts(
        *(build_product_sale(sku, f"{7 - index}.00") for index, sku in enumerate(skus))
    )


def test_top_five_has_totals_for_all_products(owner, seven_categories):
    result = run_report(owner, "top-products", limit=5)

    assert len(result["rows"]) == 5
    assert_fields(result, totals=[None, "7", "28.00", None], rowCount=7, isCut=False)


def test_donut_sums_the_smallest_rows_into_its_sixth_slice(owner, seven_categories):
    slices = run_report(owner, "sales-by-category")["chart"]["slices"]

    assert select_fields(slices[4:], "label", "value", "sharePercent") == [
        ("E", "3.00", "10.7"),
        ("All others", "3.00", "10.7"),
    ]


def test_price_changes_names_the_user_or_the_source(owner, back_office):
    send_products(back_office, build_product("OIL"))
    send_products(back_office, build_product("OIL", price="8.00"))
    product_id = find_option_id(owner, "product", "oil")
    owner.post_json("/prices", {"productId": product_id, "oldPrice": "8.00", "newPrice": "9.00"})

    rows = run_report(owner, "price-changes", start=None, end=None)["rows"]

    assert select_fields(rows, 0, 1, 2, 3, 5) == [
        ("Oil", "8.00", "9.00", "12.5", "Account Owner"),
        ("Oil", "10.00", "8.00", "-20.0", "Back office"),
    ]
