import re

# Every Content-Type parameter but the multipart boundary.
UNUSED_PARAMETER_PATTERN = re.compile(r";(?!\s*boundary=)[^;]*", re.IGNORECASE)


def remove_unused_parameters(content_type: str) -> str:
    """The API reads only UTF-8, and Django raises before any middleware runs if a parameter names a bad codec."""
    return UNUSED_PARAMETER_PATTERN.sub("", content_type)
