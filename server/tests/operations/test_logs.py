import io
import json
import logging
import uuid
import warnings

import pytest
from celery import shared_task
from django.db import connection, transaction

from api.services import ServiceListView
from config.logs import JsonFormatter
from tests.support.live import open_live_socket

PATIENT_NAME = "Zofia Wrzesniewska"


class LogOutput(io.StringIO):
    def find_entry(self, message):
        return next(entry for entry in map(json.loads, self.getvalue().splitlines()) if entry["message"] == message)


@pytest.fixture
def log_output():
    handler = logging.StreamHandler(LogOutput())
    handler.setFormatter(JsonFormatter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


@shared_task
def raise_value_error(value):
    raise ValueError(value)


def test_request_is_logged_with_the_id_in_its_response(owner_client, log_output):
    response = owner_client.get("/me")

    entry = log_output.find_entry("Request finished")
    assert entry["requestId"] == response["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/me", 200)


def test_proxy_request_id_is_kept(owner_client):
    request_id = uuid.uuid4().hex

    assert owner_client.get("/me", headers={"X-Request-ID": request_id})["X-Request-ID"] == request_id


def test_request_id_that_is_not_a_uuid_is_replaced(owner_client):
    assert owner_client.get("/me", headers={"X-Request-ID": PATIENT_NAME})["X-Request-ID"] != PATIENT_NAME


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.get("/patients", {"q": "Zofia"}),
        lambda client: client.post("/patients", {"fullName": "Zofia", "dateOfBirth": "Zofia"}),
        lambda client: client.get("/unsubscribe/Zofia"),
        lambda client: client.get("/Zofia"),
        lambda client: client.get("/me", headers={"Host": "Zofia"}),
    ],
    ids=["query", "body", "path token", "unknown path", "host"],
)
def test_request_values_and_token_are_not_logged(owner_client, log_output, send_request):
    send_request(owner_client)

    assert log_output.find_entry("Request finished")
    assert "zofia" not in log_output.getvalue().lower()
    assert owner_client.token not in log_output.getvalue()


def test_server_error_is_logged_with_its_stack_and_without_database_values(owner_client, log_output, monkeypatch):
    def run_invalid_query(view, request):
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SELECT %s::integer", [PATIENT_NAME])

    monkeypatch.setattr(ServiceListView, "get", run_invalid_query)
    owner_client.raise_request_exception = False

    response = owner_client.get("/services")

    entry = log_output.find_entry("Request failed")
    assert (response.status_code, response["X-Request-ID"]) == (500, entry["requestId"])
    assert [error["type"] for error in entry["exceptions"]] == [
        "django.db.utils.DataError",
        "psycopg.errors.InvalidTextRepresentation",
    ]
    assert entry["exceptions"][1]["sqlState"] == "22P02"
    assert any(frame.endswith("run_invalid_query") for frame in entry["exceptions"][0]["stack"])
    assert PATIENT_NAME not in log_output.getvalue()


@pytest.mark.django_db
def test_failed_task_is_logged_with_the_request_id_and_without_its_arguments(log_output):
    raise_value_error.apply(args=[PATIENT_NAME], task_id="task-id")

    assert log_output.find_entry("Task failed")["requestId"] == "task-id"
    assert log_output.find_entry("Task finished")["state"] == "FAILURE"
    assert PATIENT_NAME not in log_output.getvalue()


@pytest.mark.django_db(transaction=True)
async def test_websocket_is_logged_with_an_id_and_without_its_token(owner_client, log_output):
    async with open_live_socket(owner_client.token):
        pass

    assert log_output.find_entry("WebSocket closed")["requestId"]
    assert owner_client.token not in log_output.getvalue()


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["Error handling request %s", "/patients?q=Zofia"], "Error handling request [redacted]"),
        (["Retry %(count)d: %(error)r", {"count": 2, "error": OSError("Zofia")}], "Retry 2: 'OSError'"),
        (["Invalid request line: 'GET /patients?q=Zofia'"], "Invalid request line"),
        (["Task exception was never retrieved\nfuture: Zofia"], "Task exception was never retrieved"),
        ([warnings.formatwarning("Zofia", UserWarning, "reader.py", 7)], "reader.py:7"),
        ([ValueError("Zofia")], "ValueError"),
    ],
)
def test_library_message_loses_the_values_that_it_quotes(log_output, arguments, expected_message):
    logging.getLogger("some_library").warning(*arguments)

    assert json.loads(log_output.getvalue())["message"] == expected_message
