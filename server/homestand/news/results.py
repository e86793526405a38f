"""The game results from which news is derived."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from homestand.games.models import Game
from homestand.games.provisional_results import is_awaiting_correction
from homestand.league.codes import GameStatus

# The first final score can lack the last run. The worker reads the game again within this time.
SETTLING_TIME = timedelta(minutes=3)


def select_settled_games(games: Iterable[Game], *, now: datetime) -> list[Game]:
    """Return the final games whose score has settled, in the order in which they ended."""
    settled_games = [
        game
        for game in games
        if game.status is GameStatus.FINAL
        and get_end_time(game) + SETTLING_TIME <= now
        and not is_awaiting_correction(game, now)
    ]
    return sorted(settled_games, key=lambda game: (get_end_time(game), game.number))


def get_end_time(game: Game) -> datetime:
    return game.ended_at or game.start_time
