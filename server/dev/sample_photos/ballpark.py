"""A ballpark as seen from the upper deck behind home plate."""

import math
from dataclasses import dataclass
from random import Random

from PIL import Image, ImageDraw

from dev.sample_photos.canvas import HEIGHT, WIDTH, Point, create_gradient, draw_light

CROWD_COLORS = ("#e5303f", "#e5303f", "#b81c2c", "#f6efe6", "#ffc94d", "#8d93b8")
LIGHT_TOWERS = ((170, 250), (520, 300), (1080, 300), (1430, 250))
DIRT_COLOR = "#c9834e"
CHALK_COLOR = "#fbf6ea"
BASE_DISTANCE_METERS = 27.4


@dataclass(frozen=True)
class Lighting:
    sky: tuple[str, ...]
    clouds: str
    hills: tuple[str, str]
    stands: str
    grass: tuple[str, str]
    lamp_glow: str


DUSK = Lighting(
    sky=("#1f2260", "#6a3f8f", "#e2607a", "#ffb05c"),
    clouds="#6b3a35",
    hills=("#8a4a7c", "#51336b"),
    stands="#241f42",
    grass=("#2f8f52", "#3aa25e"),
    lamp_glow="#ffe2a8",
)
DAY = Lighting(
    sky=("#1c74d4", "#4da3ec", "#c8e9fb"),
    clouds="#e6e6e6",
    hills=("#7db4c4", "#4d9488"),
    stands="#44506e",
    grass=("#3fa64f", "#52ba5e"),
    lamp_glow="#000000",
)
NIGHT = Lighting(
    sky=("#050920", "#0d1c4d", "#27498c"),
    clouds="#0e1424",
    hills=("#172c5e", "#0e1b40"),
    stands="#141833",
    grass=("#1f8a4c", "#2ba05a"),
    lamp_glow="#dbe9ff",
)


def draw_ballpark(lighting: Lighting) -> Image.Image:
    random = Random(lighting.stands)
    canvas = create_gradient(lighting.sky, height=560)
    with draw_light(canvas, blur_radius=16) as light:
        for _ in range(14):
            x, y = random.uniform(-150, WIDTH), random.uniform(60, 400)
            light.ellipse((x, y, x + random.uniform(200, 460), y + 38), fill=lighting.clouds)
    draw = ImageDraw.Draw(canvas, "RGBA")
    _draw_hills(draw, lighting)
    _draw_grass(draw, lighting)
    _draw_light_towers(canvas, lighting)
    _draw_stands(draw, lighting, random)
    _draw_infield(draw, lighting)
    return canvas


def _project_point(first_base_meters: float, third_base_meters: float) -> Point:
    """Convert distances from home plate along the two foul lines to canvas coordinates."""
    right = (first_base_meters - third_base_meters) / math.sqrt(2)
    depth = (first_base_meters + third_base_meters) / math.sqrt(2) + 52
    return WIDTH / 2 + 1560 * right / depth, 560 + 28_000 / depth


def _project_arc(center: Point, radius: float, start: int = 0, end: int = 360) -> list[Point]:
    angles = map(math.radians, range(start, end + 1, 2))
    return [
        _project_point(center[0] + radius * math.cos(angle), center[1] + radius * math.sin(angle))
        for angle in angles
    ]


def _project_square(center: Point, side: float) -> list[Point]:
    corners = ((-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5))
    return [_project_point(center[0] + side * x, center[1] + side * y) for x, y in corners]


def _get_wall_y(x: float, height: float = 0) -> float:
    """Return the y at `height` above the foot of the curved outfield wall."""
    curvature = (2 * x / WIDTH - 1) ** 2
    return 712 + 62 * curvature - height * (1 + 0.7 * curvature)


def _build_wall_band(bottom: float, top: float) -> list[Point]:
    columns = range(0, WIDTH + 1, 20)
    lower_edge = [(x, _get_wall_y(x, bottom)) for x in columns]
    return [*lower_edge, *((x, _get_wall_y(x, top)) for x in reversed(columns))]


def _draw_hills(draw: ImageDraw.ImageDraw, lighting: Lighting) -> None:
    for index, color in enumerate(lighting.hills):
        ridge = [
            (x, 480 + 48 * index + 38 * math.sin(x / 210 + 2.4 * index) + 13 * math.sin(x / 67))
            for x in range(0, WIDTH + 1, 10)
        ]
        draw.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], fill=color)


