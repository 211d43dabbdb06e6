"""A route's valid request from the permission table, and the fields that openapi.yaml declares for it."""

import json
from copy import deepcopy
from dataclasses import dataclass
from functools import cache
from urllib.parse import quote, urlencode

import yaml
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import connection, transaction

from tests.fuzzing.values import build_example
from tests.permissions.table import CALLERS, Scenario
from tests.support.client import ApiClient

JSON_CONTENT_TYPE = "application/json"
CALLER_GROUPS = [["owner", "optometrist", "admin"], ["patient", "care_guardian", "guardian"]]


@dataclass(frozen=True)
class Field:
    # "path", "query" or "body", followed by keys and list indexes.
    location: tuple
    schema: dict
    # The schema of each container on the way to the field.
    parent_schemas: tuple = ()


def list_callers(route):
    """Return one staff member and one patient whom `route` serves or, failing both, anyone whom it serves."""
    served_callers = [caller for caller in CALLERS if route.get_expected_status(caller) < 400]
    callers = [next((caller for caller in group if caller in served_callers), None) for group in CALLER_GROUPS]
    return [caller for caller in callers if caller] or served_callers[:1]


def get_request_content(route):
    return _get_operation(route).get("requestBody", {}).get("content", {})


def list_fields(route):
    fields = [
        Field((parameter["in"], parameter["name"]), _resolve_schema(parameter["schema"]), ({},))
        for parameter in _get_operation(route).get("parameters", [])
    ]
    if json_content := get_request_content(route).get(JSON_CONTENT_TYPE):
        fields += _list_nested_fields(Field(("body",), _resolve_schema(json_content["schema"])))
    return fields


class Target:
    """Sends variations of one valid request, each against the same data."""

    def __init__(self, route, caller):
        scenario = Scenario()
        arguments = dict(route.arrange(scenario))
        self.route = route
        self.client = ApiClient(CALLERS[caller](scenario))
        self.content_type = arguments.pop("content_type", JSON_CONTENT_TYPE)
        body, query = arguments.pop("body", {}), arguments.pop("query", {})
        if self.content_type == JSON_CONTENT_TYPE:
            body = json.loads(json.dumps(body, cls=DjangoJSONEncoder))
        self.valid_request = {"path": arguments, "query": query, "body": body}
        rows = [scenario.patient, scenario.optometrist, scenario.service]
        self.real_ids = [str(row.id) for row in rows]

    def build_request(self, changes, *, keep_body=True):
        """Return the valid request with each `(field, value)` of `changes` set in it."""
        request = deepcopy(self.valid_request if keep_body else {**self.valid_request, "body": {}})
        # Deepest first, since a later change may replace a container.
        for field, value in sorted(changes, key=lambda change: -len(change[0].location)):
            container = request
            for key, schema in zip(field.location[:-1], field.parent_schemas, strict=True):
                if schema and not (container[key] if isinstance(container, list) else container.get(key)):
                    container[key] = build_example(schema)
                container = container[key]
            container[field.location[-1]] = value
        return request

    def send_request(self, request, *, content_type=None, **environ):
        """Return the status, after asserting that it is below 500. `ApiClient` checks the response's schema."""
        path = self.route.path.format(**{name: quote(_encode_value(item)) for name, item in request["path"].items()})
        query = urlencode({name: _encode_value(value) for name, value in request["query"].items()})
        body = request["body"] if isinstance(request["body"], bytes) else json.dumps(request["body"])
        try:
            with transaction.atomic():
                response = self.client.generic(
                    self.route.method, f"{path}?{query}", body, content_type or self.content_type, **environ
                )
                # A commit would check the deferred constraints.
                connection.check_constraints()
                transaction.set_rollback(True)
            assert response.status_code < 500
        except Exception as error:
            error.add_note(f"Request: {path[:200]}?{query[:400]} {body[:600]!r}")
            raise
        return response.status_code


def _encode_value(value):
    return str(value).encode(errors="surrogatepass")


@cache
def _load_document():
    return yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), Loader=yaml.CSafeLoader)


def _get_operation(route):
    return _load_document()["paths"][route.path][route.method.lower()]


def _resolve_schema(schema):
    if "$ref" in schema:
        return _resolve_schema(_load_document()["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if alternatives := schema.get("allOf") or schema.get("oneOf"):
        return _resolve_schema(alternatives[0])
    if "properties" in schema:
        return {**schema, "properties": {name: _resolve_schema(item) for name, item in schema["properties"].items()}}
    return {**schema, "items": _resolve_schema(schema["items"])} if "items" in schema else schema


def _list_nested_fields(parent):
    children = {0: parent.schema["items"]} if "items" in parent.schema else parent.schema.get("properties", {})
    fields = []
    for key, schema in children.items():
        field = Field((*parent.location, key), schema, (*parent.parent_schemas, parent.schema))
        fields += [field, *_list_nested_fields(field)]
    return fields
