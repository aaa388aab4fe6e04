import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.operations import build_event, format_relative_time, send_event, send_records
from tests.support.receipts import build_receipt


def get_event_path(owner):
    return f"/events/{owner.get_json('/events')['items'][0]['id']}"


def get_unread_count(user):
    return user.get_json("/events/unread-count")["count"]


def test_event_shows_actor_receipt_number_and_amount(owner, till):
    send_event(till, receiptNo="0042")

    [event] = owner.get_json("/events")["items"]

    assert_fields(event, actor="Cashier 4", receiptNo="0042", amount="184.50", read=False)


def test_resent_event_raises_the_unread_count_once(owner, till):
    event = build_event()

    results = send_records(till, "events", event, event)

    assert select_fields(results, "status") == [("created",), ("unchanged",)]
    assert get_unread_count(owner) == 1


def test_stored_event_cannot_change(owner, till):
    event = build_event()

    _, result = send_records(till, "events", event, {**event, "amount": "1.00"})

    assert result["status"] == "rejected"
    assert owner.get_json("/events")["items"][0]["amount"] == "184.50"


def test_eight_day_old_event_is_not_listed(owner, till):
    send_event(till, at=format_relative_time(days=-8))
    send_event(till, at=format_relative_time(days=-6), receiptNo="recent")

    events = owner.get_json("/events", since=format_relative_time(days=-30))["items"]

    assert select_fields(events, "receiptNo") == [("recent",)]


def test_type_filter_selects_events(owner, till):
    send_records(till, "events", build_event(), build_event(type="discount"))

    events = owner.get_json("/events", type="discount")["items"]

    assert select_fields(events, "type") == [("discount",)]


def test_after_sequence_finds_a_late_event(owner, till):
    send_event(till)
    sequence = owner.get_json("/events")["latestSequence"]
    send_event(till, at=format_relative_time(hours=-3), receiptNo="late")

    events = owner.get_json("/events", afterSequence=sequence)["items"]

    assert select_fields(events, "receiptNo") == [("late",)]


def test_event_that_arrives_after_the_list_stays_unread(owner, till):
    send_event(till, receiptNo="listed")
    sequence = owner.get_json("/events")["latestSequence"]
    send_event(till, at=format_relative_time(hours=-3), receiptNo="late")

    owner.post_json("/events/read", {"upToSequence": sequence})

    events = owner.get_json("/events")["items"]
    assert select_fields(events, "receiptNo", "read") == [("listed", True), ("late", False)]


def test_filtered_list_marks_only_its_events(owner, till):
    send_records(till, "events", build_event(), build_event(type="discount"))

    assert owner.post_json("/events/read", {"type": "discount"}) == {"count": 1}


def test_read_state_is_per_user(owner, branch_supervisor, till):
    send_event(till)

    owner.post_json("/events/read", {})

    assert (get_unread_count(owner), get_unread_count(branch_supervisor)) == (0, 1)


def test_detail_ignores_an_earlier_receipt_with_the_same_number(owner, till):
    till.store_receipts(build_receipt(number="0042", at=format_relative_time(days=-1)))
    send_event(till, receiptNo="0042")

    assert owner.get_json(get_event_path(owner))["receipt"] is None


@pytest.mark.parametrize("reference", [{"receiptExternalId": "A"}, {"receiptNo": "0042"}])
def test_detail_shows_a_receipt_that_arrives_after_the_event(owner, till, reference):
    send_event(till, **reference)
    till.store_receipts(
        build_receipt("6.00", at=format_relative_time(), externalId="A", number="0042")
    )

    receipt = owner.get_json(get_event_path(owner))["receipt"]

    assert select_fields(receipt["lines"], "name", "grossAmount") == [("Soup", "6.00")]
