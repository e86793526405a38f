"""Language-neutral codes for the values that the league publishes as Chinese text or numbers."""

from enum import StrEnum


class GameKind(StrEnum):
    """The league's `KindCode`."""

    REGULAR_SEASON = "A"
    PLAYOFF = "E"
    TAIWAN_SERIES = "C"
    ALL_STAR = "B"
    PRESEASON = "G"
    FARM_SEASON = "D"
    FARM_CHAMPIONSHIP = "F"
    INVITATIONAL = "H"
    EXHIBITION = "X"


class GameStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINAL = "final"
    POSTPONED = "postponed"
    SUSPENDED = "suspended"
    CANCELLED = "cancelled"


class SeasonPeriod(StrEnum):
    FIRST_HALF = "first_half"
    SECOND_HALF = "second_half"
    FULL_YEAR = "full_year"


class Half(StrEnum):
    """Half of an inning."""

    TOP = "top"
    BOTTOM = "bottom"


class Position(StrEnum):
    PITCHER = "P"
    CATCHER = "C"
    FIRST_BASE = "1B"
    SECOND_BASE = "2B"
    THIRD_BASE = "3B"
    SHORTSTOP = "SS"
    LEFT_FIELD = "LF"
    CENTER_FIELD = "CF"
    RIGHT_FIELD = "RF"
    DESIGNATED_HITTER = "DH"
    PINCH_HITTER = "PH"
    PINCH_RUNNER = "PR"


class EventKind(StrEnum):
    """Kind of a log event. Only `PITCH` counts toward a pitch total."""

    PITCH = "pitch"
    AWARDED_BALL = "awarded_ball"
    AWARDED_STRIKE = "awarded_strike"
    SUBSTITUTION = "substitution"
    PICKOFF_THROW = "pickoff_throw"
    MOUND_VISIT = "mound_visit"
    BALK = "balk"
    INTENTIONAL_WALK = "intentional_walk"
    TIEBREAK_RUNNER = "tiebreak_runner"
    OTHER = "other"


class PitchResult(StrEnum):
    """`STRIKE` is a strike whose wording is not recognized."""

    BALL = "ball"
    HIT_BY_PITCH = "hit_by_pitch"
    CALLED_STRIKE = "called_strike"
    SWINGING_STRIKE = "swinging_strike"
    FOUL = "foul"
    FOUL_BUNT = "foul_bunt"
    FOUL_TIP = "foul_tip"
    MISSED_BUNT = "missed_bunt"
    IN_PLAY = "in_play"
    STRIKE = "strike"


class PitchType(StrEnum):
    FASTBALL = "fastball"
    BREAKING_BALL = "breaking_ball"


class PlateAppearanceResult(StrEnum):
    """`OTHER` is a completed plate appearance whose wording is not recognized."""

    SINGLE = "single"
    INFIELD_SINGLE = "infield_single"
    DOUBLE = "double"
    GROUND_RULE_DOUBLE = "ground_rule_double"
    TRIPLE = "triple"
    HOME_RUN = "home_run"
    INSIDE_THE_PARK_HOME_RUN = "inside_the_park_home_run"
    WALK = "walk"
    INTENTIONAL_WALK = "intentional_walk"
    HIT_BY_PITCH = "hit_by_pitch"
    STRIKEOUT = "strikeout"
    UNCAUGHT_THIRD_STRIKE = "uncaught_third_strike"
    GROUNDOUT = "groundout"
    FLYOUT = "flyout"
    FOUL_OUT = "foul_out"
    INFIELD_FLY = "infield_fly"
    DOUBLE_PLAY = "double_play"
    TRIPLE_PLAY = "triple_play"
    SACRIFICE_BUNT = "sacrifice_bunt"
    SACRIFICE_FLY = "sacrifice_fly"
    FIELDERS_CHOICE = "fielders_choice"
    REACHED_ON_ERROR = "reached_on_error"
    CATCHER_INTERFERENCE = "catcher_interference"
    BATTER_INTERFERENCE = "batter_interference"
    OTHER = "other"


class RunnerPlay(StrEnum):
    """A play on the bases that is not the batter's result."""

    STOLEN_BASE = "stolen_base"
    CAUGHT_STEALING = "caught_stealing"
    PICKED_OFF = "picked_off"
    WILD_PITCH = "wild_pitch"
    PASSED_BALL = "passed_ball"
    ERROR = "error"


class SubstitutionKind(StrEnum):
    PITCHER = "pitcher"
    PINCH_HITTER = "pinch_hitter"
    PINCH_RUNNER = "pinch_runner"
    FIELDER = "fielder"
    POSITION_CHANGE = "position_change"
