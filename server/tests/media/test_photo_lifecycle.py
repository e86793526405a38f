from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from homestand.core.errors import ApiError
from homestand.media.models import Photo, PhotoState
from homestand.media.service import attach_photos
from homestand.media.uploads import MAX_UNATTACHED_PHOTOS
from tests.support.database import insert_rows, select_rows
from tests.support.media import encode_image, post_photo, run_photo_cleanup, upload_photo
from tests.support.users import create_user


@pytest.fixture
def attach_photo(database, user, clock):
    async def attach(key):
        async with database.begin() as session:
            await attach_photos(session, user_id=user.id, keys=[UUID(key)], now=clock.now())

    return attach


@pytest.fixture
async def attached_key(client, attach_photo):
    key = await upload_photo(client)
    await attach_photo(key)
    return key


async def test_owner_gets_signed_urls(client, attached_key):
    photo = (await client.get(f"/media/{attached_key}")).json()

    assert f"/{attached_key}.jpg?" in photo["url"]
    assert f"/{attached_key}-thumbnail.jpg?" in photo["thumbnail_url"]


@pytest.mark.parametrize("role", ["fan", "moderator"])
async def test_other_users_get_no_url(database, create_client, attached_key, role):
    other_client = create_client(await create_user(database, role=role))

    assert (await other_client.get(f"/media/{attached_key}")).json()["code"] == "photo_not_found"


async def test_upload_does_not_replace_an_attached_photo(client, attached_key, adapters):
    path = adapters.storage.directory / f"{attached_key}.jpg"
    original = path.read_bytes()

    await post_photo(client, encode_image(color="red"), key=attached_key)

    assert path.read_bytes() == original


async def test_photo_whose_storage_failed_cannot_be_attached(client, adapters, attach_photo):
    key = str(uuid4())
    adapters.storage.is_available = False
    await post_photo(client, key=key)

    with pytest.raises(ApiError, match="not an unattached upload"):
        await attach_photo(key)


async def test_attached_photo_never_expires(database, adapters, clock, attached_key):
    clock.advance(days=3000)

    await run_photo_cleanup(database, adapters)

    assert f"{attached_key}.jpg" in adapters.storage.list_names()


@pytest.mark.parametrize(("hours", "expected_object_count"), [(23, 2), (24, 0)])
async def test_unattached_upload_lasts_24_hours(
    client, database, adapters, clock, hours, expected_object_count
):
    await upload_photo(client)
    clock.advance(hours=hours)

    await run_photo_cleanup(database, adapters)

    assert len(adapters.storage.list_names()) == expected_object_count


async def test_upload_beyond_the_cap_releases_the_oldest(client, user, database, adapters, clock):
    photos = [
        Photo(
            key=uuid4(),
            user_id=user.id,
            state=PhotoState.UNATTACHED,
            expires_at=clock.now() + timedelta(minutes=index + 1),
        )
        for index in range(MAX_UNATTACHED_PHOTOS)
    ]
    await insert_rows(database, *photos)

    await upload_photo(client)
    await run_photo_cleanup(database, adapters)

    remaining_keys = {photo.key for photo in await select_rows(database, Photo)}
    assert {photo.key for photo in photos} - remaining_keys == {photos[0].key}


class TestAccountDeletedDuringStorageOutage:
    @pytest.fixture(autouse=True)
    async def delete_account(self, client, database, adapters, attached_key):
        adapters.storage.is_available = False
        (await client.delete("/me")).raise_for_status()
        await run_photo_cleanup(database, adapters)

    async def test_failed_cleanup_is_listed_in_health(self, anonymous_client):
        [failure] = (await anonymous_client.get("/health")).json()["recent_failures"]

        assert failure["dependency"] == "storage"

    async def test_photos_are_deleted_once_storage_is_back(self, database, adapters):
        adapters.storage.is_available = True

        await run_photo_cleanup(database, adapters)

        assert (adapters.storage.list_names(), await select_rows(database, Photo)) == ([], [])
