"""The envelope and the game members that the main site's schedule and game responses share."""

from typing import Annotated, TypeVar

from pydantic import BeforeValidator, Field
from pydantic_core import from_json

from homestand.core.season import Season
from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.errors import LeagueNoDataError
from homestand.league.game_id import GameId
from homestand.league.parsers.wire import (
    Count,
    ModelT,
    Name,
    OptionalPlayerId,
    TaipeiDatetime,
    TeamCode,
    WireModel,
    build_optional_player,
    decode_json,
    validate_document,
)
from homestand.league.types import GameHeader, TeamRef

_SEASON_HALVES: dict[str | None, SeasonPeriod] = {
    "1": SeasonPeriod.FIRST_HALF,
    "2": SeasonPeriod.SECOND_HALF,
}


def decode_member(value: object) -> object:
    """Decode a data member, which is JSON text inside the JSON response."""
    return from_json(value.encode() or b"null") if isinstance(value, str) else value


def _decode_rows(value: object) -> object:
    rows = decode_member(value)
    return [] if rows is None else rows


RowT = TypeVar("RowT")
EncodedRows = Annotated[tuple[RowT, ...], BeforeValidator(_decode_rows)]


class _Envelope(WireModel):
    is_success: bool = Field(alias="Success")


class GameRow(WireModel):
    season: Season = Field(alias="Year")
    kind: GameKind = Field(alias="KindCode")
    number: int = Field(alias="GameSno", ge=1, le=9999)
    season_half_code: str | None = Field(alias="GameSeasonCode")
    game_date: TaipeiDatetime = Field(alias="GameDate")
    start_time: TaipeiDatetime = Field(alias="PreExeDate")
    end_time: TaipeiDatetime | None = Field(alias="GameDateTimeE")
    venue_name: Name | None = Field(alias="FieldAbbe")
    away_team_code: TeamCode = Field(alias="VisitingTeamCode")
    away_team_name: Name = Field(alias="VisitingTeamName")
    home_team_code: TeamCode = Field(alias="HomeTeamCode")
    home_team_name: Name = Field(alias="HomeTeamName")
    away_score: Count | None = Field(alias="VisitingScore")
    home_score: Count | None = Field(alias="HomeScore")
    winning_pitcher_id: OptionalPlayerId = Field(alias="WinningPitcherAcnt")
    winning_pitcher_name: Name | None = Field(alias="WinningPitcherName")
    mvp_id: OptionalPlayerId = Field(alias="MvpAcnt")

    @property
    def game_id(self) -> GameId:
        return GameId(self.season, self.kind, self.number)


def validate_response(model: type[ModelT], body: bytes) -> ModelT:
    document = decode_json(body)
    if not validate_document(_Envelope, document).is_success:
        raise LeagueNoDataError("the response has Success=false")
    return validate_document(model, document)


def build_common_header(row: GameRow, status: GameStatus) -> GameHeader:
    is_regular_season = row.kind is GameKind.REGULAR_SEASON
    return GameHeader(
        id=row.game_id,
        status=status,
        season_half=_SEASON_HALVES.get(row.season_half_code) if is_regular_season else None,
        date=row.game_date.date(),
        start_time=row.start_time,
        end_time=row.end_time if status is GameStatus.FINAL else None,
        venue_name=row.venue_name or "",
        away_team=TeamRef(row.away_team_code, row.away_team_name),
        home_team=TeamRef(row.home_team_code, row.home_team_name),
        away_score=row.away_score or 0,
        home_score=row.home_score or 0,
        winning_pitcher=build_optional_player(row.winning_pitcher_id, row.winning_pitcher_name),
    )
