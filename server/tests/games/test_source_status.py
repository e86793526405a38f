import httpx
import pytest

from homestand.games.jobs import import_adjacent_schedules
from homestand.league.clients.request_queue import Priority
from homestand.league.codes import GameStatus
from tests.league.builders import build_main_game_body
from tests.support.games import TOMORROW, create_game
from tests.support.waiting import wait_until

GAME_ID = "2026-A-1"
GAME_PATH = f"/games/{GAME_ID}"
FIRST_READ_TIME = "2026-09-12T11:30:00+00:00"


@pytest.fixture(autouse=True)
async def first_read(database, league, reader):
    await create_game(database, GAME_ID)
    league.main_games[GAME_ID] = build_main_game_body()
    await reader.read_game(GAME_ID)


async def fetch_source_headers(client, path=GAME_PATH):
    headers = (await client.get(path)).raise_for_status().headers
    return headers["League-State"], headers.get("League-Read-At")


async def test_successful_read_is_ok(guest_client):
    assert await fetch_source_headers(guest_client) == ("ok", FIRST_READ_TIME)


async def test_unchanged_read_advances_the_time_on_a_304(clock, reader, guest_client):
    headers = {"If-None-Match": (await guest_client.get(GAME_PATH)).headers["ETag"]}
    clock.advance(seconds=15)

    await reader.read_game(GAME_ID)

    async def has_new_read_time():
        response = await guest_client.get(GAME_PATH, headers=headers)
        assert response.status_code == 304
        return response.headers["League-Read-At"] == "2026-09-12T11:30:15+00:00"

    await wait_until(has_new_read_time)


@pytest.mark.parametrize(
    ("response", "expected_state"),
    [(httpx.Response(503), "stale"), (httpx.Response(404, text="NOT FOUND"), "blocked")],
)
async def test_last_snapshot_is_served_with_the_failure_state(
    clock, league, reader, guest_client, response, expected_state
):
    league.main_games[GAME_ID] = response
    clock.advance(seconds=15)

    await reader.read_game(GAME_ID)

    assert await fetch_source_headers(guest_client) == (expected_state, FIRST_READ_TIME)
    assert (await guest_client.get("/health")).json()["source"]["state"] == expected_state


async def test_successful_read_ends_the_stale_state(league, reader, guest_client):
    body = league.main_games.pop(GAME_ID)
    await reader.read_game(GAME_ID)
    league.main_games[GAME_ID] = body

    await reader.read_game(GAME_ID)

    assert await fetch_source_headers(guest_client) == ("ok", FIRST_READ_TIME)


async def test_live_game_becomes_stale_if_the_worker_stops(clock, guest_client):
    clock.advance(seconds=61)

    assert await fetch_source_headers(guest_client) == ("stale", FIRST_READ_TIME)


async def test_failing_live_game_is_not_hidden_by_a_readable_one(database, reader, guest_client):
    await create_game(database, "2026-A-2", status=GameStatus.LIVE)

    await reader.read_game("2026-A-2")
    await reader.read_game(GAME_ID)

    paths = [GAME_PATH, "/games/2026-A-2", "/games/today"]
    states = [(await fetch_source_headers(guest_client, path))[0] for path in paths]
    assert states == ["ok", "stale", "stale"]


async def test_failed_backfill_does_not_make_today_stale(database, reader, guest_client):
    await create_game(database, "2019-A-1", status=GameStatus.FINAL)

    await reader.read_game("2019-A-1", Priority.BACKGROUND)

    assert await fetch_source_headers(guest_client, "/games/today") == ("ok", FIRST_READ_TIME)


async def test_failed_read_of_next_season_does_not_make_today_stale(league, reader, guest_client):
    league.schedules[2027, "A"] = httpx.Response(503)

    await import_adjacent_schedules(reader)

    assert await fetch_source_headers(guest_client, "/games/today") == ("ok", FIRST_READ_TIME)


async def test_upcoming_game_without_a_report_does_not_make_today_stale(
    database, reader, guest_client
):
    await create_game(database, "2026-A-2", date=TOMORROW)

    await reader.read_game("2026-A-2", Priority.NORMAL)

    assert await fetch_source_headers(guest_client, "/games/today") == ("ok", FIRST_READ_TIME)
