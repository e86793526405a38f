"""Primitives for pictures of merchandise lying on a backdrop."""

from collections.abc import Sequence

from PIL import Image, ImageChops, ImageDraw, ImageFilter

from dev.sample_photos.canvas import (
    HEIGHT,
    WIDTH,
    Point,
    create_gradient,
    draw_light,
    paste_with_shadow,
)

CENTER_X = WIDTH / 2
WHITE = "#fbf8f1"
GOLD = "#e9b949"


def create_layer() -> tuple[Image.Image, ImageDraw.ImageDraw]:
    layer = Image.new("RGBA", (WIDTH, HEIGHT))
    return layer, ImageDraw.Draw(layer)


def compose_product_shot(backdrop_colors: Sequence[str], *layers: Image.Image) -> Image.Image:
    canvas = create_gradient(backdrop_colors)
    with draw_light(canvas, blur_radius=200) as light:
        light.ellipse((250, 50, 1250, 900), fill="#ffffff38")
    for layer in layers:
        paste_with_shadow(canvas, _shade_edges(layer))
    return canvas


def mirror_outline(right_half: Sequence[Point]) -> list[Point]:
    """Complete a symmetric outline from points whose x is relative to the center."""
    left_half = [(-x, y) for x, y in reversed(right_half)]
    return [(CENTER_X + x, y) for x, y in [*right_half, *left_half]]


def round_corners(outline: Sequence[Point], ratio: float = 0.25) -> list[Point]:
    """Smooth a closed outline with Chaikin's algorithm. A smaller `ratio` keeps corners tighter."""
    points = list(outline)
    for cut_ratio in (ratio, 0.25, 0.25, 0.25):
        edges = zip(points, [*points[1:], points[0]], strict=True)
        points = [
            (x1 + (x2 - x1) * weight, y1 + (y2 - y1) * weight)
            for (x1, y1), (x2, y2) in edges
            for weight in (cut_ratio, 1 - cut_ratio)
        ]
    return points


def draw_lettering(
    draw: ImageDraw.ImageDraw,
    center: Point,
    text: str,
    *,
    size: int,
    color: str,
    outline_color: str | None = None,
) -> None:
    for fill, stroke_width in ((outline_color, size // 13), (color, size // 26)):
        if fill:
            draw.text(center, text, fill, anchor="mm", font_size=size, stroke_width=stroke_width)


def _shade_edges(layer: Image.Image) -> Image.Image:
    """Darken the lower right edges, which gives a flat shape some volume."""
    alpha = layer.getchannel("A")
    lit_area = ImageChops.offset(alpha.reduce(8), -2, -3).filter(ImageFilter.GaussianBlur(4))
    shade = lit_area.point(lambda light: (255 - light) * 0.3)
    shaded_layer = layer.convert("RGB")
    shaded_layer.paste("#1a1020", mask=shade.resize(layer.size, Image.Resampling.BILINEAR))
    shaded_layer.putalpha(alpha)
    return shaded_layer
