from datetime import datetime, timedelta

from tests.scheduling.factories import AppointmentFactory, create_hours
from tests.support.client import ApiClient
from tests.support.factories import (
    AdminFactory,
    OptometristFactory,
    PatientMemberFactory,
    PracticeFactory,
    ServiceFactory,
)

MONDAY = "2027-06-14"
TUESDAY = "2027-06-15"


class PatientClient(ApiClient):
    def __init__(self, practice):
        self.member = PatientMemberFactory(practice=practice)
        self.record = self.member.patient
        super().__init__(self.member.account)


class Clinic:
    """A practice with one service, one optometrist, and a signed-in admin and patient."""

    def __init__(self, *, hours=("09:00-17:00",), weekdays=range(7), duration_min=30, **practice_values):
        self.practice = PracticeFactory(**practice_values)
        self.service = ServiceFactory(practice=self.practice, duration_min=duration_min)
        self.optometrist = self.add_optometrist(hours=hours, weekdays=weekdays)
        self.admin = AdminFactory(practice=self.practice)
        self.staff = ApiClient(self.admin.account)
        self.patient = self.add_patient()

    def add_optometrist(self, *, hours=("09:00-17:00",), weekdays=range(7), **values):
        optometrist = OptometristFactory(practice=self.practice, **{"service_ids": [self.service.id], **values})
        create_hours(optometrist, *hours, weekdays=weekdays)
        return optometrist

    def add_patient(self):
        return PatientClient(self.practice)

    def add_appointment(self, clock_time, *, date=MONDAY, duration_min=None, **values):
        """Insert an appointment directly. It is a new patient's unless `patient` is given."""
        start_at = self.get_instant(clock_time, date)
        end_at = start_at + timedelta(minutes=duration_min or self.service.duration_min)
        values = {"optometrist": self.optometrist, "service": self.service, **values}
        return AppointmentFactory(practice=self.practice, start_at=start_at, end_at=end_at, **values)

    def add_own_appointment(self, clock_time, **values):
        return self.add_appointment(clock_time, patient=self.patient.record, **values)

    def get_instant(self, clock_time, date=MONDAY):
        return datetime.fromisoformat(f"{date}T{clock_time}").replace(tzinfo=self.practice.zone)

    def get_clock_time(self, instant):
        return datetime.fromisoformat(instant).astimezone(self.practice.zone).strftime("%H:%M")

    def list_slots(self, date=MONDAY, *, client=None, **query):
        response = (client or self.patient).get("/slots", {"serviceId": self.service.id, "date": date, **query})
        return response.json()["slots"]

    def list_times(self, date=MONDAY, **options):
        return [self.get_clock_time(slot["startAt"]) for slot in self.list_slots(date, **options)]

    def book_appointment(self, clock_time, *, date=MONDAY, client=None, **body):
        start_at = self.get_instant(clock_time, date)
        body = {"serviceId": self.service.id, "optometristId": self.optometrist.id, "startAt": start_at, **body}
        return (client or self.patient).post("/appointments", body)

    def book_as_staff(self, clock_time, **options):
        return self.book_appointment(clock_time, client=self.staff, **{"patientId": self.patient.record.id, **options})

    def move_appointment(self, appointment, clock_time, *, date=MONDAY, client=None, **body):
        return self.change_appointment(appointment, client=client, startAt=self.get_instant(clock_time, date), **body)

    def change_appointment(self, appointment, *, client=None, **body):
        return (client or self.patient).patch(f"/appointments/{appointment.id}", body)


def get_refusal(response):
    return response.status_code, response.json().get("code")
