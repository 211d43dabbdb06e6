import pytest


@pytest.fixture
def patient(patient_member):
    return patient_member.patient
