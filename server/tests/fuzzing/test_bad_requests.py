"""No request gets a 500 or a response that differs from openapi.yaml. `Target.send_request` asserts both."""

from contextlib import closing
from unittest.mock import Mock

import pytest
from channels.testing import HttpCommunicator
from django.conf import settings as django_settings
from hypothesis import given, settings
from hypothesis import strategies as st

from config import asgi, wsgi
from tests.fuzzing.targets import JSON_CONTENT_TYPE, Target, get_request_content, list_callers, list_fields
from tests.fuzzing.values import WRONG_TYPES, build_value_strategy, list_edge_values
from tests.permissions.test_route_permissions import ROUTES
from tests.support.uploads import BOUNDARY, MULTIPART_CONTENT_TYPE, encode_upload

pytestmark = pytest.mark.django_db

MALFORMED_JSON_BODIES = [
    b"{",
    b"null",
    b"[]",
    b"\xff\xfe{\x00}\x00",
    b'{"id": 1e999}',
    b'{"id": ' + b"9" * 5000 + b"}",
    b'{"a":' * 1000 + b"1" + b"}" * 1000,
    b"[" * 100_000,
]
PART_START = f"--{BOUNDARY}\r\nContent-Disposition: form-data; ".encode()
PART_END = f"\r\n--{BOUNDARY}--\r\n".encode()
MALFORMED_MULTIPART_BODIES = [
    b"no boundary",
    PART_START,
    PART_START + b'name="file"\r\n\r\nnot a file' + PART_END,
    PART_START + b'name="file"; filename="a"\r\nContent-Transfer-Encoding: base64\r\n\r\n\xff=' + PART_END,
    PART_START + b"name=\"file\"; filename*=unknown''%ff\r\n\r\ncontent" + PART_END,
    PART_START + b"x" * 100_000 + b"\r\n\r\n" + PART_END,
    (PART_START + b'name="file"; filename="a"\r\n\r\ncontent\r\n') * 2 + PART_END,
    (PART_START + b'name="field"\r\n\r\n\r\n') * 2000 + PART_END,
    encode_upload(b"", "empty.csv"),
]
BAD_CODEC_PARAMETERS = ["charset=rot13", "name*=unknown''%ff"]
UNREADABLE_FILES = [b"\x00" * 100, b"\xff\xd8\xff\xe0", b"PK\x03\x04", b"\xed\xa0\x80,\x00\n1,2"]


def parametrize_targets(is_applicable):
    cases = [(route, caller) for route in ROUTES if is_applicable(route) for caller in list_callers(route)]
    ids = [f"{route.method} {route.path} as {caller}" for route, caller in cases]
    return pytest.mark.parametrize(("route", "caller"), cases, ids=ids)


def accepts_upload(route):
    return "multipart/form-data" in get_request_content(route)


@pytest.fixture
def target(route, caller, settings):
    # Argon2 is slow by design, and the account routes hash a password in most requests.
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher", *settings.PASSWORD_HASHERS]
    return Target(route, caller)


@parametrize_targets(list_fields)
def test_edge_value_in_any_one_field_is_handled(target, route, caller):
    assert target.send_request(target.valid_request) == route.get_expected_status(caller)

    for field in list_fields(route):
        is_in_body = field.location[0] == "body"
        for value in list_edge_values(field.schema, target.real_ids) + (WRONG_TYPES if is_in_body else [""]):
            status = target.send_request(target.build_request([(field, value)]))
            # The valid body may hold a field that excludes this one.
            if status == 400 and is_in_body and route.method == "PATCH":
                target.send_request(target.build_request([(field, value)], keep_body=False))


@parametrize_targets(lambda route: any(field.location[0] != "path" for field in list_fields(route)))
def test_generated_values_in_several_fields_are_handled(target, route):
    changes = [
        st.tuples(st.just(field), build_value_strategy(field.schema, target.real_ids))
        for field in list_fields(route)
        if field.location[0] != "path"
    ]

    @settings(max_examples=15)
    @given(st.lists(st.one_of(changes), min_size=1, max_size=3, unique_by=lambda change: change[0].location))
    def send_changed_request(changes):
        target.send_request(target.build_request(changes))

    send_changed_request()


