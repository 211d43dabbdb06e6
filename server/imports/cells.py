"""Converts one cell to the value that is stored. The limits are those of the patient form."""

import re
import unicodedata
from datetime import date

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from core.csv_escaping import unescape_cell
from core.phones import normalize_phone
from core.text import collapse_whitespace
from imports.dates import DateReadings, parse_date_readings
from imports.tables import shorten_text

MAX_NAME_LENGTH = 150
MAX_EMAIL_LENGTH = 254
MIN_BIRTH_YEAR = 1900

# What other systems write for "no value". Names are exempt: "Na" and "Null" are surnames.
PLACEHOLDERS = {
    "—",
    "–",
    "?",
    "n/a",
    "na",
    "#n/a",
    "nan",
    "none",
    "null",
    "\\n",
    "unknown",
}
# An input mask that nobody filled in: "(   )    -", "  /  /    ", "000-000-0000" or "0000-00-00".
EMPTY_MASK_PATTERN = re.compile(r"[0_ ()./-]*")
TRUE_WORDS = {"true", "yes", "y", "1", "x", "t"}
FALSE_WORDS = {"false", "no", "n", "0", "f"}
ARCHIVED_BY_STATUS = {
    **dict.fromkeys(["active", "current", "new", "established"], False),
    **dict.fromkeys(["inactive", "archived", "deceased", "dead", "moved"], True),
}
NAME_SUFFIXES = {"jr", "sr", "ii", "iii", "iv", "md", "phd", "esq"}
SERIAL_NUMBER_PATTERN = re.compile(r"[0-9]{5}(?:[.,][0-9]+)?")
# The trunk prefix of "+44 (0)20" is not dialled, and "2075550100.0" went through a numeric column.
UNDIALLED_DIGIT_PATTERN = re.compile(r"^(\+\d{1,3}) ?\(0\)|^(\d{5,})[.,]00?$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9](?:[.,][0-9]+)?[Ee]\+[0-9]+")
INVISIBLE_PATTERN = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")


class CellError(Exception):
    """Its text is shown to the user."""


def clean_cell(text: str) -> str:
    # Some reports write ="0207 555 0100", so that Excel keeps the leading zero.
    text = text[2:-1] if text.startswith('="') and text.endswith('"') else unescape_cell(text)
    if not text.isascii():
        text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return collapse_whitespace(text)


def is_placeholder(text: str) -> bool:
    return text.lower() in PLACEHOLDERS or bool(EMPTY_MASK_PATTERN.fullmatch(text))


def reorder_name(name: str) -> str:
    """Turn "King, Martin, Jr." into "Martin King Jr.". The comma of "Martin King, Jr." reverses nothing."""
    if "," not in name:
        return name
    parts = [part.strip() for part in name.split(",") if part.strip()]
    suffixes = [part for part in parts[1:] if part.replace(".", "").lower() in NAME_SUFFIXES]
    names = [part for part in parts if part not in suffixes]
    return " ".join([*names[1:], *names[:1], *suffixes])


def join_name_parts(first_name: str, middle_name: str, last_name: str) -> str:
    middle_name = "" if middle_name in {"NULL", "N/A", "-"} else middle_name
    return " ".join(filter(None, [first_name, middle_name, last_name]))


def check_name(name: str) -> str:
    if not name:
        raise CellError("The name is missing.")
    if len(name) > MAX_NAME_LENGTH:
        raise CellError(f"The name is longer than {MAX_NAME_LENGTH} characters.")
    if "\ufffd" in name:
        raise CellError(f"{quote_cell(name)} has a damaged letter. Type the name again.")
    return name


def parse_email(text: str) -> str:
    if is_placeholder(text):
        return ""
    address = text.lower().removeprefix("mailto:").rstrip(";,")
    try:
        validate_email(address)
    except ValidationError:
        raise CellError(f"{quote_cell(text)} isn’t one email address.") from None
    if len(address) > MAX_EMAIL_LENGTH:
        raise CellError(f"The email address is longer than {MAX_EMAIL_LENGTH} characters.")
    return address


def parse_phone(text: str) -> str:
    if is_placeholder(text):
        return ""
    digits = UNDIALLED_DIGIT_PATTERN.sub(lambda match: match[1] or match[2], text.removeprefix("'"))
    phone = normalize_phone(digits.replace("/", ""))
    if phone is None and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(f"{quote_cell(text)} has lost digits. Format the column as text and save the file again.")
    if phone is None:
        raise CellError(f"{quote_cell(text)} isn’t a phone number of 5 to 15 digits.")
    return phone


def parse_flag(text: str) -> bool:
    if text.lower() in TRUE_WORDS:
        return True
    if is_placeholder(text) or text.lower() in FALSE_WORDS:
        return False
    raise CellError(f"{quote_cell(text)} isn’t yes or no.")


def parse_status(text: str) -> bool:
    """Return whether the patient is archived. "1" and "0" could mean either in this column, so they are errors."""
    if text and text.lower() not in PLACEHOLDERS and text.lower() not in ARCHIVED_BY_STATUS:
        raise CellError(f"{quote_cell(text)} isn’t a status such as Active, Inactive or Deceased.")
    return ARCHIVED_BY_STATUS.get(text.lower(), False)


def parse_death(text: str, *, today: date) -> bool:
    """Return whether the patient has died. The date is not stored, so its order makes no difference."""
    if is_placeholder(text) or text.lower() in TRUE_WORDS | FALSE_WORDS:
        return parse_flag(text)
    readings = parse_date_readings(text)
    death_date = readings.any_date
    # Some systems write 1900-01-01 or 9999-12-31 for a living patient.
    if death_date is None or (readings.has_century and not MIN_BIRTH_YEAR < death_date.year <= today.year):
        raise CellError(f"{quote_cell(text)} isn’t a possible date of death.")
    return True


def resolve_date_of_birth(
    text: str, readings: DateReadings, *, order: str | None, century: int | None, today: date
) -> date | None:
    """Return None when the date depends on an `order` or a `century` that is None."""
    if not text:
        raise CellError("The date of birth is missing.")
    # Excel has two day-zero conventions, and "30784" may also be 3/07/84, so a serial number is not converted.
    if SERIAL_NUMBER_PATTERN.fullmatch(text):
        raise CellError(f"{quote_cell(text)} is a number. Format the column as dates and save the file again.")
    if readings.any_date is None:
        raise CellError(f"{quote_cell(text)} isn’t a date that exists. Write it like 1984-03-27.")
    if order is None and readings.is_ambiguous:
        return None
    date_of_birth = readings.get_date(order) if order else readings.any_date
    if date_of_birth is None:
        raise CellError(f"{quote_cell(text)} has its day and month the other way round.")
    if not readings.has_century:
        if date_of_birth <= today and century is None:
            return None
        if date_of_birth > today or century == MIN_BIRTH_YEAR:
            date_of_birth = _subtract_century(text, date_of_birth)
    if date_of_birth > today:
        raise CellError(f"{quote_cell(text)} is in the future.")
    if date_of_birth.year < MIN_BIRTH_YEAR:
        raise CellError(f"{quote_cell(text)} is before {MIN_BIRTH_YEAR}.")
    return date_of_birth


def _subtract_century(text: str, value: date) -> date:
    try:
        return value.replace(year=value.year - 100)
    except ValueError:
        raise CellError(f"{quote_cell(text)} doesn’t exist in 1900, which was no leap year.") from None


def quote_cell(text: str) -> str:
    return f"“{shorten_text(text)}”"
