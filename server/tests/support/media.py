from io import BytesIO

from PIL import Image

from homestand.media.jobs import delete_unused_photos


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photo(client, content=None, **params):
    content = encode_image() if content is None else content
    return await client.post("/media", params=params, files={"file": ("photo.jpg", content)})


async def upload_photo(client, content=None):
    """Return the key of a new, unattached photo."""
    return (await post_photo(client, content)).raise_for_status().json()["key"]


async def run_photo_cleanup(database, adapters):
    async with database.begin() as session:
        await delete_unused_photos(session, adapters.storage, now=adapters.clock.now())
