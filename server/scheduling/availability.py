from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from core.errors import InvalidInputError, NotAllowedError, NotFoundError
from core.events import get_practice_group, publish_change
from members.access import get_accessible_optometrists
from members.models import Member
from practices.models import Optometrist
from scheduling.locks import lock_optometrists
from scheduling.models import WeeklyHours


class HoursRange(NamedTuple):
    weekday: int
    start_minute: int
    end_minute: int


@transaction.atomic
def replace_weekly_hours(*, actor: Member, optometrist_id: UUID, ranges: Sequence[HoursRange]) -> None:
    optometrist = _lock_editable_optometrist(actor, optometrist_id)
    _check_no_overlap(ranges)
    optometrist.weekly_hours.all().delete()
    WeeklyHours.objects.bulk_create(WeeklyHours(optometrist=optometrist, **hours._asdict()) for hours in ranges)
    publish_change([get_practice_group(actor.practice_id)], ["slots"])


def _lock_editable_optometrist(actor: Member, optometrist_id: UUID) -> Optometrist:
    optometrists = lock_optometrists(get_accessible_optometrists(actor).filter(id=optometrist_id))
    if not optometrists:
        raise NotFoundError
    if not actor.is_admin and actor.optometrist_id != optometrist_id:
        raise NotAllowedError
    return optometrists[0]


def _check_no_overlap(ranges: Sequence[HoursRange]) -> None:
    for (_, earlier), (index, later) in pairwise(sorted(enumerate(ranges), key=lambda item: item[1])):
        if earlier.weekday == later.weekday and later.start_minute < earlier.end_minute:
            raise InvalidInputError(fields={f"weekly_hours.{index}.start": "These hours overlap others on that day."})
