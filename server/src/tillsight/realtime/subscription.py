"""The Redis subscription through which an API process receives events."""

import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

RESUBSCRIPTION_DELAY_SECONDS = 0.5


class SubscriptionManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Closes the sockets when the subscription is lost, so that their clients poll and reload.

    The base class keeps them open and resubscribes after up to 60 s, which drops events silently.
    """

    def __init__(self, url: str, *, channel: str) -> None:
        super().__init__(url, channel=channel)
        self.is_subscribed = asyncio.Event()

    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the channel's messages. This is the method that a pub/sub backend implements."""
        while True:
            # The subscription is idle for long periods, which is not a timeout.
            client = Redis.from_url(self.redis_url, socket_timeout=None, socket_keepalive=True)
            try:
                async with client, client.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "subscribe":
                            self.is_subscribed.set()
                        else:
                            yield message["data"]
            except RedisError as error:
                if self.is_subscribed.is_set():
                    logger.error("Redis subscription lost; closing all sockets: %s", error)
                    self.is_subscribed.clear()
                    await self._disconnect_sockets()
            await asyncio.sleep(RESUBSCRIPTION_DELAY_SECONDS)

    async def _disconnect_sockets(self) -> None:
        for socket_id, _ in self.get_participants("/", room=None):
            await self.server.disconnect(socket_id, ignore_queue=True)
