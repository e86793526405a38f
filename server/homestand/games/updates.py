"""A change to a stored game, and its announcement to the API processes."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.clock import get_taipei_date
from homestand.core.notifications import send_notification
from homestand.games import channels
from homestand.games.models import Game
from homestand.league.codes import GameStatus
from homestand.league.types import LogEvent


@dataclass(frozen=True, kw_only=True)
class GameUpdate:
    """`previous` is a copy of `game` from before the change.

    Both logs are oldest first, and both are empty if the change came from the schedule.
    """

    previous: Game
    game: Game
    previous_events: tuple[LogEvent, ...] = ()
    events: tuple[LogEvent, ...] = ()


def get_game_columns(game: Game) -> dict[str, object]:
    return {name: getattr(game, name) for name in Game.model_fields}


def copy_game(game: Game) -> Game:
    """Return a copy that belongs to no session."""
    return Game.model_validate(get_game_columns(game))


def get_first_recent_date(now: datetime) -> date:
    """Games before this date are past games: the worker backfills them, and tells no client."""
    return get_taipei_date(now) - timedelta(days=1)


async def announce_update(session: AsyncSession, *, update: GameUpdate, now: datetime) -> None:
    game = update.game
    if _get_schedule_values(game) != _get_schedule_values(update.previous):
        await send_notification(session, channel=channels.SCHEDULE_CHANGED_CHANNEL)
    was_live = update.previous.status is GameStatus.LIVE
    if was_live or game.date >= get_first_recent_date(now):
        await send_notification(session, channel=channels.GAME_UPDATED_CHANNEL, payload=game.id)
    else:
        await send_notification(session, channel=channels.GAME_BACKFILLED_CHANNEL, payload=game.id)


def _get_schedule_values(game: Game) -> tuple[object, ...]:
    """Return what the season list and the team records of other games depend on."""
    final_score = (game.away_score, game.home_score) if game.status is GameStatus.FINAL else None
    return game.all_dates, game.away_team_id, game.home_team_id, final_score
