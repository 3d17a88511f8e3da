import asyncio
from datetime import timedelta

from sqlalchemy import select

from safelight.shares.cleanup import create_cleanup_scheduler, delete_expired_shares
from safelight.shares.models import Share
from tests.support.api import MANIFEST


async def run_cleanup(services):
    return await delete_expired_shares(services.engine, services.storage)


async def create_expired_share(api, table):
    share = await api.create_finalized_share()
    table.expire_share(share.id)
    return share


async def test_expired_share_is_deleted(api, services, table, storage_location):
    await create_expired_share(api, table)

    await run_cleanup(services)

    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_share_is_kept_until_it_expires(api, services, table):
    share = await api.create_finalized_share()
    table.backdate_share(share.id, timedelta(days=29, hours=22))

    await run_cleanup(services)

    assert (await api.get_manifest(share)).content == MANIFEST


async def test_interrupted_deletion_is_finished(api, services, table, storage_location):
    table.mark_revoked((await api.create_finalized_share()).id)

    await run_cleanup(services)

    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_draft_older_than_24_hours_is_deleted(api, services, table, storage_location):
    share = await api.create_draft()
    await api.upload_object(share)
    table.backdate_share(share.id, timedelta(hours=26))

    await run_cleanup(services)

    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_draft_younger_than_24_hours_is_kept(api, services, table):
    share = await api.create_draft()
    table.backdate_share(share.id, timedelta(hours=22))

    assert await run_cleanup(services) == 0


async def test_row_that_another_process_has_locked_is_skipped(api, services, table):
    locked_share = await create_expired_share(api, table)
    await create_expired_share(api, table)

    with table.engine.begin() as connection:
        connection.execute(select(Share.id).where(Share.id == locked_share.id).with_for_update())
        await run_cleanup(services)

    assert [row["id"] for row in table.list_rows()] == [locked_share.id]


async def test_concurrent_runs_delete_each_share_once(api, create_services, table):
    for _ in range(6):
        await create_expired_share(api, table)

    deleted_counts = await asyncio.gather(*(run_cleanup(create_services()) for _ in range(3)))

    assert sum(deleted_counts) == 6


async def test_failure_on_one_share_keeps_its_row_and_deletes_the_rest(
    api, services, table, monkeypatch
):
    failing_share = await create_expired_share(api, table)
    await create_expired_share(api, table)
    delete_objects = services.storage.delete_objects

    async def fail_for_one_share(share_id):
        if share_id == failing_share.id:
            raise OSError("storage is unavailable")
        await delete_objects(share_id)

    monkeypatch.setattr(services.storage, "delete_objects", fail_for_one_share)

    await run_cleanup(services)

    assert [row["id"] for row in table.list_rows()] == [failing_share.id]


async def test_cleanup_is_scheduled_daily(services):
    [job] = create_cleanup_scheduler(services.engine, services.storage).get_jobs()

    assert job.trigger.interval == timedelta(days=1)
