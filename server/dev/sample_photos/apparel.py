"""Jerseys, caps, towels and bags for the sample Swap listings. None carries a club's mark."""

from PIL import Image

from dev.sample_photos.canvas import HEIGHT, WIDTH
from dev.sample_photos.product_shot import (
    CENTER_X,
    GOLD,
    WHITE,
    compose_product_shot,
    create_layer,
    draw_lettering,
    mirror_outline,
    round_corners,
)

JERSEY_HALF = [(110, 150), (330, 215), (540, 450), (405, 575), (305, 480), (325, 1030), (90, 1075)]
CAP_CROWN = [(430, 800), (420, 430), (640, 230), (1020, 230), (1240, 450), (1240, 820), (830, 840)]
CAP_VISOR = [(470, 660), (800, 640), (1130, 800), (860, 900), (600, 1040), (420, 900), (150, 900)]


def draw_jersey(color: str, *, shows_back: bool = False) -> Image.Image:
    layer, draw = create_layer()
    draw.polygon(round_corners(mirror_outline(JERSEY_HALF), 0.08), fill=WHITE)
    silhouette = layer.getchannel("A")
    for x in range(16, WIDTH, 56):
        draw.line([(x, 0), (x, HEIGHT)], fill="#e2d6d2", width=4)
    for side in (-1, 1):
        cuff = [(CENTER_X + side * 540, 415), (CENTER_X + side * 370, 570)]
        draw.line(cuff, fill=color, width=30)
    if shows_back:
        draw.ellipse((670, 70, 930, 200), fill=color)
        draw_lettering(draw, (CENTER_X, 350), "HOME", size=110, color=color)
        draw_lettering(draw, (CENTER_X, 640), "18", size=400, color=color, outline_color=GOLD)
    else:
        draw.polygon(mirror_outline([(145, 130), (0, 350)]), fill=color)
        draw.polygon(mirror_outline([(105, 130), (0, 295)]), fill="#cdc2ba")
        draw.rectangle((774, 330, 826, HEIGHT), fill=WHITE, outline=color, width=7)
        for y in (380, 650, 790, 930):
            draw.circle((CENTER_X, y), 11, fill="#b5a9a2")
        draw_lettering(draw, (CENTER_X, 510), "TAIPEI", size=160, color=color, outline_color=GOLD)
        draw_lettering(draw, (970, 720), "18", size=150, color=color, outline_color=GOLD)
    layer.putalpha(silhouette)
    return compose_product_shot(("#9c3f49", "#46202a"), layer.rotate(4))


def draw_cap(color: str, visor_color: str, letter: str, backdrop: tuple[str, str]) -> Image.Image:
    layer, draw = create_layer()
    draw.ellipse((790, 205, 880, 255), fill=GOLD)
    draw.polygon(round_corners(CAP_CROWN), fill=color)
    draw.arc((600, 232, 1070, 1330), 270, 360, fill=visor_color, width=7)
    draw.arc((475, 232, 1195, 1180), 180, 270, fill=visor_color, width=7)
    for eyelet in ((870, 330), (1090, 440)):
        draw.circle(eyelet, 11, fill=visor_color)
    draw_lettering(draw, (750, 490), letter, size=270, color=WHITE, outline_color=GOLD)
    draw.polygon(round_corners([(x, y + 14) for x, y in CAP_VISOR]), fill=GOLD)
    draw.polygon(round_corners(CAP_VISOR), fill=visor_color)
    for scale in (0.88, 0.76, 0.64):
        stitching = [(720 + (x - 720) * scale, 700 + (y - 700) * scale) for x, y in CAP_VISOR]
        draw.line(round_corners(stitching)[26:-10], fill=color, width=4)
    return compose_product_shot(backdrop, layer.rotate(-3, translate=(60, 0)))


def draw_towel(color: str, ink_color: str, slogan: str) -> Image.Image:
    layers = []
    for top, degrees, (base, ink), text in (
        (250, -7, (ink_color, color), "WE ARE ONE"),
        (560, 8, (color, ink_color), slogan),
    ):
        layer, draw = create_layer()
        draw.rounded_rectangle((210, top, 1390, top + 370), 22, fill=base)
        for x in (250, 295, 1285, 1330):
            draw.rectangle((x, top, x + 20, top + 370), fill=ink)
        draw_lettering(draw, (CENTER_X, top + 160), text, size=140, color=ink)
        draw_lettering(draw, (CENTER_X, top + 285), "TAIWAN  BASEBALL", size=52, color=ink)
        layers.append(layer.rotate(degrees))
    return compose_product_shot(("#8d7f48", "#3d4023"), *layers)


def draw_tote_bag(color: str) -> Image.Image:
    layer, draw = create_layer()
    draw.polygon(round_corners(mirror_outline([(350, 420), (320, 1080)]), 0.04), fill="#f1e4c8")
    draw.arc((620, 110, 980, 800), 180, 360, fill=color, width=38)
    for x in (620, 942):
        draw.rectangle((x, 450, x + 38, 510), fill=color)
    draw.pieslice((570, 570, 1030, 1030), 180, 360, fill=color)
    for y in (715, 755, 785):
        draw.line([(560, y), (1040, y)], fill="#f1e4c8", width=10)
    draw_lettering(draw, (CENTER_X, 885), "RETRO", size=130, color="#27313f")
    draw_lettering(draw, (CENTER_X, 985), "N I G H T", size=60, color=color)
    return compose_product_shot(("#3f7f86", "#1c3945"), layer.rotate(-5))
