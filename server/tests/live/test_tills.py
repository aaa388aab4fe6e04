import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.operations import send_shift
from tests.support.receipts import build_open_receipt, build_receipt
from tests.support.shops import create_shop

CLOSING_TIME = "2026-06-10T20:00:00Z"


def get_till(owner):
    [item] = owner.get_json("/tills")["items"]
    return item


@pytest.fixture
def silent_till(till, owner, advance_time):
    send_shift(till)
    advance_time(minutes=11)
    return till


@pytest.mark.parametrize("day_start_hour", [0, 4])
def test_shift_total_spans_midnight(client, day_start_hour):
    shop = create_shop(client, day_start_hour=day_start_hour)
    send_shift(shop.till, openedAt="2026-06-12T18:00:00Z")

    shop.till.store_receipts(
        build_receipt("80.00", at="2026-06-12T23:50:00Z"),
        build_receipt("30.00", at="2026-06-13T00:40:00Z"),
    )

    assert get_till(shop.owner)["total"] == "110.00"


def test_expected_cash_is_the_float_plus_cash_net_of_change(owner, till):
    send_shift(till, openingFloat="100.00")

    till.store_receipts(
        build_receipt("13.40", payments=[{"type": "cash", "amount": "20.00"}], changeAmount="6.60")
    )

    assert_fields(get_till(owner), cash="13.40", other="0.00", expectedCash="113.40")


def test_total_counts_only_the_closed_receipts_of_the_shift(owner, till):
    till.store_receipts(
        build_receipt("1.00", at="2026-06-10T07:59:00Z"),
        build_receipt("20.00"),
        build_receipt("-5.00"),
        build_receipt("300.00", status="cancelled"),
        build_open_receipt("4000.00"),
    )

    send_shift(till)

    assert_fields(get_till(owner), open=True, cashier="Cashier 4", total="15.00", receiptCount=1)


def test_closed_shift_shows_the_cash_difference(owner, till):
    send_shift(till, openingFloat="100.00")

    send_shift(till, closedAt=CLOSING_TIME, countedCash="95.00")

    assert_fields(get_till(owner), open=False, cashDifference="-5.00")


def test_late_opening_record_does_not_reopen_a_shift(owner, till):
    send_shift(till, closedAt=CLOSING_TIME)

    send_shift(till)

    assert get_till(owner)["open"] is False


def test_late_opening_record_supplies_the_missing_float(owner, till):
    send_shift(till, version=2, closedAt=CLOSING_TIME, countedCash="95.00")

    send_shift(till, openingFloat="100.00")

    assert_fields(get_till(owner), open=False, cashDifference="-5.00")


def test_late_opening_record_keeps_a_stated_float_of_zero(owner, till):
    send_shift(till, version=2, openingFloat="0.00")

    send_shift(till, openingFloat="100.00")

    assert get_till(owner)["openingFloat"] == "0.00"


def test_lower_shift_version_is_ignored(owner, till):
    send_shift(till, version=2, openingFloat="120.00")

    send_shift(till, version=1, openingFloat="100.00")

    assert get_till(owner)["openingFloat"] == "120.00"


@pytest.mark.parametrize(
    "fields",
    [{"closedAt": "2026-06-10T07:00:00Z"}, {"openingFloat": "1.005"}, {"countedCash": "-1"}],
)
def test_invalid_shift_is_rejected(till, fields):
    assert send_shift(till, **fields)["status"] == "rejected"


def test_till_without_a_shift_is_closed(owner, till):
    assert_fields(get_till(owner), open=False, isSilent=False, cashier=None, total="0.00")


def test_open_till_is_silent_after_ten_minutes(owner, silent_till):
    assert get_till(owner)["isSilent"] is True


def test_any_request_ends_the_silence(owner, silent_till):
    silent_till.get_json("/integration/messages")

    assert get_till(owner)["isSilent"] is False


def test_closed_till_is_never_silent(owner, till, advance_time):
    send_shift(till, closedAt=CLOSING_TIME)

    advance_time(minutes=11)

    assert get_till(owner)["isSilent"] is False


@pytest.mark.parametrize("path", ["/summary", "/summary/branches"])
def test_summary_names_the_silent_till(owner, silent_till, path):
    silent_tills = owner.get_json(path)["silentTills"]

    assert select_fields(silent_tills, "branchName", "name") == [("Main", "Till 1")]


def test_period_before_the_silence_is_complete(owner, silent_till):
    assert owner.get_json("/summary", date="2026-06-01")["silentTills"] == []
