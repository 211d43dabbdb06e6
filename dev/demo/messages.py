from django.utils import timezone

from demo.practice import Demo
from messaging.models import Message, MessageKind, MessageRead
from scheduling.models import AppointmentStatus
from scheduling.notices import SUBJECTS, summarize_change

# Days ago, recipient (None for everyone), subject, body, and whether the recipient, or Maya, has read it.
MESSAGES = [
    (
        1,
        "Maya Chen",
        "Your new glasses are ready",
        "Hello Maya,\n\nYour glasses arrived this morning. Come by any weekday between 9 and 5, and allow ten minutes "
        "so that we can adjust the fit.\n\nSee you soon,\nThe front desk",
        False,
    ),
    (
        3,
        None,
        "Parking during the roadworks",
        "Chandlers Row is closed to cars for the next three weeks. Please use the garage on Fore Street: we’ll "
        "validate your ticket at the desk. The step-free entrance stays open.",
        False,
    ),
    (8, "Tomás Herrera", "Your insurance card", "Please bring your new insurance card to your next visit.", False),
    (
        21,
        None,
        "Bring sunglasses to your exam",
        "If your pupils are dilated, light will feel bright and close work will be blurry for a few hours. Bring "
        "sunglasses, and arrange a ride home if you can.",
        True,
    ),
    (64, "Maya Chen", "Your receipt", "We’ve left the itemised receipt for your insurer at the front desk.", True),
]


def load_subject(demo: Demo) -> None:
    """Writes the rows directly, because the services would also queue pushes and emails."""
    admin, maya = demo.members["admin"], demo.patients["Maya Chen"]
    patient_count = sum(not patient.archived for patient in demo.patients.values())
    for days_ago, recipient_name, subject, body, is_read in MESSAGES:
        message = Message.objects.create(
            practice=demo.practice,
            patient=demo.patients[recipient_name] if recipient_name else None,
            sender=admin,
            sender_name=admin.display_name,
            subject=subject,
            body=body,
            sent_at=demo.get_datetime(-days_ago, "11:20"),
            recipient_count=1 if recipient_name else patient_count,
            read_count=int(is_read),
        )
        if is_read:
            MessageRead.objects.create(message=message, patient=maya, read_at=message.sent_at)

    upcoming_appointments = maya.appointments.filter(status=AppointmentStatus.BOOKED, start_at__gt=timezone.now())
    for index, appointment in enumerate(upcoming_appointments.order_by("start_at")):
        notice = Message.objects.create(
            practice=demo.practice,
            patient=maya,
            kind=MessageKind.BOOKED,
            subject=SUBJECTS[MessageKind.BOOKED],
            body=summarize_change(appointment, MessageKind.BOOKED),
            appointment_id=appointment.id,
            sent_at=demo.get_datetime(-5 - 30 * index, "18:05"),
            read_count=1,
        )
        MessageRead.objects.create(message=notice, patient=maya, read_at=notice.sent_at)
