import pytest

from safelight.card.text import format_ascent, format_distance, format_duration, format_title
from safelight.shares.schemas import PreviewCard
from tests.support.builders import build_card


def parse_card(**overrides):
    return PreviewCard.model_validate(build_card(**overrides))


@pytest.mark.parametrize(
    ("distance_m", "expected"),
    [(0, "0.00"), (5125, "5.13"), (9999, "10.0"), (52_840, "52.8"), (1_204_000, "1,204")],
)
def test_distance_has_three_significant_digits(distance_m, expected):
    assert format_distance(parse_card(distanceM=distance_m)).value == expected


@pytest.mark.parametrize(
    ("duration_s", "expected"), [(0, "0:00"), (1650, "27:30"), (3599.5, "1:00:00")]
)
def test_duration_shows_hours_from_one_hour(duration_s, expected):
    assert format_duration(parse_card(durationS=duration_s)).value == expected


def test_miles_come_with_feet():
    card = parse_card(units="mi")

    assert format_distance(card) == ("8.33", "mi")
    assert format_ascent(card) == ("2,992", "ft climbed")


def test_missing_total_is_a_dash():
    card = parse_card(distanceM=None, ascentM=None)

    assert format_distance(card).value == format_ascent(card).value == "\N{EN DASH}"


def test_title_omits_what_is_missing():
    assert format_title(parse_card(place="", distanceM=None, ascentM=None)) == "Hike · 4:52:00"
