import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from homestand.alerts.live_activities.registrations import (
    INSTALLATION_LIMIT,
    MAX_ACTIVITIES_PER_INSTALLATION,
    delete_expired_activities,
)
from homestand.alerts.models import LiveActivity
from homestand.core.rate_limits import RateLimitCounter
from homestand.league.codes import GameStatus, Half
from homestand.league.types import Bases
from tests.support.alerts import (
    AWAY_SCORES,
    FIRST_PITCH,
    HOME_SCORES,
    INSTALLATION_ID,
    build_final_report,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows, select_rows
from tests.support.game_reports import apply_reports, build_report
from tests.support.games import (
    GAME_ID,
    build_game,
    create_game,
    insert_games,
)


async def test_score_has_the_inning_outs_runners_and_players(database, live_game, guest_client):
    pitch = replace(FIRST_PITCH, inning=7, half=Half.BOTTOM, outs=1, bases=Bases(True, False, True))
    await apply_reports(database, build_report(HOME_SCORES, pitch))

    score = (await guest_client.get(f"/live-activities/{GAME_ID}/score?language=zh")).json()

    assert [score["score_text"], score["status_text"], score["situation_text"]] == [
        "富邦悍將 0 : 1 味全龍",
        "7局下",
        "1 出局，一、三壘有人",
    ]
    assert [score["away"]["player_text"], score["home"]["player_text"]] == [
        "投 韓子謙",
        "打 周柏宇",
    ]


async def test_score_spells_out_zero_outs(database, live_game, guest_client):
    await apply_reports(database, build_report(FIRST_PITCH))

    score = (await guest_client.get(f"/live-activities/{GAME_ID}/score?language=en")).json()

    assert score["situation_text"] == "No outs, bases empty"


async def test_score_before_the_game_has_the_taipei_start_time(scheduled_game, guest_client):
    score = (await guest_client.get(f"/live-activities/{GAME_ID}/score?language=en")).json()

    assert (score["status_text"], score["home"]["score"]) == ("Starts 18:35", None)


@pytest.mark.parametrize(
    "game",
    [
        {"status": GameStatus.FINAL, "home_score": 1},
        {"status": GameStatus.POSTPONED},
        {"start_time": DEFAULT_TIME + timedelta(hours=3, minutes=1)},
    ],
)
async def test_game_that_is_over_or_distant_is_refused(database, register_activity, game):
    await create_game(database, **game)

    assert (await register_activity()).json()["code"] == "live_activity_unavailable"


async def test_concurrent_registrations_respect_the_cap(database, register_activity):
    games = [build_game(f"2026-A-{number}") for number in range(1, 7)]
    await insert_games(database, *games)

    responses = await asyncio.gather(*(register_activity(game.id) for game in games))

    error_codes = {response.json()["code"] for response in responses if response.is_error}
    assert error_codes == {"live_activity_limit_reached"}
    assert len(await select_rows(database, LiveActivity)) == MAX_ACTIVITIES_PER_INSTALLATION


async def test_registrations_are_rate_limited(database, live_game, register_activity):
    exhausted_counter = RateLimitCounter(
        name=INSTALLATION_LIMIT.name,
        key=INSTALLATION_ID,
        request_count=INSTALLATION_LIMIT.max_count,
        expires_at=DEFAULT_TIME + INSTALLATION_LIMIT.window,
    )
    await insert_rows(database, exhausted_counter)

    assert (await register_activity()).json()["code"] == "rate_limited"


@pytest.mark.parametrize(
    "change",
    [{"token": "renewed"}, {"installation_id": str(uuid4())}],
    ids=["token", "installation"],
)
async def test_registering_again_replaces_the_activity(
    database, activity, register_activity, change
):
    await register_activity(**change)

    [stored] = await select_rows(database, LiveActivity)
    assert stored.model_dump(mode="json", include=set(change)) == change


async def test_stopped_activity_receives_nothing(activity, guest_client, receive_updates):
    await guest_client.delete(f"/live-activities/{GAME_ID}?installation_id={INSTALLATION_ID}")

    assert await receive_updates(build_report(HOME_SCORES)) == []


async def test_another_installation_cannot_stop_it(database, activity, guest_client):
    await guest_client.delete(f"/live-activities/{GAME_ID}?installation_id={uuid4()}")

    assert len(await select_rows(database, LiveActivity)) == 1


async def test_activity_can_be_renewed_during_a_provisional_result(
    database, activity, register_activity
):
    await apply_reports(database, build_final_report(AWAY_SCORES, HOME_SCORES))

    assert (await register_activity()).is_success


async def test_registration_expires_without_a_final(database, activity):
    async with database.begin() as session:
        await delete_expired_activities(session, now=DEFAULT_TIME + timedelta(hours=12))

    assert await select_rows(database, LiveActivity) == []
