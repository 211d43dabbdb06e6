from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from patients.models import Patient


@dataclass
class Recipients:
    push_member_ids: list[UUID] = field(default_factory=list)
    email_addresses: list[str] = field(default_factory=list)


def get_recipients(patient_ids: Iterable[UUID]) -> dict[UUID, Recipients]:
    """Return who hears about each patient now, by their settings. Archived and deleted patients are left out."""
    rows = Patient.objects.filter(id__in=patient_ids, archived=False).values_list(
        "id", "email", "member__id", "member__push_enabled", "member__email_enabled", "member__account__email"
    )
    recipients_by_patient_id = {}
    for patient_id, record_address, member_id, push_enabled, email_enabled, account_address in rows:
        recipients = recipients_by_patient_id[patient_id] = Recipients()
        if push_enabled:
            recipients.push_member_ids.append(member_id)
        address = record_address or account_address
        if address and (member_id is None or email_enabled):
            recipients.email_addresses.append(address)
    return recipients_by_patient_id
