"""A Redis server that the tests own, so that they can stop it."""

import signal
import socket
import subprocess

import pytest
from redis import Redis, RedisError

from tests.support.processes import wait_until


class RedisServer:
    def __init__(self, directory):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            _, self.port = listener.getsockname()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        self.directory = directory

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.directory, stdout=subprocess.DEVNULL)
        wait_until(self.is_reachable)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def suspend(self):
        """Keep every connection open, but answer none."""
        self.process.send_signal(signal.SIGSTOP)

    def is_reachable(self):
        try:
            with Redis.from_url(self.url) as client:
                return client.ping()
        except RedisError:
            return False


@pytest.fixture(scope="module")
def stopped_redis_server(tmp_path_factory):
    return RedisServer(tmp_path_factory.mktemp("redis"))


@pytest.fixture
def redis_server(stopped_redis_server):
    stopped_redis_server.start()
    yield stopped_redis_server
    stopped_redis_server.kill()
