from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_admin
from api.common.serializers import BaseSerializer
from api.common.views import ApiView
from reports.overview import Period, get_overview


class OverviewQuerySerializer(BaseSerializer):
    period = serializers.ChoiceField(
        [period.value for period in Period], help_text="Eight weeks that end, or start, with the current one."
    )


class FiguresSerializer(BaseSerializer):
    visit_count = serializers.IntegerField(help_text="Booked, checked-in and completed visits.")
    no_show_rate = serializers.FloatField(allow_null=True, help_text="No-shows over no-shows and arrivals, 0 to 1.")
    booked_share = serializers.FloatField(
        allow_null=True, help_text="The time of uncancelled appointments over weekly hours minus time off, 0 to 1."
    )
    recalls_due_count = serializers.IntegerField(help_text="By due date, if the patient is neither booked nor seen.")


class SeriesSerializer(BaseSerializer):
    total = FiguresSerializer()
    weeks = FiguresSerializer(many=True, help_text="In the order of `weekStarts`.")


class OptometristSeriesSerializer(SeriesSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class OverviewSerializer(BaseSerializer):
    week_starts = serializers.ListField(child=serializers.DateField(), help_text="Mondays in the practice time zone.")
    practice = SeriesSerializer()
    optometrists = OptometristSeriesSerializer(many=True)


class OverviewView(ApiView):
    access = {"GET": is_admin}

    @extend_schema(
        operation_id="getOverview",
        tags=["appointments", "availability", "exams", "optometrists", "patients", "plans", "recalls"],
        parameters=[OverviewQuerySerializer],
        responses=OverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        period = Period(self.validate_query(OverviewQuerySerializer)["period"])
        return Response(get_overview(self.member.practice, period))


urlpatterns = [path("overview", OverviewView.as_view())]
