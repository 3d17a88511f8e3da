import asyncio
import errno
import os
import secrets
import shutil
import tempfile
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import datetime
from pathlib import Path

import aiofiles
from fastapi.concurrency import run_in_threadpool

from safelight.errors import ConflictError, InsufficientStorageError, NotFoundError
from safelight.storage.interface import StagedObject, StoredObject


@contextmanager
def translate_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise InsufficientStorageError("the server's disk is full") from error
        raise


async def write_file(path: Path, chunks: AsyncIterator[bytes]) -> int:
    """Write each chunk while the next one arrives, and return the size of the file."""
    size_bytes = 0
    async with aiofiles.open(path, "xb") as file:
        chunk = await anext(chunks, None)
        while chunk is not None:
            write_task = asyncio.create_task(file.write(chunk))
            try:
                chunk = await anext(chunks, None)
            finally:
                size_bytes += await write_task
    return size_bytes


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DiskStorage:
    """Keeps objects in `shares/<share id>/<object id>` and uploads in `staging/`."""

    def __init__(self, root_directory: Path, min_free_bytes: int) -> None:
        self._min_free_bytes = min_free_bytes
        self._shares_directory = root_directory / "shares"
        self._staging_directory = root_directory / "staging"
        for directory in (self._shares_directory, self._staging_directory):
            directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    @asynccontextmanager
    async def stage_object(
        self, share_id: str, chunks: AsyncIterator[bytes]
    ) -> AsyncIterator[StagedObject]:
        self._require_free_space()
        path = self._staging_directory / f"{share_id}.{secrets.token_hex(8)}"
        try:
            with translate_disk_full_error():
                size_bytes = await write_file(path, chunks)
            yield StagedObject(path.name, size_bytes)
        finally:
            path.unlink(missing_ok=True)

    async def publish_object(self, staged: StagedObject, share_id: str, object_id: str) -> None:
        def link_file() -> None:
            path = self._shares_directory / share_id / object_id
            path.parent.mkdir(exist_ok=True)
            # Unlike a rename, a link never replaces an existing file.
            path.hardlink_to(self._staging_directory / staged.name)

        try:
            with translate_disk_full_error():
                await run_in_threadpool(link_file)
        except FileExistsError as error:
            raise ConflictError(f"objectId={object_id} already exists") from error

    async def flush_objects(self, share_id: str) -> set[str]:
        def sync_files() -> set[str]:
            share_directory = self._shares_directory / share_id
            object_paths = list(share_directory.iterdir())
            for path in (*object_paths, share_directory, self._shares_directory):
                sync_path(path)
            return {path.name for path in object_paths}

        try:
            with translate_disk_full_error():
                return await run_in_threadpool(sync_files)
        except FileNotFoundError:
            # The share has no object yet, or is being deleted.
            return set()

    async def open_object(self, share_id: str, object_id: str) -> StoredObject:
        def open_file() -> StoredObject:
            file = (self._shares_directory / share_id / object_id).open("rb", buffering=0)
            return StoredObject(file, os.fstat(file.fileno()).st_size)

        try:
            return await run_in_threadpool(open_file)
        except FileNotFoundError as error:
            raise NotFoundError(f"objectId={object_id} is not in the storage") from error

    async def delete_objects(self, share_id: str) -> None:
        def delete_files() -> None:
            share_directory = self._shares_directory / share_id
            for path in self._staging_directory.glob(f"{share_id}.*"):
                path.unlink(missing_ok=True)
            # A concurrent deletion of the same share may remove any of these first.
            with suppress(FileNotFoundError):
                for path in share_directory.iterdir():
                    path.unlink(missing_ok=True)
                share_directory.rmdir()

        await run_in_threadpool(delete_files)

    async def delete_staged_objects(self, modified_before: datetime) -> None:
        def delete_files() -> None:
            for path in self._staging_directory.iterdir():
                # An upload that ends during the iteration removes its own file.
                with suppress(FileNotFoundError):
                    if path.stat().st_mtime < modified_before.timestamp():
                        path.unlink()

        await run_in_threadpool(delete_files)

    async def check_health(self) -> None:
        def create_file() -> None:
            tempfile.TemporaryFile(dir=self._staging_directory).close()

        await run_in_threadpool(create_file)

    def _require_free_space(self) -> None:
        if shutil.disk_usage(self._staging_directory).free < self._min_free_bytes:
            raise InsufficientStorageError(
                f"free space is below min_free_bytes={self._min_free_bytes}"
            )
