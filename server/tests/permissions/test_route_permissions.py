from importlib import import_module
from pathlib import Path

import pytest

from api.urls import urlpatterns
from tests.permissions.table import CALLERS, FOREIGN, Scenario
from tests.support.client import ApiClient
from tests.support.openapi import to_openapi_path

ROUTES = [
    route
    for module_path in sorted(Path(__file__).parent.glob("routes_*.py"))
    for route in import_module(f"tests.permissions.{module_path.stem}").ROUTES
]


def send_request(client, route, arguments):
    path = route.path.format(**arguments)
    if route.method == "GET":
        return client.get(path, arguments.get("query"))
    send = getattr(client, route.method.lower())
    content_type = arguments.get("content_type", "application/json")
    return send(path, arguments.get("body", {}), content_type, query_params=arguments.get("query"))


def test_table_lists_every_route():
    served_routes = {
        (method.upper(), to_openapi_path(str(pattern.pattern)))
        for pattern in urlpatterns
        for method in pattern.callback.view_class.http_method_names
        if hasattr(pattern.callback.view_class, method)
    }

    assert {(route.method, route.path) for route in ROUTES} == served_routes


@pytest.mark.django_db
@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", ROUTES, ids=lambda route: f"{route.method} {route.path}")
def test_route_gives_caller_only_the_expected_access(route, caller):
    scenario = Scenario()
    arguments = route.arrange(scenario)
    client = ApiClient(CALLERS[caller](scenario))

    response = send_request(client, route, arguments)

    assert response.status_code == route.get_expected_status(caller)
    if caller in FOREIGN:
        rows = [scenario.practice, scenario.owner, scenario.service, scenario.optometrist, scenario.patient]
        assert [row for row in rows if str(row.id).encode() in response.getvalue()] == []
