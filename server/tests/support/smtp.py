import socket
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
        self._controller = None

    def start(self):
        self._controller = Controller(self, hostname=self.host, port=self.port, ready_timeout=30)
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
