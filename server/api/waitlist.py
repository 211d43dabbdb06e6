from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from django.db.models.expressions import RawSQL
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.appointment_format import AppointmentSerializer
from api.appointments import load_appointment
from api.common.fields import DateField
from api.common.pagination import build_page_serializer, get_page
from api.common.permissions import is_member, is_patient
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from api.guardian_contacts import GuardianContactSerializer, format_guardian_contact
from api.patient_queries import PatientQuerySerializer, get_requested_patient_id
from members.access import get_accessible_patient
from members.guardian_contacts import GUARDIAN_CONTACT_ROWS
from members.models import Member
from waitlist.entries import join_with_appointment, join_without_appointment, leave_waitlist
from waitlist.models import WaitlistEntry
from waitlist.offers import accept_offer, decline_offer, get_offer_states
from waitlist.selectors import filter_waiting, get_accessible_entries

ENTRY_FIELDS = ["pk", "patient_id", "service_id", "appointment_id", "from_date", "created_at"]
# PostgreSQL plans these faster than joins, and runs them only for the rows of the page.
RELATED_VALUE_QUERIES = {
    "service_name": "SELECT name FROM practices_service WHERE id = service_id",
    "optometrist_name": "SELECT display_name FROM practices_optometrist WHERE id = optometrist_id",
    "appointment_start_at": "SELECT start_at FROM scheduling_appointment WHERE id = appointment_id",
}
ANNOTATIONS: dict[str, Any] = {
    "patient_name": F("patient__full_name"),
    "patient_phone": F("patient__phone"),
    "guardian_contact_rows": GUARDIAN_CONTACT_ROWS,
    **{name: RawSQL(sql, []) for name, sql in RELATED_VALUE_QUERIES.items()},
}


class WaitlistOfferSerializer(BaseSerializer):
    id = serializers.UUIDField()
    start_at = serializers.DateTimeField()
    optometrist_name = serializers.CharField()
    is_open = serializers.BooleanField(help_text="False once the time is taken.")
    is_inside_cutoff = serializers.BooleanField(help_text="Whether the patient could not cancel or move it.")


