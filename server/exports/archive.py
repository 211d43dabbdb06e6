"""Streams a practice's tables into a zip of CSV files."""

import csv
from datetime import datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from django.utils import timezone

from core.csv_escaping import escape_cell
from exports.tables import TABLES, Table

BATCH_SIZE = 2000


def write_archive(practice_id: UUID, output: IO[bytes]) -> None:
    with ZipFile(output, "w") as archive:
        for table in TABLES:
            entry = ZipInfo(table.file_name, timezone.now().timetuple()[:6])
            entry.compress_type = ZIP_DEFLATED
            # Excel reads a file without a byte-order mark in the system's legacy encoding.
            with TextIOWrapper(archive.open(entry, "w", force_zip64=True), encoding="utf-8-sig", newline="") as file:
                _write_table(table, practice_id, file)


def format_cell(value: object) -> str | int | Decimal:
    """Only text is escaped, so a negative number stays a number."""
    if isinstance(value, str):
        return escape_cell(value)
    if value is None:
        return ""
    if isinstance(value, bool | list | dict):
        return orjson.dumps(value).decode()
    if isinstance(value, int | Decimal):
        return value
    return value.isoformat() if isinstance(value, datetime) else str(value)


def _write_table(table: Table, practice_id: UUID, file: IO[str]) -> None:
    # Text is always quoted, so a program that also splits at semicolons or tabs cannot start a cell inside it.
    writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(table.headers)
    rows = table.model._default_manager.filter(**{table.practice_lookup: practice_id}).order_by(*table.ordering)
    writer.writerows(map(format_cell, row) for row in rows.values_list(*table.columns).iterator(BATCH_SIZE))
