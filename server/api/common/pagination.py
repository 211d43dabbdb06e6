"""Lists are `{results, next}`. `next` is the value of the `cursor` query parameter for the following page."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Generic

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers

from api.common.serializers import BaseSerializer
from core.database import ModelT
from core.errors import InvalidInputError

PAGE_SIZE = 30


@dataclass(frozen=True)
class Page(Generic[ModelT]):
    results: Iterable[ModelT]
    next: str | None = None


class PageQuerySerializer(BaseSerializer):
    cursor = serializers.CharField(required=False, max_length=1000)


@cache
def build_page_serializer(item_serializer: type[BaseSerializer]) -> type[BaseSerializer]:
    name = item_serializer.__name__.replace("Serializer", "PageSerializer")
    fields = {"results": item_serializer(many=True), "next": serializers.CharField(allow_null=True)}
    return type(name, (BaseSerializer,), fields)


def get_page(queryset: QuerySet[ModelT], *, order_by: str, cursor: str | None) -> Page[ModelT]:
    """Return the rows after `cursor`, ordered by the non-null field `order_by` ("-" for descending) and then by id."""
    field_name = order_by.removeprefix("-")
    is_descending = order_by.startswith("-")
    salt = f"cursor:{queryset.model._meta.label}:{order_by}"
    if cursor:
        value, last_id = _decode_cursor(cursor, salt)
        lookup = "lt" if is_descending else "gt"
        # The inclusive bound alone lets PostgreSQL start its index scan at the cursor.
        queryset = queryset.filter(
            Q(**{f"{field_name}__{lookup}e": value}),
            Q(**{f"{field_name}__{lookup}": value}) | Q(**{f"pk__{lookup}": last_id}),
        )
    rows = list(queryset.order_by(order_by, "-pk" if is_descending else "pk")[: PAGE_SIZE + 1])
    if len(rows) <= PAGE_SIZE:
        return Page(rows)
    last_row = rows[PAGE_SIZE - 1]
    position = [str(getattr(last_row, field_name)), str(last_row.pk)]
    return Page(rows[:PAGE_SIZE], signing.Signer(salt=salt).sign_object(position))


def _decode_cursor(cursor: str, salt: str) -> list[str]:
    try:
        return list(signing.Signer(salt=salt).unsign_object(cursor))
    except signing.BadSignature as error:
        raise InvalidInputError(fields={"cursor": "Use the `next` value of the previous page."}) from error
