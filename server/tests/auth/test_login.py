import pytest

from tests.support import factories
from tests.support.assertions import select_fields
from tests.support.clients import ApiClient

EMAIL = "owner@example.com"


@pytest.fixture(autouse=True)
def user(business):
    user = factories.create_user(EMAIL)
    factories.grant_access(user, business)
    return user


def log_in(client, email=EMAIL, password=factories.PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        log_in(client, password="wrong")


def test_login_selects_the_only_business(client, business):
    assert log_in(client).json()["session"]["businessId"] == str(business.id)


def test_login_lists_several_businesses_without_selecting_one(client, user):
    factories.grant_access(user, factories.create_business("Aoi"), role="manager")

    body = log_in(client).json()

    assert body["session"]["businessId"] is None
    assert select_fields(body["businesses"], "name", "role") == [
        ("Aoi", "manager"),
        ("Harbour Group", "owner"),
    ]


def test_login_ignores_the_case_of_the_email(client):
    assert log_in(client, email="Owner@Example.com").status_code == 200


@pytest.mark.parametrize(
    ("email", "password"),
    [(EMAIL, "wrong"), ("unknown@example.com", factories.PASSWORD), (EMAIL, "x" * 73)],
)
def test_login_returns_the_same_401_for_any_wrong_credentials(client, email, password):
    response = log_in(client, email, password)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_validation_error_does_not_echo_the_password(client):
    response = client.post("/auth/login", json={"password": "secret-value"})

    assert response.json() == {"code": "invalid_input", "detail": "body.email: Field required"}


def test_login_returns_429_after_ten_failures_for_one_account(client):
    fail_logins(client, 10)

    assert log_in(client).status_code == 429


def test_login_returns_429_after_100_failures_from_one_address(client):
    for index in range(100):
        log_in(client, email=f"unknown{index}@example.com")

    assert log_in(client).status_code == 429


def test_login_throttle_expires_after_15_minutes(client, advance_time):
    fail_logins(client, 10)

    advance_time(minutes=16)

    assert log_in(client).status_code == 200


def test_successful_logins_are_not_throttled(client):
    assert {log_in(client).status_code for _ in range(12)} == {200}


def test_oauth_form_returns_a_valid_access_token(client):
    form = {"username": EMAIL, "password": factories.PASSWORD}

    token = client.post("/auth/token", data=form).json()["access_token"]

    assert ApiClient(client, token).get_json("/account")["user"]["email"] == EMAIL


def test_business_routes_return_403_until_a_business_is_selected(client, user):
    factories.grant_access(user, factories.create_business("Aoi"))
    token = log_in(client).json()["session"]["token"]

    response = ApiClient(client, token).get("/summary")

    assert (response.status_code, response.json()["code"]) == (403, "business_not_selected")
