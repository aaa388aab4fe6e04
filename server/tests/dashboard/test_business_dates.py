import pytest

from tests.support.assertions import assert_fields
from tests.support.receipts import build_receipt
from tests.support.shops import create_shop


@pytest.fixture
def mexico_city_owner(client):
    shop = create_shop(client, time_zone="America/Mexico_City")
    shop.till.store_receipts(
        build_receipt("40.00", at="2026-06-01T01:30:00Z"),
        build_receipt("10.00", at="2026-06-01T06:00:00Z"),
    )
    return shop.owner


def get_turnover_by_hour(owner, day):
    hours = owner.get_json("/hourly", date=day)["items"]
    return {hour["hour"]: hour["turnover"] for hour in hours if hour["receiptCount"]}


@pytest.mark.parametrize("period", ["day", "week", "month"])
@pytest.mark.parametrize(("day", "expected"), [("2026-05-31", "40.00"), ("2026-06-01", "10.00")])
def test_periods_follow_the_business_time_zone(mexico_city_owner, period, day, expected):
    assert mexico_city_owner.get_json("/summary", period=period, date=day)["turnover"] == expected


def test_hours_follow_the_business_time_zone(mexico_city_owner):
    assert get_turnover_by_hour(mexico_city_owner, "2026-05-31") == {19: "40.00"}


@pytest.mark.parametrize(
    ("period", "expected_from", "expected_to"),
    [("week", "2024-02-12", "2024-02-18"), ("month", "2024-02-01", "2024-02-29")],
)
def test_period_covers_the_calendar_week_or_month(owner, period, expected_from, expected_to):
    summary = owner.get_json("/summary", period=period, date="2024-02-18")

    assert (summary["from"], summary["to"]) == (expected_from, expected_to)


@pytest.mark.parametrize(("day_start_hour", "expected"), [(0, "80.00"), (4, "110.00")])
def test_day_start_hour_decides_the_date_of_a_sale_after_midnight(client, day_start_hour, expected):
    shop = create_shop(client, day_start_hour=day_start_hour)

    shop.till.store_receipts(
        build_receipt("80.00", at="2026-06-05T23:50:00Z"),
        build_receipt("30.00", at="2026-06-06T00:40:00Z"),
    )

    assert shop.owner.get_json("/summary", date="2026-06-05")["turnover"] == expected


def test_25_hour_day_adds_both_occurrences_of_the_repeated_hour(client):
    shop = create_shop(client, time_zone="Europe/Berlin")

    shop.till.store_receipts(
        build_receipt("1.00", at="2026-10-25T00:30:00Z"),
        build_receipt("2.00", at="2026-10-25T01:30:00Z"),
        build_receipt("4.00", at="2026-10-25T22:59:00Z"),
    )

    assert get_turnover_by_hour(shop.owner, "2026-10-25") == {2: "3.00", 23: "4.00"}


def test_23_hour_day_ends_at_the_local_day_start_hour(client):
    shop = create_shop(client, time_zone="Europe/Berlin", day_start_hour=4)

    shop.till.store_receipts(
        build_receipt("1.00", at="2026-03-29T01:59:00Z"),
        build_receipt("2.00", at="2026-03-29T02:00:00Z"),
    )

    assert get_turnover_by_hour(shop.owner, "2026-03-28") == {3: "1.00"}


def test_period_without_receipts_names_the_last_date_with_sales(till, owner):
    till.store_receipts(build_receipt(at="2010-12-23T10:00:00Z"))

    summary = owner.get_json("/summary")

    assert_fields(summary, turnover="0.00", averageReceipt=None, lastSaleDate="2010-12-23")
