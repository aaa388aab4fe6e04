import pytest

from tests.support import factories
from tests.support.clients import ApiClient
from tests.support.receipts import SALE_DATE, build_cancellation, build_receipt

# 1 July 2026 is a Wednesday, so its week starts in June.
TURNOVER_BY_PERIOD = [("day", "12.00"), ("week", "30.00"), ("month", "60.00")]


@pytest.fixture
def sales_around_july(till, other_till):
    till.store_receipts(
        build_receipt("1.00", at="2026-06-28T12:00Z"),
        build_receipt("2.00", at="2026-06-29T12:00Z"),
        build_receipt("4.00", at="2026-07-01T12:00Z"),
    )
    other_till.store_receipts(
        build_receipt("8.00", at="2026-07-01T13:00Z"),
        build_receipt("16.00", at="2026-07-05T12:00Z"),
        build_receipt("32.00", at="2026-07-06T12:00Z"),
        build_receipt("64.00", at="2026-08-01T12:00Z"),
    )


def list_turnovers(user, **params):
    return [item["turnover"] for item in user.get_json("/summary/top-products", **params)["items"]]


@pytest.mark.usefixtures("sales_around_july")
@pytest.mark.parametrize(("period", "expected_turnover"), TURNOVER_BY_PERIOD)
def test_top_products_sum_all_branches_in_the_period(owner, period, expected_turnover):
    assert list_turnovers(owner, period=period, date="2026-07-01") == [expected_turnover]


@pytest.mark.usefixtures("sales_around_july")
@pytest.mark.parametrize(("period", "expected_turnover"), TURNOVER_BY_PERIOD)
def test_top_products_sum_a_list_of_branches_in_the_period(
    client, business, branch, other_branch, period, expected_turnover
):
    token = factories.create_access_token(business, branches=[branch, other_branch])

    turnovers = list_turnovers(ApiClient(client, token), period=period, date="2026-07-01")

    assert turnovers == [expected_turnover]


@pytest.mark.parametrize("period", ["day", "week", "month"])
def test_top_products_omit_a_product_whose_only_sale_is_cancelled(owner, till, period):
    receipt = build_receipt()
    till.store_receipts(receipt)

    till.store_receipts(build_cancellation(receipt))

    assert list_turnovers(owner, period=period, date=SALE_DATE) == []
