"""Responses about one game. Only `GamePitchData` has a field for location, velocity or spin."""

from datetime import datetime

from homestand.core.schemas import Schema
from homestand.games.schemas import GameOverview, PlayerSummary
from homestand.league.codes import (
    EventKind,
    Half,
    PitchResult,
    PitchType,
    PlateAppearanceResult,
    Position,
    RunnerPlay,
    SubstitutionKind,
)


class PlayerChange(Schema):
    kind: SubstitutionKind
    player_name: str
    replaced_player_name: str | None
    position: Position | None


class PlayEvent(Schema):
    """A pitch or another log row. `text` is the league's; the count is that after the event."""

    event_number: str
    kind: EventKind
    text: str
    pitch_result: PitchResult | None
    result: PlateAppearanceResult | None
    runner_play: RunnerPlay | None
    substitutions: list[PlayerChange]
    runs_scored: int
    balls: int
    strikes: int


class PlateAppearanceHeader(Schema):
    """`result` is null while it is in progress, and if the half-inning ended on the bases."""

    id: str
    inning: int
    half: Half
    batter: PlayerSummary | None
    pitcher: PlayerSummary | None
    result: PlateAppearanceResult | None
    direction: Position | None


class PlateAppearance(PlateAppearanceHeader):
    """`events` is oldest first. The outs and the score are those after the last one."""

    runs_scored: int
    outs: int
    away_score: int
    home_score: int
    events: list[PlayEvent]


class TeamLineScore(Schema):
    inning_runs: list[int]
    hits: int
    errors: int


class CurrentPitcher(PlayerSummary):
    pitch_count: int
    strikeouts: int


class CurrentBatter(PlayerSummary):
    batting_order: int | None
    at_bats: int
    hits: int


class GameDetail(GameOverview):
    """The polled resource. Each `*_version` changes with that resource, and is null if it is empty.

    `plate_appearances` covers the latest half-inning, oldest first; `GameLog` has the rest.
    """

    updated_at: datetime
    attendance: int | None
    away_line_score: TeamLineScore
    home_line_score: TeamLineScore
    pitcher: CurrentPitcher | None
    batter: CurrentBatter | None
    plate_appearances: list[PlateAppearance]
    has_pitch_data: bool
    log_version: str | None
    lineups_version: str | None
    box_score_version: str | None


class GameLog(Schema):
    """The plate appearances before the latest half-inning, oldest first."""

    plate_appearances: list[PlateAppearance]


class LineupEntry(Schema):
    """`batting_order` is 0 for a pitcher who does not bat.

    `batting_average` is for the regular season before this game. It is null without an at-bat,
    and until all those games have been read.
    """

    batting_order: int
    player: PlayerSummary
    position: Position
    uniform_number: str | None
    batting_average: float | None


class GameLineups(Schema):
    """The starters. A list is empty until that team's lineup is announced."""

    away: list[LineupEntry]
    home: list[LineupEntry]


class BoxScoreBatter(Schema):
    player: PlayerSummary
    batting_order: int | None
    positions: list[Position]
    is_starter: bool
    at_bats: int
    runs: int
    hits: int
    runs_batted_in: int
    home_runs: int
    walks: int
    strikeouts: int
    stolen_bases: int


class BoxScorePitcher(Schema):
    player: PlayerSummary
    outs_recorded: int
    pitch_count: int
    hits: int
    runs: int
    earned_runs: int
    home_runs: int
    walks: int
    strikeouts: int


class TeamBoxScore(Schema):
    batting: list[BoxScoreBatter]
    pitching: list[BoxScorePitcher]


class GameBoxScore(Schema):
    away: TeamBoxScore
    home: TeamBoxScore


class PitchMeasurement(Schema):
    """Meters, from the catcher's view: `plate_x` is positive toward first base."""

    plate_x: float
    plate_z: float
    speed_kmh: float
    spin_rpm: int
    pitch_type: PitchType | None


class TrackedPitch(Schema):
    """`tracking` is null for a pitch that the radar missed."""

    event_number: str
    pitch_result: PitchResult | None
    balls: int
    strikes: int
    tracking: PitchMeasurement | None


class TrackedPlateAppearance(PlateAppearanceHeader):
    pitches: list[TrackedPitch]


class GamePitchData(Schema):
    """Every plate appearance with a pitch, oldest first. Empty if the game has no tracking."""

    plate_appearances: list[TrackedPlateAppearance]
