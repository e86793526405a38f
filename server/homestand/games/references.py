"""Stores the teams, venues and players that the league's data names."""

from collections.abc import Iterable, Sequence
from typing import TypeVar

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.games.models import Player, Team, Venue
from homestand.games.teams import build_team
from homestand.games.venues import build_venue
from homestand.league.types import GameHeader, PlayerRef

RowT = TypeVar("RowT", Team, Venue, Player)


async def store_header_references(session: AsyncSession, *, headers: Sequence[GameHeader]) -> None:
    teams = {team for header in headers for team in (header.away_team, header.home_team)}
    players = [
        player
        for header in headers
        for player in (
            header.away_starter,
            header.home_starter,
            header.winning_pitcher,
            header.losing_pitcher,
            header.saving_pitcher,
            header.mvp,
        )
        if player
    ]
    await _upsert_changed_rows(session, Team, map(build_team, teams))
    await store_venues(session, names=[header.venue_name for header in headers])
    await _store_players(session, players)


async def store_venues(session: AsyncSession, *, names: Iterable[str]) -> None:
    await _upsert_changed_rows(session, Venue, map(build_venue, set(names)))


async def _store_players(session: AsyncSession, players: Sequence[PlayerRef]) -> None:
    names = {player.id: player.name for player in players if player.name}
    rows = [Player(id=player_id, name=name) for player_id, name in names.items()]
    await _upsert_changed_rows(session, Player, rows)
    if unnamed_ids := sorted({player.id for player in players} - names.keys()):
        values = [{"id": player_id, "name": ""} for player_id in unnamed_ids]
        await session.exec(insert(Player).values(values).on_conflict_do_nothing())


async def _upsert_changed_rows(
    session: AsyncSession, model: type[RowT], rows: Iterable[RowT]
) -> None:
    """Skip unchanged rows, whose locks would make the updates of different games wait."""
    values = {row.id: row.model_dump() for row in rows}
    stored_rows = await session.exec(select(model).where(col(model.id).in_(values)))
    stored_values = {row.id: row.model_dump() for row in stored_rows}
    changed_values = [
        values[key] for key in sorted(values) if values[key] != stored_values.get(key)
    ]
    if changed_values:
        statement = insert(model).values(changed_values)
        await session.exec(
            statement.on_conflict_do_update(index_elements=["id"], set_=statement.excluded)
        )
