import pytest

from tests.support.database import count_rows
from tests.support.operations import send_event
from tillsight.auth.models import AttemptCounter, RefreshToken, UserSession
from tillsight.auth.tasks import delete_expired_credentials
from tillsight.events.models import EventRead
from tillsight.events.tasks import delete_expired_read_state
from tillsight.worker import app


def test_every_periodic_task_is_scheduled():
    assert sorted(name.rpartition(".")[2] for name in app.conf.beat_schedule) == [
        "delete_expired_credentials",
        "delete_expired_read_state",
        "delete_expired_runs",
        "expire_messages",
        "process_deletion_requests",
        "publish_reserved_tables",
        "publish_silent_tills",
        "send_daily_summaries",
        "send_due_mail",
    ]


@pytest.mark.parametrize(("days", "expected_counts"), [(59, (1, 1)), (61, (0, 0))])
def test_idle_session_is_deleted_with_its_tokens(owner, advance_time, days, expected_counts):
    advance_time(days=days)

    delete_expired_credentials()

    assert (count_rows(UserSession), count_rows(RefreshToken)) == expected_counts


def test_revoked_session_is_deleted(owner):
    owner.post("/auth/logout")

    delete_expired_credentials()

    assert count_rows(UserSession) == 0


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 3), (16, 0)])
def test_attempt_counters_are_deleted_after_their_window(
    client, advance_time, minutes, expected_count
):
    client.post("/auth/login", json={"email": "nobody@example.com", "password": "wrong"})
    advance_time(minutes=minutes)

    delete_expired_credentials()

    assert count_rows(AttemptCounter) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(6, 1), (8, 0)])
def test_read_state_is_deleted_after_seven_days(owner, till, advance_time, days, expected_count):
    send_event(till)
    owner.post_json("/events/read", {})
    advance_time(days=days)

    delete_expired_read_state()

    assert count_rows(EventRead) == expected_count
