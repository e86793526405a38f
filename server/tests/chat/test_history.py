from datetime import timedelta

import pytest

from homestand.chat.messages import HISTORY_PAGE_SIZE
from homestand.moderation.content import ContentState
from tests.support.chat import build_message, create_block, create_message, fetch_history, get_texts
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.games import GAME_ID


async def test_pages_cover_simultaneous_messages_once(database, guest_client, author):
    messages = [build_message(author) for _ in range(HISTORY_PAGE_SIZE + 1)]
    await insert_rows(database, *messages)

    first_page = await fetch_history(guest_client)
    last_page = await fetch_history(guest_client, cursor=first_page["next_cursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(message.id) for message in messages)
    assert last_page["next_cursor"] is None


async def test_cursor_of_a_message_selects_the_older_ones(database, guest_client, author):
    for index in range(3):
        created_at = DEFAULT_TIME + timedelta(seconds=index)
        await create_message(database, author, text=str(index), created_at=created_at)
    newest_message = (await fetch_history(guest_client))["items"][0]

    page = await fetch_history(guest_client, cursor=newest_message["cursor"])

    assert get_texts(page["items"]) == ["1", "0"]


@pytest.mark.parametrize("state", [ContentState.HELD, ContentState.HIDDEN])
async def test_only_the_author_reads_a_held_or_hidden_message(
    database, create_client, author, reader, state
):
    await create_message(database, author, state=state)

    assert len((await fetch_history(create_client(author)))["items"]) == 1
    assert (await fetch_history(create_client(reader)))["items"] == []


async def test_history_omits_a_blocked_author(database, create_client, author, reader):
    await create_message(database, author)
    await create_block(database, reader, author)

    assert (await fetch_history(create_client(reader)))["items"] == []


async def test_history_omits_other_rooms(database, guest_client, author):
    await create_message(database, author, room_id=GAME_ID)

    assert (await fetch_history(guest_client))["items"] == []


async def test_unknown_room_is_not_found(guest_client):
    assert (await guest_client.get(f"/chat/rooms/{GAME_ID}/messages")).json()["code"] == "not_found"
