import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tests.support.client import ApiClient
from tests.support.factories import AdminFactory
from tests.support.live import RECEIVE_TIMEOUT_SECONDS, open_live_socket, receive_event

pytestmark = pytest.mark.django_db(transaction=True)

NEW_SERVICE = {"name": "Eye exam", "durationMin": 30}
SERVICES_CHANGED = {"type": "changed", "resources": ["services"]}


@pytest.fixture
def foreign_client(db):
    return ApiClient(AdminFactory().account)


async def post(client, path, body=None):
    return await database_sync_to_async(client.post)(path, body)


@pytest.mark.parametrize("first_message", ['{"token": "unknown"}', "not json", "[]"])
async def test_socket_without_a_valid_token_is_closed(first_message):
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    await socket.send_to(first_message)

    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4401
    await socket.disconnect()


async def test_patient_is_told_that_services_changed(owner_client, patient_client):
    async with open_live_socket(patient_client.token) as socket:
        await post(owner_client, "/services", NEW_SERVICE)

        assert await receive_event(socket) == SERVICES_CHANGED


async def test_patient_gets_no_staff_event(owner_client, patient_client):
    async with open_live_socket(patient_client.token) as socket:
        await post(owner_client, "/invites", {"role": "patient"})
        # Events keep their order, so an invite event would arrive first.
        await post(owner_client, "/services", NEW_SERVICE)

        assert await receive_event(socket) == SERVICES_CHANGED


async def test_member_gets_no_event_of_another_practice(owner_client, foreign_client):
    async with open_live_socket(owner_client.token) as socket:
        await post(foreign_client, "/invites", {"role": "patient"})
        await post(owner_client, "/services", NEW_SERVICE)

        assert await receive_event(socket) == SERVICES_CHANGED


async def test_removal_closes_the_members_socket(owner_client, optometrist_member, optometrist_client):
    async with open_live_socket(optometrist_client.token) as socket:
        await database_sync_to_async(owner_client.delete)(f"/staff/{optometrist_member.id}")

        assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"] == 4401
