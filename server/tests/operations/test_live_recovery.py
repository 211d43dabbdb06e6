import asyncio

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import OperationalError
from redis.asyncio import Redis

from api.live_recovery import CLOSE_TRY_AGAIN_LATER
from config.asgi import application
from tests.support.live import RECEIVE_TIMEOUT_SECONDS, open_live_socket, receive_event

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def disconnect_monitor(settings):
    """Names the monitor's connection, and returns a function that makes Redis close that one alone."""
    redis_url, client_name = settings.REDIS_URL, settings.REDIS_KEY_PREFIX
    settings.REDIS_URL = f"{redis_url}?client_name={client_name}"

    async def disconnect():
        async with Redis.from_url(redis_url) as redis, asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not (ids := [client["id"] for client in await redis.client_list() if client["name"] == client_name]):
                await asyncio.sleep(0.05)
            await redis.client_kill_filter(_id=ids[0])

    return disconnect


async def test_losing_redis_closes_sockets_and_new_ones_get_events(owner_client, disconnect_monitor):
    async with open_live_socket(owner_client.token) as socket:
        await disconnect_monitor()

        assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == CLOSE_TRY_AGAIN_LATER

    async with open_live_socket(owner_client.token) as socket:
        await database_sync_to_async(owner_client.post)("/services", {"name": "Eye exam", "durationMin": 30})

        assert await receive_event(socket) == {"type": "changed", "resources": ["services"]}


async def test_database_outage_asks_the_client_to_retry_instead_of_ending_its_session(monkeypatch):
    def raise_operational_error(bearer_token):
        raise OperationalError

    monkeypatch.setattr("api.live.find_live_groups", raise_operational_error)
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    await socket.send_json_to({"token": "any"})

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == CLOSE_TRY_AGAIN_LATER
    await socket.disconnect()
