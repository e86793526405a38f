"""Seasons written as result strings: H is a home win, A an away win, T a tie and - unplayed."""

from datetime import date, timedelta

from homestand.league.codes import GameStatus, SeasonPeriod
from tests.support.games import BROTHERS, DRAGONS, LIONS, build_game

_SCORES = {"H": (0, 1), "A": (1, 0), "T": (1, 1), "-": (0, 0)}


def build_games(results, *, kind, first_date, first_number=1, **overrides):
    """One game a day from `first_date`."""
    return [
        build_game(
            f"2026-{kind}-{first_number + index}",
            date=first_date + timedelta(days=index),
            status=GameStatus.SCHEDULED if result == "-" else GameStatus.FINAL,
            away_score=_SCORES[result][0],
            home_score=_SCORES[result][1],
            **overrides,
        )
        for index, result in enumerate(results)
    ]


def build_first_half(results="H", *, home=DRAGONS, away=LIONS, first_number=1):
    return build_games(
        results,
        kind="A",
        first_date=date(2026, 4, first_number),
        first_number=first_number,
        season_half=SeasonPeriod.FIRST_HALF,
        home_team_id=home,
        away_team_id=away,
    )


def build_second_half(results="H", *, home=BROTHERS, away=LIONS):
    return build_games(
        results,
        kind="A",
        first_date=date(2026, 7, 1),
        first_number=181,
        season_half=SeasonPeriod.SECOND_HALF,
        home_team_id=home,
        away_team_id=away,
    )


def build_playoff(results, *, home=BROTHERS, away=LIONS):
    return build_games(
        results, kind="E", first_date=date(2026, 8, 1), home_team_id=home, away_team_id=away
    )


def build_taiwan_series(results, *, home=DRAGONS, away=BROTHERS):
    return build_games(
        results, kind="C", first_date=date(2026, 9, 1), home_team_id=home, away_team_id=away
    )
