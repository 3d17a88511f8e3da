import io
import random
import unicodedata

import numpy as np
import pytest
from hypothesis import given, strategies
from PIL import Image, ImageColor

from safelight.card import image
from safelight.card.typography import fit_title
from safelight.shares.schemas import PreviewCard
from tests.support.builders import build_card


def render_card(**overrides):
    return image.render_card_png(PreviewCard.model_validate(build_card(**overrides)))


def find_color_bounds(png, color, left=0):
    """Return the bounding box of the pixels in `color` to the right of `left`."""
    pixels = np.asarray(Image.open(io.BytesIO(png)))[:, left:]
    return Image.fromarray((pixels == ImageColor.getrgb(color)).all(axis=2)).getbbox()


def test_card_is_a_png_of_1200_by_630_pixels():
    card = Image.open(io.BytesIO(render_card()))

    assert (card.format, card.size) == ("PNG", (1200, 630))


@pytest.mark.parametrize("point_count", [100, 300, 3000])
def test_card_with_a_dense_route_is_under_300_kilobytes(point_count):
    generator = random.Random(1)
    points = [
        f"{generator.randrange(1000)} {generator.randrange(1000)}" for _ in range(point_count)
    ]

    assert len(render_card(routeSvgPath="M" + "L".join(points))) < 300_000


def test_route_keeps_its_aspect_ratio():
    png = render_card(routeSvgPath="M0 0L1000 0L1000 500L0 500L0 0")

    left, top, right, bottom = find_color_bounds(png, image.ACCENT_COLOR, image.ROUTE_LEFT)

    assert (right - left) / (bottom - top) == pytest.approx(2, abs=0.1)


def test_move_command_leaves_a_gap():
    assert render_card(routeSvgPath="M0 0L0 9M9 9L9 0") != render_card(
        routeSvgPath="M0 0L0 9L9 9L9 0"
    )


def test_route_of_one_point_is_drawn_as_no_route():
    assert render_card(routeSvgPath="M5 5") == render_card(routeSvgPath="")


@pytest.mark.parametrize("place", ["Malbun", "Đà Lạt", "Приэльбрусье", '"><script>'])
def test_place_is_the_title(place):
    card = PreviewCard.model_validate(build_card(place=place))

    assert image.choose_heading_and_title(card) == ("HIKE · 26 SEP 2026", place.upper())


@pytest.mark.parametrize("place", ["", "代々木公園", "مراكش"])
def test_sport_is_the_title_without_a_place_that_the_font_can_draw(place):
    card = PreviewCard.model_validate(build_card(place=place))

    assert image.choose_heading_and_title(card) == ("26 SEP 2026", "HIKE")


def test_decomposed_accents_render_like_composed_ones():
    assert render_card(place=unicodedata.normalize("NFD", "Québec")) == render_card(place="Québec")


def test_long_place_and_large_totals_stay_clear_of_the_route():
    png = render_card(place="W" * 80, units="mi", distanceM=1e9, durationS=1e9, ascentM=1e9)

    _, _, right, _ = find_color_bounds(png, image.TEXT_COLOR)

    assert right < image.ROUTE_LEFT


def test_long_title_wraps_between_words():
    title = "PARQUE NACIONAL DE LOS PICOS DE EUROPA"

    _, lines = fit_title(title, image.TEXT_WIDTH)

    assert len(lines) > 1
    assert " ".join(lines) == title


@given(strategies.text("WMIÉ-, ", min_size=1, max_size=80).map(str.strip).filter(bool))
def test_any_title_fits_in_three_lines(title):
    font, lines = fit_title(title, image.TEXT_WIDTH)

    assert len(lines) <= 3
    assert max(map(font.getlength, lines)) <= image.TEXT_WIDTH
