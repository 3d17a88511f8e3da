"""Shapely helpers that the region and world builds share."""

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import Geometry

GeometryArray = NDArray[np.object_]

LINE_DIMENSION = 1
POLYGON_DIMENSION = 2


def extract_parts(geometries: Geometry | GeometryArray, dimension: int) -> GeometryArray:
    """Returns the non-empty single-part geometries of one dimension."""
    # An overlay can return a collection of multi-part geometries, which takes two passes.
    parts = shapely.get_parts(shapely.get_parts(geometries))
    is_selected = (shapely.get_dimensions(parts) == dimension) & ~shapely.is_empty(parts)
    return np.asarray(parts[is_selected], dtype=np.object_)


def repair_polygons(geometries: Geometry | GeometryArray) -> GeometryArray:
    """Returns valid polygons. A self-intersecting ring keeps its whole enclosed area."""
    repaired = shapely.make_valid(geometries, method="structure", keep_collapsed=False)
    return extract_parts(repaired, POLYGON_DIMENSION)


def merge_lines(lines: GeometryArray) -> GeometryArray:
    """Joins lines that meet end to end, which gives fewer features and unbroken dash patterns."""
    return extract_parts(shapely.line_merge(shapely.multilinestrings(lines)), LINE_DIMENSION)
