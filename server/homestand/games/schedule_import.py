"""Stores the league's schedule."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.notifications import send_notification
from homestand.games import transitions
from homestand.games.channels import SCHEDULE_CHANGED_CHANNEL
from homestand.games.models import Game
from homestand.games.read_plan import get_next_read_time
from homestand.games.references import store_header_references, store_venues
from homestand.games.updates import GameUpdate, announce_update, copy_game, get_game_columns
from homestand.league.codes import GameStatus
from homestand.league.types import GameHeader, ScheduleGame


async def import_schedule(
    session: AsyncSession, *, schedule: Sequence[ScheduleGame], now: datetime
) -> list[GameUpdate]:
    """Insert the new games, and return the updates of those that were already stored."""
    await store_header_references(session, headers=[row.header for row in schedule])
    await store_venues(
        session, names=[earlier.venue_name for row in schedule for earlier in row.earlier_dates]
    )
    rows = {str(row.header.id): row for row in schedule}
    stored_games = await _lock_games(session, rows)
    if new_ids := rows.keys() - {game.id for game in stored_games}:
        session.add_all(_build_game(rows[game_id], now) for game_id in new_ids)
        await send_notification(session, channel=SCHEDULE_CHANGED_CHANNEL)
    return [update for game in stored_games if (update := _update_game(game, rows[game.id], now))]


async def cancel_games(session: AsyncSession, *, game_ids: Collection[str], now: datetime) -> None:
    """Cancel those of `game_ids` that have not started. Only actual play undoes it."""
    for game in await _lock_games(session, game_ids):
        if game.status in (GameStatus.SCHEDULED, GameStatus.POSTPONED):
            update = GameUpdate(previous=copy_game(game), game=game)
            game.status = GameStatus.CANCELLED
            game.ended_at = game.ended_at or transitions.estimate_end_time(game.start_time, now)
            game.updated_at = now
            game.next_read_at = None
            await announce_update(session, update=update, now=now)


async def _lock_games(session: AsyncSession, game_ids: Collection[str]) -> Sequence[Game]:
    statement = select(Game).where(col(Game.id).in_(game_ids)).order_by(Game.id)
    # `key_share` selects FOR NO KEY UPDATE, which lets fans insert rows that refer to the game.
    return (await session.exec(statement.with_for_update(key_share=True))).all()


def _build_game(row: ScheduleGame, now: datetime) -> Game:
    game = transitions.build_new_game(row.header, now)
    transitions.add_earlier_dates(game, row.earlier_dates, now)
    game.next_read_at = get_next_read_time(game, now)
    return game


def _update_game(game: Game, row: ScheduleGame, now: datetime) -> GameUpdate | None:
    if transitions.is_header_superseded(game, row.header):
        return None
    # Whichever of the two is outdated, the game's report settles a difference.
    if _get_progress(game) != _get_progress(row.header):
        game.next_read_at = now

    previous_columns = get_game_columns(game)
    if transitions.is_schedule_row_newer(game, row.header):
        transitions.apply_header(game, row.header, now)
    transitions.add_earlier_dates(game, row.earlier_dates, now)
    if get_game_columns(game) == previous_columns:
        return None
    game.updated_at = now
    return GameUpdate(previous=Game.model_validate(previous_columns), game=game)


def _get_progress(game: Game | GameHeader) -> tuple[object, ...]:
    start_time = game.start_time if game.status is GameStatus.SCHEDULED else None
    return game.date, start_time, game.status, game.away_score, game.home_score
