from uuid import uuid4

from tests.support.diary import (
    build_edit,
    build_write,
    create_entry,
    delete_entry,
    format_timestamp,
    push_write,
    push_writes,
)
from tests.support.media import post_photo, run_photo_cleanup, upload_photo


async def test_write_reports_the_photos_that_are_not_uploaded(client):
    missing_key = str(uuid4())

    result = await push_write(
        client, build_write(photo_keys=[await upload_photo(client), missing_key])
    )

    assert (result["status"], result["entry"]) == ("photos_missing", None)
    assert result["missing_photo_keys"] == [missing_key]


async def test_same_write_is_applied_after_its_photo_is_uploaded(client):
    write = build_write(ticket_photo_key=str(uuid4()))
    await push_write(client, write)
    await post_photo(client, key=write["ticket_photo_key"])

    result = await push_write(client, write)

    assert result["entry"]["ticket_photo_key"] == write["ticket_photo_key"]


async def test_another_fans_key_cannot_be_attached(client, pro_client):
    write = build_write(photo_keys=[await upload_photo(pro_client)])

    assert (await push_write(client, write))["status"] == "photos_missing"


async def test_key_cannot_be_attached_to_two_entries(client):
    keys = [await upload_photo(client)]

    results = await push_writes(client, [build_write(photo_keys=keys) for _ in range(2)])

    assert [result["status"] for result in results] == ["applied", "photos_missing"]


async def test_newer_write_keeps_a_photo_that_it_does_not_name(client):
    write = await create_entry(client, photo_keys=[await upload_photo(client)])

    result = await push_write(client, build_edit(write, photo_keys=[]))

    assert result["entry"]["photo_keys"] == write["photo_keys"]


async def test_older_write_still_adds_its_photo(client):
    write = await create_entry(client, photo_keys=[await upload_photo(client)])
    key = await upload_photo(client)

    result = await push_write(
        client, build_edit(write, photo_keys=[key], updated_at=format_timestamp(days=-1))
    )

    assert result["entry"]["photo_keys"] == [*write["photo_keys"], key]


async def test_stale_device_does_not_restore_a_removed_photo(client):
    write = await create_entry(client, photo_keys=[await upload_photo(client)])
    await push_write(
        client, build_edit(write, photo_keys=[], removed_photo_keys=write["photo_keys"])
    )

    result = await push_write(client, build_edit(write))

    assert (result["status"], result["entry"]["photo_keys"]) == ("applied", [])


async def test_conflicting_ticket_photo_is_kept_as_an_on_site_photo(client):
    older_key, newer_key = await upload_photo(client), await upload_photo(client)
    write = await create_entry(client, ticket_photo_key=older_key)

    entry = (await push_write(client, build_edit(write, ticket_photo_key=newer_key)))["entry"]

    assert (entry["ticket_photo_key"], entry["photo_keys"]) == (newer_key, [older_key])


async def test_merge_beyond_9_photos_is_refused(client):
    write = await create_entry(client, photo_keys=[await upload_photo(client)])

    result = await push_write(
        client, build_edit(write, photo_keys=[str(uuid4()) for _ in range(9)])
    )

    assert result["status"] == "too_many_photos"


async def test_removed_photo_is_deleted_from_storage(client, database, adapters):
    kept_key, removed_key = await upload_photo(client), await upload_photo(client)
    write = await create_entry(client, photo_keys=[kept_key, removed_key])
    await push_write(client, build_edit(write, removed_photo_keys=[removed_key]))

    await run_photo_cleanup(database, adapters)

    assert adapters.storage.list_names() == [f"{kept_key}-thumbnail.jpg", f"{kept_key}.jpg"]


async def test_deleted_entrys_photos_are_deleted_once_storage_is_back(client, database, adapters):
    write = await create_entry(client, ticket_photo_key=await upload_photo(client))
    adapters.storage.is_available = False
    await delete_entry(client, write["id"])
    await run_photo_cleanup(database, adapters)
    adapters.storage.is_available = True

    await run_photo_cleanup(database, adapters)

    assert adapters.storage.list_names() == []
