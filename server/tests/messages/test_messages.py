from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import factories
from tests.support.assertions import assert_fields, select_fields
from tests.support.clients import TillClient
from tests.support.operations import (
    STAFF,
    acknowledge_message,
    build_message,
    send_message,
    send_shift,
)
from tillsight.messages.tasks import expire_messages


def list_sent(sender):
    return sender.get_json("/messages")["items"]


def list_received(till):
    return till.get_json("/integration/messages")["items"]


def delete_message(user, message):
    return user.request("DELETE", f"/messages/{message['id']}")


@pytest.fixture
def message(owner, till):
    return send_message(owner)


@pytest.mark.parametrize(
    "fields", [{"text": "x" * 600}, {"text": "  "}, {"text": "\x00"}, {"targetType": "branch"}]
)
def test_invalid_message_returns_422(owner, fields):
    assert owner.post("/messages", build_message(**fields)).status_code == 422


def test_sent_message_is_pending(owner, branch):
    message = send_message(owner, targetType="branch", targetId=str(branch.id), text="x" * 200)

    assert_fields(message, status="pending", targetName="Main")


def test_first_acknowledgement_delivers_the_message(owner, till, other_till):
    acknowledge_message(till, send_message(owner))

    assert_fields(list_sent(owner)[0], status="delivered", acknowledgedTillCount=1, tillCount=2)


def test_repeated_acknowledgement_counts_once(owner, till, message):
    acknowledge_message(till, message)

    response = acknowledge_message(till, message)

    assert (response.status_code, list_sent(owner)[0]["acknowledgedTillCount"]) == (204, 1)


def test_each_till_receives_a_message_until_it_acknowledges(client, branch, till, message):
    second_till = TillClient(client, factories.create_till_key(branch, "Till 2"))

    acknowledge_message(till, message)

    assert (len(list_received(till)), len(list_received(second_till))) == (0, 1)


def test_all_staff_means_the_senders_branches(branch_supervisor, till, other_till):
    send_message(branch_supervisor)

    assert (len(list_received(till)), len(list_received(other_till))) == (1, 0)


def test_personal_message_reaches_only_that_persons_branch(owner, till, other_till):
    send_shift(till)
    [staff] = owner.get_json("/staff")["items"]

    send_message(owner, targetType="user", targetId=staff["id"])

    assert select_fields(list_received(till), "staff") == [(STAFF,)]
    assert list_received(other_till) == []


def test_message_to_staff_of_a_forbidden_branch_returns_403(owner, branch_supervisor, other_till):
    send_shift(other_till)
    body = build_message(targetType="user", targetId=owner.get_json("/staff")["items"][0]["id"])

    assert branch_supervisor.post("/messages", body).status_code == 403


def test_concurrent_retries_create_one_message(owner, branch):
    with ThreadPoolExecutor() as executor:
        messages = list(executor.map(lambda _: send_message(owner, idempotencyKey="A"), range(4)))

    assert len({message["id"] for message in messages}) == 1


def test_idempotency_key_with_other_content_returns_409(owner, branch):
    send_message(owner, idempotencyKey="A")

    response = owner.post("/messages", build_message(idempotencyKey="A", text="Other"))

    assert response.status_code == 409


def test_deleted_message_is_not_delivered(owner, till, message):
    delete_message(owner, message)

    assert list_received(till) == []


def test_delivered_message_cannot_be_deleted(owner, till, message):
    acknowledge_message(till, message)

    assert delete_message(owner, message).json()["code"] == "message_not_pending"


def test_only_the_sender_can_delete_a_message(branch_supervisor, message):
    assert delete_message(branch_supervisor, message).status_code == 403


def test_sent_list_excludes_other_senders(branch_supervisor, message):
    assert list_sent(branch_supervisor) == []


@pytest.mark.parametrize(("hours", "expected_status"), [(23, "pending"), (25, "failed")])
def test_unacknowledged_message_fails_after_24_hours(
    owner, message, advance_time, hours, expected_status
):
    advance_time(hours=hours)
    expire_messages()
    advance_time(hours=-hours)  # Return to the lifetime of the access token.

    assert list_sent(owner)[0]["status"] == expected_status


def test_expired_message_cannot_be_acknowledged(till, message, advance_time):
    advance_time(hours=25)

    assert acknowledge_message(till, message).json()["code"] == "message_expired"
