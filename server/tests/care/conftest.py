import pytest

from core.database import save_changes
from tests.records.factories import ExamFactory


@pytest.fixture
def exam(practice, patient, optometrist_member):
    """Today's exam, from which `optometrist_client` can issue a prescription."""
    save_changes(optometrist_member.optometrist, {"license_number": "OPT-4821"})
    return ExamFactory(
        patient=patient, exam_date=practice.get_local_date(), values__od_cylinder=-0.75, values__od_axis=5
    )
