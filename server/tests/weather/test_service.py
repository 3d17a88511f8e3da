import csv
from datetime import UTC, datetime
from pathlib import Path
from statistics import fmean

import pytest
from hypothesis import given
from hypothesis import strategies as st

from safelight.weather.service import classify_condition, compute_daily_cycle, estimate_weather

# January and July normals published by the Japan Meteorological Agency.
STATION_NORMALS_PATH = Path(__file__).with_name("station_normals.csv")

BERGEN = (60.4, 5.3)
LONDON = (51.5, -0.1)
MADRID = (40.4, -3.7)
MUMBAI = (19.1, 72.9)
PHOENIX = (33.4, -112.0)
SYDNEY = (-33.9, 151.2)
TAVEUNI_LAT = -16.8


def build_time(month, utc_hour=12):
    return datetime(2025, month, 15, utc_hour, tzinfo=UTC)


def list_hourly_temps_c(position, month):
    return [estimate_weather(*position, build_time(month, hour)).temp_c for hour in range(24)]


def compute_mean_temp_c(position, month):
    return fmean(list_hourly_temps_c(position, month))


def test_mean_absolute_error_against_station_normals_is_at_most_1_6_c():
    with STATION_NORMALS_PATH.open(encoding="utf-8") as file:
        errors_c = [
            compute_mean_temp_c((float(row["lat"]), float(row["lon"])), int(row["month"]))
            - float(row["mean_temp_c"])
            for row in csv.DictReader(file)
        ]

    assert fmean(map(abs, errors_c)) <= 1.6


def test_july_is_warmer_than_january_in_the_northern_hemisphere():
    assert compute_mean_temp_c(MADRID, 7) > compute_mean_temp_c(MADRID, 1) + 15


def test_january_is_warmer_than_july_in_the_southern_hemisphere():
    assert compute_mean_temp_c(SYDNEY, 1) > compute_mean_temp_c(SYDNEY, 7) + 8


@pytest.mark.parametrize(("position", "expected_utc_hour"), [(PHOENIX, 22), (SYDNEY, 4)])
def test_temperature_peaks_in_the_local_afternoon(position, expected_utc_hour):
    temps_c = list_hourly_temps_c(position, 7)

    assert temps_c.index(max(temps_c)) == pytest.approx(expected_utc_hour, abs=1)


def test_daily_range_is_larger_in_a_desert_than_on_a_rainy_coast():
    desert_temps_c = list_hourly_temps_c(PHOENIX, 10)
    coast_temps_c = list_hourly_temps_c(BERGEN, 10)

    assert max(desert_temps_c) - min(desert_temps_c) > max(coast_temps_c) - min(coast_temps_c) + 4


def test_daily_cycle_leaves_the_daily_mean_unchanged():
    assert fmean(compute_daily_cycle(hour) for hour in range(24)) == pytest.approx(0)


def test_mountain_is_colder_than_a_lowland_70_km_away():
    mont_blanc, geneva = (45.8, 6.9), (46.2, 6.1)

    assert compute_mean_temp_c(mont_blanc, 7) < compute_mean_temp_c(geneva, 7) - 8


def test_greenland_ice_sheet_is_below_freezing_in_july():
    assert compute_mean_temp_c((72.6, -38.5), 7) < -8


def test_north_pole_is_near_freezing_in_july():
    assert compute_mean_temp_c((90, 0), 7) == pytest.approx(0, abs=3)


@pytest.mark.parametrize("lon", [179.9, 180, -180, -179.9])
def test_island_on_the_antimeridian_is_tropical(lon):
    assert compute_mean_temp_c((TAVEUNI_LAT, lon), 1) == pytest.approx(27, abs=2.5)


def test_southern_ocean_is_windier_than_the_amazon():
    ocean = estimate_weather(-52, 80, build_time(7))
    forest = estimate_weather(-4, -65, build_time(7))

    assert ocean.wind_kph > 3 * forest.wind_kph


def test_afternoon_is_windier_than_dawn():
    afternoon = estimate_weather(*MADRID, build_time(7, utc_hour=15))
    dawn = estimate_weather(*MADRID, build_time(7, utc_hour=5))

    assert afternoon.wind_kph > dawn.wind_kph


@pytest.mark.parametrize(
    ("position", "time", "expected"),
    [
        (MADRID, build_time(7), "sunny"),
        (MADRID, build_time(7, utc_hour=0), "clear"),
        (LONDON, build_time(7), "partlyCloudy"),
        (LONDON, build_time(12), "cloudy"),
        (MUMBAI, build_time(7, utc_hour=6), "rain"),
        (MUMBAI, build_time(1, utc_hour=6), "sunny"),
    ],
)
def test_condition_follows_the_local_climate(position, time, expected):
    assert estimate_weather(*position, time).condition == expected


def test_precipitation_below_freezing_is_snow():
    condition = classify_condition(
        temp_c=-3, wet_day_fraction=0.6, sunshine_fraction=0.2, is_daytime=True
    )

    assert condition == "snow"


@given(
    lat=st.floats(-90, 90),
    lon=st.floats(-180, 180),
    time=st.datetimes(timezones=st.just(UTC)),
)
def test_values_are_plausible_at_any_position_and_time(lat, lon, time):
    weather = estimate_weather(lat, lon, time)

    assert -75 < weather.temp_c < 50
    assert 0 < weather.wind_kph < 80
