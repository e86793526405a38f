from datetime import datetime

from homestand.core.schemas import Schema
from homestand.games.schemas import TeamRecord
from homestand.league.codes import SeasonPeriod
from homestand.league.stats_types import StatCode, StatGroup, StreakKind


class SeasonData(Schema):
    """`season` and `updated_at` are null if nothing is stored for the request."""

    season: int | None
    updated_at: datetime | None


class TeamEntry(Schema):
    """`team_name` is the league's Chinese name, for a former club that the app does not know."""

    team_id: str
    team_name: str


class TeamStreak(Schema):
    kind: StreakKind
    length: int


class StandingsEntry(TeamRecord, TeamEntry):
    """`games_behind` is 0 for the leader. A past season may have no `streak` or `last_ten`."""

    rank: int
    win_percentage: float
    games_behind: float
    streak: TeamStreak | None
    last_ten: TeamRecord | None


class StandingsTable(Schema):
    period: SeasonPeriod
    rows: list[StandingsEntry]


class Standings(SeasonData):
    """`tables` has one item per period in which a game has been played.

    `current_period` is the later of the halves in `tables`. `seasons` lists every season with
    standings, newest first.
    """

    seasons: list[int]
    current_period: SeasonPeriod
    tables: list[StandingsTable]


class TeamStatsEntry(TeamEntry):
    values: dict[StatCode, float]


class TeamStatsTable(Schema):
    """`stats` lists the keys of each row's `values` in display order."""

    period: SeasonPeriod
    group: StatGroup
    stats: list[StatCode]
    rows: list[TeamStatsEntry]


class TeamStats(SeasonData):
    tables: list[TeamStatsTable]


class LeaderboardEntry(TeamEntry):
    rank: int
    player_id: str
    player_name: str
    value: float


class LeaderboardTable(Schema):
    group: StatGroup
    stat: StatCode
    rows: list[LeaderboardEntry]


class Leaderboards(SeasonData):
    tables: list[LeaderboardTable]
