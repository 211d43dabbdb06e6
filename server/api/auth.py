from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.codes import send_code
from accounts.services import change_password, set_password, sign_in, verify_password
from accounts.tokens import revoke_session, revoke_token
from api.common.fields import CodeField, EmailField
from api.common.permissions import is_signed_in
from api.common.serializers import BaseSerializer
from api.common.views import ApiView, PublicView
from core.rate_limits import enforce_rate_limit


def build_password_field(min_length: int = 1) -> serializers.CharField:
    return serializers.CharField(min_length=min_length, max_length=128, trim_whitespace=False)


class CodeSerializer(BaseSerializer):
    email = EmailField()


class NewPasswordSerializer(BaseSerializer):
    email = EmailField()
    code = CodeField(max_length=8)
    password = build_password_field(min_length=8)


class SignInSerializer(BaseSerializer):
    email = EmailField()
    password = build_password_field()


class PasswordChangeSerializer(BaseSerializer):
    current_password = build_password_field()
    new_password = build_password_field(min_length=8)


class PasswordVerificationSerializer(BaseSerializer):
    password = build_password_field()


class SessionSerializer(BaseSerializer):
    token = serializers.CharField()


class RevocationSerializer(BaseSerializer):
    session_id = serializers.CharField(max_length=64)


class CodeView(PublicView):
    @extend_schema(operation_id="requestCode", tags=["auth"], request=CodeSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        """Emails an eight-digit code, whether or not the address has an account."""
        email = self.validate_body(CodeSerializer)["email"]
        enforce_rate_limit("code_per_address", self.get_client_address())
        enforce_rate_limit("code_per_email", email)
        send_code(email=email)
        return Response(status=202)


class PasswordView(PublicView):
    @extend_schema(
        operation_id="setPassword", tags=["auth"], request=NewPasswordSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Creates the account, or resets its password and ends its sessions."""
        values = self.validate_body(NewPasswordSerializer)
        enforce_rate_limit("code_attempt_per_address", self.get_client_address())
        return Response({"token": set_password(**values)})


class SignInView(PublicView):
    @extend_schema(operation_id="signIn", tags=["auth"], request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = self.validate_body(SignInSerializer)
        enforce_rate_limit("password_attempt_per_address", self.get_client_address())
        enforce_rate_limit("password_attempt_per_email", values["email"])
        return Response({"token": sign_in(**values)})


class SignOutView(ApiView):
    access = {"POST": is_signed_in}

    @extend_schema(operation_id="signOut", tags=["auth"], request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(self.token)
        return Response(status=204)


class RevocationView(PublicView):
    @extend_schema(operation_id="revokeSession", tags=["auth"], request=RevocationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Completes a sign-out that was made offline, after which the app no longer has the token."""
        revoke_session(self.validate_body(RevocationSerializer)["session_id"])
        return Response(status=204)


class PasswordChangeView(ApiView):
    access = {"POST": is_signed_in}

    @extend_schema(
        operation_id="changePassword", tags=["auth"], request=PasswordChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Also ends the account's other sessions."""
        values = self.validate_body(PasswordChangeSerializer)
        enforce_rate_limit("password_check_per_account", self.account.id)
        change_password(token=self.token, **values)
        return Response(status=204)


class PasswordVerificationView(ApiView):
    access = {"POST": is_signed_in}

    @extend_schema(
        operation_id="verifyPassword", tags=["auth"], request=PasswordVerificationSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Checks the caller's password, to unlock the staff app."""
        values = self.validate_body(PasswordVerificationSerializer)
        enforce_rate_limit("password_check_per_account", self.account.id)
        verify_password(account=self.account, **values)
        return Response(status=204)


urlpatterns = [
    path("auth/code", CodeView.as_view()),
    path("auth/password", PasswordView.as_view()),
    path("auth/password/change", PasswordChangeView.as_view()),
    path("auth/revocations", RevocationView.as_view()),
    path("auth/signin", SignInView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("auth/verify", PasswordVerificationView.as_view()),
]
