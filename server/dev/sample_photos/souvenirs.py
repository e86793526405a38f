"""Close-ups of what a fan takes home."""

import math
from datetime import date
from random import Random

from PIL import Image, ImageDraw, ImageFilter

from dev.sample_photos.canvas import HEIGHT, WIDTH, create_gradient, paste_with_shadow

PAPER_COLOR = "#fbf3e2"
INK_COLOR = "#2a2026"
RED = "#cf1b31"
TRANSPARENT = (0, 0, 0, 0)


def draw_ticket(
    away_name: str, home_name: str, game_date: date, *, game_number: int
) -> Image.Image:
    random = Random(game_number)
    canvas = create_gradient(("#b07a48", "#7d4c2a"))
    table = ImageDraw.Draw(canvas, "RGBA")
    for y in range(0, HEIGHT, 12):
        alpha = 130 if y % 300 == 144 else random.randrange(30)
        table.line([(0, y), (WIDTH, y + 30)], fill=(50, 24, 8, alpha), width=6)

    ticket = Image.new("RGBA", canvas.size)
    draw = ImageDraw.Draw(ticket)
    draw.rounded_rectangle((170, 340, 1430, 860), 32, fill=PAPER_COLOR)
    draw.rounded_rectangle((170, 340, 1430, 460), 32, fill=RED, corners=(True, True, False, False))
    for y in range(390, 830, 28):
        draw.circle((1120, y), 5, fill=TRANSPARENT)
    for y in (340, 860):
        draw.circle((1120, y), 32, fill=TRANSPARENT)
    for y in range(510, 800, 15):
        draw.rectangle((1185, y, 1370, y + random.choice((3, 6, 10))), fill=INK_COLOR)
    lines = (
        ((230, 402), "PRO BASEBALL  ·  ADMIT ONE", 50, PAPER_COLOR),
        ((1185, 402), f"No. {game_number:03}", 50, PAPER_COLOR),
        ((230, 545), f"{away_name.upper()}  at", 62, INK_COLOR),
        ((225, 655), home_name.upper(), 128, RED),
        ((230, 785), f"{game_date:%Y.%m.%d  %a}   GATE 3".upper(), 54, INK_COLOR),
    )
    for position, text, size, color in lines:
        draw.text(position, text, fill=color, anchor="lm", font_size=size, stroke_width=size // 36)
    paste_with_shadow(canvas, ticket.rotate(random.uniform(3, 8), Image.Resampling.BILINEAR))
    return canvas


def draw_baseball() -> Image.Image:
    random = Random(3)
    canvas = create_gradient(("#9ad45f", "#3f9a45", "#17602f"))
    grass = ImageDraw.Draw(canvas, "RGBA")
    for _ in range(2500):
        x, y = random.uniform(0, WIDTH), random.uniform(0, HEIGHT + 100)
        tip = (x + random.uniform(-30, 30), y - random.uniform(50, 120))
        grass.line([(x, y), tip], fill=random.choice(("#d8f58a40", "#0c451f50")), width=8)
    canvas = canvas.filter(ImageFilter.BoxBlur(4))

    ball = Image.new("RGBA", canvas.size)
    draw = ImageDraw.Draw(ball)
    center_x, center_y, radius = WIDTH / 2, HEIGHT / 2, 360
    for step in range(60):
        shade = round(62 * (1 - step / 60) ** 2)
        center = (center_x - 1.6 * step, center_y - 2.2 * step)
        draw.circle(center, radius - 3 * step, fill=(255 - shade, 251 - shade, 240 - shade))
    for side in (-1, 1):
        _draw_seam(draw, center_x + side * 470, center_y, side)
    paste_with_shadow(canvas, ball.rotate(-24, Image.Resampling.BILINEAR))
    return canvas


def _draw_seam(draw: ImageDraw.ImageDraw, center_x: float, center_y: float, side: int) -> None:
    def get_point(degrees: float, radius: float) -> tuple[float, float]:
        angle = math.radians(degrees)
        return center_x - side * radius * math.cos(angle), center_y + radius * math.sin(angle)

    draw.line([get_point(degrees, 320) for degrees in range(-49, 50)], fill="#b9a792", width=5)
    for degrees in range(-43, 48, 6):
        stitch = [get_point(degrees - 3, 298), get_point(degrees, 320), get_point(degrees - 3, 342)]
        draw.line(stitch, fill=RED, width=9, joint="curve")
