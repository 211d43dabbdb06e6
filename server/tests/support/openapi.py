"""Checks responses against server/openapi.yaml."""

import re
from functools import cache

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator

from core.text import to_camel_case


@cache
def load_document():
    with (settings.BASE_DIR / "openapi.yaml").open() as file:
        return _to_strict_json_schema(yaml.load(file, Loader=yaml.CSafeLoader))


def to_openapi_path(route):
    """Convert the Django route `services/<uuid:service_id>` to `/services/{serviceId}`."""
    return "/" + re.sub(r"<(?:\w+:)?(\w+)>", lambda match: f"{{{to_camel_case(match[1])}}}", route)


def assert_matches_openapi(response):
    is_json = response.get("Content-Type") == "application/json"
    if 400 <= response.status_code < 500:
        _validate(response.json(), {"$ref": "#/components/schemas/Error"})
    elif response.status_code < 300:
        path, method = to_openapi_path(response.resolver_match.route), response.request["REQUEST_METHOD"].lower()
        operation = load_document()["paths"].get(path, {}).get(method)
        assert operation, f"openapi.yaml has no {method} {path}; run `npm run generate:api`"
        declared_response = operation["responses"][str(response.status_code)]
        if is_json:
            _validate(response.json(), declared_response["content"]["application/json"]["schema"])


def _validate(body, schema):
    root_schema = {**schema, "components": load_document()["components"]}
    Draft202012Validator(root_schema, format_checker=Draft202012Validator.FORMAT_CHECKER).validate(body)


def _to_strict_json_schema(node):
    """Translate OpenAPI 3.0's `nullable`, and forbid undeclared properties."""
    if isinstance(node, list):
        return [_to_strict_json_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    schema = {key: _to_strict_json_schema(value) for key, value in node.items()}
    if schema.get("type") == "object" and "properties" in schema:
        schema["additionalProperties"] = False
    return {"anyOf": [schema, {"type": "null"}]} if schema.pop("nullable", False) else schema
