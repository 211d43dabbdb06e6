"""The readings of a date as people write it. Nothing here chooses between two of them."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum

from dateutil import parser

MAX_DATE_LENGTH = 50
# dateutil silently swaps a day and month that do not fit the order it was given, so this form bypasses it.
YEAR_LAST_PATTERN = re.compile(
    r"([0-9]{1,2})[./\- ]+([0-9]{1,2})[./\- ]+([0-9]{4}|[0-9]{2})\.?(?:,? \d\d?:[\d:. apmAPM]+)?"
)
# No month is 19 or 20, so this never matches a year-first date such as 19840327.
COMPACT_YEAR_LAST_PATTERN = re.compile(r"([0-9]{2})([0-9]{2})((?:19|20)[0-9]{2})")
YEAR_FIRST_OR_MONTH_NAME_PATTERN = re.compile(r"^[0-9]{4}[./\- ]|^[0-9]{8}$|[A-Za-z]{3}")
ISO_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
# dateutil takes a missing part from its default, which two different defaults reveal.
PARSER_DEFAULTS = [datetime.combine(date(1904, 1, 1), time()), datetime.combine(date(1908, 3, 2), time())]


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


@dataclass(frozen=True, slots=True)
class DateReadings:
    """The date in each order, or None where that order gives no date. Without `has_century` the year is 20YY."""

    day_first: date | None = None
    month_first: date | None = None
    has_century: bool = True

    def get_date(self, order: str) -> date | None:
        return self.day_first if order == DateOrder.DAY_FIRST else self.month_first

    def fits_both_centuries(self, today: date) -> bool:
        return not self.has_century and any(value and value <= today for value in (self.day_first, self.month_first))

    @property
    def any_date(self) -> date | None:
        return self.day_first or self.month_first

    @property
    def is_ambiguous(self) -> bool:
        return bool(self.day_first and self.month_first) and self.day_first != self.month_first

    @property
    def implied_order(self) -> DateOrder | None:
        if bool(self.day_first) == bool(self.month_first):
            return None
        return DateOrder.DAY_FIRST if self.day_first else DateOrder.MONTH_FIRST


def parse_date_readings(text: str) -> DateReadings:
    if match := YEAR_LAST_PATTERN.fullmatch(text) or COMPACT_YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = map(int, match.groups())
        has_century = len(match[3]) == 4
        year += 0 if has_century else 2000
        return DateReadings(_build_date(year, second, first), _build_date(year, first, second), has_century)
    if len(text) <= MAX_DATE_LENGTH and YEAR_FIRST_OR_MONTH_NAME_PATTERN.search(text):
        with suppress(ValueError, OverflowError):
            return _parse_unambiguous_date(text)
    return DateReadings()


def _parse_unambiguous_date(text: str) -> DateReadings:
    if ISO_PATTERN.fullmatch(text):
        # Fifty times faster than dateutil, for the most common form.
        iso_date = date.fromisoformat(text)
        return DateReadings(iso_date, iso_date)
    is_year_first = text[:4].isdigit()
    parsed_date, other_date = (
        parser.parse(text, default=default, dayfirst=dayfirst and not is_year_first, ignoretz=True).date()
        for default, dayfirst in zip(PARSER_DEFAULTS, [False, True], strict=True)
    )
    if parsed_date != other_date:
        return DateReadings()
    has_century = f"{parsed_date.year:04}" in text
    if not has_century:
        parsed_date = parsed_date.replace(year=2000 + parsed_date.year % 100)
    return DateReadings(parsed_date, parsed_date, has_century)


def _build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
