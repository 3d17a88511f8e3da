from collections.abc import AsyncIterator
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from safelight.errors import ConflictError, ContentTooLargeError, ShareGoneError
from safelight.settings import Settings
from safelight.shares import repository
from safelight.shares.repository import Quota
from safelight.storage.interface import ObjectStorage

# The allowance for the boundaries and part headers, which Content-Length includes.
MULTIPART_OVERHEAD_BYTES = 1024


@dataclass(frozen=True)
class UploadService:
    engine: AsyncEngine
    storage: ObjectStorage
    settings: Settings

    async def store_object(
        self, share_id: str, object_id: str, content_length: int, chunks: AsyncIterator[bytes]
    ) -> None:
        """Store `chunks` as one object of a draft, or leave the share unchanged.

        The smallest size that `content_length` implies is checked and reserved before a chunk is
        read. The remainder is reserved when the exact size is known.
        """
        min_size_bytes = max(0, content_length - MULTIPART_OVERHEAD_BYTES)
        if min_size_bytes > self.settings.max_object_bytes:
            raise self._create_size_error(f"content_length={content_length}")

        reserved = Quota(byte_count=min_size_bytes, object_count=1)
        async with self.engine.begin() as connection:
            await self._reserve_quota(connection, share_id, reserved)
        try:
            async with self.storage.stage_object(share_id, chunks) as staged:
                if staged.size_bytes > self.settings.max_object_bytes:
                    raise self._create_size_error(f"object_size={staged.size_bytes}")
                remainder = Quota(byte_count=staged.size_bytes - min_size_bytes, object_count=0)
                # The row lock orders the publication with DELETE and with other uploads.
                async with self.engine.begin() as connection:
                    await self._reserve_quota(connection, share_id, remainder)
                    await self.storage.publish_object(staged, share_id, object_id)
        except Exception:
            await self._release_quota(share_id, reserved)
            raise

    async def _reserve_quota(
        self, connection: AsyncConnection, share_id: str, requested: Quota
    ) -> None:
        limit = Quota(self.settings.max_share_bytes, self.settings.max_share_objects)
        if await repository.reserve_quota(connection, share_id, requested, limit):
            return
        state = await repository.find_state(connection, share_id)
        if state is None or not state.is_live:
            raise ShareGoneError
        if state.is_finalized:
            raise ConflictError("the share is finalized and accepts no further object")
        raise ContentTooLargeError(
            f"share_size={state.reserved_bytes + requested.byte_count} with "
            f"object_count={state.reserved_objects + requested.object_count} exceeds "
            f"max_share_bytes={limit.byte_count} or max_share_objects={limit.object_count}"
        )

    async def _release_quota(self, share_id: str, reserved: Quota) -> None:
        async with self.engine.begin() as connection:
            await repository.release_quota(connection, share_id, reserved)

    def _create_size_error(self, measurement: str) -> ContentTooLargeError:
        return ContentTooLargeError(
            f"{measurement} exceeds max_object_bytes={self.settings.max_object_bytes}"
        )
