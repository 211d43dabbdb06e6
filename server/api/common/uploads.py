from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers
from rest_framework.request import Request

from api.common.serializers import BaseSerializer
from core.errors import TooLargeError

# Room for the multipart boundaries and part headers around the file.
MULTIPART_OVERHEAD_BYTES = 4096


class UploadSerializer(BaseSerializer):
    file = serializers.FileField()


def get_uploaded_file(request: Request, *, max_bytes: int) -> UploadedFile[bytes]:
    """Return the `file` part of a request to a view with `MultiPartParser`. An oversized body is refused unread."""
    content_length = request.headers.get("Content-Length", "")
    if content_length.isdecimal() and int(content_length) > max_bytes + MULTIPART_OVERHEAD_BYTES:
        raise TooLargeError(f"That file is too large. Choose one of up to {max_bytes // 1024**2} MB.")
    serializer = UploadSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    file: UploadedFile[bytes] = serializer.validated_data["file"]
    return file
