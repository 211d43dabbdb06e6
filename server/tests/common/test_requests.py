import pytest
from django.utils import timezone

from api.common.pagination import PAGE_SIZE
from members.invites import INVITE_LIFETIME
from tests.support.factories import InviteFactory


@pytest.mark.parametrize(
    "content", ["{", "[]", '"text"', '{"name":' + "[" * 1000 + "]" * 1000 + "}"], ids=["cut", "list", "text", "deep"]
)
def test_body_that_is_not_a_usable_json_object_is_refused(owner_client, content):
    assert owner_client.post("/services", content).status_code == 400


def test_oversized_body_is_refused(owner_client, settings):
    response = owner_client.post("/services", {"name": "x" * settings.MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_unknown_route_gets_the_error_shape(owner_client):
    assert owner_client.get("/services/not-a-uuid").json()["code"] == "not_found"


def test_unsupported_method_is_refused(owner_client):
    assert owner_client.put("/services", {}).status_code == 405


def test_responses_forbid_http_caching(owner_client):
    assert owner_client.get("/me")["Cache-Control"] == "no-store"


def test_pages_return_each_row_once_when_sort_values_tie(practice, owner_client):
    expires_at = timezone.now() + INVITE_LIFETIME
    invites = InviteFactory.create_batch(PAGE_SIZE + 5, practice=practice, expires_at=expires_at)

    first_page = owner_client.get("/invites").json()
    last_page = owner_client.get("/invites", {"cursor": first_page["next"]}).json()

    codes = [invite["code"] for invite in first_page["results"] + last_page["results"]]
    assert sorted(codes) == sorted(invite.code for invite in invites)
    assert last_page["next"] is None


def test_altered_cursor_is_refused(owner_client):
    assert list(owner_client.get("/invites", {"cursor": "altered"}).json()["fields"]) == ["cursor"]


def test_health_reports_database_and_redis(anonymous_client):
    assert anonymous_client.get("/health").json() == {"database": True, "redis": True}
