from tests.permissions.table import ADMINS, FOREIGN_OWNER, Route

ROUTES = [Route("GET", "/practice/setup", {200: ADMINS | FOREIGN_OWNER})]
