from collections.abc import Mapping
from typing import Any, TypeVar

import psycopg
from django.core.exceptions import ObjectDoesNotExist
from django.db import IntegrityError
from django.db.models import Model, QuerySet

from core.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=Model)


def get_or_raise_not_found(queryset: QuerySet[ModelT], **filters: object) -> ModelT:
    try:
        return queryset.get(**filters)
    except ObjectDoesNotExist:
        raise NotFoundError from None


def save_changes(instance: Model, changes: Mapping[str, Any]) -> None:
    """Write only the fields in `changes`, so that concurrent edits of other fields are kept."""
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
    instance.save(update_fields=changes.keys())


def get_violated_constraint(error: IntegrityError) -> str:
    cause = error.__cause__
    return (cause.diag.constraint_name or "") if isinstance(cause, psycopg.Error) else ""
