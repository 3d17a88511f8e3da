"""Estimates the ocean for OpenStreetMap data that has no coastline ways, such as QA tiles."""

from pathlib import Path

import numpy as np
import shapely
from osgeo import gdal

from geometry import POLYGON_DIMENSION, GeometryArray, extract_parts, repair_polygons

# The world base's shore is moved at most this far inland, until it meets mapped land.
MAX_SHORE_ERROR_M = 600
# Land extends this far around a road, a building or a land use.
LAND_MARGIN_M = 24
# Narrower inlets are gaps between mapped features, not water.
MIN_INLET_WIDTH_M = 110
TOLERANCE_M = 2


def read_world_ocean(world_path: Path, bounds: shapely.Polygon) -> shapely.Geometry:
    with gdal.OpenEx(str(world_path), gdal.OF_VECTOR) as dataset:
        layer = dataset.GetLayerByName("water")
        west, south, east, north = bounds.bounds
        layer.SetSpatialFilterRect(west, south, east, north)
        encoded = [bytes(row.geometry().ExportToWkb()) for row in layer if row["kind"] == "ocean"]
    return shapely.union_all(repair_polygons(shapely.from_wkb(encoded))).intersection(bounds)


def estimate_ocean(
    world_ocean: shapely.Geometry, land_features: GeometryArray, bounds: shapely.Polygon
) -> GeometryArray:
    """Fits the shore of `world_ocean` to the seaward edge of `land_features`."""
    candidate = world_ocean.buffer(MAX_SHORE_ERROR_M)
    coastal_features = land_features[shapely.intersects(candidate, land_features)]
    land = shapely.union_all(shapely.buffer(coastal_features, LAND_MARGIN_M, quad_segs=3))

    radius = MIN_INLET_WIDTH_M / 2
    cores = extract_parts(candidate.difference(land).buffer(-radius), POLYGON_DIMENSION)
    open_sea = world_ocean.buffer(-MAX_SHORE_ERROR_M)
    ocean = shapely.union_all(cores[shapely.intersects(open_sea, cores)]).buffer(radius)
    return np.asarray(
        extract_parts(ocean.simplify(TOLERANCE_M).intersection(bounds), POLYGON_DIMENSION)
    )
