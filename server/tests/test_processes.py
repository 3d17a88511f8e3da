"""Runs `python -m safelight serve` in separate processes."""

import asyncio
from datetime import timedelta

import httpx2
import pytest

from tests.support.api import MANIFEST, MEDIA, PausedBody
from tests.support.process import wait_until


async def wait_for_staged_count(storage_directory, expected_count):
    staging_directory = storage_directory / "staging"
    await asyncio.to_thread(
        wait_until, lambda: len(list(staging_directory.iterdir())) == expected_count
    )


async def test_two_processes_serve_one_share(start_server):
    (_, first_api), (_, second_api) = start_server(), start_server()

    share = await first_api.create_draft()
    await first_api.upload_object(share, MANIFEST, share.manifest_object_id)
    await second_api.upload_object(share, MEDIA, share.media_object_id)
    await second_api.finalize_share(share, [share.media_object_id])

    assert (await second_api.get_manifest(share)).content == MANIFEST
    assert (await first_api.get_object(share, share.media_object_id)).content == MEDIA
    await second_api.revoke_share(share)
    assert (await first_api.get_manifest(share)).status_code == 410


async def test_cleanup_at_startup_removes_an_upload_that_a_kill_interrupted(
    start_server, table, storage_backend, storage_location
):
    server, api = start_server()
    share = await api.create_draft()
    await api.upload_object(share)
    body = PausedBody(bytes(4_000_000))
    upload = await api.start_paused_upload(share, body)
    # S3 receives nothing of an object until its body is complete.
    if storage_backend == "disk":
        await wait_for_staged_count(storage_location.directory, 1)
    server.process.kill()
    server.process.wait()
    body.resume.set()
    with pytest.raises(httpx2.TransportError):
        await upload
    table.backdate_share(share.id, timedelta(hours=26))
    assert storage_location.list_entries() != []

    start_server()

    assert table.list_rows() == []
    assert storage_location.list_entries() == []


@pytest.mark.parametrize("storage_backend", ["disk"])
async def test_client_disconnect_leaves_no_file(start_server, storage_location):
    _, api = start_server()
    upload = await api.start_paused_upload(await api.create_draft(), PausedBody())
    await wait_for_staged_count(storage_location.directory, 1)

    upload.cancel()

    await wait_for_staged_count(storage_location.directory, 0)
    assert storage_location.list_entries() == []
