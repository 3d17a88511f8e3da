"""Builds the world base's oceans, lakes and estuaries."""

from collections.abc import Iterator
from pathlib import Path

import numpy as np
import shapely

from geometry import POLYGON_DIMENSION, GeometryArray, extract_parts, repair_polygons
from shapefile_reader import read_shapefile
from tile_writer import MERCATOR_HALF_EXTENT_M, TileFeature, get_tile_size_m

# GSHHG resolution (low, intermediate, high, full) and the zoom range that it serves.
SHORELINE_ZOOM_RANGES = {"l": (4, 4), "i": (5, 6), "h": (7, 7), "f": (8, 8)}
# GDAL intersects a feature with every tile in its envelope, so the ocean is split into cells.
OCEAN_CELL_ZOOM = 6
# Cells overlap so that simplification cannot open a gap between them.
OCEAN_CELL_OVERLAP_M = 1000

# Natural Earth's ocean counts as an estuary where it reaches this far into GSHHG's land.
MIN_ESTUARY_LENGTH_M = 20_000
# From that inland part, an estuary is followed this far toward its mouth.
ESTUARY_REACH_M = 42_000
# Beyond 60 degrees the two sources differ by ice, not by estuaries.
MAX_ESTUARY_NORTHING_M = 8_400_000
ESTUARY_OVERLAP_M = 100


def read_shoreline_level(directory: Path, resolution: str, level: int) -> GeometryArray:
    """Levels: 1 land, 2 lake, 3 island in a lake, 5 the Antarctic ice front."""
    path = directory / "gshhs" / resolution / f"GSHHS_{resolution}_L{level}.shp"
    return repair_polygons(read_shapefile(path))


def generate_ocean_cells(
    land: GeometryArray, zoom: int, min_x: float, min_y: float
) -> Iterator[shapely.Geometry]:
    """Subtracts `land` from the tile at `zoom` whose south-west corner is (`min_x`, `min_y`)."""
    size = get_tile_size_m(zoom)
    margins = OCEAN_CELL_OVERLAP_M * np.array([-1, -1, 1, 1])
    cell_bounds = np.array([min_x, min_y, min_x + size, min_y + size]) + margins
    cell = shapely.box(*np.clip(cell_bounds, -MERCATOR_HALF_EXTENT_M, MERCATOR_HALF_EXTENT_M))
    envelopes = shapely.envelope(land)
    is_inside = shapely.contains(cell, envelopes)
    is_crossing = shapely.intersects(cell, envelopes) & ~is_inside
    clipped = extract_parts(shapely.intersection(land[is_crossing], cell), POLYGON_DIMENSION)
    cell_land = np.concatenate([land[is_inside], clipped])

    if zoom == OCEAN_CELL_ZOOM or len(cell_land) == 0:
        ocean = cell.difference(shapely.disjoint_subset_union_all(cell_land))
        yield from extract_parts(ocean, POLYGON_DIMENSION)
        return
    for x in (min_x, min_x + size / 2):
        for y in (min_y, min_y + size / 2):
            yield from generate_ocean_cells(cell_land, zoom + 1, x, y)


def generate_lakes(lakes: GeometryArray, islands: GeometryArray) -> Iterator[shapely.Geometry]:
    island_index = shapely.STRtree(islands)
    for lake in lakes:
        lake_islands = islands[island_index.query(lake)]
        water = lake.difference(shapely.disjoint_subset_union_all(lake_islands))
        yield from extract_parts(water, POLYGON_DIMENSION)


def find_estuary_heads(coarse_ocean: shapely.Geometry, land: GeometryArray) -> GeometryArray:
    """Returns the parts of `coarse_ocean` that lie far inside `land`."""
    interior = shapely.union_all(shapely.buffer(land, -MIN_ESTUARY_LENGTH_M, quad_segs=2))
    heads = extract_parts(coarse_ocean.intersection(interior), POLYGON_DIMENSION)
    northings = shapely.get_y(shapely.centroid(heads))
    return np.asarray(heads[np.abs(northings) < MAX_ESTUARY_NORTHING_M])


def generate_estuaries(directory: Path) -> Iterator[shapely.Geometry]:
    """Takes from Natural Earth the tidal rivers, such as the Hudson, that GSHHG closes off."""
    path = directory / "natural_earth" / "physical" / "ne_10m_ocean.shp"
    coarse_ocean = shapely.union_all(repair_polygons(read_shapefile(path)))
    land = read_shoreline_level(directory, "h", 1)
    land_index = shapely.STRtree(land)
    lakes = shapely.union_all(read_shoreline_level(directory, "l", 2))
    for head in find_estuary_heads(coarse_ocean, read_shoreline_level(directory, "l", 1)):
        if lakes.intersection(head).area > head.area / 2:
            continue
        window = head.buffer(ESTUARY_REACH_M)
        nearby = np.array([coarse_ocean, shapely.multipolygons(land[land_index.query(window)])])
        window_ocean, window_land = (
            shapely.union_all(repair_polygons(clipped))
            for clipped in shapely.clip_by_rect(nearby, *window.bounds)
        )
        overlap = window_ocean.intersection(window_land).intersection(window)
        parts = extract_parts(overlap, POLYGON_DIMENSION)
        yield from shapely.buffer(
            parts[shapely.intersects(head, parts)], ESTUARY_OVERLAP_M, quad_segs=1
        )


def generate_water_features(directory: Path) -> Iterator[TileFeature]:
    estuaries = list(generate_estuaries(directory))
    for resolution, (min_zoom, max_zoom) in SHORELINE_ZOOM_RANGES.items():
        print(f"Shorelines at resolution={resolution}", flush=True)
        continents, lakes, islands = (
            read_shoreline_level(directory, resolution, level) for level in (1, 2, 3)
        )
        # At full resolution, East Antarctica's ring lacks its corner at (180, -90).
        antarctica = read_shoreline_level(directory, "h" if resolution == "f" else resolution, 5)
        land = np.concatenate([continents, antarctica])
        origin = -MERCATOR_HALF_EXTENT_M
        for ocean in generate_ocean_cells(land, 0, origin, origin):
            yield TileFeature("water", ocean, min_zoom, max_zoom, {"kind": "ocean"})
        for lake in generate_lakes(lakes, islands):
            yield TileFeature("water", lake, min_zoom, max_zoom, {"kind": "lake"})
        for estuary in estuaries:
            yield TileFeature("water", estuary, min_zoom, max_zoom, {"kind": "water"})
