"""Builds ocean polygons from OpenStreetMap coastline ways, which have the land on their left."""

import numpy as np
import shapely

from geometry import LINE_DIMENSION, POLYGON_DIMENSION, GeometryArray, extract_parts

# Tiled input leaves gaps of a few metres where a way crosses a tile edge.
MAX_GAP_M = 50
# Distance to the right of a segment at which the water is sampled.
SAMPLE_OFFSET_M = 0.5


def build_ocean(coastlines: GeometryArray, bounds: shapely.Polygon) -> GeometryArray:
    """Splits `bounds` along `coastlines` and returns the faces on the water side."""
    merged = shapely.line_merge(shapely.multilinestrings(coastlines), directed=True)
    lines = extract_parts(merged, LINE_DIMENSION)
    edges = shapely.union_all([*lines, *_connect_open_ends(lines, bounds), bounds.exterior])
    faces = extract_parts(shapely.polygonize([edges]), POLYGON_DIMENSION)
    faces = faces[shapely.contains(bounds, shapely.point_on_surface(faces))]

    water_samples = shapely.STRtree(_sample_side(lines, SAMPLE_OFFSET_M))
    land_samples = shapely.STRtree(_sample_side(lines, -SAMPLE_OFFSET_M))
    is_water = [
        len(water_samples.query(face, "contains")) > len(land_samples.query(face, "contains"))
        for face in faces
    ]
    return np.asarray(faces[is_water])


def _connect_open_ends(lines: GeometryArray, bounds: shapely.Polygon) -> list[shapely.Geometry]:
    """Joins each open end to a nearby open end, or else to the nearest edge of `bounds`."""
    ends = shapely.get_parts(shapely.boundary(lines))
    end_index = shapely.STRtree(ends)
    # Reaching past the edge guarantees an intersection despite rounding.
    outer_edge = bounds.buffer(1, join_style="mitre").exterior
    connectors = []
    for end in ends:
        neighbours = end_index.query_nearest(end, max_distance=MAX_GAP_M, exclusive=True)
        target = ends[neighbours[0]] if len(neighbours) > 0 else outer_edge
        connectors.append(shapely.shortest_line(end, target))
    return connectors


def _sample_side(lines: GeometryArray, offset_m: float) -> GeometryArray:
    """Returns a point `offset_m` to the right of the middle of each segment."""
    samples = []
    for line in shapely.remove_repeated_points(lines):
        coordinates = shapely.get_coordinates(line)
        vectors = np.diff(coordinates, axis=0)
        normals = vectors[:, ::-1] * [1, -1] / np.linalg.norm(vectors, axis=1, keepdims=True)
        samples.append(coordinates[:-1] + vectors / 2 + normals * offset_m)
    return np.asarray(shapely.points(np.concatenate(samples)))
