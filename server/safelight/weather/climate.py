"""Reads the bundled climate grids, which `scripts/build_climate_data.py` writes."""

import math
from dataclasses import dataclass, fields
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

CLIMATE_DATA_PATH = Path(__file__).with_name("climate.npz")
LAPSE_RATE_C_PER_M = 0.0055


def find_neighbors(position: float) -> tuple[tuple[int, float], tuple[int, float]]:
    """Returns the index and weight of the cells around `position`; cell `i` spans `i`..`i + 1`."""
    index = math.floor(position - 0.5)
    weight = position - 0.5 - index
    return (index, 1 - weight), (index + 1, weight)


@dataclass(frozen=True)
class Grid:
    """A worldwide field, quantized to bytes: a value is `offset + step * byte`.

    The axes of `values` are season (12 months, or 1 layer for a constant field), latitude from
    90° N and longitude from 180° W.
    """

    values: NDArray[np.uint8]
    step: float = 1
    offset: float = 0

    def interpolate_value(self, lat: float, lon: float, year_fraction: float) -> float:
        """Interpolates linearly on each axis; season and longitude wrap around."""
        layer_count, row_count, column_count = self.values.shape
        layers = find_neighbors(year_fraction * layer_count)
        rows = find_neighbors(min(max((90 - lat) / 180 * row_count, 0.5), row_count - 0.5))
        columns = find_neighbors((lon + 180) / 360 * column_count)
        total: float = sum(
            self.values.item(layer % layer_count, row % row_count, column % column_count)
            * (layer_weight * row_weight * column_weight)
            for layer, layer_weight in layers
            for row, row_weight in rows
            for column, column_weight in columns
        )
        return self.offset + self.step * total


@dataclass(frozen=True)
class ClimateGrids:
    sea_level_temp_c: Grid
    elevation_m: Grid
    daily_range_c: Grid
    sunshine_fraction: Grid
    wet_day_fraction: Grid
    wind_kph: Grid


@cache
def load_climate_grids() -> ClimateGrids:
    with np.load(CLIMATE_DATA_PATH) as archive:
        names = [field.name for field in fields(ClimateGrids)]
        return ClimateGrids(
            **{name: Grid(archive[name], *archive[f"{name}_scale"].tolist()) for name in names}
        )
