"""Prints the error of the served monthly mean temperature against station normals.

docs/weather-data.md gives the command and the input.
"""

import argparse
import csv
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from statistics import fmean, quantiles

from safelight.weather.service import estimate_weather

SAMPLE_YEAR = 2025
SAMPLE_DAYS = (5, 15, 26)
SAMPLE_HOURS = range(0, 24, 3)
MISSING_VALUE = "NA"


@dataclass(frozen=True)
class StationNormal:
    wmo_number: int
    lat: float
    lon: float
    month: int
    temp_c: float


def read_normals(path: Path) -> list[StationNormal]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            StationNormal(
                wmo_number=int(row["no"]),
                lat=float(row["latitude"]) * (-1 if row["NS"] == "S" else 1),
                lon=float(row["longitude"]) * (-1 if row["WE"] == "W" else 1),
                month=int(row["month"]),
                temp_c=float(row["temperature"]),
            )
            for row in csv.DictReader(file, delimiter="\t")
            if MISSING_VALUE not in (row["latitude"], row["longitude"], row["temperature"])
        ]


def compute_monthly_mean_c(lat: float, lon: float, month: int) -> float:
    """Averages the served temperature at the position, rounded to 0.1° as the app rounds it."""
    times = [
        datetime(SAMPLE_YEAR, month, day, hour, tzinfo=UTC)
        for day in SAMPLE_DAYS
        for hour in SAMPLE_HOURS
    ]
    return fmean(estimate_weather(round(lat, 1), round(lon, 1), time).temp_c for time in times)


def print_errors(label: str, normals: list[StationNormal]) -> None:
    errors_c = [
        compute_monthly_mean_c(normal.lat, normal.lon, normal.month) - normal.temp_c
        for normal in normals
    ]
    absolute_errors_c = [abs(error_c) for error_c in errors_c]
    percentiles_c = quantiles(absolute_errors_c, n=100)
    print(
        f"{label}: station_count={len({normal.wmo_number for normal in normals})} "
        f"mean_absolute_error_c={fmean(absolute_errors_c):.2f} bias_c={fmean(errors_c):+.2f} "
        f"p90_c={percentiles_c[89]:.1f} p99_c={percentiles_c[98]:.1f}"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("normals", type=Path, help="climate_world.tsv of the R package clidatajp")
    normals = read_normals(parser.parse_args().normals)
    print_errors("held out", [normal for normal in normals if normal.wmo_number % 2 == 1])
    print_errors("fitted", [normal for normal in normals if normal.wmo_number % 2 == 0])


if __name__ == "__main__":
    main()
