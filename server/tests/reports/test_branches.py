import pytest

from tests.support import factories
from tests.support.operations import TABLE, send_reservation
from tests.support.receipts import SALE_TIME, build_receipt
from tests.support.reports import run_report


@pytest.fixture
def sales(till, other_till):
    till.store_receipts(build_receipt("30.00"), build_receipt("-5.00"))
    other_till.store_receipts(build_receipt("75.00", at="2026-06-11T12:00Z"))


def test_branch_comparison_includes_a_branch_without_sales(owner, business, sales):
    factories.create_branch(business, "New")

    assert run_report(owner, "branch-comparison")["rows"] == [
        ["Other", "75.00", 1, "75.00", "75.0", "0.00", "0.00"],
        ["Main", "25.00", 1, "25.00", "25.0", "0.00", "5.00"],
        ["New", "0.00", 0, None, "0.0", "0.00", "0.00"],
    ]


def test_branch_trend_has_a_row_for_each_day_and_branch(owner, sales):
    assert run_report(owner, "branch-trend", start="2026-06-10", end="2026-06-11")["rows"] == [
        ["2026-06-10", "Main", "25.00", 1],
        ["2026-06-10", "Other", "0.00", 0],
        ["2026-06-11", "Main", "0.00", 0],
        ["2026-06-11", "Other", "75.00", 1],
    ]


def test_till_performance_distinguishes_tills_with_one_name(owner, sales):
    assert run_report(owner, "till-performance")["rows"] == [
        ["Till 1, Other", "75.00", 1, "75.00", "75.0"],
        ["Till 1, Main", "25.00", 1, "25.00", "25.0"],
    ]


def test_table_turnover_averages_the_stay_of_sales(owner, till):
    till.store_receipts(
        build_receipt("40.00", table=TABLE, guestCount=2, openedAt="2026-06-10T11:30Z"),
        build_receipt("70.00", table=TABLE, guestCount=3, openedAt="2026-06-10T11:00Z"),
        build_receipt("-10.00", table=TABLE, guestCount=3),
        build_receipt("99.00"),
    )

    result = run_report(owner, "table-turnover")

    assert result["rows"] == [["T1, Main", 2, "100.00", 45, 5, "50.00"]]
    assert result["totals"] == [None, 2, "100.00", 45, 5, "50.00"]


def test_no_show_rate_counts_only_seated_and_no_show_reservations(owner, back_office, branch):
    for index, status in enumerate(["seated", "seated", "no_show", "cancelled", "booked"]):
        send_reservation(back_office, branch, externalId=str(index), at=SALE_TIME, status=status)

    assert run_report(owner, "reservation-outcomes")["rows"] == [["Main", 5, 2, 1, 1, 1, "33.3"]]
