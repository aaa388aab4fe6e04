from datetime import datetime

import pytest

from tests.support import factories
from tests.support.clients import read_json
from tests.support.mail import collect_mail
from tests.support.operations import build_event, send_event, send_records
from tests.support.receipts import build_receipt
from tillsight.accounts.tasks import send_daily_summaries

PATH = "/account/notification-settings"


def update_settings(device, **changes):
    read_json(device.request("PUT", PATH, json=device.get_json(PATH) | changes))


def collect_subjects():
    return [mail.subject for mail in collect_mail()]


@pytest.fixture
def run_summaries_at(device, till, other_till, time_machine):
    update_settings(device, dailySummary=True)
    till.store_receipts(build_receipt("1200.00"))
    other_till.store_receipts(build_receipt("34.50"))

    def run_summaries(time):
        time_machine.move_to(datetime.fromisoformat(f"2026-06-11T{time}Z"))
        send_daily_summaries()
        return collect_subjects()

    return run_summaries


def test_defaults_enable_all_event_types_and_no_mail(device):
    assert device.get_json(PATH) == {
        "eventTypes": ["receipt_cancel", "line_delete", "complimentary", "discount"],
        "dailySummary": False,
        "cancellationAlertAmount": None,
    }


def test_updated_event_types_are_stored(device):
    update_settings(device, eventTypes=["discount"])

    assert device.get_json(PATH)["eventTypes"] == ["discount"]


def test_summary_states_the_previous_days_turnover(run_summaries_at):
    assert run_summaries_at("07:00") == ["Harbour Group: €1,234.50 on Wednesday 10 June"]


def test_summary_is_sent_once_from_7_in_the_morning(run_summaries_at):
    assert [len(run_summaries_at(time)) for time in ("06:55", "07:00", "07:05")] == [0, 1, 0]


def test_summary_covers_only_permitted_branches(run_summaries_at, user, business, branch):
    factories.grant_access(user, business, branches=[branch])

    assert run_summaries_at("07:00") == ["Harbour Group: €1,200.00 on Wednesday 10 June"]


def test_summary_stops_without_the_sales_permission(run_summaries_at, user, business):
    factories.grant_access(user, business, codes=["doc.view"])

    assert run_summaries_at("07:00") == []


@pytest.mark.parametrize(
    ("event_type", "amount", "expected_subjects"),
    [
        ("receipt_cancel", "100.01", ["€100.01 cancelled at Main"]),
        ("receipt_cancel", "100.00", []),
        ("discount", "500.00", []),
    ],
)
def test_only_a_cancellation_above_the_amount_is_mailed(
    device, till, event_type, amount, expected_subjects
):
    update_settings(device, cancellationAlertAmount="100.00")

    send_event(till, type=event_type, amount=amount)

    assert collect_subjects() == expected_subjects


def test_resent_cancellation_is_mailed_once(device, till):
    update_settings(device, cancellationAlertAmount="0")
    event = build_event(type="receipt_cancel")

    send_records(till, "events", event)
    send_records(till, "events", event)

    assert len(collect_mail()) == 1


def test_cancellation_in_a_forbidden_branch_is_not_mailed(
    device, user, business, branch, other_till
):
    update_settings(device, cancellationAlertAmount="0")
    factories.grant_access(user, business, branches=[branch])

    send_event(other_till, type="receipt_cancel")

    assert collect_mail() == []
