import numpy as np
import pytest

from safelight.weather.climate import CLIMATE_DATA_PATH, Grid

# Cell centers: latitudes 45 and -45; longitudes -135, -45, 45 and 135.
SPATIAL_GRID = Grid(np.array([[[0, 10, 20, 30], [100, 110, 120, 130]]], dtype=np.uint8))
# The value is the month's index.
MONTHLY_GRID = Grid(np.arange(12, dtype=np.uint8).reshape(12, 1, 1))


def test_data_file_is_smaller_than_10_mb():
    assert CLIMATE_DATA_PATH.stat().st_size < 10_000_000


def test_cell_center_has_the_value_of_its_cell():
    assert SPATIAL_GRID.interpolate_value(-45, 45, 0) == pytest.approx(120)


def test_value_between_cells_is_bilinear():
    assert SPATIAL_GRID.interpolate_value(0, -22.5, 0) == pytest.approx(62.5)


@pytest.mark.parametrize("lon", [-180, 180])
def test_longitude_wraps_at_the_antimeridian(lon):
    assert SPATIAL_GRID.interpolate_value(45, lon, 0) == pytest.approx(15)


@pytest.mark.parametrize(("lat", "expected"), [(90, 20), (-90, 120)])
def test_pole_has_the_value_of_the_nearest_row(lat, expected):
    assert SPATIAL_GRID.interpolate_value(lat, 45, 0) == pytest.approx(expected)


def test_middle_of_a_month_has_the_value_of_its_layer():
    assert MONTHLY_GRID.interpolate_value(0, 0, 6.5 / 12) == pytest.approx(6)


def test_new_year_lies_between_december_and_january():
    assert MONTHLY_GRID.interpolate_value(0, 0, 0) == pytest.approx(5.5)


def test_stored_bytes_are_scaled_by_step_and_offset():
    grid = Grid(np.array([[[7]]], dtype=np.uint8), step=0.2, offset=-10)

    assert grid.interpolate_value(0, 0, 0) == pytest.approx(-8.6)
