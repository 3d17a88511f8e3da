import math
from datetime import datetime

from safelight.weather.climate import LAPSE_RATE_C_PER_M, load_climate_grids
from safelight.weather.schemas import TypicalWeather, WeatherCondition
from safelight.weather.solar import SolarTime, compute_solar_time

ATTRIBUTION = (
    "Derived from Legates & Willmott (CC BY-SA 3.0), GPT2w by TU Wien and ECMWF (CC BY 4.0) and "
    "Mapzen terrain tiles. Contains modified Copernicus Climate Change Service information."
)

PEAK_TEMPERATURE_HOUR = 15
MIN_COLDEST_HOUR = 3
MAX_COLDEST_HOUR = 8

MIN_WET_DAY_FRACTION = 0.45
MAX_SNOW_TEMP_C = 1
MIN_SUNNY_FRACTION = 0.6
MAX_CLOUDY_FRACTION = 0.35


def compute_daily_cycle(solar_time: SolarTime) -> float:
    """Returns -1 at sunrise and 1 at `PEAK_TEMPERATURE_HOUR`, with a daily mean of 0."""
    coldest_hour = min(max(solar_time.sunrise_hour, MIN_COLDEST_HOUR), MAX_COLDEST_HOUR)
    warming_hours = PEAK_TEMPERATURE_HOUR - coldest_hour
    elapsed_hours = (solar_time.hour - coldest_hour) % 24
    if elapsed_hours < warming_hours:
        return -math.cos(math.pi * elapsed_hours / warming_hours)
    return math.cos(math.pi * (elapsed_hours - warming_hours) / (24 - warming_hours))


def classify_condition(
    *, temp_c: float, wet_day_fraction: float, sunshine_fraction: float, is_daytime: bool
) -> WeatherCondition:
    if wet_day_fraction >= MIN_WET_DAY_FRACTION:
        return WeatherCondition.SNOW if temp_c <= MAX_SNOW_TEMP_C else WeatherCondition.RAIN
    if sunshine_fraction >= MIN_SUNNY_FRACTION:
        return WeatherCondition.SUNNY if is_daytime else WeatherCondition.CLEAR
    if sunshine_fraction <= MAX_CLOUDY_FRACTION:
        return WeatherCondition.CLOUDY
    return WeatherCondition.PARTLY_CLOUDY


def estimate_weather(lat: float, lon: float, time: datetime) -> TypicalWeather:
    grids = load_climate_grids()
    solar_time = compute_solar_time(lat, lon, time)
    point = (lat, lon, solar_time.year_fraction)

    temp_c = (
        grids.sea_level_temp_c.interpolate_value(*point)
        - LAPSE_RATE_C_PER_M * grids.elevation_m.interpolate_value(*point)
        + compute_daily_cycle(solar_time) * grids.daily_range_c.interpolate_value(*point) / 2
    )
    return TypicalWeather(
        temp_c=round(temp_c, 1),
        condition=classify_condition(
            temp_c=temp_c,
            wet_day_fraction=grids.wet_day_fraction.interpolate_value(*point),
            sunshine_fraction=grids.sunshine_fraction.interpolate_value(*point),
            is_daytime=solar_time.is_daytime,
        ),
        wind_kph=round(grids.wind_kph.interpolate_value(*point), 1),
        attribution=ATTRIBUTION,
    )
