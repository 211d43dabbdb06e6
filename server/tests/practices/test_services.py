import pytest
from django.db import IntegrityError

from tests.support.factories import ServiceFactory


@pytest.mark.parametrize("duration_min", [7, 5, 12, 185, "half an hour"])
def test_acceptance_check_2_invalid_duration_is_refused_with_the_allowed_range(owner_client, duration_min):
    response = owner_client.post("/services", {"name": "Eye exam", "durationMin": duration_min})

    assert response.json()["fields"] == {"durationMin": "Enter 10–180 minutes, in steps of 5."}


@pytest.mark.parametrize("duration_min", [10, 180])
def test_duration_limits_are_inclusive(owner_client, duration_min):
    assert owner_client.post("/services", {"name": "Eye exam", "durationMin": duration_min}).status_code == 201


def test_database_rejects_a_duration_off_the_step(practice):
    with pytest.raises(IntegrityError, match="service_duration_range"):
        ServiceFactory(practice=practice, duration_min=12)


def test_update_changes_only_the_given_fields(practice, owner_client):
    service = ServiceFactory(practice=practice, name="Eye exam", active=False)

    body = owner_client.patch(f"/services/{service.id}", {"durationMin": 45}).json()

    assert body == {"id": str(service.id), "name": "Eye exam", "durationMin": 45, "active": False}


def test_patients_get_only_active_services(practice, patient_client):
    ServiceFactory(practice=practice, name="Eye exam")
    ServiceFactory(practice=practice, name="Retired", active=False)

    assert [service["name"] for service in patient_client.get("/services").json()["results"]] == ["Eye exam"]
