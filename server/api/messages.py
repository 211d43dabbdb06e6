from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.fields import LineField
from api.common.pagination import PageQuerySerializer, build_page_serializer, get_page
from api.common.permissions import is_admin, is_patient
from api.common.serializers import BaseSerializer, ClientIdSerializer
from api.common.views import ApiView
from api.patient_queries import get_requested_patient_id
from core.database import get_or_raise_not_found
from members.access import get_accessible_patient
from members.models import Member
from messaging.models import MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, Message
from messaging.quotas import count_waiting_emails, get_quota_usage
from messaging.selectors import (
    MAX_UNREAD_COUNT,
    count_other_unread_messages,
    count_unread_messages,
    get_inbox,
    get_sent_messages,
)
from messaging.services import mark_message_read, send_message
from patients.models import Patient
from reports.outreach import get_audience


class MessageDeliverySerializer(BaseSerializer):
    recipient_name = serializers.CharField(source="patient.full_name", allow_null=True)
    sender_name = serializers.CharField()
    recipient_count = serializers.IntegerField()
    read_count = serializers.IntegerField()


class MessageSerializer(BaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.CharField(help_text="`message` if an admin wrote it; otherwise the kind of automatic notice.")
    recipient_patient_id = serializers.UUIDField(source="patient_id", allow_null=True, help_text="Null: everyone.")
    appointment_id = serializers.UUIDField(allow_null=True)
    subject = serializers.CharField()
    body = serializers.CharField()
    sent_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(required=False, allow_null=True, help_text="Only in a patient's inbox.")
    delivery = MessageDeliverySerializer(source="*", required=False, help_text="Only for admins.")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        if "member" in self.context:
            del fields["read_at" if self.context["member"].is_admin else "delivery"]
        return fields


MessagePageSerializer = build_page_serializer(MessageSerializer)


class NewMessageSerializer(ClientIdSerializer):
    recipient_patient_id = serializers.UUIDField(allow_null=True, help_text="Null sends a broadcast.")
    subject = LineField(max_length=MAX_SUBJECT_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class InboxQuerySerializer(BaseSerializer):
    patient_id = serializers.UUIDField(required=False, help_text="Whose inbox; by default the caller's own.")


class MessageListQuerySerializer(InboxQuerySerializer, PageQuerySerializer):
    pass


class UnreadCountSerializer(BaseSerializer):
    unread_count = serializers.IntegerField(max_value=MAX_UNREAD_COUNT)
    other_unread_count = serializers.IntegerField(
        max_value=MAX_UNREAD_COUNT, help_text="For the caller's other patients, without broadcasts."
    )


class AudienceSerializer(BaseSerializer):
    recipient_count = serializers.IntegerField()
    account_count = serializers.IntegerField(help_text="The recipients with an account or a guardian.")


class EmailQuotaSerializer(BaseSerializer):
    daily_limit = serializers.IntegerField()
    remaining_count = serializers.IntegerField()
    waiting_count = serializers.IntegerField(help_text="Queued emails that do not fit into today's quota.")


def can_read_messages(member: Member | None) -> bool:
    return is_admin(member) or is_patient(member)


class BaseMessageView(ApiView):
    def get_inbox_patient(self) -> Patient:
        patient_id = get_requested_patient_id(self.member, self.validate_query(InboxQuerySerializer))
        return get_accessible_patient(self.member, patient_id)

    def get_messages(self) -> QuerySet[Message]:
        if self.member.is_admin:
            return get_sent_messages(self.member)
        return get_inbox(self.member, self.get_inbox_patient())

    def format_response(self, serializer_class: type[BaseSerializer], instance: object) -> object:
        return serializer_class(instance, context={"member": self.member}).data


class MessageListView(BaseMessageView):
    access = {"GET": can_read_messages, "POST": is_admin}

    @extend_schema(
        operation_id="listMessages",
        tags=["messages"],
        parameters=[MessageListQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """A patient's inbox, or for an admin the practice's sent messages. Newest first."""
        cursor = self.validate_query(PageQuerySerializer).get("cursor")
        page = get_page(self.get_messages(), order_by="-sent_at", cursor=cursor)
        return Response(self.format_response(MessagePageSerializer, page))

    @extend_schema(
        operation_id="sendMessage", tags=["messages"], request=NewMessageSerializer, responses={201: MessageSerializer}
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewMessageSerializer)
        message = self.create_once(
            values,
            create=lambda: send_message(
                sender=self.member,
                subject=values["subject"],
                body=values["body"],
                patient_id=values["recipient_patient_id"],
                message_id=values.get("id"),
            ),
            existing=get_sent_messages(self.member),
        )
        return Response(self.format_response(MessageSerializer, message), status=201)


class MessageView(BaseMessageView):
    access = {"GET": can_read_messages}

    @extend_schema(
        operation_id="getMessage", tags=["messages"], parameters=[InboxQuerySerializer], responses=MessageSerializer
    )
    def get(self, request: Request, message_id: UUID) -> Response:
        return Response(
            self.format_response(MessageSerializer, get_or_raise_not_found(self.get_messages(), id=message_id))
        )


class MessageReadView(BaseMessageView):
    access = {"POST": is_patient}

    @extend_schema(
        operation_id="markMessageRead",
        tags=["messages"],
        parameters=[InboxQuerySerializer],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request, message_id: UUID) -> Response:
        mark_message_read(reader=self.member, patient=self.get_inbox_patient(), message_id=message_id)
        return Response(status=204)


class UnreadCountView(BaseMessageView):
    access = {"GET": is_patient}

    @extend_schema(
        operation_id="getUnreadCount",
        tags=["messages"],
        parameters=[InboxQuerySerializer],
        responses=UnreadCountSerializer,
    )
    def get(self, request: Request) -> Response:
        patient = self.get_inbox_patient()
        return Response(
            {
                "unread_count": count_unread_messages(self.member, patient),
                "other_unread_count": count_other_unread_messages(self.member, patient),
            }
        )


class AudienceView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="getAudience",
        tags=["patients"],
        responses=AudienceSerializer,
    )
    def get(self, request: Request) -> Response:
        """Who would get a broadcast that is sent now."""
        return Response(AudienceSerializer(get_audience(self.member.practice)).data)


class EmailQuotaView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(operation_id="getEmailQuota", tags=["messages"], responses=EmailQuotaSerializer)
    def get(self, request: Request) -> Response:
        usage = get_quota_usage(self.member.practice)
        return Response(
            {
                "daily_limit": usage.daily_limit,
                "remaining_count": usage.remaining_count,
                "waiting_count": count_waiting_emails(self.member.practice, usage),
            }
        )


urlpatterns = [
    path("messages", MessageListView.as_view()),
    path("messages/audience", AudienceView.as_view()),
    path("messages/email-quota", EmailQuotaView.as_view()),
    path("messages/unread-count", UnreadCountView.as_view()),
    path("messages/<uuid:message_id>", MessageView.as_view()),
    path("messages/<uuid:message_id>/read", MessageReadView.as_view()),
]
