import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.receipts import SALE_DATE, build_cancellation, build_line, build_receipt


@pytest.fixture(autouse=True)
def receipts(till):
    lines = [build_line("12.00", quantity="2"), build_line("24.00", "STEAK", status="deleted")]
    cancelled_receipt = build_receipt("6.00")
    till.store_receipts(build_receipt("12.00", lines=lines), cancelled_receipt)
    till.store_receipts(build_cancellation(cancelled_receipt))


def test_summary_excludes_deleted_lines_and_cancelled_receipts(owner):
    assert_fields(owner.get_json("/summary", date=SALE_DATE), turnover="12.00", receiptCount=1)


def test_product_quantities_exclude_deleted_lines_and_cancelled_receipts(owner):
    products = owner.get_json("/summary/top-products", date=SALE_DATE)["items"]

    assert select_fields(products, "name", "quantity") == [("Soup", "2")]
