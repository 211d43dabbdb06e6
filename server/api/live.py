"""The WebSocket at /live. The client's first message is `{"token": ...}`; the server then reports what changed."""

import asyncio
import logging
import uuid
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from django.urls import path
from redis import RedisError

from api.live_recovery import CLOSE_TRY_AGAIN_LATER, redis_monitor
from config.logs import current_request_id
from members.live_groups import find_live_groups

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Covers a token or a guardianship that expires, and a revocation that was published while Redis was down.
ACCESS_CHECK_INTERVAL_SECONDS = 300
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_TIMEOUT = 4408


class LiveConsumer(AsyncJsonWebsocketConsumer):
    bearer_token = ""

    async def connect(self) -> None:
        current_request_id.set(uuid.uuid4().hex)
        redis_monitor.add_consumer(self)
        self.joined_groups: set[str] = set()
        self.timer = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        logger.info("WebSocket closed", extra={"fields": {"closeCode": code}})
        redis_monitor.consumers.discard(self)
        self.timer.cancel()
        await self.set_groups(set())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object) -> None:
        if self.bearer_token:
            return
        self.bearer_token = _parse_token(text_data or "")
        self.timer.cancel()
        if await self.apply_access():
            self.timer = asyncio.create_task(self.check_access_periodically())
            await self.send_json({"type": "ready"})

    async def forward_change(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "changed", "resources": event["resources"]})

    async def refresh_access(self, event: dict[str, Any]) -> None:
        if await self.apply_access():
            await self.send_json({"type": "changed", "resources": ["me"]})

    async def apply_access(self) -> bool:
        """Join exactly the groups that the token allows now. Close and return False if that is not possible."""
        try:
            groups = await database_sync_to_async(find_live_groups)(self.bearer_token)
            await self.set_groups(groups or set())
        except (OperationalError, RedisError) as error:
            logger.warning("WebSocket access check failed with %s", type(error).__name__)
            await self.close(CLOSE_TRY_AGAIN_LATER)
            return False
        if groups is None:
            await self.close(CLOSE_NOT_AUTHENTICATED)
        return groups is not None

    async def set_groups(self, groups: set[str]) -> None:
        previous_groups, self.joined_groups = self.joined_groups, groups
        for group in previous_groups - groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        for group in groups - previous_groups:
            await self.channel_layer.group_add(group, self.channel_name)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_TIMEOUT)

    async def check_access_periodically(self) -> None:
        while True:
            await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
            previous_groups = self.joined_groups
            if not await self.apply_access():
                return
            if self.joined_groups != previous_groups:
                await self.send_json({"type": "changed", "resources": ["me"]})


def _parse_token(text: str) -> str:
    try:
        message = orjson.loads(text)
    except orjson.JSONDecodeError:
        return ""
    return str(message.get("token", "")) if isinstance(message, dict) else ""


websocket_urlpatterns = [path("live", LiveConsumer.as_asgi())]  # type: ignore[arg-type]
