import asyncio

import pytest
from sqlalchemy import text

from homestand.league.codes import GameStatus
from tests.support.database import record_statements
from tests.support.diary import (
    build_edit,
    build_write,
    create_entry,
    delete_entry,
    pull_entries,
    pull_page,
    push_write,
    push_writes,
)
from tests.support.games import GAME_ID, build_game, insert_games, update_game


async def test_pull_returns_only_changes_after_the_cursor(client):
    await create_entry(client)
    edited, deleted = await create_entry(client), await create_entry(client)
    cursor = (await pull_page(client))["cursor"]
    await push_write(client, build_edit(edited))
    await delete_entry(client, deleted["id"])

    page = await pull_page(client, cursor)

    assert [entry["id"] for entry in page["entries"]] == [edited["id"]]
    assert page["deleted_entry_ids"] == [deleted["id"]]


async def test_pages_cover_every_entry(pro_client):
    for _ in range(3):
        await push_writes(pro_client, [build_write() for _ in range(100)])

    first_page = await pull_page(pro_client)
    last_page = await pull_page(pro_client, first_page["cursor"])

    assert (first_page["has_more"], last_page["has_more"]) == (True, False)
    assert len({entry["id"] for entry in first_page["entries"] + last_page["entries"]}) == 300


async def test_cursor_skips_no_concurrent_push(pro_client):
    writes = [build_write() for _ in range(12)]
    pushes = asyncio.gather(*(push_write(pro_client, write) for write in writes))
    pulled_ids, cursor, is_last_pull = [], 0, False

    while not is_last_pull:
        is_last_pull = pushes.done()
        page = await pull_page(pro_client, cursor)
        pulled_ids += [entry["id"] for entry in page["entries"]]
        cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(write["id"] for write in writes)


async def test_pull_from_a_current_cursor_is_not_a_first_page(client):
    await create_entry(client)

    page = await pull_page(client, (await pull_page(client))["cursor"])

    assert page["is_first_page"] is False


async def test_cursor_from_before_a_restore_skips_no_reused_revision(client, database):
    await create_entry(client)
    cursor = (await pull_page(client))["cursor"]
    async with database.begin() as session:
        await session.exec(text("TRUNCATE diaries, diary_entries"))
    await push_writes(client, [build_write(), build_write()])

    page = await pull_page(client, cursor)

    assert (len(page["entries"]), page["is_first_page"]) == (2, True)


@pytest.mark.parametrize("suffix", ["9" * 20, "?"])
async def test_damaged_cursor_restarts_the_pull(client, suffix):
    await create_entry(client)
    expected_page = await pull_page(client)

    assert await pull_page(client, expected_page["cursor"] + suffix) == expected_page


async def test_pull_omits_other_fans_entries(client, pro_client):
    await create_entry(pro_client)
    write = await create_entry(client)

    assert [entry["id"] for entry in await pull_entries(client)] == [write["id"]]


async def test_statement_count_does_not_depend_on_entry_count(pro_client, database):
    games = [build_game(f"2026-A-{number}") for number in range(1, 31)]
    await insert_games(database, *games)
    await create_entry(pro_client)
    with record_statements() as expected_statements:
        await pull_page(pro_client)
    await push_writes(pro_client, [build_write(game_id=game.id) for game in games])

    with record_statements() as statements:
        await pull_page(pro_client)

    assert len(statements) == len(expected_statements)


async def test_pulled_entry_has_its_game_as_it_stands_now(client, database):
    await create_entry(client)
    await update_game(database, status=GameStatus.FINAL, home_score=7)

    [entry] = await pull_entries(client)

    assert (entry["game"]["status"], entry["game"]["home_score"]) == ("final", 7)


async def test_guest_gets_the_known_games_among_the_requested_ids(guest_client):
    response = await guest_client.get("/diary/games", params={"id": [GAME_ID, "2026-A-999"]})

    assert [game["id"] for game in response.json()] == [GAME_ID]
