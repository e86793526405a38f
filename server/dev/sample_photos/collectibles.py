"""Cards, pins and cheering gear for the sample Swap listings."""

from PIL import Image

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

CARDS = [
    (17, "#f07a1e", "7", "CATCHER"),
    (-17, "#0e7357", "52", "OUTFIELD"),
    (0, "#1462b8", "21", "PITCHER"),
]
PINS = [
    ("#d7192f", "HR"),
    ("#1462b8", "K"),
    ("#0e7357", "MVP"),
    ("#9b1b3f", "W"),
    ("#f07a1e", "4-6-3"),
    ("#27313f", "SV"),
]
CHEER_STICK_HALF = [(75, 110), (88, 400), (70, 660), (30, 830), (28, 1020), (55, 1035), (50, 1085)]


def draw_player_cards() -> Image.Image:
    layers = []
    for degrees, color, number, position in CARDS:
        layer, draw = create_layer()
        draw.rounded_rectangle((560, 240, 1040, 930), 28, fill=WHITE)
        draw.rounded_rectangle((586, 266, 1014, 790), 14, fill=color)
        draw.regular_polygon((CENTER_X, 530, 195), 4, rotation=45, outline=GOLD, width=8)
        for base in ((CENTER_X, 340), (615, 530), (985, 530), (CENTER_X, 720)):
            draw.regular_polygon((*base, 22), 4, rotation=45, fill=WHITE)
        draw_lettering(draw, (CENTER_X, 530), number, size=170, color=WHITE)
        draw_lettering(draw, (CENTER_X, 858), position, size=66, color=color)
        layers.append(layer.rotate(degrees, center=(CENTER_X, 1560)))
    return compose_product_shot(("#44608f", "#221f4a"), *layers)


def draw_pins() -> Image.Image:
    layer, draw = create_layer()
    for index, (color, text) in enumerate(PINS):
        center = (420 + index % 3 * 380, 410 + index // 3 * 380)
        draw.circle(center, 165, fill=color, outline=GOLD, width=18)
        draw.circle(center, 128, outline=WHITE, width=4)
        draw_lettering(draw, center, text, size=165 - 19 * len(text), color=WHITE)
    return compose_product_shot(("#cdb28a", "#8a6844"), layer.rotate(6))


def draw_cheer_sticks(color: str) -> Image.Image:
    layers = []
    for degrees, (base, ink) in ((28, (WHITE, color)), (-28, (color, WHITE))):
        layer, draw = create_layer()
        draw.polygon(round_corners(mirror_outline(CHEER_STICK_HALF)), fill=base)
        silhouette = layer.getchannel("A")
        for y in (200, 620, 655):
            draw.line([(600, y), (1000, y)], fill=GOLD, width=20)
        for index, letter in enumerate("GO!"):
            draw_lettering(draw, (CENTER_X, 295 + 115 * index), letter, size=120, color=ink)
        layer.putalpha(silhouette)
        layers.append(layer.rotate(degrees, center=(CENTER_X, 780)))
    return compose_product_shot(("#e3a0a4", "#8f4a68"), *layers)
