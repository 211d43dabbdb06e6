"""Turns every failure into the API's one error shape: `{code, message, fields?}`."""

import logging
from collections.abc import Iterator, Mapping

from django.db import IntegrityError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.database import get_violated_constraint
from core.errors import DomainError, InvalidInputError, NotAuthenticatedError, NotFoundError, RateLimitedError
from core.idempotency import IdConflictError

logger = logging.getLogger(__name__)


class UnavailableError(DomainError):
    status = 503
    default_code = "unavailable"
    default_message = "Fovea can’t do that right now. Try again in a moment."


class ServerError(DomainError):
    status = 500
    default_code = "server_error"
    default_message = "Something went wrong on our side. Try again."


def handle_exception(exception: Exception, context: Mapping[str, object]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    response = Response(_build_body(error), status=error.status)
    if isinstance(error, NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    if isinstance(error, RateLimitedError):
        response["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body(InvalidInputError("The request is malformed.")), status=400)


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body(NotFoundError()), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(_build_body(ServerError()), status=500)


def _build_body(error: DomainError) -> dict[str, object]:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return body


def _convert_exception(exception: Exception) -> DomainError | None:
    match exception:
        case DomainError():
            return exception
        case exceptions.ValidationError():
            return InvalidInputError(fields=dict(_flatten_errors(exception.detail, [])))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return NotAuthenticatedError()
        case exceptions.APIException():
            error = DomainError(str(exception.detail), code=exception.default_code)
            error.status = exception.status_code
            return error
        case IntegrityError() if get_violated_constraint(exception).endswith("_pkey"):
            return IdConflictError()
        case OperationalError():
            logger.error("Database operation failed with %s", type(exception.__cause__).__name__)
            return UnavailableError()
    return None


def _flatten_errors(detail: object, path: list[str]) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and first message of each invalid field in DRF's nested `detail`."""
    if isinstance(detail, dict):
        for key, item in detail.items():
            yield from _flatten_errors(item, path if key == "non_field_errors" and path else [*path, str(key)])
    elif isinstance(detail, list) and detail and isinstance(detail[0], str):
        yield ".".join(path), str(detail[0])
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from _flatten_errors(item, [*path, str(index)])
