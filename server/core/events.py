"""Live events. An event names the resources that changed (OpenAPI tags) and carries none of their data."""

import asyncio
from collections.abc import Iterable
from functools import cache
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings

from core.background import run_after_commit


def get_staff_group(practice_id: UUID) -> str:
    return f"staff.{practice_id}"


def get_practice_group(practice_id: UUID) -> str:
    """Return the group of every member, for what all of them may read: slots, services and profiles."""
    return f"practice.{practice_id}"


def get_patient_group(patient_id: UUID) -> str:
    """Return the group of the patient and all their guardians."""
    return f"patient.{patient_id}"


def get_care_group(patient_id: UUID) -> str:
    """Return the group of the patient and those guardians who may read their care."""
    return f"care.{patient_id}"


def get_account_group(account_id: UUID) -> str:
    return f"account.{account_id}"


def publish_change(groups: Iterable[str], resources: Iterable[str]) -> None:
    """Tell `groups`, after the current transaction commits, to refetch `resources`."""
    _publish_event(list(groups), {"type": "forward_change", "resources": list(resources)})


def publish_access_change(account_id: UUID) -> None:
    """Make the account's WebSockets check their tokens and groups again, after the current transaction commits."""
    _publish_event([get_account_group(account_id)], {"type": "refresh_access"})


def _publish_event(groups: list[str], event: dict[str, object]) -> None:
    run_after_commit(lambda: _get_event_loop().run_until_complete(_send_to_groups(groups, event)))


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    # The channel layer keeps one Redis connection per event loop; async_to_sync would reconnect for every event.
    return asyncio.new_event_loop()


async def _send_to_groups(groups: list[str], event: dict[str, object]) -> None:
    async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
        for group in groups:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
