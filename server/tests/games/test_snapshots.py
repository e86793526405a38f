import pytest
from sqlalchemy import event

from homestand.league.codes import GameStatus, Half
from tests.support.database import disconnect_listeners
from tests.support.game_reports import (
    apply_reports,
    apply_schedule,
    build_event,
    build_home_run,
    build_report,
    build_schedule_game,
)
from tests.support.games import GAME_ID, TODAY, TOMORROW, create_game, update_game
from tests.support.waiting import wait_until

GAME_PATH = f"/games/{GAME_ID}"


@pytest.fixture(autouse=True)
async def game(database):
    return await create_game(database, status=GameStatus.LIVE)


@pytest.fixture
async def socket(connect_socket):
    return await connect_socket(None)


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
async def test_body_is_compressed_if_the_client_accepts_gzip(guest_client, accepted, expected):
    response = await guest_client.get(GAME_PATH, headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()["id"]) == (expected, GAME_ID)


async def test_current_etag_gets_304(guest_client):
    etag = (await guest_client.get(GAME_PATH)).headers["ETag"]

    response = await guest_client.get(GAME_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_cached_game_is_served_without_a_query(app, fetch_json):
    await fetch_json(GAME_PATH)
    checkouts = []
    pool = app.state.runtime.database.engine.pool
    event.listen(pool, "checkout", lambda *arguments: checkouts.append(arguments))

    await fetch_json(GAME_PATH)

    assert checkouts == []


async def test_snapshots_are_current_when_game_updated_arrives(database, fetch_json, socket):
    paths = [GAME_PATH, "/games/today", "/seasons/2026/schedule"]
    for path in paths:
        await fetch_json(path)

    await apply_reports(database, build_report(build_home_run()))

    assert await socket.receive_event("game:updated") == {"game_id": GAME_ID}
    game, today, schedule = [await fetch_json(path) for path in paths]
    assert [item["away_score"] for item in (game, *today["games"], *schedule["entries"])] == [1] * 3


async def test_status_change_from_the_schedule_emits_game_updated(database, socket):
    await apply_schedule(database, build_schedule_game(status=GameStatus.POSTPONED))

    assert await socket.receive_event("game:updated") == {"game_id": GAME_ID}


async def test_backfill_emits_no_event(database, socket):
    past_game = {"game_id": "2026-A-1", "date": TODAY.replace(month=4), "status": GameStatus.FINAL}
    await create_game(database, **past_game)

    await apply_reports(
        database, build_report(build_event(), **past_game), build_report(build_event())
    )

    assert await socket.receive_event("game:updated") == {"game_id": GAME_ID}


async def test_final_updates_the_records_in_other_games(database, fetch_json, socket):
    await create_game(database, "2026-A-302", date=TOMORROW)
    await fetch_json("/games/2026-A-302")

    await apply_reports(
        database, build_report(build_home_run(Half.BOTTOM), status=GameStatus.FINAL)
    )

    await socket.receive_event("game:updated")
    assert (await fetch_json("/games/2026-A-302"))["home_record"]["wins"] == 1


async def test_missed_notification_is_recovered_on_reconnect(database, fetch_json):
    await fetch_json(GAME_PATH)
    await update_game(database, home_score=7)

    await disconnect_listeners(database)

    async def has_new_score():
        return (await fetch_json(GAME_PATH))["home_score"] == 7

    await wait_until(has_new_score)
