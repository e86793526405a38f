from datetime import datetime, timedelta

import pytest

from homestand.chat.rooms import build_room_schedule
from homestand.league.codes import GameStatus
from tests.support.chat import create_thread, emit_message, get_error_code
from tests.support.games import (
    GAME_ID,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    build_game,
    create_game,
    get_start_time,
    update_game,
)

START_TIME = get_start_time(TODAY)
SECOND = timedelta(seconds=1)
HOUR = timedelta(hours=1)


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [(START_TIME - 2 * HOUR - SECOND, "upcoming"), (START_TIME - 2 * HOUR, "open")],
)
def test_room_opens_two_hours_before_the_start(now, expected_status):
    assert build_room_schedule(build_game(), now=now).status == expected_status


@pytest.mark.parametrize(
    ("elapsed", "expected_status"), [(3 * HOUR - SECOND, "open"), (3 * HOUR, "closed")]
)
def test_room_closes_three_hours_after_the_final(elapsed, expected_status):
    game = build_game(status=GameStatus.FINAL)

    assert build_room_schedule(game, now=game.ended_at + elapsed).status == expected_status


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (START_TIME + 3 * HOUR - SECOND, "open"),
        (START_TIME + 3 * HOUR, "upcoming"),
        (get_start_time(TOMORROW) - 2 * HOUR, "open"),
    ],
)
def test_postponed_room_closes_after_three_hours_and_reopens(now, expected_status):
    game = build_game(date=TOMORROW, earlier_dates=(build_earlier_date(TODAY),))

    assert build_room_schedule(game, now=now).status == expected_status


def test_room_of_a_game_called_off_in_the_morning_never_opens():
    game = build_game(status=GameStatus.POSTPONED, ended_at=START_TIME - 9 * HOUR)

    assert build_room_schedule(game, now=game.ended_at).status == "closed"


async def test_schedule_route_names_the_opening_time(database, guest_client):
    await create_game(database, date=TOMORROW)

    schedule = (await guest_client.get(f"/chat/games/{GAME_ID}/schedule")).json()

    assert datetime.fromisoformat(schedule["opens_at"]) == get_start_time(TOMORROW) - 2 * HOUR


@pytest.mark.parametrize(
    ("game_values", "expected_code"),
    [
        ({"date": TOMORROW}, "room_not_open"),
        ({"status": GameStatus.LIVE}, None),
        ({"date": YESTERDAY, "status": GameStatus.FINAL}, "room_closed"),
    ],
)
async def test_room_and_thread_accept_messages_only_while_open(
    database, author, author_socket, game_values, expected_code
):
    await create_game(database, **game_values)
    thread = await create_thread(database, author)

    for room_id in (GAME_ID, thread.id):
        assert get_error_code(await emit_message(author_socket, room_id=room_id)) == expected_code


async def test_closing_reaches_the_room_and_its_threads(app, database, clock, join_room, author):
    await create_game(database, status=GameStatus.LIVE)
    room_ids = [GAME_ID, str((await create_thread(database, author)).id)]
    sockets = [await join_room(None, room_id) for room_id in room_ids]
    await update_game(database, status=GameStatus.FINAL, ended_at=clock.now())
    clock.advance(hours=3)

    await app.state.chat_gateway.closing_monitor.announce_closed_rooms()

    assert [
        (await socket.receive_event("room:closed"))["room_id"] for socket in sockets
    ] == room_ids


async def test_closing_is_announced_for_a_room_that_will_reopen(app, database, clock, join_room):
    await create_game(database, date=TOMORROW, earlier_dates=(build_earlier_date(TODAY),))
    socket = await join_room(None, GAME_ID)
    clock.set_time(START_TIME + 3 * HOUR)

    await app.state.chat_gateway.closing_monitor.announce_closed_rooms()

    assert await socket.receive_event("room:closed") == {"room_id": GAME_ID}


async def test_socket_that_joined_before_the_opening_is_told_of_the_closing_once(
    app, database, clock, join_room
):
    game = await create_game(database, date=TOMORROW, status=GameStatus.FINAL)
    socket = await join_room(None, GAME_ID)

    for now in (clock.now(), game.start_time, game.ended_at + 3 * HOUR, game.ended_at + 4 * HOUR):
        clock.set_time(now)
        await app.state.chat_gateway.closing_monitor.announce_closed_rooms()
    # The acknowledgement follows every earlier event.
    await socket.emit_event("room:leave", {"room_id": GAME_ID})

    assert socket.events["room:closed"].qsize() == 1
