from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import connection
from django.utils import timezone

from core.database import execute_prepared
from members.dependants import get_end_date, has_ended

# In SQL, because it runs for every push and email, and the ORM takes longer to compile its joins than they take to run.
CONTACTS_SQL = """
    SELECT patient.id, patient.full_name, patient.date_of_birth, patient.email, practice.time_zone,
        member.id, member.push_enabled, member.email_enabled, account.email, own_record.email,
        link.is_guardian, link.can_read_care, link.approved_on
    FROM patients_patient patient
    JOIN practices_practice practice ON practice.id = patient.practice_id
    LEFT JOIN LATERAL (
        SELECT id AS member_id, false AS is_guardian, true AS can_read_care, NULL::date AS approved_on
        FROM members_member WHERE patient_id = patient.id
        UNION ALL
        SELECT member_id, true, can_read_care, approved_on FROM members_guardianship WHERE patient_id = patient.id
    ) link ON true
    LEFT JOIN members_member member ON member.id = link.member_id
    LEFT JOIN accounts_account account ON account.id = member.account_id
    LEFT JOIN patients_patient own_record ON own_record.id = member.patient_id
    WHERE NOT patient.archived
"""
PATIENT_LIST_CONTACTS_SQL = f"{CONTACTS_SQL} AND patient.id = ANY(%s)"
# With an array parameter, PostgreSQL would plan the prepared statement again for every call.
PATIENT_CONTACTS_SQL = f"{CONTACTS_SQL} AND patient.id = %s"


class Contact(NamedTuple):
    """A patient with one of the members linked to them. The member's fields are null if there is none."""

    patient_id: UUID
    patient_name: str
    date_of_birth: date
    patient_address: str
    time_zone: str
    member_id: UUID
    push_enabled: bool | None
    email_enabled: bool | None
    account_address: str | None
    own_record_address: str | None
    is_guardian: bool | None
    can_read_care: bool | None
    approved_on: date | None


@dataclass
class Recipients:
    push_member_ids: list[UUID] = field(default_factory=list)
    email_addresses: list[str] = field(default_factory=list)
    # The patient's name for each member of `push_member_ids` who is their guardian.
    dependant_name_by_member_id: dict[UUID, str] = field(default_factory=dict)


def get_recipients(patient_ids: Iterable[UUID], *, requires_care_access: bool = False) -> dict[UUID, Recipients]:
    """Return who hears about each patient now, by their settings. Archived and deleted patients are left out."""
    contacts_by_patient_id = defaultdict(list)
    with connection.cursor() as cursor:
        cursor.execute(PATIENT_LIST_CONTACTS_SQL, [list(patient_ids)])
        for contact in map(Contact._make, cursor.fetchall()):
            contacts_by_patient_id[contact.patient_id].append(contact)
    return {
        patient_id: _build_recipients(contacts, requires_care_access)
        for patient_id, contacts in contacts_by_patient_id.items()
    }


def get_patient_recipients(patient_id: UUID, *, requires_care_access: bool) -> Recipients:
    """Like `get_recipients` for one patient. An archived or deleted patient has no recipients."""
    contacts = [Contact._make(row) for row in execute_prepared(PATIENT_CONTACTS_SQL, [patient_id])]
    return _build_recipients(contacts, requires_care_access) if contacts else Recipients()


def _build_recipients(contacts: list[Contact], requires_care_access: bool) -> Recipients:
    recipients = Recipients()
    guardians = [contact for contact in contacts if contact.is_guardian]
    own_member = next((contact for contact in contacts if contact.is_guardian is False), None)

    # A guardian's address on the patient's record follows that guardian's access and settings.
    record_address = contacts[0].patient_address
    if any(record_address in (guardian.account_address, guardian.own_record_address) for guardian in guardians):
        record_address = ""
    if own_member:
        _add_member(recipients, own_member, record_address)
    elif record_address:
        recipients.email_addresses.append(record_address)

    for guardian in guardians:
        today = timezone.localdate(timezone=ZoneInfo(guardian.time_zone))
        is_in_effect = not has_ended(get_end_date(guardian.date_of_birth, guardian.approved_on), today)
        if is_in_effect and (guardian.can_read_care or not requires_care_access):
            _add_member(recipients, guardian, guardian.own_record_address)
            recipients.dependant_name_by_member_id[guardian.member_id] = guardian.patient_name
    return recipients


def _add_member(recipients: Recipients, contact: Contact, preferred_address: str | None) -> None:
    if contact.push_enabled:
        recipients.push_member_ids.append(contact.member_id)
    address = preferred_address or contact.account_address
    if contact.email_enabled and address and address not in recipients.email_addresses:
        recipients.email_addresses.append(address)
