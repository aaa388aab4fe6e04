from datetime import UTC, datetime

import pytest

from dev.seed.businesses import seed_business
from dev.seed.operations import seed_operations
from dev.seed.profiles import HARBOUR_STREET_GROUP
from dev.simulator import simulate_business
from tests.support import factories
from tests.support.clients import ApiClient
from tillsight.core.database import open_transaction

SEED_TIME = datetime(2026, 6, 10, 2, 20, tzinfo=UTC)


def seed_demo_operations():
    with open_transaction() as db:
        demo = seed_business(db, HARBOUR_STREET_GROUP)
        seed_operations(db, demo, history_days=2)
    return demo


@pytest.fixture
def demo(time_machine):
    time_machine.move_to(SEED_TIME, tick=False)
    return seed_demo_operations()


@pytest.fixture
def get_json(client, demo):
    return lambda path: ApiClient(client, factories.create_access_token(demo.business)).get_json(
        path
    )


@pytest.mark.parametrize(
    ("path", "field", "expected_values"),
    [
        ("/tables", "state", {"free", "open", "bill_requested", "reserved"}),
        ("/takeaway", "status", {"new", "preparing", "ready", "delivered", "cancelled"}),
        ("/tills", "open", {True}),
    ],
)
def test_seed_shows_every_state_at_night(get_json, path, field, expected_values):
    assert {item[field] for item in get_json(path)["items"]} == expected_values


def test_second_seed_changes_nothing(get_json):
    paths = ["/tables", "/takeaway", "/tills", "/events", "/reservations", "/summary"]
    first_responses = [get_json(path) for path in paths]

    seed_demo_operations()

    assert [get_json(path) for path in paths] == first_responses


def test_seed_days_later_leaves_no_old_table_open(get_json, advance_time):
    advance_time(days=3)

    seed_demo_operations()

    assert get_json("/tables/totals")["earliestOpenedAt"] > "2026-06-13T00:20"


def test_simulator_opens_new_shifts_when_the_business_day_starts(
    client, demo, get_json, advance_time
):
    advance_time(hours=1)

    simulate_business(client, demo, SEED_TIME, datetime.now(UTC))

    assert {till["openedAt"] for till in get_json("/tills")["items"]} == {"2026-06-10T03:00:00Z"}


def test_server_accepts_every_simulated_record(client, demo, advance_time, caplog):
    advance_time(hours=12)

    simulate_business(client, demo, SEED_TIME, datetime.now(UTC))

    assert "rejected" not in caplog.text
