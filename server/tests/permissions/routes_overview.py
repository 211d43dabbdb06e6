from tests.permissions.table import ADMINS, FOREIGN_OWNER, Route

ROUTES = [Route("GET", "/overview", {200: ADMINS | FOREIGN_OWNER}, lambda scenario: {"query": {"period": "past"}})]
