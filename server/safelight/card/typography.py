import textwrap
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont
from PIL import ImageDraw, ImageFont
from PIL.ImageFont import FreeTypeFont

FONTS_DIRECTORY = Path(__file__).parent / "fonts"
DISPLAY_FONT_PATH = FONTS_DIRECTORY / "Oswald_600SemiBold.ttf"
NUMBER_FONT_PATH = FONTS_DIRECTORY / "IBMPlexMono_500Medium.ttf"

# (font size, maximum line count), in order of preference.
TITLE_LAYOUTS = ((116, 1), (100, 1), (84, 2), (72, 2), (60, 2), (52, 3), (44, 3))


def load_display_font(size: float) -> FreeTypeFont:
    return ImageFont.truetype(DISPLAY_FONT_PATH, size)


def load_number_font(size: float) -> FreeTypeFont:
    return ImageFont.truetype(NUMBER_FONT_PATH, size)


@cache
def load_display_code_points() -> frozenset[int]:
    with TTFont(DISPLAY_FONT_PATH) as font:
        return frozenset(font.getBestCmap())


def has_display_glyphs(text: str) -> bool:
    return load_display_code_points().issuperset(map(ord, text))


def fit_title(title: str, max_width: float) -> tuple[FreeTypeFont, list[str]]:
    """Return the largest layout that keeps words whole, or else break words and truncate."""
    column_counts = range(len(title), 0, -1)
    for size, max_line_count in TITLE_LAYOUTS:
        font = load_display_font(size)
        for column_count in column_counts:
            lines = textwrap.wrap(title, column_count, break_long_words=False)
            if len(lines) > max_line_count:
                break
            if max(map(font.getlength, lines)) <= max_width:
                return font, lines
    for column_count in column_counts:
        lines = textwrap.wrap(
            title, column_count, max_lines=max_line_count, placeholder="\N{HORIZONTAL ELLIPSIS}"
        )
        if max(map(font.getlength, lines)) <= max_width:
            break
    return font, lines


def measure_tracked_text(text: str, font: FreeTypeFont, tracking: float) -> float:
    return sum(font.getlength(character) + tracking for character in text) - tracking


def draw_tracked_text(
    draw: ImageDraw.ImageDraw,
    origin: tuple[float, float],
    text: str,
    font: FreeTypeFont,
    color: str,
    tracking: float,
) -> None:
    """Draw `text` from the left end of its baseline, with `tracking` pixels between glyphs."""
    x, y = origin
    for character in text:
        draw.text((x, y), character, color, font, anchor="ls")
        x += font.getlength(character) + tracking
