from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceToken
from tests.support.client import ApiClient
from tests.support.factories import AccountFactory, AdminFactory, PatientMemberFactory

pytestmark = pytest.mark.django_db

PASSWORD = "clear lens harbor"
NEW_PASSWORD = "bright iris wharf"


@pytest.fixture
def account():
    return AccountFactory(password=PASSWORD)


def sign_in(email, password=PASSWORD, **options):
    return ApiClient().post("/auth/signin", {"email": email, "password": password}, **options)


def test_sign_in_gives_a_token_for_the_account(account):
    token = sign_in(f" {account.email.upper()} ").json()["token"]

    assert ApiClient(token=token).get("/me").json()["account"]["id"] == str(account.id)


def test_wrong_password_and_unknown_email_get_the_same_refusal(account):
    responses = [sign_in(account.email, "wrong password"), sign_in("nobody@example.com")]

    expected = (401, {"code": "sign_in_failed", "message": "Couldn't sign in, try again"})
    assert [(response.status_code, response.json()) for response in responses] == [expected] * 2


def test_sign_in_is_rate_limited_per_email(account, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "password_attempt_per_email": (1, timedelta(minutes=15))}
    sign_in(account.email, "wrong password", REMOTE_ADDR="127.0.0.2")

    assert sign_in(account.email, REMOTE_ADDR="127.0.0.3").status_code == 429


def test_address_limit_ignores_a_forwarded_header_without_a_proxy(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "password_attempt_per_address": (1, timedelta(minutes=15))}
    sign_in("first@example.com", headers={"X-Forwarded-For": "127.0.0.2"})

    assert sign_in("second@example.com", headers={"X-Forwarded-For": "127.0.0.3"}).status_code == 429


def test_rate_limit_ends_with_its_window(account, settings, time_machine):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "password_attempt_per_email": (1, timedelta(minutes=15))}
    sign_in(account.email, "wrong password")
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert sign_in(account.email).status_code == 200


def test_token_is_stored_only_as_a_digest(account):
    client = ApiClient(account)

    assert client.token not in str(DeviceToken.objects.values().get())


def test_session_id_ends_only_that_devices_session(account):
    phone, tablet = ApiClient(account), ApiClient(account)

    ApiClient().post("/auth/revocations", {"sessionId": phone.get("/me").json()["sessionId"]})

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_session_id_cannot_authenticate(account):
    session_id = ApiClient(account).get("/me").json()["sessionId"]

    assert ApiClient(token=session_id).get("/me").status_code == 401


def test_sign_out_ends_only_that_devices_session(account):
    phone, tablet = ApiClient(account), ApiClient(account)

    phone.post("/auth/signout")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


@pytest.mark.parametrize(
    ("member_factory", "idle_day_count", "expected_status"),
    [
        (AdminFactory, 6, 200),
        (AdminFactory, 7, 401),
        (PatientMemberFactory, 119, 200),
        (PatientMemberFactory, 120, 401),
    ],
)
def test_unused_token_expires_by_role(member_factory, idle_day_count, expected_status, time_machine):
    client = ApiClient(member_factory().account)
    time_machine.move_to(timezone.now() + timedelta(days=idle_day_count))

    assert client.get("/me").status_code == expected_status


def test_using_a_token_extends_it(owner_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=6))
    owner_client.get("/me")
    time_machine.move_to(timezone.now() + timedelta(days=6))

    assert owner_client.get("/me").status_code == 200


def test_me_takes_one_query(optometrist_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        optometrist_client.get("/me")


def test_changed_password_signs_in(account):
    ApiClient(account).post("/auth/password/change", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert sign_in(account.email, NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(account):
    phone, tablet = ApiClient(account), ApiClient(account)

    phone.post("/auth/password/change", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_password_change_needs_the_current_password(account):
    body = {"currentPassword": "wrong password", "newPassword": NEW_PASSWORD}

    assert list(ApiClient(account).post("/auth/password/change", body).json()["fields"]) == ["currentPassword"]


@pytest.mark.parametrize(("password", "expected_status"), [(PASSWORD, 204), ("wrong password", 400)])
def test_password_verification(account, password, expected_status):
    assert ApiClient(account).post("/auth/verify", {"password": password}).status_code == expected_status
