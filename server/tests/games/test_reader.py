import asyncio
from dataclasses import replace

import httpx
import pytest

from homestand.games.models import Game, StoredReport
from homestand.league.codes import GameStatus
from homestand.league.errors import LeagueParseError
from tests.league.builders import (
    build_home_run_row,
    build_log,
    build_main_game_body,
    build_pitch_row,
    build_schedule_body,
    build_schedule_row,
    build_stats_game_body,
    build_trackman,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.games import create_game, load_game

GAME_ID = "2026-A-1"
FIRST_PITCH = build_log(build_pitch_row())
HOME_RUN = build_log(build_pitch_row(), build_home_run_row(VisitingScore=1))


@pytest.fixture(autouse=True)
async def game(database, league):
    league.main_games[GAME_ID] = build_main_game_body(log=FIRST_PITCH)
    return await create_game(database, GAME_ID, status=GameStatus.LIVE)


async def test_season_covers_the_regular_season_and_the_postseason_only(database, league, reader):
    for kind in "AECDG":
        league.schedules[2026, kind] = build_schedule_body(build_schedule_row(KindCode=kind))

    await reader.import_season(2026)

    assert {game.kind for game in await select_rows(database, Game)} == {"A", "E", "C"}


async def test_schedule_with_an_unknown_layout_changes_no_game(database, league, reader):
    league.schedules[2026, "A"] = build_schedule_body(
        build_schedule_row(GameResult="0"), build_schedule_row(GameSno="second")
    )

    with pytest.raises(LeagueParseError):
        await reader.import_season(2026)

    assert (await load_game(database, GAME_ID)).status is GameStatus.LIVE


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(503),
        httpx.Response(403),
        b'{"Success": false}',
        build_main_game_body()[:200],
        build_main_game_body(GameStatus=99),
    ],
    ids=["down", "blocked", "no_data", "truncated", "unknown_status"],
)
async def test_failed_read_keeps_the_game_and_its_read_time(
    database, clock, league, reader, response
):
    league.main_games[GAME_ID] = build_main_game_body(log=HOME_RUN)
    await reader.read_game(GAME_ID)
    league.main_games[GAME_ID] = response
    clock.advance(seconds=15)

    await reader.read_game(GAME_ID)

    game = await load_game(database, GAME_ID)
    assert (game.status, game.away_score, game.read_at) == ("live", 1, DEFAULT_TIME)


async def test_stats_site_adds_tracking(database, league, reader):
    tracked_log = build_log(build_pitch_row(Trackman=build_trackman(speed=150)))
    league.stats_games[GAME_ID] = build_stats_game_body(log=tracked_log)

    await reader.read_game(GAME_ID)

    [stored] = await select_rows(database, StoredReport)
    assert [tracking.speed_kmh for tracking in stored.tracking.values()] == [150]


async def test_log_that_is_further_along_wins_during_play(database, league, reader):
    league.stats_games[GAME_ID] = build_stats_game_body(log=HOME_RUN)

    await reader.read_game(GAME_ID)

    assert (await load_game(database, GAME_ID)).away_score == 1


async def test_main_site_wins_once_its_final_agrees_with_its_log(database, league, reader):
    league.main_games[GAME_ID] = build_main_game_body(log=FIRST_PITCH, GameStatus=3)
    league.stats_games[GAME_ID] = build_stats_game_body(log=HOME_RUN)

    await reader.read_game(GAME_ID)

    assert (await load_game(database, GAME_ID)).away_score == 0


async def test_stats_site_failure_does_not_take_back_its_plays(database, league, reader):
    league.stats_games[GAME_ID] = build_stats_game_body(log=HOME_RUN)
    await reader.read_game(GAME_ID)
    league.stats_games[GAME_ID] = httpx.Response(503)

    await reader.read_game(GAME_ID)

    assert (await load_game(database, GAME_ID)).away_score == 1


async def test_live_update_does_not_wait_for_a_slow_stats_site(database, league, reader):
    league.main_games[GAME_ID] = build_main_game_body(log=HOME_RUN)
    league.stats_games[GAME_ID] = asyncio.Event().wait

    await replace(reader, live_stats_timeout_seconds=0).read_game(GAME_ID)

    assert (await load_game(database, GAME_ID)).away_score == 1


async def test_stats_site_is_optional(database, league, reader):
    league.main_games[GAME_ID] = build_main_game_body(log=HOME_RUN)

    await replace(reader, stats_site=None).read_game(GAME_ID)

    assert (await load_game(database, GAME_ID)).away_score == 1
