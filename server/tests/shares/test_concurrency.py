import asyncio

from safelight.database import POOL_SIZE
from tests.support.api import MANIFEST, PausedBody


async def test_concurrent_uploads_cannot_exceed_the_share_size(create_api):
    api = create_api(max_share_bytes=30_000)
    share = await api.create_draft()

    responses = await asyncio.gather(*(api.upload_object(share, bytes(10_000)) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [413] * 7


async def test_one_of_several_concurrent_uploads_of_an_id_succeeds(api):
    share = await api.create_draft()

    responses = await asyncio.gather(
        *(api.upload_object(share, object_id=share.media_object_id) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [204] + [409] * 4


async def test_slow_uploads_hold_no_database_connection(api, services):
    share = await api.create_draft()
    bodies = [PausedBody() for _ in range(POOL_SIZE + 5)]
    uploads = [await api.start_paused_upload(share, body) for body in bodies]

    connection_count = services.engine.pool.checkedout()

    for body in bodies:
        body.resume.set()
    assert {response.status_code for response in await asyncio.gather(*uploads)} == {204}
    assert connection_count == 0


async def test_upload_that_spans_a_revoke_leaves_nothing(api, table, storage_location):
    share = await api.create_draft()
    body = PausedBody()
    upload = await api.start_paused_upload(share, body)

    await api.revoke_share(share)
    body.resume.set()

    assert (await upload).status_code == 410
    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_uploads_concurrent_with_a_revoke_leave_nothing(api, table, storage_location):
    share = await api.create_draft()
    uploads = [asyncio.create_task(api.upload_object(share)) for _ in range(20)]
    await asyncio.wait(uploads, return_when=asyncio.FIRST_COMPLETED)

    await api.revoke_share(share)

    assert {response.status_code for response in await asyncio.gather(*uploads)} <= {204, 410}
    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_upload_that_spans_finalize_is_rejected(api):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)
    body = PausedBody()
    upload = await api.start_paused_upload(share, body)

    await api.finalize_share(share)
    body.resume.set()

    assert (await upload).status_code == 409


async def test_finalize_does_not_accept_an_upload_in_progress(api):
    share = await api.create_draft()
    body = PausedBody()
    upload = await api.start_paused_upload(share, body, share.manifest_object_id)

    response = await api.finalize_share(share)

    body.resume.set()
    await upload
    assert response.status_code == 409


async def test_concurrent_views_are_all_counted(api):
    share = await api.create_finalized_share()

    await asyncio.gather(*(api.get_manifest(share) for _ in range(20)))

    assert (await api.get_status(share)).json()["viewCount"] == 20


async def test_concurrent_revokes_all_report_deletion(api, storage_location):
    share = await api.create_finalized_share()

    responses = await asyncio.gather(*(api.revoke_share(share) for _ in range(5)))

    assert {response.status_code for response in responses} <= {204, 410}
    assert storage_location.list_entries() == []


async def test_download_that_races_a_revoke_is_gone(api, services, monkeypatch):
    share = await api.create_finalized_share()
    open_object = services.storage.open_object

    async def revoke_then_open(share_id, object_id):
        await api.revoke_share(share)
        return await open_object(share_id, object_id)

    monkeypatch.setattr(services.storage, "open_object", revoke_then_open)

    assert (await api.get_object(share, share.media_object_id)).status_code == 410
