from collections.abc import Callable, Mapping
from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Any, ClassVar, cast
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.cache import patch_cache_control
from rest_framework.exceptions import MethodNotAllowed
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.models import Account, DeviceToken
from api.common.camel_case import to_snake_case
from api.common.permissions import AccessCheck
from api.common.serializers import BaseSerializer
from core.database import ModelT, get_or_raise_not_found
from core.errors import InvalidInputError, NotAllowedError, NotAuthenticatedError
from core.idempotency import claim_client_id
from members.models import Member
from members.sessions import find_member
from patients.audit import AuditAction, AuditSubject, record_audit_entry


class BaseView(APIView):
    http_method_names = ["get", "post", "put", "patch", "delete"]

    def finalize_response(self, request: Request, response: Response, *args: object, **kwargs: object) -> Response:
        response = super().finalize_response(request, response, *args, **kwargs)
        if not response.has_header("Cache-Control"):
            # A phone's HTTP cache is not encrypted and outlives sign-out.
            patch_cache_control(response, no_store=True)
        return response

    def validate_body(self, serializer_class: type[BaseSerializer]) -> dict[str, Any]:
        # Django reads a chunked body as empty, so a PATCH would return 200 without saving anything.
        if "HTTP_TRANSFER_ENCODING" in self.request.META:
            raise InvalidInputError("The request body needs a Content-Length header.")
        return _validate_data(serializer_class, self.request.data, partial=self.request.method == "PATCH")

    def validate_query(self, serializer_class: type[BaseSerializer]) -> dict[str, Any]:
        query = {to_snake_case(name): value for name, value in self.request.query_params.items()}
        return _validate_data(serializer_class, query, partial=False)

    def get_client_address(self) -> str:
        """Return the subject of per-address rate limits. For IPv6 it is the /64, all of which one client can use."""
        address = BaseThrottle().get_ident(self.request) or ""
        with suppress(ValueError):
            ipv6_address = IPv6Address(address)
            return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
        return address


class PublicView(BaseView):
    """A route that needs no session."""

    authentication_classes = []
    permission_classes = []


class ApiView(BaseView):
    """A route that needs a session. `access` holds the role check of each HTTP method; an unlisted one is refused."""

    permission_classes = []
    access: ClassVar[Mapping[str, AccessCheck]]

    def check_permissions(self, request: Request) -> None:
        if request.auth is None:
            raise NotAuthenticatedError
        method = request.method or ""
        if method not in self.access:
            raise MethodNotAllowed(method)
        if not self.access[method](find_member(self.account)):
            raise NotAllowedError

    @property
    def token(self) -> DeviceToken:
        return cast(DeviceToken, self.request.auth)

    @property
    def account(self) -> Account:
        return self.token.user

    @property
    def member(self) -> Member:
        return self.account.member

    def record_read(self, patient_id: UUID, subject: AuditSubject) -> None:
        record_audit_entry(actor=self.member, patient_id=patient_id, action=AuditAction.READ, subject=subject)

    def create_once(
        self, values: dict[str, Any], *, create: Callable[[], ModelT], existing: QuerySet[ModelT]
    ) -> ModelT:
        """Call `create`, unless this request repeats one with the same `values["id"]`: then load it from `existing`."""
        client_id = values.get("id")
        with transaction.atomic():
            if client_id is None or claim_client_id(client_id, f"{self.account.id} {self.request.path} {values!r}"):
                return create()
        return get_or_raise_not_found(existing, id=client_id)


def _validate_data(serializer_class: type[BaseSerializer], data: object, *, partial: bool) -> dict[str, Any]:
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
