from collections.abc import AsyncIterator
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from safelight.database import begin_transaction
from safelight.errors import ConflictError, ContentTooLargeError, ShareGoneError
from safelight.settings import Settings
from safelight.shares import repository
from safelight.shares.repository import ShareState
from safelight.storage.interface import ObjectStorage

# The allowance for the boundaries and part headers, which Content-Length includes.
MULTIPART_OVERHEAD_BYTES = 1024


@dataclass(frozen=True)
class UploadService:
    engine: AsyncEngine
    storage: ObjectStorage
    settings: Settings

    def check_content_length(self, state: ShareState, content_length: int) -> None:
        """Reject an upload that cannot succeed, so that its body need not be read."""
        min_size_bytes = max(0, content_length - MULTIPART_OVERHEAD_BYTES)
        self._check_object_size(min_size_bytes, f"content_length={content_length}")
        self._check_share_capacity(state, min_size_bytes)

    async def store_object(
        self, share_id: str, object_id: str, chunks: AsyncIterator[bytes]
    ) -> None:
        """Store `chunks` as one object of a draft, or leave the share unchanged."""
        async with self.storage.stage_object(share_id, chunks) as staged:
            self._check_object_size(staged.size_bytes, f"object_size={staged.size_bytes}")
            # The reservation locks the row, which orders the publication with DELETE, finalize
            # and other uploads. A failed publication rolls the reservation back.
            async with begin_transaction(self.engine) as connection:
                is_reserved = await repository.reserve_quota(
                    connection,
                    share_id,
                    size_bytes=staged.size_bytes,
                    max_bytes=self.settings.max_share_bytes,
                    max_objects=self.settings.max_share_objects,
                )
                if not is_reserved:
                    state = await repository.find_state(connection, share_id)
                    if state is not None and state.is_live:
                        self._check_share_capacity(state, staged.size_bytes)
                    raise ShareGoneError
                await self.storage.publish_object(staged, share_id, object_id)

    def _check_object_size(self, size_bytes: int, measurement: str) -> None:
        max_bytes = self.settings.max_object_bytes
        if size_bytes > max_bytes:
            raise ContentTooLargeError(f"{measurement} exceeds max_object_bytes={max_bytes}")

    def _check_share_capacity(self, state: ShareState, size_bytes: int) -> None:
        if state.is_finalized:
            raise ConflictError("the share is finalized and accepts no further object")
        share_size = state.reserved_bytes + size_bytes
        if share_size > self.settings.max_share_bytes:
            raise ContentTooLargeError(
                f"{share_size=} exceeds max_share_bytes={self.settings.max_share_bytes}"
            )
        object_count = state.reserved_objects + 1
        if object_count > self.settings.max_share_objects:
            raise ContentTooLargeError(
                f"{object_count=} exceeds max_share_objects={self.settings.max_share_objects}"
            )
