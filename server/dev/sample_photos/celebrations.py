"""Night scenes from within the crowd."""

import math
from random import Random

from PIL import Image, ImageDraw

from dev.sample_photos.canvas import HEIGHT, WIDTH, Point, create_gradient, draw_light

BURSTS = (
    ((560, 380), 310, "#ffc24d"),
    ((1130, 300), 230, "#ff5c8a"),
    ((1330, 640), 160, "#6fe0ff"),
    ((200, 660), 140, "#b78cff"),
    ((900, 690), 120, "#8dffb0"),
)
CONFETTI_COLORS = ("#ffd76a", "#ffffff", "#ff9d5c", "#ffe9c4")


def draw_fireworks() -> Image.Image:
    random = Random(7)
    canvas = create_gradient(("#060824", "#161452", "#4a2278", "#d9587a"))
    with draw_light(canvas, blur_radius=80) as light:
        for center, radius, color in BURSTS:
            light.circle(center, radius * 0.6, fill=color + "90")
    draw = ImageDraw.Draw(canvas, "RGBA")
    for center, radius, color in BURSTS:
        _draw_burst(draw, center, radius, color, random)
    _draw_fans(draw, random, head_y=1080, head_radius=30, color="#0a0820")
    return canvas


def draw_cheering_crowd() -> Image.Image:
    random = Random(12)
    canvas = create_gradient(("#3d0a24", "#a3152f", "#f2542d", "#ffc15e"), height=900)
    for blur_radius in (18, 5):
        with draw_light(canvas, blur_radius=blur_radius) as light:
            for _ in range(26):
                center = (random.uniform(0, WIDTH), random.uniform(40, 720))
                light.circle(center, random.uniform(22, 78), fill="#ffc98a50")
    draw = ImageDraw.Draw(canvas, "RGBA")
    for _ in range(130):
        x, y = random.uniform(0, WIDTH), random.uniform(0, 820)
        end = (x + random.uniform(-16, 16), y + random.uniform(8, 20))
        draw.line([(x, y), end], fill=random.choice(CONFETTI_COLORS), width=9)
    _draw_fans(draw, random, head_y=810, head_radius=28, color="#b8282f")
    _draw_fans(draw, random, head_y=890, head_radius=44, color="#6b1026")
    _draw_fans(draw, random, head_y=1010, head_radius=70, color="#1f0716")
    return canvas


def _draw_burst(
    draw: ImageDraw.ImageDraw, center: Point, radius: float, color: str, random: Random
) -> None:
    for degrees in range(0, 360, 5):
        angle = math.radians(degrees + random.uniform(-2, 2))
        length = radius * random.uniform(0.5, 1)
        trail = [
            (
                center[0] + length * progress * math.cos(angle),
                center[1] + length * progress * math.sin(angle) + 0.14 * radius * progress**3,
            )
            for progress in (step / 10 for step in range(2, 11))
        ]
        draw.line(trail, fill=color + "80", width=3)
        draw.line(trail[-4:], fill=color, width=5)
        draw.circle(trail[-1], 5, fill="#fffbea")


def _draw_fans(
    draw: ImageDraw.ImageDraw, random: Random, *, head_y: int, head_radius: int, color: str
) -> None:
    """Draw a row of silhouettes, some of which raise cheering sticks."""
    unit = head_radius
    for column in range(unit, WIDTH + unit, int(unit * 3.4)):
        x, y = column + random.uniform(-0.4, 0.4) * unit, head_y + random.uniform(-0.5, 0.5) * unit
        draw.circle((x, y), unit, fill=color)
        torso = (x - 2.1 * unit, y + 0.9 * unit, x + 2.1 * unit, HEIGHT + 4 * unit)
        draw.rounded_rectangle(torso, 1.5 * unit, fill=color)
        for side in (-1, 1):
            if random.random() < 0.45:
                continue
            shoulder = (x + side * 1.4 * unit, y + 1.8 * unit)
            elbow = (x + side * 2 * unit, y - 0.2 * unit)
            hand = (x + side * random.uniform(1.2, 2) * unit, y - random.uniform(1.8, 2.3) * unit)
            tip = (hand[0] + random.uniform(-1, 1) * unit, hand[1] - 2.6 * unit)
            draw.line([shoulder, elbow, hand], fill=color, width=int(0.62 * unit), joint="curve")
            draw.line([hand, tip], fill=color, width=int(0.36 * unit))
            draw.circle(hand, 0.42 * unit, fill=color)
            draw.circle(tip, 0.18 * unit, fill=color)
