"""Starting lineups with each batter's season average."""

from collections.abc import Sequence

from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.games.detail_schemas import GameLineups, LineupEntry
from homestand.games.models import BattingTotal, Game
from homestand.games.schemas import PlayerSummary
from homestand.league.codes import GameKind, GameStatus
from homestand.league.types import LineupSlot


async def load_lineups(
    session: AsyncSession, *, game: Game, away: Sequence[LineupSlot], home: Sequence[LineupSlot]
) -> GameLineups:
    player_ids = [slot.player.id for slot in (*away, *home)]
    averages = await _load_batting_averages(session, game, player_ids)
    return GameLineups(
        away=[_build_entry(slot, averages) for slot in away],
        home=[_build_entry(slot, averages) for slot in home],
    )


async def _load_batting_averages(
    session: AsyncSession, game: Game, player_ids: Sequence[str]
) -> dict[str, float]:
    """Return no averages while the box score of an earlier game is still to be read."""
    is_counted = and_(
        Game.season == game.season,
        Game.kind == GameKind.REGULAR_SEASON,
        Game.status == GameStatus.FINAL,
        Game.start_time < game.start_time,
    )
    has_totals = select(BattingTotal).where(BattingTotal.game_id == Game.id).exists()
    is_read_planned = col(Game.next_read_at).is_not(None)
    unread_games = select(Game.id).where(is_counted, is_read_planned, ~has_totals)
    if not player_ids or (await session.exec(unread_games.limit(1))).first():
        return {}
    totals = await session.exec(
        select(BattingTotal.player_id, func.sum(BattingTotal.hits), func.sum(BattingTotal.at_bats))
        .join(Game)
        .where(is_counted, col(BattingTotal.player_id).in_(player_ids))
        .group_by(BattingTotal.player_id)
    )
    return {player_id: hits / at_bats for player_id, hits, at_bats in totals if at_bats}


def _build_entry(slot: LineupSlot, averages: dict[str, float]) -> LineupEntry:
    return LineupEntry(
        batting_order=slot.batting_order,
        player=PlayerSummary.model_validate(slot.player),
        position=slot.position,
        uniform_number=slot.uniform_number,
        batting_average=averages.get(slot.player.id),
    )
