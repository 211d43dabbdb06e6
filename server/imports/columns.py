"""Matches a file's headers to the fields of a patient."""

import re
from functools import lru_cache

from core.text import split_normalized_words

HEADER_SEARCH_ROW_COUNT = 30
EXPORT_HEADERS = ["id", "fullName", "dateOfBirth", "email", "phone", "archived", "createdAt"]

PHONE_HEADERS = (
    "mobile mobilephone phonemobile cell cellphone phonecell cellular phone telephone tel contactphone "
    "homephone phonehome hometelephone contactnumber daytimephone workphone parentphone guardianphone"
)
# Each field's headers in the form of `normalize_header`, best match first.
FIELD_HEADERS = {
    "full_name": "fullname name displayname lastfirst lastnamefirstname namelastfirst patient client",
    "first_name": "firstname first fname givenname givennames given forename forenames firstnames namefirst",
    "middle_name": "middlename middlenames middle mname middleinitial mi",
    "last_name": "lastname last lname surname familyname family namelast",
    "date_of_birth": "dateofbirth dob birthdate birthday born birth datebirth bdate birthdt",
    "email": "email emailaddress mail emailaddr contactemail homeemail personalemail parentemail guardianemail",
    "phone": PHONE_HEADERS,
    "other_phone": PHONE_HEADERS,
    "death_date": "dateofdeath deathdate deceaseddate datedeceased dod deceased died death",
    "archived": "archived inactive",
    "status": "status",
}
NAME_PART_FIELDS = ["first_name", "middle_name", "last_name"]
IGNORED_WORDS = {"patient", "patients", "pt", "pat", "client", "child", "childs", "legal", "primary", "s", "1"}

ColumnMapping = dict[str, int | None]


@lru_cache(maxsize=4096)
def normalize_header(header: str) -> str:
    """Give "CHILD_DATE_OF_BIRTH", "patientDateOfBirth" and "Date of birth (dd/mm/yyyy)" the same form."""
    words = split_normalized_words(re.sub(r"\([^()]*[/,-][^()]*\)", "", re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header)))
    joined_words = "".join([word for word in words if word not in IGNORED_WORDS] or words)
    # The words of an all-capitals camelCase header cannot be split.
    return re.sub(r"^patient(?=[a-z]{3})|(?:(?<=phone)|(?<=mobile)|(?<=cell)|(?<=tel))(?:number|no)$", "", joined_words)


def match_columns(headers: list[str]) -> ColumnMapping:
    """Return the column index of each field, or None for a field that no header names."""
    keys = [normalize_header(header[:100]) for header in headers]
    columns: ColumnMapping = {}
    for field_name, known_keys in FIELD_HEADERS.items():
        indexes = (keys.index(key) for key in known_keys.split() if key in keys)
        columns[field_name] = next((index for index in indexes if index not in columns.values()), None)
    if columns["first_name"] is not None and columns["last_name"] is not None:
        columns["full_name"] = None
    elif columns["full_name"] is not None and keys[columns["full_name"]] == "name":
        # Beside "Surname", "Name" is the first name, and beside "First name" it is the last.
        for present_part, missing_part in [("last_name", "first_name"), ("first_name", "last_name")]:
            if columns[present_part] is not None:
                return {**columns, missing_part: columns["full_name"], "full_name": None}
    if columns["full_name"] is not None:
        columns.update(dict.fromkeys(NAME_PART_FIELDS))
    return columns


def count_known_headers(cells: list[str]) -> int:
    return sum(index is not None for index in match_columns(cells).values())


def has_known_headers(cells: list[str]) -> bool:
    return count_known_headers(cells) >= 2
