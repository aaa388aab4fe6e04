import pytest

from tests.support import factories
from tests.support.assertions import select_fields
from tests.support.clients import ApiClient


@pytest.fixture
def tablet(client, user, device):
    body = {"email": user.email, "password": factories.PASSWORD, "deviceName": "iPad Air"}
    return ApiClient(client, client.post("/auth/login", json=body).json()["session"]["token"])


def list_sessions(device):
    return device.get_json("/account/sessions")["items"]


def test_sessions_name_the_device_and_mark_the_current_one(tablet):
    sessions = list_sessions(tablet)

    assert select_fields(sessions, "deviceName", "isCurrent") == [("iPad Air", True), (None, False)]


def test_remotely_signed_out_device_gets_401(device, tablet):
    device.request("DELETE", f"/account/sessions/{list_sessions(device)[0]['id']}")

    assert tablet.get("/summary").status_code == 401


def test_session_of_another_user_returns_404(device, owner):
    response = owner.request("DELETE", f"/account/sessions/{list_sessions(device)[0]['id']}")

    assert response.status_code == 404
