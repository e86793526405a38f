"""Checks an uploaded image and re-encodes it without its metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from homestand.core.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
FULL_SIZE_PIXELS = 2048
THUMBNAIL_SIZE_PIXELS = 480
JPEG_QUALITY = 82

# A decoded image takes up to 200 MB, so the worker count bounds the process's memory.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes


async def reencode_photo(file: BinaryIO) -> EncodedPhoto:
    """Raise INVALID_IMAGE or IMAGE_TOO_LARGE unless `file` holds an acceptable image."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, lambda: encode_photo(_decode_image(file)))


def encode_photo(image: Image.Image) -> EncodedPhoto:
    # Copying the pixels to a new image drops EXIF, XMP and comments, and flattens transparency.
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(pixels, mask=pixels)
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    full = _encode_jpeg(canvas, color_profile)
    canvas.thumbnail((THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS))
    return EncodedPhoto(full=full, thumbnail=_encode_jpeg(canvas, color_profile))


def _decode_image(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail((FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        message = f"image exceeds the limit of {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message) from error
    except Exception as error:
        # For damaged input, Pillow's parsers raise many types, such as IndexError for EXIF data.
        message = f"file is not a complete image in one of the formats {ACCEPTED_FORMATS}"
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error


def _encode_jpeg(image: Image.Image, color_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return output.getvalue()
