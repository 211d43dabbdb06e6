import logging
import re
import time
import uuid
from collections.abc import Callable

from django.core.signals import got_request_exception
from django.dispatch import receiver
from django.http import HttpRequest, HttpResponseBase, HttpResponsePermanentRedirect
from django.middleware.common import CommonMiddleware

from config.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
# A proxy's id is kept only if it is a UUID, with or without hyphens, so that a client cannot write text into the log.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")
HEALTH_PATH = "/health"


class RequestLogMiddleware:
    """Gives each request an id, and logs its route's pattern instead of its URL, which can hold a name or a token."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = request.META.get("HTTP_X_REQUEST_ID", "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid.uuid4().hex
        context_token = current_request_id.set(request_id)
        started_at = time.perf_counter()
        try:
            response = self.get_response(request)
            response[REQUEST_ID_HEADER] = request_id
            fields = {
                "method": request.method,
                "route": f"/{request.resolver_match.route}" if request.resolver_match else None,
                "status": response.status_code,
                "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("Request finished", extra={"fields": fields})
            return response
        finally:
            current_request_id.reset(context_token)


class HostCheckMiddleware(CommonMiddleware):
    """Exempts the health check from ALLOWED_HOSTS, because a load balancer probes each instance by its IP address."""

    def process_request(self, request: HttpRequest) -> HttpResponsePermanentRedirect | None:
        return None if request.path == HEALTH_PATH else super().process_request(request)


@receiver(got_request_exception)
def log_request_exception(**kwargs: object) -> None:
    logger.exception("Request failed")
