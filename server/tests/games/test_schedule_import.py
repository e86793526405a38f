from datetime import timedelta

import pytest

from homestand.games.models import Game
from homestand.games.schedule_import import cancel_games, import_schedule
from homestand.league.codes import GameStatus
from homestand.league.types import PlayerRef
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.game_reports import (
    PITCHER,
    apply_reports,
    apply_schedule,
    build_home_run,
    build_report,
    build_schedule_game,
)
from tests.support.games import (
    GAME_ID,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    create_game,
    load_game,
)

AN_HOUR_LATER = DEFAULT_TIME + timedelta(hours=1)


async def collect_updates(database, *schedule):
    async with database.begin() as session:
        return await import_schedule(session, schedule=schedule, now=AN_HOUR_LATER)


async def cancel_game(database):
    async with database.begin() as session:
        await cancel_games(session, game_ids=[GAME_ID], now=DEFAULT_TIME)


async def load_dates(database):
    return [
        (item.date, item.status, item.ended_at) for item in (await load_game(database)).all_dates
    ]


async def test_games_with_one_number_and_different_kinds_are_distinct(database):
    await apply_schedule(database, build_schedule_game("2026-A-1"), build_schedule_game("2026-C-1"))

    assert {game.id for game in await select_rows(database, Game)} == {"2026-A-1", "2026-C-1"}


async def test_first_import_is_not_an_update(database):
    assert await collect_updates(database, build_schedule_game(status=GameStatus.FINAL)) == []


@pytest.mark.parametrize("status", GameStatus)
async def test_unchanged_row_is_not_an_update(database, status):
    row = build_schedule_game(status=status, earlier_dates={YESTERDAY: GameStatus.POSTPONED})
    await apply_schedule(database, row)

    assert await collect_updates(database, row) == []


async def test_status_change_is_an_update_with_the_previous_state(database):
    await create_game(database)

    [update] = await collect_updates(database, build_schedule_game(status=GameStatus.POSTPONED))

    assert (update.previous.status, update.game.status) == ("scheduled", "postponed")


async def test_postponed_game_returns_and_keeps_the_time_of_its_postponement(database):
    await create_game(database)
    await apply_schedule(database, build_schedule_game(status=GameStatus.POSTPONED))

    row = build_schedule_game(date=TOMORROW, earlier_dates={TODAY: GameStatus.POSTPONED})
    await apply_schedule(database, row, now=AN_HOUR_LATER)

    assert await load_dates(database) == [
        (TODAY, "postponed", DEFAULT_TIME),
        (TOMORROW, "scheduled", None),
    ]


async def test_suspended_game_has_not_ended_on_its_resumption_date(database):
    await create_game(database, status=GameStatus.LIVE)

    await apply_schedule(database, build_schedule_game(date=TOMORROW, status=GameStatus.SUSPENDED))

    assert await load_dates(database) == [
        (TODAY, "suspended", DEFAULT_TIME),
        (TOMORROW, "suspended", None),
    ]


async def test_date_revised_in_advance_leaves_no_history(database):
    await create_game(database, date=TOMORROW)
    new_date = TOMORROW + timedelta(days=1)

    await apply_schedule(database, build_schedule_game(date=new_date))

    assert await load_dates(database) == [(new_date, "scheduled", None)]


async def test_row_with_a_superseded_date_is_ignored(database):
    await create_game(database, date=TOMORROW, earlier_dates=(build_earlier_date(TODAY),))

    await apply_schedule(database, build_schedule_game(date=TODAY))

    assert (await load_game(database)).date == TOMORROW


@pytest.mark.parametrize(
    ("report_status", "row_status"),
    [
        (GameStatus.LIVE, GameStatus.SCHEDULED),
        (GameStatus.LIVE, GameStatus.LIVE),
        (GameStatus.SUSPENDED, GameStatus.LIVE),
        (GameStatus.FINAL, GameStatus.LIVE),
        (GameStatus.FINAL, GameStatus.FINAL),
    ],
)
async def test_lagging_row_does_not_regress_a_game(database, report_status, row_status):
    await create_game(database)
    await apply_reports(database, build_report(build_home_run(), status=report_status))

    await apply_schedule(database, build_schedule_game(status=row_status, away_score=0))

    game = await load_game(database)
    assert (game.status, game.away_score) == (report_status, 1)


async def test_suspended_row_does_not_stop_a_resumed_game(database):
    first_date = build_earlier_date(YESTERDAY, status=GameStatus.SUSPENDED)
    await create_game(database, status=GameStatus.LIVE, earlier_dates=(first_date,))

    await apply_schedule(database, build_schedule_game(status=GameStatus.SUSPENDED))

    assert (await load_game(database)).status is GameStatus.LIVE


async def test_final_row_ends_a_live_game_as_a_scoreless_tie(database):
    await create_game(database, status=GameStatus.LIVE)

    await apply_schedule(database, build_schedule_game(status=GameStatus.FINAL))

    assert await load_dates(database) == [(TODAY, "final", DEFAULT_TIME)]


async def test_row_with_a_corrected_final_score_makes_the_game_due_for_a_read(database):
    await create_game(database, status=GameStatus.FINAL, away_score=3, read_at=DEFAULT_TIME)

    await apply_schedule(database, build_schedule_game(status=GameStatus.FINAL, away_score=2))

    assert (await load_game(database)).next_read_at == DEFAULT_TIME


async def test_postponement_in_the_first_inning_voids_the_situation(database):
    await create_game(database)
    await apply_reports(database, build_report(build_home_run()))

    await apply_schedule(database, build_schedule_game(status=GameStatus.POSTPONED))

    game = await load_game(database)
    assert (game.away_score, game.situation, game.last_scoring_play) == (0, None, None)


async def test_starter_announced_by_id_gets_the_name_from_an_earlier_game(database, fetch_json):
    await apply_schedule(database, build_schedule_game("2026-A-1", winning_pitcher=PITCHER))

    await apply_schedule(database, build_schedule_game(home_starter=PlayerRef(PITCHER.id, "")))

    assert (await fetch_json(f"/games/{GAME_ID}"))["home_starter"]["name"] == PITCHER.name


async def test_starter_without_a_known_name_is_null(database, fetch_json):
    await apply_schedule(database, build_schedule_game(home_starter=PlayerRef(PITCHER.id, "")))

    assert (await fetch_json(f"/games/{GAME_ID}"))["home_starter"] is None


@pytest.mark.parametrize("listed_date", [TODAY, TOMORROW])
async def test_schedule_does_not_undo_a_cancellation(database, listed_date):
    await create_game(database)
    await cancel_game(database)

    await apply_schedule(database, build_schedule_game(date=listed_date))

    game = await load_game(database)
    assert (game.status, game.next_read_at) == ("cancelled", None)


async def test_pregame_report_does_not_undo_a_cancellation(database):
    await create_game(database)
    await cancel_game(database)

    await apply_reports(database, build_report(status=GameStatus.SCHEDULED))

    assert (await load_game(database)).status is GameStatus.CANCELLED


async def test_actual_play_undoes_a_cancellation(database):
    await create_game(database)
    await cancel_game(database)

    await apply_reports(database, build_report(status=GameStatus.LIVE))

    assert (await load_game(database)).status is GameStatus.LIVE


async def test_started_game_is_not_cancelled(database):
    await create_game(database, status=GameStatus.LIVE)

    await cancel_game(database)

    assert (await load_game(database)).status is GameStatus.LIVE
