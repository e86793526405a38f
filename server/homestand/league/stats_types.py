"""Parsed standings, team statistics and leaderboards."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from homestand.league.codes import SeasonPeriod
from homestand.league.types import PlayerRef, TeamRef


class StreakKind(StrEnum):
    WIN = "win"
    LOSS = "loss"
    TIE = "tie"


class StatGroup(StrEnum):
    BATTING = "batting"
    PITCHING = "pitching"
    FIELDING = "fielding"


class StatCode(StrEnum):
    """Abbreviation of a statistic. Its meaning depends on the `StatGroup`."""

    GAMES = "G"
    AT_BATS = "AB"
    RUNS = "R"
    RUNS_BATTED_IN = "RBI"
    HITS = "H"
    HOME_RUNS = "HR"
    TOTAL_BASES = "TB"
    STRIKEOUTS = "SO"
    WALKS = "BB"
    STOLEN_BASES = "SB"
    ON_BASE_PERCENTAGE = "OBP"
    SLUGGING_PERCENTAGE = "SLG"
    BATTING_AVERAGE = "AVG"
    WINS = "W"
    SAVES = "SV"
    HOLDS = "HLD"
    BATTERS_FACED = "BF"
    PITCHES = "NP"
    WILD_PITCHES = "WP"
    BALKS = "BK"
    EARNED_RUNS = "ER"
    WALKS_AND_HITS_PER_INNING = "WHIP"
    EARNED_RUN_AVERAGE = "ERA"
    TOTAL_CHANCES = "TC"
    PUTOUTS = "PO"
    ASSISTS = "A"
    ERRORS = "E"
    DOUBLE_PLAYS = "DP"
    TRIPLE_PLAYS = "TP"
    PICKOFFS = "PK"
    PASSED_BALLS = "PB"
    CAUGHT_STEALING = "CS"
    STOLEN_BASES_ALLOWED = "SBA"
    FIELDING_PERCENTAGE = "FPCT"


LEADERBOARD_GROUPS = {
    StatCode.BATTING_AVERAGE: StatGroup.BATTING,
    StatCode.HOME_RUNS: StatGroup.BATTING,
    StatCode.RUNS_BATTED_IN: StatGroup.BATTING,
    StatCode.HITS: StatGroup.BATTING,
    StatCode.STOLEN_BASES: StatGroup.BATTING,
    StatCode.EARNED_RUN_AVERAGE: StatGroup.PITCHING,
    StatCode.STRIKEOUTS: StatGroup.PITCHING,
    StatCode.SAVES: StatGroup.PITCHING,
    StatCode.WINS: StatGroup.PITCHING,
    StatCode.HOLDS: StatGroup.PITCHING,
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Record:
    wins: int
    losses: int
    ties: int

    @property
    def game_count(self) -> int:
        return self.wins + self.losses + self.ties


@dataclass(frozen=True, slots=True)
class Streak:
    kind: StreakKind
    length: int


@dataclass(frozen=True, slots=True, kw_only=True)
class TeamStanding:
    """`rank` is the league's own. Past seasons have no `streak` or `last_ten`."""

    team: TeamRef
    rank: int
    record: Record
    win_percentage: float
    games_behind: float
    streak: Streak | None
    last_ten: Record | None


@dataclass(frozen=True, slots=True, kw_only=True)
class TeamStatLine:
    team: TeamRef
    group: StatGroup
    values: Mapping[StatCode, float]


@dataclass(frozen=True, slots=True, kw_only=True)
class PeriodTables:
    """The standings and team statistics of one `SeasonPeriod`. Both are empty before its start."""

    standings: tuple[TeamStanding, ...]
    team_stats: tuple[TeamStatLine, ...]


@dataclass(frozen=True, slots=True, kw_only=True)
class SeasonTables:
    season: int
    periods: Mapping[SeasonPeriod, PeriodTables]


@dataclass(frozen=True, slots=True, kw_only=True)
class Leader:
    rank: int
    player: PlayerRef
    team: TeamRef
    value: float


@dataclass(frozen=True, slots=True, kw_only=True)
class Leaderboard:
    group: StatGroup
    stat: StatCode
    leaders: tuple[Leader, ...]


@dataclass(frozen=True, slots=True, kw_only=True)
class SeasonLeaderboards:
    season: int
    leaderboards: tuple[Leaderboard, ...]
