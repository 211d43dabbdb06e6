from io import BytesIO

from practices.photos import set_photo
from tests.permissions.table import ADMINS, FOREIGN, FOREIGN_OWNER, MEMBERS, Route
from tests.support.uploads import MULTIPART_CONTENT_TYPE, encode_image, encode_upload

ROUTES = [
    Route(
        "PUT",
        "/optometrists/{optometristId}/photo",
        {200: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {
            "optometristId": scenario.optometrist.id,
            "body": encode_upload(encode_image(), "photo.jpg"),
            "content_type": MULTIPART_CONTENT_TYPE,
        },
    ),
    Route(
        "DELETE",
        "/optometrists/{optometristId}/photo",
        {204: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"optometristId": scenario.optometrist.id},
    ),
    Route(
        "GET",
        "/optometrists/{optometristId}/photo/{photoId}",
        {200: MEMBERS, 404: FOREIGN},
        lambda scenario: {
            "optometristId": scenario.optometrist.id,
            "photoId": set_photo(optometrist=scenario.optometrist, file=BytesIO(encode_image())),
        },
    ),
]
