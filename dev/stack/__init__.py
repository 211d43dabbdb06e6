"""A private copy of the production set-up: PostgreSQL, Redis, an SMTP server and the Procfile's processes.

with open_stack() as stack:
    stack.setup_django()  # to create data through the ORM
    stack.start_procfile_processes("web", "live", "worker", "beat")
    ...  # send requests to stack.get_url("web")
"""

import os
import secrets
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

import django

from stack.processes import LOOPBACK_HOST, Process, check_port_is_free, is_port_open

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
LISTENING_PROCESS_TYPES = {"web", "live"}
# The development servers and the end-to-end tests use the ports below API_PORT + PORT_OFFSET.
PORT_OFFSET = 20


class Stack:
    """Every server listens on loopback, and keeps its files and its log in `directory`."""

    def __init__(self, directory: Path, settings: Mapping[str, str]) -> None:
        self.directory = directory
        self.mail_directory = directory / "mail"
        self.processes: dict[str, Process] = {}
        self.ports: dict[str, int] = {}
        # Nothing else is inherited, so that no setting of the caller's can point at another server.
        self.environment = {
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "LC_ALL": "C.UTF-8",
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": f"postgres://fovea@{LOOPBACK_HOST}:{self.reserve_port('postgresql')}/postgres",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.reserve_port('redis')}/0",
            "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{self.reserve_port('smtp')}",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": LOOPBACK_HOST,
            "DEFAULT_FROM_EMAIL": "no-reply@example.com",
            "DEBUG": "false",
            "REQUIRE_HTTPS": "false",
            "MEDIA_ROOT": str(directory / "media"),
            "S3_BUCKET": "",
            **settings,
        }

    def reserve_port(self, name: str) -> int:
        port = int(os.environ.get("API_PORT", "8000")) + PORT_OFFSET + len(self.ports)
        check_port_is_free(port)
        self.ports[name] = port
        return port

    def get_url(self, name: str, scheme: str = "http") -> str:
        return f"{scheme}://{LOOPBACK_HOST}:{self.ports[name]}"

    def setup_django(self) -> None:
        """Point this process's own Django at the stack. Import models only afterwards."""
        os.environ.update(self.environment)
        sys.path.append(str(SERVER_DIRECTORY))
        django.setup()

    def start_infrastructure(self) -> None:
        redis_options = ["--bind", LOOPBACK_HOST, "--port", str(self.ports["redis"]), "--save", ""]
        smtp_options = ["--nosetuid", "--listen", f"{LOOPBACK_HOST}:{self.ports['smtp']}"]
        smtp_handler = ["--class", "aiosmtpd.handlers.Mailbox", str(self.mail_directory)]
        _start_together(
            [
                self._add_postgresql(),
                self.add_process("redis", ["redis-server", *redis_options, "--dir", self.directory]),
                self.add_process("smtp", [sys.executable, "-m", "aiosmtpd", *smtp_options, *smtp_handler]),
            ]
        )

    def run_release(self) -> None:
        command = _read_procfile()["release"]
        subprocess.run(
            command, shell=True, cwd=SERVER_DIRECTORY, env=self.environment, stdout=subprocess.DEVNULL, check=True
        )

    def start_procfile_processes(self, *names: str) -> None:
        """A name is a process type, with a suffix for further copies: "web", "web.2"."""
        processes = []
        for name in names:
            process_type = name.partition(".")[0]
            environment = {"PORT": str(self.reserve_port(name))} if process_type in LISTENING_PROCESS_TYPES else {}
            command = ["sh", "-c", f"exec {_read_procfile()[process_type]}"]
            processes.append(self.add_process(name, command, environment))
        _start_together(processes)

    def add_process(
        self, name: str, command: Sequence[str | Path], environment: Mapping[str, str] | None = None
    ) -> Process:
        self.processes[name] = Process(
            name=name,
            command=command,
            working_directory=SERVER_DIRECTORY,
            environment={**self.environment, **(environment or {})},
            log_path=self.directory / f"{name}.log",
            is_ready=lambda: name not in self.ports or is_port_open(self.ports[name]),
        )
        return self.processes[name]

    def stop(self) -> None:
        for process in reversed(self.processes.values()):
            process.stop()

    def _add_postgresql(self) -> Process:
        binary_directory = _find_postgresql_binaries()
        data_directory = self.directory / "postgresql"
        data_directory.mkdir()
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user:
            self.directory.chmod(0o711)
            shutil.chown(data_directory, user)
        init_options = ["--username", "fovea", "--auth", "trust", "--encoding", "UTF8", "--no-sync"]
        init_command = [str(binary_directory / "initdb"), *init_options, "."]
        subprocess.run(
            init_command, cwd=data_directory, env=self.environment, user=user, stdout=subprocess.DEVNULL, check=True
        )
        address = ["-h", LOOPBACK_HOST, "-p", str(self.ports["postgresql"])]
        process = self.add_process("postgresql", [binary_directory / "postgres", "-D", ".", "-k", "", *address])
        process.working_directory = data_directory
        process.user = user
        # SIGTERM would wait for every client to disconnect.
        process.stop_signal = signal.SIGINT
        process.is_ready = lambda: subprocess.call([binary_directory / "pg_isready", "--quiet", *address]) == 0
        return process


@contextmanager
def open_stack(settings: Mapping[str, str] | None = None) -> Iterator[Stack]:
    """Start PostgreSQL, Redis and SMTP, and migrate. Leaving the block stops every process and deletes its files."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with tempfile.TemporaryDirectory(prefix="fovea-stack-") as directory:
        stack = Stack(Path(directory), settings or {})
        try:
            stack.start_infrastructure()
            stack.run_release()
            yield stack
        finally:
            stack.stop()


def _start_together(processes: Sequence[Process]) -> None:
    for process in processes:
        process.start()
    for process in processes:
        process.wait_until_ready()


def _read_procfile() -> dict[str, str]:
    return dict(line.split(": ", 1) for line in (SERVER_DIRECTORY / "Procfile").read_text().splitlines())


def _find_postgresql_binaries() -> Path:
    # Debian keeps the server's programs off PATH.
    candidates = [shutil.which("initdb"), *sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"), reverse=True)]
    initdb_path = next(filter(None, candidates), None)
    if initdb_path is None:
        raise RuntimeError("initdb was not found on PATH. Install the PostgreSQL server.")
    return Path(initdb_path).resolve().parent
