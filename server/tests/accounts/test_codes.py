import re
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Account, EmailCode
from core.outbox import send_due_entries
from tests.support.client import ApiClient
from tests.support.factories import AccountFactory

EMAIL = "maya@example.com"
PASSWORD = "clear lens harbor"


@pytest.fixture
def request_code(anonymous_client, smtp_server):
    def request_and_read_code(email=EMAIL):
        anonymous_client.post("/auth/code", {"email": email})
        send_due_entries()
        return re.search(r"\d{8}", smtp_server.messages[-1].get_body("plain").get_content())[0]

    return request_and_read_code


def set_password(code, password=PASSWORD):
    return ApiClient().post("/auth/password", {"email": EMAIL, "code": code, "password": password})


def test_emailed_code_creates_a_signed_in_account(request_code):
    token = set_password(request_code()).json()["token"]

    assert ApiClient(token=token).get("/me").json()["account"]["email"] == EMAIL


def test_email_ignores_case_and_surrounding_spaces(request_code):
    assert set_password(request_code("  Maya@Example.COM ")).status_code == 200


def test_code_may_be_typed_with_spaces(request_code):
    code = request_code()

    assert set_password(f"{code[:4]} {code[4:]}").status_code == 200


def test_code_request_does_not_reveal_whether_an_account_exists(anonymous_client):
    AccountFactory(email=EMAIL)

    responses = [anonymous_client.post("/auth/code", {"email": email}) for email in [EMAIL, "nobody@example.com"]]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


def test_code_works_once(request_code):
    code = request_code()
    set_password(code)

    assert list(set_password(code).json()["fields"]) == ["code"]


def test_code_expires_after_15_minutes(request_code, time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert set_password(code).status_code == 400


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        set_password("WRONG")

    assert set_password(code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(request_code):
    earlier_code = request_code()
    request_code()

    assert set_password(earlier_code).status_code == 400


def test_weak_password_is_refused_without_using_up_the_code(request_code):
    code = request_code()

    assert set_password(code, "password123").json()["fields"] == {"password": "This password is too common."}
    assert set_password(code).status_code == 200


def test_password_reset_ends_every_earlier_session(request_code):
    earlier_client = ApiClient(AccountFactory(email=EMAIL))

    set_password(request_code())

    assert earlier_client.get("/me").status_code == 401


def test_password_is_stored_with_argon2(request_code):
    set_password(request_code())

    assert Account.objects.get().password.startswith("argon2$")


def test_code_is_stored_only_as_a_digest(request_code):
    code = request_code()

    assert code not in str(EmailCode.objects.values().get())


def test_eleventh_code_of_a_day_is_refused_with_retry_after(anonymous_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    responses = [anonymous_client.post("/auth/code", {"email": EMAIL}) for _ in range(11)]

    assert [response.status_code for response in responses] == [202] * 10 + [429]
    assert responses[-1]["Retry-After"] == "86400"
