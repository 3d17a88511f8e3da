from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query
from pydantic import AwareDatetime

from safelight.weather.climate import load_climate_grids
from safelight.weather.schemas import TypicalWeather
from safelight.weather.service import estimate_weather


@asynccontextmanager
async def preload_climate_grids(_: FastAPI) -> AsyncIterator[None]:
    """Decompresses the grids at startup, so that no request blocks the event loop on it."""
    load_climate_grids()
    yield


router = APIRouter(tags=["weather"], lifespan=preload_climate_grids)


@router.get("/weather")
async def get_weather(
    lat: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False)],
    lon: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False)],
    t: Annotated[AwareDatetime, Query(description="ISO 8601, with a UTC offset.")],
) -> TypicalWeather:
    """Returns the typical weather at a position for the season and hour of `t`."""
    return estimate_weather(lat, lon, t)