class WaitlistEntrySerializer(BaseSerializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_phone = serializers.CharField(required=False, help_text="Left out for patients.")
    guardian_contact = GuardianContactSerializer(required=False, allow_null=True)
    service_id = serializers.UUIDField()
    service_name = serializers.CharField()
    optometrist_name = serializers.CharField(allow_null=True, help_text="Null means any optometrist.")
    appointment_id = serializers.UUIDField(allow_null=True)
    appointment_start_at = serializers.DateTimeField(allow_null=True)
    from_date = serializers.DateField(allow_null=True)
    created_at = serializers.DateTimeField()
    offers = WaitlistOfferSerializer(many=True)


class NewWaitlistEntrySerializer(BaseSerializer):
    appointment_id = serializers.UUIDField(required=False, help_text="The visit for which an earlier time is sought.")
    service_id = serializers.UUIDField(required=False, help_text="The service, for a patient without a booking.")
    patient_id = serializers.UUIDField(required=False, help_text="With `serviceId`. The caller's own by default.")
    from_date = DateField(required=False, help_text="With `serviceId`. The first date that suits.")
    optometrist_id = serializers.UUIDField(required=False, allow_null=True, help_text="Null means any optometrist.")

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if ("appointment_id" in values) == ("service_id" in values):
            raise serializers.ValidationError({"service_id": "Send either an appointment or a service."})
        return values


def select_entry_rows(entries: QuerySet[WaitlistEntry]) -> QuerySet[WaitlistEntry, Any]:
    """Select named tuples: five model instances for each entry cost several times the query."""
    return entries.annotate(**ANNOTATIONS).values_list(*ENTRY_FIELDS, *ANNOTATIONS, named=True)


def format_entries(rows: list[Any], member: Member) -> list[dict[str, Any]]:
    """Format `rows` from `select_entry_rows`, with their offers."""
    offer_states = get_offer_states(member.practice, [row.pk for row in rows])
    entries = []
    for row in rows:
        entry = row._asdict()
        entry["id"] = entry.pop("pk")
        entry["offers"] = [vars(state) for state in offer_states.get(row.pk, [])]
        guardian_contact_rows = entry.pop("guardian_contact_rows")
        if member.is_staff:
            entry["guardian_contact"] = format_guardian_contact(member.practice, guardian_contact_rows)
        else:
            del entry["patient_phone"]
        entries.append(entry)
    return entries


class WaitlistView(ApiView):
    access = {"GET": is_member, "POST": is_patient}

    @extend_schema(
        operation_id="listWaitlistEntries",
        tags=["waitlist", "appointments", "patients"],
        parameters=[PatientQuerySerializer],
        responses=build_page_serializer(WaitlistEntrySerializer),
    )
    def get(self, request: Request) -> Response:
        """Who is waiting, longest first."""
        query = self.validate_query(PatientQuerySerializer)
        entries = filter_waiting(get_accessible_entries(self.member))
        if patient_id := query.get("patient_id", self.member.patient_id):
            entries = entries.filter(patient=get_accessible_patient(self.member, patient_id))
        page = get_page(select_entry_rows(entries), order_by="created_at", cursor=query.get("cursor"))
        return Response({"results": format_entries(list(page.results), self.member), "next": page.next})

    @extend_schema(
        operation_id="joinWaitlist",
        tags=["waitlist"],
        request=NewWaitlistEntrySerializer,
        responses={201: WaitlistEntrySerializer},
    )
    def post(self, request: Request) -> Response:
        """A repeat for the same appointment, or the same service without one, updates that entry.

        Refusals are 409: `cutoff_passed`, `invalid_status`, `patient_archived`, `limit_reached`.
        """
        values = self.validate_body(NewWaitlistEntrySerializer)
        if "appointment_id" in values:
            entry = join_with_appointment(
                actor=self.member, appointment_id=values["appointment_id"], optometrist_id=values.get("optometrist_id")
            )
        else:
            values["patient_id"] = get_requested_patient_id(self.member, values)
            entry = join_without_appointment(actor=self.member, **values)
        row = select_entry_rows(WaitlistEntry.objects.filter(id=entry.id)).get()
        return Response(format_entries([row], self.member)[0], status=201)


class WaitlistEntryView(ApiView):
    access = {"DELETE": is_member}

    @extend_schema(operation_id="leaveWaitlist", tags=["waitlist"], responses={204: None})
    def delete(self, request: Request, entry_id: UUID) -> Response:
        leave_waitlist(actor=self.member, entry_id=entry_id)
        return Response(status=204)


class OfferView(ApiView):
    access = {"DELETE": is_patient}

    @extend_schema(operation_id="declineOffer", tags=["waitlist"], responses={204: None})
    def delete(self, request: Request, offer_id: UUID) -> Response:
        """The patient stays on the waitlist."""
        decline_offer(actor=self.member, offer_id=offer_id)
        return Response(status=204)


class OfferAcceptanceView(ApiView):
    access = {"POST": is_patient}

    @extend_schema(
        operation_id="acceptOffer",
        tags=["waitlist", "appointments", "slots"],
        request=None,
        responses=AppointmentSerializer,
    )
    def post(self, request: Request, offer_id: UUID) -> Response:
        """Moves the entry's appointment, or books one. Refusals are 409: those of a move, and `offer_expired`."""
        appointment = accept_offer(actor=self.member, offer_id=offer_id)
        return Response(load_appointment(self.member, appointment.id))


urlpatterns = [
    path("waitlist", WaitlistView.as_view()),
    path("waitlist/<uuid:entry_id>", WaitlistEntryView.as_view()),
    path("waitlist/offers/<uuid:offer_id>", OfferView.as_view()),
    path("waitlist/offers/<uuid:offer_id>/acceptance", OfferAcceptanceView.as_view()),
]
