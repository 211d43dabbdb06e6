import os

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, HTTPScope
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

from config.content_type import remove_unused_parameters

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The WebSocket routes import models, which requires the app registry that this call populates.
django_application = get_asgi_application()
websocket_urlpatterns = import_string("api.live.websocket_urlpatterns")


async def handle_http_request(scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
    scope["headers"] = [
        (name, remove_unused_parameters(value.decode("latin1")).encode("latin1") if name == b"content-type" else value)
        for name, value in scope["headers"]
    ]
    await django_application(scope, receive, send)


application = ProtocolTypeRouter({"http": handle_http_request, "websocket": URLRouter(websocket_urlpatterns)})
