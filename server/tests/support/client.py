from django.test import Client

from accounts.tokens import issue_token
from tests.support.openapi import assert_matches_openapi


class ApiClient(Client):
    """Sends JSON with the account's bearer token, and checks every response against the OpenAPI file."""

    def __init__(self, account=None, *, token=None):
        self.token = issue_token(account) if account else token
        super().__init__(headers={"Authorization": f"Bearer {self.token}"} if self.token else {})

    def request(self, **request):
        response = super().request(**request)
        assert_matches_openapi(response)
        return response

    def post(self, path, data=None, content_type="application/json", **options):
        return super().post(path, data, content_type, **options)

    def put(self, path, data=None, content_type="application/json", **options):
        return super().put(path, data, content_type, **options)

    def patch(self, path, data=None, content_type="application/json", **options):
        return super().patch(path, data, content_type, **options)
