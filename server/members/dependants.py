"""When a guardianship is in effect, and the patients for whom it lets a member act."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import JSONField
from django.db.models.expressions import RawSQL

from members.models import Member

ADULT_AGE = 18

# An annotation for a query that includes the members table. Authentication selects it, so that neither an access
# check nor GET /me needs a query of its own.
GUARDIANSHIP_ROWS = RawSQL(
    """
    SELECT coalesce(jsonb_agg(jsonb_build_array(
        link.id, patient.id, patient.full_name, patient.date_of_birth, link.can_read_care, link.approved_on
    ) ORDER BY link.created_at, link.id), '[]')
    FROM members_guardianship link JOIN patients_patient patient ON patient.id = link.patient_id
    WHERE link.member_id = members_member.id
    """,
    [],
    output_field=JSONField(),
)


@dataclass(frozen=True)
class Dependant:
    guardianship_id: UUID
    patient_id: UUID
    full_name: str
    date_of_birth: date
    can_read_care: bool
    ends_on: date | None


def get_adulthood_date(date_of_birth: date) -> date:
    """Return the 18th birthday, which for 29 February is 1 March."""
    year = date_of_birth.year + ADULT_AGE
    return date(year, 3, 1) if (date_of_birth.month, date_of_birth.day) == (2, 29) else date_of_birth.replace(year=year)


def get_end_date(date_of_birth: date, approved_on: date | None) -> date | None:
    """Return the first date without access, or None if staff approved the link for the patient as an adult.

    It is never stored, so a corrected date of birth applies at once.
    """
    adulthood_date = get_adulthood_date(date_of_birth)
    return None if approved_on and approved_on >= adulthood_date else adulthood_date


def has_ended(ends_on: date | None, today: date) -> bool:
    return ends_on is not None and ends_on <= today


def get_dependants(member: Member) -> list[Dependant]:
    """Return the dependants whose guardianship is in effect today in the practice time zone, oldest link first."""
    rows = member.guardianship_rows
    if rows is None:
        rows = Member.objects.filter(id=member.id).values_list(GUARDIANSHIP_ROWS, flat=True).first() or []
    dependants = []
    for guardianship_id, patient_id, full_name, birth_text, can_read_care, approval_text in rows:
        date_of_birth = date.fromisoformat(birth_text)
        ends_on = get_end_date(date_of_birth, date.fromisoformat(approval_text) if approval_text else None)
        if not has_ended(ends_on, member.practice.get_local_date()):
            dependants.append(
                Dependant(UUID(guardianship_id), UUID(patient_id), full_name, date_of_birth, can_read_care, ends_on)
            )
    return dependants
