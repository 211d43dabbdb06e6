from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import DateField, LineField
from api.common.pagination import build_page_serializer, get_page
from api.common.permissions import is_member, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.patient_queries import STAFF_ONLY, PatientQuerySerializer, get_requested_patient
from clinical.history import create_history_entry, get_accessible_history, mark_history_entry_in_error
from clinical.models import HistoryKind
from patients.audit import AuditSubject


class HistoryHighlightSerializer(BaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(HistoryKind.values)
    text = serializers.CharField()


class PatientHistoryEntrySerializer(HistoryHighlightSerializer):
    patient_id = serializers.UUIDField()
    recorded_at = serializers.DateField()


class HistoryEntrySerializer(PatientHistoryEntrySerializer):
    author_name = serializers.CharField(required=False, help_text=STAFF_ONLY)
    entered_in_error_at = serializers.DateTimeField(required=False, allow_null=True, help_text=STAFF_ONLY)
    entered_in_error_by = serializers.CharField(required=False, help_text=STAFF_ONLY)


class NewHistoryEntrySerializer(ClientIdSerializer):
    patient_id = serializers.UUIDField()
    kind = serializers.ChoiceField(HistoryKind.values)
    text = LineField(max_length=500)
    recorded_at = DateField(required=False, help_text="Today in the practice time zone by default.")


class HistoryListView(ApiView):
    access = {"GET": is_member, "POST": is_staff}

    @extend_schema(
        operation_id="listHistoryEntries",
        tags=["history"],
        parameters=[PatientQuerySerializer],
        responses=build_page_serializer(HistoryEntrySerializer),
    )
    def get(self, request: Request) -> Response:
        """One patient's entries, latest first. Only staff get those entered in error."""
        query = self.validate_query(PatientQuerySerializer)
        patient = get_requested_patient(self.member, query)
        entries = get_accessible_history(self.member).filter(patient=patient)
        page = get_page(entries, order_by="-recorded_at", cursor=query.get("cursor"))
        self.record_read(patient.id, AuditSubject.HISTORY)
        entry_serializer = HistoryEntrySerializer if self.member.is_staff else PatientHistoryEntrySerializer
        return Response(build_page_serializer(entry_serializer)(page).data)

    @extend_schema(
        operation_id="createHistoryEntry",
        tags=["history"],
        request=NewHistoryEntrySerializer,
        responses={201: HistoryEntrySerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewHistoryEntrySerializer)
        arguments = {name: value for name, value in values.items() if name != "id"}
        entry = self.create_once(
            values,
            create=lambda: create_history_entry(actor=self.member, entry_id=values.get("id"), **arguments),
            existing=get_accessible_history(self.member),
        )
        return Response(HistoryEntrySerializer(entry).data, status=201)


class HistoryErrorMarkView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(
        operation_id="markHistoryEntryInError", tags=["history"], request=None, responses=HistoryEntrySerializer
    )
    def post(self, request: Request, entry_id: UUID) -> Response:
        return Response(HistoryEntrySerializer(mark_history_entry_in_error(actor=self.member, entry_id=entry_id)).data)


urlpatterns = [
    path("history", HistoryListView.as_view()),
    path("history/<uuid:entry_id>/entered-in-error", HistoryErrorMarkView.as_view()),
]
