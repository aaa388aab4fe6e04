"""Server processes that a test starts, and may kill."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx2

from dev.environment import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def run_module(*arguments, pass_fds=(), log_file=None, **environment):
    command = [sys.executable, "-m", *map(str, arguments)]
    with subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        pass_fds=pass_fds,
        stdout=log_file,
        stderr=log_file,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api(log_file=None, **environment):
    """Yield an API process on a free port, and an HTTP client for it."""
    listener = socket.create_server(("127.0.0.1", 0))
    url, descriptor = f"http://127.0.0.1:{listener.getsockname()[1]}", listener.fileno()
    arguments = ["uvicorn", "tillsight.main:create_app", "--factory", "--fd", descriptor]
    with (
        run_module(*arguments, pass_fds=[descriptor], log_file=log_file, **environment) as process,
        httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        listener.close()
        client.get("/health").raise_for_status()
        yield process, client
