import pytest

from homestand.league.codes import GameStatus
from tests.dev.league_site.clients import get_score


@pytest.mark.parametrize(("side", "away_runs", "home_runs"), [("away", 1, 0), ("home", 0, 1)])
async def test_score_run_appends_a_play_that_scores_one_run(site, side, away_runs, home_runs):
    before = await site.fetch_game("live")

    await site.post_control("score-run", side=side)

    after = await site.fetch_game("live")
    away_score, home_score = get_score(before)
    assert get_score(after) == (away_score + away_runs, home_score + home_runs)
    assert after.events[: len(before.events)] == before.events
    assert after.events[-1].runs_scored == 1


async def test_score_run_is_refused_after_the_final(site):
    await site.post_control("end-game")

    response = await site.http.post("/controls/score-run", json={"side": "home"})

    assert response.status_code == 409


async def test_delay_marks_the_live_game_as_delayed(site):
    await site.post_control("delay", is_delayed=True)

    header = (await site.fetch_game("live")).header
    assert (header.status, header.is_delayed) == (GameStatus.LIVE, True)


async def test_game_resumes_from_the_same_pitch_after_a_delay(site):
    before = await site.fetch_game("live")
    await site.post_control("delay", is_delayed=True)
    site.advance_pitches(50)

    await site.post_control("delay", is_delayed=False)
    site.advance_pitches(1)

    assert (await site.fetch_game("live")).pitch_count == before.pitch_count + 1


async def test_pause_freezes_the_game_without_a_status_change(site):
    before = await site.fetch_game("live")

    await site.post_control("pause", is_paused=True)
    site.advance_pitches(50)

    assert await site.fetch_game("live") == before


async def test_end_game_makes_the_current_score_final(site):
    before = await site.fetch_game("live")

    await site.post_control("end-game")

    after = await site.fetch_game("live")
    assert (after.header.status, get_score(after)) == (GameStatus.FINAL, get_score(before))


async def test_restart_game_returns_to_the_opening_moment(site):
    opening = await site.fetch_game("live")
    await site.post_control("end-game")
    site.advance_pitches(50)

    await site.post_control("restart-game")

    assert await site.fetch_game("live") == opening


async def test_start_time_in_the_past_starts_the_upcoming_game(site):
    await site.post_control("start-time", minutes_from_now=-1)

    assert (await site.fetch_game("upcoming")).header.status is GameStatus.LIVE
