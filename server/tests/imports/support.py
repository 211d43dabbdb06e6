from io import BytesIO

import openpyxl

from imports.execution import run_import
from tests.support.uploads import MULTIPART_CONTENT_TYPE, encode_upload

CLEAN_CSV = (
    "Name,Date of birth,Email,Phone\n"
    "Marie Bélanger,1984-03-27,marie@example.com,+12075550101\n"
    "Simon O’Grady,1990-01-02,,2075550102\n"
)


def upload_file(client, content, file_name="patients.csv"):
    content = content.encode() if isinstance(content, str) else content
    return client.post("/imports", encode_upload(content, file_name), MULTIPART_CONTENT_TYPE)


def confirm_preview(client, preview, **options):
    return client.post(f"/imports/{preview['id']}/confirmation", {**preview["options"], **options})


def start_import(client, content, **options):
    response = confirm_preview(client, upload_file(client, content).json(), **options)
    assert response.status_code == 202, response.json()
    return response.json()["id"]


def import_file(client, content, **options):
    import_id = start_import(client, content, **options)
    run_import(import_id)
    return client.get(f"/imports/{import_id}").json()


def list_stored_patients(practice):
    rows = practice.patients.values_list("full_name", "date_of_birth", "email", "phone", "archived")
    return sorted((name, birth_date.isoformat(), *other_values) for name, birth_date, *other_values in rows)


def encode_workbook(*sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
