import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from random import Random
from threading import Event

import psycopg

from config import celery_app
from fault_run.checks import find_failures, read_emails
from fault_run.clients import BookingClient, LiveClient
from fault_run.seed import create_seed
from stack import Stack
from stack.processes import wait_until

CLIENT_COUNT = 6


@dataclass(frozen=True)
class Fault:
    process_name: str
    outage_seconds: int = 5
    stops_writes: bool = False
    interrupts_events: bool = False


# PostgreSQL's outage is longer than the connection pool's timeout, and beat's interval fits into Redis's.
FAULTS = [
    Fault("web", stops_writes=True),
    Fault("live", interrupts_events=True),
    Fault("worker"),
    Fault("beat"),
    Fault("redis", outage_seconds=20, interrupts_events=True),
    Fault("smtp"),
    Fault("postgresql", outage_seconds=15, stops_writes=True),
]


class FaultRun:
    def __init__(self, stack: Stack) -> None:
        self.stack = stack
        self.seed = create_seed()
        stack.start_procfile_processes("web", "live", "worker", "beat")
        self.live_client = LiveClient(url=f"{stack.get_url('live', 'ws')}/live", token=self.seed.staff_token)
        self.clients = [
            BookingClient(
                port=stack.ports["web"],
                seed=self.seed,
                patients=self.seed.patients[index::CLIENT_COUNT],
                random=Random(index),
            )
            for index in range(CLIENT_COUNT)
        ]

    def count_writes(self) -> int:
        return sum(client.counts["writes"] for client in self.clients)

    def count_sweeps(self) -> int:
        return self.stack.processes["worker"].log_path.read_text().count('sweep_outbox","state":"SUCCESS"')

    def query_number(self, sql: str, *parameters: object) -> int:
        with psycopg.connect(self.stack.environment["DATABASE_URL"]) as connection:
            [(number,)] = connection.execute(sql, parameters).fetchall()
        return int(number)

    def inject_fault(self, fault: Fault) -> None:
        process = self.stack.processes[fault.process_name]
        ready_count = self.live_client.counts["ready"]
        if fault.process_name == "smtp":
            self.queue_reminder_jobs()
        process.kill()
        write_count = self.count_writes()
        time.sleep(fault.outage_seconds)
        if not fault.stops_writes:
            wait_until(lambda: self.count_writes() > write_count + CLIENT_COUNT, f"writes work without {process.name}")
        process.start()
        restarted_at = time.monotonic()
        process.wait_until_ready()
        if fault.interrupts_events:
            wait_until(lambda: self.live_client.counts["ready"] > ready_count, "the WebSocket client has reconnected")
        self.wait_until_working()
        print(f"{process.name}: down {fault.outage_seconds} s, caught up in {time.monotonic() - restarted_at:.0f} s")
        sweep_count = self.count_sweeps()
        wait_until(lambda: self.count_sweeps() > sweep_count, "the worker has run a scheduled task")

    def queue_reminder_jobs(self) -> None:
        """Beat would wait for the quarter-hour. Two jobs overlap, and must send each reminder once."""
        for _ in range(2):
            celery_app.send_task("scheduling.tasks.send_reminders")

    def wait_until_working(self) -> None:
        write_count, event_count = self.count_writes(), self.live_client.counts["changed"]
        wait_until(lambda: self.count_writes() > write_count + CLIENT_COUNT, "writes are acknowledged")
        wait_until(lambda: self.live_client.counts["changed"] > event_count, "live events arrive")
        self.wait_until_outbox_is_sent()

    def wait_until_outbox_is_sent(self) -> None:
        last_id = self.query_number("SELECT coalesce(max(id), 0) FROM core_outboxentry")
        sql = "SELECT count(*) FROM core_outboxentry WHERE status = 'pending' AND id <= %s"
        wait_until(lambda: self.query_number(sql, last_id) == 0, "the outbox is sent")


def run_faults(stack: Stack) -> list[str]:
    """Return a description of each failed check. A server that does not recover raises TimeoutError."""
    run = FaultRun(stack)
    stop_event = Event()
    with ThreadPoolExecutor(CLIENT_COUNT + 1) as executor:
        futures = [executor.submit(client.run, stop_event) for client in run.clients]
        futures.append(executor.submit(run.live_client.run, stop_event))
        try:
            run.wait_until_working()
            for fault in FAULTS:
                run.inject_fault(fault)
        except (TimeoutError, RuntimeError):
            for process in stack.processes.values():
                print(f"\n{process.name}:", *process.log_path.read_text().splitlines()[-5:], sep="\n")
            raise
        finally:
            stop_event.set()
    for future in futures:
        future.result()
    run.wait_until_outbox_is_sent()

    counts = sum((client.counts for client in run.clients), Counter[str]())
    emails = read_emails(stack.mail_directory)
    counts["emails"] = len(emails)
    counts["repeated emails"] = len(emails) - len({email.message_id for email in emails})
    print(", ".join(f"{count} {name}" for name, count in counts.items()))
    acknowledged = {key: state for client in run.clients for key, state in client.acknowledged.items()}
    return find_failures(stack, run.seed, acknowledged, emails, counts)
