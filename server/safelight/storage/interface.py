from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import NamedTuple, Protocol


class ByteStream(Protocol):
    """A blocking reader."""

    def readinto(self, buffer: bytearray, /) -> int: ...

    def close(self) -> None: ...


class StoredObject(NamedTuple):
    stream: ByteStream
    size_bytes: int


class StagedObject(NamedTuple):
    """Bytes under a temporary name, which no reader can open."""

    name: str
    size_bytes: int


class ObjectStorage(Protocol):
    """Immutable objects, grouped by share. Callers validate the ids."""

    def stage_object(
        self, share_id: str, chunks: AsyncIterator[bytes]
    ) -> AbstractAsyncContextManager[StagedObject]:
        """Write `chunks` under a temporary name, which is deleted when the context exits.

        Raises `InsufficientStorageError` if the storage is full.
        """

    async def publish_object(self, staged: StagedObject, share_id: str, object_id: str) -> None:
        """Make `staged` readable as `object_id`, or raise `ConflictError` if that exists.

        The caller serializes the publications of one share.
        """

    async def flush_objects(self, share_id: str) -> set[str]:
        """Make the share's published objects survive a power failure, and return their ids."""

    async def open_object(self, share_id: str, object_id: str) -> StoredObject:
        """Raise `NotFoundError` if the object is absent. The caller closes the stream."""

    async def delete_objects(self, share_id: str) -> None:
        """Delete the share's published and staged objects. Idempotent."""

    async def delete_staged_objects(self, modified_before: datetime) -> None:
        """Delete the staged objects that a killed process left behind."""

    async def check_health(self) -> None:
        """Raise unless the storage is reachable."""
