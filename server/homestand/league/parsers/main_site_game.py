"""The main site's `POST /box/getlive` response: one complete game."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field

from homestand.league.codes import GameStatus, Position
from homestand.league.errors import LeagueNoDataError, LeagueParseError
from homestand.league.parsers.box_score import (
    BattingRow,
    PitchingRow,
    build_batting_line,
    build_pitching_line,
)
from homestand.league.parsers.game_log import LogRow, parse_log
from homestand.league.parsers.main_site_wire import (
    EncodedRows,
    GameRow,
    build_common_header,
    decode_member,
    validate_response,
)
from homestand.league.parsers.report import build_report
from homestand.league.parsers.wire import (
    AWAY_SIDE,
    HOME_SIDE,
    Count,
    Inning,
    Name,
    OptionalPlayerId,
    PlayerId,
    Side,
    WireModel,
    build_optional_player,
    build_player,
)
from homestand.league.types import BattingLine, GameHeader, GameReport, LineupSlot, TeamReport

_DELAYED_STATUS_CODE = 8
_STATUSES = {
    1: GameStatus.SCHEDULED,
    2: GameStatus.LIVE,
    3: GameStatus.FINAL,
    4: GameStatus.SCHEDULED,  # Lineups posted.
    5: GameStatus.CANCELLED,
    6: GameStatus.POSTPONED,
    7: GameStatus.SUSPENDED,
    _DELAYED_STATUS_CODE: GameStatus.LIVE,
}
_POSITIONS: dict[str | None, Position] = {
    "0": Position.DESIGNATED_HITTER,
    "1": Position.PITCHER,
    "2": Position.CATCHER,
    "3": Position.FIRST_BASE,
    "4": Position.SECOND_BASE,
    "5": Position.THIRD_BASE,
    "6": Position.SHORTSTOP,
    "7": Position.LEFT_FIELD,
    "8": Position.CENTER_FIELD,
    "9": Position.RIGHT_FIELD,
}
_STARTER_EVENT_NUMBER = "0000000000"


class _GameDetail(GameRow):
    status_code: Literal[1, 2, 3, 4, 5, 6, 7, 8] = Field(alias="GameStatus")
    away_score: Count | None = Field(alias="VisitingTotalScore")
    home_score: Count | None = Field(alias="HomeTotalScore")
    away_starter_id: OptionalPlayerId = Field(alias="VisitingFirstAcnt")
    away_starter_name: Name | None = Field(alias="VisitingFirstMover")
    home_starter_id: OptionalPlayerId = Field(alias="HomeFirstAcnt")
    home_starter_name: Name | None = Field(alias="HomeFirstMover")
    losing_pitcher_id: OptionalPlayerId = Field(alias="LosePitcherAcnt")
    losing_pitcher_name: Name | None = Field(alias="LosePitcherName")
    saving_pitcher_id: OptionalPlayerId = Field(alias="CloserPitcherAcnt")
    saving_pitcher_name: Name | None = Field(alias="CloserPitcherName")
    mvp_batter_name: Name | None = Field(alias="HitterName")
    mvp_pitcher_name: Name | None = Field(alias="PitcherName")
    attendance: int | None = Field(alias="AudienceCnt", default=None, ge=0, le=999_999)


class _LineupRow(WireModel):
    """One period that a player spends at one position."""

    side: Side = Field(alias="VisitingHomeType")
    player_id: PlayerId = Field(alias="Acnt")
    player_name: Name = Field(alias="CHName")
    uniform_number: Name | None = Field(alias="UniformNo")
    batting_order: int = Field(alias="Lineup", ge=0, le=9)
    first_event_number: str = Field(alias="MainEventNoS")
    # `DefendStationCode` is not read: it says DH for pinch hitters and pinch runners.
    position_number: str | None = Field(alias="DefendStation", pattern=r"^[0-9]*$")
    substitute_role: str | None = Field(alias="PinchHitterRunner")

    @property
    def is_starter(self) -> bool:
        return self.first_event_number == _STARTER_EVENT_NUMBER

    @property
    def position(self) -> Position:
        if self.substitute_role == "代跑":
            return Position.PINCH_RUNNER
        return _POSITIONS.get(self.position_number, Position.PINCH_HITTER)


class _LineScoreRow(WireModel):
    side: Side = Field(alias="VisitingHomeType")
    inning: Inning = Field(alias="InningSeq")
    runs: Count = Field(alias="ScoreCnt")
    hits: Count = Field(alias="HittingCnt")
    errors: Count = Field(alias="ErrorCnt")


class _BattingRow(BattingRow):
    side: Side = Field(alias="VisitingHomeType")


class _PitchingRow(PitchingRow):
    side: Side = Field(alias="VisitingHomeType")


class _GameResponse(WireModel):
    # `GameDetailJson` is not read: it lists every game of the date.
    detail: Annotated[_GameDetail | None, BeforeValidator(decode_member)] = Field(
        alias="CurtGameDetailJson"
    )
    log: EncodedRows[LogRow] = Field(alias="LiveLogJson", default=())
    lineups: EncodedRows[_LineupRow] = Field(alias="FirstSnoJson", default=())
    line_score: EncodedRows[_LineScoreRow] = Field(alias="ScoreboardJson", default=())
    batting: EncodedRows[_BattingRow] = Field(alias="BattingJson", default=())
    pitching: EncodedRows[_PitchingRow] = Field(alias="PitchingJson", default=())


def parse_main_site_game(body: bytes) -> GameReport:
    response = validate_response(_GameResponse, body)
    if response.detail is None:
        raise LeagueNoDataError("the response has an empty CurtGameDetailJson")
    header = _build_header(response.detail)
    if header.status is GameStatus.FINAL:
        _require_all_members(response)
    return build_report(
        header,
        away=_build_team_report(response, AWAY_SIDE),
        home=_build_team_report(response, HOME_SIDE),
        log=parse_log(response.log),
    )


def _require_all_members(response: _GameResponse) -> None:
    """A member can be absent until it has rows. In a final game, its absence is a new layout."""
    for name, field in _GameResponse.model_fields.items():
        if name not in response.model_fields_set:
            raise LeagueParseError(field.alias or name, "Field required in a final game")


def _build_header(detail: _GameDetail) -> GameHeader:
    return replace(
        build_common_header(detail, _STATUSES[detail.status_code]),
        is_delayed=detail.status_code == _DELAYED_STATUS_CODE,
        away_starter=build_optional_player(detail.away_starter_id, detail.away_starter_name),
        home_starter=build_optional_player(detail.home_starter_id, detail.home_starter_name),
        losing_pitcher=build_optional_player(detail.losing_pitcher_id, detail.losing_pitcher_name),
        saving_pitcher=build_optional_player(detail.saving_pitcher_id, detail.saving_pitcher_name),
        mvp=build_optional_player(detail.mvp_id, detail.mvp_batter_name or detail.mvp_pitcher_name),
        attendance=detail.attendance or None,
    )


def _build_team_report(response: _GameResponse, side: str) -> TeamReport:
    lineup_rows = sorted(
        (row for row in response.lineups if row.side == side),
        key=lambda row: (row.batting_order, row.first_event_number),
    )
    starter_rows = {row.batting_order: row for row in lineup_rows if row.is_starter}
    line_score_rows = [row for row in response.line_score if row.side == side]
    runs_by_inning = {row.inning: row.runs for row in line_score_rows}
    innings = range(1, max(runs_by_inning, default=0) + 1)
    return TeamReport(
        lineup=tuple(_build_lineup_slot(row) for row in starter_rows.values()),
        inning_runs=tuple(runs_by_inning.get(inning, 0) for inning in innings),
        hits=sum(row.hits for row in line_score_rows),
        errors=sum(row.errors for row in line_score_rows),
        batting=_build_batting([row for row in response.batting if row.side == side], lineup_rows),
        pitching=tuple(build_pitching_line(row) for row in response.pitching if row.side == side),
    )


def _build_lineup_slot(row: _LineupRow) -> LineupSlot:
    return LineupSlot(
        batting_order=row.batting_order,
        player=build_player(row.player_id, row.player_name),
        position=row.position,
        uniform_number=row.uniform_number or None,
    )


def _build_batting(
    batting_rows: Sequence[_BattingRow], lineup_rows: Sequence[_LineupRow]
) -> tuple[BattingLine, ...]:
    """Batting rows are unordered and have no position; `lineup_rows` supplies both."""
    batter_rows = [row for row in lineup_rows if row.batting_order]
    lines = []
    for batting_row in batting_rows:
        periods = [row for row in batter_rows if row.player_id == batting_row.player_id]
        lines.append(
            build_batting_line(
                batting_row,
                batting_order=periods[0].batting_order if periods else None,
                positions=tuple(dict.fromkeys(period.position for period in periods)),
                is_starter=any(period.is_starter for period in periods),
            )
        )
    indexes = {row.player_id: index for index, row in enumerate(batter_rows)}
    return tuple(sorted(lines, key=lambda line: indexes.get(line.player.id, len(batter_rows))))
