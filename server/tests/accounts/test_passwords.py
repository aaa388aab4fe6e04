import re

import pytest

from tests.support import factories
from tests.support.clients import ApiClient
from tests.support.mail import collect_mail

NEW_PASSWORD = "new-password"


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def change_password(device, current_password=factories.PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.post("/account/password", body)


def log_in_with_new_password(client, user):
    return client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})


@pytest.fixture
def code(client, user):
    request_reset(client, user.email)
    [mail] = collect_mail()
    return re.search(r"\d{8}", mail.text_body).group()


def test_mailed_code_sets_a_new_password(client, user, code):
    confirm_reset(client, user.email, code)

    assert log_in_with_new_password(client, user).status_code == 200


def test_reset_revokes_existing_sessions(client, user, device, code):
    confirm_reset(client, user.email, code)

    assert device.get("/account").status_code == 401


def test_code_works_only_once(client, user, code):
    confirm_reset(client, user.email, code)

    assert confirm_reset(client, user.email, code).json()["code"] == "invalid_code"


def test_code_expires_after_15_minutes(client, user, code, advance_time):
    advance_time(minutes=16)

    assert confirm_reset(client, user.email, code).json()["code"] == "invalid_code"


def test_correct_code_is_refused_after_five_wrong_ones(client, user, code):
    for _ in range(5):
        confirm_reset(client, user.email, "wrong")

    assert confirm_reset(client, user.email, code).status_code == 429


def test_reset_request_does_not_reveal_whether_the_user_exists(client, user):
    responses = [request_reset(client, email) for email in (user.email, "unknown@example.com")]

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.usefixtures("code")
def test_confirmation_does_not_reveal_whether_the_user_exists(client, user):
    known_user_error = confirm_reset(client, user.email, "wrong").json()

    assert confirm_reset(client, "unknown@example.com", "wrong").json() == known_user_error


def test_at_most_five_codes_are_mailed_per_window(client, user):
    for _ in range(7):
        request_reset(client, user.email)

    assert len(collect_mail()) == 5


def test_change_sets_the_new_password(client, user, device):
    change_password(device)

    assert log_in_with_new_password(client, user).status_code == 200


def test_change_requires_the_current_password(device):
    assert change_password(device, "wrong").json()["code"] == "wrong_password"


def test_change_revokes_only_the_other_sessions(client, business, user, device):
    other_device = ApiClient(client, factories.create_session(user, business).token)

    change_password(device)

    assert [each.get("/account").status_code for each in (device, other_device)] == [200, 401]
