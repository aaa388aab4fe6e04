import pytest

from tests.support import factories
from tests.support.assertions import select_fields
from tests.support.clients import ApiClient, TillClient, run_cli
from tests.support.receipts import build_receipt


def run_create_business(currency="gbp", time_zone="Europe/London"):
    return run_cli(
        "create-business", "--name=Shop", "--currency", currency, "--time-zone", time_zone
    )


def run_create_user(password):
    options = ["--email=new@example.com", "--name=New User", "--password-stdin"]
    return run_cli("create-user", *options, stdin=f"{password}\n")


def list_rows(*arguments):
    return [line.split("\t") for line in run_cli(*arguments).stdout.splitlines()[1:]]


def test_create_business_prints_only_the_id():
    business_id = run_create_business().stdout.strip()

    assert list_rows("list-businesses") == [[business_id, "Shop", "GBP", "Europe/London", "0"]]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"currency": "EURO"}, "'EURO' is not an ISO 4217 currency code"),
        ({"currency": "KWD"}, "a currency must have 0 or 2 decimals"),
        ({"time_zone": "London"}, "'London' is not an IANA time zone"),
    ],
)
def test_create_business_names_the_invalid_option(options, expected_message):
    assert expected_message in run_create_business(**options).stderr


def test_create_branch_prints_only_the_id(business):
    branch_id = run_cli("create-branch", "--business", business.id, "--name=Quay").stdout.strip()

    assert list_rows("list-branches", "--business", business.id) == [[branch_id, "Quay"]]


def test_create_branch_exits_with_1_for_a_duplicate_name(business, branch):
    assert run_cli("create-branch", "--business", business.id, "--name", branch.name).exit_code == 1


def test_create_till_prints_a_valid_key(client, branch):
    key = run_cli("create-till", "--branch", branch.id, "--name=Bar").stdout.strip()

    [result] = TillClient(client, key).send_receipts(build_receipt())

    assert result["status"] == "created"


def test_revoked_key_returns_401(business, till):
    [[key_id, *_]] = list_rows("list-keys", "--business", business.id)

    run_cli("revoke-key", key_id)

    assert till.post("/integration/receipts", {"receipts": []}).status_code == 401


def test_created_user_can_log_in(client):
    run_create_user("long-enough")

    credentials = {"email": "new@example.com", "password": "long-enough"}
    assert client.post("/auth/login", json=credentials).status_code == 200


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [("short", "at least 8 characters"), ("é" * 37, "must not exceed 72 bytes")],
)
def test_create_user_rejects_an_invalid_password(password, expected_message):
    assert expected_message in run_create_user(password).stderr


def test_grant_access_limits_permissions_and_branches(client, business, branch):
    user = factories.create_user()
    options = ["--role=supervisor", "--branch", branch.id, "--permission=sales.view"]

    run_cli("grant-access", "--email", user.email, "--business", business.id, *options)

    device = ApiClient(client, factories.create_session(user, business).token)
    permissions = device.get_json("/permissions")["items"]
    assert select_fields(permissions, "code", "allBranches") == [("sales.view", False)]


def test_list_users_includes_a_user_without_a_business():
    user = factories.create_user("new@example.com", name="New User")

    assert list_rows("list-users") == [[str(user.id), "new@example.com", "New User", "-", "-"]]
