"""Stores league data together with its effects on every feature, in the caller's transaction."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.outbox import enqueue_game_alerts
from homestand.chat.plays import record_timeline_plays
from homestand.games.report_import import import_report
from homestand.games.schedule_import import import_schedule
from homestand.games.updates import GameUpdate, announce_update
from homestand.league.types import GameReport, ScheduleGame


async def store_game_report(session: AsyncSession, *, report: GameReport, now: datetime) -> None:
    if update := await import_report(session, report=report, now=now):
        await _apply_effects(session, update, now)


async def store_schedule(
    session: AsyncSession, *, schedule: Sequence[ScheduleGame], now: datetime
) -> None:
    for update in await import_schedule(session, schedule=schedule, now=now):
        await _apply_effects(session, update, now)


async def _apply_effects(session: AsyncSession, update: GameUpdate, now: datetime) -> None:
    """Runs for each change to a stored game. A game's first import is not a change."""
    await record_timeline_plays(session, update=update, now=now)
    await enqueue_game_alerts(session, update=update, now=now)
    await announce_update(session, update=update, now=now)
