from datetime import UTC, datetime, timedelta

from django.utils import timezone

from demo.practice import Demo
from patients.models import Patient
from practices.models import Optometrist, Service
from scheduling.calendars import load_calendars
from scheduling.intervals import Interval, subtract_intervals
from scheduling.models import Appointment, AppointmentStatus
from scheduling.slots import SLOT_STEP_SECONDS

LOGIN_PATIENT_NAME = "Maya Chen"
CHILD_SERVICE_NAME = "Children’s eye exam"
MAX_CHILD_AGE = 16

# Days from today, clock time, optometrist, service, status, reason.
LOGIN_PATIENT_VISITS = [
    (4, "10:15", "Dr. Amara Okafor", "Comprehensive eye exam", "booked", "Small print is getting harder to read."),
    (88, "14:00", "Dr. Erik Lindqvist", "Dry eye follow-up", "booked", ""),
    (-96, "11:00", "Dr. Erik Lindqvist", "Dry eye consult", "completed", "My eyes burn after a day at the screen."),
    (-297, "09:30", "Dr. Amara Okafor", "Contact lens fitting", "cancelled", ""),
    (-370, "10:00", "Dr. Amara Okafor", "Comprehensive eye exam", "completed", ""),
]

# Days from today -> the chance that a visit starts at an open quarter-hour.
BOOKING_CHANCES = {
    **dict.fromkeys(range(-400, -56, 19), 0.1),
    **{day_offset: 0.24 + day_offset / 400 for day_offset in range(-56, -7)},
    **dict.fromkeys(range(-7, 0), 0.25),
    0: 0.45,
    **dict.fromkeys(range(1, 7), 0.25),
    **dict.fromkeys(range(7, 15), 0.12),
}

REASONS_BY_SERVICE = {
    "Comprehensive eye exam": ["Yearly check-up.", "Road signs look blurry at night.", "Headaches when reading."],
    "Contact lens fitting": ["I’d like to try daily lenses.", "My lenses feel dry by the afternoon."],
    CHILD_SERVICE_NAME: ["The teacher noticed squinting at the board."],
    "Dry eye follow-up": ["Drops help, but evenings are still sore."],
    "Urgent eye visit": ["Red, itchy left eye since yesterday.", "Something blew into my eye."],
}


def load_subject(demo: Demo) -> None:
    Appointment.objects.bulk_create(build_login_patient_visit(demo, *visit) for visit in LOGIN_PATIENT_VISITS)
    Appointment.objects.bulk_create(
        [visit for day_offset, chance in BOOKING_CHANCES.items() for visit in build_day(demo, day_offset, chance)]
    )


def build_login_patient_visit(
    demo: Demo, day_offset: int, clock_time: str, optometrist_name: str, service_name: str, status: str, reason: str
) -> Appointment:
    optometrist = demo.optometrists[optometrist_name]
    minute = int(clock_time[:2]) * 60
    hours = optometrist.weekly_hours.filter(start_minute__lte=minute, end_minute__gt=minute)
    weekdays = set(hours.values_list("weekday", flat=True))
    while status == AppointmentStatus.BOOKED and demo.get_date(day_offset).weekday() not in weekdays:
        day_offset += 1
    patient, service = demo.patients[LOGIN_PATIENT_NAME], demo.services[service_name]
    visit = build_visit(demo, patient, optometrist, service, demo.get_datetime(day_offset, clock_time))
    visit.status, visit.reason = status, reason
    return visit


def build_day(demo: Demo, day_offset: int, chance: float) -> list[Appointment]:
    """Fill part of the day's open time, with at most one visit per patient."""
    optometrists = {optometrist.id: optometrist for optometrist in demo.optometrists.values()}
    patients = [
        patient for name, patient in demo.patients.items() if name != LOGIN_PATIENT_NAME and not patient.archived
    ]
    demo.random.shuffle(patients)
    day_start, day_end = (
        int(demo.get_datetime(offset, "00:00").timestamp()) for offset in [day_offset, day_offset + 1]
    )
    return [
        visit
        for calendar in load_calendars(list(optometrists), (day_start, day_end), demo.practice.zone)
        for interval in subtract_intervals(calendar.working, calendar.booked)
        for visit in fill_interval(demo, optometrists[calendar.optometrist_id], interval, patients, chance)
    ]


def fill_interval(
    demo: Demo, optometrist: Optometrist, interval: Interval, patients: list[Patient], chance: float
) -> list[Appointment]:
    """Each visit takes its patient out of `patients`."""
    visits: list[Appointment] = []
    for start in range(*interval, SLOT_STEP_SECONDS):
        start_at = datetime.fromtimestamp(start, UTC)
        if not patients or (visits and start_at < visits[-1].end_at) or demo.random.random() > chance:
            continue
        service = choose_service(demo, optometrist, patients[-1])
        if start + service.duration_min * 60 <= interval[1]:
            visits.append(build_visit(demo, patients.pop(), optometrist, service, start_at))
    return visits


def choose_service(demo: Demo, optometrist: Optometrist, patient: Patient) -> Service:
    services = [service for service in demo.services.values() if service.id in optometrist.service_ids]
    child_service = demo.services[CHILD_SERVICE_NAME]
    if demo.get_date().year - patient.date_of_birth.year <= MAX_CHILD_AGE:
        return child_service if child_service in services else services[0]
    adult_services = [service for service in services if service != child_service]
    # The first service is the general exam, which is the most common visit.
    return demo.random.choice([services[0], services[0], *adult_services])


def build_visit(
    demo: Demo, patient: Patient, optometrist: Optometrist, service: Service, start_at: datetime
) -> Appointment:
    end_at = start_at + timedelta(minutes=service.duration_min)
    reminder_at = start_at - timedelta(hours=demo.practice.reminder_lead_hours)
    return Appointment(
        practice=demo.practice,
        patient=patient,
        optometrist=optometrist,
        service=service,
        start_at=start_at,
        end_at=end_at,
        status=choose_status(demo, start_at, end_at),
        reason=demo.random.choice(["", *REASONS_BY_SERVICE.get(service.name, [])]),
        reminder_sent_at=reminder_at if reminder_at < timezone.now() else None,
        created_at=min(start_at, timezone.now()) - timedelta(days=10),
    )


def choose_status(demo: Demo, start_at: datetime, end_at: datetime) -> str:
    now = timezone.now()
    [final_status] = demo.random.choices(
        [AppointmentStatus.COMPLETED, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED], [88, 7, 5]
    )
    if end_at <= now:
        return final_status
    return AppointmentStatus.CHECKED_IN if start_at <= now + timedelta(minutes=10) else AppointmentStatus.BOOKED
