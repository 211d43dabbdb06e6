from contextlib import suppress

from django.db import transaction

from core.errors import ConflictError, DomainError
from members.models import Member
from practices.models import Optometrist
from practices.services import update_optometrist
from scheduling.booking import move_appointment
from scheduling.day_schedule import CandidateState, get_reassignment_candidates
from scheduling.locks import lock_optometrists
from scheduling.selectors import filter_upcoming

# Keeps one request well inside the app's timeout.
REASSIGNMENT_BATCH_SIZE = 50


@transaction.atomic
def deactivate_optometrist(*, optometrist: Optometrist) -> None:
    """A booking takes the same lock and then needs an active optometrist, so only one of the two can succeed."""
    lock_optometrists(Optometrist.objects.filter(id=optometrist.id))
    if filter_upcoming(optometrist.appointments.all()).exists():
        message = f"{optometrist.display_name} still has upcoming visits. Reassign or cancel them first."
        raise ConflictError(message, code="has_upcoming_appointments")
    update_optometrist(optometrist=optometrist, changes={"active": False})


def reassign_upcoming_visits(*, actor: Member, optometrist: Optometrist) -> int:
    """Give up to REASSIGNMENT_BATCH_SIZE visits to a colleague who is free at the same time. Return their count.

    Each move is a transaction of its own, since one transaction could not keep the lock order across patients.
    """
    reassigned_count = 0
    visits = filter_upcoming(optometrist.appointments.select_related("service")).order_by("start_at")
    for visit in visits:
        candidates = get_reassignment_candidates(actor, visit)
        if colleague := next((candidate for candidate, state in candidates if state == CandidateState.FREE), None):
            # A visit that loses a race stays in the upcoming list, like one for which nobody is free.
            with suppress(DomainError):
                move_appointment(actor=actor, appointment_id=visit.id, optometrist_id=colleague.id)
                reassigned_count += 1
        if reassigned_count == REASSIGNMENT_BATCH_SIZE:
            break
    return reassigned_count
