"""Contract tests on saved schedules of both real sites."""

import json
from collections import Counter
from datetime import date

import pytest

from homestand.league.codes import GameKind, GameStatus
from homestand.league.parsers.compression import remove_gzip_layer
from homestand.league.parsers.schedule import parse_schedule
from tests.league.builders import build_schedule_body
from tests.league.day_lists import parse_day_list
from tests.support.captures import read_capture

DAY_LISTS = {
    "06-09": ["2026-A-151 postponed 0:0", "2026-A-152 postponed 0:0"],
    "06-25": ["2026-A-151 suspended 0:0", "2026-A-165 postponed 0:0"],
    "06-28": ["2026-A-150 final 2:0", "2026-A-151 final 1:4"],
    "09-07": ["2026-A-304 live 1:1", "2026-A-306 live 2:0"],
    "10-09": ["2026-E-1 final 1:4"],
    "10-10": ["2026-E-2 final 0:1"],
    "10-11": ["2026-E-3 final 4:2"],
    "10-12": ["2026-E-4 final 2:8"],
    "10-17": ["2026-C-1 final 0:3"],
    "10-18": ["2026-C-2 final 1:3"],
    "10-20": ["2026-C-3 final 6:0"],
    "10-21": ["2026-C-4 final 4:5"],
    "10-23": ["2026-C-5 postponed 0:0"],
    "10-25": ["2026-C-5 final 4:3", "2026-C-6 scheduled 0:0", "2026-C-7 scheduled 0:0"],
    "10-26": ["2026-C-6 final 0:6"],
    "10-27": ["2026-C-7 scheduled 0:0"],
}


def describe_game(header):
    return f"{header.id} {header.status} {header.away_score}:{header.home_score}"


@pytest.fixture(scope="module")
def games():
    schedule = parse_schedule(read_capture("schedule-2026-A.json"))
    return {game.header.id.number: game for game in schedule}


@pytest.fixture(scope="module")
def row_history():
    """Every saved revision of the season's schedule rows, oldest first."""
    revisions = json.loads(read_capture("schedule-row-history-2026.json"))["rows"]
    revisions.sort(key=lambda revision: revision["fetched_at"])
    return [revision["raw_payload"] for revision in revisions]


def test_364_rows_describe_360_games(games):
    row_count = sum(1 + len(game.earlier_dates) for game in games.values())

    assert (row_count, len(games)) == (364, 360)


def test_status_totals(games):
    statuses = Counter(game.header.status for game in games.values())

    assert statuses == {"final": 109, "scheduled": 248, "postponed": 3}


def test_season_has_eleven_venues(games):
    assert len({game.header.venue_name for game in games.values()}) == 11


def test_rescheduled_games_have_earlier_dates(games):
    assert [number for number, game in games.items() if game.earlier_dates] == [14, 15, 24, 25]


def test_rescheduled_game_has_the_result_of_its_new_date(games):
    game = games[25]

    assert (game.earlier_dates[0].date, game.header.date) == (date(2026, 4, 7), date(2026, 5, 12))
    assert describe_game(game.header) == "2026-A-25 final 1:2"


def test_ties_are_final(games):
    ties = [describe_game(games[number].header) for number in (23, 69)]

    assert ties == ["2026-A-23 final 1:1", "2026-A-69 final 2:2"]


def test_only_rows_saved_during_play_are_live(row_history):
    headers = [parse_schedule(build_schedule_body(row))[0].header for row in row_history]

    live_games = {describe_game(header) for header in headers if header.status is GameStatus.LIVE}
    assert live_games == {"2026-A-304 live 2:3", "2026-A-306 live 2:0"}


@pytest.mark.parametrize(
    ("number", "expected_game", "expected_earlier_statuses"),
    [
        (14, "2026-A-14 final 7:4", ["postponed", "postponed"]),
        (326, "2026-A-326 final 4:3", ["suspended"]),
    ],
)
def test_interrupted_game_ends_as_a_final(
    row_history, number, expected_game, expected_earlier_statuses
):
    latest_rows = {row["GameDate"]: row for row in row_history if row["GameSno"] == number}

    [game] = parse_schedule(build_schedule_body(*latest_rows.values()))

    assert describe_game(game.header) == expected_game
    assert [earlier.status for earlier in game.earlier_dates] == expected_earlier_statuses


@pytest.mark.parametrize("day", DAY_LISTS)
def test_day_list_has_its_verified_first_team_games(day):
    headers = parse_day_list(read_capture(f"schedule-2026-{day}*.json"))

    first_team = [header for header in headers if header.id.kind is not GameKind.FARM_SEASON]
    assert sorted(map(describe_game, first_team)) == DAY_LISTS[day]


@pytest.mark.parametrize("encoding", ["double-gzip", "identity"])
def test_off_season_month_is_empty(encoding):
    wire_bytes = read_capture(f"schedule-2026-12-empty-{encoding}.bin")

    assert parse_day_list(remove_gzip_layer(remove_gzip_layer(wire_bytes))) == []
