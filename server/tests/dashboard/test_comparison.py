from datetime import datetime

import pytest

from tests.support.assertions import assert_fields
from tests.support.receipts import build_receipt
from tests.support.shops import create_shop


@pytest.fixture
def get_summary_at(client, time_machine):
    """Store `sales` (time -> total) and request the summary at the time `now`."""

    def get_summary(now, sales, time_zone="UTC", day_start_hour=0, **params):
        time_machine.move_to(datetime.fromisoformat(now), tick=False)
        shop = create_shop(client, time_zone=time_zone, day_start_hour=day_start_hour)
        shop.till.store_receipts(*(build_receipt(total, at=at) for at, total in sales.items()))
        return shop.owner.get_json("/summary", **params)

    return get_summary


def test_current_day_is_compared_up_to_the_same_time(get_summary_at):
    sales = {
        "2026-06-07T07:30Z": "350.00",
        "2026-06-07T18:00Z": "5650.00",
        "2026-06-08T07:45Z": "400.00",
    }

    summary = get_summary_at("2026-06-08T08:00Z", sales)

    assert_fields(
        summary, prevTurnover="350.00", changePercent="14.3", comparedUntil="2026-06-08T08:00:00Z"
    )


def test_comparison_splits_the_current_hour(get_summary_at):
    sales = {"2026-06-07T08:19Z": "1.00", "2026-06-07T08:21Z": "2.00"}

    assert get_summary_at("2026-06-08T08:20Z", sales)["prevTurnover"] == "1.00"


def test_day_is_also_compared_with_the_same_weekday(get_summary_at):
    sales = {
        "2026-06-01T07:00Z": "50.00",
        "2026-06-01T09:00Z": "9.00",
        "2026-06-08T07:00Z": "40.00",
    }

    summary = get_summary_at("2026-06-08T08:00Z", sales)

    assert_fields(summary, lastWeekTurnover="50.00", lastWeekChangePercent="-20.0")


def test_current_week_is_compared_up_to_the_same_weekday(get_summary_at):
    sales = {"2026-06-01T20:00Z": "1.00", "2026-06-02T07:00Z": "2.00", "2026-06-03T07:00Z": "4.00"}

    assert get_summary_at("2026-06-09T08:00Z", sales, period="week")["prevTurnover"] == "3.00"


def test_comparison_is_clamped_to_the_end_of_a_shorter_month(get_summary_at):
    sales = {"2026-02-28T20:00Z": "1.00", "2026-03-02T07:00Z": "2.00"}

    assert get_summary_at("2026-03-31T08:00Z", sales, period="month")["prevTurnover"] == "1.00"


def test_finished_period_is_compared_whole(get_summary_at):
    summary = get_summary_at("2026-06-08T08:00Z", {"2026-06-06T23:00Z": "5.00"}, date="2026-06-07")

    assert_fields(summary, prevTurnover="5.00", comparedUntil=None)


def test_comparison_after_midnight_includes_the_previous_evening(get_summary_at):
    sales = {"2026-06-06T22:00Z": "1.00", "2026-06-07T00:30Z": "2.00", "2026-06-07T02:00Z": "4.00"}

    assert get_summary_at("2026-06-08T01:00Z", sales, day_start_hour=4)["prevTurnover"] == "3.00"


def test_comparison_uses_local_time_across_a_clock_change(get_summary_at):
    sales = {"2026-03-28T10:15+01:00": "1.00", "2026-03-28T10:45+01:00": "2.00"}

    summary = get_summary_at("2026-03-29T10:30+02:00", sales, time_zone="Europe/Berlin")

    assert summary["prevTurnover"] == "1.00"


@pytest.mark.parametrize("previous_total", ["0.00", "-5.00"])
def test_change_is_null_unless_the_previous_turnover_is_positive(get_summary_at, previous_total):
    sales = {"2026-06-07T07:00Z": previous_total, "2026-06-08T07:00Z": "40.00"}

    assert get_summary_at("2026-06-08T08:00Z", sales)["changePercent"] is None


def test_curve_is_cumulative_and_ends_at_the_current_day(get_summary_at):
    sales = {"2026-06-07T07:00Z": "9.00", "2026-06-08T07:00Z": "1.00", "2026-06-09T07:00Z": "2.00"}

    curve = get_summary_at("2026-06-09T08:00Z", sales, period="week")["curve"]

    assert curve == {"current": ["1.00", "3.00"], "previous": ["0.00"] * 6 + ["9.00"]}
