from dataclasses import replace
from datetime import timedelta

import pytest

from homestand.games.models import StoredReport
from homestand.games.report_import import import_report
from homestand.league.codes import GameStatus, Half
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.game_reports import (
    TRACKING,
    apply_reports,
    build_event,
    build_home_run,
    build_report,
)
from tests.support.games import TODAY, get_start_time, load_game

A_MINUTE_LATER = DEFAULT_TIME + timedelta(minutes=1)

pytestmark = pytest.mark.usefixtures("game")


async def collect_update(database, report):
    async with database.begin() as session:
        return await import_report(session, report=report, now=A_MINUTE_LATER)


async def load_stored_report(database):
    [stored] = await select_rows(database, StoredReport)
    return stored


async def test_update_holds_the_previous_and_the_new_state(database):
    await apply_reports(database, build_report(build_event()))

    update = await collect_update(database, build_report(build_event(), build_home_run()))

    assert (update.previous.away_score, len(update.previous_events)) == (0, 1)
    assert (update.game.away_score, len(update.events)) == (1, 2)


async def test_unchanged_report_is_not_an_update(database):
    report = build_report(build_event(tracking=TRACKING))
    await apply_reports(database, report)

    assert await collect_update(database, report) is None


async def test_unchanged_report_advances_only_the_read_time(database):
    await apply_reports(database, build_report(build_event()))

    await apply_reports(database, build_report(build_event()), now=A_MINUTE_LATER)

    game = await load_game(database)
    assert (game.updated_at, game.read_at) == (DEFAULT_TIME, A_MINUTE_LATER)


async def test_last_out_of_the_ninth_does_not_make_a_game_final(database):
    last_out = build_event(inning=9, half=Half.BOTTOM, outs=3)

    await apply_reports(database, build_report(build_home_run(), last_out))

    assert (await load_game(database)).status is GameStatus.LIVE


async def test_delay_is_not_the_end_of_a_game(database):
    await apply_reports(database, build_report(build_event(), is_delayed=True))

    game = await load_game(database)
    assert (game.status, game.is_delayed, game.ended_at) == ("live", True, None)


@pytest.mark.parametrize("status", [GameStatus.LIVE, GameStatus.FINAL])
async def test_score_can_go_down(database, status):
    await apply_reports(
        database,
        build_report(build_home_run(), status=status),
        build_report(build_event(), status=status),
    )

    game = await load_game(database)
    assert (game.away_score, game.last_scoring_play) == (0, None)


async def test_correction_keeps_the_observed_end_time(database):
    await apply_reports(database, build_report(build_event(), status=GameStatus.FINAL))

    await collect_update(database, build_report(build_home_run(), status=GameStatus.FINAL))

    assert (await load_game(database)).ended_at == DEFAULT_TIME


async def test_leagues_end_time_replaces_the_observed_one(database):
    end_time = DEFAULT_TIME - timedelta(minutes=4)

    await apply_reports(
        database,
        build_report(status=GameStatus.FINAL),
        build_report(status=GameStatus.FINAL, end_time=end_time),
    )

    assert (await load_game(database)).ended_at == end_time


async def test_end_observed_days_late_is_dated_on_the_night_of_the_game(database):
    report = build_report(status=GameStatus.FINAL)

    await apply_reports(database, report, now=DEFAULT_TIME + timedelta(days=3))

    assert (await load_game(database)).ended_at == get_start_time(TODAY) + timedelta(hours=6)


async def test_suspended_game_returns_to_live(database):
    await apply_reports(
        database,
        build_report(build_event(), status=GameStatus.SUSPENDED),
        build_report(build_event(), status=GameStatus.LIVE),
    )

    game = await load_game(database)
    assert (game.status, game.ended_at) == ("live", None)


async def test_empty_log_does_not_replace_the_stored_log(database):
    await apply_reports(database, build_report(build_event()), build_report())

    assert len((await load_stored_report(database)).report.events) == 1


async def test_postponement_discards_the_void_log_and_its_tracking(database):
    await apply_reports(
        database,
        build_report(build_event(tracking=TRACKING)),
        build_report(status=GameStatus.POSTPONED),
    )

    stored = await load_stored_report(database)
    assert (stored.report.events, stored.tracking) == ((), {})


async def test_report_without_tracking_keeps_the_stored_tracking(database):
    await apply_reports(
        database,
        build_report(build_event(tracking=TRACKING)),
        build_report(build_event(), status=GameStatus.FINAL),
    )

    assert list((await load_stored_report(database)).tracking.values()) == [TRACKING]


async def test_reviewed_tracking_replaces_live_values(database):
    reviewed = replace(TRACKING, speed_kmh=149.9)

    await apply_reports(
        database,
        build_report(build_event(tracking=TRACKING)),
        build_report(build_event(tracking=reviewed), status=GameStatus.FINAL),
    )

    assert list((await load_stored_report(database)).tracking.values()) == [reviewed]
