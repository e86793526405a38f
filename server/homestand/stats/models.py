"""Copies of the league's tables. A row names its team itself, so a former club needs no lookup."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from homestand.core.database import build_enum_type
from homestand.league.codes import SeasonPeriod
from homestand.league.stats_types import StatCode, StatGroup, StreakKind


class LeagueTableRow(SQLModel):
    """`row_index` preserves the league's order, which `rank` does not when a rank is shared."""

    season: int = Field(primary_key=True)
    row_index: int = Field(primary_key=True)
    team_id: str
    team_name: str
    updated_at: datetime


class StandingRow(LeagueTableRow, table=True):
    __tablename__ = "standing_rows"

    period: SeasonPeriod = Field(primary_key=True, sa_type=build_enum_type(SeasonPeriod))
    rank: int
    wins: int
    losses: int
    ties: int
    win_percentage: float
    games_behind: float
    streak_kind: StreakKind | None = Field(sa_type=build_enum_type(StreakKind))
    streak_length: int | None
    last_ten: dict[str, int] | None = Field(sa_type=JSONB(none_as_null=True))


class TeamStatRow(LeagueTableRow, table=True):
    """`values` is keyed by `StatCode`."""

    __tablename__ = "team_stat_rows"

    period: SeasonPeriod = Field(primary_key=True, sa_type=build_enum_type(SeasonPeriod))
    group: StatGroup = Field(primary_key=True, sa_type=build_enum_type(StatGroup))
    values: dict[str, float] = Field(sa_type=JSONB)


class LeaderRow(LeagueTableRow, table=True):
    __tablename__ = "leader_rows"

    stat: StatCode = Field(primary_key=True, sa_type=build_enum_type(StatCode))
    rank: int
    player_id: str
    player_name: str
    value: float
