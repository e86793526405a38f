"""The league can mark a game final before it publishes the winning run."""

from datetime import datetime, timedelta

from homestand.games.models import Game
from homestand.games.updates import get_first_recent_date
from homestand.league.codes import GameStatus, Half
from homestand.league.parsers.game_log import OUTS_PER_INNING

LAST_EXTRA_INNING = 12
# A provisional result that stays unchanged for this long is accepted.
CORRECTION_TIMEOUT = timedelta(minutes=3)


def has_provisional_result(game: Game) -> bool:
    if game.status is not GameStatus.FINAL:
        return False
    is_early_tie = game.away_score == game.home_score and not _has_played_all_innings(game)
    return game.has_score_conflict or is_early_tie


def is_awaiting_correction(game: Game, now: datetime) -> bool:
    return (
        has_provisional_result(game)
        and game.date >= get_first_recent_date(now)
        and now - game.updated_at < CORRECTION_TIMEOUT
    )


def _has_played_all_innings(game: Game) -> bool:
    situation = game.situation
    return (
        situation is not None
        and situation.inning >= LAST_EXTRA_INNING
        and (situation.half, situation.outs) == (Half.BOTTOM, OUTS_PER_INNING)
    )
