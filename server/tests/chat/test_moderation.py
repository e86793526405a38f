from datetime import timedelta

from homestand.moderation.content import ContentState
from tests.support.chat import create_block, create_message, create_thread, get_texts
from tests.support.clock import DEFAULT_TIME
from tests.support.games import GAME_ID, create_game
from tests.support.moderation import build_target, decide_first_item, fetch_queue, post_report
from tests.support.users import create_user


async def test_three_reports_remove_a_message_from_open_sockets(
    database, create_client, author, author_socket, reader_socket
):
    message = await create_message(database, author)

    for _ in range(3):
        await post_report(create_client(await create_user(database)), message)

    reader_event = await reader_socket.receive_event("message:state")
    assert (reader_event["messages"], reader_event["removed_ids"]) == ([], [str(message.id)])
    assert (await author_socket.receive_event("message:state"))["messages"][0]["state"] == "hidden"


async def test_approval_delivers_a_held_message_except_to_blockers(
    database, moderator_client, join_room, author, reader, reader_socket
):
    guest_socket = await join_room(None)
    await create_block(database, reader, author)
    await create_message(database, author, text="held", state=ContentState.HELD)

    await decide_first_item(moderator_client, "approve", "held")

    assert get_texts((await guest_socket.receive_event("message:state"))["messages"]) == ["held"]
    assert (await reader_socket.receive_event("message:state"))["messages"] == []


async def test_held_queue_names_where_each_item_is(database, moderator_client, author):
    await create_game(database)
    await create_message(database, author, text="1", state=ContentState.HELD)
    await create_message(database, author, text="2", state=ContentState.HELD, room_id=GAME_ID)
    await create_thread(database, author, title="3", state=ContentState.HELD)

    items = await fetch_queue(moderator_client, "held")

    locations = {item["text"]: item["location"] for item in items}
    assert locations == {"1": "lounge", "2": "game_room", "3": "thread_title"}


async def test_moderator_hides_a_reported_thread(
    database, create_client, guest_client, moderator_client, author, reader
):
    await create_game(database)
    await post_report(create_client(reader), await create_thread(database, author))

    await decide_first_item(moderator_client, "hide")

    assert (await guest_client.get(f"/chat/games/{GAME_ID}/threads")).json() == []


async def test_context_has_the_neighbors_in_the_same_room(database, moderator_client, author):
    minute = timedelta(minutes=1)
    await create_message(database, author, text="before", created_at=DEFAULT_TIME - minute)
    message = await create_message(database, author, text="target")
    await create_message(database, author, text="after", created_at=DEFAULT_TIME + minute)
    await create_message(database, author, text="other room", room_id=GAME_ID)

    response = await moderator_client.get("/moderation/context", params=build_target(message))

    assert get_texts(response.json()) == ["before", "target", "after"]
