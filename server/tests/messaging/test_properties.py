from datetime import timedelta

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from core.outbox import send_due_entries
from scheduling.booking import change_status, move_appointment
from scheduling.reminders import enqueue_due_reminders
from tests.scheduling.factories import get_future_hour


@pytest.mark.django_db
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(steps=st.lists(st.sampled_from(["move", "remind", "deliver"]), max_size=8))
def test_pushes_never_repeat_or_go_back_and_end_with_the_cancellation(due_appointment, owner, push_sender, steps):
    push_sender.pushes.clear()
    with transaction.atomic():
        for index, step in enumerate(steps):
            if step == "move":
                start_at = get_future_hour(days=0) + timedelta(hours=3 + index)
                move_appointment(actor=owner, appointment_id=due_appointment.id, start_at=start_at)
            elif step == "remind":
                enqueue_due_reminders()
            else:
                send_due_entries()
        change_status(actor=owner, appointment_id=due_appointment.id, status="cancelled")
        send_due_entries()
        transaction.set_rollback(True)

    push_ids = [push.data["id"] for push in push_sender.pushes]
    revisions = [int(push_id.rpartition(":")[2]) for push_id in push_ids]
    assert len(set(push_ids)) == len(push_ids)
    assert revisions == sorted(revisions)
    assert push_sender.pushes[-1].title == "Appointment cancelled"
