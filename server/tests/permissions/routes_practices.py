from tests.permissions.table import ADMINS, FOREIGN, FOREIGN_OWNER, MEMBERS, OWNER, Route

ROUTES = [
    Route(
        "POST",
        "/practices",
        {201: {"no_practice"}, 409: MEMBERS | FOREIGN},
        lambda scenario: {"body": {"name": "Bay Optics", "timeZone": "Europe/London"}},
    ),
    Route("GET", "/practice", {200: MEMBERS | FOREIGN}),
    Route("PATCH", "/practice", {200: ADMINS | FOREIGN_OWNER}, lambda scenario: {"body": {"name": "Bay Optics"}}),
    Route("DELETE", "/practice", {409: OWNER, 204: FOREIGN_OWNER}),
    Route("GET", "/services", {200: MEMBERS | FOREIGN}),
    Route(
        "POST",
        "/services",
        {201: ADMINS | FOREIGN_OWNER},
        lambda scenario: {"body": {"name": "Lens fitting", "durationMin": 45}},
    ),
    Route(
        "PATCH",
        "/services/{serviceId}",
        {200: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"serviceId": scenario.service.id, "body": {"active": False}},
    ),
    Route("GET", "/optometrists", {200: MEMBERS | FOREIGN}),
    Route(
        "POST",
        "/optometrists",
        {201: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"body": {"displayName": "Dr. Raman", "serviceIds": [scenario.service.id]}},
    ),
    Route(
        "PATCH",
        "/optometrists/{optometristId}",
        {200: ADMINS, 404: FOREIGN_OWNER},
        lambda scenario: {"optometristId": scenario.optometrist.id, "body": {"yearsExperience": 9}},
    ),
]
