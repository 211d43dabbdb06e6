"""The one conversion between the API's camelCase keys and Python's snake_case."""

import re
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from core.errors import InvalidInputError, TooLargeError
from core.text import to_camel_case


def to_snake_case(name: str) -> str:
    return re.sub(r"[A-Z]", lambda match: f"_{match[0].lower()}", name)


def convert_keys(value: object, convert_key: Callable[[str], str]) -> object:
    if isinstance(value, dict):
        # Most values are scalars, and a call for each would double the time that a long list takes.
        return {
            convert_key(key): convert_keys(item, convert_key) if isinstance(item, (dict, list)) else item
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [convert_keys(item, convert_key) for item in value]
    return value


class CamelCaseJsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self, stream: IO[bytes], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        content = stream.read(settings.MAX_JSON_BODY_BYTES + 1)
        if len(content) > settings.MAX_JSON_BODY_BYTES:
            raise TooLargeError(f"A request can hold up to {settings.MAX_JSON_BODY_BYTES // 1024} KB.")
        try:
            body = convert_keys(orjson.loads(content), to_snake_case)
        except (orjson.JSONDecodeError, RecursionError) as error:
            raise InvalidInputError("The request body is not valid JSON.") from error
        if not isinstance(body, dict):
            raise InvalidInputError("The request body must be a JSON object.")
        return body


class CamelCaseJsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self, data: object, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None
    ) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(convert_keys(data, to_camel_case), default=_encode_decimal, option=orjson.OPT_UTC_Z)


def _encode_decimal(value: object) -> float:
    if isinstance(value, Decimal):
        return float(value)
    raise TypeError(f"Cannot render a value of type {type(value).__name__} as JSON")
