from django.apps import AppConfig
from django.db.backends.signals import connection_created

from core.instants import register_instant_loader


class CoreConfig(AppConfig):
    name = "core"

    def ready(self) -> None:
        connection_created.connect(register_instant_loader)
