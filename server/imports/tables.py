"""A file's headers and data rows. They are stored as JSON, so a file is parsed once however often it is previewed."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import orjson
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from openpyxl.utils import get_column_letter

from core.errors import InvalidInputError, NotFoundError, TooLargeError
from core.text import collapse_whitespace
from imports.columns import EXPORT_HEADERS, HEADER_SEARCH_ROW_COUNT, count_known_headers, has_known_headers
from imports.dates import parse_date_readings
from imports.spreadsheets import MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE, Row, read_rows

STORAGE_DIRECTORY = "imports"
MAX_EXCERPT_LENGTH = 60


class ImportExpiredError(NotFoundError):
    default_code = "import_expired"
    default_message = "This upload has expired. Choose the file again."


@dataclass(frozen=True)
class Column:
    index: int
    letter: str
    header: str
    example: str


@dataclass(frozen=True)
class Table:
    # One for each column, and "" for a column without a header.
    headers: list[str]
    rows: list[Row]
    # Each character stands for one byte of the file, until `imports.code_pages.apply_code_page` decodes it.
    is_single_byte: bool = False

    @property
    def is_fovea_export(self) -> bool:
        return self.headers == EXPORT_HEADERS

    def describe_columns(self) -> list[Column]:
        examples: dict[int, str] = {}
        for _, cells in self.rows[:100]:
            examples = {index: cell for index, cell in enumerate(cells) if cell.strip()} | examples
        return [
            Column(index, get_column_letter(index + 1), shorten_text(header), shorten_text(examples.get(index, "")))
            for index, header in enumerate(self.headers)
            if header or index in examples
        ]


def shorten_text(text: str) -> str:
    text = collapse_whitespace(text)
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"


def parse_table(content: bytes) -> Table:
    rows, is_single_byte = read_rows(content)
    header_cells, data_index = _find_header(rows[:HEADER_SEARCH_ROW_COUNT])
    # A printed report repeats its header on every page.
    data_rows = [row for row in rows[data_index:] if row[1] != header_cells]
    if not data_rows:
        raise InvalidInputError("That file has no patients in it. Check that you chose the right one.", code="no_rows")
    if len(data_rows) > MAX_ROW_COUNT:
        raise TooLargeError(TOO_MANY_ROWS_MESSAGE)
    column_count = max(len(cells) for _, cells in data_rows)
    headers = [cell.strip() for cell in header_cells] + [""] * (column_count - len(header_cells))
    return Table(headers, data_rows, is_single_byte)


def _find_header(rows: list[Row]) -> tuple[list[str], int]:
    """Return the header's cells, which are empty if the file has none, and the index of the first data row."""
    if not rows:
        return [], 0
    all_cells = [cells for _, cells in rows]
    best_cells = max(all_cells, key=count_known_headers)
    if has_known_headers(best_cells):
        return best_cells, all_cells.index(best_cells) + 1
    # With unknown headers, the data starts at the first row that has a date among other cells.
    for index, cells in enumerate(all_cells):
        if len(cells) > 1 and any(parse_date_readings(cell.strip()).any_date for cell in cells):
            return all_cells[index - 1] if index else [], index
    return all_cells[0], 1


def save_table(import_id: UUID, table: Table) -> None:
    default_storage.save(_get_path(import_id), ContentFile(orjson.dumps(table)))


def load_table(import_id: UUID) -> Table:
    try:
        with default_storage.open(_get_path(import_id)) as file:
            return Table(**orjson.loads(file.read()))
    except FileNotFoundError:
        raise ImportExpiredError from None


def delete_table(import_id: UUID) -> None:
    default_storage.delete(_get_path(import_id))


def list_stored_import_ids() -> set[UUID]:
    with suppress(FileNotFoundError):
        return {UUID(name.removesuffix(".json")) for name in default_storage.listdir(STORAGE_DIRECTORY)[1]}
    return set()


def _get_path(import_id: UUID) -> str:
    return f"{STORAGE_DIRECTORY}/{import_id}.json"
