"""Contract tests on saved HTML pages of the real main site."""

from collections import Counter

import pytest

from homestand.league.codes import GameStatus, SeasonPeriod
from homestand.league.parsers import standings, tokens
from homestand.league.parsers.leaderboards import parse_leaderboards
from homestand.league.parsers.schedule import parse_schedule
from tests.support.captures import find_captures, read_capture


def describe_standing(standing):
    record = standing.record
    return f"{standing.rank} {standing.team.id} {record.wins}-{record.losses}-{record.ties}"


@pytest.fixture(scope="module")
def tables():
    return standings.parse_period_tables(read_capture("standings-season-2026.html"))


@pytest.fixture(scope="module")
def history():
    return standings.parse_standings_history(read_capture("standings-history-2024.html"))


@pytest.fixture(scope="module")
def leaders():
    page = parse_leaderboards(read_capture("toplist-2026.html"))
    return {leaderboard.stat: leaderboard.leaders for leaderboard in page.leaderboards}


def test_standings_page_names_its_season_and_half():
    started_periods = standings.parse_started_periods(read_capture("standings-season-2026.html"))

    assert started_periods == (2026, (SeasonPeriod.FIRST_HALF, SeasonPeriod.FULL_YEAR))


def test_standings_have_their_verified_wins_losses_and_ties(tables):
    assert [describe_standing(standing) for standing in tables.standings] == [
        "1 AAA011 24-13-0",
        "2 AEO011 20-15-0",
        "3 AKP011 19-18-1",
        "4 ADD011 18-18-1",
        "5 AJL011 15-19-1",
        "6 ACN011 11-24-1",
    ]


@pytest.mark.parametrize(
    ("index", "expected"), [(0, (0.649, 0)), (3, (0.5, 5.5)), (5, (0.314, 12))]
)
def test_standings_have_their_verified_percentage_and_games_behind(tables, index, expected):
    standing = tables.standings[index]

    assert (standing.win_percentage, standing.games_behind) == expected


def test_schedule_of_the_same_date_reproduces_the_wins(tables):
    headers = [game.header for game in parse_schedule(read_capture("schedule-2026-A.json"))]

    wins = Counter(
        header.home_team if header.home_score > header.away_score else header.away_team
        for header in headers
        if header.status is GameStatus.FINAL and header.home_score != header.away_score
    )

    assert wins == {standing.team: standing.record.wins for standing in tables.standings}


@pytest.mark.parametrize(
    ("group", "stat", "expected"),
    [
        ("pitching", "ERA", 2.13),
        ("batting", "AVG", 0.247),
        ("batting", "HR", 20),
        ("fielding", "E", 28),
        ("fielding", "FPCT", 0.980),
    ],
)
def test_team_stat_has_its_verified_value(tables, group, stat, expected):
    lines = {(line.team.id, line.group): line for line in tables.team_stats}

    assert lines["AAA011", group].values[stat] == expected


def test_history_has_the_leader_of_each_period(history):
    assert [describe_standing(history[period].standings[0]) for period in SeasonPeriod] == [
        "1 ADD011 37-23-0",
        "1 ACN011 38-22-0",
        "1 ACN011 70-50-0",
    ]


def test_history_keeps_different_ranks_for_equal_records(history):
    third, fourth = history[SeasonPeriod.SECOND_HALF].standings[2:4]

    assert (third.rank, fourth.rank, third.record) == (3, 4, fourth.record)


def test_leaderboards_have_ten_categories_of_five_players(leaders):
    assert [len(category) for category in leaders.values()] == [5] * 10


@pytest.mark.parametrize(
    ("stat", "expected"),
    [
        ("AVG", ("張育成", 0.352)),
        ("HR", ("蘇智傑", 6)),
        ("RBI", ("魔鷹", 30)),
        ("ERA", ("江承諺", 1.51)),
        ("SO", ("羅戈", 54)),
        ("SV", ("曾峻岳", 10)),
    ],
)
def test_leaderboard_has_its_verified_leader(leaders, stat, expected):
    leader = leaders[stat][0]

    assert (leader.player.name, leader.value) == expected


def test_header_token_is_the_one_after_the_schedule_action():
    page = read_capture("page-schedule-2025.html")

    assert tokens.find_header_token(page, "/schedule/getgamedatas").startswith("zCIRTPVK")


@pytest.mark.parametrize(
    ("name", "expected_prefix"),
    [("page-schedule-2025.html", "PABYA3it"), ("page-box-2025-A-134.html", "xZPHgTcX")],
)
def test_form_token_is_found(name, expected_prefix):
    assert tokens.find_form_token(read_capture(name)).startswith(expected_prefix)


def test_no_real_page_is_mistaken_for_a_challenge():
    paths = find_captures("*.html")

    assert [path.name for path in paths if tokens.is_challenge_page(path.read_bytes())] == []
