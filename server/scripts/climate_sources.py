"""Readers for the source data sets of `build_climate_data.py`.

Every field is indexed [row, column], with cell-centered rows from 90° N and columns from 180° W.
"""

import pickle
from dataclasses import dataclass
from pathlib import Path

import h5py
import numpy as np
import tifffile
from numpy.typing import NDArray
from PIL import Image

Field = NDArray[np.float64]

ZERO_CELSIUS_K = 273.15
ELEVATION_STEP_M = 28
MIN_ELEVATION_M = -450
SEA_ELEVATION_CODE = 255
MIN_MAP_TEMP_C = -69
MAX_MAP_TEMP_C = 42


class ArrayUnpickler(pickle.Unpickler):
    """Loads NumPy arrays only, so that the input file cannot execute code."""

    def find_class(self, module: str, name: str) -> object:
        if module.startswith("numpy") and name in {"_reconstruct", "ndarray", "dtype"}:
            return super().find_class(module, name)
        raise pickle.UnpicklingError(f"{module}.{name} is not a NumPy array constructor")


@dataclass(frozen=True)
class Reanalysis:
    """Fields on a 1° grid. Temperature and humidity have a leading axis of 12 months."""

    temp_c: Field
    relative_humidity: Field
    elevation_m: Field


def read_gpt2w(path: Path) -> Reanalysis:
    """Evaluates GPT2w's mean, annual and semiannual terms in the middle of each month."""
    with path.open("rb") as file:
        pressure_pa, temp_k, specific_humidity, _, _, elevation_m, *_ = ArrayUnpickler(file).load()
    phase = 2 * np.pi * (np.arange(12) + 0.5) / 12
    harmonics = np.stack(
        [np.ones(12), np.cos(phase), np.sin(phase), np.cos(2 * phase), np.sin(2 * phase)]
    )

    def reshape_layers(table: Field) -> Field:
        # The table has one row for each cell, and its longitudes start at Greenwich.
        return np.roll(table.T.reshape(-1, 180, 360), 180, axis=-1)

    temp_c = reshape_layers(temp_k @ harmonics) - ZERO_CELSIUS_K
    humidity = reshape_layers(specific_humidity @ harmonics)
    vapor_pressure_pa = (
        humidity * reshape_layers(pressure_pa @ harmonics) / (0.622 + 0.378 * humidity)
    )
    # The Magnus formula.
    saturation_pressure_pa = 611.2 * np.exp(17.62 * temp_c / (243.12 + temp_c))
    return Reanalysis(
        temp_c=temp_c,
        relative_humidity=np.clip(vapor_pressure_pa / saturation_pressure_pa, 0, 1),
        elevation_m=reshape_layers(elevation_m)[0],
    )


@dataclass(frozen=True)
class Terrain:
    """Fields on a 1/12° grid."""

    elevation_m: Field
    land_fraction: Field


def read_terrain(path: Path) -> Terrain:
    with h5py.File(path) as file:
        codes = file["Altitude"][:].astype(np.float64)
    is_land = codes != SEA_ELEVATION_CODE
    return Terrain(
        elevation_m=np.where(is_land, codes * ELEVATION_STEP_M + MIN_ELEVATION_M, 0),
        land_fraction=is_land.astype(np.float64),
    )


def read_gray_map(maps_directory: Path, name: str) -> Field:
    """Returns the gray levels, 0..1, of one of Marble's 1/6° maps."""
    with Image.open(maps_directory / name / f"{name}.jpg") as image:
        levels = np.asarray(image.convert("L"), dtype=np.float64) / 255
    # The first row and column are a black or white border.
    return np.pad(levels[1:, 1:], (1, 0), mode="edge")


def read_temperature_map(maps_directory: Path, name: str) -> Field:
    return MIN_MAP_TEMP_C + read_gray_map(maps_directory, name) * (MAX_MAP_TEMP_C - MIN_MAP_TEMP_C)


def read_era5_mean(directory: Path, variable: str) -> Field:
    """Returns a long-term mean on a 0.25° grid."""
    nodes = tifffile.imread(directory / f"ERA5_{variable}_mean.tiff")
    # The file holds nodes from 89.75° N to 89.75° S and from 179.5° W to 179.75° E.
    nodes = np.pad(nodes, ((1, 1), (2, 1)), mode="edge")
    cells: Field = (nodes[:-1, :-1] + nodes[:-1, 1:] + nodes[1:, :-1] + nodes[1:, 1:]) / 4
    return cells
