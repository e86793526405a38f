"""The pitch-by-pitch log. Both sites use the same row format."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import Field

from homestand.league.codes import EventKind, Half, PitchResult
from homestand.league.parsers import base_running, play_text
from homestand.league.parsers.tracking import TrackingRecord, build_tracking
from homestand.league.parsers.wire import (
    AWAY_SIDE,
    Count,
    CountOrZero,
    Flag,
    Inning,
    Name,
    OptionalPlayerId,
    Side,
    Text,
    WireModel,
    build_optional_player,
)
from homestand.league.types import Bases, LogEvent

OUTS_PER_INNING = 3

# A marker row repeats the event number and the flags of the row before it.
_END_MARKER = "比賽結束"
_CALLED_GAME_MARKER = "主審裁定比賽結束"
_DELAY_MARKER = "比賽因故暫停中"
_MARKERS = {_END_MARKER, _CALLED_GAME_MARKER, _DELAY_MARKER}


class LogRow(WireModel):
    """`OutCnt` is not read: it is often wrong on rows that are not pitches."""

    event_number: str = Field(alias="MainEventNo", pattern=r"^[0-9]{10}$")
    inning: Inning = Field(alias="InningSeq")
    side: Side = Field(alias="VisitingHomeType")
    plate_appearance_index: CountOrZero = Field(alias="BattingOrder")
    text: Text = Field(alias="Content")
    result_label: Name | None = Field(alias="BattingActionName")
    is_ball: Flag = Field(alias="IsBall")
    is_strike: Flag = Field(alias="IsStrike")
    is_substitution: Flag = Field(alias="IsChangePlayer")
    balls: CountOrZero = Field(alias="BallCnt")
    strikes: CountOrZero = Field(alias="StrikeCnt")
    first_base_runner: Name | None = Field(alias="FirstBase")
    second_base_runner: Name | None = Field(alias="SecondBase")
    third_base_runner: Name | None = Field(alias="ThirdBase")
    away_score: Count = Field(alias="VisitingScore")
    home_score: Count = Field(alias="HomeScore")
    batter_id: OptionalPlayerId = Field(alias="HitterAcnt")
    batter_name: Name | None = Field(alias="HitterName")
    batting_order: Count | None = Field(alias="HitterLineup")
    pitcher_id: OptionalPlayerId = Field(alias="PitcherAcnt")
    pitcher_name: Name | None = Field(alias="PitcherName")
    pitcher_pitch_count: CountOrZero = Field(alias="PitchCnt")
    tracking: TrackingRecord | None = Field(alias="Trackman", default=None)

    @property
    def half(self) -> Half:
        return Half.TOP if self.side == AWAY_SIDE else Half.BOTTOM

    @property
    def changes_count(self) -> bool:
        return self.is_ball or self.is_strike


@dataclass(frozen=True, slots=True, kw_only=True)
class GameLog:
    """`is_called` means that the umpire ended the game early."""

    events: tuple[LogEvent, ...]
    is_called: bool
    is_delayed: bool


def parse_log(rows: Sequence[LogRow]) -> GameLog:
    rows = sorted(rows, key=lambda row: row.event_number)
    events: list[LogEvent] = []
    for row in rows:
        previous = events[-1] if events else None
        is_repeated = previous is not None and previous.event_number == row.event_number
        if row.text not in _MARKERS and not is_repeated:
            events.append(_parse_row(row, previous))

    last_text = rows[-1].text if rows else None
    return GameLog(
        events=tuple(events),
        is_called=last_text == _CALLED_GAME_MARKER,
        is_delayed=last_text == _DELAY_MARKER,
    )


def _parse_row(row: LogRow, previous: LogEvent | None) -> LogEvent:
    text = "\n".join(" ".join(line.split()) for line in row.text.splitlines())
    kind = play_text.parse_event_kind(
        text, changes_count=row.changes_count, is_substitution=row.is_substitution
    )
    # Scorers occasionally flag a pitch as neither a ball nor a strike.
    if kind is EventKind.OTHER and _is_pitch_count_incremented(row, previous):
        kind = EventKind.PITCH
    pitch_result = result = direction = tracking = None
    if kind is EventKind.PITCH:
        pitch_result = play_text.parse_pitch_result(text, is_ball=row.is_ball)
        tracking = build_tracking(row.tracking)
    if pitch_result is PitchResult.IN_PLAY:
        direction = play_text.parse_direction(row.result_label or "", text)
    # The result label is on every row of a plate appearance, so the text identifies the last.
    if kind is not EventKind.TIEBREAK_RUNNER and base_running.has_batter_result(text):
        result = play_text.parse_plate_appearance_result(row.result_label or "", text)

    balls, strikes = _get_count(row, previous)
    outs = _get_outs(row, previous)
    return LogEvent(
        event_number=row.event_number,
        inning=row.inning,
        half=row.half,
        plate_appearance_index=row.plate_appearance_index,
        kind=kind,
        text=text,
        batter=build_optional_player(row.batter_id, row.batter_name),
        batting_order=row.batting_order or None,
        pitcher=build_optional_player(row.pitcher_id, row.pitcher_name),
        pitcher_pitch_count=row.pitcher_pitch_count,
        balls=balls,
        strikes=strikes,
        outs=outs,
        bases=Bases() if outs == OUTS_PER_INNING else _get_bases(row),
        away_score=row.away_score,
        home_score=row.home_score,
        runs_scored=_get_runs_scored(row, previous),
        pitch_result=pitch_result,
        result=result,
        direction=direction,
        runner_play=play_text.parse_runner_play(text),
        substitutions=play_text.parse_substitutions(text),
        tracking=tracking,
    )


def _is_same_half_inning(row: LogRow, event: LogEvent) -> bool:
    return (row.inning, row.half) == (event.inning, event.half)


def _is_pitch_count_incremented(row: LogRow, previous: LogEvent | None) -> bool:
    if previous is None or previous.pitcher is None or previous.pitcher.id != row.pitcher_id:
        return False
    return row.pitcher_pitch_count == previous.pitcher_pitch_count + 1


def _get_count(row: LogRow, previous: LogEvent | None) -> tuple[int, int]:
    if row.changes_count:
        return row.balls, row.strikes
    if previous and _is_same_half_inning(row, previous) and previous.result is None:
        return previous.balls, previous.strikes
    return 0, 0


def _get_outs(row: LogRow, previous: LogEvent | None) -> int:
    if out_total := base_running.parse_out_total(row.text):
        return out_total
    return previous.outs if previous and _is_same_half_inning(row, previous) else 0


def _get_bases(row: LogRow) -> Bases:
    runners = (row.first_base_runner, row.second_base_runner, row.third_base_runner)
    occupied_bases = [base for base, runner in enumerate(runners, start=1) if runner]
    return base_running.advance_runners(occupied_bases, row.text, row.batter_name or "")


def _get_runs_scored(row: LogRow, previous: LogEvent | None) -> int:
    if row.half is Half.TOP:
        return max(0, row.away_score - (previous.away_score if previous else 0))
    return max(0, row.home_score - (previous.home_score if previous else 0))
