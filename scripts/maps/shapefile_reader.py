"""Reads shapefiles in degrees as Web Mercator geometries."""

from pathlib import Path

import numpy as np
import shapely
from osgeo import ogr

from geometry import GeometryArray
from tile_writer import project_coordinates


def read_shapefile(path: Path, attribute_filter: str | None = None) -> GeometryArray:
    """Returns the matching geometries in EPSG:3857."""
    with ogr.Open(str(path)) as dataset:
        layer = dataset.GetLayer()
        layer.SetAttributeFilter(attribute_filter)
        encoded = [bytes(row.geometry().ExportToWkb()) for row in layer if row.geometry()]
    return np.asarray(shapely.transform(shapely.from_wkb(encoded), project_coordinates))
