"""Refusals that services raise. The API returns each as `{code, message, fields?}`; messages are shown to users."""


class DomainError(Exception):
    status = 400
    default_code = "invalid"
    default_message = "Check what you entered and try again."

    def __init__(
        self, message: str | None = None, *, code: str | None = None, fields: dict[str, str] | None = None
    ) -> None:
        self.message = message or self.default_message
        self.code = code or self.default_code
        self.fields = fields or {}
        super().__init__(self.code)


class InvalidInputError(DomainError):
    """`fields` maps a dotted snake_case path, such as `weekly_hours.0.end`, to its message."""


class NotAuthenticatedError(DomainError):
    status = 401
    default_code = "not_authenticated"
    default_message = "Sign in to continue."


class NotAllowedError(DomainError):
    status = 403
    default_code = "not_allowed"
    default_message = "Your account isn’t allowed to do this."


class NotFoundError(DomainError):
    status = 404
    default_code = "not_found"
    default_message = "We couldn’t find that. It may have been removed."


class ConflictError(DomainError):
    status = 409
    default_code = "conflict"
    default_message = "Someone else just changed this. Check it and try again."


class TooLargeError(DomainError):
    status = 413
    default_code = "too_large"
    default_message = "That’s too much to send at once."


class RateLimitedError(DomainError):
    status = 429
    default_code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds
