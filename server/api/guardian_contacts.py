from dataclasses import asdict
from typing import Any

from rest_framework import serializers

from api.common.serializers import BaseSerializer
from members.guardian_contacts import find_guardian_contact
from practices.models import Practice


class GuardianContactSerializer(BaseSerializer):
    """A guardian to call, for a patient whose record has no phone number. Only staff get it."""

    name = serializers.CharField()
    phone = serializers.CharField()


def format_guardian_contact(practice: Practice, rows: list[list[Any]] | None) -> dict[str, str] | None:
    contact = find_guardian_contact(practice, rows)
    return asdict(contact) if contact else None
