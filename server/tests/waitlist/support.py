from datetime import UTC, datetime, timedelta

from core.outbox import send_due_entries
from tests.booking.support import MONDAY, Clinic
from waitlist.tasks import offer_openings

# A Friday at 10:00 in the practice time zone, three days before the Monday on which times open.
NOW = datetime(2027, 6, 11, 14, tzinfo=UTC)
FRIDAY, SATURDAY = "2027-06-11", "2027-06-12"


class WaitlistClinic(Clinic):
    def __init__(self, clock, push_sender):
        super().__init__()
        self.clock = clock
        self.push_sender = push_sender
        self.visit_count = 0

    def add_waiting_patient(self, **body):
        """Return a patient, with their `visit` in July, who has joined after all earlier ones."""
        patient = self.add_patient()
        self.visit_count += 1
        patient.visit = self.add_appointment("10:00", date=f"2027-07-{self.visit_count:02}", patient=patient.record)
        patient.entry_id = self.join_waitlist(patient, appointmentId=patient.visit.id, **body).json()["id"]
        return patient

    def add_unbooked_patient(self, **body):
        patient = self.add_patient()
        patient.entry_id = self.join_waitlist(patient, **{"serviceId": self.service.id, **body}).json()["id"]
        return patient

    def join_waitlist(self, patient, **body):
        self.clock.shift(timedelta(seconds=1))
        return patient.post("/waitlist", body)

    def cancel_visit_at(self, clock_time, *, date=MONDAY, **values):
        self.clock.shift(timedelta(seconds=1))
        self.change_appointment(
            self.add_appointment(clock_time, date=date, **values), client=self.staff, status="cancelled"
        )

    def run_job(self):
        offer_openings()
        send_due_entries()

    def open_time(self, clock_time="10:00", **options):
        self.cancel_visit_at(clock_time, **options)
        self.run_job()

    def count_pushes(self, *patients):
        pushes = [push for push in self.push_sender.pushes if "offerId" in push.data]
        return [sum(push.member_id == patient.member.id for push in pushes) for patient in patients]

    def list_offered_times(self, patient):
        starts = [datetime.fromisoformat(offer["startAt"]) for offer in list_offers(patient) if offer["isOpen"]]
        return [f"{start.astimezone(self.practice.zone):%a %H:%M}" for start in starts]


def list_entries(client):
    return client.get("/waitlist").json()["results"]


def list_offers(patient):
    return [offer for entry in list_entries(patient) for offer in entry["offers"]]


def accept_offer(patient, offer):
    return patient.post(f"/waitlist/offers/{offer['id']}/acceptance")
