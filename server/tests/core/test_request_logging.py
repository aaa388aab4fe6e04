"""The API runs as a separate process here, so the log is what an operator reads."""

import pytest
from sqlalchemy import text

from tests.support.factories import PASSWORD
from tests.support.processes import run_api
from tests.support.receipts import build_receipt
from tillsight.core.database import open_transaction


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("api") / "api.log"


@pytest.fixture(scope="module")
def client(migrated_database, log_path):
    with log_path.open("a") as log_file, run_api(log_file=log_file) as (_, client):
        yield client


@pytest.fixture
def failed_login(client, user):
    """The response to a sign-in that raises an unexpected exception."""
    with open_transaction() as db:
        db.execute(text("ALTER TABLE refresh_tokens RENAME TO renamed_tokens"))
    try:
        return client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    finally:
        with open_transaction() as db:
            db.execute(text("ALTER TABLE renamed_tokens RENAME TO refresh_tokens"))


def test_access_log_has_the_request_id_of_the_response(client, log_path):
    request_id = client.get("/health").headers["X-Request-ID"]

    assert f"INFO [{request_id}] uvicorn.access" in log_path.read_text()


def test_each_request_has_its_own_id(client):
    assert len({client.get("/health").headers["X-Request-ID"] for _ in range(2)}) == 2


def test_unexpected_exception_returns_code_and_detail(failed_login):
    request_id = failed_login.headers["X-Request-ID"]

    assert failed_login.status_code == 500
    assert failed_login.json() == {
        "code": "internal_server_error",
        "detail": f"unexpected server error (requestId={request_id})",
    }


def test_unexpected_exception_is_logged_under_its_request_id(failed_login, log_path):
    request_id = failed_login.headers["X-Request-ID"]

    assert f"ERROR [{request_id}] tillsight" in log_path.read_text()


@pytest.mark.usefixtures("failed_login")
def test_log_has_no_password_token_or_key(client, session, device, till, log_path):
    client.post("/auth/refresh", json={"refreshToken": session.refresh_token})
    device.get("/summary", token=session.token)
    till.store_receipts(build_receipt())

    secrets = [PASSWORD, session.token, session.refresh_token, till.token]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []
