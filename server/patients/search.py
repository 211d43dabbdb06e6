"""Patient search: by the start of each word of the name, in any order, and by date of birth."""

import re
import time
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from itertools import product
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from core.text import split_normalized_words
from patients.models import Patient, SearchWord

MONTH_NAME = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
# Matched against normalized words, in which every separator has become a space.
DATE_PATTERN = re.compile(
    rf"\b(?:\d{{1,4}} \d{{1,2}} \d{{1,4}}|\d{{8}}|\d{{1,2}} {MONTH_NAME} \d{{2,4}}|{MONTH_NAME} \d{{1,2}} \d{{2,4}})\b"
)
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")
DATE_FORMATS = ["%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%b %d %Y", "%Y%m%d", "%d%m%Y", "%m%d%Y"]
# Roughly from the most to the least common in names. The order affects speed and sorting, not what is found.
INITIALS_BY_FREQUENCY = "mjscarbdhlwktgpenfvoyizqux0123456789"


@dataclass(frozen=True)
class SearchQuery:
    prefixes: list[str]
    # None when the text holds no date; empty when it holds an impossible one.
    dates_of_birth: set[date] | None


def parse_search_query(text: str) -> SearchQuery:
    normalized_text = ORDINAL_SUFFIX_PATTERN.sub("", " ".join(split_normalized_words(text)))
    match = DATE_PATTERN.search(normalized_text)
    if match is None:
        return SearchQuery(normalized_text.split(), None)
    return SearchQuery(DATE_PATTERN.sub("", normalized_text, count=1).split(), _parse_date_readings(match[0]))


def find_search_words(*, practice_id: UUID, archived: bool, prefixes: list[str]) -> QuerySet[SearchWord]:
    """Return one row for each patient who has a word for each of `prefixes`. Order the result by `sort_key`."""
    leading_prefix, *other_prefixes = sorted(dict.fromkeys(prefixes), key=_estimate_selectivity, reverse=True)
    search_words = SearchWord.objects.filter(
        practice_id=practice_id,
        archived=archived,
        sort_key__startswith=leading_prefix,
        previous_word__lt=leading_prefix,
    )
    for prefix in other_prefixes:
        search_words = search_words.filter(sort_key__contains=f" {prefix}")
    return search_words


def filter_by_date_of_birth(patients: QuerySet[Patient], query: SearchQuery) -> QuerySet[Patient]:
    patients = patients.filter(date_of_birth__in=query.dates_of_birth or [])
    for prefix in query.prefixes:
        patients = patients.filter(
            Exists(SearchWord.objects.filter(patient=OuterRef("pk"), sort_key__contains=f" {prefix}"))
        )
    return patients


def _estimate_selectivity(prefix: str) -> tuple[int, int]:
    """Rank a longer prefix, and then a rarer initial, higher: it tends to select a shorter index range."""
    return len(prefix), INITIALS_BY_FREQUENCY.index(prefix[0])


def _parse_date_readings(text: str) -> set[date]:
    """Return every date that `text` can mean: either order of day and month, either century of a two-digit year."""
    text = re.sub(r"([a-z]{3})[a-z]+", r"\1", text)
    spellings = {text, *(re.sub(r" (\d\d)$", rf" {century}\1", text) for century in (19, 20))}
    readings = set()
    for spelling, date_format in product(spellings, DATE_FORMATS):
        with suppress(ValueError):
            readings.add(date(*time.strptime(spelling, date_format)[:3]))
    return readings
