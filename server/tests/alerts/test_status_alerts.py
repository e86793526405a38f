from dataclasses import replace
from datetime import timedelta

import pytest

from homestand.league.codes import GameStatus, Half
from tests.support.alerts import (
    AWAY_SCORES,
    FIRST_PITCH,
    HOME_SCORES,
    build_final_report,
    create_fan,
)
from tests.support.game_reports import apply_schedule, build_report, build_schedule_game
from tests.support.games import TODAY, TOMORROW, YESTERDAY

LAST_OUT = replace(FIRST_PITCH, inning=12, half=Half.BOTTOM, outs=3)


@pytest.fixture
async def fan(database):
    return await create_fan(database, team_score=False, opponent_score=False, lead_change=False)


async def test_start_is_announced_once(fan, scheduled_game, receive_texts):
    reports = [build_report(), build_report(status=GameStatus.SCHEDULED), build_report(FIRST_PITCH)]

    assert await receive_texts(*reports) == [("Play ball!", "Guardians at Dragons")]


async def test_start_found_late_is_not_announced(fan, scheduled_game, clock, receive_alerts):
    clock.advance(hours=1)

    assert await receive_alerts(build_report(replace(FIRST_PITCH, inning=4))) == []


async def test_end_names_the_winner_and_the_score(fan, live_game, receive_texts):
    assert await receive_texts(build_final_report(HOME_SCORES)) == [
        ("Dragons win!", "Final: Guardians 0–1 Dragons")
    ]


async def test_scoreless_tie_after_12_innings_is_announced(fan, live_game, receive_texts):
    assert await receive_texts(build_final_report(LAST_OUT)) == [
        ("The game ends in a tie", "Final: Guardians 0–0 Dragons")
    ]


async def test_early_tie_is_announced_only_after_a_delay(fan, live_game, clock, receive_categories):
    assert await receive_categories(build_final_report(AWAY_SCORES, HOME_SCORES)) == []

    clock.advance(minutes=3)

    assert await receive_categories() == ["game_end"]


async def test_winning_run_published_after_the_final_replaces_the_tie(
    fan, live_game, clock, receive_texts
):
    await receive_texts(build_final_report(AWAY_SCORES, HOME_SCORES))
    clock.advance(minutes=2)

    texts = await receive_texts(build_final_report(AWAY_SCORES, HOME_SCORES, HOME_SCORES))
    clock.advance(minutes=5)

    assert texts + await receive_texts() == [("Dragons win!", "Final: Guardians 1–2 Dragons")]


async def test_corrected_final_sends_nothing(database, live_game, receive_alerts):
    await create_fan(database)
    await receive_alerts(build_final_report(HOME_SCORES))

    assert await receive_alerts(build_final_report(HOME_SCORES, HOME_SCORES)) == []


async def test_rain_delay_is_not_an_end(fan, live_game, receive_alerts):
    reports = [build_report(FIRST_PITCH, is_delayed=True), build_report(FIRST_PITCH)]

    assert await receive_alerts(*reports) == []


@pytest.mark.parametrize(("game_start", "expected"), [(True, ["game_start"]), (False, [])])
async def test_postponement_follows_the_game_start_preference(
    database, scheduled_game, receive_categories, game_start, expected
):
    await create_fan(database, game_start=game_start)

    assert await receive_categories(build_report(status=GameStatus.POSTPONED)) == expected


async def test_postponement_names_a_known_new_date(database, fan, scheduled_game, receive_texts):
    await apply_schedule(
        database, build_schedule_game(date=TOMORROW, earlier_dates={TODAY: GameStatus.POSTPONED})
    )

    assert await receive_texts() == [("Game postponed", "Guardians at Dragons, moved to Sep 13")]


async def test_new_date_does_not_repeat_a_postponement(
    database, fan, scheduled_game, receive_alerts
):
    await receive_alerts(build_report(status=GameStatus.POSTPONED))

    await apply_schedule(database, build_schedule_game(date=TOMORROW))

    assert await receive_alerts() == []


async def test_suspension_and_resumption_give_the_score(fan, live_game, receive_texts):
    reports = [build_report(HOME_SCORES, status=GameStatus.SUSPENDED), build_report(HOME_SCORES)]

    assert await receive_texts(*reports) == [
        ("Game suspended", "Guardians 0–1 Dragons"),
        ("Play has resumed", "Guardians 0–1 Dragons"),
    ]


@pytest.mark.parametrize("status", [GameStatus.SCHEDULED, GameStatus.FINAL])
@pytest.mark.parametrize("date", [TODAY, TODAY - timedelta(days=30)])
async def test_first_import_of_a_played_game_sends_nothing(database, receive_alerts, status, date):
    await create_fan(database)
    await apply_schedule(database, build_schedule_game(date=date, status=status))

    assert await receive_alerts(build_final_report(HOME_SCORES, date=date)) == []


async def test_old_postponement_sends_nothing(database, fan, receive_alerts):
    await apply_schedule(database, build_schedule_game(date=YESTERDAY))

    assert await receive_alerts(build_report(date=YESTERDAY, status=GameStatus.POSTPONED)) == []
