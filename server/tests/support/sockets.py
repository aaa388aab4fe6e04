"""A Socket.IO client for synchronous tests."""

from functools import partial
from queue import Queue

import socketio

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
