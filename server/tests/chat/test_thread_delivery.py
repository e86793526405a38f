from uuid import uuid4

import pytest

from homestand.chat.models import LOUNGE_ROOM_ID, Thread
from homestand.moderation.content import ContentState, set_content_state
from tests.support.chat import create_block, create_thread, emit_message, receive_texts
from tests.support.database import disconnect_listeners
from tests.support.games import GAME_ID
from tests.support.swap import HELD_TEXT

pytestmark = pytest.mark.usefixtures("game")


async def start_thread(client, title):
    body = {"id": str(uuid4()), "title": title}
    (await client.post(f"/chat/games/{GAME_ID}/threads", json=body)).raise_for_status()


async def hide_thread(database, thread):
    async with database.begin() as session:
        content = await session.get_one(Thread, thread.id)
        await set_content_state(session, content=content, state=ContentState.HIDDEN)


async def receive_titles(socket):
    return [thread["title"] for thread in (await socket.receive_event("thread:state"))["threads"]]


async def test_new_thread_reaches_the_room_and_its_other_threads(
    database, create_client, join_room, author
):
    other_thread = await create_thread(database, author)
    sockets = [await join_room(None, room_id) for room_id in (GAME_ID, other_thread.id)]

    await start_thread(create_client(author), "球場美食")

    assert [await receive_titles(socket) for socket in sockets] == [["球場美食"], ["球場美食"]]


async def test_held_title_does_not_reach_others(create_client, join_room, author):
    socket = await join_room(None, GAME_ID)

    await start_thread(create_client(author), HELD_TEXT)

    assert await receive_titles(socket) == []


async def test_new_thread_does_not_reach_a_blocker(
    database, create_client, join_room, author, reader
):
    await create_block(database, reader, author)
    socket = await join_room(reader, GAME_ID)

    await start_thread(create_client(author), "球場美食")

    assert await receive_titles(socket) == []


async def test_hidden_thread_is_removed_from_open_sockets(database, join_room, author):
    thread = await create_thread(database, author)
    socket = await join_room(None, thread.id)

    await hide_thread(database, thread)

    assert (await socket.receive_event("thread:state"))["removed_ids"] == [str(thread.id)]


async def test_member_of_a_hidden_thread_receives_no_more_of_its_messages(
    database, join_room, author, author_socket
):
    thread = await create_thread(database, author)
    socket = await join_room(None, thread.id)
    await socket.emit_event("room:join", {"room_id": LOUNGE_ROOM_ID})

    await hide_thread(database, thread)
    await emit_message(author_socket, "in the hidden thread", room_id=thread.id)
    await emit_message(author_socket, "sentinel")

    assert await receive_texts(socket) == ["sentinel"]


async def test_listener_reconnect_delivers_a_missed_thread(database, join_room, author):
    socket = await join_room(None, GAME_ID)
    await create_thread(database, author, title="missed")

    await disconnect_listeners(database)

    assert await receive_titles(socket) == ["missed"]
