from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import DateField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_patient, is_staff
from api.common.serializers import BaseSerializer, serialize_instance
from api.common.views import ApiView
from api.guardian_contacts import GuardianContactSerializer, format_guardian_contact
from api.patient_queries import get_requested_patient_id
from members.access import get_accessible_patient
from members.guardian_contacts import GUARDIAN_CONTACT_ROWS
from patients.audit import AuditSubject
from practices.models import Practice
from recalls.models import Recall
from recalls.selectors import (
    RecallState,
    find_earliest_due_date,
    find_next_exam_recall,
    get_due_recalls,
    get_recall_state,
    needs_next_exam_date,
)
from recalls.services import dismiss_recall, set_next_exam

# Whether a recall is due also depends on the patient's visits, exams, plans and archiving.
READ_TAGS = ["recalls", "appointments", "exams", "patients", "plans"]


class RecallSerializer(BaseSerializer):
    id = serializers.UUIDField()
    due_date = serializers.DateField()
    plan_id = serializers.UUIDField(allow_null=True, help_text="The plan to follow up, or null for the next exam.")
    optometrist_id = serializers.UUIDField(allow_null=True)
    notified_at = serializers.DateTimeField(allow_null=True)
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField(source="patient.full_name")
    patient_phone = serializers.CharField(source="patient.phone")
    guardian_contact = GuardianContactSerializer(allow_null=True)


RecallPageSerializer = build_page_serializer(RecallSerializer)


class RecallQuerySerializer(PageQuerySerializer):
    overdue = serializers.BooleanField(default=False)


class DueVisitQuerySerializer(BaseSerializer):
    patient_id = serializers.UUIDField(required=False, help_text="The caller's own by default.")


class DueVisitSerializer(BaseSerializer):
    due_date = serializers.DateField(allow_null=True, help_text="Null unless the patient should book now.")


class NextExamSerializer(BaseSerializer):
    due_date = serializers.DateField(allow_null=True)
    state = serializers.ChoiceField([state.value for state in RecallState])
    needs_date = serializers.BooleanField(help_text="Whether completing a visit today should propose a new date.")


class NextExamChangeSerializer(BaseSerializer):
    due_date = DateField(allow_null=True, help_text="Null for no recall.")
    appointment_id = serializers.UUIDField(required=False, help_text="The visit at which the date was chosen.")


def build_next_exam_response(practice: Practice, recall: Recall | None) -> Response:
    return Response(
        {
            "due_date": recall.due_date if recall else None,
            "state": get_recall_state(practice, recall),
            "needs_date": needs_next_exam_date(practice, recall),
        }
    )


class RecallListView(ApiView):
    access = {"GET": is_staff}

    @extend_schema(
        operation_id="listRecalls", tags=READ_TAGS, parameters=[RecallQuerySerializer], responses=RecallPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Those due in the next 30 days or, with `overdue`, before today. The dates nearest to today come first."""
        query = self.validate_query(RecallQuerySerializer)
        practice = self.member.practice
        due_recalls = get_due_recalls(practice).select_related("patient")
        recalls: QuerySet[Any] = due_recalls.annotate(guardian_contact_rows=GUARDIAN_CONTACT_ROWS)
        today = practice.get_local_date()
        if query["overdue"]:
            page = get_page(recalls.filter(due_date__lt=today), order_by="-due_date", cursor=query.get("cursor"))
        else:
            page = get_page(recalls.filter(due_date__gte=today), order_by="due_date", cursor=query.get("cursor"))
        for recall in page.results:
            recall.guardian_contact = format_guardian_contact(practice, recall.guardian_contact_rows)
        return Response(serialize_instance(RecallPageSerializer, page))


class RecallDismissalView(ApiView):
    access = {"POST": is_staff}

    @extend_schema(operation_id="dismissRecall", tags=["recalls"], request=None, responses={204: None})
    def post(self, request: Request, recall_id: UUID) -> Response:
        dismiss_recall(actor=self.member, recall_id=recall_id)
        return Response(status=204)


class DueVisitView(ApiView):
    access = {"GET": is_patient}

    @extend_schema(
        operation_id="getDueVisit", tags=READ_TAGS, parameters=[DueVisitQuerySerializer], responses=DueVisitSerializer
    )
    def get(self, request: Request) -> Response:
        """It gives no cause, so a guardian who may not read the patient's care gets it too."""
        patient_id = get_requested_patient_id(self.member, self.validate_query(DueVisitQuerySerializer))
        patient = get_accessible_patient(self.member, patient_id)
        return Response({"due_date": find_earliest_due_date(self.member.practice, patient.id)})


class NextExamView(ApiView):
    access = {"GET": is_staff, "PUT": is_staff}

    @extend_schema(operation_id="getNextExam", tags=READ_TAGS, responses=NextExamSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        patient = get_accessible_patient(self.member, patient_id)
        self.record_read(patient.id, AuditSubject.RECALL)
        return build_next_exam_response(self.member.practice, find_next_exam_recall(patient.id))

    @extend_schema(
        operation_id="setNextExam", tags=["recalls"], request=NextExamChangeSerializer, responses=NextExamSerializer
    )
    def put(self, request: Request, patient_id: UUID) -> Response:
        values = self.validate_body(NextExamChangeSerializer)
        recall = set_next_exam(actor=self.member, patient_id=patient_id, **values)
        return build_next_exam_response(self.member.practice, recall)


urlpatterns = [
    path("recalls", RecallListView.as_view()),
    path("recalls/due-visit", DueVisitView.as_view()),
    path("recalls/<uuid:recall_id>/dismissal", RecallDismissalView.as_view()),
    path("patients/<uuid:patient_id>/next-exam", NextExamView.as_view()),
]
