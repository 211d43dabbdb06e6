from django.utils.crypto import salted_hmac


def compute_keyed_digest(purpose: str, value: str) -> str:
    """Return 64 hex digits that cannot be matched against guessed values without SECRET_KEY."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
