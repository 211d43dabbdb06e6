import pytest

from tests.support.factories import PatientFactory


@pytest.fixture
def survivor(practice):
    return PatientFactory(practice=practice, full_name="Marie Bélanger", phone="+12075550101")


@pytest.fixture
def duplicate(practice, survivor):
    return PatientFactory(practice=practice, full_name="MARIE BELANGER", email="marie@example.com")
