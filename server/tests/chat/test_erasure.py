from homestand.chat.models import Message, Thread
from tests.support.chat import create_message, create_thread, fetch_history, get_texts
from tests.support.database import select_rows
from tests.support.games import create_game


async def test_deletion_erases_the_stored_text(database, create_client, author):
    await create_game(database)
    await create_thread(database, author)
    await create_message(database, author)

    await create_client(author).delete("/me")

    assert [row.text for row in await select_rows(database, Message)] == [None]
    assert [row.title for row in await select_rows(database, Thread)] == [None]


async def test_history_keeps_the_message_without_author_or_text(
    database, create_client, guest_client, author
):
    await create_message(database, author)

    await create_client(author).delete("/me")

    [message] = (await fetch_history(guest_client))["items"]
    assert (message["author"], message["text"]) == (None, None)


async def test_deletion_reaches_open_sockets(database, create_client, author, reader_socket):
    await create_message(database, author)

    await create_client(author).delete("/me")

    event = await reader_socket.receive_event("message:state")
    assert event["deleted_author_ids"] == [str(author.id)]


async def test_replies_outlive_the_author_of_their_thread(
    database, create_client, guest_client, author, reader
):
    await create_game(database)
    thread = await create_thread(database, author)
    await create_message(database, reader, room_id=str(thread.id), text="reply")

    await create_client(author).delete("/me")

    assert get_texts((await fetch_history(guest_client, thread.id))["items"]) == ["reply"]


async def test_deletion_of_an_author_with_only_a_thread_reaches_open_sockets(
    database, create_client, author, reader_socket
):
    await create_game(database)
    await create_thread(database, author)

    await create_client(author).delete("/me")

    event = await reader_socket.receive_event("message:state")
    assert event["deleted_author_ids"] == [str(author.id)]
