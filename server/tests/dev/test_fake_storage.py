from uuid import UUID

import httpx
import pytest

from dev.app import create_dev_app
from homestand.media.service import SIGNED_URL_LIFETIME, attach_photos
from tests.support.media import upload_photo
from tests.support.users import build_access_token, create_user

# Requests go to the app in memory. The host stands for the one that a phone on the network uses.
BASE_URL = "http://dev-machine.example:8082"


@pytest.fixture
async def client(database, clock):
    app = create_dev_app(database.url, clock)
    async with app.router.lifespan_context(app):
        yield httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
async def signed_url(client, database, settings, clock):
    user = await create_user(database)
    client.headers["Authorization"] = f"Bearer {build_access_token(user, settings)}"
    key = await upload_photo(client)
    async with database.begin() as session:
        await attach_photos(session, user_id=user.id, keys=[UUID(key)], now=clock.now())
    return (await client.get(f"/media/{key}")).json()["url"]


async def test_signed_url_serves_the_photo_from_the_requested_host(client, signed_url):
    assert signed_url.startswith(BASE_URL)
    assert (await client.get(signed_url)).headers["Content-Type"] == "image/jpeg"


async def test_signed_url_expires(client, signed_url, clock):
    clock.set_time(clock.now() + SIGNED_URL_LIFETIME)

    assert (await client.get(signed_url)).status_code == 404
