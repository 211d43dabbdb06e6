from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from imports.cells import parse_phone, reorder_name, resolve_date_of_birth
from imports.dates import parse_date_readings
from tests.imports.support import CLEAN_CSV, confirm_preview, import_file, list_stored_patients, upload_file
from tests.support.factories import PatientFactory

TODAY = date(2027, 1, 10)
SPELLINGS = [
    *["%Y-%m-%d", "%Y/%m/%d", "%Y%m%d", "%Y-%m-%dT23:00:00-08:00", "%d %b %Y", "%B %d, %Y", "%d-%b-%y", "%b %d, %y"],
    *["%d/%m/%Y", "%d.%m.%y", "%d/%m/%Y 00:00", "%m/%d/%Y", "%m-%d-%y", "%m/%d/%Y 12:00:00 AM"],
]


@given(st.dates(date(1900, 1, 1), TODAY), st.sampled_from(SPELLINGS))
def test_date_is_read_correctly_or_left_undecided(expected_date, spelling):
    text = expected_date.strftime(spelling)
    readings = parse_date_readings(text)
    order = "month_first" if spelling.startswith("%m") else "day_first"
    century = expected_date.year // 100 * 100

    assert resolve_date_of_birth(text, readings, order=None, century=None, today=TODAY) in (None, expected_date)
    assert resolve_date_of_birth(text, readings, order=order, century=century, today=TODAY) == expected_date


@pytest.mark.parametrize("text", ["March 1990", "2 March", "1990", "1990-03", "30743", "1990-13-01", "Mon 01/02/1990"])
def test_incomplete_or_unclear_date_has_no_reading(text):
    assert parse_date_readings(text).any_date is None


def test_ambiguous_date_order_is_asked(owner_client, practice):
    preview = upload_file(owner_client, "Name,DOB\nAnn Lee,2010-01-25\nBo Lee,02/01/2010\n").json()

    assert preview["orderExample"] == {
        "rowNumber": 3,
        "text": "02/01/2010",
        "dayFirst": "2010-01-02",
        "monthFirst": "2010-02-01",
    }
    assert (preview["dateOrder"], preview["isComplete"]) == (None, False)
    assert confirm_preview(owner_client, preview).json()["code"] == "date_format_required"


def test_chosen_date_order_is_applied(owner_client, practice):
    import_file(owner_client, "Name,DOB\nBo Lee,02/01/2010\n", dateOrder="day_first")

    assert practice.patients.get().date_of_birth == date(2010, 1, 2)


def test_column_with_both_orders_settles_nothing(owner_client):
    preview = upload_file(owner_client, "Name,DOB\nA,13/01/2010\nB,01/13/2010\nC,02/01/2010\n").json()

    assert (preview["dateOrder"], preview["isComplete"]) == (None, False)


def test_two_digit_year_that_fits_both_centuries_is_asked(owner_client):
    preview = upload_file(owner_client, "Name,DOB\nAnn Lee,27-Mar-84\nBo Lee,27-Mar-24\n").json()

    assert (preview["centuryExample"]["rowNumber"], preview["isComplete"]) == (3, False)


def test_impossible_date_names_its_spreadsheet_row_and_column(owner_client):
    content = 'Patients\n\nName,Notes,DOB\nAnn Lee,"two\nlines",1990-01-01\n\nBo Lee,,31/02/1990\n'

    [error] = upload_file(owner_client, content).json()["firstErrors"]

    assert (error["rowNumber"], error["columnLetter"], error["header"]) == (6, "C", "DOB")
    assert "31/02/1990" in error["message"]


def test_date_saved_as_a_serial_number_names_the_cause(owner_client):
    [error] = upload_file(owner_client, "Name,DOB\nAnn Lee,30768\n").json()["firstErrors"]

    assert "Format the column as dates" in error["message"]


