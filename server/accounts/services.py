from django.contrib.auth import authenticate, password_validation
from django.contrib.auth.hashers import make_password
from django.core.exceptions import ValidationError
from django.db import transaction

from accounts.codes import consume_code
from accounts.models import Account, DeviceToken
from accounts.tokens import issue_token, revoke_all_tokens
from core.errors import InvalidInputError, NotAuthenticatedError


def sign_in(*, email: str, password: str) -> str:
    # authenticate() also hashes the password of an unknown email, so timing does not reveal which accounts exist.
    account = authenticate(email=email, password=password)
    if account is None:
        raise NotAuthenticatedError("Couldn't sign in, try again", code="sign_in_failed")
    return issue_token(account)


def set_password(*, email: str, code: str, password: str) -> str:
    """Create the account or reset its password, end its other sessions and return a bearer token."""
    # Validated first, so that a weak password does not use up the code.
    _validate_password(password, Account(email=email), field_name="password")
    if not consume_code(email=email, code=code):
        raise InvalidInputError(fields={"code": "That code is wrong or has expired. Check it, or send a new one."})
    with transaction.atomic():
        account, _ = Account.objects.update_or_create(email=email, defaults={"password": make_password(password)})
        revoke_all_tokens(account)
        return issue_token(account)


@transaction.atomic
def change_password(*, token: DeviceToken, current_password: str, new_password: str) -> None:
    """Change the password of the account that owns `token`, and end its other sessions."""
    account = token.user
    verify_password(account=account, password=current_password, field_name="current_password")
    _validate_password(new_password, account, field_name="new_password")
    account.set_password(new_password)
    account.save(update_fields=["password"])
    revoke_all_tokens(account, except_token=token)


def verify_password(*, account: Account, password: str, field_name: str = "password") -> None:
    if not account.check_password(password):
        raise InvalidInputError(fields={field_name: "That isn’t your password. Try again."})


def _validate_password(password: str, account: Account, *, field_name: str) -> None:
    try:
        password_validation.validate_password(password, account)
    except ValidationError as error:
        raise InvalidInputError(fields={field_name: error.messages[0]}) from error
