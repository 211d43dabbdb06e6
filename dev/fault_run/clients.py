"""Clients that behave like the app: they repeat a request until it is answered, and reconnect their WebSocket."""

import json
import time
import uuid
from collections import Counter
from contextlib import closing, suppress
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from http.client import HTTPConnection, HTTPException
from random import Random
from threading import Event
from typing import Any
from urllib.parse import urlencode

from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from fault_run.seed import PatientLogin, Seed
from stack.processes import LOOPBACK_HOST, TIMEOUT_SECONDS

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.5
OPERATION_INTERVAL_SECONDS = 0.3
# Past the reminder lead time and the cancellation cutoff.
FIRST_DAY_OFFSET = 4
DAY_COUNT = 60
SECONDS_PER_DAY_OF_SLOTS = 5


@dataclass(frozen=True)
class AppointmentState:
    patient_id: str
    optometrist_id: str
    start_at: datetime
    status: str
    revision: int


@dataclass(frozen=True)
class Reply:
    status: int
    body: dict[str, Any]
    was_retried: bool


class BookingClient:
    """Books, moves and cancels for its own patients, so `acknowledged` is what the database must hold for them."""

    def __init__(self, *, port: int, seed: Seed, patients: list[PatientLogin], random: Random) -> None:
        self.port = port
        self.seed = seed
        self.patient_tokens = {patient.patient_id: patient.token for patient in patients}
        self.random = random
        self.acknowledged: dict[str, AppointmentState] = {}
        self.counts: Counter[str] = Counter()

    def run(self, stop_event: Event) -> None:
        while not stop_event.wait(self.random.uniform(0, 2 * OPERATION_INTERVAL_SECONDS)):
            booked_ids = [key for key, state in self.acknowledged.items() if state.status == "booked"]
            if not booked_ids or self.random.random() < 0.6:
                self.book_appointment()
            else:
                change_appointment = self.random.choice([self.move_appointment, self.cancel_appointment])
                change_appointment(self.random.choice(booked_ids))

    def book_appointment(self) -> None:
        patient_id = self.random.choice(list(self.patient_tokens))
        token = self.choose_token(patient_id)
        placement = self.find_placement(token, self.random.choice([None, *self.seed.optometrist_ids]))
        if placement is None:
            return
        body = {"id": str(uuid.uuid4()), "serviceId": self.seed.service_id, "patientId": patient_id, **placement}
        reply = self.send_request("POST", "/appointments", token, body)
        if reply.status == 201:
            self.record_write(reply.body["id"], _parse_state(reply.body, revision=0))

    def move_appointment(self, appointment_id: str) -> None:
        state = self.acknowledged[appointment_id]
        token = self.choose_token(state.patient_id)
        placement = self.find_placement(token, self.random.choice(self.seed.optometrist_ids))
        if placement is None:
            return
        reply = self.send_request("PATCH", f"/appointments/{appointment_id}", token, placement)
        if reply.status == 200:
            self.record_write(appointment_id, _parse_state(reply.body, revision=state.revision + 1))

    def cancel_appointment(self, appointment_id: str) -> None:
        state = self.acknowledged[appointment_id]
        token = self.choose_token(state.patient_id)
        reply = self.send_request("PATCH", f"/appointments/{appointment_id}", token, {"status": "cancelled"})
        # A retry is refused as already cancelled if only the first reply was lost.
        if reply.status == 200 or (reply.was_retried and reply.body["code"] == "invalid_status"):
            self.record_write(appointment_id, replace(state, status="cancelled", revision=state.revision + 1))

    def choose_token(self, patient_id: str) -> str:
        return self.random.choice([self.patient_tokens[patient_id], self.seed.staff_token])

    def find_placement(self, token: str, optometrist_id: str | None) -> dict[str, str] | None:
        """All clients want the first slots of the same date at the same moment, so that they race."""
        day_offset = FIRST_DAY_OFFSET + int(time.monotonic() / SECONDS_PER_DAY_OF_SLOTS) % DAY_COUNT
        choice = {"optometristId": optometrist_id} if optometrist_id else {}
        query = {"serviceId": self.seed.service_id, "date": datetime.now(UTC).date() + timedelta(day_offset), **choice}
        slots = self.send_request("GET", f"/slots?{urlencode(query)}", token).body["slots"]
        return {"startAt": self.random.choice(slots[:2])["startAt"], **choice} if slots else None

    def record_write(self, appointment_id: str, state: AppointmentState) -> None:
        self.acknowledged[appointment_id] = state
        self.counts["writes"] += 1

    def send_request(self, method: str, path: str, token: str, body: object = None) -> Reply:
        headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
        deadline = time.monotonic() + TIMEOUT_SECONDS
        was_retried = False
        while time.monotonic() < deadline:
            connection = HTTPConnection(LOOPBACK_HOST, self.port, timeout=REQUEST_TIMEOUT_SECONDS)
            with suppress(OSError, HTTPException), closing(connection):
                connection.request(method, path, json.dumps(body) if body else None, headers)
                response = connection.getresponse()
                content = response.read()
                if response.status in (200, 201, 409):
                    self.counts["conflicts"] += response.status == 409
                    return Reply(response.status, json.loads(content), was_retried)
                self.counts["unexpected statuses"] += response.status != 503
            self.counts["retries"] += 1
            was_retried = True
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} was not answered within {TIMEOUT_SECONDS} s")


class LiveClient:
    def __init__(self, *, url: str, token: str) -> None:
        self.url = url
        self.token = token
        # By message type. The app refetches everything on each "ready" after the first.
        self.counts: Counter[str] = Counter()

    def run(self, stop_event: Event) -> None:
        while not stop_event.wait(RETRY_DELAY_SECONDS):
            with suppress(OSError, WebSocketException), connect(self.url, proxy=None) as socket:
                socket.send(json.dumps({"token": self.token}))
                while not stop_event.is_set():
                    with suppress(TimeoutError):
                        self.counts[json.loads(socket.recv(timeout=1))["type"]] += 1


def _parse_state(body: dict[str, Any], *, revision: int) -> AppointmentState:
    start_at = datetime.fromisoformat(body["startAt"])
    return AppointmentState(body["patientId"], body["optometristId"], start_at, body["status"], revision)
