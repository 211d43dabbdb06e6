"""Bulk invites. A worker marks the patients, then creates their codes and emails in batches."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import connection, transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from core.delivery import ChannelSender
from core.emails import EMAIL_CHANNEL
from core.events import get_staff_group, publish_change
from core.models import OutboxEntry, Priority
from core.outbox import enqueue_entries, get_pending_entries
from imports.models import Invitation, InvitationStatus
from members.invites import INVITE_LIFETIME, filter_pending, generate_invite_code
from members.models import Guardianship, Invite, Member, Role
from messaging.broadcasts import get_contactable_patients
from messaging.notifications import EmailContent, Notification, NotificationHandler, notify_patients
from patients.models import Patient
from practices.models import Practice

INVITATION_CHANNEL = "invitation"
INVITATION_HANDLER = "invitation"
BATCH_SIZE = 500
# Long enough for 200,000 emails to pass the default quota.
QUEUE_LIFETIME = timedelta(days=120)

# The ORM has no INSERT ... SELECT, and loading every patient would be slow.
REQUEST_SQL = """
    INSERT INTO imports_invitation (practice_id, patient_id, status)
    SELECT %s, id, %s FROM ({patient_query}) AS patients ORDER BY id
    ON CONFLICT DO NOTHING
"""


def get_invitable_patients(practice_id: UUID) -> QuerySet[Patient]:
    """A patient whom a guardian looks after is left out: the guardian's account already covers them."""
    patients = get_contactable_patients(practice_id).exclude(email="")
    return _exclude_patients_of(_exclude_patients_of(patients, Member), Guardianship)


def get_unstarted_requests(practice: Practice) -> QuerySet[OutboxEntry]:
    return get_pending_entries(INVITATION_CHANNEL).filter(payload={"practice_id": str(practice.id), "is_first": True})


def get_queued_emails(practice: Practice) -> QuerySet[OutboxEntry]:
    return get_pending_entries(EMAIL_CHANNEL).filter(handler=INVITATION_HANDLER, patient__practice=practice)


@transaction.atomic
def request_invitations(*, practice: Practice) -> None:
    _enqueue_batch(practice.id, is_first=True)
    publish_change([get_staff_group(practice.id)], ["invitations"])


@transaction.atomic
def cancel_invitations(*, practice: Practice) -> None:
    """Revoke the unused codes and stop the waiting emails. Only the latter's patients can be included again."""
    # These two wait for a batch in progress, whose invites the later statements then see.
    get_unstarted_requests(practice).delete()
    practice.invitations.filter(status=InvitationStatus.REQUESTED).delete()
    get_queued_emails(practice).delete()
    filter_pending(practice.invites.filter(invitation__isnull=False)).update(revoked=True)
    practice.invitations.exclude(status=InvitationStatus.SENT).delete()
    publish_change([get_staff_group(practice.id)], ["invitations"])


class InvitationBatchSender(ChannelSender):
    def send(self, entry: OutboxEntry) -> None:
        practice = Practice.objects.get(id=entry.payload["practice_id"])
        if entry.payload["is_first"]:
            _mark_invitable_patients(practice)
        requested = practice.invitations.filter(status=InvitationStatus.REQUESTED)
        invitations = list(requested.select_related("patient").select_for_update(of=["self"])[:BATCH_SIZE])
        invites, notifications = [], []
        for invitation in invitations:
            invite = _build_invite(invitation.patient)
            invitation.invite, invitation.status = invite, InvitationStatus.QUEUED
            invites.append(invite)
            notifications.append(_build_notification(practice, invitation.patient, invite))
        # A code that is already taken fails the batch, which the outbox retries with new codes.
        Invite.objects.bulk_create(invites)
        Invitation.objects.bulk_update(invitations, ["invite", "status"])
        notify_patients(notifications)
        if len(invitations) == BATCH_SIZE:
            _enqueue_batch(practice.id)


class InvitationHandler(NotificationHandler):
    """Starts a code's lifetime when its email is sent, however long the quota has delayed it."""

    def is_current(self) -> bool:
        invites = filter_pending(self.get_invites()).filter(patient__member__isnull=True)
        return invites.exists() and super().is_current()

    def record_success(self) -> None:
        super().record_success()
        self.get_invites().update(expires_at=timezone.now() + INVITE_LIFETIME)
        Invitation.objects.filter(invite_id=self.context["invite_id"]).update(status=InvitationStatus.SENT)

    def get_invites(self) -> QuerySet[Invite]:
        return Invite.objects.filter(id=self.context["invite_id"])


def _exclude_patients_of(patients: QuerySet[Patient], model: type[Member | Guardianship]) -> QuerySet[Patient]:
    """PostgreSQL plans this as one anti-join. With an `isnull` lookup, it probes an index for every patient."""
    return patients.filter(~Exists(model.objects.filter(patient=OuterRef("id"))))


def _mark_invitable_patients(practice: Practice) -> None:
    patient_query, parameters = get_invitable_patients(practice.id).values("id").query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(
            REQUEST_SQL.format(patient_query=patient_query),
            [practice.id, InvitationStatus.REQUESTED.value, *parameters],
        )


def _enqueue_batch(practice_id: UUID, *, is_first: bool = False) -> None:
    entry = OutboxEntry(
        channel=INVITATION_CHANNEL,
        payload={"practice_id": str(practice_id), "is_first": is_first},
        deduplication_key=str(uuid4()),
        expires_at=timezone.now() + QUEUE_LIFETIME,
    )
    enqueue_entries([entry])


def _build_invite(patient: Patient) -> Invite:
    return Invite(
        practice_id=patient.practice_id,
        patient=patient,
        role=Role.PATIENT,
        code=generate_invite_code(),
        expires_at=timezone.now() + QUEUE_LIFETIME,
    )


def _build_notification(practice: Practice, patient: Patient, invite: Invite) -> Notification:
    email = EmailContent(
        subject=f"Join {practice.name} on Fovea",
        highlight=f"{invite.code[:4]}-{invite.code[4:]}",
        paragraphs=[
            # A family can share an address, so the email says whose code it holds.
            f"This is the invite code for {patient.full_name}. "
            f"{practice.name} now uses the Fovea app for appointments, reminders and messages.",
            "1. Install Fovea from the App Store or Google Play.",
            "2. Open it and choose “Create an account”.",
            "3. Enter this code, then the patient’s date of birth.",
            f"The code works once, for {INVITE_LIFETIME.days} days. After that, ask the practice for a new one.",
        ],
        allows_unsubscribe=True,
    )
    return Notification(
        practice=practice,
        patient_id=patient.id,
        key=f"invite:{invite.id}",
        expires_at=invite.expires_at,
        priority=Priority.BULK,
        email=email,
        handler=INVITATION_HANDLER,
        context={"invite_id": str(invite.id)},
    )
