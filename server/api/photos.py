from datetime import timedelta
from uuid import UUID

from django.http import HttpResponse
from django.urls import path
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from api.common.permissions import is_admin, is_member
from api.common.serializers import BaseSerializer
from api.common.uploads import UploadSerializer, get_uploaded_file
from api.common.views import ApiView
from core.database import get_or_raise_not_found
from members.access import get_accessible_optometrists
from practices.photos import MAX_PHOTO_BYTES, read_photo, remove_photo, set_photo

# A replaced photo gets a new id, so a cached one is never stale.
PHOTO_MAX_AGE = timedelta(days=30)


class PhotoSerializer(BaseSerializer):
    photo_id = serializers.UUIDField()


class PhotoView(ApiView):
    access = {"PUT": is_admin, "DELETE": is_admin}
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="setOptometristPhoto", tags=["optometrists"], request=UploadSerializer, responses=PhotoSerializer
    )
    def put(self, request: Request, optometrist_id: UUID) -> Response:
        """Takes a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels."""
        optometrist = get_or_raise_not_found(get_accessible_optometrists(self.member), id=optometrist_id)
        photo_id = set_photo(optometrist=optometrist, file=get_uploaded_file(request, max_bytes=MAX_PHOTO_BYTES))
        return Response(PhotoSerializer({"photo_id": photo_id}).data)

    @extend_schema(operation_id="removeOptometristPhoto", tags=["optometrists"], responses={204: None})
    def delete(self, request: Request, optometrist_id: UUID) -> Response:
        remove_photo(optometrist=get_or_raise_not_found(get_accessible_optometrists(self.member), id=optometrist_id))
        return Response(status=204)


class PhotoFileView(ApiView):
    access = {"GET": is_member}

    @extend_schema(
        operation_id="getOptometristPhoto", tags=["optometrists"], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, optometrist_id: UUID, photo_id: UUID) -> HttpResponse:
        get_or_raise_not_found(get_accessible_optometrists(self.member), id=optometrist_id, photo_id=photo_id)
        response = HttpResponse(read_photo(photo_id), content_type="image/jpeg")
        patch_cache_control(response, private=True, immutable=True, max_age=int(PHOTO_MAX_AGE.total_seconds()))
        return response


urlpatterns = [
    path("optometrists/<uuid:optometrist_id>/photo", PhotoView.as_view()),
    path("optometrists/<uuid:optometrist_id>/photo/<uuid:photo_id>", PhotoFileView.as_view()),
]
