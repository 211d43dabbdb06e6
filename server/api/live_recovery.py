"""Closes this process's WebSockets when Redis is lost, so that each client reconnects and refetches what it missed.

The channel layer would resubscribe by itself, and the events published in between would be lost without a sign.
"""

import asyncio
import logging
from contextvars import Context

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import get_channel_layer
from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

logger = logging.getLogger(__name__)

CLOSE_TRY_AGAIN_LATER = 1013
PING_INTERVAL_SECONDS = 5
PING_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1


class RedisMonitor:
    def __init__(self) -> None:
        self.consumers: set[AsyncWebsocketConsumer] = set()
        self.task: asyncio.Task[None] | None = None

    def add_consumer(self, consumer: AsyncWebsocketConsumer) -> None:
        self.consumers.add(consumer)
        if self.task is None or self.task.done():
            # An empty context keeps this consumer's request id out of the monitor's logs.
            self.task = asyncio.create_task(self.monitor_connection(), context=Context())

    async def monitor_connection(self) -> None:
        while True:
            try:
                await _ping_until_disconnected()
            except RedisError as error:
                logger.warning("Closing %d WebSockets after %s from Redis", len(self.consumers), type(error).__name__)
            await self.close_consumers()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def close_consumers(self) -> None:
        consumers, self.consumers = self.consumers, set()
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        # Drops the subscriptions first, so that the consumers need no Redis to leave their groups.
        await channel_layer.flush()
        # A socket that is already closing raises an error, which must not keep the others open.
        await asyncio.gather(*(consumer.close(CLOSE_TRY_AGAIN_LATER) for consumer in consumers), return_exceptions=True)


async def _ping_until_disconnected() -> None:
    """Raise RedisError as soon as the connection closes or a ping goes unanswered."""
    client = Redis.from_url(settings.REDIS_URL, socket_timeout=PING_TIMEOUT_SECONDS, retry=Retry(NoBackoff(), 0))
    async with client:
        while True:
            # A blocking read of a list that is never written: unlike a sleep, it notices a closed connection at once.
            await client.blpop([f"{settings.REDIS_KEY_PREFIX}:ping"], timeout=PING_INTERVAL_SECONDS)


redis_monitor = RedisMonitor()
