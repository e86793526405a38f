import json

import pytest

from homestand.core.errors import ApiError
from homestand.diary.models import Diary, DiaryEntry, DiaryTombstone
from homestand.diary.push import push_changes
from tests.support.database import record_statements, select_rows
from tests.support.diary import (
    build_edit,
    build_write,
    create_entry,
    delete_entry,
    format_timestamp,
    pull_entries,
    pull_page,
    push_write,
    push_writes,
)
from tests.support.users import DISTANT_FUTURE, build_user, create_user


async def test_pushed_entry_is_pulled_with_the_same_content(client):
    write = await create_entry(
        client, note="七局灌進五分 🎉\n'; --", companions=["阿哲", '{a,"b"}']
    )

    [entry] = await pull_entries(client)

    fields = ("id", "attended_on", "supported_team_id", "seat", "spend_twd", "companions", "note")
    assert [entry[field] for field in fields] == [write[field] for field in fields]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
async def test_newest_updated_at_wins_in_any_arrival_order(client, arrival_order):
    write = await create_entry(client)
    edits = [
        build_edit(write, note="older", updated_at=format_timestamp(minutes=-20)),
        build_edit(write, note="newer", updated_at=format_timestamp(minutes=-10)),
    ]

    for index in arrival_order:
        result = await push_write(client, edits[index])

    assert result["entry"]["note"] == "newer"


async def test_future_updated_at_does_not_beat_a_later_edit(client, clock):
    write = await create_entry(client, updated_at=format_timestamp(days=365))
    clock.advance(minutes=1)

    result = await push_write(
        client, build_edit(write, note="later", updated_at=format_timestamp(minutes=1))
    )

    assert result["entry"]["note"] == "later"


async def test_retried_write_does_not_overwrite_a_later_edit(client, clock):
    write = await create_entry(client, updated_at=format_timestamp(days=365))
    await push_write(client, build_edit(write, note="later"))
    clock.advance(minutes=1)

    result = await push_write(client, write)

    assert (result["status"], result["entry"]["note"]) == ("applied", "later")


async def test_edit_of_deleted_entry_is_refused(client):
    write = await create_entry(client)
    await delete_entry(client, write["id"])

    result = await push_write(client, build_edit(write))

    assert (result["status"], result["entry"]) == ("deleted", None)


async def test_first_write_that_arrives_after_its_deletion_is_refused(client):
    write = build_write()
    await delete_entry(client, write["id"])

    assert (await push_write(client, write))["status"] == "deleted"


async def test_deletion_erases_the_content(client, database):
    write = await create_entry(client)

    await delete_entry(client, write["id"])

    assert await select_rows(database, DiaryEntry) == []


async def test_retried_deletion_adds_no_change(client):
    write = await create_entry(client)
    await delete_entry(client, write["id"])
    page = await pull_page(client)

    await delete_entry(client, write["id"])

    assert await pull_page(client) == page


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"game_id": "2026-A-999"}, "unknown_game"),
        ({"seat": "排" * 41}, "invalid"),
        ({"spend_twd": -1}, "invalid"),
        ({"spend_twd": 2**31}, "invalid"),
        ({"companions": list("abcdefghijk")}, "invalid"),
        ({"note": "好" * 501}, "invalid"),
        ({"note": "\x00"}, "invalid"),
        ({"note": "unpaired surrogate \ud83c"}, "invalid"),
        ({"updated_at": "0001-01-01T00:00:00+08:00"}, "invalid"),
    ],
)
async def test_refused_write_does_not_block_its_batch(client, overrides, expected_status):
    body = {"entries": [build_write(**overrides), build_write()], "deleted_entry_ids": []}

    response = await client.post(
        "/diary/changes", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert [result["status"] for result in response.json()] == [expected_status, "applied"]


async def test_invalid_edit_returns_the_stored_version(client):
    write = await create_entry(client, note="stored")

    result = await push_write(client, build_edit(write, spend_twd=-1))

    assert result["entry"]["note"] == "stored"


async def test_batch_of_101_writes_is_refused(client):
    response = await client.post("/diary/migrate", json={"entries": [build_write()] * 101})

    assert response.json()["code"] == "invalid_request"


async def test_another_fan_cannot_change_an_entry_by_its_id(client, pro_client):
    write = await create_entry(client, note="mine")

    await push_write(pro_client, build_edit(write, note="theirs"))
    await delete_entry(pro_client, write["id"])

    assert [entry["note"] for entry in await pull_entries(client)] == ["mine"]


async def test_suspended_fan_keeps_the_diary(database, create_client):
    client = create_client(await create_user(database, suspended_until=DISTANT_FUTURE))

    assert (await push_write(client, build_write()))["status"] == "applied"


async def test_repeated_migration_adds_no_change(client):
    body = {"entries": [build_write(), build_write()]}
    (await client.post("/diary/migrate", json=body)).raise_for_status()
    expected_page = await pull_page(client)

    await client.post("/diary/migrate", json=body)

    assert await pull_page(client) == expected_page


async def test_statement_count_does_not_depend_on_batch_size(pro_client):
    statement_counts = []
    for size in (2, 30):
        edited, deleted, added = ([build_write() for _ in range(size)] for _ in range(3))
        await push_writes(pro_client, edited + deleted)
        edits = [
            build_edit(write, **{"note" if index % 2 else "seat": "edited"})
            for index, write in enumerate(edited)
        ]
        with record_statements() as statements:
            await push_writes(pro_client, edits + added, [write["id"] for write in deleted])
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_account_deletion_removes_the_diary(client, database):
    await create_entry(client)
    await delete_entry(client, build_write()["id"])

    await client.delete("/me")

    for model in (Diary, DiaryEntry, DiaryTombstone):
        assert await select_rows(database, model) == []


async def test_push_for_an_account_deleted_after_authentication_is_refused(database, clock):
    async with database.begin() as session:
        with pytest.raises(ApiError, match="does not exist"):
            await push_changes(session, user=build_user(), writes=[], now=clock.now())
