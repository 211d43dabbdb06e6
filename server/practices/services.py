from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from core.database import save_changes
from core.errors import ConflictError, NotFoundError
from core.events import get_practice_group, publish_change
from practices.models import Optometrist, Practice, Service

# Both lists are returned in one page, and the slot search reads every optometrist.
MAX_SERVICE_COUNT = 100
MAX_OPTOMETRIST_COUNT = 100


@transaction.atomic
def update_practice(*, practice: Practice, changes: Mapping[str, Any]) -> Practice:
    save_changes(practice, changes)
    publish_change([get_practice_group(practice.id)], ["me", "practice", "slots", "appointments"])
    return practice


@transaction.atomic
def create_service(*, practice: Practice, values: Mapping[str, Any]) -> Service:
    if practice.services.count() >= MAX_SERVICE_COUNT:
        raise ConflictError(f"A practice can have up to {MAX_SERVICE_COUNT} services.", code="limit_reached")
    service = practice.services.create(**values)
    publish_change([get_practice_group(practice.id)], ["services"])
    return service


@transaction.atomic
def update_service(*, service: Service, changes: Mapping[str, Any]) -> Service:
    save_changes(service, changes)
    publish_change([get_practice_group(service.practice_id)], ["services", "slots"])
    return service


@transaction.atomic
def create_optometrist(*, practice: Practice, values: Mapping[str, Any]) -> Optometrist:
    if practice.optometrists.count() >= MAX_OPTOMETRIST_COUNT:
        raise ConflictError(f"A practice can have up to {MAX_OPTOMETRIST_COUNT} optometrists.", code="limit_reached")
    _check_service_ids(practice.id, values.get("service_ids", []))
    optometrist = practice.optometrists.create(**values)
    publish_change([get_practice_group(practice.id)], ["optometrists"])
    return optometrist


@transaction.atomic
def update_optometrist(*, optometrist: Optometrist, changes: Mapping[str, Any]) -> Optometrist:
    _check_service_ids(optometrist.practice_id, changes.get("service_ids", []))
    save_changes(optometrist, changes)
    publish_change([get_practice_group(optometrist.practice_id)], ["optometrists", "slots"])
    return optometrist


def _check_service_ids(practice_id: UUID, service_ids: list[UUID]) -> None:
    if Service.objects.filter(practice_id=practice_id, id__in=service_ids).count() != len(set(service_ids)):
        raise NotFoundError
