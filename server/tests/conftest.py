import pytest
from hypothesis import settings as hypothesis_settings

from tests.support.client import ApiClient
from tests.support.factories import AdminFactory, OptometristMemberFactory, PatientMemberFactory, PracticeFactory
from tests.support.pushes import RecordingPushSender
from tests.support.smtp import SmtpServer

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def practice(db):
    return PracticeFactory()


@pytest.fixture
def owner(practice):
    return AdminFactory(practice=practice, is_owner=True)


@pytest.fixture
def optometrist_member(practice):
    return OptometristMemberFactory(practice=practice)


@pytest.fixture
def patient_member(practice):
    return PatientMemberFactory(practice=practice)


@pytest.fixture
def patient(patient_member):
    return patient_member.patient


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def owner_client(owner):
    return ApiClient(owner.account)


@pytest.fixture
def optometrist_client(optometrist_member):
    return ApiClient(optometrist_member.account)


@pytest.fixture
def patient_client(patient_member):
    return ApiClient(patient_member.account)


@pytest.fixture
def media_directory(settings, tmp_path):
    """An empty MEDIA_ROOT."""
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def smtp_server(settings):
    """A running SMTP server on loopback, through which the server under test sends its email."""
    server = SmtpServer()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = server.host
    settings.EMAIL_PORT = server.port
    server.start()
    yield server
    server.stop()


@pytest.fixture
def push_sender(settings, monkeypatch):
    settings.PUSH_SENDER = "tests.support.pushes.RecordingPushSender"
    monkeypatch.setattr(RecordingPushSender, "pushes", [])
    monkeypatch.setattr(RecordingPushSender, "before_send", None)
    return RecordingPushSender
