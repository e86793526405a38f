"""When the worker reads a game that is not live. It reads a live game in every cycle."""

from datetime import datetime, timedelta

from homestand.games.models import Game
from homestand.games.provisional_results import is_awaiting_correction
from homestand.games.updates import get_first_recent_date
from homestand.league.codes import GameStatus

# Starters are announced the evening before, and lineups about an hour before the start.
PREGAME_WINDOW = timedelta(hours=24)
PREGAME_INTERVAL = timedelta(minutes=30)
LINEUP_WINDOW = timedelta(hours=2)
LINEUP_INTERVAL = timedelta(minutes=1)
MAX_START_DELAY = timedelta(hours=6)
# The score is corrected soon after the end, and reviewed pitch tracking arrives within hours.
POSTGAME_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (2, 10, 30, 60, 120, 12 * 60))
RETRY_DELAY = timedelta(minutes=1)
PAST_GAME_RETRY_DELAY = timedelta(hours=6)


def get_next_read_time(game: Game, now: datetime) -> datetime | None:
    """Return None if no further read is planned, and `now` for the next cycle."""
    if game.status is GameStatus.CANCELLED:
        return None
    if game.status is GameStatus.LIVE or is_awaiting_correction(game, now):
        return now
    if game.read_at is None and game.status in (GameStatus.FINAL, GameStatus.SUSPENDED):
        return now
    if game.ended_at is None:
        return _get_next_pregame_read_time(game.start_time, now)
    read_times = (game.ended_at + delay for delay in POSTGAME_DELAYS)
    return next((read_time for read_time in read_times if read_time > now), None)


def get_retry_time(game: Game, now: datetime) -> datetime:
    """Return the time of the next read after one that failed."""
    if game.date < get_first_recent_date(now):
        return now + PAST_GAME_RETRY_DELAY
    pregame_read_time = None if game.ended_at else _get_next_pregame_read_time(game.start_time, now)
    return pregame_read_time or now + RETRY_DELAY


def _get_next_pregame_read_time(start_time: datetime, now: datetime) -> datetime | None:
    if now < start_time - PREGAME_WINDOW:
        return start_time - PREGAME_WINDOW
    if now < start_time - LINEUP_WINDOW:
        return min(now + PREGAME_INTERVAL, start_time - LINEUP_WINDOW)
    if now < start_time:
        return min(now + LINEUP_INTERVAL, start_time)
    return now if now < start_time + MAX_START_DELAY else None