def _draw_grass(draw: ImageDraw.ImageDraw, lighting: Lighting) -> None:
    draw.rectangle((0, 660, WIDTH, HEIGHT), fill=lighting.grass[0])
    for column in range(-3, 15):
        for row in range(-3 + column % 2, 15, 2):
            draw.polygon(_project_square((column * 9, row * 9), 9), fill=lighting.grass[1])


def _draw_light_towers(canvas: Image.Image, lighting: Lighting) -> None:
    draw = ImageDraw.Draw(canvas)
    for x, y in LIGHT_TOWERS:
        draw.polygon([(x - 5, y), (x + 5, y), (x + 10, 640), (x - 10, 640)], fill=lighting.stands)
        draw.rounded_rectangle((x - 64, y - 40, x + 64, y + 40), 8, fill=lighting.stands)
        for column in range(-2, 3):
            for row in range(-1, 2):
                draw.circle((x + column * 24, y + row * 24), 9, fill="#fffdf2")
    with draw_light(canvas, blur_radius=56) as light:
        for position in LIGHT_TOWERS:
            light.circle(position, 84, fill=lighting.lamp_glow)


def _draw_stands(draw: ImageDraw.ImageDraw, lighting: Lighting, random: Random) -> None:
    draw.polygon(_build_wall_band(0, 135), fill=lighting.stands)
    for height in range(38, 130, 11):
        for x in range(0, WIDTH, 12):
            is_aisle = x % 204 < 12
            if not is_aisle and random.random() < 0.85:
                center = (x + random.uniform(-2, 2), _get_wall_y(x, height))
                draw.circle(center, 4.5, fill=random.choice(CROWD_COLORS) + "cc")
    draw.polygon(_build_wall_band(-9, 0), fill=DIRT_COLOR)
    draw.polygon(_build_wall_band(0, 26), fill="#12402f")
    draw.polygon(_build_wall_band(26, 29), fill="#ffd23f")
    draw.rounded_rectangle((660, 470, 940, 640), 10, "#0b0e1c", outline=lighting.stands, width=8)
    draw.text((800, 520), "HOME RUN", fill="#ffb52e", anchor="mm", font_size=44, stroke_width=1)
    for index, line in enumerate(("0 1 0 0 1 0 0", "0 0 2 0 0 0 5")):
        draw.text((800, 572 + 34 * index), line, fill=CHALK_COLOR, anchor="mm", font_size=32)


def _draw_infield(draw: ImageDraw.ImageDraw, lighting: Lighting) -> None:
    mound = (13, 13)
    draw.polygon([_project_point(-1.4, -1.4), *_project_arc(mound, 29, -30, 120)], fill=DIRT_COLOR)
    draw.polygon(_project_square((13.6, 13.6), 24.4), fill=lighting.grass[1])
    distance = BASE_DISTANCE_METERS
    bases = ((0, 0), (distance, 0), (distance, distance), (0, distance))
    for center in (*bases, mound):
        draw.polygon(_project_arc(center, 3.4), fill=DIRT_COLOR)
    foul_lines = [_project_point(84, 0), _project_point(0, 0), _project_point(0, 84)]
    draw.line(foul_lines, fill=CHALK_COLOR, width=5)
    for center in bases:
        draw.polygon(_project_square(center, 1.1), fill="white")
    fielders = (mound, (32, 5), (36, 21), (21, 36), (5, 32), (72, 20), (62, 62), (20, 72), (-1, -1))
    for position in fielders:
        _draw_player(draw, position, uniform_color="white", cap_color="#d7192f")
    _draw_player(draw, (-1, 1.2), uniform_color="#1462b8", cap_color="#0f2f5c")


def _draw_player(
    draw: ImageDraw.ImageDraw, position: Point, *, uniform_color: str, cap_color: str
) -> None:
    x, y = _project_point(*position)
    unit = (y - 520) / 58
    draw.ellipse((x - 1.6 * unit, y - 0.5 * unit, x + 1.6 * unit, y + 0.5 * unit), fill="#00000050")
    draw.rounded_rectangle((x - unit, y - 4 * unit, x + unit, y), unit * 0.8, fill=uniform_color)
    draw.circle((x, y - 4.7 * unit), 0.85 * unit, fill=cap_color)
