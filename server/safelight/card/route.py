import re

from PIL import Image, ImageDraw

Point = tuple[float, float]

# Pillow does not antialias lines, so the route is drawn larger and then reduced.
SUPERSAMPLING = 3
LINE_WIDTH = 7
PLAY_SYMBOL_RADIUS = 104


def parse_route_path(route_svg_path: str) -> list[list[Point]]:
    """Return the subpaths that have two or more points. The path matches `ROUTE_PATH_PATTERN`."""
    subpaths = []
    for commands in route_svg_path.split("M"):
        numbers = [float(number) for number in re.findall(r"[\d.]+", commands)]
        subpaths.append(list(zip(numbers[::2], numbers[1::2], strict=True)))
    return [points for points in subpaths if len(points) > 1]


def render_route_mask(subpaths: list[list[Point]], width: int, height: int) -> Image.Image:
    """Return the route as an alpha mask, centered and scaled to fit with its aspect ratio."""
    mask = Image.new("L", (width * SUPERSAMPLING, height * SUPERSAMPLING))
    line_width = LINE_WIDTH * SUPERSAMPLING

    xs, ys = zip(*(point for points in subpaths for point in points), strict=True)
    center_x, center_y = (min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2
    scale = min(
        (mask.width - 2 * line_width) / max(max(xs) - min(xs), 1),
        (mask.height - 2 * line_width) / max(max(ys) - min(ys), 1),
    )

    draw = ImageDraw.Draw(mask)
    for points in subpaths:
        pixels = [
            (mask.width / 2 + (x - center_x) * scale, mask.height / 2 + (y - center_y) * scale)
            for x, y in points
        ]
        draw.line(pixels, fill=255, width=line_width)
        # Round joins and caps.
        for pixel in pixels:
            draw.circle(pixel, line_width // 2, fill=255)
    return mask.reduce(SUPERSAMPLING)


def render_play_symbol_mask(width: int, height: int) -> Image.Image:
    """Return the alpha mask that takes the route's position on a card without one."""
    mask = Image.new("L", (width * SUPERSAMPLING, height * SUPERSAMPLING))
    center = (mask.width / 2, mask.height / 2)
    radius = PLAY_SYMBOL_RADIUS * SUPERSAMPLING
    draw = ImageDraw.Draw(mask)
    draw.circle(center, radius, outline=255, width=LINE_WIDTH * SUPERSAMPLING)
    draw.regular_polygon((center, radius * 0.45), n_sides=3, rotation=270, fill=255)
    return mask.reduce(SUPERSAMPLING)
