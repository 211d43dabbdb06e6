"""Settings. Every default is the production one; a setting without a default is required."""

import logging
from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from celery.schedules import crontab
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from config.logs import build_logging_config

# Makes Django's and DRF's generic classes subscriptable at run time, as type annotations require.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

# Security

DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}")

# The number of proxies in front of the server. With none, forwarded headers come from the client and are ignored.
PROXY_COUNT = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# The API sets no cookie and accepts only bearer tokens, so CSRF does not apply.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

# Application

INSTALLED_APPS = [
    "django.contrib.contenttypes",
    "django.contrib.auth",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "practices",
    "patients",
    "members",
    "messaging",
    "scheduling",
    "waitlist",
    "clinical",
    "recalls",
    "exports",
    "reports",
    "imports",
    "duplicates",
]

MIDDLEWARE = [
    "config.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "config.middleware.HostCheckMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "api.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

LOGGING = build_logging_config(is_debug=DEBUG, level=env.str("LOG_LEVEL", default="INFO"))
logging.captureWarnings(True)

# PostgreSQL

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    # The pool doubles its delay between attempts for `reconnect_timeout` seconds, which would prolong an outage.
    pool={"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 10, "reconnect_timeout": 3},
    connect_timeout=5,
    # The default page cost assumes spinning disks, and JIT compilation takes longer than any of these queries runs.
    options="-c lock_timeout=10s -c random_page_cost=1.1 -c jit=off",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "accounts.Account"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# Rate limits: name -> (request count, window)

RATE_LIMIT_FACTOR = env.int("RATE_LIMIT_FACTOR", default=1)
RATE_LIMITS = {
    "code_per_email": (10, timedelta(days=1)),
    "code_per_address": (30, timedelta(hours=1)),
    "code_attempt_per_address": (60, timedelta(hours=1)),
    "password_attempt_per_email": (10, timedelta(minutes=15)),
    "password_attempt_per_address": (100, timedelta(minutes=15)),
    "password_check_per_account": (10, timedelta(minutes=15)),
    "dependant_per_account": (20, timedelta(days=1)),
    "import_upload_per_account": (60, timedelta(hours=1)),
    "export_per_practice": (10, timedelta(days=1)),
    "record_export_per_account": (60, timedelta(hours=1)),
    "redemption_per_account": (20, timedelta(hours=1)),
    "redemption_per_address": (60, timedelta(hours=1)),
}

# API

MAX_JSON_BODY_BYTES = 256 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["api.common.authentication.BearerAuthentication"],
    "DEFAULT_PARSER_CLASSES": ["api.common.camel_case.CamelCaseJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["api.common.camel_case.CamelCaseJsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "api.common.negotiation.FirstRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "api.common.errors.handle_exception",
    "NUM_PROXIES": PROXY_COUNT,
    "UNAUTHENTICATED_USER": None,
    # The renderer formats these values.
    "COERCE_DECIMAL_TO_STRING": False,
    "DATE_FORMAT": None,
    "DATETIME_FORMAT": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Fovea API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "POSTPROCESSING_HOOKS": ["api.common.schema.add_error_responses", "api.common.schema.camelize_schema"],
}

# Redis: background jobs and live updates

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="fovea")
REDIS_TIMEOUT_SECONDS = 2

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                    # An idle connection learns of a Redis restart only by failing, which would lose that event.
                    "retry": Retry(NoBackoff(), 1),
                }
            ],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    # With it, a worker that holds unacknowledged tasks exits when Redis goes down. The sweeps make up for a lost task.
    "ack_emulation": False,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BEAT_SCHEDULE = {
    "sweep-exports": {
        "task": "exports.tasks.sweep_exports",
        "schedule": timedelta(seconds=30),
        "options": {"expires": 30},
    },
    "purge-exports": {"task": "exports.tasks.purge_exports", "schedule": crontab(minute="35")},
    "sweep-outbox": {"task": "core.tasks.sweep_outbox", "schedule": timedelta(seconds=15), "options": {"expires": 15}},
    "sweep-imports": {
        "task": "imports.tasks.sweep_imports",
        "schedule": timedelta(seconds=15),
        "options": {"expires": 15},
    },
    "purge-imports": {"task": "imports.tasks.purge_imports", "schedule": crontab(minute="*/15")},
    "send-recall-notices": {"task": "recalls.tasks.send_recall_notices", "schedule": crontab(minute="20")},
    "close-seen-recalls": {"task": "recalls.tasks.close_seen_recalls", "schedule": crontab(hour="6", minute="40")},
    "send-reminders": {"task": "scheduling.tasks.send_reminders", "schedule": crontab(minute="*/15")},
    "offer-openings": {
        "task": "waitlist.tasks.offer_openings",
        "schedule": timedelta(seconds=10),
        "options": {"expires": 10},
    },
    "update-patient-counts": {
        "task": "reports.tasks.update_patient_counts",
        "schedule": timedelta(seconds=30),
        "options": {"expires": 30},
    },
    "purge-waitlist": {"task": "waitlist.tasks.purge_waitlist", "schedule": crontab(minute="20")},
    "purge-outbox": {"task": "core.tasks.purge_outbox", "schedule": crontab(minute="5")},
    "purge-rows": {"task": "members.tasks.purge_rows", "schedule": crontab(minute="20")},
    "purge-pushes": {"task": "messaging.tasks.purge_pushes", "schedule": crontab(minute="10")},
}

# Files: on local disk, or in the S3-compatible bucket S3_BUCKET, for which boto3 reads the standard AWS_* variables

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
AWS_STORAGE_BUCKET_NAME = env.str("S3_BUCKET", default="")
_storage_backend = (
    "storages.backends.s3.S3Storage" if AWS_STORAGE_BUCKET_NAME else "django.core.files.storage.FileSystemStorage"
)
STORAGES = {"default": {"BACKEND": _storage_backend}}
FILE_UPLOAD_PERMISSIONS = 0o600
DATA_UPLOAD_MAX_NUMBER_FILES = 1

# Email and the outbox

_email_settings = env.email_url("EMAIL_URL")
EMAIL_BACKEND = _email_settings["EMAIL_BACKEND"]
EMAIL_HOST = _email_settings["EMAIL_HOST"]
EMAIL_PORT = _email_settings["EMAIL_PORT"]
EMAIL_HOST_USER = _email_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_settings.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"no-reply@{ALLOWED_HOSTS[0]}")

DAILY_EMAIL_QUOTA = env.int("DAILY_EMAIL_QUOTA", default=2000)
PUSH_SENDER = env.str("PUSH_SENDER", default="messaging.pushes.StoredPushSender")

OUTBOX_SENDERS = {
    "broadcast": "messaging.broadcasts.BroadcastSender",
    "invitation": "imports.invitations.InvitationBatchSender",
    "push": "messaging.pushes.PushChannelSender",
    "email": "core.emails.EmailSender",
}
OUTBOX_HANDLERS = {
    "default": "core.delivery.EntryHandler",
    "invitation": "imports.invitations.InvitationHandler",
    "notification": "messaging.notifications.NotificationHandler",
    "appointment_notice": "scheduling.notices.AppointmentNoticeHandler",
    "recall": "recalls.notices.RecallNoticeHandler",
    "reminder": "scheduling.reminders.ReminderHandler",
    "waitlist_offer": "waitlist.notices.OfferHandler",
}
