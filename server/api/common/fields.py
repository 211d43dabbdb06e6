"""Input fields that accept values as people type them and refuse the rest with the allowed values."""

import re
import unicodedata
from datetime import date, datetime, timedelta
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.utils import timezone
from rest_framework import serializers

from core.phones import normalize_phone
from core.text import collapse_whitespace

MIN_YEAR = 1900
MAX_YEAR = 2100
YEAR_RANGE_MESSAGE = f"Enter a year from {MIN_YEAR} to {MAX_YEAR}."


class LineField(serializers.CharField):
    """Text of one line: line breaks and repeated spaces become one space."""

    def to_internal_value(self, data: str) -> str:
        return unicodedata.normalize("NFC", collapse_whitespace(super().to_internal_value(data)))


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(**{"max_length": 254, **kwargs})

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        phone = normalize_phone(super().to_internal_value(data))
        if phone is None:
            raise serializers.ValidationError("Enter 5 to 15 digits, with an optional + at the start.")
        return phone


class CodeField(serializers.CharField):
    """A code in which case, spaces and hyphens make no difference."""

    def to_internal_value(self, data: str) -> str:
        return re.sub(r"[\s\-\u2010-\u2015]", "", super().to_internal_value(data)).upper()


class BoundedIntegerField(serializers.IntegerField):
    def __init__(self, bounds: tuple[int, int], **kwargs: Any) -> None:  # noqa: ANN401
        minimum, maximum = bounds
        message = f"Enter a whole number from {minimum} to {maximum}."
        error_messages = dict.fromkeys(["invalid", "min_value", "max_value"], message)
        super().__init__(min_value=minimum, max_value=maximum, **{"error_messages": error_messages, **kwargs})


class DateField(serializers.DateField):
    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_YEAR <= parsed_date.year <= MAX_YEAR:
            raise serializers.ValidationError(YEAR_RANGE_MESSAGE)
        return parsed_date


class DateOfBirthField(DateField):
    def to_internal_value(self, value: date | str) -> date:
        date_of_birth = super().to_internal_value(value)
        # East of UTC the date can be one day later.
        if date_of_birth > timezone.now().date() + timedelta(days=1):
            raise serializers.ValidationError("A date of birth can’t be in the future.")
        return date_of_birth


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant. One without an offset is refused, since its time zone would be a guess."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Include a UTC offset, as in 2027-01-14T10:15:00-05:00.")
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            raise serializers.ValidationError(YEAR_RANGE_MESSAGE)
        return super().enforce_timezone(value)


class TimeZoneField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        name = super().to_internal_value(data)
        if name not in _get_time_zone_names():
            raise serializers.ValidationError("Choose a time zone from the list.")
        return name


@cache
def _get_time_zone_names() -> set[str]:
    # These two are files of the host's zone database, not IANA zones that a phone knows.
    return available_timezones() - {"localtime", "Factory"}
