"""Writes Web Mercator features to a PMTiles archive through GDAL's PMTiles driver."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

import numpy as np
import shapely
from numpy.typing import NDArray
from osgeo import gdal, ogr, osr
from shapely import Geometry

gdal.UseExceptions()

EARTH_RADIUS_M = 6_378_137
MERCATOR_HALF_EXTENT_M = np.pi * EARTH_RADIUS_M
MAX_LATITUDE_DEG = 85.0511287798

FIELD_TYPES = {
    "kind": ogr.OFTString,
    "kind_detail": ogr.OFTString,
    "name": ogr.OFTString,
    "population": ogr.OFTInteger,
    "elevation": ogr.OFTInteger,
}


@dataclass(frozen=True)
class TileFeature:
    """One feature in the Protomaps v4 schema, with its geometry in EPSG:3857."""

    layer: str
    geometry: Geometry
    min_zoom: int
    max_zoom: int
    properties: Mapping[str, str | int] = field(default_factory=dict)


@dataclass(frozen=True)
class ArchiveOptions:
    """Archive metadata. The app clips an `overlay` to its bounds; a `baselayer` has whole tiles."""

    name: str
    description: str
    archive_type: Literal["overlay", "baselayer"]
    min_zoom: int
    max_zoom: int
    # Coordinate units along one side of a tile.
    tile_extent: int = 4096


def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Converts rows of (longitude, latitude) in degrees to EPSG:3857 metres."""
    latitudes = np.radians(np.clip(coordinates[:, 1], -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG))
    longitudes = np.radians(np.clip(coordinates[:, 0], -180, 180))
    radians = np.column_stack([longitudes, np.arcsinh(np.tan(latitudes))])
    return np.asarray(EARTH_RADIUS_M * radians, dtype=np.float64)


def get_tile_size_m(zoom: int) -> float:
    return float(2 * MERCATOR_HALF_EXTENT_M / 2**zoom)


def write_archive(
    output_path: Path, options: ArchiveOptions, features: Iterable[TileFeature]
) -> None:
    """Writes `features`, and replaces `output_path` only when the archive is complete."""
    partial_path = output_path.with_suffix(".partial.pmtiles")
    partial_path.unlink(missing_ok=True)
    creation_options = {
        "NAME": options.name,
        "DESCRIPTION": options.description,
        "TYPE": options.archive_type,
        "MINZOOM": options.min_zoom,
        "MAXZOOM": options.max_zoom,
        "EXTENT": options.tile_extent,
        # In coordinate units.
        "BUFFER": 12,
        "SIMPLIFICATION": 4,
        "SIMPLIFICATION_MAX_ZOOM": 1,
        # Above this size GDAL lowers a tile's resolution and drops features without an error.
        "MAX_SIZE": 5_000_000,
    }
    driver = gdal.GetDriverByName("PMTiles")
    with driver.CreateVector(str(partial_path), options=creation_options) as dataset:
        layers: dict[tuple[str, int, int], ogr.Layer] = {}
        for feature in features:
            key = (feature.layer, feature.min_zoom, feature.max_zoom)
            if key not in layers:
                layers[key] = _create_layer(dataset, *key)
            _write_feature(layers[key], feature)
    partial_path.replace(output_path)


def _create_layer(dataset: gdal.Dataset, name: str, min_zoom: int, max_zoom: int) -> ogr.Layer:
    """GDAL sets the zoom range per source layer, and merges source layers with the same NAME."""
    layer = dataset.CreateLayer(
        f"{name}_{min_zoom}_{max_zoom}",
        osr.SpatialReference(epsg=3857),
        options={"NAME": name, "MINZOOM": min_zoom, "MAXZOOM": max_zoom},
    )
    for field_name, field_type in FIELD_TYPES.items():
        layer.CreateField(ogr.FieldDefn(field_name, field_type))
    return layer


def _write_feature(layer: ogr.Layer, feature: TileFeature) -> None:
    record = ogr.Feature(layer.GetLayerDefn())
    record.SetGeometry(ogr.CreateGeometryFromWkb(shapely.to_wkb(feature.geometry)))
    for field_name, value in feature.properties.items():
        record.SetField(field_name, value)
    layer.CreateFeature(record)
