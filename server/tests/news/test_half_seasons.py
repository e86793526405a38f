from datetime import timedelta

import pytest

from homestand.league.codes import GameStatus
from homestand.league.stats_types import Record
from homestand.news.half_seasons import evaluate_half_season
from tests.news.builders import build_first_half
from tests.support.clock import DEFAULT_TIME
from tests.support.games import DRAGONS, HAWKS, LIONS, MONKEYS


def find_title(games, now=DEFAULT_TIME):
    return evaluate_half_season(games, now=now).title


@pytest.mark.parametrize(
    ("results", "expected"),
    [
        pytest.param("HAA", LIONS, id="completed half"),
        pytest.param("HH-", DRAGONS, id="lead exceeds the remaining games"),
        pytest.param("HTT", DRAGONS, id="ties count for neither team"),
    ],
)
def test_team_that_cannot_be_caught_wins_the_half(results, expected):
    assert find_title(build_first_half(results)).team_id == expected


@pytest.mark.parametrize(
    "results",
    [
        pytest.param("HH--", id="rival can draw level"),
        pytest.param("HA", id="level at the end"),
        pytest.param("T", id="only ties"),
        pytest.param("", id="no games"),
    ],
)
def test_half_has_no_winner_without_a_single_contender(results):
    assert find_title(build_first_half(results)) is None


@pytest.mark.parametrize("status", [GameStatus.POSTPONED, GameStatus.SUSPENDED, GameStatus.LIVE])
def test_unfinished_game_counts_as_remaining(status):
    games = build_first_half("HH")
    games[1].status = status

    assert find_title(games) is None


def test_win_percentage_decides_and_not_the_win_count():
    games = build_first_half("HHHA") + build_first_half(
        "HHTT", home=HAWKS, away=MONKEYS, first_number=5
    )

    assert find_title(games).team_id == HAWKS


def test_title_dates_from_the_game_that_clinched_it():
    title = find_title(build_first_half("HHHAA"))

    assert (title.deciding_game.number, title.record) == (3, Record(wins=3, losses=0, ties=0))


def test_provisional_result_that_was_read_late_is_not_counted():
    [game] = build_first_half("H")
    game.has_score_conflict = True
    game.updated_at = game.ended_at + timedelta(minutes=4)

    assert find_title([game], now=game.updated_at) is None


def test_game_that_has_just_ended_is_not_counted():
    [game] = build_first_half("H")

    assert find_title([game], now=game.ended_at + timedelta(minutes=1)) is None
