import pytest

from tests.support.assertions import select_fields
from tests.support.receipts import build_line, build_receipt
from tests.support.reports import build_reference, run_report


@pytest.fixture
def sales(till):
    tipped_payment = {"type": "card", "amount": "33.00", "tipAmount": "3.00"}
    till.store_receipts(
        build_receipt(
            "50.00",
            payment="cash",
            lines=[build_line("55.00", taxRate="25")],
            discountAmount="5.00",
        ),
        build_receipt(
            "30.00",
            payments=[tipped_payment],
            serviceType="dine_in",
            staff=build_reference("Waiter"),
        ),
        build_receipt("-20.00", payment="cash", number="R1"),
    )


@pytest.mark.parametrize(
    ("report_id", "expected_rows"),
    [
        (
            "sales-by-payment-type",
            [["Cash", "30.00", "50.0"], ["Card", "30.00", "50.0"], ["Other", "0.00", "0.0"]],
        ),
        (
            "sales-by-staff",
            [["Cashier 4", "30.00", 1, "30.00", "0.00"], ["Waiter", "30.00", 1, "30.00", "3.00"]],
        ),
        (
            "sales-by-service-type",
            [["Counter", "30.00", 1, "30.00", "50.0"], ["Dine in", "30.00", 1, "30.00", "50.0"]],
        ),
        (
            "daily-close",
            [["2026-06-10", "60.00", "10.00", "30.00", "30.00", "0.00", "5.00", "20.00"]],
        ),
        ("refunds", [["2026-06-10", "20.00", "20.00", "R1", "Main", "Cashier 4"]]),
    ],
)
def test_report_accounts_for_refunds_discounts_and_tips(owner, sales, report_id, expected_rows):
    assert run_report(owner, report_id)["rows"] == expected_rows


def test_tax_summary_has_a_row_for_each_rate(owner, till):
    lines = [build_line("9.99", taxRate="20"), build_line("4.45", taxRate="10.0")]
    till.store_receipts(build_receipt("14.44", lines=lines))

    result = run_report(owner, "tax-summary")

    assert result["rows"] == [["10%", "4.05", "0.40", "4.45"], ["20%", "8.33", "1.66", "9.99"]]
    assert result["totals"] == [None, "12.38", "2.06", "14.44"]


def test_negative_payment_share_gets_no_donut_share(owner, till):
    till.store_receipts(build_receipt("30.00"), build_receipt("-5.00", payment="cash"))

    slices = run_report(owner, "sales-by-payment-type")["chart"]["slices"]

    assert select_fields(slices, "value", "sharePercent") == [
        ("-5.00", None),
        ("30.00", "100.0"),
        ("0.00", None),
    ]
