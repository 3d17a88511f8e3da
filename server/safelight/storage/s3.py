import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from http import HTTPStatus
from tempfile import TemporaryFile
from typing import cast

import boto3
from botocore.config import Config
from botocore.exceptions import ClientError
from fastapi.concurrency import run_in_threadpool

from safelight.errors import ConflictError, InsufficientStorageError, NotFoundError
from safelight.storage.disk import translate_disk_full_error
from safelight.storage.interface import ByteStream, StagedObject, StoredObject

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard"},
    max_pool_connections=100,
)
# The most keys that one DeleteObjects request accepts.
DELETE_BATCH_SIZE = 1000
QUOTA_ERROR_CODES = ("QuotaExceeded", "XMinioAdminBucketQuotaExceeded")


def get_status_code(error: ClientError) -> int:
    return error.response["ResponseMetadata"]["HTTPStatusCode"]


@contextmanager
def translate_bucket_full_error() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        is_over_quota = error.response["Error"]["Code"] in QUOTA_ERROR_CODES
        if is_over_quota or get_status_code(error) == HTTPStatus.INSUFFICIENT_STORAGE:
            raise InsufficientStorageError("the server's bucket is full") from error
        raise


class S3Storage:
    """Keeps objects in `shares/<share id>/<object id>` and uploads in `staging/`."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    @asynccontextmanager
    async def stage_object(
        self, share_id: str, chunks: AsyncIterator[bytes]
    ) -> AsyncIterator[StagedObject]:
        key = f"staging/{share_id}.{secrets.token_hex(8)}"
        # PutObject needs a seekable body. The file has no name, so a killed process leaves none.
        with translate_disk_full_error(), translate_bucket_full_error(), TemporaryFile() as file:
            size_bytes = 0
            async for chunk in chunks:
                size_bytes += await run_in_threadpool(file.write, chunk)
            file.seek(0)
            await run_in_threadpool(
                self._client.put_object, Bucket=self._bucket, Key=key, Body=file
            )
        try:
            yield StagedObject(key, size_bytes)
        finally:
            await run_in_threadpool(self._delete_keys, [key])

    async def publish_object(self, staged: StagedObject, share_id: str, object_id: str) -> None:
        key = f"shares/{share_id}/{object_id}"
        if await run_in_threadpool(self._list_keys, key):
            raise ConflictError(f"objectId={object_id} already exists")
        with translate_bucket_full_error():
            await run_in_threadpool(
                self._client.copy_object,
                Bucket=self._bucket,
                Key=key,
                CopySource={"Bucket": self._bucket, "Key": staged.name},
            )

    async def flush_objects(self, share_id: str) -> set[str]:
        # S3 acknowledges a write only when it is durable.
        prefix = f"shares/{share_id}/"
        keys = await run_in_threadpool(self._list_keys, prefix)
        return {key.removeprefix(prefix) for key in keys}

    async def open_object(self, share_id: str, object_id: str) -> StoredObject:
        try:
            response = await run_in_threadpool(
                self._client.get_object, Bucket=self._bucket, Key=f"shares/{share_id}/{object_id}"
            )
        except self._client.exceptions.NoSuchKey as error:
            raise NotFoundError(f"objectId={object_id} is not in the storage") from error
        # The stubs of botocore declare the wrong parameter type for `readinto`.
        return StoredObject(cast(ByteStream, response["Body"]), response["ContentLength"])

    async def delete_objects(self, share_id: str) -> None:
        for prefix in (f"staging/{share_id}.", f"shares/{share_id}/"):
            keys = await run_in_threadpool(self._list_keys, prefix)
            await run_in_threadpool(self._delete_keys, list(keys))

    async def delete_staged_objects(self, modified_before: datetime) -> None:
        keys = await run_in_threadpool(self._list_keys, "staging/")
        stale_keys = [key for key, modified_at in keys.items() if modified_at < modified_before]
        await run_in_threadpool(self._delete_keys, stale_keys)

    async def check_health(self) -> None:
        await run_in_threadpool(self._client.head_bucket, Bucket=self._bucket)

    def _list_keys(self, prefix: str) -> dict[str, datetime]:
        """Return the modification time of each key that starts with `prefix`."""
        paginator = self._client.get_paginator("list_objects_v2")
        return {
            item["Key"]: item["LastModified"]
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix)
            for item in page.get("Contents", [])
        }

    def _delete_keys(self, keys: list[str]) -> None:
        for start in range(0, len(keys), DELETE_BATCH_SIZE):
            batch = keys[start : start + DELETE_BATCH_SIZE]
            response = self._client.delete_objects(
                Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in batch]}
            )
            # DeleteObjects answers 200 even when it fails to delete some keys.
            if failures := response.get("Errors"):
                raise OSError(f"DeleteObjects failed for {len(failures)} keys: {failures[0]}")
