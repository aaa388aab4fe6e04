"""Fixtures shared by all tests. Each pytest process owns a database and a Redis namespace."""

from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings

from dev.databases import use_temporary_database
from dev.environment import apply_default_environment
from tests.support import factories
from tests.support.clients import ApiClient, TillClient
from tests.support.database import delete_all_rows
from tests.support.sample_business import create_sample_business
from tillsight.auth.passwords import password_context
from tillsight.main import create_app

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=25,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")
password_context.update(bcrypt__rounds=4)


@pytest.fixture(scope="session")
def migrated_database():
    apply_default_environment()
    with use_temporary_database("tillsight_test"):
        yield


@pytest.fixture(autouse=True)
def empty_database(migrated_database):
    delete_all_rows()


@pytest.fixture(scope="session")
def client(migrated_database):
    """An HTTP client without credentials."""
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def sample(client):
    """A business that a module's tests share. The module must override `empty_database`."""
    delete_all_rows()
    return create_sample_business(client)


@pytest.fixture
def business():
    return factories.create_business()


@pytest.fixture
def branch(business):
    return factories.create_branch(business)


@pytest.fixture
def owner(client, business):
    return ApiClient(client, factories.create_access_token(business))


@pytest.fixture
def till(client, branch):
    return TillClient(client, factories.create_till_key(branch))


@pytest.fixture
def back_office(client, business):
    return ApiClient(client, factories.create_back_office_key(business))


@pytest.fixture
def other_branch(business):
    return factories.create_branch(business, "Other")


@pytest.fixture
def other_till(client, other_branch):
    return TillClient(client, factories.create_till_key(other_branch))


@pytest.fixture
def branch_supervisor(client, business, branch):
    """A user whose grants cover `branch` but not `other_branch`."""
    token = factories.create_access_token(business, role="supervisor", branches=[branch])
    return ApiClient(client, token)


@pytest.fixture
def advance_time(time_machine):
    return lambda **offset: time_machine.move_to(datetime.now(UTC) + timedelta(**offset))


@pytest.fixture
def user(business):
    user = factories.create_user()
    factories.grant_access(user, business)
    return user


@pytest.fixture
def session(user, business):
    return factories.create_session(user, business)


@pytest.fixture
def device(client, session):
    """A client that is signed in as `user`."""
    return ApiClient(client, session.token)
