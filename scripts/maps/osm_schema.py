"""Maps OpenStreetMap tags to the layers and kinds of the Protomaps v4 schema."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

MIN_ZOOM = 8
MAX_ZOOM = 14


@dataclass(frozen=True)
class TagRule:
    """Assigns a layer and kind when the tag `key` has one of `values`, or any value if empty."""

    key: str
    values: tuple[str, ...]
    layer: str
    kind: str
    min_zoom: int


POINT_RULES = (
    TagRule("place", ("city", "town"), "places", "locality", MIN_ZOOM),
    TagRule("place", ("village",), "places", "locality", 10),
    TagRule("place", ("hamlet",), "places", "locality", 12),
    TagRule("place", ("suburb", "quarter", "neighbourhood"), "places", "neighbourhood", 11),
    TagRule("natural", ("peak", "volcano"), "pois", "peak", 11),
)

MAJOR_ROADS = ("trunk", "trunk_link", "primary", "primary_link", "secondary", "secondary_link")
MINOR_ROADS = ("residential", "unclassified", "living_street", "road")
PATHS = ("track", "path", "footway", "cycleway", "bridleway", "steps", "pedestrian")

LINE_RULES = (
    TagRule("piste:type", ("downhill", "nordic"), "roads", "piste", 12),
    TagRule("highway", ("motorway", "motorway_link"), "roads", "highway", MIN_ZOOM),
    TagRule("highway", MAJOR_ROADS, "roads", "major_road", 9),
    TagRule("highway", ("tertiary", "tertiary_link"), "roads", "major_road", 11),
    TagRule("highway", MINOR_ROADS, "roads", "minor_road", 11),
    TagRule("highway", ("service",), "roads", "minor_road", 13),
    TagRule("highway", PATHS, "roads", "path", 12),
    TagRule("railway", ("rail", "narrow_gauge", "light_rail", "funicular"), "roads", "rail", 10),
    TagRule("aerialway", (), "roads", "aerialway", 12),
    TagRule("waterway", ("river", "canal"), "water", "river", 9),
    TagRule("waterway", ("stream",), "water", "stream", 12),
)

URBAN_LAND_USES = ("residential", "commercial", "retail", "industrial")

AREA_RULES = (
    TagRule("building", (), "buildings", "building", 13),
    TagRule("natural", ("water",), "water", "water", MIN_ZOOM),
    TagRule("waterway", ("riverbank", "dock"), "water", "water", MIN_ZOOM),
    TagRule("landuse", ("reservoir",), "water", "water", MIN_ZOOM),
    TagRule("natural", ("glacier",), "landuse", "glacier", MIN_ZOOM),
    TagRule("natural", ("wood", "scrub"), "landuse", "wood", 9),
    TagRule("natural", ("beach", "sand"), "landuse", "beach", 11),
    TagRule("natural", ("bare_rock",), "landuse", "bare_rock", 11),
    TagRule("landuse", ("forest",), "landuse", "forest", 9),
    TagRule("landuse", ("grass", "cemetery", "recreation_ground"), "landuse", "grass", 11),
    TagRule("leisure", ("park", "garden", "golf_course"), "landuse", "park", 10),
    TagRule("leisure", ("pitch", "track"), "landuse", "pitch", 13),
    TagRule("landuse", URBAN_LAND_USES, "landuse", "residential", 9),
)

# Indexed by geometry dimension.
RULES_BY_DIMENSION = (POINT_RULES, LINE_RULES, AREA_RULES)


def find_rule(rules: Sequence[TagRule], tags: Mapping[str, str]) -> TagRule | None:
    for rule in rules:
        value = tags.get(rule.key, "no")
        if value in rule.values or (not rule.values and value != "no"):
            return rule
    return None
