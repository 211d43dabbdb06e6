from tests.permissions.table import FOREIGN_OWNER, STAFF, Route

ROUTES = [
    Route(
        "PUT",
        "/optometrists/{optometristId}/hours",
        {200: STAFF, 404: FOREIGN_OWNER},
        lambda scenario: {
            "optometristId": scenario.optometrist.id,
            "body": {"weeklyHours": [{"weekday": 0, "start": "09:00", "end": "12:00"}]},
        },
    ),
]
