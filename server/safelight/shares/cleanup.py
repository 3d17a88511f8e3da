import logging
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from safelight.database import begin_transaction
from safelight.shares import repository
from safelight.storage.interface import ObjectStorage

logger = logging.getLogger(__name__)

STAGED_OBJECT_LIFETIME = timedelta(hours=1)


async def delete_expired_shares(engine: AsyncEngine, storage: ObjectStorage) -> int:
    """Delete expired shares, interrupted deletions and abandoned drafts; return their count.

    Several processes may run this at once: each skips the rows that another has locked.
    """
    async with engine.connect() as connection:
        share_ids = await repository.list_deletable_ids(connection)
    deleted_count = 0
    for share_id in share_ids:
        try:
            async with begin_transaction(engine) as connection:
                if await repository.lock_deletable_share(connection, share_id):
                    await storage.delete_objects(share_id)
                    await repository.delete_share(connection, share_id)
                    deleted_count += 1
        except Exception:
            logger.exception("Failed to delete a share; its row remains for the next run")
    await storage.delete_staged_objects(datetime.now(UTC) - STAGED_OBJECT_LIFETIME)
    logger.info("Cleanup finished: deleted_count=%d", deleted_count)
    return deleted_count


def create_cleanup_scheduler(engine: AsyncEngine, storage: ObjectStorage) -> AsyncIOScheduler:
    """Return a scheduler that runs the cleanup when it starts and then daily."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_shares,
        "interval",
        days=1,
        args=[engine, storage],
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    return scheduler
