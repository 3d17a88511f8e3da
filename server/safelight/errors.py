from http import HTTPStatus
from typing import Any, ClassVar

from safelight.schemas import ErrorResponse


class SafelightError(Exception):
    """An expected failure. Its message is the `detail` of the response."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.headers = headers


class MalformedUploadError(SafelightError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "malformed_upload"


class UnauthorizedError(SafelightError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__(
            "the Authorization header must carry the ownerSecret of this share",
            headers={"WWW-Authenticate": "Bearer"},
        )


class NotFoundError(SafelightError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class UploadTimeoutError(SafelightError):
    status = HTTPStatus.REQUEST_TIMEOUT
    code = "upload_timeout"


class ConflictError(SafelightError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class ShareGoneError(SafelightError):
    """Has one message for every cause, so that a response does not reveal which applies."""

    status = HTTPStatus.GONE
    code = "share_gone"

    def __init__(self) -> None:
        super().__init__("the share is expired, revoked, unfinalized or unknown")


class LengthRequiredError(SafelightError):
    status = HTTPStatus.LENGTH_REQUIRED
    code = "length_required"


class ContentTooLargeError(SafelightError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "content_too_large"


class RateLimitedError(SafelightError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class ServiceUnavailableError(SafelightError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


class InsufficientStorageError(SafelightError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = "insufficient_storage"


def describe_errors(*errors: type[SafelightError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that raises `errors`."""
    return {
        error.status.value: {"model": ErrorResponse, "description": error.code} for error in errors
    }
