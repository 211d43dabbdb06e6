from contextlib import asynccontextmanager

from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_live_socket(token):
    """Yield an authenticated WebSocket. Needs a transactional test, since events are published after commit."""
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    await socket.send_json_to({"token": token})
    assert await receive_event(socket) == {"type": "ready"}
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_event(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
