from django.db.models import F

from demo.practice import Demo
from scheduling.models import AppointmentStatus


def load_subject(demo: Demo) -> None:
    reminded = demo.practice.appointments.filter(status=AppointmentStatus.BOOKED, reminder_sent_at__isnull=False)
    visit_ids = list(reminded.order_by("start_at").values_list("id", flat=True))
    reminded.exclude(id__in=visit_ids[::3]).update(confirmed_at=F("reminder_sent_at"))
