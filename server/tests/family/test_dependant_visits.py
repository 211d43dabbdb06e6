"""What a guardian without care access can do with a dependant's visits, and what they learn from them."""

from datetime import timedelta

import pytest
from django.utils import timezone

from core.database import save_changes
from tests.scheduling.factories import AppointmentFactory

pytestmark = pytest.mark.django_db

REASON = "Flashes since starting sertraline"


@pytest.fixture
def visit(practice, child):
    start_at = timezone.now().replace(microsecond=0) + timedelta(hours=20)
    return AppointmentFactory(practice=practice, patient=child, start_at=start_at, reason=REASON)


def list_reasons(client, visit):
    """Return the reason as each route that responds with an appointment gives it."""
    appointments = [
        *client.get("/appointments", {"patientId": visit.patient_id}).json()["results"],
        client.get(f"/appointments/{visit.id}").json(),
        client.put(f"/appointments/{visit.id}/confirmation", {"startAt": visit.start_at}).json(),
    ]
    return [appointment["reason"] for appointment in appointments]


@pytest.mark.parametrize(("can_read_care", "expected_reason"), [(False, ""), (True, REASON)])
def test_reason_that_someone_else_wrote_needs_care_access(
    patient_client, guardianship, visit, can_read_care, expected_reason
):
    save_changes(guardianship, {"can_read_care": can_read_care})

    assert list_reasons(patient_client, visit) == [expected_reason] * 3


def test_guardian_reads_the_reason_that_they_wrote(patient_member, patient_client, visit):
    save_changes(visit, {"created_by": patient_member})

    assert list_reasons(patient_client, visit) == [REASON] * 3


def test_staff_see_a_guardians_confirmation(owner_client, patient_client, visit):
    patient_client.put(f"/appointments/{visit.id}/confirmation", {"startAt": visit.start_at})

    assert owner_client.get(f"/appointments/{visit.id}").json()["confirmedAt"] is not None
