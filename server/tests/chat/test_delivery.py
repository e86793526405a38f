from datetime import timedelta

from sqlalchemy import text

from homestand.chat.delivery import MAX_BATCH_SIZE
from homestand.chat.members import MAX_ROOMS_PER_SOCKET
from homestand.chat.models import LOUNGE_ROOM_ID, Message
from homestand.moderation.content import ContentState
from tests.support.chat import (
    build_message,
    create_block,
    create_message,
    create_thread,
    emit_message,
    get_error_code,
    get_texts,
    receive_texts,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.database import disconnect_listeners, insert_rows, record_statements
from tests.support.games import GAME_ID, create_game
from tests.support.swap import HELD_TEXT
from tests.support.waiting import wait_until


async def enqueue_together(app, database, messages):
    """Queue `messages` as if they had all been notified during one emit."""
    for index, message in enumerate(messages):
        message.created_at += timedelta(seconds=index)
    await insert_rows(database, *messages)
    for message in messages:
        await app.state.chat_gateway.delivery_queue.enqueue_new_message(str(message.id))


async def test_guest_receives_messages_in_order(clock, join_room, author_socket):
    guest_socket = await join_room(None)

    for message_text in ("1", "2", "3"):
        clock.advance(seconds=1)
        await emit_message(author_socket, message_text)

    assert await receive_texts(guest_socket, 3) == ["1", "2", "3"]


async def test_message_reaches_another_api_instance(second_server_url, join_room, author_socket):
    socket = await join_room(None, url=second_server_url)

    await emit_message(author_socket, "全壘打")

    assert await receive_texts(socket) == ["全壘打"]


async def test_blocker_on_another_api_instance_does_not_receive_the_message(
    database, second_server_url, join_room, author, reader, author_socket
):
    blocker_socket = await join_room(reader, url=second_server_url)
    await create_block(database, reader, author)

    await emit_message(author_socket, "blocked")
    await emit_message(blocker_socket, "sentinel")

    assert await receive_texts(blocker_socket) == ["sentinel"]


async def test_held_message_reaches_only_its_author(clock, author_socket, reader_socket):
    await emit_message(author_socket, HELD_TEXT)
    clock.advance(seconds=1)
    await emit_message(author_socket, "sentinel")

    assert await receive_texts(author_socket, 2) == [HELD_TEXT, "sentinel"]
    assert await receive_texts(reader_socket) == ["sentinel"]


async def test_socket_receives_nothing_from_a_room_that_it_left(database, join_room, author_socket):
    await create_game(database)
    socket = await join_room(None, GAME_ID)
    await socket.emit_event("room:join", {"room_id": LOUNGE_ROOM_ID})
    await socket.emit_event("room:leave", {"room_id": LOUNGE_ROOM_ID})

    await emit_message(author_socket, "lounge")
    await emit_message(author_socket, "sentinel", room_id=GAME_ID)

    assert await receive_texts(socket) == ["sentinel"]


async def test_one_batch_is_filtered_for_each_viewer(
    app, database, join_room, author, reader, author_socket, reader_socket
):
    guest_socket = await join_room(None)
    await create_block(database, reader, author)
    messages = [
        build_message(author, text="author"),
        build_message(author, text="held", state=ContentState.HELD),
        build_message(reader, text="reader"),
    ]

    await enqueue_together(app, database, messages)

    assert await receive_texts(author_socket) == ["author", "held", "reader"]
    assert await receive_texts(guest_socket) == ["author", "reader"]
    assert await receive_texts(reader_socket) == ["reader"]


async def test_backlog_is_delivered_in_full_batches(app, database, author, reader_socket):
    messages = [build_message(author) for _ in range(MAX_BATCH_SIZE + 1)]

    await enqueue_together(app, database, messages)

    assert [len(await receive_texts(reader_socket)) for _ in range(2)] == [MAX_BATCH_SIZE, 1]


async def test_batch_takes_three_queries_for_any_number_of_sockets(
    app, database, join_room, author, reader
):
    sockets = [await join_room(reader) for _ in range(5)]

    with record_statements() as statements:
        await enqueue_together(app, database, [build_message(author) for _ in range(5)])
        for socket in sockets:
            await receive_texts(socket, 5)

    assert sum(statement.startswith("SELECT") for statement in statements) == 3


async def test_batch_is_retried_after_a_database_error(
    app, database, caplog, author, reader_socket
):
    async def has_failed():
        return "Chat delivery failed" in caplog.text

    async def rename_table(old_name, new_name):
        async with database.engine.begin() as connection:
            await connection.execute(text(f"ALTER TABLE {old_name} RENAME TO {new_name}"))

    await rename_table("blocks", "unavailable")
    try:
        await enqueue_together(app, database, [build_message(author, text="delayed")])
        await wait_until(has_failed)
    finally:
        await rename_table("unavailable", "blocks")

    assert await receive_texts(reader_socket) == ["delayed"]


async def test_listener_reconnect_delivers_a_missed_message(database, author, reader_socket):
    await create_message(database, author, text="missed")

    await disconnect_listeners(database)

    assert get_texts((await reader_socket.receive_event("message:state"))["messages"]) == ["missed"]


async def test_listener_reconnect_delivers_a_missed_hide(database, author, reader_socket):
    message = await create_message(database, author, updated_at=DEFAULT_TIME.replace(year=2000))
    async with database.begin() as session:
        (await session.get_one(Message, message.id)).state = ContentState.HIDDEN

    await disconnect_listeners(database)

    event = await reader_socket.receive_event("message:state")
    assert (event["messages"], event["removed_ids"]) == ([], [str(message.id)])


async def test_socket_joins_a_bounded_number_of_rooms(database, connect_socket, author):
    await create_game(database)
    threads = [await create_thread(database, author) for _ in range(MAX_ROOMS_PER_SOCKET + 1)]
    socket = await connect_socket(None)

    codes = [
        get_error_code(await socket.emit_event("room:join", {"room_id": str(thread.id)}))
        for thread in threads
    ]

    assert codes == [None] * MAX_ROOMS_PER_SOCKET + ["invalid_request"]


async def test_disconnect_removes_the_socket_from_its_rooms(app, reader_socket):
    async def has_no_rooms():
        return app.state.chat_gateway.members.get_room_ids() == set()

    assert not await has_no_rooms()
    await reader_socket.disconnect()

    await wait_until(has_no_rooms)
