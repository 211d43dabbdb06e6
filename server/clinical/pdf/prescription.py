from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from clinical.models import Prescription, PrescriptionStatus
from clinical.pdf.document import TEXT_COLOR, Color, Document
from core.phones import format_phone

PRIMARY_COLOR = (8, 103, 106)
SECONDARY_COLOR = (76, 97, 99)
WARNING_COLOR = (168, 38, 29)
RULE_COLOR = (190, 203, 204)

MARGIN_MM = 20
CONTENT_WIDTH_MM = 170
COLUMN_GAP_MM = 4
TABLE_COLUMN_WIDTHS_MM = (32, 28, 28, 22, 26, 34)
TABLE_HEADINGS = ("Eye", "Sphere", "Cylinder", "Axis", "Add", "Prism and base")
EYE_LABELS = {"od": "Right (OD)", "os": "Left (OS)"}
NO_VALUE = "–"

LEGEND = "Powers are in dioptres, in minus-cylinder form. Plano: no sphere. DS: no cylinder. A dash: not prescribed."
TRANSLITERATION_NOTE = "Some characters could not be printed in their own script and are spelled in Latin letters."


def render_prescription(prescription: Prescription, today: date) -> bytes:
    document = Document()
    document.set_title("Glasses prescription")
    document.set_lang("en")
    document.set_margins(MARGIN_MM, MARGIN_MM)
    document.add_page()

    _write_letterhead(document, prescription)
    _write_status(document, prescription, today)
    _write_details(
        document,
        [
            ("Patient", prescription.patient_name, 2),
            ("Date of birth", _format_date(prescription.patient_date_of_birth), 1),
        ],
    )
    _write_details(
        document,
        [
            ("Exam date", _format_date(prescription.exam_date), 1),
            ("Issued", _format_date(prescription.issued_on), 1),
            ("Expires", _format_date(prescription.expires_on), 1),
        ],
    )
    _write_table(document, prescription)
    if prescription.pupillary_distance is not None:
        _write_details(document, [("Pupillary distance", f"{float(prescription.pupillary_distance):g} mm", 3)])
    if prescription.remarks:
        _write_details(document, [("Remarks", prescription.remarks, 3)])
    _write_prescriber(document, prescription)
    return bytes(document.output())


def format_eye(prescription: Prescription, eye: str) -> list[str]:
    """Return the sphere, cylinder, axis, add and prism of `eye` in the notation that the app shows."""
    sphere, cylinder, axis, add, prism, prism_base = (
        getattr(prescription, f"{eye}_{name}") for name in ("sphere", "cylinder", "axis", "add", "prism", "prism_base")
    )
    return [
        "Plano" if sphere == 0 else _format_dioptres(sphere),
        "DS" if cylinder == 0 else _format_dioptres(cylinder),
        f"{axis or 180:03d}" if cylinder else NO_VALUE,
        _format_dioptres(add),
        f"{prism:.2f} {prism_base}" if prism else NO_VALUE,
    ]


def _format_dioptres(value: Decimal | None) -> str:
    return NO_VALUE if value is None else f"{value:+.2f}".replace("-", "−")


def _format_date(value: date) -> str:
    # The month's name reads the same in every date order.
    return f"{value:%B} {value.day}, {value.year}"


def _write_paragraph(
    document: Document, text: str, *, size: float, bold: bool = False, color: Color = TEXT_COLOR
) -> None:
    document.write_text(text, x=MARGIN_MM, width=CONTENT_WIDTH_MM, size=size, bold=bold, color=color)


def _draw_rule(document: Document, color: Color = RULE_COLOR, *, length: float = CONTENT_WIDTH_MM) -> None:
    document.ln(3)
    document.set_draw_color(*color)
    document.line(MARGIN_MM, document.y, MARGIN_MM + length, document.y)
    document.ln(3)


def _write_letterhead(document: Document, prescription: Prescription) -> None:
    address = ", ".join(line.strip(" ,") for line in prescription.practice_address.splitlines() if line.strip())
    _write_paragraph(document, prescription.practice_name, size=16, bold=True, color=PRIMARY_COLOR)
    phone = format_phone(prescription.practice_phone)
    _write_paragraph(document, f"{address}\nPhone {phone}", size=11, color=SECONDARY_COLOR)
    _draw_rule(document, PRIMARY_COLOR)
    document.ln(3)
    _write_paragraph(document, "Glasses prescription", size=24, bold=True)


def _write_status(document: Document, prescription: Prescription, today: date) -> None:
    warning = _get_warning(prescription, today)
    if warning:
        _draw_rule(document, WARNING_COLOR)
        _write_paragraph(document, warning, size=14, bold=True, color=WARNING_COLOR)
        _draw_rule(document, WARNING_COLOR)
    elif prescription.supersedes:
        issue_date = _format_date(prescription.supersedes.issued_on)
        _write_paragraph(document, f"This correction replaces a prescription issued on {issue_date}.", size=11)
    document.ln(4)


def _get_warning(prescription: Prescription, today: date) -> str | None:
    status = prescription.get_status(today)
    if status == PrescriptionStatus.ENTERED_IN_ERROR:
        return "ENTERED IN ERROR. Do not use this prescription."
    if prescription.superseded_on:
        return f"SUPERSEDED by a correction on {_format_date(prescription.superseded_on)}. Do not use."
    if status == PrescriptionStatus.EXPIRED:
        return f"EXPIRED on {_format_date(prescription.expires_on)}."
    return None


def _write_details(document: Document, details: Sequence[tuple[str, str, int]]) -> None:
    """Write one row of `(label, value, column_count)`, on a grid of three columns."""
    if document.will_page_break(40):
        document.add_page()
    top, bottom, x = document.y, document.y, float(MARGIN_MM)
    for label, value, column_count in details:
        width = CONTENT_WIDTH_MM * column_count / 3
        document.set_y(top)
        document.write_text(label, x=x, width=width, size=10, bold=True, color=SECONDARY_COLOR)
        document.write_text(value, x=x, width=width - COLUMN_GAP_MM, size=13)
        bottom, x = max(bottom, document.y), x + width
    document.set_y(bottom + 5)


def _write_table(document: Document, prescription: Prescription) -> None:
    document.ln(3)
    _write_table_row(document, TABLE_HEADINGS, size=10, color=SECONDARY_COLOR)
    for eye, label in EYE_LABELS.items():
        _write_table_row(document, [label, *format_eye(prescription, eye)], size=14, color=TEXT_COLOR)
    _write_paragraph(document, LEGEND, size=9, color=SECONDARY_COLOR)
    document.ln(7)


def _write_table_row(document: Document, cells: Sequence[str], *, size: float, color: Color) -> None:
    top, x = document.y, MARGIN_MM
    for cell, width in zip(cells, TABLE_COLUMN_WIDTHS_MM, strict=True):
        document.set_y(top)
        document.write_text(cell, x=x, width=width, size=size, bold=True, color=color)
        x += width
    _draw_rule(document)


def _write_prescriber(document: Document, prescription: Prescription) -> None:
    _write_details(
        document, [("Prescriber", prescription.author_name, 2), ("License number", prescription.license_number, 1)]
    )
    document.ln(6)
    _draw_rule(document, SECONDARY_COLOR, length=80)
    _write_paragraph(document, "Prescriber’s signature", size=9, color=SECONDARY_COLOR)
    if document.has_transliterated_text:
        document.ln(4)
        _write_paragraph(document, TRANSLITERATION_NOTE, size=10)
