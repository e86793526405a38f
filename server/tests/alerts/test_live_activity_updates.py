from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from homestand.alerts.live_activities.updates import update_live_activities
from homestand.alerts.models import LiveActivity, Platform
from homestand.alerts.push.sender import PushOutcome, PushResult
from homestand.league.codes import GameStatus
from tests.support.alerts import (
    AWAY_SCORES,
    FIRST_PITCH,
    HOME_SCORES,
    TOKEN,
    build_final_report,
)
from tests.support.database import select_rows
from tests.support.game_reports import apply_reports, build_report
from tests.support.games import (
    TOMORROW,
    update_game,
)


@pytest.mark.parametrize(
    ("event", "expected"), [(AWAY_SCORES, True), (replace(FIRST_PITCH, outs=1), False)]
)
async def test_a_run_is_urgent_and_an_out_is_not(activity, receive_updates, event, expected):
    [update] = await receive_updates(build_report(FIRST_PITCH, event))

    assert update.is_urgent is expected


@pytest.mark.parametrize(("minutes", "expected_count"), [(3, 0), (4, 1)])
async def test_unchanged_score_is_refreshed_every_4_minutes(
    activity, clock, receive_updates, minutes, expected_count
):
    clock.advance(minutes=minutes)

    assert len(await receive_updates(build_report(FIRST_PITCH))) == expected_count


@pytest.mark.parametrize(("platform", "expected_count"), [(Platform.IOS, 2), (Platform.ANDROID, 1)])
async def test_new_count_is_sent_only_to_ios(
    database, live_game, register_activity, dispatcher, platform, expected_count
):
    await register_activity(platform=platform)

    for balls in (1, 2):
        await apply_reports(database, build_report(replace(FIRST_PITCH, balls=balls)))
        await update_live_activities(replace(dispatcher, platform=platform))

    assert len(dispatcher.sender.take_messages(TOKEN)) == expected_count


async def test_score_is_stale_while_the_source_is(database, activity, receive_updates):
    await update_game(database, has_read_failed=True)

    updates = await receive_updates() + await receive_updates(build_report(FIRST_PITCH))

    assert [update.score.is_stale for update in updates] == [True, False]


async def test_retry_sends_only_the_latest_score(activity, clock, push_sender, receive_updates):
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.UNAVAILABLE)
    await receive_updates(build_report(HOME_SCORES))
    push_sender.refusals.clear()
    assert await receive_updates(build_report(HOME_SCORES, HOME_SCORES)) == []

    clock.advance(seconds=10)

    assert [update.score.home.score for update in await receive_updates()] == [2]


async def test_retry_ignores_the_longer_delay_of_another_activity(
    activity, register_activity, clock, push_sender, receive_updates
):
    await register_activity(installation_id=str(uuid4()), token="other")
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.UNAVAILABLE)
    push_sender.refusals["other"] = PushResult(
        PushOutcome.UNAVAILABLE, retry_delay=timedelta(minutes=15)
    )
    await receive_updates(build_report(HOME_SCORES))
    push_sender.refusals.clear()

    clock.advance(seconds=10)

    assert len(await receive_updates()) == 1


@pytest.mark.parametrize(
    ("report", "expected_texts"),
    [
        (build_final_report(HOME_SCORES), ("Final", "Guardians 0–1 Dragons")),
        (build_report(status=GameStatus.POSTPONED), ("Postponed", "Guardians at Dragons")),
        (
            build_report(status=GameStatus.SCHEDULED, date=TOMORROW),
            ("Rescheduled", "Guardians at Dragons"),
        ),
    ],
)
async def test_activity_ends_with_the_game(
    database, activity, receive_updates, report, expected_texts
):
    [update] = await receive_updates(report)

    assert update.score.is_over
    assert (update.score.status_text, update.score.score_text) == expected_texts
    assert await select_rows(database, LiveActivity) == []


@pytest.mark.parametrize(
    ("report", "expected_status"),
    [
        (build_report(FIRST_PITCH, is_delayed=True), "Delayed"),
        (build_final_report(AWAY_SCORES, HOME_SCORES), "Bottom 1st"),
    ],
)
async def test_delay_or_provisional_result_does_not_end_it(
    activity, receive_updates, report, expected_status
):
    [update] = await receive_updates(report)

    assert (update.score.status_text, update.score.is_over) == (expected_status, False)


async def test_uncorrected_provisional_result_ends_it(activity, clock, receive_updates):
    await receive_updates(build_final_report(AWAY_SCORES, HOME_SCORES))

    clock.advance(minutes=3)

    [update] = await receive_updates()
    assert (update.score.status_text, update.score.is_over) == ("Final", True)


async def test_dismissed_activity_is_deleted(database, activity, push_sender, receive_updates):
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.TOKEN_UNREGISTERED)

    await receive_updates(build_report(HOME_SCORES))

    assert await select_rows(database, LiveActivity) == []
