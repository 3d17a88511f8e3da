from datetime import UTC
from pathlib import Path

import aiofiles
from jinja2 import Environment, PackageLoader

from safelight.card.image import CARD_HEIGHT, CARD_WIDTH
from safelight.card.text import format_description, format_title
from safelight.errors import ServiceUnavailableError
from safelight.shares.repository import SharePreview

TAGS_PLACEHOLDER = "<!--preview-tags-->"
TAGS_TEMPLATE = Environment(
    loader=PackageLoader("safelight.viewer", "."), autoescape=True, trim_blocks=True
).get_template("preview_tags.html")


def render_share_tags(preview: SharePreview, image_url: str) -> str:
    expires_at = preview.expires_at.astimezone(UTC).isoformat(timespec="seconds")
    if preview.card is None:
        return TAGS_TEMPLATE.render(expires_at=expires_at)
    return TAGS_TEMPLATE.render(
        expires_at=expires_at,
        title=format_title(preview.card),
        description=format_description(preview.card),
        image_url=image_url,
        image_width=CARD_WIDTH,
        image_height=CARD_HEIGHT,
    )


def render_neutral_tags(*, is_gone: bool) -> str:
    return TAGS_TEMPLATE.render(is_gone=is_gone)


async def render_page(viewer_directory: Path, tags: str) -> str:
    """Read index.html on each request, because a rebuild changes the asset names in it."""
    try:
        async with aiofiles.open(viewer_directory / "index.html", encoding="utf-8") as file:
            page = await file.read()
    except FileNotFoundError as error:
        raise ServiceUnavailableError(
            "VIEWER_DIRECTORY has no index.html; build the viewer"
        ) from error
    return page.replace(TAGS_PLACEHOLDER, tags, 1)
