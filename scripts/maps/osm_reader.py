"""Reads tagged OpenStreetMap geometries from an extract or from a directory of OSM QA tiles."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import shapely
from osgeo import gdal, ogr
from shapely import Geometry

from tile_writer import MERCATOR_HALF_EXTENT_M, get_tile_size_m, project_coordinates

# GDAL's OSM driver builds these layers from nodes, open ways, and closed ways or relations.
EXTRACT_LAYERS = ("points", "lines", "multipolygons")


@dataclass(frozen=True)
class OsmElement:
    geometry: Geometry
    tags: Mapping[str, str]


@dataclass(frozen=True)
class OsmData:
    """Elements and the rectangle that they cover, in EPSG:3857."""

    elements: list[OsmElement]
    bounds: shapely.Polygon


def read_osm_data(input_path: Path) -> OsmData:
    return _read_qa_tiles(input_path) if input_path.is_dir() else _read_extract(input_path)


def _read_extract(path: Path) -> OsmData:
    """The bounds are those in the file's header, or else those of its elements."""
    elements = []
    with gdal.OpenEx(
        str(path), gdal.OF_VECTOR, allowed_drivers=["OSM"], open_options=["TAGS_FORMAT=JSON"]
    ) as dataset:
        for record, layer in iter(lambda: tuple(dataset.GetNextFeature()), (None, None)):
            if layer.GetName() in EXTRACT_LAYERS:
                tags = {key: value for key, value in record.items().items() if value}
                tags |= json.loads(record.GetFieldAsString("other_tags") or "{}")
                geometry = shapely.transform(_read_geometry(record), project_coordinates)
                elements.append(OsmElement(geometry, tags))
        declared_extent = dataset.GetLayer().GetExtent(force=False, can_return_null=True)
    if declared_extent is None:
        geometries = [element.geometry for element in elements]
        return OsmData(elements, shapely.box(*shapely.total_bounds(geometries)))
    west, east, south, north = declared_extent
    bounds = shapely.transform(shapely.box(west, south, east, north), project_coordinates)
    return OsmData(elements, bounds)


def _read_qa_tiles(directory: Path) -> OsmData:
    """Reads files named ZOOM-X-Y.mvt, all of one zoom."""
    paths = sorted(directory.glob("*-*-*.mvt"))
    if not paths:
        raise ValueError(f"directory={directory} holds no ZOOM-X-Y.mvt file")

    # GDAL returns the tags as one JSON field only for a ZOOM/X/Y tree. One field for each of the
    # hundreds of tag keys is many times slower.
    tile_bounds = []
    for path in paths:
        zoom, column, row = (int(part) for part in path.stem.split("-"))
        gdal.FileFromMemBuffer(f"/vsimem/tiles/{zoom}/{column}/{row}.pbf", path.read_bytes())
        tile_bounds.append(_get_tile_bounds(zoom, column, row))

    open_options = ["METADATA_FILE=", "JSON_FIELD=YES"]
    with gdal.OpenEx(f"MVT:/vsimem/tiles/{zoom}", open_options=open_options) as dataset:
        elements = [
            OsmElement(_read_geometry(record), json.loads(record["json"]))
            for record in dataset.GetLayer()
        ]
    return OsmData(elements, shapely.box(*shapely.total_bounds(tile_bounds)))


def _get_tile_bounds(zoom: int, column: int, row: int) -> shapely.Polygon:
    size = get_tile_size_m(zoom)
    west = column * size - MERCATOR_HALF_EXTENT_M
    north = MERCATOR_HALF_EXTENT_M - row * size
    return shapely.box(west, north - size, west + size, north)


def _read_geometry(record: ogr.Feature) -> Geometry:
    return shapely.from_wkb(bytes(record.geometry().ExportToWkb()))
