import pytest

from homestand.league.codes import GameStatus
from homestand.news.half_seasons import evaluate_half_season
from homestand.news.postseason import evaluate_series
from tests.news.builders import (
    build_first_half,
    build_playoff,
    build_second_half,
    build_taiwan_series,
)
from tests.support.clock import DEFAULT_TIME
from tests.support.games import BROTHERS, DRAGONS, LIONS


def evaluate_games(games, second_half_games):
    """The Dragons have won the first half."""
    return evaluate_series(
        games,
        first_half=evaluate_half_season(build_first_half(home=DRAGONS), now=DEFAULT_TIME),
        second_half=evaluate_half_season(second_half_games, now=DEFAULT_TIME),
        now=DEFAULT_TIME,
    )


def find_winner_id(games, *, second_half_winner):
    result = evaluate_games(games, build_second_half(home=second_half_winner)).result
    return result.winner_id if result else None


@pytest.mark.parametrize(
    ("results", "expected"),
    [("HAAH", BROTHERS), ("HH--", BROTHERS), ("AA--", None), ("AAA-", LIONS)],
)
def test_half_winner_starts_the_playoff_with_one_win(results, expected):
    games = build_playoff(results, home=BROTHERS, away=LIONS)

    assert find_winner_id(games, second_half_winner=BROTHERS) == expected


@pytest.mark.parametrize(("results", "expected"), [("HHH----", None), ("HHHAAH-", DRAGONS)])
def test_taiwan_series_has_no_advantage_with_two_half_winners(results, expected):
    assert find_winner_id(build_taiwan_series(results), second_half_winner=BROTHERS) == expected


@pytest.mark.parametrize(("results", "expected"), [("HH---", None), ("HHH--", BROTHERS)])
def test_playoff_has_no_advantage_when_one_team_wins_both_halves(results, expected):
    assert find_winner_id(build_playoff(results), second_half_winner=DRAGONS) == expected


@pytest.mark.parametrize(("results", "expected"), [("HHH---", DRAGONS), ("AAA---", None)])
def test_winner_of_both_halves_starts_the_taiwan_series_with_one_win(results, expected):
    assert find_winner_id(build_taiwan_series(results), second_half_winner=DRAGONS) == expected


def test_tie_counts_for_neither_team():
    assert find_winner_id(build_playoff("HT--"), second_half_winner=BROTHERS) is None


@pytest.mark.parametrize(("rival", "expected"), [(LIONS, BROTHERS), (DRAGONS, None)])
def test_level_half_gives_an_advantage_only_if_two_winners_are_certain(rival, expected):
    level_half = build_second_half("HA", home=BROTHERS, away=rival)

    assert evaluate_games(build_playoff("----"), level_half).advantage_team_id == expected


def test_scheduled_and_postponed_games_of_a_decided_series_are_unneeded():
    games = build_playoff("HH--")
    games[2].status = GameStatus.POSTPONED

    result = evaluate_games(games, build_second_half()).result

    assert result.unneeded_game_ids == ("2026-E-3", "2026-E-4")
