from tests.permissions.table import EVERYONE, FOREIGN, FOREIGN_OWNER, MEMBERS, OWNER, SIGNED_IN, Route

# The password routes get an empty body: a 400 shows that the caller passed the access check.
ROUTES = [
    Route("GET", "/health", {200: EVERYONE}),
    Route("POST", "/auth/code", {202: EVERYONE}, lambda scenario: {"body": {"email": "new@example.com"}}),
    Route("POST", "/auth/password", {400: EVERYONE}),
    Route("POST", "/auth/revocations", {204: EVERYONE}, lambda scenario: {"body": {"sessionId": "0" * 64}}),
    Route("POST", "/auth/signin", {400: EVERYONE}),
    Route("POST", "/auth/signout", {204: SIGNED_IN}),
    Route("POST", "/auth/password/change", {400: SIGNED_IN}),
    Route("POST", "/auth/verify", {400: SIGNED_IN}),
    Route("GET", "/me", {200: SIGNED_IN}),
    Route("PATCH", "/me", {200: MEMBERS | FOREIGN}, lambda scenario: {"body": {"pushEnabled": False}}),
    Route("DELETE", "/me", {409: OWNER | FOREIGN_OWNER, 204: SIGNED_IN}),
]
