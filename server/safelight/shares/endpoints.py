from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Request, Response

from safelight import errors
from safelight.errors import describe_errors
from safelight.services import ServicesDependency
from safelight.shares.dependencies import AuthenticatedShare, ObjectIdPath, OwnerSecret, ShareIdPath
from safelight.shares.multipart import get_content_length, read_file_field
from safelight.shares.responses import ObjectResponse
from safelight.shares.schemas import CreatedShare, PreviewCard, ShareContents, ShareStatus

MAX_PREVIEW_BODY_BYTES = 32_000
# The ids of 2,000 objects take 50 kB.
MAX_FINALIZE_BODY_BYTES = 64_000

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
CIPHERTEXT_RESPONSE: dict[int | str, dict[str, Any]] = {
    200: {"content": {ObjectResponse.media_type: {"schema": BINARY_SCHEMA}}}
}
BODY_LIMIT_RESPONSE: dict[int | str, dict[str, Any]] = {413: {"description": "content_too_large"}}
OWNER_ERRORS = describe_errors(errors.UnauthorizedError, errors.ShareGoneError)

router = APIRouter(prefix="/shares", tags=["shares"])


@router.post("", status_code=HTTPStatus.CREATED, responses=describe_errors(errors.RateLimitedError))
async def create_share(request: Request, services: ServicesDependency) -> CreatedShare:
    """Create a draft that expires in 30 days."""
    services.rate_limiter.count_request(request.client.host if request.client else "")
    return await services.shares.create_share()


@router.put(
    "/{id}/objects/{objectId}",
    status_code=HTTPStatus.NO_CONTENT,
    openapi_extra={"requestBody": UPLOAD_BODY},
    responses=OWNER_ERRORS
    | describe_errors(
        errors.UploadTimeoutError,
        errors.ConflictError,
        errors.LengthRequiredError,
        errors.ContentTooLargeError,
        errors.InsufficientStorageError,
    ),
)
async def upload_object(
    share: AuthenticatedShare,
    object_id: ObjectIdPath,
    request: Request,
    services: ServicesDependency,
) -> None:
    """Add one encrypted object to a draft."""
    services.uploads.check_content_length(share, get_content_length(request))
    content = read_file_field(request, services.settings.upload_idle_timeout_s)
    with services.transfer_budget.count_transfer():
        chunks = services.transfer_budget.merge_chunks(content)
        await services.uploads.store_object(share.id, object_id, chunks)


@router.put(
    "/{id}/preview",
    status_code=HTTPStatus.NO_CONTENT,
    max_body_size=MAX_PREVIEW_BODY_BYTES,
    responses=OWNER_ERRORS | BODY_LIMIT_RESPONSE,
)
async def save_preview(
    share: AuthenticatedShare, card: PreviewCard, services: ServicesDependency
) -> None:
    """Store the unencrypted card for link previews."""
    await services.shares.save_preview_card(share.id, card)


@router.post(
    "/{id}/finalize",
    max_body_size=MAX_FINALIZE_BODY_BYTES,
    responses=OWNER_ERRORS | BODY_LIMIT_RESPONSE | describe_errors(errors.ConflictError),
)
async def finalize_share(
    share: AuthenticatedShare, contents: ShareContents, services: ServicesDependency
) -> ShareStatus:
    """Make the share viewable. Idempotent for an equal body."""
    await services.shares.finalize_share(share.id, contents)
    return ShareStatus(view_count=share.view_count, expires_at=share.expires_at, is_finalized=True)


@router.get("/{id}", responses=OWNER_ERRORS)
async def get_share_status(share: AuthenticatedShare) -> ShareStatus:
    return ShareStatus(
        view_count=share.view_count, expires_at=share.expires_at, is_finalized=share.is_finalized
    )


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, responses=OWNER_ERRORS)
async def revoke_share(
    share_id: ShareIdPath, owner_secret: OwnerSecret, services: ServicesDependency
) -> None:
    """Delete the objects, the card and the record."""
    await services.shares.revoke_share(share_id, owner_secret)


@router.get(
    "/{id}/manifest",
    response_class=Response,
    responses=CIPHERTEXT_RESPONSE | describe_errors(errors.ShareGoneError),
)
async def get_manifest(share_id: ShareIdPath, services: ServicesDependency) -> Response:
    """Return the encrypted manifest. Only this route counts a view."""
    return ObjectResponse(await services.shares.open_manifest(share_id), services.transfer_budget)


@router.get(
    "/{id}/objects/{objectId}",
    response_class=Response,
    responses=CIPHERTEXT_RESPONSE | describe_errors(errors.NotFoundError, errors.ShareGoneError),
)
async def get_object(
    share_id: ShareIdPath, object_id: ObjectIdPath, services: ServicesDependency
) -> Response:
    """Return one encrypted object."""
    stored_object = await services.shares.open_object(share_id, object_id)
    return ObjectResponse(stored_object, services.transfer_budget)
