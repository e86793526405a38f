"""Drawing primitives. Pillow does not antialias, so a picture is reduced after it is drawn."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter

WIDTH = 1600
HEIGHT = 1200

Point = tuple[float, float]


def create_gradient(colors: Sequence[str], height: int = HEIGHT) -> Image.Image:
    """Return a canvas whose top `height` pixels blend `colors` from top to bottom."""
    strip = Image.new("RGB", (1, len(colors)))
    strip.putdata([ImageColor.getrgb(color) for color in colors])
    source_box = (0, 0.5, 1, len(colors) - 0.5)
    canvas = Image.new("RGB", (WIDTH, HEIGHT), colors[-1])
    canvas.paste(strip.resize((WIDTH, height), Image.Resampling.BICUBIC, source_box))
    return canvas


@contextmanager
def draw_light(canvas: Image.Image, *, blur_radius: float) -> Iterator[ImageDraw.ImageDraw]:
    """Yield a black layer. On exit it is blurred and brightens `canvas`."""
    layer = Image.new("RGB", canvas.size)
    yield ImageDraw.Draw(layer, "RGBA")
    blurred = layer.reduce(4).filter(ImageFilter.GaussianBlur(blur_radius / 4))
    canvas.paste(ImageChops.screen(canvas, blurred.resize(canvas.size, Image.Resampling.BILINEAR)))


def paste_with_shadow(canvas: Image.Image, layer: Image.Image) -> None:
    shadow = layer.getchannel("A").filter(ImageFilter.BoxBlur(26)).point(lambda alpha: alpha * 0.55)
    canvas.paste("black", (16, 34), shadow)
    canvas.paste(layer, mask=layer)
