"""Translation of the log's Chinese wording into codes. Unknown wording is never an error."""

import re
from collections.abc import Mapping
from typing import TypeVar

from homestand.league.codes import (
    EventKind,
    PitchResult,
    PlateAppearanceResult,
    Position,
    RunnerPlay,
    SubstitutionKind,
)
from homestand.league.parsers.wire import strip_registration_marks
from homestand.league.types import Substitution

CodeT = TypeVar("CodeT")

# In the tables that `_find_code` searches, the first phrase that occurs in the text decides.
_AWARDED_CALLS = {"裁定壞球": EventKind.AWARDED_BALL, "裁定好球": EventKind.AWARDED_STRIKE}
_NON_PITCH_KINDS = {
    "突破僵局": EventKind.TIEBREAK_RUNNER,
    "故意四壞": EventKind.INTENTIONAL_WALK,
    "投手犯規": EventKind.BALK,
    "牽制": EventKind.PICKOFF_THROW,
    "教練暫停": EventKind.MOUND_VISIT,
}
_STRIKE_RESULTS = {
    "好球沒揮棒": PitchResult.CALLED_STRIKE,
    "揮棒落空": PitchResult.SWINGING_STRIKE,
    "界外球(觸擊)": PitchResult.FOUL_BUNT,
    "擊出界外球": PitchResult.FOUL,
    "擦棒被捕球": PitchResult.FOUL_TIP,
    "觸擊落空": PitchResult.MISSED_BUNT,
    "擊出": PitchResult.IN_PLAY,
    "封殺": PitchResult.IN_PLAY,
}
_RUNNER_PLAYS = {
    "盜壘刺": RunnerPlay.CAUGHT_STEALING,
    "盜壘": RunnerPlay.STOLEN_BASE,
    "暴投": RunnerPlay.WILD_PITCH,
    "捕逸": RunnerPlay.PASSED_BALL,
}

_RESULTS = {
    "一安": PlateAppearanceResult.SINGLE,
    "場安": PlateAppearanceResult.SINGLE,
    "內安": PlateAppearanceResult.INFIELD_SINGLE,
    "二安": PlateAppearanceResult.DOUBLE,
    "場二": PlateAppearanceResult.GROUND_RULE_DOUBLE,
    "三安": PlateAppearanceResult.TRIPLE,
    "全打": PlateAppearanceResult.HOME_RUN,
    "內全": PlateAppearanceResult.INSIDE_THE_PARK_HOME_RUN,
    "四壞": PlateAppearanceResult.WALK,
    "故四": PlateAppearanceResult.INTENTIONAL_WALK,
    "死球": PlateAppearanceResult.HIT_BY_PITCH,
    "三振": PlateAppearanceResult.STRIKEOUT,
    "不死三振": PlateAppearanceResult.UNCAUGHT_THIRD_STRIKE,
    "界飛": PlateAppearanceResult.FOUL_OUT,
    "內飛": PlateAppearanceResult.INFIELD_FLY,
    "雙殺": PlateAppearanceResult.DOUBLE_PLAY,
    "雙礙守": PlateAppearanceResult.DOUBLE_PLAY,
    "三殺": PlateAppearanceResult.TRIPLE_PLAY,
    "犧短": PlateAppearanceResult.SACRIFICE_BUNT,
    "犧短誤": PlateAppearanceResult.SACRIFICE_BUNT,
    "犧選": PlateAppearanceResult.SACRIFICE_BUNT,
    "犧飛": PlateAppearanceResult.SACRIFICE_FLY,
    "界犧飛": PlateAppearanceResult.SACRIFICE_FLY,
    "犧飛誤": PlateAppearanceResult.SACRIFICE_FLY,
    "犧飛趁": PlateAppearanceResult.SACRIFICE_FLY,
    "野選": PlateAppearanceResult.FIELDERS_CHOICE,
    "雙誤": PlateAppearanceResult.REACHED_ON_ERROR,
    "礙打": PlateAppearanceResult.CATCHER_INTERFERENCE,
    "礙守": PlateAppearanceResult.BATTER_INTERFERENCE,
    "三呎線": PlateAppearanceResult.BATTER_INTERFERENCE,
}
_FIELDED_RESULTS = {
    "滾": PlateAppearanceResult.GROUNDOUT,
    "飛": PlateAppearanceResult.FLYOUT,
    "失": PlateAppearanceResult.REACHED_ON_ERROR,
    "": PlateAppearanceResult.OTHER,
}
_POSITIONS_BY_INITIAL = {
    "投": Position.PITCHER,
    "捕": Position.CATCHER,
    "一": Position.FIRST_BASE,
    "二": Position.SECOND_BASE,
    "三": Position.THIRD_BASE,
    "游": Position.SHORTSTOP,
    "左": Position.LEFT_FIELD,
    "中": Position.CENTER_FIELD,
    "右": Position.RIGHT_FIELD,
    "指": Position.DESIGNATED_HITTER,
}
_REPLACEMENTS = {
    "投手": (SubstitutionKind.PITCHER, Position.PITCHER),
    "代打": (SubstitutionKind.PINCH_HITTER, Position.PINCH_HITTER),
    "代跑": (SubstitutionKind.PINCH_RUNNER, Position.PINCH_RUNNER),
}

