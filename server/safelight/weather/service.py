import math
from datetime import datetime

from safelight.weather.climate import LAPSE_RATE_C_PER_M, load_climate_grids
from safelight.weather.schemas import TypicalWeather, WeatherCondition
from safelight.weather.solar import compute_solar_time

ATTRIBUTION = (
    "Derived from Legates & Willmott (CC BY-SA 3.0), GPT2w by TU Wien and ECMWF (CC BY 4.0) and "
    "Mapzen terrain tiles. Contains modified Copernicus Climate Change Service information."
)

# Convection brings faster air down to the ground while the surface is warm.
WIND_INCREASE_PER_C = 0.04

MIN_WET_DAY_FRACTION = 0.45
MAX_SNOW_TEMP_C = 1
MIN_SUNNY_FRACTION = 0.6
MAX_CLOUDY_FRACTION = 0.35


def compute_daily_cycle(solar_hour: float) -> float:
    """Returns the temperature's offset from the daily mean, as a fraction of the daily range.

    The two harmonics give a fast rise from about 05:30, a peak near 14:30 and a slow decline.
    """
    diurnal = 0.4 * math.cos(math.tau * (solar_hour - 15.25) / 24)
    semidiurnal = 0.1 * math.cos(math.tau * (solar_hour - 13.75) / 12)
    return diurnal + semidiurnal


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

    daily_range_c = grids.daily_range_c.interpolate_value(*point)
    hourly_offset_c = compute_daily_cycle(solar_time.hour) * daily_range_c
    temp_c = (
        grids.sea_level_temp_c.interpolate_value(*point)
        - LAPSE_RATE_C_PER_M * grids.elevation_m.interpolate_value(*point)
        + hourly_offset_c
    )
    mean_wind_kph = grids.wind_kph.interpolate_value(*point)
    return TypicalWeather(
        temp_c=round(temp_c, 1),
        condition=classify_condition(
            temp_c=temp_c,
            wet_day_fraction=grids.wet_day_fraction.interpolate_value(*point),
            sunshine_fraction=grids.sunshine_fraction.interpolate_value(*point),
            is_daytime=solar_time.is_daytime,
        ),
        wind_kph=round(mean_wind_kph * (1 + WIND_INCREASE_PER_C * hourly_offset_c), 1),
        attribution=ATTRIBUTION,
    )
