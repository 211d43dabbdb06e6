from typing import Any

from django.urls import path
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import DateField
from api.common.permissions import is_member
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from members.models import Member
from scheduling.policy import get_cutoff_boundary
from scheduling.selectors import get_accessible_appointments, get_practice_service
from scheduling.slots import (
    Visit,
    find_first_open_date,
    get_booking_opening_date,
    get_last_bookable_date,
    get_next_openings,
    get_open_dates,
    get_open_slots,
)

MAX_DAY_COUNT = 100


class VisitQuerySerializer(BaseSerializer):
    service_id = serializers.UUIDField()
    optometrist_id = serializers.UUIDField(required=False, help_text="Omit it for any optometrist.")
    exclude_appointment_id = serializers.UUIDField(
        required=False, help_text="The appointment being moved. It blocks no slot and keeps its service and length."
    )


class SlotQuerySerializer(VisitQuerySerializer):
    date = DateField()
    find_first_open_date = serializers.BooleanField(
        default=False,
        help_text="List the first date from `date` on that has a slot, if there is one within 90 days. "
        "The search starts today if `date` is past or cannot be booked yet.",
    )


class SlotDaysQuerySerializer(VisitQuerySerializer):
    to = DateField(help_text="Inclusive.")

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {**super().get_fields(), "from": DateField()}

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if not 0 <= (values["to"] - values["from"]).days < MAX_DAY_COUNT:
            raise serializers.ValidationError({"to": f"Choose a range of 1 to {MAX_DAY_COUNT} days."})
        return values


class NextOpeningsQuerySerializer(VisitQuerySerializer):
    from_date = DateField(required=False, help_text="Today by default.")


class SlotSerializer(BaseSerializer):
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()


class SlotListSerializer(BaseSerializer):
    date = serializers.DateField(help_text="The date of `slots`.")
    slots = SlotSerializer(many=True)
    cutoff_boundary = serializers.DateTimeField(
        help_text="A patient cannot cancel or move a visit that starts at or before this instant."
    )


class SlotDaysSerializer(BaseSerializer):
    dates = serializers.ListField(child=serializers.DateField())
    last_bookable_date = serializers.DateField(allow_null=True, help_text="Null for staff, who have no limit.")


class OpeningSerializer(BaseSerializer):
    optometrist_id = serializers.UUIDField()
    start_at = serializers.DateTimeField()


class NextOpeningsSerializer(BaseSerializer):
    openings = OpeningSerializer(many=True, help_text="Earliest first. An optometrist without an opening is left out.")
    booking_opens_on = serializers.DateField(allow_null=True, help_text="Set when `fromDate` cannot be booked yet.")


def load_visit(member: Member, query: dict[str, Any]) -> Visit:
    if "exclude_appointment_id" not in query:
        return Visit(member, get_practice_service(member, query["service_id"]))
    appointment = get_or_raise_not_found(
        get_accessible_appointments(member).select_related("service"),
        id=query["exclude_appointment_id"],
        service_id=query["service_id"],
    )
    return Visit(member, appointment.service, appointment)


class SlotListView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="listSlots", tags=["slots"], parameters=[SlotQuerySerializer], responses=SlotListSerializer
    )
    def get(self, request: Request) -> Response:
        """The open slots of one date in the practice time zone."""
        query = self.validate_query(SlotQuerySerializer)
        visit = load_visit(self.member, query)
        optometrist_id, day = query.get("optometrist_id"), query["date"]
        if query["find_first_open_date"]:
            day = find_first_open_date(visit, optometrist_id=optometrist_id, first_date=day)
        starts = get_open_slots(visit, optometrist_id=optometrist_id, day=day)
        slots = [{"start_at": start_at, "end_at": start_at + visit.duration} for start_at in starts]
        cutoff_boundary = get_cutoff_boundary(self.member.practice, timezone.now())
        return Response({"date": day, "slots": slots, "cutoff_boundary": cutoff_boundary})


class SlotDaysView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="listSlotDays", tags=["slots"], parameters=[SlotDaysQuerySerializer], responses=SlotDaysSerializer
    )
    def get(self, request: Request) -> Response:
        """The dates that have an open slot."""
        query = self.validate_query(SlotDaysQuerySerializer)
        dates = get_open_dates(
            load_visit(self.member, query),
            optometrist_id=query.get("optometrist_id"),
            first_date=query["from"],
            last_date=query["to"],
        )
        return Response({"dates": dates, "last_bookable_date": get_last_bookable_date(self.member)})


class NextOpeningsView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="listNextOpenings",
        tags=["slots"],
        parameters=[NextOpeningsQuerySerializer],
        responses=NextOpeningsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Each optometrist's first open slot within 90 days."""
        query = self.validate_query(NextOpeningsQuerySerializer)
        first_date = query.get("from_date") or self.member.practice.get_local_date()
        starts_by_id = get_next_openings(
            load_visit(self.member, query), optometrist_id=query.get("optometrist_id"), first_date=first_date
        )
        openings = [{"optometrist_id": key, "start_at": start_at} for key, start_at in starts_by_id.items()]
        return Response({"openings": openings, "booking_opens_on": get_booking_opening_date(self.member, first_date)})


urlpatterns = [
    path("slots", SlotListView.as_view()),
    path("slots/days", SlotDaysView.as_view()),
    path("slots/next", NextOpeningsView.as_view()),
]
