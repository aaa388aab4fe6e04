import pytest

from tests.support.assertions import assert_fields
from tests.support.receipts import build_cancellation, build_open_receipt, build_receipt
from tests.support.reports import run_report
from tests.support.shops import create_shop


@pytest.fixture(autouse=True)
def sales(till):
    till.store_receipts(
        build_receipt("40.00", at="2026-05-31T12:10Z"),  # Sunday
        build_receipt("10.00", at="2026-06-02T12:20Z"),  # Tuesday
        build_receipt("25.01", at="2026-06-02T14:00Z"),
        build_receipt("-5.00", at="2026-06-02T14:30Z"),
        build_cancellation(build_receipt("99.00", at="2026-06-02T09:00Z")),
        build_open_receipt("77.00", at="2026-06-02T09:00Z"),
    )


def run_over_three_days(owner, report_id):
    return run_report(owner, report_id, start="2026-05-31", end="2026-06-02")


@pytest.mark.parametrize(
    ("report_id", "expected_rows"),
    [
        (
            "sales-by-day",
            [
                ["2026-05-31", "40.00", 1, "40.00"],
                ["2026-06-01", "0.00", 0, None],
                ["2026-06-02", "30.01", 2, "15.01"],
            ],
        ),
        (
            "sales-by-week",
            [["2026-05-25", "40.00", 1, "40.00"], ["2026-06-01", "30.01", 2, "15.01"]],
        ),
        (
            "sales-by-month",
            [["2026-05-01", "40.00", 1, "40.00"], ["2026-06-01", "30.01", 2, "15.01"]],
        ),
        (
            "sales-by-hour",
            [
                ["12:00", "50.00", 2, "25.00", "71.4"],
                ["13:00", "0.00", 0, None, "0.0"],
                ["14:00", "20.01", 1, "20.01", "28.6"],
            ],
        ),
    ],
)
def test_report_groups_closed_receipts_by_its_interval(owner, report_id, expected_rows):
    assert run_over_three_days(owner, report_id)["rows"] == expected_rows


def test_result_describes_its_columns_totals_and_filters(owner):
    assert_fields(
        run_over_three_days(owner, "sales-by-day"),
        reportId="sales-by-day",
        columns=["Date", "Turnover", "Receipts", "Average receipt"],
        columnTypes=["date", "money", "integer", "money"],
        totals=[None, "70.01", 3, "23.34"],
        kpiColumns=[1, 2, 3],
        businessName="Harbour Group",
        branchLabel="All branches",
        to="2026-06-02",
        isCut=False,
    )


def test_sales_by_weekday_averages_the_days_with_sales(owner, till):
    till.store_receipts(build_receipt("9.99", at="2026-06-09T12:00Z"))

    rows = run_report(owner, "sales-by-weekday")["rows"]

    assert rows[:2] == [
        ["Monday", "0.00", 0, None, None],
        ["Tuesday", "40.00", 3, "13.33", "20.00"],
    ]


def test_heat_map_has_a_cell_for_each_weekday_and_trading_hour(owner):
    result = run_over_three_days(owner, "sales-by-weekday-and-hour")

    assert len(result["rows"]) == 21
    assert result["rows"][3:6] == [
        ["Tuesday", "12:00", "10.00", 1],
        ["Tuesday", "13:00", "0.00", 0],
        ["Tuesday", "14:00", "20.01", 1],
    ]
    assert_fields(result["chart"], type="heat_map", seriesColumn=0, labelColumn=1, valueColumns=[2])


def test_hours_follow_the_business_day(client):
    shop = create_shop(client, day_start_hour=4)
    shop.till.store_receipts(
        build_receipt(at="2026-06-10T23:50Z"), build_receipt(at="2026-06-11T00:40Z")
    )

    rows = run_report(shop.owner, "sales-by-hour", end="2026-06-10")["rows"]

    assert [row[0] for row in rows] == ["23:00", "00:00"]


def test_yen_amounts_have_no_decimals(client):
    shop = create_shop(client, currency="JPY")
    shop.till.store_receipts(build_receipt("480"), build_receipt("501"))

    assert run_report(shop.owner, "sales-by-month")["rows"] == [["2026-06-01", "981", 2, "491"]]


def test_range_without_sales_has_no_rows_and_no_chart(owner):
    result = run_report(owner, "sales-by-day", start="2026-06-20")

    assert_fields(result, rows=[], chart=None, totals=[None, "0.00", 0, None])


def test_range_beyond_the_row_limit_lists_only_days_with_sales(owner):
    result = run_report(owner, "sales-by-day", start="1970-01-01", end="2199-12-31")

    assert [row[0] for row in result["rows"]] == ["2026-05-31", "2026-06-02"]
