"""Which changes open a time, and whom it suits."""

from datetime import timedelta

from scheduling.models import Opening
from tests.booking.support import MONDAY, TUESDAY
from tests.scheduling.factories import TimeOffFactory
from tests.support.factories import ServiceFactory
from tests.waitlist.support import FRIDAY, list_offers


def add_time_off(clinic):
    start_at, end_at = clinic.get_instant("13:00"), clinic.get_instant("16:00")
    time_off = TimeOffFactory(optometrist=clinic.optometrist, start_at=start_at, end_at=end_at)
    return f"/optometrists/{clinic.optometrist.id}/time-off/{time_off.id}"


def save_daily_hours(clinic, end):
    weekly_hours = [{"weekday": weekday, "start": "09:00", "end": end} for weekday in range(7)]
    clinic.staff.put(f"/optometrists/{clinic.optometrist.id}/hours", {"weeklyHours": weekly_hours})


def test_cancellation_opens_its_time(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time("10:00")

    assert clinic.list_offered_times(patient) == ["Mon 10:00"]


def test_move_opens_the_time_that_it_leaves(clinic):
    patient = clinic.add_waiting_patient()

    clinic.move_appointment(clinic.add_own_appointment("11:00"), "15:00")
    clinic.run_job()

    assert clinic.list_offered_times(patient) == ["Mon 11:00"]


def test_removed_time_off_opens_its_first_time(clinic):
    patient = clinic.add_waiting_patient()

    clinic.staff.delete(add_time_off(clinic))
    clinic.run_job()

    assert clinic.list_offered_times(patient) == ["Mon 13:00"]


def test_shortened_time_off_opens_the_difference(clinic):
    patient = clinic.add_waiting_patient()

    clinic.staff.patch(add_time_off(clinic), {"endAt": clinic.get_instant("15:00")})
    clinic.run_job()

    assert clinic.list_offered_times(patient) == ["Mon 15:00"]


def test_new_hours_give_one_offer_for_all_their_weeks(clinic, clock):
    patient = clinic.add_waiting_patient()

    save_daily_hours(clinic, "18:00")
    clinic.run_job()
    clock.shift(timedelta(hours=1))
    clinic.run_job()

    assert clinic.list_offered_times(patient) == ["Fri 17:00"]


def test_unchanged_hours_open_nothing(clinic):
    save_daily_hours(clinic, "17:00")

    assert not Opening.objects.exists()


def test_deleting_a_patient_opens_their_visit(clinic):
    patient = clinic.add_waiting_patient()
    record = clinic.add_appointment("10:00").patient

    clinic.staff.post(f"/patients/{record.id}/deletion", {"confirmedName": record.full_name})
    clinic.run_job()

    assert clinic.list_offered_times(patient) == ["Mon 10:00"]


def test_time_after_the_patients_visit_is_not_offered(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time(date="2027-07-20")

    assert clinic.count_pushes(patient) == [0]


def test_time_inside_the_lead_time_is_not_offered(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time("10:30", date=FRIDAY)

    assert clinic.count_pushes(patient) == [0]


def test_time_inside_the_cutoff_is_offered_with_a_warning(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time("15:00", date=FRIDAY)

    assert [offer["isInsideCutoff"] for offer in list_offers(patient)] == [True]


def test_another_optometrists_time_suits_only_those_who_accept_any(clinic):
    patients = [clinic.add_waiting_patient(optometristId=clinic.optometrist.id), clinic.add_waiting_patient()]

    clinic.open_time(optometrist=clinic.add_optometrist())

    assert clinic.count_pushes(*patients) == [0, 1]


def test_optometrist_must_offer_the_service(clinic):
    patient = clinic.add_waiting_patient()

    clinic.open_time(optometrist=clinic.add_optometrist(service_ids=[]))

    assert clinic.count_pushes(patient) == [0]


def test_visit_must_fit_into_the_opening(clinic):
    long_service = ServiceFactory(practice=clinic.practice, duration_min=60)
    clinic.optometrist.service_ids.append(long_service.id)
    clinic.optometrist.save()
    patients = [clinic.add_unbooked_patient(serviceId=long_service.id), clinic.add_unbooked_patient()]
    clinic.add_appointment("09:30")

    clinic.open_time("09:00")

    assert clinic.count_pushes(*patients) == [0, 1]


def test_time_that_overlaps_another_visit_of_the_patient_is_not_offered(clinic):
    patient = clinic.add_waiting_patient()
    clinic.add_appointment("09:30", duration_min=90, patient=patient.record, optometrist=clinic.add_optometrist())

    clinic.open_time("10:00")

    assert clinic.count_pushes(patient) == [0]


def test_time_before_from_date_is_not_offered(clinic):
    patient = clinic.add_unbooked_patient(fromDate=TUESDAY)

    clinic.open_time(date=MONDAY)
    clinic.open_time(date=TUESDAY)

    assert clinic.list_offered_times(patient) == ["Tue 10:00"]


def test_patient_is_not_offered_the_time_that_they_left(clinic):
    patient = clinic.add_waiting_patient()

    clinic.move_appointment(patient.visit, "10:00", date="2027-07-20", client=patient)
    clinic.run_job()

    assert clinic.count_pushes(patient) == [0]


def test_time_that_opened_before_the_patient_joined_is_not_offered(clinic):
    clinic.cancel_visit_at("10:00")
    patient = clinic.add_waiting_patient()

    clinic.run_job()

    assert clinic.count_pushes(patient) == [0]
