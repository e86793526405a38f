"""Stores one read of a game."""

from dataclasses import replace
from datetime import datetime

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.games import transitions
from homestand.games.models import BattingTotal, Game, StoredReport
from homestand.games.read_plan import get_next_read_time
from homestand.games.references import store_header_references
from homestand.games.updates import GameUpdate, copy_game
from homestand.league.codes import GameStatus
from homestand.league.merge import add_tracking, get_tracking
from homestand.league.types import GameReport


async def import_report(
    session: AsyncSession, *, report: GameReport, now: datetime
) -> GameUpdate | None:
    """Return None if nothing changed. The game must have been imported from the schedule."""
    await store_header_references(session, headers=[report.header])
    game = await session.get_one(Game, str(report.header.id), with_for_update=FOR_NO_KEY_UPDATE)
    is_superseded = transitions.is_header_superseded(game, report.header)
    update = None if is_superseded else await _replace_report(session, game, report, now)
    game.read_at = now
    game.has_read_failed = False
    game.next_read_at = get_next_read_time(game, now)
    return update


async def _replace_report(
    session: AsyncSession, game: Game, report: GameReport, now: datetime
) -> GameUpdate | None:
    stored = await session.get(StoredReport, game.id)
    replacement = _build_replacement(report, stored)
    if stored and (stored.report, stored.tracking) == (replacement.report, replacement.tracking):
        return None

    update = GameUpdate(
        previous=copy_game(game),
        game=game,
        previous_events=stored.report.events if stored else (),
        events=replacement.report.events,
    )
    transitions.apply_report(game, replacement.report, now)
    game.updated_at = now
    await session.merge(replacement)
    if game.status is GameStatus.FINAL:
        await _replace_batting_totals(session, game.id, replacement.report)
    return update


def _build_replacement(report: GameReport, stored: StoredReport | None) -> StoredReport:
    """Keep the stored log and tracking where `report` lacks them, unless the play is void."""
    if stored and report.header.status in transitions.PLAYED_STATUSES:
        if stored.report.events and not report.events:
            report = replace(stored.report, header=report.header)
        report = add_tracking(report, stored.tracking)
    events = tuple(replace(event, tracking=None) for event in report.events)
    return StoredReport(
        game_id=str(report.header.id),
        report=replace(report, events=events),
        tracking=get_tracking(report),
    )


async def _replace_batting_totals(session: AsyncSession, game_id: str, report: GameReport) -> None:
    lines = {line.player.id: line for line in report.away.batting + report.home.batting}
    await session.exec(delete(BattingTotal).where(col(BattingTotal.game_id) == game_id))
    session.add_all(
        BattingTotal(game_id=game_id, player_id=player_id, at_bats=line.at_bats, hits=line.hits)
        for player_id, line in lines.items()
    )
