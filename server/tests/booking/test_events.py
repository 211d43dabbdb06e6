import pytest
from channels.db import database_sync_to_async

from tests.booking.support import Clinic
from tests.support.live import open_live_socket, receive_event

pytestmark = pytest.mark.django_db(transaction=True)

MARKER_SERVICE = {"name": "Marker", "durationMin": 30}

CHANGES = {
    "book": lambda clinic, appointment: clinic.book_appointment("11:00"),
    "move": lambda clinic, appointment: clinic.move_appointment(appointment, "11:00"),
    "cancel": lambda clinic, appointment: clinic.change_appointment(
        appointment, client=clinic.staff, status="cancelled"
    ),
}


@pytest.fixture
def appointment(clinic):
    return clinic.add_own_appointment("09:00")


@pytest.fixture
def other_patient(clinic):
    return clinic.add_patient()


@pytest.fixture
def other_clinic(db):
    return Clinic()


async def collect_resources(socket, clinic):
    """Return what `socket` has been told so far. Events keep their order, so a later one marks the end."""
    await database_sync_to_async(clinic.staff.post)("/services", MARKER_SERVICE)
    resources = set()
    while (event := await receive_event(socket))["resources"] != ["services"]:
        assert event.keys() == {"type", "resources"}
        resources.update(event["resources"])
    return resources


@pytest.mark.parametrize("change", CHANGES)
async def test_change_reaches_only_those_who_may_read_it(clinic, appointment, other_patient, other_clinic, change):
    async with (
        open_live_socket(clinic.patient.token) as patient_socket,
        open_live_socket(clinic.staff.token) as staff_socket,
        open_live_socket(other_patient.token) as other_patient_socket,
        open_live_socket(other_clinic.staff.token) as other_clinic_socket,
    ):
        await database_sync_to_async(CHANGES[change])(clinic, appointment)

        assert await collect_resources(patient_socket, clinic) >= {"appointments", "slots"}
        assert await collect_resources(staff_socket, clinic) >= {"appointments", "slots"}
        assert await collect_resources(other_patient_socket, clinic) == {"slots"}
        assert await collect_resources(other_clinic_socket, other_clinic) == set()


async def test_refused_booking_publishes_nothing(clinic):
    async with open_live_socket(clinic.staff.token) as socket:
        await database_sync_to_async(clinic.book_appointment)("08:00")

        assert await collect_resources(socket, clinic) == set()
