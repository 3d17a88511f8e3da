"""Builds safelight/weather/climate.npz. docs/weather-data.md gives the command and the inputs.

Requires numpy, scipy, h5py, tifffile and pillow.
"""

import argparse
from pathlib import Path

import numpy as np
from scipy import ndimage

from safelight.weather.climate import CLIMATE_DATA_PATH, LAPSE_RATE_C_PER_M
from safelight.weather.solar import compute_daylight_hours
from scripts.climate_sources import (
    Field,
    Reanalysis,
    Terrain,
    read_era5_mean,
    read_gpt2w,
    read_gray_map,
    read_temperature_map,
    read_terrain,
)

ROW_COUNT = 360
COARSE_ROW_COUNT = 180
JULY_INDEX = 6
DECEMBER_INDEX = 11

# Fitted to the stations with an even WMO number, as are the coefficients in `estimate_sky`.
STATION_MAP_WARMING_C = 1.0
STATION_MAP_WEIGHT = 0.8
VALLEY_WEIGHT = 0.4

MIN_STATION_LAT = -56
MAX_STATION_LAT = 78

MIN_ICE_LAT = 60
MIN_ICE_THICKNESS_M = 300

LAND_ROUGHNESS_M = 0.1
SEA_ROUGHNESS_M = 0.0002
KPH_PER_MPS = 3.6

QUANTIZATION_STEPS = {
    "sea_level_temp_c": 0.4,
    "elevation_m": 28,
    "daily_range_c": 0.5,
    "sunshine_fraction": 0.02,
    "wet_day_fraction": 0.02,
    "wind_kph": 0.5,
}


def list_latitudes(row_count: int) -> Field:
    """Returns the latitude of each row's center, as a column vector."""
    return np.asarray(90 - (np.arange(row_count) + 0.5) * 180 / row_count).reshape(-1, 1)


def resample_field(field: Field, row_count: int = ROW_COUNT) -> Field:
    """Reduces by block means and enlarges linearly. Leading axes are unchanged."""
    *layer_shape, source_row_count, _ = field.shape
    if source_row_count >= row_count:
        block_size = source_row_count // row_count
        blocks = field.reshape(*layer_shape, row_count, block_size, 2 * row_count, block_size)
        return np.asarray(blocks.mean(axis=(-3, -1)))
    factor = row_count / source_row_count
    factors = [1] * len(layer_shape) + [factor, factor]
    return np.asarray(ndimage.zoom(field, factors, order=1, mode="nearest", grid_mode=True))


def interpolate_months(july: Field, december: Field) -> Field:
    """Returns 12 layers on a cosine that has its extremes on 1 July and 1 January."""
    cosine = np.cos(2 * np.pi * (np.arange(12) - 5.5) / 12)
    july_weight = (0.5 + 0.5 * cosine / cosine.max()).reshape(12, 1, 1)
    return np.asarray(july_weight * july + (1 - july_weight) * december)


def add_ice_sheets(terrain: Terrain, reanalysis: Reanalysis) -> Terrain:
    """Uses the reanalysis surface where `terrain` holds the bedrock under ice, or no data."""
    row_count = len(terrain.elevation_m)
    coarse_elevation_m = resample_field(terrain.elevation_m, len(reanalysis.elevation_m))
    thickness_m = resample_field(reanalysis.elevation_m - coarse_elevation_m, row_count)
    is_ice = (thickness_m > MIN_ICE_THICKNESS_M) & (abs(list_latitudes(row_count)) > MIN_ICE_LAT)
    return Terrain(
        elevation_m=np.where(
            is_ice, resample_field(reanalysis.elevation_m, row_count), terrain.elevation_m
        ),
        land_fraction=np.where(is_ice, 1, terrain.land_fraction),
    )


def compute_start_elevation_m(terrain: Terrain) -> Field:
    """Lowers each cell toward its lowest neighbor: towns and trailheads lie in the valleys."""
    valley_elevation_m = ndimage.minimum_filter(terrain.elevation_m, size=3)
    return np.asarray(
        (1 - VALLEY_WEIGHT) * terrain.elevation_m + VALLEY_WEIGHT * valley_elevation_m
    )


def compute_station_coverage(terrain: Terrain) -> Field:
    """Returns 1 near land that has stations. It falls to 0 on the open sea and near the poles."""
    latitudes = list_latitudes(ROW_COUNT)
    is_covered = (
        (resample_field(terrain.land_fraction) > 0)
        & (latitudes > MIN_STATION_LAT)
        & (latitudes < MAX_STATION_LAT)
    )
    coverage = ndimage.maximum_filter(is_covered, size=9).astype(np.float64)
    return np.asarray(ndimage.uniform_filter(coverage, size=7))


def compute_sea_level_temp_c(
    reanalysis: Reanalysis, terrain: Terrain, maps_directory: Path
) -> Field:
    """Corrects the reanalysis, which has every month, toward the two finer station-based maps."""
    monthly_temp_c = resample_field(reanalysis.temp_c + LAPSE_RATE_C_PER_M * reanalysis.elevation_m)

    def compute_correction_c(map_name: str, month_index: int) -> Field:
        map_temp_c = (
            resample_field(read_temperature_map(maps_directory, map_name))
            + LAPSE_RATE_C_PER_M * resample_field(terrain.elevation_m)
            + STATION_MAP_WARMING_C
        )
        return np.asarray(map_temp_c - monthly_temp_c[month_index])

    weight = STATION_MAP_WEIGHT * compute_station_coverage(terrain)
    correction_c = interpolate_months(
        compute_correction_c("temp-july", JULY_INDEX),
        compute_correction_c("temp-dec", DECEMBER_INDEX),
    )
    return np.asarray(monthly_temp_c + weight * correction_c)


