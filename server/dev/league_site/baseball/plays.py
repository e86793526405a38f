"""A game is a list of plays. Log rows and statistics are both derived from it."""

from collections.abc import Sequence
from enum import IntEnum, StrEnum, auto
from typing import NamedTuple

from dev.league_site.baseball.rosters import Player, Position

BATTERS_BOX = 0
HOME_PLATE = 4
OUT = -1


class Side(IntEnum):
    """Values are the league's `VisitingHomeType`."""

    AWAY = 1
    HOME = 2


OPPONENTS = {Side.AWAY: Side.HOME, Side.HOME: Side.AWAY}


class Outcome(StrEnum):
    SINGLE = auto()
    DOUBLE = auto()
    TRIPLE = auto()
    HOME_RUN = auto()
    STRIKEOUT = auto()
    GROUNDOUT = auto()
    FLYOUT = auto()
    DOUBLE_PLAY = auto()
    ERROR = auto()
    WALK = auto()
    HIT_BY_PITCH = auto()
    SACRIFICE_BUNT = auto()
    SACRIFICE_FLY = auto()
    STOLEN_BASE = auto()
    CAUGHT_STEALING = auto()
    WILD_PITCH = auto()
    PICKOFF_THROW = auto()
    TIEBREAK_RUNNER = auto()
    PITCHING_CHANGE = auto()
    PINCH_HITTER = auto()
    POSITION_CHANGE = auto()
    # Pitches of a plate appearance that has no result yet.
    PENDING = auto()


HIT_BASES = {Outcome.SINGLE: 1, Outcome.DOUBLE: 2, Outcome.TRIPLE: 3, Outcome.HOME_RUN: 4}
AT_BAT_OUTCOMES = {
    *HIT_BASES,
    Outcome.STRIKEOUT,
    Outcome.GROUNDOUT,
    Outcome.FLYOUT,
    Outcome.DOUBLE_PLAY,
    Outcome.ERROR,
}
PLATE_APPEARANCE_OUTCOMES = {
    *AT_BAT_OUTCOMES,
    Outcome.WALK,
    Outcome.HIT_BY_PITCH,
    Outcome.SACRIFICE_BUNT,
    Outcome.SACRIFICE_FLY,
}
RUNNER_OUTCOMES = {Outcome.STOLEN_BASE, Outcome.CAUGHT_STEALING, Outcome.WILD_PITCH}
SUBSTITUTION_OUTCOMES = {Outcome.PITCHING_CHANGE, Outcome.PINCH_HITTER, Outcome.POSITION_CHANGE}


class Runner(NamedTuple):
    player: Player
    slot: int
    responsible_pitcher: Player
    is_earned: bool = True


class Advance(NamedTuple):
    runner: Runner
    from_base: int
    to_base: int


class Situation(NamedTuple):
    """The state before a play. `batter_number` counts batters within the half-inning."""

    inning: int
    side: Side
    batter_number: int
    slot: int
    batter: Player
    pitcher: Player
    outs: int
    bases: dict[int, Runner]

    @property
    def plate_appearance_key(self) -> tuple[int, Side, int]:
        return self.inning, self.side, self.batter_number


class Play(NamedTuple):
    """`pitches` holds one `Pitch` character a pitch. `advances` starts with the lead runner."""

    situation: Situation
    outcome: Outcome
    pitches: str = ""
    advances: Sequence[Advance] = ()
    out_count: int = 0
    run_count: int = 0
    rbi_count: int = 0
    position: Position = Position.PITCHER
    replaced_player: Player | None = None


def count_pitches(plays: Sequence[Play]) -> int:
    return sum(len(play.pitches) for play in plays)


def count_runs(plays: Sequence[Play], side: Side) -> int:
    return sum(play.run_count for play in plays if play.situation.side is side)


def truncate_plays(plays: Sequence[Play], pitch_count: int) -> list[Play]:
    """Return the plays as they stood just after pitch number `pitch_count`."""
    truncated = []
    remaining_count = pitch_count
    for play in plays:
        if remaining_count <= 0:
            break
        if len(play.pitches) > remaining_count:
            truncated.append(Play(play.situation, Outcome.PENDING, play.pitches[:remaining_count]))
        else:
            truncated.append(play)
        remaining_count -= len(play.pitches)
    return truncated
