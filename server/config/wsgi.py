import os
import re
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from django.core.wsgi import get_wsgi_application
from django.urls import get_resolver

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Every Content-Type parameter but the multipart boundary.
UNUSED_PARAMETER_PATTERN = re.compile(r";(?!\s*boundary=)[^;]*", re.IGNORECASE)

django_application = get_wsgi_application()

# Imports the views now, before gunicorn forks, instead of during each worker's first request.
get_resolver().check()


def application(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    # The API reads only UTF-8, and Django raises an error before any middleware runs if a parameter names a bad codec.
    if "CONTENT_TYPE" in environ:
        environ["CONTENT_TYPE"] = UNUSED_PARAMETER_PATTERN.sub("", environ["CONTENT_TYPE"])
    return django_application(environ, start_response)
