import pytest

from patients.models import AuditEntry
from tests.permissions.table import Scenario
from tests.permissions.test_route_permissions import ROUTES, send_request
from tests.support.client import ApiClient

RECORD_PATH_PREFIXES = ("/patients/", "/history", "/exams", "/plans", "/prescriptions")
AUDIT_LOG_PATH = "/patients/{patientId}/audit"
RECORD_READS = [
    route
    for route in ROUTES
    if route.method == "GET" and route.path.startswith(RECORD_PATH_PREFIXES) and route.path != AUDIT_LOG_PATH
]


@pytest.mark.django_db
@pytest.mark.parametrize("route", RECORD_READS, ids=lambda route: route.path)
def test_staff_read_of_a_record_is_logged(route):
    scenario = Scenario()
    arguments = route.arrange(scenario)
    reader = scenario.optometrist_member if route.get_expected_status("optometrist") == 200 else scenario.owner
    entries = AuditEntry.objects.filter(patient_id=scenario.patient.id, actor_id=reader.id)
    initial_count = entries.count()

    send_request(ApiClient(reader.account), route, arguments)

    assert entries.count() == initial_count + 1
