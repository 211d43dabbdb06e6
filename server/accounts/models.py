from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone
from rest_framework.authtoken.models import Token

from core.models import UuidModel


class Account(UuidModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    last_login = None  # Tokens record their own last use.

    objects = BaseUserManager["Account"]()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(email=Lower("email")), name="account_email_lowercase")]


class DeviceToken(Token):
    """One device's session. `key` is the SHA-256 digest of the bearer token, which is never stored."""

    key = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="tokens")
    last_used_at = models.DateTimeField(default=timezone.now)


class EmailCode(models.Model):
    """The latest code sent to an address, which need not have an account yet."""

    email = models.EmailField(primary_key=True)
    code_digest = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
