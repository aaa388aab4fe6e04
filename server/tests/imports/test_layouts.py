import pytest

from tests.support.assertions import assert_fields
from tests.support.imports import build_csv, get_summary

# Values: the lines of the file, and the expected figures.
LAYOUTS = {
    "square_items_add_tax_to_net_sales": (
        [
            "Date,Time,Item,Qty,Gross Sales,Discounts,Net Sales,Tax,Transaction ID,Event Type",
            "2026-03-14,09:00:00,Latte,2.0,$10.00,-$1.00,$9.00,$0.72,a,Payment",
            "2026-03-15,09:00:00,Latte,-1.0,-$5.00,$0.50,-$4.50,-$0.36,a,Refund",
        ],
        {"turnover": "4.86", "tax": "0.36", "discounts": "1.00", "receiptCount": 1},
    ),
    "square_transactions_exclude_tips": (
        [
            "Date,Net Sales,Tax,Tip,Total Collected,Card,Cash,Fees,Net Total,Transaction ID",
            "2026-03-14,$20.00,$1.60,$3.00,$24.60,$14.60,$10.00,-$0.48,$24.12,a",
            "2026-03-14,$10.00,$0.00,$2.00,$12.00,$7.00,$0.00,-$0.28,$11.72,b",
        ],
        {"turnover": "31.60", "card": "16.60", "cash": "10.00", "other": "5.00"},
    ),
    "loyverse_net_sales_include_tax": (
        [
            "Date,Receipt number,Receipt type,Item,Quantity,Gross sales,Net sales,Taxes,Status",
            "14/03/2026 12:10,1-1003,Refund,Soup,1,5.50,5.50,0.50,Closed",
            "14/03/2026 12:05,1-1002,Sale,Steak,1,22.00,22.00,2.00,Cancelled",
            "02/03/2026 12:00,1-1001,Sale,Soup,3,16.50,16.50,1.50,Closed",
        ],
        {"turnover": "11.00", "tax": "1.00", "refunds": "5.50", "receiptCount": 1},
    ),
    "shopify_order_amounts_count_once": (
        [
            "Name,Financial Status,Subtotal,Taxes,Total,Created at,Lineitem quantity,"
            "Lineitem name,Lineitem price,Cancelled at,Payment Method,Refunded Amount",
            "#1,partially_refunded,36,3,44,2026-03-14 10:00:00 +0100,1,Mug,10,,Cash,4",
            "#1,,,,,2026-03-14 10:00:00 +0100,2,Tea,15,,,",
            "#2,refunded,25,0,25,2026-03-14 11:00:00 +0100,1,Mug,10,2026-03-14,Cash,25",
            "#2,,,,,2026-03-14 11:00:00 +0100,1,Tea,15,,,",
        ],
        {"turnover": "40.00", "cash": "40.00", "receiptCount": 1},
    ),
    "toast_items_exclude_voids": (
        [
            "Order Id,Order Date,Menu Item,Gross Price,Discount,Net Price,Qty,Tax,Void?",
            "9,3/14/26 7:30 PM,Beer,8.00,0.00,8.00,1,0.64,false",
            "9,3/14/26 7:30 PM,Beer,8.00,0.00,8.00,1,0.64,true",
        ],
        {"turnover": "8.64", "tax": "0.64", "receiptCount": 1},
    ),
    "toast_orders_exclude_tips_and_gratuities": (
        [
            "Order Id,Opened,Discount Amount,Amount,Tax,Tip,Gratuity,Total,Voided",
            "9,3/14/26 7:30 PM,5.00,50.00,4.00,6.00,9.00,69.00,False",
        ],
        {"turnover": "54.00", "tax": "4.00"},
    ),
    "toast_payments_are_net_of_refunds": (
        [
            "Order Id,Order Date,Amount,Tip,Gratuity,Total,Refund Amount,Status,Type,Receipt",
            "9,3/14/26 7:30 PM,30.00,5.00,0.00,35.00,,DENIED,Credit,",
            "9,3/14/26 7:30 PM,30.00,5.00,0.00,35.00,4.00,CAPTURED,Credit,",
            "9,3/14/26 7:30 PM,20.00,0.00,0.00,20.00,,CAPTURED,Cash,",
        ],
        {"turnover": "46.00", "card": "26.00", "cash": "20.00", "receiptCount": 1},
    ),
    "card_numbers_are_not_amounts": (
        ["date,cash_type,card,money", "2026-03-14,card,XXXX-0001,3.70"],
        {"turnover": "3.70", "card": "3.70"},
    ),
    "payouts_are_not_sales": (
        ["Date,Type,Total", "2026-03-14,Sale,30", "2026-03-15,Payout,29"],
        {"turnover": "30.00"},
    ),
    "sumup_prices_are_row_amounts": (
        [
            "Date,Type,Transaction ID,Payment Method,Quantity,Price (Gross),Price (Net),Tax",
            '"14 Mar 2026, 10:00",Sale,T1,Visa - Debit,2,12.00,10.00,2.00',
        ],
        {"turnover": "12.00", "card": "12.00", "tax": "2.00"},
    ),
    "zettle_final_price_is_after_discounts": (
        [
            "Date,Receipt number,Name,Variant,Qty,Price (EUR),Discount (EUR),Final price (EUR)",
            "2026-03-14,7,Latte,Large,2,4.00,-0.80,7.20",
        ],
        {"turnover": "7.20", "discounts": "0.80"},
    ),
    "lightspeed_counts_only_sale_lines": (
        [
            "Date,Receipt Number,Line Type,Quantity,Subtotal,Sales Tax,Total,Paid,Details,Status",
            "2026-03-14 10:00:00,7,Sale,2,20,2,22,,2 X Mug,CLOSED",
            "2026-03-14 10:00:00,7,Sale Line,2,20,2,22,,Mug,",
            "2026-03-14 10:00:05,7,Payment,,,,,12,Cash,",
            "2026-03-14 10:00:09,7,Payment,,,,,10,Credit Card,",
            "2026-03-14 11:00:00,8,Sale,1,10,1,11,,1 X Mug,VOIDED",
            "2026-03-14 11:00:00,8,Sale Line,1,10,1,11,,Mug,",
            "2026-03-14 11:00:05,8,Payment,,,,,11,Cash,",
        ],
        {"turnover": "22.00", "cash": "12.00", "card": "10.00", "receiptCount": 1},
    ),
    "total_repeated_on_each_line_counts_once": (
        ["Order,Date,Item,Qty,Price,Total", "1,2026-03-14,Tea,2,3,10", "1,2026-03-14,Bun,1,4,10"],
        {"turnover": "10.00"},
    ),
    "order_total_without_line_amounts_counts_once": (
        ["Order,Date,Item,Tax,Order total", "1,2026-03-14,Tea,1,11", "1,2026-03-14,Bun,1,11"],
        {"turnover": "11.00", "tax": "1.00"},
    ),
    "net_amount_after_discount_replaces_the_amount": (
        ["Date,Amount,Discount,Net amount", "2026-03-14,100,10,90"],
        {"turnover": "90.00"},
    ),
    "percentage_discount_reduces_the_price": (
        ["Date,Qty,Price,Discount %", "2026-03-14,2,10,15"],
        {"turnover": "17.00", "discounts": "3.00"},
    ),
    "rows_are_rounded_before_they_are_added": (
        ["Receipt,Date,Total", "1,2026-03-14,0.125", "1,2026-03-14,0.125"],
        {"turnover": "0.26", "receiptCount": 1},
    ),
    "zero_total_is_a_sale_and_negative_a_refund": (
        ["Receipt,Date,Total,Payment", "1,2026-03-14,0,", "2,2026-03-14,-4,Cash"],
        {"turnover": "-4.00", "cash": "-4.00", "receiptCount": 1},
    ),
}


@pytest.mark.parametrize(("lines", "expected"), LAYOUTS.values(), ids=LAYOUTS)
def test_layout_is_imported_without_options(sales_importer, owner, lines, expected):
    sales_importer.import_files(build_csv(*lines))

    summary = get_summary(owner)
    assert_fields(summary | summary["breakdown"], **expected)


def test_total_that_may_be_per_row_or_per_receipt_is_rejected(sales_importer):
    rows = ["1,2026-03-14,Tea,6,9", "1,2026-03-14,Bun,4,9"]

    error = sales_importer.get_error(build_csv("Order,Date,Item,Price,Total", *rows))

    assert "--column receipt_total=HEADER" in error


def test_discounts_that_may_be_fractions_are_rejected(sales_importer):
    content = build_csv("Date,Qty,Price,Discount", *["2026-03-14,2,10,0.2"] * 20)

    assert "--column discount_fraction=HEADER" in sales_importer.get_error(content)


def test_amount_that_may_be_a_quantity_is_rejected(sales_importer):
    content = build_csv("Date,Item,Amount,Price", "2026-03-14,Tea,2,3.50")

    assert "--column quantity=HEADER" in sales_importer.get_error(content)
