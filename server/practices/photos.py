"""Profile photos. The stored file is always a new square JPEG, so nothing of an upload but its pixels is kept."""

from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import ExifTags, Image, ImageOps

from core.database import get_or_raise_not_found, save_changes
from core.errors import InvalidInputError, NotFoundError, TooLargeError
from core.events import get_practice_group, publish_change
from practices.models import Optometrist

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 50
PHOTO_FORMATS = ["JPEG", "PNG", "WEBP"]
PHOTO_SIZE = (384, 384)
# Above the centre, where the face of a portrait is.
CROP_CENTER = (0.5, 0.35)

UNREADABLE_MESSAGE = "That file isn’t a photo we can read. Choose a JPEG, PNG or WebP image."
TOO_MANY_PIXELS_MESSAGE = f"That photo is too large. Choose one of up to {MAX_PHOTO_MEGAPIXELS} megapixels."


def get_photo_path(photo_id: UUID) -> str:
    return f"photos/{photo_id}.jpg"


def read_photo(photo_id: UUID) -> bytes:
    try:
        with default_storage.open(get_photo_path(photo_id)) as file:
            return bytes(file.read())
    except FileNotFoundError:
        raise NotFoundError from None


def set_photo(*, optometrist: Optometrist, file: IO[bytes]) -> UUID:
    photo_id = uuid4()
    default_storage.save(get_photo_path(photo_id), ContentFile(convert_photo(file)))
    try:
        _replace_photo_id(optometrist, photo_id)
    except Exception:
        default_storage.delete(get_photo_path(photo_id))
        raise
    return photo_id


def remove_photo(*, optometrist: Optometrist) -> None:
    _replace_photo_id(optometrist, None)


def delete_photo_after_commit(photo_id: UUID | None) -> None:
    if photo_id:
        transaction.on_commit(lambda: default_storage.delete(get_photo_path(photo_id)), robust=True)


def convert_photo(file: IO[bytes]) -> bytes:
    try:
        thumbnail = _decode_thumbnail(file)
    except Image.DecompressionBombError as error:
        raise TooLargeError(TOO_MANY_PIXELS_MESSAGE) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(UNREADABLE_MESSAGE, fields={"file": UNREADABLE_MESSAGE}) from error
    # A new image has no EXIF, XMP, comment or ICC profile, and puts transparent areas on white.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(thumbnail, mask=thumbnail)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85, optimize=True)
    return output.getvalue()


def _decode_thumbnail(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=PHOTO_FORMATS) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
            raise TooLargeError(TOO_MANY_PIXELS_MESSAGE)
        # A JPEG is then decoded at the smallest scale that covers PHOTO_SIZE.
        image.draft("RGB", PHOTO_SIZE)
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    # `exif_transpose` rewrites all the metadata, and raises if any tag is damaged, so it gets only the orientation.
    pixels.info.clear()
    pixels.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(pixels, in_place=True)
    return ImageOps.fit(pixels, PHOTO_SIZE, Image.Resampling.LANCZOS, centering=CROP_CENTER)


@transaction.atomic
def _replace_photo_id(optometrist: Optometrist, photo_id: UUID | None) -> None:
    # Without the lock, two concurrent uploads would delete the same previous file and orphan one of theirs.
    locked_optometrist = get_or_raise_not_found(Optometrist.objects.select_for_update(no_key=True), id=optometrist.id)
    delete_photo_after_commit(locked_optometrist.photo_id)
    save_changes(locked_optometrist, {"photo_id": photo_id})
    publish_change([get_practice_group(optometrist.practice_id)], ["optometrists"])
