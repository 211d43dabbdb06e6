"""Sorts a table's rows into new, duplicate and invalid. The preview and the import use this one analysis."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from functools import partial
from typing import Any

from django.db.models.expressions import RawSQL
from openpyxl.utils import get_column_letter

from imports import cells
from imports.code_pages import NameExample, apply_code_page, find_ambiguous_name
from imports.columns import NAME_PART_FIELDS, ColumnMapping
from imports.dates import DateReadings, parse_date_readings
from imports.tables import Column, Table, shorten_text
from patients.models import get_normalized_name
from practices.models import Practice


@dataclass(frozen=True)
class ImportOptions:
    columns: ColumnMapping
    date_order: str | None = None
    # 1900 or 2000, for the two-digit years that are possible in both.
    century: int | None = None
    # A `CodePage`, for a file that is not Unicode.
    code_page: str | None = None


class Outcome(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"


@dataclass(slots=True)
class ValidRow:
    row_number: int
    full_name: str
    date_of_birth: date
    email: str
    phone: str
    archived: bool
    outcome: Outcome = Outcome.NEW


@dataclass(frozen=True, slots=True)
class InvalidCell:
    message: str


@dataclass(frozen=True)
class RowError:
    row_number: int
    column_letter: str
    header: str
    message: str


@dataclass(frozen=True)
class DateExample:
    row_number: int
    text: str
    day_first: date | None
    month_first: date | None


@dataclass
class Analysis:
    columns: list[Column]
    row_count: int
    # "name" and "date_of_birth", when they have no column. No row is read then.
    missing_fields: list[str]
    valid_rows: list[ValidRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    invalid_count: int = 0
    # The admin's choice, or else the only order that the column's dates allow.
    date_order: str | None = None
    # The first date that can be read in both orders, and the first whose year fits both centuries.
    order_example: DateExample | None = None
    century_example: DateExample | None = None
    # Rows that wait for `date_order` or `century`.
    undecided_count: int = 0
    # The first name whose letters depend on the code page.
    name_example: NameExample | None = None
    needs_code_page: bool = False

    @property
    def new_rows(self) -> list[ValidRow]:
        return [row for row in self.valid_rows if row.outcome == Outcome.NEW]

    @property
    def new_count(self) -> int:
        return len(self.new_rows)

    @property
    def duplicate_count(self) -> int:
        return len(self.valid_rows) - self.new_count

    @property
    def is_complete(self) -> bool:
        return not self.missing_fields and not self.needs_code_page and self.undecided_count == 0


def analyze_table(table: Table, options: ImportOptions, practice: Practice) -> Analysis:
    name_example = find_ambiguous_name(table, options.columns)
    table = apply_code_page(table, options.code_page)
    analysis = Analysis(
        table.describe_columns(),
        len(table.rows),
        _find_missing_fields(options.columns),
        name_example=name_example,
        needs_code_page=name_example is not None and options.code_page is None,
    )
    if not analysis.missing_fields:
        RowReader(table, options, analysis, today=practice.get_local_date()).read_rows()
        _mark_duplicates(analysis.valid_rows, practice, keeps_namesakes=table.is_fovea_export)
    return analysis


def _find_missing_fields(columns: ColumnMapping) -> list[str]:
    has_name = columns["full_name"] is not None or None not in (columns["first_name"], columns["last_name"])
    has_date = columns["date_of_birth"] is not None
    return [name for name, is_present in [("name", has_name), ("date_of_birth", has_date)] if not is_present]


class RowReader:
    """Adds each row of `table` to `analysis`."""

    def __init__(self, table: Table, options: ImportOptions, analysis: Analysis, *, today: date) -> None:
        self.table, self.options, self.analysis, self.today = table, options, analysis, today
        self.has_full_name = options.columns["full_name"] is not None
        self.date_texts = self.read_column("date_of_birth")
        self.readings_by_text = {text: parse_date_readings(text) for text in dict.fromkeys(self.date_texts)}
        implied_orders = {readings.implied_order for readings in self.readings_by_text.values()} - {None}
        analysis.date_order = options.date_order or (implied_orders.pop() if len(implied_orders) == 1 else None)

    def read_column(self, field_name: str) -> list[str]:
        index = self.options.columns[field_name]
        if index is None:
            return [""] * len(self.table.rows)
        return [cells.clean_cell(row[index]) if index < len(row) else "" for _, row in self.table.rows]

    def read_names(self) -> list[str]:
        if self.has_full_name:
            names = self.read_column("full_name")
            return names if self.table.is_fovea_export else [cells.reorder_name(name) for name in names]
        return list(map(cells.join_name_parts, *map(self.read_column, NAME_PART_FIELDS)))

    def read_fallback_phones(self, phone_texts: list[str]) -> list[str]:
        """A record holds one number, so the second is read only where the first is empty."""
        pairs = zip(phone_texts, self.read_column("other_phone"), strict=True)
        return [other_text if other_text and cells.is_placeholder(text) else "" for text, other_text in pairs]

    def read_rows(self) -> None:
        analysis = self.analysis
        analysis.order_example = self.find_date_example(lambda readings: readings.is_ambiguous)
        analysis.century_example = self.find_date_example(lambda readings: readings.fits_both_centuries(self.today))
        phone_texts = self.read_column("phone")
        columns = {
            "full_name" if self.has_full_name else "last_name": _convert_cells(self.read_names(), cells.check_name),
            "date_of_birth": _convert_cells(self.date_texts, self.resolve_date_of_birth),
            "email": _convert_cells(self.read_column("email"), cells.parse_email),
            "phone": _convert_cells(phone_texts, cells.parse_phone),
            "other_phone": _convert_cells(self.read_fallback_phones(phone_texts), cells.parse_phone),
            "death_date": _convert_cells(self.read_column("death_date"), partial(cells.parse_death, today=self.today)),
            "archived": _convert_cells(self.read_column("archived"), cells.parse_flag),
            "status": _convert_cells(self.read_column("status"), cells.parse_status),
        }
        for (row_number, _), values in zip(self.table.rows, zip(*columns.values(), strict=True), strict=True):
            full_name, date_of_birth, email, phone, other_phone, *archival_flags = values
            if InvalidCell in map(type, values):
                analysis.invalid_count += 1
                analysis.errors += [
                    self.build_error(row_number, field_name, value.message)
                    for field_name, value in zip(columns, values, strict=True)
                    if isinstance(value, InvalidCell)
                ]
            elif date_of_birth is None:
                analysis.undecided_count += 1
            else:
                row = ValidRow(row_number, full_name, date_of_birth, email, phone or other_phone, any(archival_flags))
                analysis.valid_rows.append(row)

    def resolve_date_of_birth(self, text: str) -> date | None:
        order, century = self.analysis.date_order, self.options.century
        readings = self.readings_by_text[text]
        return cells.resolve_date_of_birth(text, readings, order=order, century=century, today=self.today)

    def find_date_example(self, is_example: Callable[[DateReadings], bool]) -> DateExample | None:
        for text, readings in self.readings_by_text.items():
            if is_example(readings):
                row_number, _ = self.table.rows[self.date_texts.index(text)]
                return DateExample(row_number, text, readings.day_first, readings.month_first)
        return None

    def build_error(self, row_number: int, field_name: str, message: str) -> RowError:
        index = self.options.columns[field_name] or 0
        return RowError(row_number, get_column_letter(index + 1), shorten_text(self.table.headers[index]), message)


def _convert_cells(texts: list[str], convert: Callable[[str], object]) -> list[Any]:
    """Return the value or `InvalidCell` of each text. A text that repeats, as dates do, is converted once."""
    values_by_text: dict[str, object] = {}
    for text in set(texts):
        try:
            values_by_text[text] = convert(text)
        except cells.CellError as error:
            values_by_text[text] = InvalidCell(str(error))
    return [values_by_text[text] for text in texts]


def _mark_duplicates(rows: list[ValidRow], practice: Practice, *, keeps_namesakes: bool) -> None:
    """A row repeats a patient, or an earlier row, with its name and date of birth.

    With `keeps_namesakes` every row is a different person, so each existing patient accounts for one row only.
    """
    # One array parameter, since the ORM is slow to prepare tens of thousands of separate ones.
    dates_of_birth = RawSQL("SELECT unnest(%s::date[])", [list({row.date_of_birth for row in rows})])
    patients = practice.patients.filter(date_of_birth__in=dates_of_birth)
    known_counts = Counter(patients.values_list("normalized_name", "date_of_birth"))
    for row in rows:
        key = (get_normalized_name(row.full_name), row.date_of_birth)
        if known_counts.get(key, 0) > 0:
            row.outcome = Outcome.DUPLICATE
        if keeps_namesakes:
            known_counts[key] -= 1
        else:
            known_counts[key] = 1
