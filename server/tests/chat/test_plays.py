from datetime import datetime, timedelta

from homestand.league.codes import GameStatus, Half
from tests.support.clock import DEFAULT_TIME
from tests.support.database import record_statements
from tests.support.game_reports import (
    apply_reports,
    apply_schedule,
    build_event,
    build_home_run,
    build_report,
    build_schedule_game,
)
from tests.support.games import GAME_ID, create_game

LATER_TIME = DEFAULT_TIME + timedelta(minutes=5)


async def fetch_plays(client):
    """Return each play as (away score, home score, time)."""
    response = await client.get(f"/chat/games/{GAME_ID}/plays")
    return [
        (play["away_score"], play["home_score"], datetime.fromisoformat(play["created_at"]))
        for play in response.raise_for_status().json()
    ]


async def create_game_with_home_run(database):
    await create_game(database)
    await apply_reports(database, build_report(build_home_run()))


async def test_each_scoring_play_has_the_time_of_its_first_read(database, guest_client):
    await create_game_with_home_run(database)
    report = build_report(build_home_run(), build_event(), build_home_run(Half.BOTTOM))

    await apply_reports(database, report, now=LATER_TIME)

    assert await fetch_plays(guest_client) == [(1, 0, DEFAULT_TIME), (1, 1, LATER_TIME)]


async def test_revised_play_keeps_its_time(database, guest_client):
    await create_game_with_home_run(database)

    await apply_reports(database, build_report(build_home_run(runs_scored=2)), now=LATER_TIME)

    assert await fetch_plays(guest_client) == [(2, 0, DEFAULT_TIME)]


async def test_overturned_play_is_removed(database, guest_client):
    await create_game_with_home_run(database)

    await apply_reports(database, build_report(build_event()), now=LATER_TIME)

    assert await fetch_plays(guest_client) == []


async def test_schedule_change_keeps_the_plays(database, guest_client):
    await create_game_with_home_run(database)

    await apply_schedule(database, build_schedule_game(status=GameStatus.SUSPENDED, away_score=1))

    assert len(await fetch_plays(guest_client)) == 1


async def test_backfill_adds_no_play(database, guest_client):
    await create_game(database, status=GameStatus.FINAL, away_score=1)

    await apply_reports(database, build_report(build_home_run(), status=GameStatus.FINAL))

    assert await fetch_plays(guest_client) == []


async def test_repeated_request_runs_no_query(database, guest_client):
    await create_game(database)
    await fetch_plays(guest_client)

    with record_statements() as statements:
        await fetch_plays(guest_client)

    assert statements == []


async def test_new_play_is_served_once_its_update_is_announced(
    database, guest_client, connect_socket
):
    await create_game(database)
    socket = await connect_socket(None)
    await fetch_plays(guest_client)

    await apply_reports(database, build_report(build_home_run()))
    await socket.receive_event("game:updated")

    assert await fetch_plays(guest_client) == [(1, 0, DEFAULT_TIME)]
