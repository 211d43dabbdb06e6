"""Reads the bytes of a CSV or XLSX file as rows of text."""

import csv
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from typing import Any

import chardet
import clevercsv
import openpyxl

from core.errors import DomainError, InvalidInputError, TooLargeError
from imports.columns import HEADER_SEARCH_ROW_COUNT, has_known_headers

MAX_FILE_BYTES = 20 * 1024**2
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 256
# Excel's last row. Empty rows do not count against MAX_ROW_COUNT, so this bounds them.
MAX_ROW_NUMBER = 1_048_576
MAX_CELL_COUNT = 10_000_000

# Latin-1 keeps each byte as one character, for `imports.code_pages` to decode.
SINGLE_BYTE_ENCODING = "iso8859-1"
ENCODINGS = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", SINGLE_BYTE_ENCODING]
DELIMITERS = [",", ";", "\t", "|"]
SNIFFED_CHARACTER_COUNT = 20_000
ZIP_SIGNATURE = b"PK\x03\x04"

TOO_MANY_ROWS_MESSAGE = f"That file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."

# The number that a spreadsheet program shows for the row, and its cells.
Row = tuple[int, list[str]]


class UnreadableFileError(InvalidInputError):
    default_code = "unreadable_file"
    default_message = "We couldn’t read that file. Save it as CSV or Excel (.xlsx), without a password, and try again."


def read_rows(content: bytes) -> tuple[list[Row], bool]:
    """Return the rows that are not empty, and whether they were read as SINGLE_BYTE_ENCODING."""
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook(content), False
    encoding = chardet.detect(
        content,
        include_encodings=ENCODINGS,
        no_match_encoding=SINGLE_BYTE_ENCODING,
        compat_names=False,
        max_bytes=MAX_FILE_BYTES,
    )["encoding"]
    return _collect_rows(_read_csv(_decode_text(content, encoding))), encoding == SINGLE_BYTE_ENCODING


def _decode_text(content: bytes, encoding: str | None) -> str:
    if encoding is None:
        raise UnreadableFileError
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        raise UnreadableFileError from error
    if "\0" in text:
        raise UnreadableFileError
    return text


def _read_csv(text: str) -> Iterator[list[str]]:
    dialect = clevercsv.Sniffer().sniff(text[:SNIFFED_CHARACTER_COUNT], delimiters=DELIMITERS)
    delimiter = dialect.delimiter if dialect and dialect.delimiter else ","
    # Without `strict`, one unclosed quotation mark would turn all following rows into a single cell.
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield cells
    except csv.Error as error:
        message = f"Row {row_count + 1} has a quotation mark that is unpaired or out of place. Remove it and try again."
        raise UnreadableFileError(message) from error


def _read_workbook(content: bytes) -> list[Row]:
    try:
        with zipfile.ZipFile(BytesIO(content)) as archive:
            # zipfile never returns more than an entry's declared size.
            if sum(entry.file_size for entry in archive.infolist()) > MAX_FILE_BYTES:
                raise TooLargeError(
                    f"That workbook holds more than {MAX_FILE_BYTES // 1024**2} MB once it’s uncompressed. "
                    "Save the patient sheet as CSV, or split it."
                )
        return _collect_rows(_read_patient_sheet(content))
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for a damaged file.
        raise UnreadableFileError from error


def _read_patient_sheet(content: bytes) -> Iterator[list[str]]:
    """Yield the rows of the first visible sheet that has known headers, or else of the first visible sheet."""
    with closing(openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        patient_sheets = (
            sheet
            for sheet in sheets
            if any(map(has_known_headers, islice(_read_sheet(sheet), HEADER_SEARCH_ROW_COUNT)))
        )
        yield from _read_sheet(next(patient_sheets, sheets[0]))


def _read_sheet(sheet: Any) -> Iterator[list[str]]:  # noqa: ANN401
    # Some programs write a wrong sheet size, at which openpyxl would stop reading.
    sheet.reset_dimensions()
    for values in sheet.iter_rows(values_only=True):
        yield [_format_cell(value) for value in values]


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    return value.date().isoformat() if isinstance(value, datetime) else str(value)


def _collect_rows(all_cells: Iterable[list[str]]) -> list[Row]:
    rows: list[Row] = []
    cell_count = 0
    for row_number, cells in enumerate(all_cells, start=1):
        cell_count += len(cells)
        if row_number > MAX_ROW_NUMBER or len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise TooLargeError(TOO_MANY_ROWS_MESSAGE)
        if cell_count > MAX_CELL_COUNT:
            raise TooLargeError("That file has too many cells. Remove the columns that you don’t need.")
        while cells and not cells[-1].strip():
            cells.pop()
        if len(cells) > MAX_COLUMN_COUNT:
            raise TooLargeError(f"That file has more than {MAX_COLUMN_COUNT} columns. Remove those you don’t need.")
        if cells:
            rows.append((row_number, cells))
    return rows
