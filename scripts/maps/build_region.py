"""Builds a bundled street map in assets/maps/ from OpenStreetMap data.

Needs Python 3.11 with GDAL 3.11, Shapely 2.1 and NumPy.
"""

import argparse
import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path

import numpy as np
import shapely

from archive_index import WORLD_ID, write_archive_index
from coastline import build_ocean
from estimated_ocean import estimate_ocean, read_world_ocean
from geometry import (
    LINE_DIMENSION,
    POLYGON_DIMENSION,
    GeometryArray,
    extract_parts,
    merge_lines,
    repair_polygons,
)
from osm_reader import OsmData, read_osm_data
from osm_schema import MAX_ZOOM, MIN_ZOOM, RULES_BY_DIMENSION, TagRule, find_rule
from tile_writer import ArchiveOptions, TileFeature, write_archive

MAPS_DIRECTORY = Path(__file__).resolve().parents[2] / "assets" / "maps"
POINT_DIMENSION = 0
LAND_LAYERS = ("roads", "buildings", "landuse")
NUMERIC_TAG_FIELDS = {"population": "population", "ele": "elevation"}


def get_label_properties(rule: TagRule, tags: Mapping[str, str]) -> dict[str, str | int]:
    properties: dict[str, str | int] = {
        "kind": rule.kind,
        "kind_detail": tags[rule.key],
        "name": tags["name"],
    }
    for tag_key, field_name in NUMERIC_TAG_FIELDS.items():
        if digits := re.match(r"\d+", tags.get(tag_key, "")):
            properties[field_name] = int(digits.group())
    return properties


def generate_tagged_features(data: OsmData) -> Iterator[TileFeature]:
    shapes: dict[tuple[TagRule, int], list[shapely.Geometry]] = defaultdict(list)
    for element in data.elements:
        dimension = int(shapely.get_dimensions(element.geometry))
        rule = find_rule(RULES_BY_DIMENSION[dimension], element.tags)
        if rule is None:
            continue
        if dimension != POINT_DIMENSION:
            shapes[rule, dimension].append(element.geometry)
        elif "name" in element.tags and data.bounds.contains(element.geometry):
            properties = get_label_properties(rule, element.tags)
            yield TileFeature(rule.layer, element.geometry, rule.min_zoom, MAX_ZOOM, properties)

    for (rule, dimension), geometries in shapes.items():
        if dimension == LINE_DIMENSION:
            parts = merge_lines(extract_parts(np.array(geometries), LINE_DIMENSION))
        else:
            parts = repair_polygons(np.array(geometries))
        for part in extract_parts(shapely.intersection(parts, data.bounds), dimension):
            yield TileFeature(rule.layer, part, rule.min_zoom, MAX_ZOOM, {"kind": rule.kind})


def get_coastlines(data: OsmData) -> GeometryArray:
    coastlines = [
        # A closed way can arrive as a polygon. An island's coastline runs anticlockwise.
        shapely.boundary(shapely.orient_polygons(element.geometry))
        if shapely.get_dimensions(element.geometry) == POLYGON_DIMENSION
        else element.geometry
        for element in data.elements
        if element.tags.get("natural") == "coastline"
    ]
    return extract_parts(np.array(coastlines, dtype=np.object_), LINE_DIMENSION)


def build_region_ocean(data: OsmData, features: Sequence[TileFeature]) -> GeometryArray:
    coastlines = get_coastlines(data)
    if len(coastlines) > 0:
        return build_ocean(coastlines, data.bounds)
    world_ocean = read_world_ocean(MAPS_DIRECTORY / f"{WORLD_ID}.pmtiles", data.bounds)
    land_features = [feature.geometry for feature in features if feature.layer in LAND_LAYERS]
    return estimate_ocean(world_ocean, np.array(land_features), data.bounds)


def build_region_features(data: OsmData) -> list[TileFeature]:
    features = list(generate_tagged_features(data))
    ocean = build_region_ocean(data, features)
    earth = extract_parts(data.bounds.difference(shapely.union_all(ocean)), POLYGON_DIMENSION)
    return [
        *(TileFeature("earth", part, MIN_ZOOM, MAX_ZOOM, {"kind": "earth"}) for part in earth),
        *(TileFeature("water", part, MIN_ZOOM, MAX_ZOOM, {"kind": "ocean"}) for part in ocean),
        *features,
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "input_path", type=Path, help="an .osm.pbf or .osm extract, or a directory of OSM QA tiles"
    )
    parser.add_argument("name", help="the region's name in the app, such as 'Isle of Man'")
    arguments = parser.parse_args()

    region_id = "-".join(re.findall(r"[a-z0-9]+", arguments.name.lower()))
    if region_id in ("", WORLD_ID):
        parser.error(f"name={arguments.name!r} gives the reserved or empty id {region_id!r}")

    data = read_osm_data(arguments.input_path)
    options = ArchiveOptions(
        name=arguments.name,
        description="© OpenStreetMap contributors (ODbL-1.0)",
        archive_type="overlay",
        min_zoom=MIN_ZOOM,
        max_zoom=MAX_ZOOM,
    )
    output_path = MAPS_DIRECTORY / f"{region_id}.pmtiles"
    write_archive(output_path, options, build_region_features(data))
    write_archive_index(MAPS_DIRECTORY)
    print(f"Wrote {output_path} ({output_path.stat().st_size} bytes)")


if __name__ == "__main__":
    main()
