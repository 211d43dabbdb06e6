"""Whether a listed offer is still open."""

from itertools import product

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.database import save_changes
from scheduling.slots import Visit
from tests.support.factories import OptometristFactory
from tests.waitlist.support import list_entries, list_offers


def test_offer_closes_when_its_optometrist_stops_offering_the_service(clinic):
    patient = clinic.add_unbooked_patient()
    clinic.open_time()

    clinic.practice.optometrists.update(service_ids=[])

    assert [offer["isOpen"] for offer in list_offers(patient)] == [False]


@pytest.mark.parametrize("is_service_active", [True, False])
@pytest.mark.parametrize("is_move", [True, False])
def test_qualification_of_one_optometrist_agrees_with_the_query(clinic, is_move, is_service_active):
    appointment = clinic.add_appointment("10:00")
    save_changes(appointment.optometrist, {"service_ids": []})
    save_changes(clinic.service, {"active": is_service_active})
    for is_active, service_ids in product([True, False], [[clinic.service.id], []]):
        OptometristFactory(practice=clinic.practice, active=is_active, service_ids=service_ids)
    visit = Visit(clinic.add_patient().member, clinic.service, appointment if is_move else None)

    qualified = set(filter(visit.is_qualified, clinic.practice.optometrists.all()))

    assert qualified == set(visit.get_qualified_optometrists(None))


def test_query_count_of_the_list_does_not_grow_with_the_offers(clinic):
    query_counts = []
    for clock_time in ["10:00", "14:00"]:
        clinic.add_waiting_patient()
        clinic.add_unbooked_patient()
        clinic.open_time(clock_time)
        with CaptureQueriesContext(connection) as queries:
            list_entries(clinic.staff)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