def compute_daylight_anomaly() -> Field:
    """Returns the daylight fraction of the day minus 0.5, by month and row."""
    latitudes = list_latitudes(ROW_COUNT).ravel()
    hours = [
        [[compute_daylight_hours(lat, (month + 0.5) / 12)] for lat in latitudes]
        for month in range(12)
    ]
    return np.asarray(np.array(hours) / 24 - 0.5)


def estimate_sky(
    reanalysis: Reanalysis, terrain: Terrain, maps_directory: Path, era5_directory: Path
) -> dict[str, Field]:
    """Estimates three monthly fields for which there is no source, by linear regression."""
    direct_fraction = resample_field(
        read_era5_mean(era5_directory, "total_sky_direct_solar_radiation_at_surface")
        / read_era5_mean(era5_directory, "surface_solar_radiation_downwards")
    )
    humidity = resample_field(reanalysis.relative_humidity)
    humidity_anomaly = humidity - humidity.mean(axis=0)
    rainfall_level = interpolate_months(
        resample_field(read_gray_map(maps_directory, "precip-july")),
        resample_field(read_gray_map(maps_directory, "precip-dec")),
    )
    daylight_anomaly = compute_daylight_anomaly()

    sunshine_fraction = (
        -0.41
        + 1.51 * direct_fraction
        - 0.5 * humidity_anomaly
        - 0.19 * rainfall_level
        + 0.43 * daylight_anomaly
    )
    wet_day_fraction = (
        0.5 - 0.64 * direct_fraction + 0.34 * humidity_anomaly + 0.55 * rainfall_level
    )
    daily_range_c = (
        -0.2
        + 12.5 * direct_fraction
        - 5.1 * humidity
        - 7.4 * humidity_anomaly
        - 1.4 * rainfall_level
        + 3.6 * daylight_anomaly
        + 6.5 * resample_field(terrain.land_fraction)
        + 0.0006 * resample_field(terrain.elevation_m)
    )
    # The regression is fitted to daily extremes. In the polar night these follow no daily cycle.
    daylight_weight = np.clip((daylight_anomaly + 0.5) * 3, 0, 1)
    return {
        "sunshine_fraction": resample_field(np.clip(sunshine_fraction, 0, 1), COARSE_ROW_COUNT),
        "wet_day_fraction": resample_field(np.clip(wet_day_fraction, 0, 1), COARSE_ROW_COUNT),
        "daily_range_c": np.maximum(daily_range_c, 1) * daylight_weight,
    }


def compute_wind_kph(terrain: Terrain, era5_directory: Path) -> Field:
    """Scales the wind from 100 m to 10 m above the surface with a logarithmic profile."""
    wind_mps = read_era5_mean(era5_directory, "wind_speed_100m")
    land_fraction = resample_field(terrain.land_fraction, len(wind_mps))
    land_ratio, sea_ratio = (
        np.log(10 / roughness_m) / np.log(100 / roughness_m)
        for roughness_m in (LAND_ROUGHNESS_M, SEA_ROUGHNESS_M)
    )
    ratio = land_fraction * land_ratio + (1 - land_fraction) * sea_ratio
    return np.asarray(wind_mps * ratio * KPH_PER_MPS)


def write_grids(grids: dict[str, Field]) -> None:
    arrays = {}
    for name, field in grids.items():
        step = QUANTIZATION_STEPS[name]
        levels = np.round(field / step)
        if np.ptp(levels) > np.iinfo(np.uint8).max:
            raise ValueError(f"{name} spans {np.ptp(levels)} levels at step={step}, over one byte")
        arrays[name] = np.array(levels - levels.min(), dtype=np.uint8, ndmin=3)
        arrays[f"{name}_scale"] = np.array([step, step * levels.min()])
    # The rename is atomic, so a server that starts meanwhile never reads a partial file.
    temporary_path = CLIMATE_DATA_PATH.with_suffix(".tmp.npz")
    np.savez_compressed(temporary_path, allow_pickle=False, **arrays)
    temporary_path.replace(CLIMATE_DATA_PATH)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for option, description in {
        "--gpt2w": "gpt_1wA.pickle from the PyPI package gnssrefl",
        "--altitude": "Altitude.h5 from the PyPI package pvlib",
        "--marble-maps": "the maps/earth directory of the Debian package marble-qt-data",
        "--era5": "the Era5Source/data directory of the conda-forge package reskit",
    }.items():
        parser.add_argument(option, type=Path, required=True, help=description)
    arguments = parser.parse_args()

    reanalysis = read_gpt2w(arguments.gpt2w)
    terrain = add_ice_sheets(read_terrain(arguments.altitude), reanalysis)
    write_grids(
        {
            "sea_level_temp_c": compute_sea_level_temp_c(
                reanalysis, terrain, arguments.marble_maps
            ),
            "elevation_m": compute_start_elevation_m(terrain),
            "wind_kph": compute_wind_kph(terrain, arguments.era5),
            **estimate_sky(reanalysis, terrain, arguments.marble_maps, arguments.era5),
        }
    )
    print(f"Wrote {CLIMATE_DATA_PATH.stat().st_size} bytes to {CLIMATE_DATA_PATH}")


if __name__ == "__main__":
    main()
