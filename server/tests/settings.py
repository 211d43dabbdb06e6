"""Test settings: the production ones, with local addresses for whatever the environment leaves unset."""

import os
import tempfile
import uuid

# Deleted when the process exits.
_media_directory = tempfile.TemporaryDirectory(prefix="fovea-test-media-")

os.environ.setdefault("DATABASE_URL", "postgres:///fovea")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    ALLOWED_HOSTS="testserver",
    DATABASE_POOL_SIZE="25",
    EMAIL_URL="memorymail://",
    MEDIA_ROOT=_media_directory.name,
    RATE_LIMIT_FACTOR="1",
    # Keeps a development worker on the same Redis from taking the tests' tasks.
    REDIS_KEY_PREFIX=f"fovea-test-{uuid.uuid4().hex}",
    REQUIRE_HTTPS="false",
    S3_BUCKET="",
    SECRET_KEY="test-secret-key",
)

from config.settings import *  # noqa: E402, F403
