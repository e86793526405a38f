from uuid import uuid4

import pytest

from homestand.chat.threads import MAX_THREADS_PER_USER_AND_GAME
from homestand.moderation.content import ContentState
from tests.support.chat import (
    create_block,
    create_thread,
    emit_message,
    get_error_code,
    receive_texts,
)
from tests.support.games import GAME_ID
from tests.support.swap import HELD_TEXT
from tests.support.users import DISTANT_FUTURE, create_user

THREADS_PATH = f"/chat/games/{GAME_ID}/threads"

pytestmark = pytest.mark.usefixtures("game")


async def post_thread(client, title="球場美食", thread_id=None):
    body = {"id": str(thread_id or uuid4()), "title": title}
    return (await client.post(THREADS_PATH, json=body)).json()


async def fetch_titles(client):
    return [thread["title"] for thread in (await client.get(THREADS_PATH)).json()]


async def test_threads_are_listed_in_creation_order(clock, create_client, guest_client, author):
    for title in ("牛棚調度", "球場美食"):
        clock.advance(minutes=1)
        await post_thread(create_client(author), title)

    assert await fetch_titles(guest_client) == ["牛棚調度", "球場美食"]


async def test_title_is_stored_on_one_line(create_client, author):
    assert (await post_thread(create_client(author), "Best\n\n  seats"))["title"] == "Best seats"


async def test_retried_request_creates_one_thread(create_client, guest_client, author):
    thread_id = uuid4()
    for _ in range(2):
        await post_thread(create_client(author), thread_id=thread_id)

    assert await fetch_titles(guest_client) == ["球場美食"]


async def test_flagged_title_is_listed_only_for_its_author(create_client, guest_client, author):
    await post_thread(create_client(author), HELD_TEXT)

    assert await fetch_titles(create_client(author)) == [HELD_TEXT]
    assert await fetch_titles(guest_client) == []


async def test_thread_of_a_blocked_author_is_not_listed(database, create_client, author, reader):
    await create_thread(database, author)
    await create_block(database, reader, author)

    assert await fetch_titles(create_client(reader)) == []


async def test_thread_cannot_start_before_the_room_opens(clock, create_client, author):
    clock.advance(hours=-6)

    assert (await post_thread(create_client(author)))["code"] == "room_not_open"


async def test_suspended_user_cannot_start_a_thread(database, create_client):
    user = await create_user(database, suspended_until=DISTANT_FUTURE)

    assert (await post_thread(create_client(user)))["code"] == "suspended"


async def test_user_starts_a_bounded_number_of_threads_per_game(database, create_client, author):
    for _ in range(MAX_THREADS_PER_USER_AND_GAME):
        await create_thread(database, author)

    assert (await post_thread(create_client(author)))["code"] == "thread_limit_reached"


async def test_thread_message_reaches_its_members(database, join_room, author, reader_socket):
    thread = await create_thread(database, author)
    member_socket = await join_room(None, thread.id)

    await emit_message(reader_socket, "換左投", room_id=thread.id)

    assert await receive_texts(member_socket) == ["換左投"]


async def test_hidden_thread_is_not_found_by_others(
    database, create_client, author, reader, reader_socket
):
    thread = await create_thread(database, author, state=ContentState.HIDDEN)

    response = await create_client(reader).get(f"/chat/rooms/{thread.id}/messages")

    assert response.json()["code"] == "not_found"
    assert get_error_code(await emit_message(reader_socket, room_id=thread.id)) == "not_found"


async def test_other_spelling_of_a_thread_id_is_no_room(database, author, author_socket):
    thread = await create_thread(database, author)

    assert get_error_code(await emit_message(author_socket, room_id=thread.id.hex)) == "not_found"
