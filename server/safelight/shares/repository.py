"""Every query on the shares table. Times come from the database, which all processes share."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Text, and_, any_, bindparam, delete, func, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from safelight.shares.models import Share
from safelight.shares.schemas import PreviewCard, ShareContents

# In hours: PostgreSQL adds an interval of days in the session's time zone, across clock changes.
SHARE_LIFETIME = func.make_interval(0, 0, 0, 0, 30 * 24)
DRAFT_LIFETIME = timedelta(hours=24)

IS_LIVE = and_(Share.revoked_at.is_(None), Share.expires_at > func.now())
IS_FINALIZED = Share.manifest_object_id.is_not(None)
IS_VIEWABLE = and_(IS_LIVE, IS_FINALIZED)
IS_WRITABLE = and_(IS_LIVE, ~IS_FINALIZED)
IS_DELETABLE = or_(~IS_LIVE, and_(~IS_FINALIZED, Share.created_at < func.now() - DRAFT_LIFETIME))

# These statements run for every object, so they are built once.
SELECT_STATE = select(
    Share.id,
    Share.owner_secret_hash,
    IS_LIVE,
    IS_FINALIZED,
    Share.reserved_bytes,
    Share.reserved_objects,
    Share.view_count,
    Share.expires_at,
).where(Share.id == bindparam("share_id"))
SELECT_IS_LISTED = select(
    or_(
        Share.manifest_object_id == bindparam("object_id"),
        bindparam("object_id", type_=Text) == any_(Share.media_object_ids),
    )
).where(Share.id == bindparam("share_id"), IS_VIEWABLE)
RESERVE_QUOTA = (
    update(Share)
    .where(
        Share.id == bindparam("share_id"),
        IS_WRITABLE,
        Share.reserved_bytes + bindparam("size_bytes") <= bindparam("max_bytes"),
        Share.reserved_objects < bindparam("max_objects"),
    )
    .values(
        reserved_bytes=Share.reserved_bytes + bindparam("size_bytes"),
        reserved_objects=Share.reserved_objects + 1,
    )
)


class ShareState(NamedTuple):
    id: str
    owner_secret_hash: str
    is_live: bool
    is_finalized: bool
    reserved_bytes: int
    reserved_objects: int
    view_count: int
    expires_at: datetime


class SharePreview(NamedTuple):
    card: PreviewCard | None
    expires_at: datetime


async def insert_share(
    connection: AsyncConnection, share_id: str, owner_secret_hash: str
) -> datetime:
    """Insert a draft and return its expiry time."""
    result = await connection.execute(
        insert(Share)
        .values(
            id=share_id,
            owner_secret_hash=owner_secret_hash,
            created_at=func.now(),
            expires_at=func.now() + SHARE_LIFETIME,
        )
        .returning(Share.expires_at)
    )
    return result.scalar_one()


async def find_state(connection: AsyncConnection, share_id: str) -> ShareState | None:
    result = await connection.execute(SELECT_STATE, {"share_id": share_id})
    row = result.one_or_none()
    return ShareState(*row) if row else None


async def find_preview(connection: AsyncConnection, share_id: str) -> SharePreview | None:
    """Return None unless the share is viewable."""
    result = await connection.execute(
        select(Share.preview_card, Share.expires_at).where(Share.id == share_id, IS_VIEWABLE)
    )
    row = result.one_or_none()
    if row is None:
        return None
    card = PreviewCard.model_validate(row.preview_card) if row.preview_card else None
    return SharePreview(card, row.expires_at)


async def find_contents(connection: AsyncConnection, share_id: str) -> ShareContents | None:
    """Return None unless the share is viewable."""
    result = await connection.execute(
        select(Share.manifest_object_id, Share.media_object_ids).where(
            Share.id == share_id, IS_VIEWABLE
        )
    )
    row = result.mappings().one_or_none()
    return ShareContents.model_validate(row, by_name=True) if row else None


async def contains_object(
    connection: AsyncConnection, share_id: str, object_id: str
) -> bool | None:
    """Return whether the share lists `object_id`, or None unless the share is viewable."""
    parameters = {"share_id": share_id, "object_id": object_id}
    return await connection.scalar(SELECT_IS_LISTED, parameters)


async def count_view(connection: AsyncConnection, share_id: str) -> str | None:
    """Increment the view count and return the manifest's id, or None unless viewable."""
    return await connection.scalar(
        update(Share)
        .where(Share.id == share_id, IS_VIEWABLE)
        .values(view_count=Share.view_count + 1)
        .returning(Share.manifest_object_id)
    )


async def reserve_quota(
    connection: AsyncConnection, share_id: str, *, size_bytes: int, max_bytes: int, max_objects: int
) -> bool:
    """Count one more object if the share is writable and stays within its limits.

    The check and the write are one statement, so concurrent uploads cannot exceed a limit.
    """
    parameters = {
        "share_id": share_id,
        "size_bytes": size_bytes,
        "max_bytes": max_bytes,
        "max_objects": max_objects,
    }
    result = await connection.execute(RESERVE_QUOTA, parameters)
    return result.rowcount == 1


async def update_preview_card(
    connection: AsyncConnection, share_id: str, card: PreviewCard
) -> bool:
    """Return False unless the share is live."""
    result = await connection.execute(
        update(Share)
        .where(Share.id == share_id, IS_LIVE)
        .values(preview_card=card.model_dump(mode="json"))
    )
    return result.rowcount == 1


async def finalize_draft(
    connection: AsyncConnection, share_id: str, contents: ShareContents
) -> None:
    """Record `contents` if the share is writable."""
    await connection.execute(
        update(Share)
        .where(Share.id == share_id, IS_WRITABLE)
        .values(
            manifest_object_id=contents.manifest_object_id,
            media_object_ids=contents.media_object_ids,
        )
    )


async def mark_revoked(connection: AsyncConnection, share_id: str) -> bool:
    """Return False if there is no such row."""
    result = await connection.execute(
        update(Share).where(Share.id == share_id).values(revoked_at=func.now(), preview_card=None)
    )
    return result.rowcount == 1


async def list_deletable_ids(connection: AsyncConnection) -> Sequence[str]:
    return (await connection.scalars(select(Share.id).where(IS_DELETABLE))).all()


async def lock_deletable_share(connection: AsyncConnection, share_id: str) -> bool:
    """Return False if the share is not deletable or another transaction has locked it."""
    locked_id = await connection.scalar(
        select(Share.id).where(Share.id == share_id, IS_DELETABLE).with_for_update(skip_locked=True)
    )
    return locked_id is not None


async def delete_share(connection: AsyncConnection, share_id: str) -> None:
    await connection.execute(delete(Share).where(Share.id == share_id))
