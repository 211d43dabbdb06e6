from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from core.database import save_changes
from exports.files import get_file_path
from exports.models import ExportStatus
from exports.services import request_export
from tests.permissions.routes_care import RECORD_READ
from tests.permissions.table import FOREIGN_OWNER, OWNER, Route


def arrange_ready_export(scenario):
    export = request_export(actor=scenario.owner)
    save_changes(export, {"status": ExportStatus.READY, "file_id": uuid4(), "size_bytes": 2})
    default_storage.save(get_file_path(export.file_id), ContentFile(b"PK"))
    return {"exportId": export.id}


ROUTES = [
    Route("GET", "/patients/{patientId}/export", RECORD_READ, lambda scenario: {"patientId": scenario.patient.id}),
    Route("POST", "/exports", {202: OWNER | FOREIGN_OWNER}),
    Route("GET", "/exports/latest", {200: OWNER | FOREIGN_OWNER}),
    Route("GET", "/exports/{exportId}/file", {200: OWNER, 404: FOREIGN_OWNER}, arrange_ready_export),
]
