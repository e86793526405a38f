from datetime import timedelta

import httpx
import pytest

from homestand.core.jobs import JobScheduler
from homestand.games import jobs
from homestand.games.models import Game
from homestand.league.codes import GameStatus
from tests.league.builders import build_main_game_body, build_schedule_body, build_schedule_row
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.games import TODAY, build_game, insert_games, load_game
from tests.support.waiting import wait_until

TRUNCATED_BODY = b'{"Success": tr'


def build_past_game(game_id, *, age_days):
    date = TODAY - timedelta(days=age_days)
    return build_game(game_id, date=date, status=GameStatus.FINAL, next_read_at=DEFAULT_TIME)


async def insert_two_live_games(database, league):
    games = [build_game(game_id, status=GameStatus.LIVE) for game_id in ("2026-A-1", "2026-A-2")]
    await insert_games(database, *games)
    league.main_games["2026-A-2"] = build_main_game_body(GameSno=2, HomeTotalScore=4)


async def raise_unexpected_error():
    raise RuntimeError("unexpected")


@pytest.mark.parametrize(
    ("job", "expected_game_id"),
    [
        (jobs.read_live_games, "2026-A-1"),
        (jobs.read_due_games, "2026-A-2"),
        (jobs.backfill_past_game, "2026-A-5"),
    ],
)
async def test_each_job_reads_only_its_games(database, league, reader, job, expected_game_id):
    await insert_games(
        database,
        build_game("2026-A-1", status=GameStatus.LIVE, next_read_at=DEFAULT_TIME),
        build_game("2026-A-2", next_read_at=DEFAULT_TIME),
        build_game("2026-A-3", next_read_at=DEFAULT_TIME + timedelta(seconds=1)),
        build_past_game("2026-A-4", age_days=30),
        build_past_game("2026-A-5", age_days=2),
    )

    await job(reader)

    assert league.requested_game_ids == [expected_game_id]


@pytest.mark.parametrize("response", [TRUNCATED_BODY, raise_unexpected_error])
async def test_failure_of_one_game_does_not_stop_another(database, league, reader, response):
    await insert_two_live_games(database, league)
    league.main_games["2026-A-1"] = response

    await jobs.read_live_games(reader)

    assert (await load_game(database, "2026-A-2")).home_score == 4


@pytest.mark.parametrize("response", [TRUNCATED_BODY, raise_unexpected_error])
async def test_backfill_moves_past_a_game_that_fails(database, league, reader, response):
    await insert_games(
        database, build_past_game("2026-A-1", age_days=9), build_past_game("2026-A-2", age_days=8)
    )
    league.main_games["2026-A-2"] = response

    await jobs.backfill_past_game(reader)
    await jobs.backfill_past_game(reader)

    assert league.requested_game_ids == ["2026-A-2", "2026-A-1"]


async def test_game_whose_last_read_failed_is_read_after_the_others(database, league, reader):
    await insert_two_live_games(database, league)
    await jobs.read_live_games(reader)
    league.requested_game_ids.clear()

    await jobs.read_live_games(reader)

    assert league.requested_game_ids == ["2026-A-2", "2026-A-1"]


@pytest.mark.parametrize(
    ("season", "stats_status_code", "expected_read_count"),
    [(2026, 503, 2), (2026, 404, 1), (2019, 503, 1)],
    ids=["outage", "unknown game", "untracked season"],
)
async def test_backfill_is_repeated_only_after_an_outage_of_the_stats_site(
    database, clock, league, reader, season, stats_status_code, expected_read_count
):
    game_id = f"{season}-A-1"
    await insert_games(database, build_past_game(game_id, age_days=0))
    league.main_games[game_id] = build_main_game_body(Year=str(season), GameStatus=3)
    league.stats_games[game_id] = httpx.Response(stats_status_code)
    clock.advance(days=8)
    await jobs.backfill_past_game(reader)
    clock.advance(hours=6)

    await jobs.backfill_past_game(reader)

    assert len(league.requested_game_ids) == expected_read_count


async def test_backfill_pauses_while_the_site_is_failing(database, league, reader):
    live_game = build_game("2026-A-1", status=GameStatus.LIVE)
    await insert_games(database, live_game, build_past_game("2026-A-2", age_days=8))
    league.main_games["2026-A-1"] = TRUNCATED_BODY
    await jobs.read_live_games(reader)

    await jobs.backfill_past_game(reader)

    assert league.requested_game_ids == ["2026-A-1"]


async def test_schedule_jobs_import_last_this_and_next_year(database, league, reader):
    for year in range(2024, 2029):
        league.schedules[year, "A"] = build_schedule_body(build_schedule_row(Year=str(year)))

    await jobs.import_current_schedule(reader)
    await jobs.import_adjacent_schedules(reader)

    assert {game.season for game in await select_rows(database, Game)} == {2025, 2026, 2027}


async def test_unreadable_season_does_not_stop_the_next(database, league, reader):
    league.schedules[2025, "A"] = TRUNCATED_BODY
    league.schedules[2027, "A"] = build_schedule_body(build_schedule_row(Year="2027"))

    await jobs.import_adjacent_schedules(reader)

    assert [game.id for game in await select_rows(database, Game)] == ["2027-A-1"]


async def test_scheduled_jobs_find_a_live_game_from_an_empty_database(
    database, clock, league, league_settings, reader
):
    league.schedules[2026, "A"] = build_schedule_body(build_schedule_row())
    league.main_games["2026-A-1"] = build_main_game_body()
    scheduler = JobScheduler(database, clock)
    jobs.schedule_game_jobs(scheduler, reader, league_settings)

    async def has_live_game():
        return [game.status for game in await select_rows(database, Game)] == ["live"]

    async with scheduler.run_in_background():
        await wait_until(has_live_game)
