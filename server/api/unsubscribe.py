"""The page behind an email's unsubscribe link, for any browser. GET changes nothing, as mail scanners follow links."""

from django.http import HttpResponse
from django.template.loader import render_to_string
from django.urls import path
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from api.common.serializers import BaseSerializer
from api.common.views import PublicView
from messaging.unsubscribing import Subscription, find_subscription, has_opted_out, set_subscribed

PAGE_RESPONSES = {(200, "text/html"): OpenApiTypes.STR}


class SubscriptionQuerySerializer(BaseSerializer):
    subscribe = serializers.BooleanField(default=False)


def render_page(subscription: Subscription | None) -> HttpResponse:
    context = {}
    if subscription:
        is_subscribed = not has_opted_out(subscription.practice.id, subscription.address_digest)
        context = {"practice": subscription.practice, "is_subscribed": is_subscribed}
    return HttpResponse(render_to_string("messaging/unsubscribe.html", context))


class UnsubscribeView(PublicView):
    @extend_schema(operation_id="getUnsubscribePage", tags=["unsubscribe"], responses=PAGE_RESPONSES)
    def get(self, request: Request, token: str) -> HttpResponse:
        return render_page(find_subscription(token))

    @extend_schema(
        operation_id="unsubscribe",
        tags=["unsubscribe"],
        parameters=[SubscriptionQuerySerializer],
        request=None,
        responses=PAGE_RESPONSES,
    )
    def post(self, request: Request, token: str) -> HttpResponse:
        """Also the one-click target of RFC 8058. The body is ignored."""
        is_subscribed = self.validate_query(SubscriptionQuerySerializer)["subscribe"]
        subscription = find_subscription(token)
        if subscription:
            set_subscribed(subscription, is_subscribed=is_subscribed)
        return render_page(subscription)


urlpatterns = [path("unsubscribe/<str:token>", UnsubscribeView.as_view())]
