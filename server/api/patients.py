from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import DateOfBirthField, EmailField, LineField, PhoneField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_member, is_staff
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from members.access import get_accessible_patients, get_care_patients
from members.guardianships import has_care_guardian, publish_guardian_change
from members.models import Member
from patients.audit import AuditSubject
from patients.models import Patient
from patients.search import filter_by_date_of_birth, find_search_words, parse_search_query
from patients.services import add_patient, update_patient


class PatientSummarySerializer(BaseSerializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    date_of_birth = serializers.DateField()
    email = serializers.CharField()
    phone = serializers.CharField()
    archived = serializers.BooleanField()


PatientPageSerializer = build_page_serializer(PatientSummarySerializer)
SUMMARY_FIELDS = list(PatientSummarySerializer().fields)


class PatientSerializer(PatientSummarySerializer):
    created_at = serializers.DateTimeField()
    has_account = serializers.SerializerMethodField()

    def get_has_account(self, patient: Patient) -> bool:
        return hasattr(patient, "member")


class PatientDetailsSerializer(PatientSerializer):
    has_care_guardian = serializers.BooleanField(required=False, help_text="Only for staff.")


class PatientSearchQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(required=False, allow_blank=True, max_length=200)
    archived = serializers.BooleanField(default=False)


class PatientValuesSerializer(BaseSerializer):
    full_name = LineField(max_length=150)
    date_of_birth = DateOfBirthField()
    email = EmailField(required=False, allow_blank=True)
    phone = PhoneField(required=False, allow_blank=True)


class NewPatientSerializer(ClientIdSerializer, PatientValuesSerializer):
    allow_duplicate = serializers.BooleanField(default=False)


class PatientChangesSerializer(PatientValuesSerializer):
    archived = serializers.BooleanField(required=False)


def get_patients_with_accounts(member: Member) -> QuerySet[Patient]:
    return get_care_patients(member).select_related("member")


def search_patients(member: Member, *, q: str = "", archived: bool, cursor: str | None = None) -> dict[str, Any]:
    """Select tuples: model instances and a serializer cost several times the query."""
    query = parse_search_query(q)
    if query.prefixes and query.dates_of_birth is None:
        search_words = find_search_words(practice_id=member.practice_id, archived=archived, prefixes=query.prefixes)
        return _get_summary_page(search_words, prefix="patient__", order_by="sort_key", cursor=cursor)
    patients = get_accessible_patients(member).filter(archived=archived)
    if query.dates_of_birth is not None:
        patients = filter_by_date_of_birth(patients, query)
    return _get_summary_page(patients, prefix="", order_by="normalized_name", cursor=cursor)


def _get_summary_page(queryset: QuerySet[Any], *, prefix: str, order_by: str, cursor: str | None) -> dict[str, Any]:
    """`prefix` is the lookup from the model of `queryset` to the patient."""
    rows = queryset.values_list("pk", order_by, *(prefix + name for name in SUMMARY_FIELDS), named=True)
    page = get_page(rows, order_by=order_by, cursor=cursor)
    results = [dict(zip(SUMMARY_FIELDS, values, strict=True)) for _, _, *values in page.results]
    return {"results": results, "next": page.next}


class PatientListView(ApiView):
    access = {"GET": is_staff, "POST": is_staff}

    @extend_schema(
        operation_id="listPatients",
        tags=["patients"],
        parameters=[PatientSearchQuerySerializer],
        responses=PatientPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """`q` holds the starts of words of the name, a date of birth, or both."""
        return Response(search_patients(self.member, **self.validate_query(PatientSearchQuerySerializer)))

    @extend_schema(
        operation_id="createPatient",
        tags=["patients"],
        request=NewPatientSerializer,
        responses={201: PatientSerializer},
    )
    def post(self, request: Request) -> Response:
        """The name and date of birth of an existing record give 409 `duplicate_patient`, unless `allowDuplicate`."""
        values = self.validate_body(NewPatientSerializer)
        allow_duplicate = values.pop("allow_duplicate")
        patient = self.create_once(
            values,
            create=lambda: add_patient(
                actor=self.member, practice=self.member.practice, values=values, allow_duplicate=allow_duplicate
            ),
            existing=get_patients_with_accounts(self.member),
        )
        return Response(PatientSerializer(patient).data, status=201)


class PatientView(ApiView):
    access = {"GET": is_member, "PATCH": is_member}

    @extend_schema(operation_id="getPatient", tags=["patients"], responses=PatientDetailsSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        patient = get_or_raise_not_found(get_patients_with_accounts(self.member), id=patient_id)
        self.record_read(patient.id, AuditSubject.DETAILS)
        details = dict(PatientSerializer(patient).data)
        if self.member.is_staff:
            details["has_care_guardian"] = has_care_guardian(patient, self.member.practice.get_local_date())
        return Response(details)

    @extend_schema(
        operation_id="updatePatient",
        tags=["patients", "appointments"],
        request=PatientChangesSerializer,
        responses=PatientSerializer,
    )
    def patch(self, request: Request, patient_id: UUID) -> Response:
        """A patient can change only their own `email` and `phone`."""
        changes = self.validate_body(PatientChangesSerializer)
        patients = get_patients_with_accounts(self.member)
        if not self.member.is_staff:
            # A guardian could otherwise enter an address that keeps receiving notices after their access ends.
            patients = patients.filter(member=self.member)
        patient = update_patient(actor=self.member, patients=patients, patient_id=patient_id, changes=changes)
        if changes.keys() & {"full_name", "date_of_birth"}:
            publish_guardian_change(patient.id)
        return Response(PatientSerializer(patient).data)


urlpatterns = [
    path("patients", PatientListView.as_view()),
    path("patients/<uuid:patient_id>", PatientView.as_view()),
]
