import io
import unicodedata
from functools import cache

import numpy as np
from PIL import Image, ImageDraw

from safelight.card import text, typography
from safelight.card.route import parse_route_path, render_play_symbol_mask, render_route_mask
from safelight.shares.schemas import PreviewCard

CARD_WIDTH = 1200
CARD_HEIGHT = 630
MARGIN = 70

# The values of core/theme/colors.ts.
BACKGROUND_COLOR = "#0E0D0C"
TEXT_COLOR = "#EFE9DF"
MUTED_TEXT_COLOR = "#A39B8E"
ACCENT_COLOR = "#FFB020"
SPORT_COLORS = {"run": "#F0806A", "ride": "#45BFAE", "hike": "#A5C261", "snow": "#93B9F2"}

ROUTE_LEFT = 724
ROUTE_TOP = 62
ROUTE_WIDTH = 420
ROUTE_HEIGHT = CARD_HEIGHT - 2 * ROUTE_TOP
GLOW_RADIUS = 520
GLOW_OPACITY = 0.15

TEXT_WIDTH = 610
HEADING_BASELINE = 101
TITLE_TOP = 141
TITLE_LINE_HEIGHT = 1.22
VALUE_BASELINE = 440
LABEL_BASELINE = 492
BRAND_BASELINE = 570
COLUMN_GAP = 44
LABEL_TRACKING = 2


@cache
def render_background() -> Image.Image:
    x = np.arange(CARD_WIDTH, dtype=np.float32)
    y = np.arange(CARD_HEIGHT, dtype=np.float32)[:, np.newaxis]
    distance = np.hypot(x - (ROUTE_LEFT + ROUTE_WIDTH / 2), y - CARD_HEIGHT / 2)
    opacity = GLOW_OPACITY * np.clip(1 - distance / GLOW_RADIUS, 0, 1)
    image = Image.new("RGB", (CARD_WIDTH, CARD_HEIGHT), BACKGROUND_COLOR)
    image.paste(ACCENT_COLOR, mask=Image.fromarray((opacity * 255).astype(np.uint8)))
    return image


def choose_heading_and_title(card: PreviewCard) -> tuple[str, str]:
    """The title is the place, or the sport if the place is empty or the font cannot draw it."""
    sport = card.sport.upper()
    date = text.format_date(card).upper()
    place = unicodedata.normalize("NFC", card.place.upper())
    if place and typography.has_display_glyphs(place):
        return sport + text.SEPARATOR + date, place
    return date, sport


def draw_title(draw: ImageDraw.ImageDraw, title: str) -> None:
    font, lines = typography.fit_title(title, TEXT_WIDTH)
    cap_height = -font.getbbox("H", anchor="ls")[1]
    for index, line in enumerate(lines):
        baseline = TITLE_TOP + cap_height + index * font.size * TITLE_LINE_HEIGHT
        draw.text((MARGIN, baseline), line, TEXT_COLOR, font, anchor="ls")


def draw_statistics(draw: ImageDraw.ImageDraw, card: PreviewCard) -> None:
    statistics = [text.format_distance(card), text.format_duration(card), text.format_ascent(card)]
    label_font = typography.load_display_font(26)
    for size in range(64, 20, -2):
        value_font = typography.load_number_font(size)
        column_widths = [
            max(
                value_font.getlength(value),
                typography.measure_tracked_text(label.upper(), label_font, LABEL_TRACKING),
            )
            for value, label in statistics
        ]
        if sum(column_widths) + 2 * COLUMN_GAP <= TEXT_WIDTH:
            break

    x: float = MARGIN
    for (value, label), column_width in zip(statistics, column_widths, strict=True):
        draw.text((x, VALUE_BASELINE), value, TEXT_COLOR, value_font, anchor="ls")
        typography.draw_tracked_text(
            draw, (x, LABEL_BASELINE), label.upper(), label_font, MUTED_TEXT_COLOR, LABEL_TRACKING
        )
        x += column_width + COLUMN_GAP


def render_card_png(card: PreviewCard) -> bytes:
    image = render_background().copy()
    subpaths = parse_route_path(card.route_svg_path)
    if subpaths:
        mask = render_route_mask(subpaths, ROUTE_WIDTH, ROUTE_HEIGHT)
    else:
        mask = render_play_symbol_mask(ROUTE_WIDTH, ROUTE_HEIGHT)
    image.paste(ACCENT_COLOR, (ROUTE_LEFT, ROUTE_TOP), mask)

    draw = ImageDraw.Draw(image)
    heading, title = choose_heading_and_title(card)
    heading_font = typography.load_display_font(34)
    typography.draw_tracked_text(
        draw, (MARGIN, HEADING_BASELINE), heading, heading_font, SPORT_COLORS[card.sport], 3
    )
    draw_title(draw, title)
    draw_statistics(draw, card)
    brand_font = typography.load_display_font(26)
    typography.draw_tracked_text(
        draw, (MARGIN, BRAND_BASELINE), "SAFELIGHT", brand_font, ACCENT_COLOR, 6
    )

    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
