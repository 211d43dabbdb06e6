import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 10


def wait_until(predicate: Callable[[], object], description: str, *, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(0.2)


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def check_port_is_free(port: int) -> None:
    with socket.socket() as probe:
        probe.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        try:
            probe.bind((LOOPBACK_HOST, port))
        except OSError as error:
            raise RuntimeError(f"Port {port} is in use. Set API_PORT to move this run's ports.") from error


@dataclass(kw_only=True)
class Process:
    """A server in a process group of its own. It can be started again after `kill` or `stop`."""

    name: str
    command: Sequence[str | Path]
    working_directory: Path
    environment: Mapping[str, str]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    popen: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def is_running(self) -> bool:
        return self.popen is not None and self.popen.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(lambda: not self.is_running or self.is_ready(), f"{self.name} is ready")
        if not self.is_running:
            raise RuntimeError(f"{self.name} exited at start-up:\n{self.log_path.read_text()[-2000:]}")

    def kill(self) -> None:
        """Send SIGKILL to the whole process group."""
        if self.popen:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()
            self.popen = None

    def stop(self) -> None:
        if self.popen:
            self.popen.send_signal(self.stop_signal)
            with suppress(subprocess.TimeoutExpired):
                self.popen.wait(STOP_TIMEOUT_SECONDS)
            self.kill()
