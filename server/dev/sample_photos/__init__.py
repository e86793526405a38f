"""Illustrations that stand in for fans' photos."""

from collections.abc import Callable
from functools import partial

from PIL import Image

from dev.sample_photos.ballpark import DAY, DUSK, NIGHT, draw_ballpark
from dev.sample_photos.celebrations import draw_cheering_crowd, draw_fireworks
from dev.sample_photos.souvenirs import draw_baseball

SCENES: dict[str, Callable[[], Image.Image]] = {
    "dusk": partial(draw_ballpark, DUSK),
    "crowd": draw_cheering_crowd,
    "fireworks": draw_fireworks,
    "day": partial(draw_ballpark, DAY),
    "baseball": draw_baseball,
    "night": partial(draw_ballpark, NIGHT),
}
