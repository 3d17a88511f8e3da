from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from safelight.errors import ConflictError, NotFoundError, ShareGoneError, UnauthorizedError
from safelight.shares import repository
from safelight.shares.identifiers import (
    generate_id,
    generate_owner_secret,
    hash_owner_secret,
    verify_owner_secret,
)
from safelight.shares.repository import SharePreview, ShareState
from safelight.shares.schemas import CreatedShare, PreviewCard, ShareContents
from safelight.storage.interface import ObjectStorage, StoredObject


@dataclass(frozen=True)
class ShareService:
    """Creates, reads and deletes shares. No method holds a connection while bytes move."""

    engine: AsyncEngine
    storage: ObjectStorage

    async def create_share(self) -> CreatedShare:
        share_id = generate_id()
        owner_secret = generate_owner_secret()
        async with self.engine.connect() as connection:
            expires_at = await repository.insert_share(
                connection, share_id, hash_owner_secret(owner_secret)
            )
        return CreatedShare(id=share_id, owner_secret=owner_secret, expires_at=expires_at)

    async def authenticate_owner(self, share_id: str, owner_secret: str | None) -> ShareState:
        async with self.engine.connect() as connection:
            state = await repository.find_state(connection, share_id)
        if state is None or not state.is_live:
            raise ShareGoneError
        if owner_secret is None or not verify_owner_secret(owner_secret, state.owner_secret_hash):
            raise UnauthorizedError
        return state

    async def save_preview_card(self, share_id: str, card: PreviewCard) -> None:
        async with self.engine.connect() as connection:
            if not await repository.update_preview_card(connection, share_id, card):
                raise ShareGoneError

    async def finalize_share(self, share_id: str, contents: ShareContents) -> None:
        """Make the share viewable. Repeating the call with equal `contents` changes nothing."""
        listed_ids = {contents.manifest_object_id, *contents.media_object_ids}
        absent_ids = listed_ids - await self.storage.flush_objects(share_id)
        async with self.engine.connect() as connection:
            if absent_ids:
                state = await repository.find_state(connection, share_id)
                if state is None or not state.is_live:
                    raise ShareGoneError
                raise ConflictError(f"objectId={min(absent_ids)} has not been uploaded")
            await repository.finalize_draft(connection, share_id, contents)
            stored_contents = await repository.find_contents(connection, share_id)
        if stored_contents is None:
            raise ShareGoneError
        if stored_contents != contents:
            raise ConflictError("the share is already finalized with different object ids")

    async def get_preview(self, share_id: str) -> SharePreview:
        async with self.engine.connect() as connection:
            preview = await repository.find_preview(connection, share_id)
        if preview is None:
            raise ShareGoneError
        return preview

    async def open_manifest(self, share_id: str) -> StoredObject:
        """Open the manifest and count one view."""
        async with self.engine.connect() as connection:
            manifest_object_id = await repository.count_view(connection, share_id)
        if manifest_object_id is None:
            raise ShareGoneError
        return await self.open_object(share_id, manifest_object_id)

    async def open_object(self, share_id: str, object_id: str) -> StoredObject:
        await self._require_listed_object(share_id, object_id)
        try:
            return await self.storage.open_object(share_id, object_id)
        except NotFoundError:
            # A deletion that started after the first check must answer 410, not 404.
            await self._require_listed_object(share_id, object_id)
            raise

    async def revoke_share(self, share_id: str, owner_secret: str | None) -> None:
        try:
            await self.authenticate_owner(share_id, owner_secret)
        except ShareGoneError:
            # The app stops retrying after a 410, so finish an interrupted deletion first.
            await self.delete_share(share_id)
            raise
        await self.delete_share(share_id)

    async def delete_share(self, share_id: str) -> bool:
        """Delete the card, the objects and then the row. Return False if there is no row.

        After a crash between the steps, the revoked row leads the cleanup job to the objects.
        """
        async with self.engine.connect() as connection:
            if not await repository.mark_revoked(connection, share_id):
                return False
        await self.storage.delete_objects(share_id)
        async with self.engine.connect() as connection:
            await repository.delete_share(connection, share_id)
        return True

    async def _require_listed_object(self, share_id: str, object_id: str) -> None:
        async with self.engine.connect() as connection:
            is_listed = await repository.contains_object(connection, share_id, object_id)
        if is_listed is None:
            raise ShareGoneError
        if not is_listed:
            raise NotFoundError(f"objectId={object_id} is not part of the share")
