"""Whom staff call about a patient whose record has no phone number."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import JSONField
from django.db.models.expressions import RawSQL

from members.dependants import get_end_date, has_ended
from practices.models import Practice

# An annotation for a query that joins the patients table, so that a list needs no further query. It is null for a
# patient who has a phone number or no guardian.
GUARDIAN_CONTACT_ROWS = RawSQL(
    """
    CASE WHEN patients_patient.phone = '' THEN (
        SELECT jsonb_agg(jsonb_build_array(
            coalesce(own_record.full_name, guardian.guardian_name),
            coalesce(own_record.phone, guardian.guardian_phone),
            patients_patient.date_of_birth,
            link.approved_on
        ) ORDER BY link.created_at, link.id)
        FROM members_guardianship link
        JOIN members_member guardian ON guardian.id = link.member_id
        LEFT JOIN patients_patient own_record ON own_record.id = guardian.patient_id
        WHERE link.patient_id = patients_patient.id AND own_record.archived IS NOT TRUE
    ) END
    """,
    [],
    output_field=JSONField(),
)


@dataclass(frozen=True)
class GuardianContact:
    name: str
    phone: str


def find_guardian_contact(practice: Practice, rows: list[list[Any]] | None) -> GuardianContact | None:
    """Return the earliest guardian in `rows` (GUARDIAN_CONTACT_ROWS) who has a phone number and a link in effect."""
    for name, phone, birth_text, approval_text in rows or []:
        approved_on = date.fromisoformat(approval_text) if approval_text else None
        ends_on = get_end_date(date.fromisoformat(birth_text), approved_on)
        if phone and not has_ended(ends_on, practice.get_local_date()):
            return GuardianContact(name, phone)
    return None
