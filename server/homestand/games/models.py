import datetime as dt
from dataclasses import dataclass

from sqlmodel import Field, Index, SQLModel

from homestand.core.database import build_enum_type
from homestand.core.json_document import JsonDocument
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.types import GameReport, LogEvent, PitchTracking, Situation


class Team(SQLModel, table=True):
    __tablename__ = "teams"

    id: str = Field(primary_key=True)
    name_zh: str
    name_en: str
    short_name_zh: str
    short_name_en: str


class Venue(SQLModel, table=True):
    """A venue that is not in `venues.py` has no coordinates."""

    __tablename__ = "venues"

    id: str = Field(primary_key=True)
    name_zh: str
    name_en: str
    short_name_zh: str
    short_name_en: str
    latitude: float | None = None
    longitude: float | None = None


class Player(SQLModel, table=True):
    """`name` is empty while the league has announced a starter only by id."""

    __tablename__ = "players"

    id: str = Field(primary_key=True)
    name: str


@dataclass(frozen=True, slots=True, kw_only=True)
class GameDate:
    """One calendar date of a game. `ended_at` is when play ended or was called off that day."""

    date: dt.date
    start_time: dt.datetime
    venue_id: str
    status: GameStatus
    ended_at: dt.datetime | None


class Game(SQLModel, table=True):
    """`date`, `start_time`, `venue_id`, `status` and `ended_at` describe the current date."""

    __tablename__ = "games"
    __table_args__ = (Index("ix_games_season_date", "season", "date"),)

    id: str = Field(primary_key=True)
    season: int
    kind: GameKind = Field(sa_type=build_enum_type(GameKind))
    number: int
    season_half: SeasonPeriod | None = Field(sa_type=build_enum_type(SeasonPeriod))
    away_team_id: str = Field(foreign_key="teams.id")
    home_team_id: str = Field(foreign_key="teams.id")

    date: dt.date = Field(index=True)
    start_time: dt.datetime
    venue_id: str = Field(foreign_key="venues.id")
    status: GameStatus = Field(sa_type=build_enum_type(GameStatus), index=True)
    ended_at: dt.datetime | None = None
    earlier_dates: tuple[GameDate, ...] = Field(
        default=(), sa_type=JsonDocument(tuple[GameDate, ...])
    )

    is_delayed: bool = False
    away_score: int
    home_score: int
    # The site's header and its log disagree, so even a final score may change.
    has_score_conflict: bool = False
    # After the game, the situation is that of the last play.
    situation: Situation | None = Field(default=None, sa_type=JsonDocument(Situation))
    last_scoring_play: LogEvent | None = Field(default=None, sa_type=JsonDocument(LogEvent))

    away_starter_id: str | None = Field(default=None, foreign_key="players.id")
    home_starter_id: str | None = Field(default=None, foreign_key="players.id")
    winning_pitcher_id: str | None = Field(default=None, foreign_key="players.id")
    losing_pitcher_id: str | None = Field(default=None, foreign_key="players.id")
    saving_pitcher_id: str | None = Field(default=None, foreign_key="players.id")
    mvp_id: str | None = Field(default=None, foreign_key="players.id")
    attendance: int | None = None

    updated_at: dt.datetime
    # The last successful read of the game's report, whether or not anything had changed.
    read_at: dt.datetime | None = None
    has_read_failed: bool = False
    next_read_at: dt.datetime | None = Field(default=None, index=True)

    @property
    def current_date(self) -> GameDate:
        return GameDate(
            date=self.date,
            start_time=self.start_time,
            venue_id=self.venue_id,
            status=self.status,
            ended_at=self.ended_at,
        )

    @property
    def all_dates(self) -> tuple[GameDate, ...]:
        return (*self.earlier_dates, self.current_date)

    @property
    def team_ids(self) -> tuple[str, str]:
        return self.away_team_id, self.home_team_id

    @property
    def winner_id(self) -> str | None:
        """None for a tie, and until the game is final."""
        if self.status is not GameStatus.FINAL or self.away_score == self.home_score:
            return None
        return self.away_team_id if self.away_score > self.home_score else self.home_team_id


class StoredReport(SQLModel, table=True):
    """A game's lineups, log, line score and box score, which each read replaces whole.

    The events of `report` hold no tracking. It accumulates in `tracking`, by event number.
    """

    __tablename__ = "game_reports"

    game_id: str = Field(primary_key=True, foreign_key="games.id")
    report: GameReport = Field(sa_type=JsonDocument(GameReport))
    tracking: dict[str, PitchTracking] = Field(sa_type=JsonDocument(dict[str, PitchTracking]))


class BattingTotal(SQLModel, table=True):
    """A batter's totals in one final game, from which season averages are summed."""

    __tablename__ = "batting_totals"

    game_id: str = Field(primary_key=True, foreign_key="games.id")
    player_id: str = Field(primary_key=True, index=True)
    at_bats: int
    hits: int


class ThemeDay(SQLModel, table=True):
    """Keyed by date and not by game, so that a make-up game does not inherit the theme."""

    __tablename__ = "theme_days"

    date: dt.date = Field(primary_key=True)
    team_id: str = Field(primary_key=True, foreign_key="teams.id")
    title: str


class LeagueSource(SQLModel, table=True):
    """The outcome of the latest reads of the league's main site. The table has one row."""

    __tablename__ = "league_source"

    id: int = Field(default=1, primary_key=True)
    read_at: dt.datetime | None = None
    has_read_failed: bool = False
    blocked_until: dt.datetime | None = None
