from datetime import UTC, date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from pypdf import PdfReader

from clinical.models import Prescription
from clinical.pdf.prescription import TRANSLITERATION_NOTE, format_eye
from tests.care.factories import PrescriptionFactory

FUTURE_DATE = date(2099, 5, 6)


@pytest.fixture
def read_pdf(owner_client):
    def extract_text(prescription):
        response = owner_client.get(f"/prescriptions/{prescription.id}/pdf")
        assert (response["Content-Type"], response["Cache-Control"]) == ("application/pdf", "no-store")
        pages = PdfReader(BytesIO(response.content)).pages
        return " ".join(word for page in pages for word in page.extract_text().split())

    return extract_text


def test_pdf_has_every_required_detail(read_pdf, patient):
    values = {"od_sphere": 0, "od_cylinder": -0.75, "od_axis": 5, "os_add": 1.5, "pupillary_distance": 62.5}
    text = read_pdf(PrescriptionFactory(patient=patient, expires_on=FUTURE_DATE, **values))

    expected_parts = [
        "Harbor Eye Care 12 Wharf Street, Portland, ME 04101 Phone +1 207 555 0100",
        f"Patient {patient.full_name} Date of birth March 2, 1984",
        "Exam date May 6, 2024 Issued May 7, 2024 Expires May 6, 2099",
        "Right (OD) Plano −0.75 005 – – Left (OS) −1.75 – – +1.50 –",
        "Pupillary distance 62.5 mm",
        "Prescriber Dr. Amara Okafor License number OPT-4821",
    ]
    assert [part for part in expected_parts if part not in text] == []


@pytest.mark.parametrize(
    "name",
    [
        "Zoë O’Grady-Łukasiewicz",
        "Nguyễn Thị Phương",
        "Дмитрий Орлов",
        "陈美玲",
        "김민준",
        "<b>A</b> **B** --C-- {nb} (D\\",
    ],
)
def test_name_is_printed_as_typed(read_pdf, patient, name):
    text = read_pdf(PrescriptionFactory(patient=patient, patient_name=name))

    assert name in text
    assert TRANSLITERATION_NOTE not in text


def test_script_without_a_font_is_transliterated_with_a_note(read_pdf, patient):
    text = read_pdf(PrescriptionFactory(patient=patient, patient_name="José राम"))

    assert "José ram" in text
    assert TRANSLITERATION_NOTE in text


def test_longest_values_are_not_cut_off(read_pdf, patient):
    lengths = {"patient_name": 150, "author_name": 100, "practice_name": 100, "practice_address": 300, "remarks": 300}
    values = {name: "W" * length for name, length in lengths.items()}

    assert read_pdf(PrescriptionFactory(patient=patient, **values)).count("W") == sum(lengths.values())


def test_both_documents_of_a_correction_say_so(read_pdf, patient):
    original = PrescriptionFactory(patient=patient)
    correction = PrescriptionFactory(
        patient=patient, exam=original.exam, supersedes=original, issued_on=date(2024, 5, 9), expires_on=FUTURE_DATE
    )

    assert "SUPERSEDED by a correction on May 9, 2024" in read_pdf(original)
    assert "replaces a prescription issued on May 7, 2024" in read_pdf(correction)


@pytest.mark.parametrize(
    ("values", "expected_warning"),
    [
        ({"expires_on": date(2024, 6, 1)}, "EXPIRED on June 1, 2024"),
        ({"entered_in_error_at": datetime(2024, 6, 1, tzinfo=UTC)}, "ENTERED IN ERROR"),
    ],
)
def test_unusable_prescription_has_a_warning(read_pdf, patient, values, expected_warning):
    assert expected_warning in read_pdf(PrescriptionFactory(patient=patient, **values))


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"od_sphere": Decimal(3), "od_cylinder": Decimal(-2), "od_axis": 0}, ["+3.00", "−2.00", "180", "–", "–"]),
        ({"od_sphere": Decimal(-1), "od_cylinder": Decimal(0), "od_axis": 90}, ["−1.00", "DS", "–", "–", "–"]),
        ({"od_prism": Decimal("1.5"), "od_prism_base": "in"}, ["–", "–", "–", "–", "1.50 in"]),
    ],
)
def test_notation(values, expected):
    assert format_eye(Prescription(**values), "od") == expected
