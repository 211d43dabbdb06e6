import csv
import zipfile
from datetime import date
from io import BytesIO, StringIO

import pytest

from core.csv_escaping import escape_cell
from imports.columns import EXPORT_HEADERS, match_columns
from imports.spreadsheets import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.imports.support import (
    CLEAN_CSV,
    confirm_preview,
    encode_workbook,
    import_file,
    list_stored_patients,
    upload_file,
)

EXPECTED_PATIENTS = [
    ("Marie Bélanger", "1984-03-27", "marie@example.com", "+12075550101", False),
    ("Simon O’Grady", "1990-01-02", "", "2075550102", False),
]
AMBIGUOUS_CSV = CLEAN_CSV + "Ana Muñoz,1975-05-06,,\n"
WORKBOOK_ROWS = [
    ["Patient list"],
    [],
    ["First Name", "Surname", "Birthdate", "E-Mail Address", "Mobile"],
    ["Marie", "Bélanger", date(1984, 3, 27), "marie@example.com", "+1 207 555 0101"],
    ["Simon", "O’Grady", "2 Jan 1990", None, 2075550102],
]
SAVED_FILES = {
    "clean": CLEAN_CSV,
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs in UTF-16": CLEAN_CSV.replace(",", "\t").encode("utf-16"),
    "byte-order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Windows-1252": CLEAN_CSV.replace("\n", "\r\n").encode("cp1252"),
    "carriage returns": CLEAN_CSV.replace("\n", "\r"),
    "title": "Patients, by name\nPrinted 01/02/2024\n\n" + CLEAN_CSV.replace(",", ";"),
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,,\n"),
    "repeated header": CLEAN_CSV + "Name,Date of birth,Email,Phone\n",
    "letter case": CLEAN_CSV.replace("Name,Date of birth", "NAME,date OF birth").replace("marie@", "Marie@"),
    "formatted phones": CLEAN_CSV.replace("+12075550101", "+1 (207) 555-0101").replace("2075550102", "207.555.0102"),
    "placeholders": CLEAN_CSV.replace(",,", ",N/A,"),
    "empty input mask": CLEAN_CSV.replace("Phone\n", "Phone,Date of death\n").replace("01\n", "01,  /  /    \n"),
    "second phone column": CLEAN_CSV.replace("Phone\n", "Mobile,Home phone\n")
    .replace("0101", "0101,ask at the desk")
    .replace(",2075550102", ",(   )    -,2075550102"),
    "text formula": CLEAN_CSV.replace(",2075550102", ',="2075550102"'),
    "dates without separators": CLEAN_CSV.replace("1984-03-27", "03271984").replace("1990-01-02", "01021990"),
    "last name first": CLEAN_CSV.replace("Marie Bélanger", '"Bélanger, Marie"'),
    "day first": CLEAN_CSV.replace("1984-03-27", "27.03.1984").replace("1990-01-02", "02.01.1990"),
    "month first": CLEAN_CSV.replace("1984-03-27", "3/27/84").replace("1990-01-02", "1/2/90"),
    "workbook": encode_workbook(WORKBOOK_ROWS),
    "workbook with a cover sheet": encode_workbook([["Exported by the front desk"]], WORKBOOK_ROWS),
}


@pytest.mark.parametrize("variant", SAVED_FILES)
def test_file_gives_the_same_patients_however_it_was_saved(owner_client, practice, variant):
    result = import_file(owner_client, SAVED_FILES[variant])

    assert list_stored_patients(practice) == EXPECTED_PATIENTS
    assert result["invalidCount"] == 0


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        (
            "fname,mname,lname,DOB,phone_cell,deceased_date",
            "first_name middle_name last_name date_of_birth phone death_date",
        ),
        (
            "patient_first_name,patient_last_name,patient_dob,patient_phone_number",
            "first_name last_name date_of_birth phone",
        ),
        ("lastName,firstName,birthday", "last_name first_name date_of_birth"),
        ("Name,Surname,D.O.B. (dd/mm/yyyy)", "first_name last_name date_of_birth"),
        ("Patient’s name,Home phone,Phone (mobile),Emergency phone", "full_name other_phone phone -"),
        ("PARENT_1_NAME,CHILD_FIRST_NAME,CHILD_LAST_NAME,BIRTHPLACE", "- first_name last_name -"),
    ],
)
def test_headers_are_matched(headers, expected_fields):
    columns = match_columns(headers.split(","))

    expected = {name: index for index, name in enumerate(expected_fields.split()) if name != "-"}
    assert {name: index for name, index in columns.items() if index is not None} == expected


