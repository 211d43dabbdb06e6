from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.test.client import encode_multipart
from PIL import Image

BOUNDARY = "FoveaTestBoundary"
MULTIPART_CONTENT_TYPE = f"multipart/form-data; boundary={BOUNDARY}"


def encode_upload(content, file_name):
    return encode_multipart(BOUNDARY, {"file": SimpleUploadedFile(file_name, content)})


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 60), "teal")).save(output, image_format, **options)
    return output.getvalue()
