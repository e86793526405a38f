"""Reads of the stored tables. A `season` of `None` selects the latest season that has rows."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.league.codes import SeasonPeriod
from homestand.league.stats_types import LEADERBOARD_GROUPS, StatCode, StatGroup
from homestand.stats.models import LeaderRow, LeagueTableRow, StandingRow, TeamStatRow
from homestand.stats.schemas import (
    LeaderboardEntry,
    Leaderboards,
    LeaderboardTable,
    Standings,
    StandingsEntry,
    StandingsTable,
    TeamStats,
    TeamStatsEntry,
    TeamStatsTable,
)

RowT = TypeVar("RowT", bound=LeagueTableRow)

# The columns that fans compare first come first, so that they fit on a phone without scrolling.
_DISPLAY_ORDER = {
    StatGroup.BATTING: "AVG OBP SLG R HR H RBI SB BB SO TB AB G",
    StatGroup.PITCHING: "ERA WHIP SO BB H HR R ER WP BK BF NP G",
    StatGroup.FIELDING: "FPCT E DP CS SBA PB PK TP PO A TC G",
}


async def load_standings(session: AsyncSession, *, season: int | None) -> Standings:
    rows = await _load_season_rows(session, StandingRow, season)
    seasons = await session.exec(
        select(StandingRow.season).distinct().order_by(col(StandingRow.season).desc())
    )
    has_second_half = any(row.period is SeasonPeriod.SECOND_HALF for row in rows)
    tables = [
        StandingsTable(
            period=period, rows=[_build_standing(row) for row in rows if row.period is period]
        )
        for period in SeasonPeriod
    ]
    return Standings(
        season=_get_season(rows),
        updated_at=_get_update_time(rows),
        seasons=list(seasons),
        current_period=SeasonPeriod.SECOND_HALF if has_second_half else SeasonPeriod.FIRST_HALF,
        tables=[table for table in tables if table.rows],
    )


async def load_team_stats(session: AsyncSession, *, season: int | None) -> TeamStats:
    rows = await _load_season_rows(session, TeamStatRow, season)
    tables = [
        TeamStatsTable(
            period=period,
            group=group,
            stats=[StatCode(code) for code in codes.split()],
            rows=[
                TeamStatsEntry.model_validate(row)
                for row in rows
                if row.period is period and row.group is group
            ],
        )
        for period in SeasonPeriod
        for group, codes in _DISPLAY_ORDER.items()
    ]
    return TeamStats(
        season=_get_season(rows),
        updated_at=_get_update_time(rows),
        tables=[table for table in tables if table.rows],
    )


async def load_leaderboards(session: AsyncSession, *, season: int | None) -> Leaderboards:
    rows = await _load_season_rows(session, LeaderRow, season)
    tables = [
        LeaderboardTable(
            group=group,
            stat=stat,
            rows=[LeaderboardEntry.model_validate(row) for row in rows if row.stat is stat],
        )
        for stat, group in LEADERBOARD_GROUPS.items()
    ]
    return Leaderboards(
        season=_get_season(rows),
        updated_at=_get_update_time(rows),
        tables=[table for table in tables if table.rows],
    )


async def _load_season_rows(
    session: AsyncSession, model: type[RowT], season: int | None
) -> Sequence[RowT]:
    latest_season = select(func.max(model.season)).scalar_subquery()
    statement = select(model).where(col(model.season) == (season or latest_season))
    return (await session.exec(statement.order_by(col(model.row_index)))).all()


def _get_season(rows: Sequence[LeagueTableRow]) -> int | None:
    return rows[0].season if rows else None


def _get_update_time(rows: Sequence[LeagueTableRow]) -> datetime | None:
    return max((row.updated_at for row in rows), default=None)


def _build_standing(row: StandingRow) -> StandingsEntry:
    streak = {"kind": row.streak_kind, "length": row.streak_length} if row.streak_kind else None
    return StandingsEntry.model_validate(row.model_dump() | {"streak": streak})