@parametrize_targets(lambda route: JSON_CONTENT_TYPE in get_request_content(route))
def test_unreadable_json_body_is_refused(target):
    def send_body(body, **options):
        return target.send_request({**target.valid_request, "body": body}, **options)

    assert {send_body(body) for body in MALFORMED_JSON_BODIES} == {400}
    assert send_body(b" " * django_settings.MAX_JSON_BODY_BYTES + b"{}") == 413
    assert send_body(b"{}", content_type="text/plain") == 415
    assert send_body(b"a=1", content_type="application/x-www-form-urlencoded") == 415


def test_chunked_patch_is_refused_instead_of_read_as_empty(patient_client):
    environ = {"HTTP_TRANSFER_ENCODING": "chunked", "CONTENT_LENGTH": ""}

    response = patient_client.generic("PATCH", "/me", '{"pushEnabled": false}', JSON_CONTENT_TYPE, **environ)

    assert response.status_code == 400
    assert "Content-Length" in response.json()["message"]


@parametrize_targets(accepts_upload)
def test_malformed_upload_is_refused(target):
    def send_body(body, **options):
        return target.send_request({**target.valid_request, "body": body}, **options)

    valid_body = target.valid_request["body"]
    assert {send_body(body, content_type=MULTIPART_CONTENT_TYPE) for body in MALFORMED_MULTIPART_BODIES} == {400}
    assert send_body(valid_body[: len(valid_body) // 2]) == 400
    assert send_body(valid_body, content_type="multipart/form-data") == 400
    assert send_body(valid_body, CONTENT_LENGTH=str(2**40)) == 413


@parametrize_targets(accepts_upload)
def test_unreadable_file_with_any_name_is_handled(target):
    for content in UNREADABLE_FILES:
        for file_name in ["a.csv", "a.xlsx", "../a\x00.jpg", "é" * 300]:
            request = {**target.valid_request, "body": encode_upload(content, file_name)}
            target.send_request(request, content_type=MULTIPART_CONTENT_TYPE)


@pytest.mark.parametrize(
    "environ",
    [
        {"HTTP_AUTHORIZATION": "Bearer \xff\x00"},
        {"HTTP_AUTHORIZATION": "Bearer"},
        {"HTTP_AUTHORIZATION": "Bearer a b"},
        {"HTTP_HOST": "[\xff"},
        {"QUERY_STRING": "&".join(["a=1"] * 2000)},
        {"CONTENT_LENGTH": "-1"},
        {"CONTENT_LENGTH": "²"},
        {"CONTENT_TYPE": "\xff;;="},
    ],
    ids=lambda environ: ascii(environ)[:60],
)
def test_malformed_header_is_refused(owner_client, environ):
    response = owner_client.generic("POST", "/services?a=%41", "{}", JSON_CONTENT_TYPE, **environ)

    assert 400 <= response.status_code < 500


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("parameter", BAD_CODEC_PARAMETERS)
def test_wsgi_ignores_a_content_type_parameter_with_a_bad_codec(rf, parameter):
    # The test client would bypass the WSGI application.
    environ = rf.post("/auth/code?a=%41", {"email": "maya@example.com"}, JSON_CONTENT_TYPE).environ

    with closing(wsgi.application({**environ, "CONTENT_TYPE": f"application/json; {parameter}"}, Mock())) as response:
        assert response.status_code == 202


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("parameter", BAD_CODEC_PARAMETERS)
async def test_asgi_ignores_a_content_type_parameter_with_a_bad_codec(parameter):
    headers = [(b"host", b"testserver"), (b"content-type", f"application/json; {parameter}".encode())]
    communicator = HttpCommunicator(asgi.application, "GET", "/me?a=%41", headers=headers)

    response = await communicator.get_response(timeout=30)
    await communicator.wait(timeout=30)

    assert response["status"] == 401
