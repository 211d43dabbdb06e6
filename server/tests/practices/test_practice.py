import pytest

from tests.support.client import ApiClient
from tests.support.factories import AccountFactory

pytestmark = pytest.mark.django_db

NEW_PRACTICE = {"name": "Bay Optics", "timeZone": "Europe/London"}


def test_creator_becomes_admin_and_owner():
    client = ApiClient(AccountFactory())
    client.post("/practices", NEW_PRACTICE)

    member = client.get("/me").json()["member"]

    assert (member["role"], member["isOwner"]) == ("admin", True)


def test_new_practice_has_the_default_lead_and_cutoff():
    practice = ApiClient(AccountFactory()).post("/practices", NEW_PRACTICE).json()

    assert (practice["reminderLeadHours"], practice["cancelCutoffHours"]) == (24, 12)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "   "),
        ("name", "Bay\0Optics"),
        ("timeZone", "Mars/Olympus"),
        ("phone", "call us"),
        ("reminderLeadHours", 0),
        ("reminderLeadHours", 73),
        ("cancelCutoffHours", -1),
        ("cancelCutoffHours", 73),
    ],
)
def test_invalid_setting_is_refused_by_field_name(owner_client, field_name, value):
    response = owner_client.patch("/practice", {field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_phone_is_stored_as_digits_and_plus(owner_client):
    assert owner_client.patch("/practice", {"phone": "+1 (207) 555-01.42"}).json()["phone"] == "+12075550142"


def test_deleting_an_empty_practice_frees_the_account(owner_client):
    owner_client.delete("/practice")

    assert owner_client.post("/practices", NEW_PRACTICE).status_code == 201
