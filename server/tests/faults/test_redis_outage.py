"""The API and the worker are separate processes here, which use the tests' own Redis."""

import asyncio
import socket

import pytest
from redis import Redis
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.database import count_rows
from tests.support.mail import collect_mail
from tests.support.operations import TABLE
from tests.support.processes import TIMEOUT_SECONDS, run_api, run_module, wait_until
from tests.support.receipts import SALE_DATE, build_open_receipt, build_receipt
from tests.support.reports import create_run_path
from tests.support.sockets import open_socket_connector
from tillsight.mail.models import OutgoingMail
from tillsight.realtime import connections, server

pytestmark = pytest.mark.usefixtures("redis_server")


@pytest.fixture(scope="module")
def client(migrated_database, stopped_redis_server):
    with run_api(REDIS_URL=stopped_redis_server.url) as (_, client):
        yield client


@pytest.fixture
def connect_socket(client):
    with open_socket_connector(str(client.base_url)) as connect:
        yield connect


@pytest.fixture
def smtp_listener():
    """A mail server that never answers, so a worker stays in the middle of its job."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(TIMEOUT_SECONDS)
        yield listener


@pytest.fixture
def worker(redis_server, smtp_listener):
    host, port = smtp_listener.getsockname()
    smtp_settings = {"SMTP_HOST": host, "SMTP_PORT": str(port), "SMTP_FROM": "app@example.com"}
    arguments = ["celery", "-A", "tillsight.worker", "worker", "--pool=solo", "--without-mingle"]
    with run_module(*arguments, REDIS_URL=redis_server.url, **smtp_settings) as process:
        yield process


def request_reset_mail(client, user):
    client.post("/auth/password-reset", json={"email": user.email}).raise_for_status()


def get_new_run_status(owner):
    return owner.get_json(create_run_path(owner, "sales-by-hour"), waitSeconds=5)["status"]


def test_receipt_is_stored_without_redis(redis_server, owner, till):
    redis_server.kill()

    till.store_receipts(build_receipt("10.00"))

    assert owner.get_json("/summary", date=SALE_DATE)["turnover"] == "10.00"


def test_tables_can_be_polled_without_redis(redis_server, owner, till):
    redis_server.kill()

    till.store_receipts(build_open_receipt(table=TABLE))

    assert [table["name"] for table in owner.get_json("/tables")["items"]] == ["T1"]


def test_sign_out_takes_effect_without_redis(redis_server, owner):
    redis_server.kill()

    owner.post("/auth/logout")

    assert owner.get("/account").status_code == 401


def test_mail_queued_without_redis_is_sent_by_the_scheduled_task(redis_server, client, user):
    redis_server.kill()

    request_reset_mail(client, user)
    wait_until(lambda: count_rows(OutgoingMail))

    assert [mail.recipient for mail in collect_mail()] == [user.email]


def test_report_run_fails_while_redis_is_unresponsive(redis_server, owner):
    redis_server.suspend()

    assert get_new_run_status(owner) == "failed"


def test_socket_is_refused_without_redis(redis_server, connect_socket, owner):
    redis_server.kill()

    with pytest.raises(SocketConnectionError):
        connect_socket(owner.token)


def test_redis_restart_closes_the_socket(redis_server, connect_socket, owner):
    owner_socket = connect_socket(owner.token)

    redis_server.kill()
    redis_server.start()

    assert owner_socket.wait_for_event("disconnect") == "server disconnect"


def test_new_socket_receives_the_first_event_after_a_redis_restart(
    redis_server, connect_socket, owner, till
):
    connect_socket(owner.token)
    redis_server.kill()
    redis_server.start()

    new_socket = connect_socket(owner.token)
    till.store_receipts(build_open_receipt(table=TABLE))

    assert new_socket.wait_for_event("table:update")["name"] == "T1"


def test_periodic_check_ends_socket_access_while_redis_is_unresponsive(
    redis_server, owner, monkeypatch
):
    redis_client = Redis.from_url(redis_server.url, **connections.REDIS_OPTIONS)
    monkeypatch.setattr(connections, "_get_redis_client", lambda: redis_client)
    monkeypatch.setattr(server, "REAUTHORIZATION_INTERVAL_SECONDS", 0.1)
    access = server.authorize_socket("socket-1", owner.token)
    redis_server.suspend()

    async def has_access_ended():
        task = asyncio.create_task(server.wait_until_access_ends("socket-1", owner.token, access))
        await asyncio.wait([task], timeout=TIMEOUT_SECONDS)
        return task.done() and task.exception() is None

    assert asyncio.run(has_access_ended())


@pytest.mark.usefixtures("worker")
def test_worker_runs_reports_again_after_a_redis_restart(redis_server, owner):
    wait_until(lambda: get_new_run_status(owner) == "completed")
    redis_server.kill()
    redis_server.start()

    run_path = create_run_path(owner, "sales-by-hour")
    wait_until(lambda: owner.get_json(run_path)["status"] != "queued")

    assert owner.get_json(run_path)["status"] == "completed"


def test_mail_is_sent_after_a_worker_is_killed_while_sending_it(
    worker, smtp_listener, client, user
):
    request_reset_mail(client, user)
    connection, _ = smtp_listener.accept()

    with connection:
        worker.kill()
        worker.wait()

    assert [mail.recipient for mail in wait_until(collect_mail)] == [user.email]
