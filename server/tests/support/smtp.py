import asyncio
import socket
import threading
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.socket() as probe:
        probe.bind((LOOPBACK_HOST, 0))
        return probe.getsockname()[1]


class SmtpServer:
    """A real SMTP server that records what it receives. It can be stopped and started again on the same port."""

    def __init__(self):
        self.host = LOOPBACK_HOST
        self.port = find_free_port()
        self.messages = []
        self.client_ports = set()
        # Address -> the reply that refuses it.
        self.refusals = {}
        # While cleared, the server receives a message and does not answer.
        self.is_responsive = threading.Event()
        self.is_responsive.set()
        self.has_received_data = threading.Event()
        self._controller = None

    def start(self):
        self._controller = Controller(self, hostname=self.host, port=self.port, ready_timeout=30)
        self._controller.start()

    def stop(self):
        self.is_responsive.set()
        if self._controller:
            self._controller.stop()
            self._controller = None

    def get_headers(self, name):
        return [message[name] for message in self.messages]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.has_received_data.set()
        await asyncio.to_thread(self.is_responsive.wait)
        self.client_ports.add(session.peer[1])
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
