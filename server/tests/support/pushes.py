from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class RecordedPush:
    member_id: UUID
    title: str
    body: str
    data: dict


class RecordingPushSender:
    """The outbox creates its own instances, so the state is on the class, and the `push_sender` fixture resets it."""

    pushes = []
    # Called before a push is recorded. It may raise, or change the database during the delivery.
    before_send = None

    def send(self, member_id, title, body, *, data=None):
        if RecordingPushSender.before_send:
            RecordingPushSender.before_send()
        self.pushes.append(RecordedPush(member_id, title, body, data))
