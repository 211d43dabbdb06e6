import pytest

from members.guardianships import add_child
from tests.family.support import get_birth_date


@pytest.fixture
def child(patient_member):
    """The child of `patient_member`."""
    return add_child(guardian=patient_member, values={"full_name": "Leo Chen", "date_of_birth": get_birth_date(9)})


@pytest.fixture
def guardianship(child):
    return child.guardianships.get()
