from datetime import datetime
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.availability_format import (
    AvailabilityEffectsSerializer,
    AvailabilitySerializer,
    CountedAppointmentPageSerializer,
    HoursRangeSerializer,
    SavedTimeOffSerializer,
    format_time_off,
    load_affected_page,
    load_availability,
    load_counted_page,
    load_effects,
    load_time_off_effects,
    parse_hours_ranges,
)
from api.common.fields import InstantField, LineField
from api.common.pagination import PageQuerySerializer
from api.common.permissions import is_admin, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from scheduling.availability import (
    create_time_off,
    delete_time_off,
    get_managed_optometrist,
    replace_weekly_hours,
    update_time_off,
)
from scheduling.deactivation import REASSIGNMENT_BATCH_SIZE, reassign_upcoming_visits
from scheduling.selectors import filter_upcoming

MAX_RANGE_COUNT = 70
WRITE_TAGS = ["availability", "slots"]


def check_whole_minute(instant: datetime) -> None:
    if instant.second or instant.microsecond:
        raise serializers.ValidationError("Choose a time on a whole minute.")


class WeeklyHoursSerializer(BaseSerializer):
    weekly_hours = serializers.ListField(child=HoursRangeSerializer(), max_length=MAX_RANGE_COUNT)
    base_weekly_hours = serializers.ListField(
        child=HoursRangeSerializer(), max_length=MAX_RANGE_COUNT, required=False, help_text="The hours before the edit."
    )


class TimeOffValuesSerializer(BaseSerializer):
    start_at = InstantField(validators=[check_whole_minute])
    end_at = InstantField(
        validators=[check_whole_minute], help_text="Exclusive: a whole day ends at the next midnight."
    )
    note = LineField(max_length=200, required=False, allow_blank=True, help_text="Never shown to patients.")


class NewTimeOffSerializer(ClientIdSerializer, TimeOffValuesSerializer):
    pass


class ReassignmentSerializer(BaseSerializer):
    reassigned_count = serializers.IntegerField()
    has_more = serializers.BooleanField(help_text="The batch was full: repeat the request to continue.")


class AvailabilityView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="getAvailability",
        tags=["availability", "appointments", "optometrists"],
        responses=AvailabilitySerializer,
    )
    def get(self, request: Request, optometrist_id: UUID) -> Response:
        return Response(load_availability(self.member, get_managed_optometrist(self.member, optometrist_id)))


class WeeklyHoursView(ApiView):
    access = {"PUT": is_staff}

    @extend_schema(
        operation_id="replaceWeeklyHours",
        tags=WRITE_TAGS,
        request=WeeklyHoursSerializer,
        responses=AvailabilityEffectsSerializer,
    )
    def put(self, request: Request, optometrist_id: UUID) -> Response:
        """Moves and cancels no appointment. Overwriting a change since `baseWeeklyHours` is 409 `stale_version`."""
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        values = self.validate_body(WeeklyHoursSerializer)
        replace_weekly_hours(
            optometrist=optometrist,
            ranges=parse_hours_ranges(values["weekly_hours"]),
            base_ranges=parse_hours_ranges(values["base_weekly_hours"]) if "base_weekly_hours" in values else None,
        )
        return Response(load_effects(self.member, optometrist, self.member.practice.get_local_date()))


class TimeOffListView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(
        operation_id="createTimeOff",
        tags=WRITE_TAGS,
        request=NewTimeOffSerializer,
        responses={201: SavedTimeOffSerializer},
    )
    def post(self, request: Request, optometrist_id: UUID) -> Response:
        """Moves and cancels no appointment. An overlap with other time off is 409 `time_off_overlap`."""
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        values = self.validate_body(NewTimeOffSerializer)
        time_off = self.create_once(
            values,
            create=lambda: create_time_off(optometrist=optometrist, values=values),
            existing=optometrist.time_off.all(),
        )
        return Response({**format_time_off(time_off), **load_time_off_effects(self.member, time_off)}, status=201)


class TimeOffView(ApiView):
    access = {"PATCH": is_staff, "DELETE": is_staff}

    @extend_schema(
        operation_id="updateTimeOff", tags=WRITE_TAGS, request=TimeOffValuesSerializer, responses=SavedTimeOffSerializer
    )
    def patch(self, request: Request, optometrist_id: UUID, time_off_id: UUID) -> Response:
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        changes = self.validate_body(TimeOffValuesSerializer)
        time_off = update_time_off(optometrist=optometrist, time_off_id=time_off_id, changes=changes)
        return Response({**format_time_off(time_off), **load_time_off_effects(self.member, time_off)})

    @extend_schema(operation_id="deleteTimeOff", tags=WRITE_TAGS, responses={200: AvailabilityEffectsSerializer})
    def delete(self, request: Request, optometrist_id: UUID, time_off_id: UUID) -> Response:
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        time_off = delete_time_off(optometrist=optometrist, time_off_id=time_off_id)
        return Response(load_time_off_effects(self.member, time_off))


class AffectedAppointmentListView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="listAffectedAppointments",
        tags=["availability", "appointments"],
        parameters=[PageQuerySerializer],
        responses=CountedAppointmentPageSerializer,
    )
    def get(self, request: Request, optometrist_id: UUID) -> Response:
        """The booked future visits that fall in time off or outside the weekly hours, earliest first."""
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        cursor = self.validate_query(PageQuerySerializer).get("cursor")
        return Response(load_affected_page(self.member, optometrist, cursor))


class UpcomingAppointmentListView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="listUpcomingAppointments",
        tags=["appointments"],
        parameters=[PageQuerySerializer],
        responses=CountedAppointmentPageSerializer,
    )
    def get(self, request: Request, optometrist_id: UUID) -> Response:
        """The visits that keep the optometrist from being deactivated, earliest first."""
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        cursor = self.validate_query(PageQuerySerializer).get("cursor")
        return Response(load_counted_page(self.member, filter_upcoming(optometrist.appointments.all()), cursor))


class ReassignmentView(ApiView):
    access = {"POST": is_admin}

    @extend_schema(
        operation_id="reassignUpcomingAppointments",
        tags=["appointments", "slots"],
        request=None,
        responses=ReassignmentSerializer,
    )
    def post(self, request: Request, optometrist_id: UUID) -> Response:
        """Gives each upcoming visit to a colleague who is free at its time. The other visits stay as they are."""
        optometrist = get_managed_optometrist(self.member, optometrist_id)
        count = reassign_upcoming_visits(actor=self.member, optometrist=optometrist)
        return Response({"reassigned_count": count, "has_more": count == REASSIGNMENT_BATCH_SIZE})


urlpatterns = [
    path("optometrists/<uuid:optometrist_id>/availability", AvailabilityView.as_view()),
    path("optometrists/<uuid:optometrist_id>/hours", WeeklyHoursView.as_view()),
    path("optometrists/<uuid:optometrist_id>/time-off", TimeOffListView.as_view()),
    path("optometrists/<uuid:optometrist_id>/time-off/<uuid:time_off_id>", TimeOffView.as_view()),
    path("optometrists/<uuid:optometrist_id>/affected-appointments", AffectedAppointmentListView.as_view()),
    path("optometrists/<uuid:optometrist_id>/upcoming-appointments", UpcomingAppointmentListView.as_view()),
    path("optometrists/<uuid:optometrist_id>/reassignment", ReassignmentView.as_view()),
]
