import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The WebSocket routes import models, which requires the app registry that this call populates.
http_application = get_asgi_application()
websocket_urlpatterns = import_string("api.live.websocket_urlpatterns")

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_urlpatterns)})
