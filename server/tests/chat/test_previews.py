from datetime import timedelta

from homestand.chat.previews import MAX_MESSAGE_COUNT
from homestand.league.codes import GameStatus
from homestand.moderation.content import ContentState
from tests.support.chat import build_message, create_block, create_message
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows, record_statements
from tests.support.games import (
    GAME_ID,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    build_game,
    create_game,
    insert_games,
)
from tests.support.users import create_user


async def fetch_rooms(client):
    return (await client.get("/chat/games")).raise_for_status().json()


async def test_list_has_open_and_upcoming_rooms_but_no_closed_one(database, guest_client):
    await insert_games(
        database,
        build_game("2026-A-1", date=TOMORROW),
        build_game("2026-A-2", status=GameStatus.LIVE),
        build_game("2026-A-3", date=YESTERDAY, status=GameStatus.FINAL),
    )

    rooms = await fetch_rooms(guest_client)

    assert [(room["game"]["id"], room["schedule"]["status"]) for room in rooms] == [
        ("2026-A-2", "open"),
        ("2026-A-1", "upcoming"),
    ]


async def test_room_stays_listed_after_midnight(database, clock, guest_client):
    game = await create_game(database, status=GameStatus.FINAL)
    clock.set_time(game.ended_at + timedelta(minutes=170))

    assert len(await fetch_rooms(guest_client)) == 1


async def test_rescheduled_game_is_listed_with_the_date_whose_room_is_open(database, guest_client):
    await create_game(database, date=TOMORROW, earlier_dates=(build_earlier_date(TODAY),))

    [room] = await fetch_rooms(guest_client)

    assert (room["game"]["status"], room["schedule"]["status"]) == ("postponed", "open")


async def test_preview_and_count_follow_the_visibility_rule(
    database, create_client, author, reader
):
    await create_game(database)
    blocked_user = await create_user(database)
    await create_block(database, reader, blocked_user)
    messages = [
        build_message(author, text="first"),
        build_message(author, text="last visible"),
        build_message(author, state=ContentState.HELD),
        build_message(author, state=ContentState.HIDDEN),
        build_message(blocked_user),
    ]
    for index, message in enumerate(messages):
        message.room_id = GAME_ID
        message.created_at = DEFAULT_TIME + timedelta(seconds=index)
    await insert_rows(database, *messages)

    [room] = await fetch_rooms(create_client(reader))

    assert room["activity"]["message_count"] == 2
    assert room["activity"]["last_message"]["text"] == "last visible"


async def test_query_count_does_not_depend_on_the_number_of_rooms(
    database, clock, guest_client, author
):
    statement_counts = []
    for game_id in ("2026-A-1", "2026-A-2"):
        await create_game(database, game_id)
        await create_message(database, author, room_id=game_id)
        clock.advance(seconds=1)
        with record_statements() as statements:
            rooms = await fetch_rooms(guest_client)
        statement_counts.append(len(statements))

    assert [room["activity"]["message_count"] for room in rooms] == [1, 1]
    assert statement_counts[0] == statement_counts[1]


async def test_count_of_a_busy_room_stops_at_the_maximum(database, guest_client, author):
    await create_game(database)
    messages = [build_message(author, room_id=GAME_ID) for _ in range(MAX_MESSAGE_COUNT + 1)]
    await insert_rows(database, *messages)
    later_time = DEFAULT_TIME + timedelta(seconds=1)
    await create_message(
        database, author, room_id=GAME_ID, state=ContentState.HELD, created_at=later_time
    )

    [room] = await fetch_rooms(guest_client)

    assert room["activity"]["message_count"] == MAX_MESSAGE_COUNT


async def test_second_viewer_in_the_same_second_runs_no_query(
    database, create_client, guest_client, reader
):
    await create_game(database)
    await fetch_rooms(guest_client)

    with record_statements() as statements:
        await fetch_rooms(create_client(reader))

    assert statements == []


async def test_shared_load_shows_a_held_message_only_to_its_author(
    database, create_client, guest_client, author
):
    await create_game(database)
    await create_message(database, author, room_id=GAME_ID, state=ContentState.HELD)

    rooms = [*await fetch_rooms(create_client(author)), *await fetch_rooms(guest_client)]

    assert [room["activity"]["message_count"] for room in rooms] == [1, 0]