@pytest.mark.parametrize(
    ("name", "code_page"),
    [
        ("Ana Muñoz", "cp1252"),
        ("Ewa Kamińska", "cp1250"),
        ("Ali Erdoğan", "cp1254"),
        ("Иван Петров", "cp1251"),
        ("Özge Bélanger", "mac-roman"),
    ],
)
def test_chosen_code_page_decides_an_ambiguous_name(owner_client, practice, name, code_page):
    import_file(owner_client, f"Name,DOB\n{name},1984-03-27\n".encode(code_page), codePage=code_page)

    assert practice.patients.get().full_name == name


def test_preview_has_each_reading_of_the_first_ambiguous_name(owner_client):
    example = upload_file(owner_client, AMBIGUOUS_CSV.encode("cp1252")).json()["nameExample"]

    assert example["rowNumber"] == 4
    assert example["readings"][:2] == [
        {"codePage": "cp1252", "text": "Ana Muñoz"},
        {"codePage": "cp1250", "text": "Ana Muńoz"},
    ]


def test_ambiguous_name_is_not_imported_without_a_code_page(owner_client):
    response = confirm_preview(owner_client, upload_file(owner_client, AMBIGUOUS_CSV.encode("cp1252")).json())

    assert response.json()["code"] == "code_page_required"


@pytest.mark.parametrize("name", ["Ana García", "Luis Álvarez", "ANA LÓPEZ"])
def test_mac_roman_name_that_is_valid_windows_text_needs_a_code_page(owner_client, name):
    preview = upload_file(owner_client, f"Name,DOB\n{name},1984-03-27\n".encode("mac-roman")).json()

    assert confirm_preview(owner_client, preview).json()["code"] == "code_page_required"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le"])
def test_unicode_file_needs_no_code_page(owner_client, practice, encoding):
    import_file(owner_client, AMBIGUOUS_CSV.encode(encoding))

    assert practice.patients.filter(full_name="Ana Muñoz").exists()


def test_names_with_one_transliteration_are_both_new(owner_client):
    preview = upload_file(owner_client, "Name,DOB\n王芳,2015-03-27\n王方,2015-03-27\n".encode()).json()

    assert (preview["newCount"], preview["duplicateCount"]) == (2, 0)


def test_file_without_a_header_keeps_its_first_row(owner_client):
    preview = upload_file(owner_client, CLEAN_CSV.partition("\n")[2]).json()

    assert (preview["rowCount"], preview["missingFields"]) == (2, ["name", "date_of_birth"])


def test_exported_patient_file_imports_back_unchanged(owner_client, practice):
    patients = [
        ("=Ann, Lee", "1984-03-02", "+ann@example.com", "+12075550101", True),
        ("Sam Roe", "2001-02-03", "", "", False),
        ("Sam Roe", "2001-02-03", "sam@example.com", "", False),
    ]
    output = StringIO()
    rows = [["id", *patient[:4], str(patient[4]).lower(), "2024-01-01T00:00:00Z"] for patient in patients]
    csv.writer(output).writerows([EXPORT_HEADERS, *([escape_cell(cell) for cell in row] for row in rows)])

    import_file(owner_client, output.getvalue())
    import_file(owner_client, output.getvalue())

    assert list_stored_patients(practice) == patients


def build_zip(content):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_text"),
    [
        (lambda: "Name,DOB\n" + "A,1990-01-01\n" * (MAX_ROW_COUNT + 1), 413, "100,000 rows"),
        (lambda: b"a" * (MAX_FILE_BYTES + 10_000), 413, "20 MB"),
        (lambda: build_zip(b" " * (MAX_FILE_BYTES + 1)), 413, "uncompressed"),
        (lambda: build_zip(b"<sheet/>"), 400, "CSV or Excel"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)) * 4, 400, "CSV or Excel"),
        (lambda: "Name,DOB\n", 400, "no patients"),
        (lambda: 'Name,DOB\nAnn,1990-01-01\n"Bo,1990-01-01\nCy,1990-01-01\n', 400, "Row 3"),
    ],
)
def test_unusable_file_is_refused_with_the_reason(
    owner_client, practice, build_content, expected_status, expected_text
):
    response = upload_file(owner_client, build_content())

    assert response.status_code == expected_status
    assert expected_text in response.json()["message"]
    assert not practice.imports.exists()
