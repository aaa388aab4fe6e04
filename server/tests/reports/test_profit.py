import pytest

from tests.support.operations import send_records
from tests.support.products import build_product, send_products
from tests.support.receipts import SALE_DATE, build_line, build_receipt
from tests.support.reports import build_expense, build_product_sale, run_report


@pytest.fixture
def sales_and_expenses(back_office, branch, till, other_till):
    send_products(
        back_office,
        build_product("OIL", category="Pantry", cost="6.00"),
        build_product("JAM", category="Pantry"),
    )
    till.store_receipts(build_product_sale("OIL", "165.00", "10", taxRate="10"))
    other_till.store_receipts(build_product_sale("JAM", "55.00", taxRate="10"))
    send_records(
        back_office,
        "expenses",
        build_expense("Rent", "30.00", branch),
        build_expense("Insurance", "10.00"),
        build_expense("Rent", "999.00", branch, date="2026-07-01"),
    )


@pytest.mark.parametrize(
    ("report_id", "expected_rows"),
    [
        (
            "profit-and-loss",
            [
                ["Turnover", "220.00", "110.0"],
                ["Tax", "-20.00", "-10.0"],
                ["Net sales", "200.00", "100.0"],
                ["Sales with no known cost", "-50.00", "-25.0"],
                ["Cost of goods", "-60.00", "-30.0"],
                ["Gross profit", "90.00", "45.0"],
                ["Rent", "-30.00", "-15.0"],
                ["Insurance", "-10.00", "-5.0"],
                ["Total expenses", "-40.00", "-20.0"],
                ["Net profit", "50.00", "25.0"],
            ],
        ),
        (
            "profit-by-branch",
            [
                ["Main", "60.00", "90.00", "30.00", "60.0", "165.00", "60.00", "0.00"],
                ["Other", "0.00", None, "0.00", None, "55.00", None, "50.00"],
                ["Shared expenses", "-10.00", None, "10.00", None, "0.00", None, "0.00"],
            ],
        ),
        (
            "margin-by-product",
            [
                ["Oil", "90.00", "60.0", "165.00", "150.00", "60.00", "0.00"],
                ["Jam", None, None, "55.00", "50.00", None, "50.00"],
            ],
        ),
        ("margin-by-category", [["Pantry", "90.00", "60.0", "220.00", "200.00", "60.00", "50.00"]]),
        ("expenses-by-category", [["Rent", "30.00", "75.0"], ["Insurance", "10.00", "25.0"]]),
    ],
)
def test_report_does_not_treat_an_unknown_cost_as_zero(
    owner, sales_and_expenses, report_id, expected_rows
):
    assert run_report(owner, report_id)["rows"] == expected_rows


@pytest.mark.parametrize(
    "report_id",
    [
        "profit-and-loss",
        "profit-by-branch",
        "margin-by-product",
        "margin-by-category",
        "top-products",
    ],
)
def test_report_states_the_share_of_sales_without_a_cost(owner, sales_and_expenses, report_id):
    assert run_report(owner, report_id)["notes"] == [
        "25.0% of sales have no known cost. Profit and margin leave those sales out."
    ]


def test_later_cost_change_leaves_earlier_profit_unchanged(owner, back_office, till):
    send_products(back_office, build_product("OIL", cost="3.00"))
    till.store_receipts(build_product_sale("OIL", "50.00", "10"))
    send_products(back_office, build_product("OIL", cost="4.00"))

    rows = run_report(owner, "profit-and-loss", start=SALE_DATE, end=SALE_DATE)["rows"]

    assert rows[-1] == ["Net profit", "20.00", "40.0"]


def test_complimentary_line_has_a_cost_and_no_turnover(owner, till):
    lines = [
        build_line("10.00", unitCost="2.00"),
        build_line("10.00", unitCost="2.00", status="complimentary"),
    ]
    till.store_receipts(build_receipt("10.00", lines=lines))

    assert run_report(owner, "margin-by-product")["rows"] == [
        ["Soup", "6.00", "60.0", "10.00", "10.00", "4.00", "0.00"]
    ]
