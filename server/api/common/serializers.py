from typing import Any

from rest_framework import serializers


class BaseSerializer(serializers.Serializer[Any]):
    """Describes one request or response shape. Serializers validate and format; they never query or save."""


class ClientIdSerializer(BaseSerializer):
    id = serializers.UUIDField(required=False, help_text="Chosen by the client, so that a retry has no second effect.")
