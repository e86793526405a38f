"""Writes the pictures that the app's stand-in photo picker returns."""

import json
from base64 import b64encode
from datetime import date
from io import BytesIO
from pathlib import Path

from PIL import Image

from dev.sample_photos import SCENES
from dev.sample_photos.souvenirs import draw_ticket

OUTPUT_PATH = Path(__file__).parents[3] / "dev" / "fakes" / "samplePhotos.json"


def encode_data_uri(image: Image.Image) -> str:
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=72, optimize=True)
    return f"data:image/jpeg;base64,{b64encode(output.getvalue()).decode()}"


if __name__ == "__main__":
    images = {name: draw_scene() for name, draw_scene in SCENES.items()}
    images["ticket"] = draw_ticket("Guardians", "Dragons", date(2026, 9, 11), game_number=298)
    data_uris = {name: encode_data_uri(image) for name, image in images.items()}
    OUTPUT_PATH.write_text(json.dumps(data_uris, indent=2) + "\n")
