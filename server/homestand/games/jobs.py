"""The worker's jobs that keep games current."""

import asyncio
import logging
from collections.abc import Iterable
from datetime import timedelta
from functools import partial

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from homestand.core.clock import get_taipei_date
from homestand.core.jobs import JobScheduler
from homestand.games.models import Game, LeagueSource
from homestand.games.reader import LeagueReader
from homestand.games.settings import LeagueSettings
from homestand.games.updates import get_first_recent_date
from homestand.league.clients.request_queue import Priority
from homestand.league.codes import GameStatus
from homestand.league.errors import LeagueError

logger = logging.getLogger(__name__)

CURRENT_SCHEDULE_INTERVAL = timedelta(minutes=10)
ADJACENT_SCHEDULE_INTERVAL = timedelta(hours=1)


def schedule_game_jobs(
    scheduler: JobScheduler, reader: LeagueReader, settings: LeagueSettings
) -> None:
    live_interval = timedelta(seconds=settings.live_read_interval_seconds)
    for job, interval in (
        (read_live_games, live_interval),
        (read_due_games, live_interval),
        (backfill_past_game, timedelta(seconds=settings.backfill_interval_seconds)),
        (import_current_schedule, CURRENT_SCHEDULE_INTERVAL),
        (import_adjacent_schedules, ADJACENT_SCHEDULE_INTERVAL),
    ):
        scheduler.add_job(partial(job, reader), interval=interval)


async def read_live_games(reader: LeagueReader) -> None:
    live_games = select(Game.id).where(Game.status == GameStatus.LIVE)
    await _read_games(reader, live_games, Priority.LIVE)


async def read_due_games(reader: LeagueReader) -> None:
    """Read the games that are about to start or have just ended, as `read_plan.py` planned."""
    is_recent = Game.date >= get_first_recent_date(reader.clock.now())
    await _read_games(reader, _select_due_games(reader).where(is_recent), Priority.NORMAL)


async def backfill_past_game(reader: LeagueReader) -> None:
    """Read the newest past game that is due, unless the site is failing."""
    is_past = Game.date < get_first_recent_date(reader.clock.now())
    is_site_failing = select(LeagueSource).where(LeagueSource.has_read_failed).exists()
    due_games = _select_due_games(reader).where(is_past, ~is_site_failing)
    newest_game = due_games.order_by(col(Game.date).desc()).limit(1)
    await _read_games(reader, newest_game, Priority.BACKGROUND)


async def import_current_schedule(reader: LeagueReader) -> None:
    await _import_seasons(reader, [get_taipei_date(reader.clock.now()).year], Priority.NORMAL)


async def import_adjacent_schedules(reader: LeagueReader) -> None:
    year = get_taipei_date(reader.clock.now()).year
    await _import_seasons(reader, [year - 1, year + 1], Priority.BACKGROUND)


def _select_due_games(reader: LeagueReader) -> SelectOfScalar[str]:
    is_due = col(Game.next_read_at) <= reader.clock.now()
    return select(Game.id).where(is_due, Game.status != GameStatus.LIVE)


async def _read_games(
    reader: LeagueReader, statement: SelectOfScalar[str], priority: Priority
) -> None:
    """Queue the games whose last read failed after the others, which their timeouts would delay."""
    statement = statement.order_by(col(Game.has_read_failed), Game.id)
    async with reader.database.begin() as session:
        game_ids = (await session.exec(statement)).all()
    await asyncio.gather(*(reader.read_game(game_id, priority) for game_id in game_ids))


async def _import_seasons(reader: LeagueReader, seasons: Iterable[int], priority: Priority) -> None:
    for season in seasons:
        try:
            await reader.import_season(season, priority)
        except LeagueError as error:
            logger.warning("Schedule read failed: season=%s: %s", season, error)
