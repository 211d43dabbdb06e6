import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from core.errors import DomainError
from practices.photos import MAX_PHOTO_BYTES, PHOTO_FORMATS, PHOTO_SIZE, convert_photo
from tests.support.factories import OptometristFactory
from tests.support.uploads import MULTIPART_CONTENT_TYPE, encode_image, encode_upload


@pytest.fixture
def optometrist(practice):
    return OptometristFactory(practice=practice)


@pytest.fixture
def upload_photo(owner_client, optometrist):
    def send_upload(content=None):
        body = encode_upload(encode_image() if content is None else content, "photo.jpg")
        return owner_client.put(f"/optometrists/{optometrist.id}/photo", body, MULTIPART_CONTENT_TYPE)

    return send_upload


def list_stored_ids(media_directory):
    return [path.stem for path in media_directory.rglob("*.jpg")]


def convert_image(image, image_format="JPEG", **options):
    return Image.open(BytesIO(convert_photo(BytesIO(encode_image(image, image_format, **options)))))


def build_png_with_declared_size(width, height):
    png = encode_image(image_format="PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def test_patient_gets_the_uploaded_photo_as_a_square_jpeg(upload_photo, optometrist, patient_client):
    upload_photo(encode_image(Image.new("RGB", (1200, 900), "teal"), "PNG"))

    [profile] = patient_client.get("/optometrists").json()["results"]
    response = patient_client.get(f"/optometrists/{optometrist.id}/photo/{profile['photoId']}")

    photo = Image.open(BytesIO(response.content))
    assert (response["Content-Type"], photo.format, photo.size) == ("image/jpeg", "JPEG", PHOTO_SIZE)
    assert "private" in response["Cache-Control"]


def test_exif_orientation_is_applied():
    image = Image.new("L", (100, 100), "white")
    image.paste("black", (0, 0, 50, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = convert_image(image, exif=exif).convert("1", dither=Image.Dither.NONE)

    assert (photo.getpixel((350, 30)), photo.getpixel((30, 350))) == (0, 255)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"private place"
    upload = encode_image(exif=exif, comment="private comment", xmp=b"<x>private xmp</x>")

    assert upload.count(b"private") == 4
    assert b"private" not in convert_photo(BytesIO(upload))


def test_transparent_pixels_become_white():
    assert convert_image(Image.new("RGBA", (50, 50)), "PNG").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("1", "PNG"), ("RGB", "WEBP")])
def test_color_modes_and_formats_are_converted(mode, image_format):
    assert convert_image(Image.new(mode, (30, 90)), image_format).size == PHOTO_SIZE


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image(Image.linear_gradient("L"))[:-400]],
    ids=["empty", "not an image", "unsupported format", "truncated"],
)
def test_unreadable_file_is_refused_and_keeps_the_current_photo(upload_photo, media_directory, content):
    photo_id = upload_photo().json()["photoId"]

    response = upload_photo(content)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["file"])
    assert list_stored_ids(media_directory) == [photo_id]


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_damaged_header_gives_a_photo_or_a_refusal(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "camera"})
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    random = Random(1)
    outcomes = set()
    for _ in range(100):
        content = bytearray(encode_image(image_format=image_format, exif=exif))
        for index in random.sample(range(150), 3):
            content[index] = random.randrange(256)
        try:
            outcomes.add(Image.open(BytesIO(convert_photo(BytesIO(content)))).size)
        except DomainError:
            outcomes.add("refused")

    assert outcomes <= {PHOTO_SIZE, "refused"}


def test_oversized_file_is_refused(upload_photo):
    response = upload_photo(bytes(MAX_PHOTO_BYTES + 10_000))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


@pytest.mark.parametrize("side_length", [7_100, 100_000])
def test_decompression_bomb_is_refused_from_its_header(upload_photo, side_length):
    response = upload_photo(build_png_with_declared_size(side_length, side_length))

    assert response.status_code == 413
    assert "50 megapixels" in response.json()["message"]


def test_replacing_deletes_the_previous_file(upload_photo, media_directory, django_capture_on_commit_callbacks):
    upload_photo()

    with django_capture_on_commit_callbacks(execute=True):
        photo_id = upload_photo().json()["photoId"]

    assert list_stored_ids(media_directory) == [photo_id]


@pytest.mark.parametrize("path", ["/optometrists/{id}/photo", "/practice"])
def test_deleting_removes_the_file(
    upload_photo, owner_client, optometrist, media_directory, django_capture_on_commit_callbacks, path
):
    upload_photo()

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete(path.format(id=optometrist.id))

    assert list_stored_ids(media_directory) == []


def test_photo_of_another_profile_is_not_found(upload_photo, practice, owner_client):
    photo_id = upload_photo().json()["photoId"]

    response = owner_client.get(f"/optometrists/{OptometristFactory(practice=practice).id}/photo/{photo_id}")

    assert response.status_code == 404