def test_every_error_is_listed_across_pages(owner_client):
    preview = upload_file(owner_client, "Name,DOB,Email\n" + ",2999-01-01,ann@\n" * 30).json()

    first_page = owner_client.get(f"/imports/{preview['id']}/errors").json()
    last_page = owner_client.get(f"/imports/{preview['id']}/errors", {"cursor": first_page["next"]}).json()

    errors = first_page["results"] + last_page["results"]
    assert [(error["rowNumber"], error["columnLetter"]) for error in errors] == [
        (row_number, letter) for row_number in range(2, 32) for letter in "ABC"
    ]
    assert (preview["invalidCount"], last_page["next"]) == (30, None)


def test_error_list_follows_the_latest_options(owner_client):
    preview = upload_file(owner_client, "Name,DOB,Email\nAnn Lee,1984-03-27,ann@\n").json()
    options = {**preview["options"], "columns": {**preview["options"]["columns"], "email": None}}

    owner_client.put(f"/imports/{preview['id']}/options", options)

    assert owner_client.get(f"/imports/{preview['id']}/errors").json() == {"results": [], "next": None}


def test_preview_counts_rows_and_writes_no_patient(owner_client, practice):
    PatientFactory(practice=practice, full_name="MARIE BELANGER", date_of_birth=date(1984, 3, 27))

    preview = upload_file(owner_client, CLEAN_CSV + "Simon O'Grady,1990-01-02\nAnn Lee,soon\n").json()

    assert (preview["newCount"], preview["duplicateCount"], preview["invalidCount"]) == (1, 2, 1)
    assert practice.patients.count() == 1


def test_corrected_column_changes_the_preview(owner_client):
    preview = upload_file(owner_client, "Name,Seen,Geboren\nAnn Lee,2024-05-06,1990-01-02\n").json()
    options = {**preview["options"], "columns": {**preview["options"]["columns"], "dateOfBirth": 2}}

    corrected_preview = owner_client.put(f"/imports/{preview['id']}/options", options).json()

    assert preview["missingFields"] == ["date_of_birth"]
    assert corrected_preview["firstRows"][0]["dateOfBirth"] == "1990-01-02"


def test_column_outside_the_file_is_refused(owner_client):
    preview = upload_file(owner_client, CLEAN_CSV).json()

    response = confirm_preview(owner_client, preview, columns={**preview["options"]["columns"], "email": 4})

    assert list(response.json()["fields"]) == ["columns.email"]


def test_status_column_archives_inactive_and_deceased_patients(owner_client, practice):
    rows = ["Ann,1984-03-27,Active", "Bo,1984-03-27,INACTIVE", "Cy,1984-03-27,Deceased", "Di,1984-03-27,1"]

    result = import_file(owner_client, "\n".join(["Name,DOB,Patient status", *rows]))

    assert dict(practice.patients.values_list("full_name", "archived")) == {"Ann": False, "Bo": True, "Cy": True}
    assert result["invalidCount"] == 1


def test_phone_in_scientific_notation_names_the_cause(owner_client):
    [error] = upload_file(owner_client, "Name,DOB,Phone\nAnn Lee,1984-03-27,2.07555E+09").json()["firstErrors"]

    assert "Format the column as text" in error["message"]


def test_row_with_a_death_date_arrives_archived(owner_client, practice):
    content = "Name,DOB,Deceased\nA,1930-01-01,02/01/2020\nB,1930-01-01,\nC,1930-01-01,Y\nD,1930-01-01,9999-12-31\n"

    import_file(owner_client, content)

    assert [(row[0], row[4]) for row in list_stored_patients(practice)] == [("A", True), ("B", False), ("C", True)]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("de la Cruz,Ana M", "Ana M de la Cruz"), ("Al King, Jr.", "Al King Jr."), ("King, Al, III", "Al King III")],
)
def test_name_with_a_comma_is_reordered(text, expected_name):
    assert reorder_name(text) == expected_name


@pytest.mark.parametrize(
    ("text", "expected_phone"), [("+44 (0)20 7946 0000", "+442079460000"), ("2075550100.0", "2075550100")]
)
def test_phone_drops_digits_that_are_not_dialled(text, expected_phone):
    assert parse_phone(text) == expected_phone
