from tests.support.assertions import assert_fields
from tests.support.receipts import SALE_DATE, build_line, build_receipt
from tests.support.shops import create_shop


def test_included_tax_is_rounded_to_whole_yen(client):
    shop = create_shop(client, currency="JPY")
    line = build_line("1440", quantity="3", taxRate="10")

    shop.till.store_receipts(build_receipt("1440", lines=[line]))

    summary = shop.owner.get_json("/summary", date=SALE_DATE)
    assert_fields(summary | summary["breakdown"], turnover="1440", net="1309", tax="131")
