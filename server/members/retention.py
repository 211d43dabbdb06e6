"""Deletes the sign-in and request bookkeeping that can no longer have an effect."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceToken, EmailCode
from core.models import CreateRequest, RateCounter
from members.models import Invite, Role
from members.sessions import IDLE_TIMEOUT, STAFF_IDLE_TIMEOUT

# Far longer than any client retries. A later repeat still creates nothing: its id collides with the object's own.
CREATE_REQUEST_RETENTION = timedelta(days=30)
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def purge_expired_rows() -> None:
    now = timezone.now()
    staff_tokens = DeviceToken.objects.filter(user__member__role__in=[Role.ADMIN, Role.OPTOMETRIST])
    staff_tokens.filter(last_used_at__lt=now - STAFF_IDLE_TIMEOUT).delete()
    DeviceToken.objects.filter(last_used_at__lt=now - IDLE_TIMEOUT).delete()
    EmailCode.objects.filter(expires_at__lt=now).delete()
    RateCounter.objects.filter(expires_at__lt=now).delete()
    CreateRequest.objects.filter(created_at__lt=now - CREATE_REQUEST_RETENTION).delete()
    Invite.objects.filter(expires_at__lt=now - EXPIRED_INVITE_RETENTION).delete()
