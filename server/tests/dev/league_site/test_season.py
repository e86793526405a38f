from collections import Counter
from datetime import timedelta

import pytest

from homestand.core.clock import get_taipei_date
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.stats_types import StatCode, StatGroup


@pytest.fixture(scope="module")
async def final_headers(read_only_site):
    games = (await read_only_site.fetch_schedule()).values()
    return [game.header for game in games if game.header.status is GameStatus.FINAL]


@pytest.fixture(scope="module")
async def full_year(read_only_site):
    return (await read_only_site.main.fetch_current_standings()).periods[SeasonPeriod.FULL_YEAR]


def test_standings_count_the_wins_on_the_schedule(final_headers, full_year):
    expected_wins = Counter(
        header.home_team if header.home_score > header.away_score else header.away_team
        for header in final_headers
        if header.home_score != header.away_score
    )

    assert {row.team: row.record.wins for row in full_year.standings} == expected_wins


def test_team_batting_counts_the_runs_on_the_schedule(final_headers, full_year):
    expected_runs = Counter()
    for header in final_headers:
        expected_runs[header.away_team] += header.away_score
        expected_runs[header.home_team] += header.home_score

    batting = [line for line in full_year.team_stats if line.group is StatGroup.BATTING]
    assert {line.team: line.values[StatCode.RUNS] for line in batting} == expected_runs


async def test_leaders_have_realistic_rates(read_only_site):
    leaderboards = (await read_only_site.main.fetch_leaderboards()).leaderboards

    best_values = {board.stat: board.leaders[0].value for board in leaderboards}
    assert 0.310 < best_values[StatCode.BATTING_AVERAGE] < 0.370
    assert 1.5 < best_values[StatCode.EARNED_RUN_AVERAGE] < 3


@pytest.mark.parametrize("status", [GameStatus.POSTPONED, GameStatus.SUSPENDED])
async def test_game_interrupted_last_week_has_a_future_date(read_only_site, status):
    today = get_taipei_date(read_only_site.clock.now())

    game = (await read_only_site.fetch_schedule())[await read_only_site.fetch_game_id(status)]

    [earlier] = game.earlier_dates
    assert earlier.status is status
    assert today - timedelta(days=7) <= earlier.date < today < game.header.date


async def test_past_season_has_120_games_for_each_club(read_only_site):
    tables = await read_only_site.main.fetch_past_standings(read_only_site.season - 1)

    records = [row.record for row in tables.periods[SeasonPeriod.FULL_YEAR].standings]
    assert [record.wins + record.losses + record.ties for record in records] == [120] * 6


async def test_past_taiwan_series_leaves_an_unneeded_game_on_the_schedule(read_only_site):
    past_season = read_only_site.season - 1

    games = await read_only_site.main.fetch_schedule(past_season, GameKind.TAIWAN_SERIES)

    assert games[0].header.status is GameStatus.FINAL
    assert games[-1].header.status is GameStatus.SCHEDULED


async def test_next_season_has_no_games(read_only_site):
    next_season = read_only_site.season + 1

    assert await read_only_site.main.fetch_schedule(next_season, GameKind.REGULAR_SEASON) == ()
