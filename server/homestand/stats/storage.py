"""Writes of the league's tables.

A table without a played game is never stored. It therefore cannot replace good data, and last
season remains the latest until opening day.
"""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.league.codes import SeasonPeriod
from homestand.league.stats_types import SeasonLeaderboards, SeasonTables, TeamStanding
from homestand.stats.models import LeaderRow, LeagueTableRow, StandingRow, TeamStatRow


async def store_current_tables(
    session: AsyncSession, tables: SeasonTables, *, now: datetime
) -> None:
    for period, period_tables in tables.periods.items():
        standing_rows = _build_standing_rows(tables.season, period, period_tables.standings, now)
        if not standing_rows:
            continue
        stat_rows = [
            TeamStatRow(
                season=tables.season,
                period=period,
                group=line.group,
                row_index=row_index,
                team_id=line.team.id,
                team_name=line.team.name,
                values={stat.value: value for stat, value in line.values.items()},
                updated_at=now,
            )
            for row_index, line in enumerate(period_tables.team_stats)
        ]
        await _replace_rows(session, standing_rows, season=tables.season, period=period)
        await _replace_rows(session, stat_rows, season=tables.season, period=period)


async def store_past_standings(
    session: AsyncSession, tables: SeasonTables, *, now: datetime
) -> None:
    """Keep a stored period that has the same results: only it has the streaks and last ten."""
    for period, period_tables in tables.periods.items():
        rows = _build_standing_rows(tables.season, period, period_tables.standings, now)
        stored_rows = await session.exec(
            select(StandingRow)
            .filter_by(season=tables.season, period=period)
            .order_by(col(StandingRow.row_index))
        )
        if _get_results(stored_rows.all()) != _get_results(rows):
            await _replace_rows(session, rows, season=tables.season, period=period)


async def store_leaderboards(
    session: AsyncSession, leaderboards: SeasonLeaderboards, *, now: datetime
) -> None:
    rows = [
        LeaderRow(
            season=leaderboards.season,
            stat=leaderboard.stat,
            row_index=row_index,
            rank=leader.rank,
            player_id=leader.player.id,
            player_name=leader.player.name,
            team_id=leader.team.id,
            team_name=leader.team.name,
            value=leader.value,
            updated_at=now,
        )
        for leaderboard in leaderboards.leaderboards
        for row_index, leader in enumerate(leaderboard.leaders)
    ]
    await _replace_rows(session, rows, season=leaderboards.season)


async def _replace_rows(
    session: AsyncSession, rows: Sequence[LeagueTableRow], **key: int | SeasonPeriod
) -> None:
    if rows:
        await session.exec(delete(type(rows[0])).filter_by(**key))
        session.add_all(rows)


def _build_standing_rows(
    season: int, period: SeasonPeriod, standings: Sequence[TeamStanding], now: datetime
) -> list[StandingRow]:
    """Return no rows for a period in which no game has been played."""
    if not any(standing.record.game_count for standing in standings):
        return []
    return [
        StandingRow(
            season=season,
            period=period,
            row_index=row_index,
            team_id=standing.team.id,
            team_name=standing.team.name,
            rank=standing.rank,
            wins=standing.record.wins,
            losses=standing.record.losses,
            ties=standing.record.ties,
            win_percentage=standing.win_percentage,
            games_behind=standing.games_behind,
            streak_kind=standing.streak.kind if standing.streak else None,
            streak_length=standing.streak.length if standing.streak else None,
            last_ten=asdict(standing.last_ten) if standing.last_ten else None,
            updated_at=now,
        )
        for row_index, standing in enumerate(standings)
    ]


def _get_results(rows: Sequence[StandingRow]) -> list[tuple[str, int, int, int, int]]:
    return [(row.team_id, row.rank, row.wins, row.losses, row.ties) for row in rows]
