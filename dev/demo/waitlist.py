from demo.practice import Demo
from scheduling.models import AppointmentStatus
from waitlist.models import WaitlistEntry

BOOKED_ENTRY_COUNT = 4


def load_subject(demo: Demo) -> None:
    # The latest visits, which include one of the patient login.
    visits = demo.practice.appointments.filter(status=AppointmentStatus.BOOKED).order_by("-start_at")
    WaitlistEntry.objects.bulk_create(
        WaitlistEntry(
            practice=demo.practice,
            patient_id=visit.patient_id,
            service_id=visit.service_id,
            optometrist_id=None if index % 2 else visit.optometrist_id,
            appointment=visit,
            created_at=demo.get_datetime(-2 * index - 1, "11:00"),
        )
        for index, visit in enumerate(visits[:BOOKED_ENTRY_COUNT])
    )
    WaitlistEntry.objects.create(
        practice=demo.practice, patient=demo.patients["Owen Brady"], service=demo.services["Contact lens fitting"]
    )
