"""Sockets connect to a separate server process, so every event crosses Redis."""

import pytest

from tests.support.processes import run_api
from tests.support.sockets import open_socket_connector


@pytest.fixture(scope="module")
def server_url(migrated_database):
    with run_api() as (_, client):
        yield str(client.base_url)


@pytest.fixture
def connect_socket(server_url):
    with open_socket_connector(server_url) as connect:
        yield connect
