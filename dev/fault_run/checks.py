"""Each check compares what the servers hold with what the clients were told, and yields one line per difference."""

import json
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from email import message_from_bytes, policy
from itertools import pairwise
from pathlib import Path

from django.db import connection
from icalendar import Calendar

from fault_run.clients import AppointmentState
from fault_run.seed import PATIENT_SURNAME, Seed
from messaging.models import Message, Push
from scheduling.models import ACTIVE_STATUSES, Appointment
from stack import Stack

# One delivery can be in flight when each of the worker, SMTP and PostgreSQL is killed.
MAX_REPEATED_EMAIL_COUNT = 3

Acknowledged = dict[str, AppointmentState]


@dataclass(frozen=True)
class ReceivedEmail:
    message_id: str
    subject: str
    # From the calendar file, which only a notice has.
    appointment_id: str | None = None
    revision: int = 0


def read_emails(mail_directory: Path) -> list[ReceivedEmail]:
    """Return what the SMTP server accepted, in order of arrival."""
    paths = sorted((mail_directory / "new").iterdir(), key=lambda path: path.stat().st_mtime_ns)
    return [_parse_email(path.read_bytes()) for path in paths]


def find_failures(
    stack: Stack, seed: Seed, acknowledged: Acknowledged, emails: list[ReceivedEmail], counts: Counter[str]
) -> list[str]:
    # This process's own connection did not survive PostgreSQL's restart.
    connection.close()
    failures = [
        *check_writes(seed, acknowledged),
        *check_overlaps(),
        *check_notices(acknowledged, emails),
        *check_repeated_notices(emails),
        *check_reminders(seed, emails),
        *check_logs(stack, seed),
    ]
    if counts["unexpected statuses"]:
        failures.append(f"{counts['unexpected statuses']} responses had a status other than 2xx, 409 and 503")
    if counts["repeated emails"] > MAX_REPEATED_EMAIL_COUNT:
        failures.append(f"{counts['repeated emails']} emails were repeated, over {MAX_REPEATED_EMAIL_COUNT}")
    return failures


def check_writes(seed: Seed, acknowledged: Acknowledged) -> Iterator[str]:
    stored = {
        str(row.id): AppointmentState(
            str(row.patient_id), str(row.optometrist_id), row.start_at, row.status, row.revision
        )
        for row in Appointment.objects.exclude(id__in=seed.due_appointment_ids)
    }
    for key in stored.keys() | acknowledged.keys():
        if stored.get(key) != acknowledged.get(key):
            yield f"appointment {key}: expected {acknowledged.get(key)}, stored {stored.get(key)}"


def check_overlaps() -> Iterator[str]:
    for field_name in ["optometrist_id", "patient_id"]:
        appointments = Appointment.objects.filter(status__in=ACTIVE_STATUSES).order_by(field_name, "start_at")
        for first, second in pairwise(appointments):
            if getattr(first, field_name) == getattr(second, field_name) and second.start_at < first.end_at:
                yield f"appointments {first.id} and {second.id} overlap for one {field_name}"


def check_notices(acknowledged: Acknowledged, emails: list[ReceivedEmail]) -> Iterator[str]:
    """The inbox holds every change. The last email and the push report the last change, which supersedes the rest."""
    message_counts = Counter(map(str, Message.objects.values_list("appointment_id", flat=True)))
    push_ids = set(Push.objects.values_list("notification_id", flat=True))
    emailed_revisions = defaultdict(list)
    for email in emails:
        emailed_revisions[email.appointment_id].append(email.revision)
    for key, state in acknowledged.items():
        revisions = emailed_revisions[key]
        if message_counts[key] != state.revision + 1:
            yield f"appointment {key}: expected {state.revision + 1} inbox messages, found {message_counts[key]}"
        if revisions[-1:] != [state.revision] or revisions != sorted(revisions):
            yield f"appointment {key}: expected emails in order up to revision {state.revision}, received {revisions}"
        if f"notice:{key}:{state.revision}" not in push_ids:
            yield f"appointment {key}: no push for revision {state.revision}"


def check_repeated_notices(emails: list[ReceivedEmail]) -> Iterator[str]:
    """A repeated delivery keeps its Message-ID. A second Message-ID means that the notice was stored twice."""
    distinct_notices = {email for email in emails if email.appointment_id}
    for (key, revision), count in Counter((email.appointment_id, email.revision) for email in distinct_notices).items():
        if count > 1:
            yield f"appointment {key}: revision {revision} was emailed under {count} Message-IDs"


def check_reminders(seed: Seed, emails: list[ReceivedEmail]) -> Iterator[str]:
    actual_counts = {
        "emails": len({email.message_id for email in emails if email.subject == "Appointment reminder"}),
        "pushes": Push.objects.filter(notification_id__startswith="reminder:").count(),
        "timestamps": Appointment.objects.filter(reminder_sent_at__isnull=False).count(),
    }
    for name, count in actual_counts.items():
        if count != len(seed.due_appointment_ids):
            yield f"expected {len(seed.due_appointment_ids)} reminder {name}, found {count}"


def check_logs(stack: Stack, seed: Seed) -> Iterator[str]:
    private_values = [PATIENT_SURNAME, PATIENT_SURNAME.lower(), seed.staff_token]
    private_values += [value for patient in seed.patients for value in (patient.token, patient.patient_id)]
    for name in ["web", "live", "worker", "beat"]:
        log_text = stack.processes[name].log_path.read_text()
        if any(value in log_text for value in private_values):
            yield f"the {name} log holds a patient's name or id, or a token"
        if '"message":"Request failed"' in log_text:
            yield f"the {name} log reports an unhandled exception in a request"
        for line in log_text.splitlines():
            try:
                json.loads(line)
            except ValueError:
                yield f"the {name} log has a line that is not JSON: {line[:200]}"


def _parse_email(content: bytes) -> ReceivedEmail:
    message = message_from_bytes(content, policy=policy.default)
    attachment = next((part for part in message.walk() if part.get_content_type() == "text/calendar"), None)
    if attachment is None:
        return ReceivedEmail(message["Message-ID"], message["Subject"])
    [event] = Calendar.from_ical(attachment.get_content()).events
    appointment_id = str(event["UID"]).partition("@")[0]
    return ReceivedEmail(message["Message-ID"], message["Subject"], appointment_id, event.sequence)
