from datetime import UTC, date, datetime

import pytest

from tests.care.factories import PlanFactory
from tests.care.support import list_results
from tests.scheduling.factories import AppointmentFactory


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 14, 15, tzinfo=UTC))


@pytest.mark.parametrize(
    ("follow_up_date", "start_at", "status", "expected_match"),
    [
        ("2027-04-08", "2027-04-08T18:00Z", "booked", True),
        ("2027-04-08", "2027-03-25T18:00Z", "booked", True),
        ("2027-04-08", "2027-03-25T02:00Z", "booked", False),
        ("2027-04-08", "2027-06-07T18:00Z", "booked", True),
        ("2027-04-08", "2027-06-08T18:00Z", "booked", False),
        ("2027-04-08", "2027-04-08T18:00Z", "cancelled", False),
        ("2027-01-21", "2027-01-14T14:30Z", "checked_in", False),
        ("2027-01-05", "2027-01-05T18:00Z", "completed", True),
        ("2027-01-05", "2027-01-05T18:00Z", "no_show", False),
        ("2026-06-01", "2027-01-20T18:00Z", "booked", True),
    ],
)
def test_visit_counts_as_the_follow_up_by_its_date(
    patient_client, practice, patient, follow_up_date, start_at, status, expected_match
):
    PlanFactory(patient=patient, content__follow_up_date=follow_up_date)
    AppointmentFactory(practice=practice, patient=patient, start_at=datetime.fromisoformat(start_at), status=status)

    [plan] = list_results(patient_client, "/plans")

    assert (plan["followUp"]["visit"] is not None) == expected_match


@pytest.mark.parametrize(("follow_up_date", "expected"), [(date(2027, 4, 14), None), (date(2027, 4, 15), "2027-01-15")])
def test_booking_opens_90_days_before_the_follow_up(patient_client, patient, follow_up_date, expected):
    PlanFactory(patient=patient, content__follow_up_date=follow_up_date)

    assert list_results(patient_client, "/plans")[0]["followUp"]["bookingOpensOn"] == expected
