"""drf-spectacular hooks that make the OpenAPI file describe what the parser, renderer and error handler do."""

import re
from collections.abc import Iterator
from typing import Any

from core.text import to_camel_case

Schema = dict[str, Any]

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string", "description": "Written for users."},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "string"},
            "description": "One message per invalid field, keyed by its dotted path.",
        },
    },
    "required": ["code", "message"],
}


def add_error_responses(result: Schema, **kwargs: object) -> Schema:
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for operation in _iterate_operations(result):
        operation["responses"]["4XX"] = {"$ref": "#/components/responses/Error"}
    return result


def camelize_schema(result: Schema, **kwargs: object) -> Schema:
    for component in result["components"]["schemas"].values():
        component["properties"] = {to_camel_case(name): item for name, item in component["properties"].items()}
        if "required" in component:
            component["required"] = [to_camel_case(name) for name in component["required"]]
    for operation in _iterate_operations(result):
        for parameter in operation.get("parameters", []):
            parameter["name"] = to_camel_case(parameter["name"])
    result["paths"] = {
        re.sub(r"\{\w+\}", lambda match: to_camel_case(match[0]), path): item for path, item in result["paths"].items()
    }
    return result


def _iterate_operations(result: Schema) -> Iterator[Schema]:
    for path_item in result["paths"].values():
        yield from path_item.values()
