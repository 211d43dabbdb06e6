"""Logs are one JSON object per line, and hold no value that came from a request or from the database."""

import logging
import re
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from typing import Any

import orjson
import psycopg

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REDACTED = "[redacted]"
MAX_CAUSE_COUNT = 5
# The text before the first colon or line break, not counting a one-word prefix such as "consumer: ".
MESSAGE_SUMMARY_PATTERN = re.compile(r"(\w+: )?.*?(?=: |$)", re.MULTILINE)

# The id of the request, WebSocket or task that the current code serves.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def build_logging_config(*, is_debug: bool, level: str = "INFO") -> dict[str, Any]:
    """Return a `dictConfig`. With `is_debug`, it prints only warnings and errors, as text with full tracebacks."""
    levels = {
        # These four quote paths, query strings or task arguments. config.middleware and config.celery replace them.
        "django.request": "CRITICAL",
        "gunicorn.access": "CRITICAL",
        "uvicorn.access": "CRITICAL",
        "celery.app.trace": "CRITICAL",
        "api": "WARNING" if is_debug else level,
        "config": "WARNING" if is_debug else level,
        "django": "WARNING",
        "gunicorn.error": "INFO",
        "uvicorn": "WARNING",
        "uvicorn.error": "WARNING",
    }
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"default": {"format": "%(levelname)s %(message)s"} if is_debug else {"()": JsonFormatter}},
        "handlers": {
            "stdout": {"class": "logging.StreamHandler", "stream": "ext://sys.stdout", "formatter": "default"}
        },
        "root": {"level": "WARNING", "handlers": ["stdout"]},
        "loggers": {name: {"level": levels[name], "handlers": [], "propagate": True} for name in levels},
    }


class JsonFormatter(logging.Formatter):
    """Adds the keys of `extra={"fields": {...}}` to the object."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage() if _is_safe_to_format(record) else _redact_message(record),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = _describe_exceptions(record.exc_info[1])
        return orjson.dumps(entry, default=str).decode()


def _is_safe_to_format(record: logging.LogRecord) -> bool:
    is_lifecycle_record = record.name == "gunicorn.error" and record.levelno == logging.INFO
    return is_lifecycle_record or _is_own_logger(record.name)


@cache
def _is_own_logger(name: str) -> bool:
    return (SERVER_DIRECTORY / name.partition(".")[0] / "__init__.py").exists()


def _redact_message(record: logging.LogRecord) -> str:
    """Return a library's message without the text that it quotes, which may be a URL, a cell or a row."""
    template = str(_redact_argument(record.msg)) if isinstance(record.msg, BaseException) else str(record.msg)
    if isinstance(record.args, Mapping):
        return template % {name: _redact_argument(value) for name, value in record.args.items()}
    if record.args:
        return template % tuple(_redact_argument(value) for value in record.args)
    summary = MESSAGE_SUMMARY_PATTERN.match(template)
    return summary[0] if summary else ""


def _redact_argument(value: object) -> object:
    if isinstance(value, BaseException):
        return type(value).__name__
    return value if isinstance(value, int | float) else REDACTED


def _describe_exceptions(error: BaseException | None) -> list[dict[str, object]]:
    """Return the type and stack of `error` and of its causes. Their text can quote values, so it is omitted."""
    descriptions: list[dict[str, object]] = []
    while error and len(descriptions) < MAX_CAUSE_COUNT:
        description: dict[str, object] = {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        if isinstance(error, psycopg.Error):
            description |= {"sqlState": error.sqlstate, "constraint": error.diag.constraint_name}
        descriptions.append(description)
        error = error.__cause__ or error.__context__
    return descriptions
