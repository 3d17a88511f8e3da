"""Runs `python -m safelight serve` in separate processes."""

import asyncio
from datetime import timedelta

import httpx2
import pytest

from tests.support.api import MANIFEST, MEDIA, PausedBody
from tests.support.process import wait_until


async def start_stalled_upload(api, table, share):
    """Return when the server has accepted an upload whose second half is withheld."""
    body = PausedBody(bytes(1_000_000))
    upload = await api.start_paused_upload(share, body)
    await asyncio.to_thread(wait_until, lambda: table.list_rows()[0]["reserved_bytes"] > 900_000)
    return body, upload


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
    start_server, table, storage_location
):
    server, api = start_server()
    share = await api.create_draft()
    await api.upload_object(share)
    body, upload = await start_stalled_upload(api, table, share)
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


async def test_client_disconnect_releases_the_quota_and_leaves_no_file(
    start_server, table, storage_location
):
    _, api = start_server()
    _, upload = await start_stalled_upload(api, table, await api.create_draft())

    upload.cancel()

    await asyncio.to_thread(wait_until, lambda: table.list_rows()[0]["reserved_bytes"] == 0)
    assert storage_location.list_entries() == []
