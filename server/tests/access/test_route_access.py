"""Every route, called by every kind of caller. The table is in `support/route_table.py`."""

from dataclasses import replace
from datetime import UTC, datetime

import pytest

from tests.support import factories
from tests.support.clients import ApiClient
from tests.support.route_table import ROUTES
from tests.support.routes import Credential, build_request, get_valid_secret, send_request
from tests.support.sample_business import PRIVATE_AMOUNT, PRIVATE_NAME, create_sample_business
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.tokens import decode_access_token, encode_access_token

SUCCESS_OUTCOMES = (200, 201, 204, "created")
PROTECTED_ROUTES = [route for route in ROUTES if route.credential is not Credential.NONE]
WRITE_ROUTES = [route for route in PROTECTED_ROUTES if route.method != "GET"]
USER_ROUTES = [route for route in ROUTES if route.credential is Credential.ACCESS_TOKEN]
TILL_ROUTES = [route for route in ROUTES if route.credential is Credential.TILL_KEY]
BACK_OFFICE_ROUTES = [route for route in ROUTES if route.credential is Credential.BACK_OFFICE_KEY]
LIST_ROUTES = [route for route in ROUTES if route.lists_data]
# Products belong to the business, not to a branch.
BRANCH_LIST_ROUTES = [route for route in LIST_ROUTES if not route.name.endswith("/products")]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=str)


def create_secrets(business, branch, **access):
    return {
        Credential.ACCESS_TOKEN: factories.create_access_token(business, **access),
        Credential.TILL_KEY: factories.create_till_key(branch),
        Credential.BACK_OFFICE_KEY: factories.create_back_office_key(business),
    }


def get_outcome(response):
    """Return the status of a batch's record, or else the HTTP status."""
    if response.text.startswith('{"results"'):
        return response.json()["results"][0]["status"]
    return response.status_code


def call_with_listed_permissions(client, route, sample):
    factories.grant_access(sample.user, sample.business, codes=route.permissions)
    secret = get_valid_secret(route, sample)
    return get_outcome(send_request(client, route, build_request(route, sample), secret=secret))


def contains_sample_data(response):
    return any(text in response.text for text in (PRIVATE_NAME, PRIVATE_AMOUNT, '"count":1'))


@pytest.fixture(autouse=True)
def empty_database(sample):
    """Keep the shared sample, and restore the grants that a test has replaced."""
    factories.grant_access(sample.user, sample.business)


@pytest.fixture(scope="module")
def writable_sample(client, sample):
    return create_sample_business(client)


@pytest.fixture(scope="module")
def other_business_secrets(sample):
    business = factories.create_business("Other Group")
    return create_secrets(business, factories.create_branch(business))


@pytest.fixture(scope="module")
def other_branch_secrets(sample):
    branch = factories.create_branch(sample.business, "Other")
    return create_secrets(sample.business, branch, branches=[branch])


@pytest.fixture(scope="module")
def expired_token(sample):
    claims = decode_access_token(factories.create_access_token(sample.business))
    return encode_access_token(replace(claims, expires_at=datetime(2020, 1, 1, tzinfo=UTC)))


@pytest.fixture(scope="module")
def revoked_token(client, sample):
    token = factories.create_access_token(sample.business)
    ApiClient(client, token).post("/auth/logout")
    return token


@pytest.fixture
def call_route(client, sample):
    return lambda route, secret, **request_parts: send_request(
        client, route, {**build_request(route, sample), **request_parts}, secret=secret
    )


def test_table_has_every_route_of_the_application_with_its_credential(client):
    schemes_by_route = {
        f"{method.upper()} {path}": tuple(
            name for item in operation.get("security", []) for name in item
        )
        for path, operations in client.app.openapi()["paths"].items()
        for method, operation in operations.items()
    }

    assert {route.name: route.credential.value for route in ROUTES} == schemes_by_route


def test_table_has_an_outcome_for_every_route_that_takes_an_id():
    incomplete_routes = [
        route.name
        for route in ROUTES
        for parameter in route.operation.get("parameters", [])
        if parameter["name"] in ("id", "branchId")
        and not (route.other_business and route.other_branch)
    ]

    assert incomplete_routes == []


@parametrize_routes([route for route in PROTECTED_ROUTES if route.method == "GET"])
def test_listed_permissions_allow_a_read(client, sample, route):
    assert call_with_listed_permissions(client, route, sample) == 200


@parametrize_routes([route for route in WRITE_ROUTES if not route.path])
def test_listed_permissions_allow_a_write(client, writable_sample, route):
    assert call_with_listed_permissions(client, route, writable_sample) in SUCCESS_OUTCOMES


@parametrize_routes([route for route in WRITE_ROUTES if route.path])
def test_listed_permissions_allow_an_action_on_a_record(client, route):
    sample = create_sample_business(client)

    assert call_with_listed_permissions(client, route, sample) in SUCCESS_OUTCOMES


@parametrize_routes(USER_ROUTES)
def test_user_route_requires_a_valid_token(call_route, sample, expired_token, revoked_token, route):
    secrets = [None, expired_token, revoked_token, sample.till_key, sample.back_office_key]

    statuses = [call_route(route, secret).status_code for secret in secrets]

    assert statuses == [401, 401, 401, 401, 401]


@parametrize_routes(TILL_ROUTES + BACK_OFFICE_ROUTES)
def test_integration_route_requires_a_key(call_route, sample, expired_token, route):
    secrets = [None, expired_token, factories.create_session(sample.user, sample.business).token]

    statuses = [call_route(route, secret).status_code for secret in secrets]

    assert statuses == [401, 401, 401]


@parametrize_routes(TILL_ROUTES)
def test_till_route_refuses_a_back_office_key(call_route, sample, route):
    assert call_route(route, sample.back_office_key).status_code == 403


@parametrize_routes(BACK_OFFICE_ROUTES)
def test_back_office_route_refuses_a_till_key(call_route, sample, route):
    assert call_route(route, sample.till_key).status_code == 403


@pytest.mark.parametrize(
    ("route", "missing_code"),
    [(route, code) for route in ROUTES for code in route.permissions],
    ids=str,
)
def test_missing_permission_returns_403(call_route, sample, route, missing_code):
    factories.grant_access(sample.user, sample.business, codes=set(PermissionCode) - {missing_code})

    assert call_route(route, get_valid_secret(route, sample)).status_code == 403


@parametrize_routes([route for route in ROUTES if route.other_business])
def test_record_of_another_business_is_refused(call_route, other_business_secrets, route):
    response = call_route(route, other_business_secrets[route.credential])

    assert get_outcome(response) == route.other_business


@parametrize_routes([route for route in ROUTES if route.other_branch])
def test_record_of_a_forbidden_branch_is_refused(call_route, other_branch_secrets, route):
    response = call_route(route, other_branch_secrets[route.credential])

    assert response.status_code == route.other_branch


@parametrize_routes(LIST_ROUTES)
def test_unfiltered_list_includes_permitted_data(call_route, sample, route):
    assert contains_sample_data(call_route(route, get_valid_secret(route, sample), query={}))


@parametrize_routes(LIST_ROUTES)
def test_unfiltered_list_excludes_another_business(call_route, other_business_secrets, route):
    response = call_route(route, other_business_secrets[route.credential], query={})

    assert (response.status_code, contains_sample_data(response)) == (200, False)


@parametrize_routes(BRANCH_LIST_ROUTES)
def test_unfiltered_list_excludes_a_forbidden_branch(call_route, other_branch_secrets, route):
    response = call_route(route, other_branch_secrets[route.credential], query={})

    assert (response.status_code, contains_sample_data(response)) == (200, False)
