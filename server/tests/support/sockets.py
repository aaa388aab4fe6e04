"""A Socket.IO client for synchronous tests."""

from contextlib import ExitStack, contextmanager
from functools import partial
from queue import Queue

import socketio
from anyio.from_thread import start_blocking_portal

from tillsight.realtime.publisher import executor

TIMEOUT_SECONDS = 10


class SocketClient:
    def __init__(self, portal):
        self.portal = portal
        self.received_events = []
        self.queues = {}
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", self.record_event)
        self.client.on("disconnect", partial(self.record_event, "disconnect"))

    def record_event(self, name, payload):
        self.received_events.append((name, payload))
        self.queues.setdefault(name, Queue()).put(payload)

    def connect(self, url, *, token, origin):
        self.portal.call(
            partial(
                self.client.connect,
                url,
                headers={"Origin": origin},
                auth={"token": token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        )

    def disconnect(self):
        self.portal.call(self.client.disconnect)

    def wait_for_event(self, name):
        """Return the payload of the next event called `name`."""
        return self.queues.setdefault(name, Queue()).get(timeout=TIMEOUT_SECONDS)


@contextmanager
def open_socket_connector(server_url):
    """Yield a function that connects a socket. Every socket is disconnected on exit."""
    with start_blocking_portal() as portal, ExitStack() as stack:

        def connect_socket(token, origin=server_url):
            # Drain the publisher, so the socket receives no event of the test's arrangement.
            executor.submit(lambda: None).result()
            socket_client = SocketClient(portal)
            stack.callback(socket_client.disconnect)
            socket_client.connect(server_url, token=token, origin=origin)
            return socket_client

        yield connect_socket
