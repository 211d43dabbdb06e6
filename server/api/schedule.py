from datetime import timedelta
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.availability_format import TimeOffSerializer, format_time_off
from api.common.fields import DateField
from api.common.permissions import is_staff
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from scheduling.day_schedule import (
    CandidateState,
    get_dates_with_visits,
    get_reassignment_candidates,
    get_schedule_columns,
)
from scheduling.selectors import get_accessible_appointments


class ScheduleQuerySerializer(BaseSerializer):
    date = DateField()


class ScheduleWeekQuerySerializer(BaseSerializer):
    start_date = DateField()


class WorkingPeriodSerializer(BaseSerializer):
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()


class ScheduleColumnSerializer(BaseSerializer):
    optometrist_id = serializers.UUIDField()
    optometrist_name = serializers.CharField()
    active = serializers.BooleanField()
    working = WorkingPeriodSerializer(many=True, help_text="The weekly hours minus time off, within the date.")
    time_off = TimeOffSerializer(many=True, help_text="May extend beyond the date.")


class ScheduleSerializer(BaseSerializer):
    columns = ScheduleColumnSerializer(many=True)


class ScheduleWeekSerializer(BaseSerializer):
    dates = serializers.ListField(child=serializers.DateField())


class CandidateSerializer(BaseSerializer):
    optometrist_id = serializers.UUIDField()
    optometrist_name = serializers.CharField()
    state = serializers.ChoiceField([state.value for state in CandidateState])


class CandidateListSerializer(BaseSerializer):
    results = CandidateSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class ScheduleView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="getSchedule",
        tags=["availability", "optometrists", "practice"],
        parameters=[ScheduleQuerySerializer],
        responses=ScheduleSerializer,
    )
    def get(self, request: Request) -> Response:
        """Working time and time off on one date: every optometrist's for an admin, their own for an optometrist."""
        columns = [
            {
                "optometrist_id": column.optometrist.id,
                "optometrist_name": column.optometrist.display_name,
                "active": column.optometrist.active,
                "working": [{"start_at": start_at, "end_at": end_at} for start_at, end_at in column.working],
                "time_off": [format_time_off(time_off) for time_off in column.time_off],
            }
            for column in get_schedule_columns(self.member, self.validate_query(ScheduleQuerySerializer)["date"])
        ]
        return Response({"columns": columns})


class ScheduleWeekView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="getScheduleWeek",
        tags=["appointments"],
        parameters=[ScheduleWeekQuerySerializer],
        responses=ScheduleWeekSerializer,
    )
    def get(self, request: Request) -> Response:
        """The dates, among the seven from `startDate`, on which the caller's schedule has a visit."""
        start_date = self.validate_query(ScheduleWeekQuerySerializer)["start_date"]
        return Response({"dates": get_dates_with_visits(self.member, start_date, start_date + timedelta(days=6))})


class CandidateListView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(operation_id="listReassignmentCandidates", tags=["slots"], responses=CandidateListSerializer)
    def get(self, request: Request, appointment_id: UUID) -> Response:
        """The other optometrists who offer the appointment's service, and whether each is free at its time."""
        appointments = get_accessible_appointments(self.member).select_related("service")
        appointment = get_or_raise_not_found(appointments, id=appointment_id)
        results = [
            {"optometrist_id": optometrist.id, "optometrist_name": optometrist.display_name, "state": state.value}
            for optometrist, state in get_reassignment_candidates(self.member, appointment)
        ]
        return Response({"results": results, "next": None})


urlpatterns = [
    path("schedule", ScheduleView.as_view()),
    path("schedule/week", ScheduleWeekView.as_view()),
    path("appointments/<uuid:appointment_id>/candidates", CandidateListView.as_view()),
]
