from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Account, DeviceToken
from members.sessions import find_valid_token, record_token_use


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, DeviceToken]:
        token = find_valid_token(key)
        if token is None:
            raise AuthenticationFailed
        record_token_use(token)
        return token.user, token
