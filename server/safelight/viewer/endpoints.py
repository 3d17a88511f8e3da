import asyncio
import re
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Response
from fastapi.responses import HTMLResponse

from safelight.card.image import render_card_png
from safelight.errors import NotFoundError, ShareGoneError, describe_errors
from safelight.services import Services, ServicesDependency
from safelight.shares.dependencies import ShareIdPath
from safelight.shares.endpoints import BINARY_SCHEMA
from safelight.shares.identifiers import ID_EXPRESSION
from safelight.viewer.page import render_neutral_tags, render_page, render_share_tags

router = APIRouter(prefix="/s", tags=["viewer"])


async def resolve_tags(share_id: str, services: Services) -> tuple[HTTPStatus, str]:
    if not re.fullmatch(ID_EXPRESSION, share_id):
        return HTTPStatus.NOT_FOUND, render_neutral_tags(is_gone=False)
    try:
        preview = await services.shares.get_preview(share_id)
    except ShareGoneError:
        return HTTPStatus.GONE, render_neutral_tags(is_gone=True)
    base_url = str(services.settings.public_base_url).rstrip("/")
    return HTTPStatus.OK, render_share_tags(preview, f"{base_url}/s/{share_id}/preview.png")


# Some link preview crawlers send HEAD first.
@router.head("/{id}", include_in_schema=False)
@router.get(
    "/{id}",
    response_class=HTMLResponse,
    responses={
        404: {"description": "The page, for a malformed id"},
        410: {"description": "The page, for a share that is gone"},
    },
)
async def get_viewer_page(
    share_id: Annotated[str, Path(alias="id")], services: ServicesDependency
) -> HTMLResponse:
    """Return the viewer with the share's Open Graph tags."""
    status, tags = await resolve_tags(share_id, services)
    return HTMLResponse(await render_page(services.settings.viewer_directory, tags), status)


@router.head("/{id}/preview.png", include_in_schema=False)
@router.get(
    "/{id}/preview.png",
    response_class=Response,
    responses={
        200: {"content": {"image/png": {"schema": BINARY_SCHEMA}}},
        **describe_errors(NotFoundError, ShareGoneError),
    },
)
async def get_preview_image(share_id: ShareIdPath, services: ServicesDependency) -> Response:
    """Return the preview card as a PNG of 1200 by 630 pixels."""
    preview = await services.shares.get_preview(share_id)
    if preview.card is None:
        raise NotFoundError("the share has no preview card")
    png = await asyncio.wrap_future(services.card_executor.submit(render_card_png, preview.card))
    return Response(png, media_type="image/png")
