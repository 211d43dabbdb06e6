"""Exact counts of a practice's patients by category, in a time that does not depend on how many it has.

Triggers log each change to a patient, their account, their guardians or their invitation. An update classifies the
logged patients again and adds the difference to the totals. A change that commits meanwhile has its own log row.
"""

from collections import Counter
from enum import StrEnum
from typing import Any

from django.db import connection, transaction
from django.db.models import Exists, OuterRef

from core.database import save_changes
from members.dependants import ADULT_AGE
from practices.models import Practice
from reports.models import PatientChange, PatientCounts


class Category(StrEnum):
    """The values that ADD_PATIENTS_SQL stores. A patient can have several."""

    # As in `messaging.broadcasts.get_contactable_patients`.
    CONTACTABLE = "contactable"
    # Contactable, with an account of their own or a guardianship in effect.
    HAS_APP_ACCESS = "has_app_access"
    # As in `imports.invitations.get_invitable_patients`, and without an invitation.
    UNINVITED = "uninvited"
    INVITATION_REQUESTED = "invitation_requested"
    INVITATION_SENT = "invitation_sent"


# These are in SQL, because an import changes up to 100,000 patients just before the admin reads the counts.
EXPIRED_IDS_SQL = """
    SELECT patient_id FROM reports_countedpatient WHERE practice_id = %(practice_id)s AND expires_on <= %(today)s
"""
CURRENT_COUNTS_SQL = f"""
    SELECT practice_id, count_by_category FROM reports_patientcounts
    WHERE practice_id = %(practice_id)s
        AND NOT EXISTS (SELECT FROM reports_patientchange WHERE practice_id = %(practice_id)s)
        AND NOT EXISTS ({EXPIRED_IDS_SQL})
"""
# As text, the ids return to PostgreSQL without being parsed.
TAKE_CHANGED_IDS_SQL = f"""
    WITH changes AS (DELETE FROM reports_patientchange WHERE practice_id = %(practice_id)s RETURNING patient_id)
    SELECT ARRAY(SELECT patient_id FROM changes UNION {EXPIRED_IDS_SQL})::text
"""
REMOVE_PATIENTS_SQL = """
    WITH removed AS (DELETE FROM reports_countedpatient WHERE patient_id = ANY(%(ids)s::uuid[]) RETURNING categories)
    SELECT category, count(*) FROM removed, unnest(categories) category GROUP BY category
"""
# `guardians` applies `members.dependants.get_end_date` to each guardianship.
ADD_PATIENTS_SQL = """
    WITH guardians AS (
        SELECT
            patient_id,
            bool_or(approved_on >= adulthood_date OR adulthood_date > %(today)s) AS is_in_effect,
            min(adulthood_date) FILTER (WHERE adulthood_date > %(today)s) AS expires_on
        FROM members_guardianship JOIN patients_patient patient ON patient.id = patient_id,
        LATERAL (
            SELECT (date_trunc('month', date_of_birth::timestamp) + make_interval(years => %(adult_age)s))::date
                + extract(day FROM date_of_birth)::int - 1 AS adulthood_date
        ) adulthood
        WHERE patient_id = ANY(%(ids)s::uuid[])
        GROUP BY patient_id
    ), added AS (
        INSERT INTO reports_countedpatient (patient_id, practice_id, expires_on, categories)
        SELECT patient.id, patient.practice_id, guardians.expires_on, array_remove(ARRAY[
            CASE WHEN NOT archived THEN 'contactable' END,
            CASE WHEN NOT archived AND (member.id IS NOT NULL OR guardians.is_in_effect) THEN 'has_app_access' END,
            CASE WHEN NOT archived AND email <> '' AND num_nonnulls(member.id, guardians.patient_id, invitation.id) = 0
                THEN 'uninvited' END,
            CASE invitation.status WHEN 'requested' THEN 'invitation_requested' WHEN 'sent' THEN 'invitation_sent' END
        ], NULL)
        FROM patients_patient patient
        LEFT JOIN members_member member ON member.patient_id = patient.id
        LEFT JOIN guardians ON guardians.patient_id = patient.id
        LEFT JOIN imports_invitation invitation ON invitation.patient_id = patient.id
        WHERE patient.id = ANY(%(ids)s::uuid[])
        RETURNING categories
    )
    SELECT category, count(*) FROM added, unnest(categories) category GROUP BY category
"""


def get_patient_counts(practice: Practice) -> Counter[str]:
    """Return the current counts. The periodic update leaves few changes for this call to apply."""
    rows = list(PatientCounts.objects.raw(CURRENT_COUNTS_SQL, _build_parameters(practice)))
    return Counter(rows[0].count_by_category) if rows else update_patient_counts(practice)


def update_changed_practices() -> None:
    for practice in Practice.objects.filter(Exists(PatientChange.objects.filter(practice=OuterRef("id")))):
        update_patient_counts(practice)


@transaction.atomic
def update_patient_counts(practice: Practice) -> Counter[str]:
    counts, _ = PatientCounts.objects.select_for_update().get_or_create(practice=practice)
    totals = Counter(counts.count_by_category)
    parameters = _build_parameters(practice)
    with connection.cursor() as cursor:
        cursor.execute(TAKE_CHANGED_IDS_SQL, parameters)
        [parameters["ids"]] = cursor.fetchone()
        cursor.execute(REMOVE_PATIENTS_SQL, parameters)
        totals.subtract(dict(cursor.fetchall()))
        cursor.execute(ADD_PATIENTS_SQL, parameters)
        totals.update(dict(cursor.fetchall()))
    save_changes(counts, {"count_by_category": totals})
    return totals


def _build_parameters(practice: Practice) -> dict[str, Any]:
    return {"practice_id": practice.id, "today": practice.get_local_date(), "adult_age": ADULT_AGE}
