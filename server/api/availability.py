from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import BoundedIntegerField
from api.common.permissions import is_staff
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from scheduling.availability import HoursRange, replace_weekly_hours

CLOCK_TIME_PATTERN = r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"
CLOCK_TIME_ERRORS = {"invalid": "Enter a time from 00:00 to 24:00."}
MAX_RANGE_COUNT = 70


class HoursRangeSerializer(BaseSerializer):
    weekday = BoundedIntegerField((0, 6), help_text="0 is Monday.")
    start = serializers.RegexField(CLOCK_TIME_PATTERN, error_messages=CLOCK_TIME_ERRORS)
    end = serializers.RegexField(CLOCK_TIME_PATTERN, error_messages=CLOCK_TIME_ERRORS)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["end"] <= values["start"]:
            raise serializers.ValidationError({"end": "The end must be after the start."})
        return values


class WeeklyHoursSerializer(BaseSerializer):
    weekly_hours = serializers.ListField(child=HoursRangeSerializer(), max_length=MAX_RANGE_COUNT)


def parse_minute(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


class WeeklyHoursView(ApiView):
    access = {"PUT": is_staff}

    @extend_schema(
        operation_id="replaceWeeklyHours",
        tags=["slots"],
        request=WeeklyHoursSerializer,
        responses=WeeklyHoursSerializer,
    )
    def put(self, request: Request, optometrist_id: UUID) -> Response:
        values = self.validate_body(WeeklyHoursSerializer)
        ranges = [
            HoursRange(hours["weekday"], parse_minute(hours["start"]), parse_minute(hours["end"]))
            for hours in values["weekly_hours"]
        ]
        replace_weekly_hours(actor=self.member, optometrist_id=optometrist_id, ranges=ranges)
        return Response(values)


urlpatterns = [path("optometrists/<uuid:optometrist_id>/hours", WeeklyHoursView.as_view())]
