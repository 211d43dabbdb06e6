"""The readings of a CSV file that is not Unicode. Its bytes do not name their code page, so the admin chooses it."""

import re
from dataclasses import dataclass
from enum import StrEnum

from imports.columns import NAME_PART_FIELDS, ColumnMapping
from imports.tables import Table, shorten_text

AMBIGUOUS_BYTE_PATTERN = re.compile(
    # Every byte but ASCII and those that mean the same in the three Windows code pages for Latin script:
    # the apostrophe, the no-break space and some accented letters.
    r"[^\x00-\x7f\x92\xa0áâäçéëíîóôöúüßÁÂÄÇÉËÍÎÓÔÖÚÜ]"
    # In Mac Roman that apostrophe is "í", and these letters are capitals: "Garc’a", "çlvarez", "LîPEZ".
    r"|\x92(?![A-Z])|\b[çéëíîóô]|[çéëíîóô][A-Z]"
)


class CodePage(StrEnum):
    WESTERN_EUROPEAN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    TURKISH = "cp1254"
    CYRILLIC = "cp1251"
    MAC_ROMAN = "mac-roman"


@dataclass(frozen=True)
class NameReading:
    code_page: CodePage
    text: str


@dataclass(frozen=True)
class NameExample:
    row_number: int
    readings: list[NameReading]


def find_ambiguous_name(table: Table, columns: ColumnMapping) -> NameExample | None:
    if not table.is_single_byte:
        return None
    name_indexes = {columns[field_name] for field_name in ["full_name", *NAME_PART_FIELDS]}
    for row_number, cells in table.rows:
        name = " ".join(cell for index, cell in enumerate(cells) if index in name_indexes)
        if AMBIGUOUS_BYTE_PATTERN.search(name):
            readings = [NameReading(code_page, shorten_text(_decode_cell(name, code_page))) for code_page in CodePage]
            return NameExample(row_number, readings)
    return None


def apply_code_page(table: Table, code_page: str | None) -> Table:
    if not table.is_single_byte:
        return table
    code_page = code_page or CodePage.WESTERN_EUROPEAN
    return Table(
        [_decode_cell(header, code_page) for header in table.headers],
        [(row_number, [_decode_cell(cell, code_page) for cell in cells]) for row_number, cells in table.rows],
    )


def _decode_cell(text: str, code_page: str) -> str:
    """A byte that `code_page` leaves undefined becomes U+FFFD, which makes a name invalid."""
    return text if text.isascii() else text.encode("latin-1").decode(code_page, errors="replace")
