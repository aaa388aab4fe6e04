import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.operations import TABLE, format_relative_time, send_reservation, send_table
from tests.support.receipts import SALE_TIME, build_open_receipt, build_receipt


def test_open_receipt_occupies_its_table(owner, till):
    till.store_receipts(build_open_receipt("86.50", table=TABLE))

    [table] = owner.get_json("/tables")["items"]

    assert_fields(table, name="T1", state="open", amount="86.50", openedAt=SALE_TIME)


def test_table_with_a_split_bill_shows_the_sum(owner, till):
    till.store_receipts(
        build_open_receipt("10.10", table=TABLE),
        build_open_receipt("20.20", table=TABLE, status="bill_requested"),
    )

    [table] = owner.get_json("/tables")["items"]

    assert_fields(table, state="bill_requested", amount="30.30")


def test_late_open_version_leaves_the_table_free(owner, till):
    till.store_receipts(build_receipt(externalId="A", version=2, table=TABLE))

    till.store_receipts(build_open_receipt(externalId="A", table=TABLE))

    assert_fields(owner.get_json("/tables")["items"][0], state="free", amount="0.00")


def test_totals_add_the_open_tables_of_all_branches(owner, till, other_till):
    till.store_receipts(build_open_receipt("86.50", table=TABLE))
    other_till.store_receipts(build_open_receipt("14.00", table=TABLE))

    totals = owner.get_json("/tables/totals")

    assert_fields(totals, openAmount="100.50", occupiedCount=2, tableCount=2)


def test_tables_are_sorted_by_number(owner, back_office, branch):
    send_table(back_office, branch, externalId="10", name="T10")
    send_table(back_office, branch, externalId="2", name="T2")

    assert select_fields(owner.get_json("/tables")["items"], "name") == [("T2",), ("T10",)]


def test_inactive_free_table_is_hidden(owner, back_office, branch):
    send_table(back_office, branch, isActive=False)

    assert owner.get_json("/tables")["items"] == []


def test_inactive_table_with_an_open_receipt_is_counted(owner, till, back_office, branch):
    send_table(back_office, branch, isActive=False)
    till.store_receipts(build_open_receipt("5.00", table=TABLE))

    assert owner.get_json("/tables")["totals"]["openAmount"] == "5.00"


@pytest.mark.parametrize(
    ("minutes", "status", "expected_state"),
    [
        (60, "booked", "reserved"),
        (-10, "booked", "reserved"),
        (-40, "booked", "free"),
        (180, "booked", "free"),
        (60, "cancelled", "free"),
    ],
)
def test_only_an_upcoming_booking_reserves_a_table(
    owner, back_office, branch, minutes, status, expected_state
):
    send_reservation(back_office, branch, at=format_relative_time(minutes=minutes), status=status)

    assert owner.get_json("/tables")["items"][0]["state"] == expected_state


def test_reserved_table_shows_its_earliest_reservation(owner, back_office, branch):
    earliest_time = format_relative_time(minutes=20)
    send_reservation(back_office, branch, externalId="first", at=earliest_time, partySize=2)
    send_reservation(back_office, branch)

    [table] = owner.get_json("/tables")["items"]

    assert table["reservation"] == {"at": earliest_time, "partySize": 2}
