import logging
import os
import time
from typing import Any

from celery import Celery, Task, signals

from config.logs import current_request_id

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

logger = logging.getLogger(__name__)

app = Celery("fovea")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@signals.setup_logging.connect
def keep_django_logging(**kwargs: object) -> None:
    """Celery replaces settings.LOGGING with its own handlers unless this signal has a receiver."""


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, object], **kwargs: object) -> None:
    headers["request_id"] = current_request_id.get()


@signals.task_prerun.connect
def start_task_log(task_id: str, task: "Task[Any, Any]", **kwargs: object) -> None:
    context_token = current_request_id.set(task.request.get("request_id") or task_id)
    task.request.update(context_token=context_token, started_at=time.perf_counter())


@signals.task_failure.connect
def log_task_exception(exception: BaseException, **kwargs: object) -> None:
    logger.error("Task failed", exc_info=exception)


@signals.task_postrun.connect
def finish_task_log(task: "Task[Any, Any]", state: str, **kwargs: object) -> None:
    duration_ms = round((time.perf_counter() - task.request.get("started_at")) * 1000, 1)
    logger.info("Task finished", extra={"fields": {"task": task.name, "state": state, "durationMs": duration_ms}})
    current_request_id.reset(task.request.get("context_token"))
