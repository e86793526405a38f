"""The main site's `POST /schedule/getgamedatas` response: one season of one game kind."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, time
from typing import Literal

from pydantic import Field

from homestand.league.codes import GameStatus
from homestand.league.game_id import GameId
from homestand.league.parsers.main_site_wire import (
    EncodedRows,
    GameRow,
    build_common_header,
    validate_response,
)
from homestand.league.parsers.report import VOID_STATUSES
from homestand.league.parsers.wire import (
    Name,
    OptionalPlayerId,
    TaipeiDatetime,
    WireModel,
    build_optional_player,
)
from homestand.league.types import EarlierDate, GameHeader, ScheduleGame

_STATUSES_BY_RESULT_CODE = {
    "0": GameStatus.FINAL,
    "1": GameStatus.POSTPONED,
    "2": GameStatus.SUSPENDED,
    "4": GameStatus.CANCELLED,
}


class _ScheduleRow(GameRow):
    is_current: bool = Field(alias="PresentStatus")
    result_code: Literal["", "0", "1", "2", "4"] | None = Field(alias="GameResult")
    is_in_play: bool = Field(alias="IsPlayBall")
    interruption_flag: str | None = Field(alias="IsGameStop")
    first_pitch_time: TaipeiDatetime | None = Field(alias="GameDateTimeS")
    away_starter_id: OptionalPlayerId = Field(alias="VisitingPitcherAcnt")
    away_starter_name: Name | None = Field(alias="VisitingPitcherName")
    home_starter_id: OptionalPlayerId = Field(alias="HomePitcherAcnt")
    home_starter_name: Name | None = Field(alias="HomePitcherName")
    losing_pitcher_id: OptionalPlayerId = Field(alias="LoserPitcherAcnt")
    losing_pitcher_name: Name | None = Field(alias="LoserPitcherName")
    saving_pitcher_id: OptionalPlayerId = Field(alias="CloserAcnt")
    saving_pitcher_name: Name | None = Field(alias="CloserName")
    mvp_name: Name | None = Field(alias="MvpName")

    @property
    def status(self) -> GameStatus:
        # `IsPlayBall` stays set for some minutes after the end, so the result code decides first.
        if self.result_code:
            return _STATUSES_BY_RESULT_CODE[self.result_code]
        return GameStatus.LIVE if self.is_in_play else GameStatus.SCHEDULED


class _ScheduleResponse(WireModel):
    rows: EncodedRows[_ScheduleRow] = Field(alias="GameDatas")


def parse_schedule(body: bytes) -> tuple[ScheduleGame, ...]:
    """Return one item per game, ordered by id. A rescheduled game has one row per date."""
    rows_by_game: defaultdict[GameId, list[_ScheduleRow]] = defaultdict(list)
    for row in validate_response(_ScheduleResponse, body).rows:
        rows_by_game[row.game_id].append(row)
    return tuple(_build_game(rows_by_game[game_id]) for game_id in sorted(rows_by_game))


def _build_game(rows: Sequence[_ScheduleRow]) -> ScheduleGame:
    header = _build_header(max(rows, key=lambda row: (row.is_current, row.game_date)))
    rows_by_date = {row.game_date.date(): row for row in rows}
    earlier_dates = sorted(rows_by_date.keys() - {header.date})
    return ScheduleGame(
        header, tuple(_build_earlier_date(rows_by_date[date]) for date in earlier_dates)
    )


def _build_header(row: _ScheduleRow) -> GameHeader:
    header = replace(
        build_common_header(row, row.status),
        is_delayed=row.status is GameStatus.LIVE and row.interruption_flag == "1",
        start_time=_get_start_time(row),
        away_starter=build_optional_player(row.away_starter_id, row.away_starter_name),
        home_starter=build_optional_player(row.home_starter_id, row.home_starter_name),
        losing_pitcher=build_optional_player(row.losing_pitcher_id, row.losing_pitcher_name),
        saving_pitcher=build_optional_player(row.saving_pitcher_id, row.saving_pitcher_name),
        mvp=build_optional_player(row.mvp_id, row.mvp_name),
    )
    return replace(header, away_score=0, home_score=0) if row.status in VOID_STATUSES else header


def _build_earlier_date(row: _ScheduleRow) -> EarlierDate:
    is_suspended = row.status is GameStatus.SUSPENDED
    return EarlierDate(
        date=row.game_date.date(),
        start_time=_get_start_time(row),
        venue_name=row.venue_name or "",
        status=GameStatus.SUSPENDED if is_suspended else GameStatus.POSTPONED,
    )


def _get_start_time(row: _ScheduleRow) -> datetime:
    # On the first date of a suspended game, the league resets `PreExeDate` to midnight.
    if row.start_time.time() == time.min and row.first_pitch_time:
        return datetime.combine(row.game_date, row.first_pitch_time.timetz())
    return row.start_time
