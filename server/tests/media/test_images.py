from contextlib import suppress
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from homestand.core.errors import ApiError, ErrorCode
from homestand.media.images import ACCEPTED_FORMATS, reencode_photo
from tests.support.media import encode_image

ROTATE_90_CLOCKWISE = 6


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Model] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (25.0, 6.0, 51.0)}
    return exif


async def reencode_and_open(content):
    photo = await reencode_photo(BytesIO(content))
    return Image.open(BytesIO(photo.full)), Image.open(BytesIO(photo.thumbnail))


async def get_refusal_code(content):
    with pytest.raises(ApiError) as error:
        await reencode_photo(BytesIO(content))
    return error.value.code


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
async def test_metadata_is_removed(image_format):
    content = encode_image(
        image_format=image_format, exif=build_exif(), comment="private", xmp=b"private"
    )

    photo = await reencode_photo(BytesIO(content))

    for marker in (b"Exif", b"private"):
        assert marker not in photo.full + photo.thumbnail


async def test_orientation_is_applied_to_the_pixels():
    full, _ = await reencode_and_open(encode_image((40, 30), exif=build_exif()))

    assert full.size == (30, 40)


async def test_large_photo_is_reduced_and_thumbnailed():
    full, thumbnail = await reencode_and_open(encode_image((4096, 1024)))

    assert (full.size, thumbnail.size) == ((2048, 512), (480, 120))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGBA")],
)
async def test_color_mode_is_converted_to_rgb_jpeg(image_format, mode):
    full, _ = await reencode_and_open(encode_image((9000, 20), image_format, mode))

    assert (full.format, full.mode) == ("JPEG", "RGB")


async def test_transparency_becomes_white():
    full, _ = await reencode_and_open(encode_image(image_format="PNG", mode="RGBA"))

    assert full.getpixel((0, 0)) == (255, 255, 255)


async def test_image_over_50_megapixels_is_refused_from_its_header():
    header = encode_image((10_000, 5_001), "PNG", "1")[:100]

    assert await get_refusal_code(header) is ErrorCode.IMAGE_TOO_LARGE


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image((400, 300))[:-500]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_unreadable_file_is_refused(content):
    assert await get_refusal_code(content) is ErrorCode.INVALID_IMAGE


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
async def test_corrupted_file_is_reencoded_or_refused(image_format):
    random = Random(1)
    original = encode_image(image_format=image_format, exif=build_exif())
    for _ in range(300):
        content = bytearray(original)
        content[random.randrange(min(len(content), 200))] = random.randrange(32)

        with suppress(ApiError):
            full, _ = await reencode_and_open(content)
            assert full.format == "JPEG"
