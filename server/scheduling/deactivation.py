from django.db import transaction

from core.errors import ConflictError
from practices.models import Optometrist
from practices.services import update_optometrist
from scheduling.locks import lock_optometrists
from scheduling.selectors import filter_upcoming


@transaction.atomic
def deactivate_optometrist(*, optometrist: Optometrist) -> None:
    """A booking takes the same lock and then needs an active optometrist, so only one of the two can succeed."""
    lock_optometrists(Optometrist.objects.filter(id=optometrist.id))
    if filter_upcoming(optometrist.appointments.all()).exists():
        message = f"{optometrist.display_name} still has upcoming visits. Reassign or cancel them first."
        raise ConflictError(message, code="has_upcoming_appointments")
    update_optometrist(optometrist=optometrist, changes={"active": False})
