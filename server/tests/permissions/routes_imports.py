from api.common.camel_case import convert_keys
from core.text import to_camel_case
from imports.services import create_import
from tests.imports.support import CLEAN_CSV
from tests.permissions.table import ADMINS, FOREIGN_OWNER, Route
from tests.support.uploads import MULTIPART_CONTENT_TYPE, encode_upload


def arrange_upload(scenario):
    return {"body": encode_upload(CLEAN_CSV.encode(), "patients.csv"), "content_type": MULTIPART_CONTENT_TYPE}


def arrange_draft(scenario):
    draft = create_import(actor=scenario.owner, file_name="patients.csv", content=CLEAN_CSV.encode()).patient_import
    return {"importId": draft.id, "body": convert_keys(draft.options, to_camel_case)}


ROUTES = [
    Route("GET", "/imports", {200: ADMINS | FOREIGN_OWNER}),
    Route("POST", "/imports", {201: ADMINS | FOREIGN_OWNER}, arrange_upload),
    Route("GET", "/imports/{importId}", {200: ADMINS, 404: FOREIGN_OWNER}, arrange_draft),
    Route("DELETE", "/imports/{importId}", {204: ADMINS, 404: FOREIGN_OWNER}, arrange_draft),
    Route("PUT", "/imports/{importId}/options", {200: ADMINS, 404: FOREIGN_OWNER}, arrange_draft),
    Route("GET", "/imports/{importId}/errors", {200: ADMINS, 404: FOREIGN_OWNER}, arrange_draft),
    Route("POST", "/imports/{importId}/confirmation", {202: ADMINS, 404: FOREIGN_OWNER}, arrange_draft),
    Route("GET", "/invitations", {200: ADMINS | FOREIGN_OWNER}),
    Route("POST", "/invitations", {202: ADMINS | FOREIGN_OWNER}),
    Route("DELETE", "/invitations", {204: ADMINS | FOREIGN_OWNER}),
]
