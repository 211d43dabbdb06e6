"""A Redis server, a worker and an API that a test starts, stops and owns."""

import os
import signal
import subprocess
import sys
import time
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from tests.support.smtp import LOOPBACK_HOST, find_free_port

TIMEOUT_SECONDS = 90


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


class ServerProcesses:
    def __init__(self, smtp_server, working_directory):
        redis_port, self.api_port = find_free_port(), find_free_port()
        database_url = urlsplit(os.environ["DATABASE_URL"])
        query = f"?{database_url.query}" if database_url.query else ""
        self._environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "ALLOWED_HOSTS": LOOPBACK_HOST,
            "DATABASE_URL": f"postgres://{database_url.netloc}/{connection.settings_dict['NAME']}{query}",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
            "EMAIL_URL": f"smtp://{smtp_server.host}:{smtp_server.port}",
        }
        celery = [sys.executable, "-m", "celery", "--quiet", "--app", "config"]
        self._commands = {
            "redis": ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--dir", working_directory],
            "api": [sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", str(self.api_port)],
            "worker": [*celery, "worker", "--pool", "prefork", "--concurrency", "2", "--without-mingle"],
            "beat": [*celery, "beat", "--schedule", working_directory / "schedule"],
        }
        self._processes = {}
        self._celery = celery

    def start(self, *names):
        for name in names:
            self._processes[name] = subprocess.Popen(
                self._commands[name], cwd=settings.BASE_DIR, env=self._environment, process_group=0
            )

    def kill(self, name):
        process = self._processes.pop(name)
        # The group includes a worker's child processes.
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def try_queue_task(self, task_name):
        command = [*self._celery, "call", task_name]
        return subprocess.run(command, cwd=settings.BASE_DIR, env=self._environment).returncode == 0

    def stop_all(self):
        for name in list(self._processes):
            self.kill(name)
