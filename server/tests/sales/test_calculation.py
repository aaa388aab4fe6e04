import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.receipts import SALE_DATE, build_line, build_receipt


def get_summary(owner):
    return owner.get_json("/summary", date=SALE_DATE)


def test_payment_counts_once_for_a_receipt_with_several_lines(till, owner):
    lines = [build_line("4.00"), build_line("5.00"), build_line("6.00")]

    till.store_receipts(build_receipt("15.00", lines=lines))

    assert_fields(get_summary(owner), turnover="15.00", card="15.00", receiptCount=1)


def test_receipt_discount_is_allocated_by_largest_remainder(till, owner):
    lines = [build_line("10.00", sku) for sku in "ABC"]

    till.store_receipts(build_receipt("20.00", lines=lines, discountAmount="10.00"))

    products = owner.get_json("/summary/top-products", date=SALE_DATE)["items"]
    assert select_fields(products, "name", "turnover") == [
        ("A", "6.67"),
        ("B", "6.67"),
        ("C", "6.66"),
    ]


def test_refund_reduces_its_payment_type_and_is_not_counted_as_a_receipt(till, owner):
    till.store_receipts(
        build_receipt("50.00", payment="cash"),
        build_receipt("30.00", payment="card"),
        build_receipt("-20.00", payment="cash"),
    )

    assert_fields(get_summary(owner), turnover="60.00", cash="30.00", card="30.00", receiptCount=2)


def test_tax_is_the_remainder_after_rounding_the_net(till, owner):
    lines = [build_line("9.99", taxRate="20"), build_line("4.45", taxRate="10")]

    till.store_receipts(build_receipt("14.44", lines=lines))

    assert_fields(get_summary(owner)["breakdown"], net="12.38", tax="2.06", gross="14.44")


def test_stated_tax_overrides_the_calculated_tax(till, owner):
    line = build_line("9.99", taxRate="20", taxAmount="1.67")

    till.store_receipts(build_receipt("9.99", lines=[line]))

    assert get_summary(owner)["breakdown"]["tax"] == "1.67"


@pytest.mark.parametrize(("stated_tax", "expected_tax"), [("2.00", "1.00"), ("1.01", "1.01")])
def test_stated_tax_is_kept_only_if_it_reflects_the_receipt_discount(
    till, owner, stated_tax, expected_tax
):
    line = build_line("12.00", taxRate="20", taxAmount=stated_tax)

    till.store_receipts(build_receipt("6.00", lines=[line], discountAmount="6.00"))

    assert get_summary(owner)["breakdown"]["tax"] == expected_tax


def test_refund_with_a_positive_quantity_is_rejected(till):
    [result] = till.send_receipts(build_receipt("-10.00", lines=[build_line("-10.00")]))

    assert "type is refund but quantity 1 of sku SOUP is positive" in result["detail"]


def test_zero_refunds_have_the_scale_of_the_currency(till, owner):
    till.store_receipts(build_receipt())

    assert get_summary(owner)["breakdown"]["refunds"] == "0.00"


def test_tip_is_excluded_from_turnover_and_its_payment_share(till, owner):
    payments = [{"type": "card", "amount": "12.00", "tipAmount": "2.00"}]

    till.store_receipts(build_receipt("10.00", payments=payments))

    assert_fields(get_summary(owner), turnover="10.00", card="10.00")


def test_cash_rounding_goes_to_the_other_share(till, owner):
    payments = [{"type": "cash", "amount": "10.00"}]

    till.store_receipts(build_receipt("9.98", payments=payments, roundingAmount="-0.02"))

    assert_fields(get_summary(owner), turnover="9.98", cash="10.00", other="-0.02")


def test_breakdown_adds_up_to_the_turnover(till, owner):
    lines = [
        build_line("18.00", discountAmount="2.00"),
        build_line("5.00", "CAKE", status="complimentary"),
        build_line("24.00", "STEAK", status="deleted"),
    ]

    till.store_receipts(
        build_receipt("17.00", lines=lines, discountAmount="1.00"), build_receipt("-4.00")
    )

    assert get_summary(owner)["breakdown"] == {
        "gross": "25.00",
        "discounts": "3.00",
        "complimentary": "5.00",
        "refunds": "4.00",
        "tax": "0.00",
        "net": "13.00",
    }


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        (
            {"payments": [{"type": "cash", "amount": "12.00"}]},
            "payments sum to 12.00 but totalAmount is 13.40",
        ),
        (
            {"lines": [build_line("13.00")]},
            "sold lines less discountAmount sum to 13.00 but totalAmount is 13.40",
        ),
        (
            {"totalAmount": "13.401"},
            "totalAmount 13.401 is not a multiple of the currency's minor unit 0.01",
        ),
        ({"closedAt": None}, "closedAt is required when status is closed"),
        ({"type": "refund"}, "type is refund but totalAmount 13.40 is positive"),
        ({"closedAt": "2026-06-10T12:00:00"}, "closedAt: Input should have timezone info"),
        ({"totalAmount": "NaN"}, "totalAmount: Input should be a finite number"),
    ],
)
def test_invalid_receipt_is_rejected_with_its_cause(till, fields, expected_cause):
    [result] = till.send_receipts(build_receipt("13.40", externalId="0042", **fields))

    assert_fields(result, status="rejected", detail=f"{expected_cause} (externalId=0042)")
