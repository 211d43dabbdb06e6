"""Sorts a table's rows into new, duplicate and invalid. The preview and the import use this one analysis."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from functools import partial
from typing import TypeVar

from django.db.models.expressions import RawSQL
from openpyxl.utils import get_column_letter

from imports import cells
from imports.columns import NAME_PART_FIELDS, ColumnMapping
from imports.dates import parse_date_readings
from imports.tables import Table, shorten_text
from patients.models import get_normalized_name
from practices.models import Practice

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class ImportOptions:
    columns: ColumnMapping
    date_order: str | None = None
    # 1900 or 2000, for the two-digit years that are possible in both.
    century: int | None = None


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
        return not self.missing_fields and self.undecided_count == 0


def analyze_table(table: Table, options: ImportOptions, practice: Practice) -> Analysis:
    analysis = Analysis(find_missing_fields(options.columns))
    if not analysis.missing_fields:
        reader = RowReader(table, options, analysis, today=practice.get_local_date())
        for row_number, row_cells in table.rows:
            reader.read_row(row_number, row_cells)
        _mark_duplicates(analysis.valid_rows, practice, keeps_namesakes=table.is_fovea_export)
    return analysis


def find_missing_fields(columns: ColumnMapping) -> list[str]:
    has_name = columns["full_name"] is not None or None not in (columns["first_name"], columns["last_name"])
    has_date = columns["date_of_birth"] is not None
    return [name for name, is_present in [("name", has_name), ("date_of_birth", has_date)] if not is_present]


class RowReader:
    """Adds each row that it reads to `analysis`."""

    def __init__(self, table: Table, options: ImportOptions, analysis: Analysis, *, today: date) -> None:
        self.table, self.options, self.analysis, self.today = table, options, analysis, today
        self.has_full_name = options.columns["full_name"] is not None
        date_texts = {self.get_text(row_cells, "date_of_birth") for _, row_cells in table.rows}
        self.readings_by_text = {text: parse_date_readings(text) for text in date_texts}
        implied_orders = {readings.implied_order for readings in self.readings_by_text.values()} - {None}
        analysis.date_order = options.date_order or (implied_orders.pop() if len(implied_orders) == 1 else None)

    def get_text(self, row_cells: list[str], field_name: str) -> str:
        index = self.options.columns[field_name]
        return "" if index is None or index >= len(row_cells) else cells.clean_cell(row_cells[index])

    def read_row(self, row_number: int, row_cells: list[str]) -> None:
        errors: list[RowError] = []

        def convert_cell(field_name: str, convert: Callable[[str], ValueT]) -> ValueT | None:
            try:
                return convert(self.get_text(row_cells, field_name))
            except cells.CellError as error:
                errors.append(self.build_error(row_number, field_name, str(error)))
                return None

        name_field = "full_name" if self.has_full_name else "last_name"
        full_name = convert_cell(name_field, partial(self.read_name, row_cells))
        date_of_birth = convert_cell("date_of_birth", partial(self.read_date_of_birth, row_number))
        email = convert_cell("email", cells.parse_email) or ""
        phone = convert_cell("phone", cells.parse_phone) or ""
        has_died = convert_cell("death_date", partial(cells.parse_death, today=self.today))
        is_archived = convert_cell("archived", cells.parse_flag)
        if errors:
            self.analysis.errors += errors
            self.analysis.invalid_count += 1
        elif full_name and date_of_birth:
            row = ValidRow(row_number, full_name, date_of_birth, email, phone, bool(has_died or is_archived))
            self.analysis.valid_rows.append(row)
        else:
            self.analysis.undecided_count += 1

    def read_name(self, row_cells: list[str], text: str) -> str:
        if self.has_full_name:
            return cells.check_name(text if self.table.is_fovea_export else cells.reorder_name(text))
        first_name, middle_name, last_name = (self.get_text(row_cells, name) for name in NAME_PART_FIELDS)
        middle_name = "" if middle_name in {"NULL", "N/A", "-"} else middle_name
        return cells.check_name(" ".join(filter(None, [first_name, middle_name, last_name])))

    def read_date_of_birth(self, row_number: int, text: str) -> date | None:
        analysis, readings = self.analysis, self.readings_by_text[text]
        resolve_date = partial(cells.resolve_date_of_birth, text, readings, today=self.today)
        if analysis.order_example is None and readings.is_ambiguous:
            analysis.order_example = DateExample(row_number, text, readings.day_first, readings.month_first)
        if analysis.century_example is None and not readings.has_century:
            dates = [value for value in (readings.day_first, readings.month_first) if value]
            if dates and min(dates) <= self.today:
                analysis.century_example = DateExample(row_number, text, readings.day_first, readings.month_first)
        return resolve_date(order=analysis.date_order, century=self.options.century)

    def build_error(self, row_number: int, field_name: str, message: str) -> RowError:
        index = self.options.columns[field_name] or 0
        return RowError(row_number, get_column_letter(index + 1), shorten_text(self.table.headers[index]), message)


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
        if known_counts[key] > 0:
            row.outcome = Outcome.DUPLICATE
        if keeps_namesakes:
            known_counts[key] -= 1
        else:
            known_counts[key] = 1
