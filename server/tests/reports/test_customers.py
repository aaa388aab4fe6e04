import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.operations import format_relative_time
from tests.support.receipts import build_receipt
from tests.support.reports import build_reference, find_option_id, run_report


def build_visit(name, total, at, **fields):
    return build_receipt(total, at=at, customer=build_reference(name), **fields)


@pytest.fixture
def visits(till):
    till.store_receipts(
        build_visit("Ada", "5.00", "2026-05-20T12:00Z"),
        build_visit("Ada", "30.00", "2026-06-02T12:00Z"),
        build_visit("Ben", "20.00", "2026-06-03T12:00Z", number="B1"),
        build_visit("Ben", "25.00", "2026-06-10T12:00Z", number="B2"),
        build_visit("Ben", "-4.00", "2026-06-11T12:00Z", number="B3"),
        build_receipt("500.00"),
    )


def test_top_customers_ranks_by_spending_less_refunds(owner, visits):
    assert run_report(owner, "top-customers")["rows"] == [
        ["Ben", "41.00", 2, "20.50", "2026-06-10"],
        ["Ada", "30.00", 1, "30.00", "2026-06-02"],
    ]


def test_customer_who_visited_before_the_range_is_not_new(owner, visits):
    result = run_report(owner, "new-and-returning-customers", interval="month")

    assert result["rows"] == [["2026-06-01", 1, 2, "20.00", "51.00"]]


def test_visit_frequency_groups_customers_by_visit_count(owner, visits):
    assert run_report(owner, "visit-frequency")["rows"] == [
        ["1 visit", 1, 1, "30.00", "42.3"],
        ["2 visits", 1, 2, "41.00", "57.7"],
    ]


def test_customer_history_lists_receipts_newest_first(owner, visits):
    result = run_report(
        owner, "customer-history", customerId=find_option_id(owner, "customer", "ben")
    )

    assert_fields(
        result,
        rows=[
            ["2026-06-11", "-4.00", "B3", "Refund", "Main", "Cashier 4"],
            ["2026-06-10", "25.00", "B2", "Sale", "Main", "Cashier 4"],
            ["2026-06-03", "20.00", "B1", "Sale", "Main", "Cashier 4"],
        ],
        parameterLabels=[{"label": "Customer", "value": "Ben"}],
    )


def test_lapsed_customers_omits_recent_and_one_time_customers(owner, till):
    ages = [("Ada", 50), ("Ada", 30), ("Ben", 50), ("Ben", 29), ("Cem", 50)]
    till.store_receipts(
        *(build_visit(name, "6.00", format_relative_time(days=-days)) for name, days in ages)
    )

    rows = run_report(owner, "lapsed-customers")["rows"]

    assert rows == [["Ada", "12.00", 2, format_relative_time(days=-30)[:10], 30]]


def test_customer_picker_continues_from_its_cursor(owner, visits):
    cursor = owner.get_json("/report-options/customer", limit=1)["nextCursor"]

    page = owner.get_json("/report-options/customer", cursor=cursor)

    assert select_fields(page["items"], "name") == [("Ben",)]


def test_customer_picker_treats_wildcards_as_text(owner, visits):
    assert owner.get_json("/report-options/customer", search="%")["items"] == []
