from functools import cache
from typing import Any

from rest_framework import serializers


class BaseSerializer(serializers.Serializer[Any]):
    """Describes one request or response shape. Serializers validate and format; they never query or save."""


class ClientIdSerializer(BaseSerializer):
    id = serializers.UUIDField(required=False, help_text="Chosen by the client, so that a retry has no second effect.")


def serialize_instance(serializer_class: type[BaseSerializer], instance: object) -> dict[str, Any]:
    """Return `serializer_class(instance).data` without copying every field first, which is slow for nested shapes."""
    return _get_shared_serializer(serializer_class).to_representation(instance)


@cache
def _get_shared_serializer(serializer_class: type[BaseSerializer]) -> BaseSerializer:
    return serializer_class()
