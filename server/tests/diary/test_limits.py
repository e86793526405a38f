import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from homestand.diary.models import DiaryEntry
from homestand.diary.push import push_changes
from homestand.diary.schemas import DiaryWrite
from tests.support.database import select_rows
from tests.support.diary import (
    build_edit,
    build_write,
    create_entry,
    pull_entries,
    push_write,
    push_writes,
)
from tests.support.media import upload_photo
from tests.support.users import create_user


def count_statuses(results):
    return Counter(result["status"] for result in results)


async def create_photo_entries(client, count):
    return [
        await create_entry(client, photo_keys=[await upload_photo(client)]) for _ in range(count)
    ]


async def test_40_concurrent_saves_store_exactly_20(client):
    results = await asyncio.gather(*(push_write(client, build_write()) for _ in range(40)))

    assert count_statuses(results) == {"applied": 20, "entry_limit": 20}
    assert len(await pull_entries(client)) == 20


async def test_limit_holds_without_the_routes_rate_limit_lock(database, clock):
    user = await create_user(database)

    async def push_batch():
        writes = [DiaryWrite(**build_write()) for _ in range(10)]
        async with database.begin() as session:
            await push_changes(session, user=user, writes=writes, now=clock.now())

    await asyncio.gather(*(push_batch() for _ in range(4)))

    assert len(await select_rows(database, DiaryEntry)) == 20


async def test_concurrent_saves_put_photos_on_exactly_3_entries(client):
    writes = [build_write(photo_keys=[await upload_photo(client)]) for _ in range(6)]

    results = await asyncio.gather(*(push_write(client, write) for write in writes))

    assert count_statuses(results) == {"applied": 3, "photo_limit": 3}


async def test_ticket_photos_in_one_batch_count_toward_the_photo_limit(client):
    writes = [build_write(ticket_photo_key=await upload_photo(client)) for _ in range(4)]

    assert count_statuses(await push_writes(client, writes)) == {"applied": 3, "photo_limit": 1}


async def test_migration_does_not_lift_the_entry_limit(client):
    await push_writes(client, [build_write() for _ in range(18)])

    response = await client.post(
        "/diary/migrate", json={"entries": [build_write() for _ in range(5)]}
    )

    assert count_statuses(response.json()) == {"applied": 2, "entry_limit": 3}


async def test_deletion_frees_capacity_for_its_own_batch(client):
    writes = [build_write() for _ in range(20)]
    await push_writes(client, writes)

    [result] = await push_writes(client, [build_write()], [writes[0]["id"]])

    assert result["status"] == "applied"


async def test_photo_limit_is_reported_before_any_upload(client):
    await create_photo_entries(client, 3)

    result = await push_write(client, build_write(photo_keys=[str(uuid4())]))

    assert (result["status"], result["missing_photo_keys"]) == ("photo_limit", [])


async def test_removing_an_entrys_photos_allows_them_on_another(client):
    write, *_ = await create_photo_entries(client, 3)
    await push_write(
        client, build_edit(write, photo_keys=[], removed_photo_keys=write["photo_keys"])
    )

    result = await push_write(client, build_write(photo_keys=[await upload_photo(client)]))

    assert result["status"] == "applied"


class TestLapsedPro:
    @pytest.fixture
    async def writes(self, pro_client, clock):
        """25 entries saved before Pro lapsed, the first 4 with a photo."""
        plain_writes = [build_write() for _ in range(21)]
        await push_writes(pro_client, plain_writes)
        photo_writes = await create_photo_entries(pro_client, 4)
        clock.advance(days=2)
        return photo_writes + plain_writes

    async def test_keeps_every_entry(self, pro_client, writes):
        assert len(await pull_entries(pro_client)) == 25

    async def test_edits_an_entry(self, pro_client, writes):
        result = await push_write(pro_client, build_edit(writes[-1], note="edited"))

        assert result["entry"]["note"] == "edited"

    async def test_cannot_add_an_entry(self, pro_client, writes):
        assert (await push_write(pro_client, build_write()))["status"] == "entry_limit"

    async def test_adds_photos_only_to_entries_that_have_one(self, pro_client, writes):
        edits = [
            build_edit(write, ticket_photo_key=await upload_photo(pro_client))
            for write in (writes[0], writes[-1])
        ]

        results = await push_writes(pro_client, edits)

        assert [result["status"] for result in results] == ["applied", "photo_limit"]
