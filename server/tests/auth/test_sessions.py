from tests.support import factories
from tests.support.assertions import select_fields
from tests.support.clients import ApiClient, run_cli


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def test_access_token_expires_after_15_minutes(device, advance_time):
    advance_time(minutes=15, seconds=1)

    assert device.get("/permissions").status_code == 401


def test_refresh_returns_a_valid_access_token(client, session):
    token = refresh_session(client, session.refresh_token).json()["token"]

    assert ApiClient(client, token).get("/permissions").status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(client, session):
    refresh_session(client, session.refresh_token)

    assert refresh_session(client, session.refresh_token).status_code == 200


def test_reusing_an_older_refresh_token_revokes_the_session(client, session):
    second_tokens = refresh_session(client, session.refresh_token).json()
    third_tokens = refresh_session(client, second_tokens["refreshToken"]).json()

    refresh_session(client, session.refresh_token)

    assert ApiClient(client, third_tokens["token"]).get("/permissions").status_code == 401


def test_refresh_returns_401_for_an_unknown_token(client):
    assert refresh_session(client, "unknown").status_code == 401


def test_refresh_returns_401_after_60_idle_days(client, session, advance_time):
    advance_time(days=61)

    assert refresh_session(client, session.refresh_token).status_code == 401


def test_logout_revokes_the_access_token(device):
    device.post("/auth/logout")

    assert device.get("/permissions").status_code == 401


def test_logout_revokes_the_refresh_token(client, device, session):
    device.post("/auth/logout")

    assert refresh_session(client, session.refresh_token).status_code == 401


def test_select_business_returns_a_token_for_that_business(client, device, user):
    other_business = factories.create_business("Aoi")
    factories.create_branch(other_business, "Yanaka")
    factories.grant_access(user, other_business)

    tokens = device.post_json("/auth/select-business", {"businessId": str(other_business.id)})

    branches = ApiClient(client, tokens["token"]).get_json("/branches")["items"]
    assert select_fields(branches, "name") == [("Yanaka",)]


def test_select_business_returns_404_without_a_membership(device):
    other_business = factories.create_business("Aoi")

    response = device.post("/auth/select-business", {"businessId": str(other_business.id)})

    assert response.status_code == 404


def test_revoke_access_invalidates_an_unexpired_token(device, user, business):
    run_cli("revoke-access", "--email", user.email, "--business", business.id)

    assert device.get("/summary").status_code == 401


def test_removed_permission_applies_to_an_unexpired_token(device, user, business):
    factories.grant_access(user, business, codes=["doc.view"])

    assert device.get("/summary").status_code == 403
