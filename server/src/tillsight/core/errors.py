"""Errors raised by services. The API maps them to responses, the CLI to exit code 1."""


class ApplicationError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code


class UnauthorizedError(ApplicationError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApplicationError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApplicationError):
    status_code = 404
    code = "not_found"


class ConflictError(ApplicationError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApplicationError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApplicationError):
    status_code = 422
    code = "invalid_input"


class TooManyAttemptsError(ApplicationError):
    status_code = 429
    code = "too_many_attempts"


class ConfigurationError(ApplicationError):
    status_code = 500
    code = "invalid_configuration"
