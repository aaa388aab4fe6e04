"""Sockets connect to a separate server process, so every event crosses Redis."""

import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx2
import pytest
from anyio.from_thread import start_blocking_portal

from dev.environment import SERVER_DIRECTORY
from tests.support.sockets import SocketClient
from tillsight.realtime.publisher import executor


@pytest.fixture(scope="module")
def server_url(migrated_database):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "tillsight.main:create_app", "--factory"]
        command += ["--app-dir", SERVER_DIRECTORY / "src", "--fd", str(listener.fileno())]
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with subprocess.Popen(command, pass_fds=[listener.fileno()]) as process:
            try:
                httpx2.get(f"{url}/health", timeout=60, trust_env=False).raise_for_status()
                yield url
            finally:
                process.kill()


@pytest.fixture
def connect_socket(server_url):
    with start_blocking_portal() as portal, ExitStack() as stack:

        def connect(token, origin=server_url):
            # Drain the publisher, so the socket receives no event of the test's arrangement.
            executor.submit(lambda: None).result()
            socket_client = SocketClient(portal)
            stack.callback(socket_client.disconnect)
            socket_client.connect(server_url, token=token, origin=origin)
            return socket_client

        yield connect
