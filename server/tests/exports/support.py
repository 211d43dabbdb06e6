import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

from django.utils import timezone
from fhir.resources.R4B.bundle import Bundle

from exports.execution import run_export


def get_error_mark():
    return {"entered_in_error_at": timezone.now(), "entered_in_error_by": "Dr. Amara Okafor"}


def fetch_bundle(client, patient):
    """Return the validated bundle. The library has no R4 models; R4B leaves these resources unchanged."""
    response = client.get(f"/patients/{patient.id}/export")
    assert response.status_code == 200
    Bundle.model_validate_json(response.content)
    return response.json()


def list_resources(bundle, resource_type):
    return [entry["resource"] for entry in bundle["entry"] if entry["resource"]["resourceType"] == resource_type]


def walk_nodes(node):
    yield node
    if isinstance(node, dict | list):
        for child in node.values() if isinstance(node, dict) else node:
            yield from walk_nodes(child)


def start_export(client):
    response = client.post("/exports")
    assert response.status_code == 202
    return response.json()["id"]


def build_export(client):
    export_id = start_export(client)
    run_export(export_id)
    return export_id


def get_latest_export(client):
    return client.get("/exports/latest").json()["export"]


def download_files(client, export_id):
    response = client.get(f"/exports/{export_id}/file")
    assert response.status_code == 200
    with ZipFile(BytesIO(response.getvalue())) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def export_files(client):
    return download_files(client, build_export(client))


def read_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))
