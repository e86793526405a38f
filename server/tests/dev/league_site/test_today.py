from datetime import datetime, timedelta

import pytest

from homestand.core.clock import TAIPEI, get_taipei_date
from homestand.league.codes import GameStatus
from tests.dev.league_site.clients import SiteClients, get_score
from tests.support.clock import FakeClock

OPENING_STATUSES = [GameStatus.LIVE, GameStatus.SCHEDULED, GameStatus.FINAL]


async def fetch_todays_statuses(site):
    today = get_taipei_date(site.clock.now())
    schedule = await site.fetch_schedule()
    headers = [schedule[game_id].header for game_id in sorted(schedule)]
    return [header.status for header in headers if header.date == today]


@pytest.mark.parametrize(
    "now",
    [
        pytest.param(datetime(2026, 12, 31, 23, 30, tzinfo=TAIPEI), id="before_new_year"),
        pytest.param(datetime(2027, 1, 11, 0, 10, tzinfo=TAIPEI), id="monday_after_midnight"),
    ],
)
async def test_site_opens_on_a_live_an_upcoming_and_a_final_game(now):
    assert await fetch_todays_statuses(SiteClients(FakeClock(now))) == OPENING_STATUSES


async def test_site_has_three_games_today_after_the_planned_end_of_the_season(site, clock):
    clock.advance(days=60)

    assert await fetch_todays_statuses(SiteClients(clock, site.opening_day)) == OPENING_STATUSES


async def test_live_game_opens_in_the_fifth_inning_at_tianmu_with_runs_on_both_sides(site):
    game = await site.fetch_game("live")

    header = game.header
    assert (header.away_team.name, header.home_team.name) == ("富邦悍將", "味全龍")
    assert (header.venue_name, game.situation.inning) == ("天母", 5)
    assert min(get_score(game)) > 0


async def test_live_game_adds_one_pitch_per_interval(site):
    before = await site.fetch_game("live")

    site.advance_pitches(149)

    after = await site.fetch_game("live")
    assert (after.header.status, after.pitch_count) == (GameStatus.LIVE, before.pitch_count + 149)
    assert after.events[: len(before.events)] == before.events


async def test_upcoming_game_starts_in_three_hours_without_lineups(site, clock):
    game = await site.fetch_game("upcoming")

    assert game.header.start_time == clock.now() + timedelta(hours=3)
    assert game.away.lineup == game.home.lineup == ()


async def test_upcoming_game_gets_lineups_an_hour_before_its_start(site, clock):
    clock.advance(hours=2)

    game = await site.fetch_game("upcoming")
    assert (game.header.status, len(game.home.lineup)) == (GameStatus.SCHEDULED, 10)


async def test_restart_on_a_later_day_keeps_earlier_results(site, clock):
    clock.advance(days=2)
    today = get_taipei_date(clock.now())

    async def fetch_earlier_results(clients):
        games = (await clients.fetch_schedule()).values()
        return {
            game.header.id: (game.header.home_team, game.header.status, get_score(game))
            for game in games
            if game.header.date < today
        }

    restarted_site = SiteClients(clock, site.opening_day)
    assert await fetch_earlier_results(restarted_site) == await fetch_earlier_results(site)
