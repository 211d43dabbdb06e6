"""The responses of the availability routes."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework import serializers

from api.appointment_format import AppointmentSerializer, format_appointments, select_appointment_rows
from api.common.fields import BoundedIntegerField
from api.common.pagination import get_page
from api.common.serializers import BaseSerializer
from members.models import Member
from practices.models import Optometrist
from scheduling.availability import HoursRange, get_upcoming_time_off
from scheduling.availability_effects import find_affected_visits, get_slot_preview
from scheduling.models import Appointment, TimeOff

CLOCK_TIME_PATTERN = r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"
CLOCK_TIME_ERRORS = {"invalid": "Enter a time from 00:00 to 24:00."}


class HoursRangeSerializer(BaseSerializer):
    weekday = BoundedIntegerField((0, 6), help_text="0 is Monday.")
    start = serializers.RegexField(CLOCK_TIME_PATTERN, error_messages=CLOCK_TIME_ERRORS)
    end = serializers.RegexField(CLOCK_TIME_PATTERN, error_messages=CLOCK_TIME_ERRORS)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["end"] <= values["start"]:
            raise serializers.ValidationError({"end": "The end must be after the start."})
        return values


class TimeOffSerializer(BaseSerializer):
    id = serializers.UUIDField()
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    note = serializers.CharField()


class UpcomingTimeOffSerializer(TimeOffSerializer):
    affected_count = serializers.IntegerField(help_text="The booked visits that overlap it.")


class AvailabilitySerializer(BaseSerializer):
    optometrist_name = serializers.CharField()
    weekly_hours = HoursRangeSerializer(many=True)
    time_off = UpcomingTimeOffSerializer(many=True, help_text="The periods that have not ended, earliest first.")
    outside_hours_count = serializers.IntegerField(help_text="The affected visits that overlap no time off.")


class CountedAppointmentPageSerializer(BaseSerializer):
    results = AppointmentSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    count = serializers.IntegerField(help_text="Across all pages.")


class PreviewDaySerializer(BaseSerializer):
    date = serializers.DateField()
    starts = serializers.ListField(child=serializers.DateTimeField())


class SlotPreviewSerializer(BaseSerializer):
    service_name = serializers.CharField(help_text="The optometrist's shortest active service.")
    duration_min = serializers.IntegerField()
    days = PreviewDaySerializer(many=True, help_text="Seven dates, from today or from the start of the time off.")


class AvailabilityEffectsSerializer(BaseSerializer):
    open_slots = SlotPreviewSerializer(allow_null=True, help_text="Null if the optometrist cannot be booked.")
    affected_appointments = CountedAppointmentPageSerializer(help_text="The first page of `listAffectedAppointments`.")


class SavedTimeOffSerializer(TimeOffSerializer, AvailabilityEffectsSerializer):
    pass


def parse_hours_ranges(weekly_hours: list[dict[str, Any]]) -> list[HoursRange]:
    return [
        HoursRange(hours["weekday"], parse_clock_time(hours["start"]), parse_clock_time(hours["end"]))
        for hours in weekly_hours
    ]


def parse_clock_time(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


def format_clock_time(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"


def format_time_off(time_off: TimeOff) -> dict[str, Any]:
    return {"id": time_off.id, "start_at": time_off.start_at, "end_at": time_off.end_at, "note": time_off.note}


def load_availability(member: Member, optometrist: Optometrist) -> dict[str, Any]:
    weekly_hours = optometrist.weekly_hours.order_by("weekday", "start_minute")
    visits = find_affected_visits(optometrist, member.practice.zone)
    time_off = []
    ids_in_time_off: set[UUID] = set()
    for period in get_upcoming_time_off(optometrist):
        visit_ids = [visit.id for visit in visits if visit.overlaps(period)]
        ids_in_time_off.update(visit_ids)
        time_off.append({**format_time_off(period), "affected_count": len(visit_ids)})
    return {
        "optometrist_name": optometrist.display_name,
        "weekly_hours": [
            {"weekday": weekday, "start": format_clock_time(start), "end": format_clock_time(end)}
            for weekday, start, end in weekly_hours.values_list("weekday", "start_minute", "end_minute")
        ],
        "time_off": time_off,
        "outside_hours_count": len(visits) - len(ids_in_time_off),
    }


def load_counted_page(member: Member, appointments: QuerySet[Appointment], cursor: str | None) -> dict[str, Any]:
    page = get_page(select_appointment_rows(appointments), order_by="start_at", cursor=cursor)
    results = format_appointments(page.results, member)
    count = appointments.count() if cursor or page.next else len(results)
    return {"results": results, "next": page.next, "count": count}


def load_affected_page(member: Member, optometrist: Optometrist, cursor: str | None = None) -> dict[str, Any]:
    visit_ids = [visit.id for visit in find_affected_visits(optometrist, member.practice.zone)]
    return load_counted_page(member, Appointment.objects.filter(id__in=visit_ids), cursor)


def load_effects(member: Member, optometrist: Optometrist, first_date: date) -> dict[str, Any]:
    preview = get_slot_preview(member, optometrist, first_date)
    open_slots = preview and {
        "service_name": preview.service.name,
        "duration_min": preview.service.duration_min,
        "days": [day._asdict() for day in preview.days],
    }
    return {"open_slots": open_slots, "affected_appointments": load_affected_page(member, optometrist)}


def load_time_off_effects(member: Member, time_off: TimeOff) -> dict[str, Any]:
    return load_effects(member, time_off.optometrist, time_off.start_at.astimezone(member.practice.zone).date())
