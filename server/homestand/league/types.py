"""Parsed games. Every datetime is timezone-aware, and every date is an Asia/Taipei date."""

from dataclasses import dataclass
from datetime import date, datetime

from homestand.league.codes import (
    EventKind,
    GameStatus,
    Half,
    PitchResult,
    PitchType,
    PlateAppearanceResult,
    Position,
    RunnerPlay,
    SeasonPeriod,
    SubstitutionKind,
)
from homestand.league.game_id import GameId


@dataclass(frozen=True, slots=True)
class TeamRef:
    """`id` is the league's team code, such as `ACN011`."""

    id: str
    name: str


@dataclass(frozen=True, slots=True)
class PlayerRef:
    """`name` has no registration mark. It is empty for a starter that the schedule announces."""

    id: str
    name: str


@dataclass(frozen=True, slots=True, kw_only=True)
class GameHeader:
    """The fields that a schedule row and a game report share.

    `date` and `start_time` are those of the current date: for a suspended game, its resumption.
    `is_delayed` is true only while a live game is interrupted. Scores are 0 before the game.
    """

    id: GameId
    status: GameStatus
    is_delayed: bool = False
    season_half: SeasonPeriod | None = None
    date: date
    start_time: datetime
    end_time: datetime | None = None
    venue_name: str
    away_team: TeamRef
    home_team: TeamRef
    away_score: int
    home_score: int
    away_starter: PlayerRef | None = None
    home_starter: PlayerRef | None = None
    winning_pitcher: PlayerRef | None = None
    losing_pitcher: PlayerRef | None = None
    saving_pitcher: PlayerRef | None = None
    mvp: PlayerRef | None = None
    attendance: int | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class EarlierDate:
    """A superseded date of a game. `status` is `POSTPONED` or `SUSPENDED`."""

    date: date
    start_time: datetime
    venue_name: str
    status: GameStatus


@dataclass(frozen=True, slots=True)
class ScheduleGame:
    """`earlier_dates` is oldest first and never includes `header.date`."""

    header: GameHeader
    earlier_dates: tuple[EarlierDate, ...] = ()


@dataclass(frozen=True, slots=True)
class Bases:
    first: bool = False
    second: bool = False
    third: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class PitchTracking:
    """Radar data. Distances are in meters; `plate_z` is the height above the ground.

    `plate_x` is from the catcher's view: positive is the first-base side.
    """

    plate_x: float
    plate_z: float
    speed_kmh: float
    spin_rpm: int
    pitch_type: PitchType | None


@dataclass(frozen=True, slots=True, kw_only=True)
class Substitution:
    """`player_name` enters the game or, in a `POSITION_CHANGE`, moves to `position`."""

    kind: SubstitutionKind
    player_name: str
    replaced_player_name: str | None
    position: Position | None


@dataclass(frozen=True, slots=True, kw_only=True)
class LogEvent:
    """One log row. The count, outs, bases and score are the state after the event.

    `event_number` is unique within a game and sorts as text. The events of one plate appearance
    share `inning`, `half` and `plate_appearance_index`. `result` is set only on the event that
    completes it, and `direction` is then the fielder or the field that the ball was hit to.
    `pitcher_pitch_count` is the running total of `pitcher`.
    """

    event_number: str
    inning: int
    half: Half
    plate_appearance_index: int
    kind: EventKind
    text: str
    batter: PlayerRef | None
    batting_order: int | None
    pitcher: PlayerRef | None
    pitcher_pitch_count: int
    balls: int
    strikes: int
    outs: int
    bases: Bases
    away_score: int
    home_score: int
    runs_scored: int
    pitch_result: PitchResult | None = None
    result: PlateAppearanceResult | None = None
    direction: Position | None = None
    runner_play: RunnerPlay | None = None
    substitutions: tuple[Substitution, ...] = ()
    tracking: PitchTracking | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Situation:
    """The state after the last event.

    After a completed plate appearance or the third out the count is 0-0, and `batter` and
    `pitcher` remain those of the last event. Either is `None` while the log does not identify
    the player. With three outs the bases are empty.
    """

    inning: int
    half: Half
    outs: int
    balls: int
    strikes: int
    bases: Bases
    batter: PlayerRef | None
    batting_order: int | None
    pitcher: PlayerRef | None
    pitcher_pitch_count: int


@dataclass(frozen=True, slots=True, kw_only=True)
class LineupSlot:
    """A starter. `batting_order` is 0 for a pitcher who does not bat."""

    batting_order: int
    player: PlayerRef
    position: Position
    uniform_number: str | None


@dataclass(frozen=True, slots=True, kw_only=True)
class BattingLine:
    """`positions` lists the player's positions in the order played."""

    player: PlayerRef
    batting_order: int | None
    positions: tuple[Position, ...]
    is_starter: bool
    plate_appearances: int
    at_bats: int
    runs: int
    hits: int
    runs_batted_in: int
    home_runs: int
    walks: int
    strikeouts: int
    stolen_bases: int


@dataclass(frozen=True, slots=True, kw_only=True)
class PitchingLine:
    """`outs_recorded` is innings pitched times 3."""

    player: PlayerRef
    outs_recorded: int
    pitch_count: int
    hits: int
    runs: int
    earned_runs: int
    home_runs: int
    walks: int
    strikeouts: int


@dataclass(frozen=True, slots=True, kw_only=True)
class TeamReport:
    """One team's starting lineup, line score and box score.

    `inning_runs` has one item per half-inning in which the team has batted, from the first.
    `batting` is in batting order and `pitching` in order of appearance.
    """

    lineup: tuple[LineupSlot, ...] = ()
    inning_runs: tuple[int, ...] = ()
    hits: int = 0
    errors: int = 0
    batting: tuple[BattingLine, ...] = ()
    pitching: tuple[PitchingLine, ...] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class GameReport:
    """One read of a game. `events` is oldest first; `situation` is `None` while it is empty.

    `has_score_conflict` is true if the site's header and its log gave different scores. The
    score in `header` is then provisional, even for a final game.
    """

    header: GameHeader
    away: TeamReport
    home: TeamReport
    events: tuple[LogEvent, ...]
    situation: Situation | None
    has_score_conflict: bool = False

    @property
    def pitch_count(self) -> int:
        return sum(event.kind is EventKind.PITCH for event in self.events)

    @property
    def tracked_pitch_count(self) -> int:
        return sum(event.tracking is not None for event in self.events)
