"""The contract of `ObjectStorage`, on each backend."""

import errno
from contextlib import closing
from datetime import UTC, datetime, timedelta

import pytest

from safelight.errors import ConflictError, InsufficientStorageError, NotFoundError
from safelight.shares.identifiers import generate_id

SHARE_ID = generate_id()
OTHER_SHARE_ID = generate_id()
OBJECT_ID = generate_id()


@pytest.fixture
def storage(services):
    return services.storage


async def generate_chunks(*chunks, error=None):
    for chunk in chunks:
        yield chunk
    if error:
        raise error


async def store_object(storage, *chunks, share_id=SHARE_ID, error=None):
    async with storage.stage_object(share_id, generate_chunks(*chunks, error=error)) as staged:
        await storage.publish_object(staged, share_id, OBJECT_ID)


async def read_object(storage, share_id=SHARE_ID):
    stored_object = await storage.open_object(share_id, OBJECT_ID)
    content = bytearray(stored_object.size_bytes)
    with closing(stored_object.stream) as stream:
        stream.readinto(content)
    return content


async def test_published_object_is_the_concatenation_of_its_chunks(storage):
    await store_object(storage, b"first ", b"", b"second")

    assert await read_object(storage) == b"first second"


async def test_staged_object_reports_its_size(storage):
    async with storage.stage_object(SHARE_ID, generate_chunks(b"12", b"345")) as staged:
        assert staged.size_bytes == 5


async def test_flush_lists_only_the_published_objects_of_the_share(storage):
    await store_object(storage, b"published")

    async with storage.stage_object(SHARE_ID, generate_chunks(b"staged")):
        assert await storage.flush_objects(SHARE_ID) == {OBJECT_ID}
        assert await storage.flush_objects(OTHER_SHARE_ID) == set()


async def test_unpublished_object_is_deleted(storage, storage_location):
    async with storage.stage_object(SHARE_ID, generate_chunks(b"content")):
        pass

    assert storage_location.list_entries() == []


async def test_interrupted_write_leaves_nothing(storage, storage_location):
    with pytest.raises(ConnectionResetError):
        await store_object(storage, b"partial", error=ConnectionResetError())

    assert storage_location.list_entries() == []


async def test_full_disk_is_reported_as_insufficient_storage(storage):
    with pytest.raises(InsufficientStorageError):
        await store_object(storage, b"partial", error=OSError(errno.ENOSPC, "No space left"))


async def test_published_object_cannot_be_replaced(storage):
    await store_object(storage, b"first")

    with pytest.raises(ConflictError):
        await store_object(storage, b"second")

    assert await read_object(storage) == b"first"


async def test_absent_object_is_not_found(storage):
    with pytest.raises(NotFoundError):
        await storage.open_object(SHARE_ID, OBJECT_ID)


async def test_delete_removes_published_and_staged_objects(storage, storage_location):
    await store_object(storage, b"published")

    async with storage.stage_object(SHARE_ID, generate_chunks(b"staged")):
        await storage.delete_objects(SHARE_ID)

        assert storage_location.list_entries() == []


async def test_delete_keeps_the_objects_of_other_shares(storage):
    await store_object(storage, b"other", share_id=OTHER_SHARE_ID)

    await storage.delete_objects(SHARE_ID)

    assert await read_object(storage, OTHER_SHARE_ID) == b"other"


@pytest.mark.parametrize(("cutoff_offset_min", "expected_count"), [(10, 0), (-10, 1)])
async def test_only_staged_objects_older_than_the_cutoff_are_deleted(
    storage, storage_location, cutoff_offset_min, expected_count
):
    cutoff = datetime.now(UTC) + timedelta(minutes=cutoff_offset_min)

    async with storage.stage_object(SHARE_ID, generate_chunks(b"staged")):
        await storage.delete_staged_objects(cutoff)

        assert len(storage_location.list_entries()) == expected_count


async def test_deleting_staged_objects_keeps_published_objects(storage):
    await store_object(storage, b"published")

    await storage.delete_staged_objects(datetime.now(UTC) + timedelta(days=1))

    assert await read_object(storage) == b"published"


async def test_reachable_storage_is_healthy(api):
    response = await api.http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
