from uuid import uuid4

import pytest

from homestand.media.router import MAX_UPLOAD_BYTES
from tests.support.media import post_photo, upload_photo
from tests.support.users import create_user

MEBIBYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class RecordingBody:
    """A 100 MB multipart body that counts the bytes read from it."""

    read_byte_count = 0

    async def __aiter__(self):
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(100):
            self.read_byte_count += MEBIBYTE
            yield bytes(MEBIBYTE)


async def test_upload_stores_a_photo_and_its_thumbnail(client, adapters):
    key = await upload_photo(client)

    assert adapters.storage.list_names() == [f"{key}-thumbnail.jpg", f"{key}.jpg"]


async def test_retried_upload_returns_the_same_key(client):
    key = str(uuid4())
    await post_photo(client, key=key)

    assert (await post_photo(client, key=key)).json() == {"key": key}


async def test_another_fans_key_is_refused(client, database, create_client):
    key = await upload_photo(create_client(await create_user(database)))

    assert (await post_photo(client, key=key)).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("is_guest", "expected_code"), [(False, "invalid_token"), (True, "sign_in_required")]
)
async def test_upload_without_an_account_is_refused_unread(
    anonymous_client, guest_client, is_guest, expected_code
):
    client = guest_client if is_guest else anonymous_client
    body = RecordingBody()

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.json()["code"], body.read_byte_count) == (expected_code, 0)


async def test_declared_length_over_15_mb_is_refused_unread(client):
    body = RecordingBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(MAX_UPLOAD_BYTES + 1)}

    response = await client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_byte_count) == (413, 0)


async def test_chunked_upload_is_aborted_at_15_mb(client):
    body = RecordingBody()

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_byte_count) == (413, 15 * MEBIBYTE)


async def test_file_that_is_not_an_image_is_not_stored(client, adapters):
    response = await post_photo(client, b"%PDF-1.7")

    assert (response.json()["code"], adapters.storage.list_names()) == ("invalid_image", [])


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {}},
        {"files": {"photo": b"content"}},
        {"files": [("file", b"first"), ("file", b"second")]},
        {"content": b"not multipart", "headers": MULTIPART_HEADERS},
    ],
)
async def test_body_without_one_file_part_is_refused(client, request_options):
    assert (await client.post("/media", **request_options)).json()["code"] == "invalid_request"


async def test_storage_outage_is_reported_to_the_fan(client, adapters):
    adapters.storage.is_available = False

    response = await post_photo(client)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_storage_outage_is_listed_in_health(client, adapters):
    adapters.storage.is_available = False
    await post_photo(client)

    [failure] = (await client.get("/health")).json()["recent_failures"]

    assert failure["dependency"] == "storage"
