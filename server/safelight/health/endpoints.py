import asyncio
import logging
from collections.abc import Awaitable
from typing import Literal

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncEngine

from safelight.errors import ServiceUnavailableError, describe_errors
from safelight.schemas import ApiModel
from safelight.services import ServicesDependency
from safelight.shares import repository
from safelight.shares.identifiers import generate_id

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])

CHECK_TIMEOUT_S = 5


class Health(ApiModel):
    status: Literal["ok"]


async def check_database(engine: AsyncEngine) -> None:
    """Query the shares table, so that an unmigrated database is unhealthy."""
    async with engine.connect() as connection:
        await repository.find_state(connection, generate_id())


async def run_check(name: str, check: Awaitable[None]) -> None:
    try:
        await asyncio.wait_for(check, CHECK_TIMEOUT_S)
    except Exception as error:
        logger.exception("Health check failed: name=%s", name)
        raise ServiceUnavailableError(f"the {name} is unavailable") from error


@router.get("/health", responses=describe_errors(ServiceUnavailableError))
async def get_health(services: ServicesDependency) -> Health:
    """Check the database and the object storage."""
    await run_check("database", check_database(services.engine))
    await run_check("storage", services.storage.check_health())
    return Health(status="ok")
