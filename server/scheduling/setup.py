from dataclasses import dataclass
from uuid import UUID

from members.invites import filter_pending
from members.models import Role
from practices.models import Practice


@dataclass(frozen=True)
class SetupProgress:
    has_service: bool
    optometrist_id: UUID | None
    is_bookable: bool
    has_invited_patient: bool
    has_patients: bool


def get_setup_progress(practice: Practice) -> SetupProgress:
    service_ids = list(practice.services.filter(active=True).values_list("id", flat=True))
    bookable_optometrists = practice.optometrists.filter(
        active=True, service_ids__overlap=service_ids, weekly_hours__isnull=False
    )
    # first() orders by an index. With exists(), PostgreSQL can scan the rows of all other practices before these.
    return SetupProgress(
        has_service=bool(service_ids),
        optometrist_id=practice.optometrists.filter(active=True).values_list("id", flat=True).first(),
        is_bookable=bookable_optometrists.exists(),
        has_invited_patient=practice.members.filter(role=Role.PATIENT).values("id").first() is not None
        or filter_pending(practice.invites.filter(role=Role.PATIENT)).exists(),
        has_patients=practice.patients.order_by("date_of_birth").values("date_of_birth").first() is not None,
    )
