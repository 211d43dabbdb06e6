import uuid
from datetime import timedelta

import pytest
import time_machine
from django.conf import settings
from django.utils import timezone

from accounts.codes import send_code
from accounts.models import DeviceToken, EmailCode
from accounts.tokens import issue_token
from config import celery_app
from core.idempotency import claim_client_id
from core.models import CreateRequest, RateCounter
from core.rate_limits import increment_counter
from members.models import Invite
from members.retention import purge_expired_rows
from practices.models import Service
from tests.support.factories import AccountFactory, AdminFactory, InviteFactory, PatientMemberFactory

pytestmark = pytest.mark.django_db


def purge_after(delay):
    with time_machine.travel(timezone.now() + delay):
        purge_expired_rows()


@pytest.mark.parametrize(
    ("model", "create_row", "retention"),
    [
        (DeviceToken, lambda: issue_token(AdminFactory().account), timedelta(days=7)),
        (DeviceToken, lambda: issue_token(PatientMemberFactory().account), timedelta(days=120)),
        (DeviceToken, lambda: issue_token(AccountFactory()), timedelta(days=120)),
        (EmailCode, lambda: send_code(email="maya@example.com"), timedelta(minutes=15)),
        (RateCounter, lambda: increment_counter("key", timedelta(hours=1)), timedelta(hours=1)),
        (CreateRequest, lambda: claim_client_id(uuid.uuid4(), "content"), timedelta(days=30)),
        (Invite, lambda: InviteFactory(expires_at=timezone.now()), timedelta(days=30)),
    ],
    ids=["staff token", "patient token", "token without practice", "code", "counter", "fingerprint", "invite"],
)
def test_row_is_purged_only_after_its_retention(model, create_row, retention):
    create_row()

    purge_after(retention - timedelta(minutes=1))
    assert model.objects.count() == 1
    purge_after(retention + timedelta(minutes=1))
    assert model.objects.count() == 0


def test_repeat_after_the_fingerprint_is_purged_creates_nothing(owner_client):
    body = {"id": uuid.uuid4(), "name": "Eye exam", "durationMin": 30}
    owner_client.post("/services", body)
    CreateRequest.objects.update(created_at=timezone.now() - timedelta(days=31))
    purge_expired_rows()

    assert owner_client.post("/services", body).status_code == 409
    assert Service.objects.count() == 1


def test_every_scheduled_task_exists_and_every_purge_task_is_scheduled():
    celery_app.loader.import_default_modules()
    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert {name for name in celery_app.tasks if ".purge_" in name} <= scheduled_names <= set(celery_app.tasks)