_FIELDED_RESULT = re.compile(r"([投捕一二三游左中右])([滾飛失]?)")
_FIELDER_OF_BATTER = re.compile(r"打者-[^。]*?(投|捕|[一二三]壘|游擊|[左中右]外野)手")
_DIRECTION = re.compile(r"([左中右]外野|(?:投|捕|[一二三]壘|游擊)(?:手|方向))")
_RUNNER_OUT = re.compile(r"跑者[^ 。][^。]*出局")
_RUNNER_ON_ERROR = re.compile(r"跑者[^。]* 因[^。]*失誤")
_SUBSTITUTION = re.compile(r"更換(投手|代打|代跑|選手|守備)：([^。\n]*?)=>([^。\n]+)")


def _find_code(text: str, codes_by_phrase: Mapping[str, CodeT]) -> CodeT | None:
    return next((code for phrase, code in codes_by_phrase.items() if phrase in text), None)


def parse_event_kind(text: str, *, changes_count: bool, is_substitution: bool) -> EventKind:
    if changes_count:
        return _find_code(text, _AWARDED_CALLS) or EventKind.PITCH
    if is_substitution:
        return EventKind.SUBSTITUTION
    return _find_code(text, _NON_PITCH_KINDS) or EventKind.OTHER


def parse_pitch_result(text: str, *, is_ball: bool) -> PitchResult:
    if is_ball or text.startswith("壞球"):
        return PitchResult.HIT_BY_PITCH if "觸身" in text else PitchResult.BALL
    return _find_code(text, _STRIKE_RESULTS) or PitchResult.STRIKE


def parse_runner_play(text: str) -> RunnerPlay | None:
    if runner_play := _find_code(text, _RUNNER_PLAYS):
        return runner_play
    if "牽制" in text and _RUNNER_OUT.search(text):
        return RunnerPlay.PICKED_OFF
    return RunnerPlay.ERROR if _RUNNER_ON_ERROR.search(text) else None


def parse_plate_appearance_result(result_label: str, text: str) -> PlateAppearanceResult:
    """`result_label` is the league's `BattingActionName`."""
    if result_label in _RESULTS:
        return _RESULTS[result_label]
    match = _FIELDED_RESULT.fullmatch(result_label)
    if match is None:
        return PlateAppearanceResult.OTHER
    # The league labels it an out even when the throw retires a runner and the batter is safe.
    if "趁傳上壘" in text:
        return PlateAppearanceResult.FIELDERS_CHOICE
    return _FIELDED_RESULTS[match[2]]


def parse_direction(result_label: str, text: str) -> Position | None:
    """Return the fielder of a ball in play or, if the text names none, the field it was hit to."""
    match = (
        _FIELDED_RESULT.fullmatch(result_label)
        or _FIELDER_OF_BATTER.search(text)
        or _DIRECTION.search(text)
    )
    return _parse_position(match[1]) if match else None


def parse_substitutions(text: str) -> tuple[Substitution, ...]:
    return tuple(_parse_substitution(*groups) for groups in _SUBSTITUTION.findall(text))


def _parse_substitution(label: str, before: str, after: str) -> Substitution:
    if label == "守備":  # <name>-<position>=><position>
        return Substitution(
            kind=SubstitutionKind.POSITION_CHANGE,
            player_name=strip_registration_marks(before.rsplit("-", 1)[0]),
            replaced_player_name=None,
            position=_parse_position(after),
        )
    if label == "選手":  # <position>-<name>=><position>-<name>
        return Substitution(
            kind=SubstitutionKind.FIELDER,
            player_name=strip_registration_marks(after.split("-", 1)[-1]),
            replaced_player_name=strip_registration_marks(before.split("-", 1)[-1]),
            position=_parse_position(after),
        )
    kind, position = _REPLACEMENTS[label]  # <name>=><name>
    return Substitution(
        kind=kind,
        player_name=strip_registration_marks(after),
        replaced_player_name=strip_registration_marks(before),
        position=position,
    )


def _parse_position(position_name: str) -> Position | None:
    return _POSITIONS_BY_INITIAL.get(position_name[:1])
