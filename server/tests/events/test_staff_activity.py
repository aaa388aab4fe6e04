import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.operations import build_event, format_relative_time, send_event, send_records
from tests.support.receipts import build_receipt
from tillsight.events.rates import Sample, is_rate_unusual


def store_activity(till, name, *, receipt_count, cancellation_count):
    staff = {"externalId": name, "name": name}
    till.store_receipts(
        *(build_receipt(at=format_relative_time(), staff=staff) for _ in range(receipt_count))
    )
    send_records(till, "events", *(build_event(staff=staff) for _ in range(cancellation_count)))


def test_rate_is_compared_with_colleagues_of_the_same_branch(owner, till, other_till):
    store_activity(till, "Waiter 9", receipt_count=40, cancellation_count=6)
    store_activity(till, "Waiter 1", receipt_count=50, cancellation_count=1)
    store_activity(other_till, "Waiter 2", receipt_count=10, cancellation_count=5)

    rate = owner.get_json("/events/by-staff")["items"][0]["rates"][0]

    assert_fields(rate, ratePercent="15.0", colleagueRatePercent="2.0", isHighlighted=True)


def test_event_detail_includes_the_comparison(owner, till):
    store_activity(till, "Waiter 9", receipt_count=4, cancellation_count=1)
    store_activity(till, "Waiter 1", receipt_count=5, cancellation_count=0)
    [event] = owner.get_json("/events")["items"]

    comparison = owner.get_json(f"/events/{event['id']}")["staffComparison"]

    assert_fields(comparison, affectedReceiptCount=1, receiptCount=4, colleagueReceiptCount=5)


def test_staff_filter_selects_that_persons_events(owner, till):
    store_activity(till, "Waiter 1", receipt_count=1, cancellation_count=1)
    store_activity(till, "Waiter 2", receipt_count=1, cancellation_count=1)
    staff_id = owner.get_json("/events/by-staff")["items"][0]["staffId"]

    events = owner.get_json("/events", staffId=staff_id)["items"]

    assert select_fields(events, "actor") == [("Waiter 1",)]


def test_two_deletions_on_one_receipt_affect_one_receipt(owner, till):
    send_event(till, type="line_delete", receiptExternalId="A", amount="1.00")
    send_event(till, type="line_delete", receiptExternalId="A", amount="2.50")

    rate = owner.get_json("/events/by-staff")["items"][0]["rates"][1]

    assert_fields(rate, eventCount=2, affectedReceiptCount=1, amount="3.50")


@pytest.mark.parametrize(
    ("own", "colleagues", "expected"),
    [
        ((6, 212), (3, 540), True),
        ((5, 10), (3, 540), False),
        ((6, 212), (0, 10), False),
        ((2, 40), (0, 540), False),
        ((3, 100), (1, 100), False),
        ((150, 1000), (100, 1000), False),
    ],
)
def test_rate_is_highlighted_only_with_sufficient_evidence(own, colleagues, expected):
    assert is_rate_unusual(Sample(*own), Sample(*colleagues)) is expected
