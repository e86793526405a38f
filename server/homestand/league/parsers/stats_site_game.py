"""The stats site's `GET /api/proxy/v1/games/{id}` response: one game with pitch tracking."""

import re
from typing import Annotated, Literal

from pydantic import AliasPath, Field, PlainValidator

from homestand.league.codes import GameStatus, Position
from homestand.league.errors import LeagueNoDataError
from homestand.league.game_id import GameId
from homestand.league.parsers.box_score import (
    BattingRow,
    PitchingRow,
    build_batting_line,
    build_pitching_line,
)
from homestand.league.parsers.game_log import LogRow, parse_log
from homestand.league.parsers.report import build_report
from homestand.league.parsers.wire import (
    Count,
    Inning,
    Name,
    OptionalPlayerId,
    TaipeiDatetime,
    TeamCode,
    WireModel,
    build_optional_player,
    decode_json,
    validate_document,
)
from homestand.league.types import (
    GameHeader,
    GameReport,
    LineupSlot,
    PlayerRef,
    TeamRef,
    TeamReport,
)

_STATUSES = {
    "SCHEDULED": GameStatus.SCHEDULED,
    "START": GameStatus.LIVE,
    "FINISHED": GameStatus.FINAL,
    "POSTPONED": GameStatus.POSTPONED,
    "RESERVED": GameStatus.SUSPENDED,
    "CANCELLED": GameStatus.CANCELLED,
}
_StatusCode = Literal["SCHEDULED", "START", "FINISHED", "POSTPONED", "RESERVED", "CANCELLED"]
_GameId = Annotated[GameId, PlainValidator(lambda value: GameId.parse(str(value)))]


class _BattingRow(BattingRow):
    """`DefendStation` is `RF(CF)` for a starter who moved and `(PH)(LF)` for a substitute."""

    batting_order: int = Field(alias="Lineup", ge=0, le=9)
    position_text: str = Field(alias="DefendStation")

    @property
    def positions(self) -> tuple[Position, ...]:
        codes = re.findall(r"\w+", self.position_text)
        return tuple(Position(code) for code in codes if code in tuple(Position))

    @property
    def is_starter(self) -> bool:
        return bool(self.positions) and not self.position_text.startswith("(")


class _InningScore(WireModel):
    inning: Inning = Field(alias="Seq")
    runs: Count = Field(alias="Score")


class _Team(WireModel):
    code: TeamCode = Field(validation_alias=AliasPath("Team", "Code"))
    name: Name = Field(validation_alias=AliasPath("Team", "Name"))
    score: Count = Field(alias="Score")
    hits: Count = Field(alias="HittingCnt")
    errors: Count = Field(alias="ErrorCnt")
    line_score: tuple[_InningScore, ...] = Field(alias="InningScore")
    batting: tuple[_BattingRow, ...] = Field(alias="Hitters")
    pitching: tuple[PitchingRow, ...] = Field(alias="Pitchers")


class _Player(WireModel):
    id: OptionalPlayerId = Field(alias="Acnt")
    name: Name | None = Field(alias="Name")


class _Game(WireModel):
    id: _GameId = Field(alias="GameId")
    status_code: _StatusCode = Field(alias="GameStatus")
    start_time: TaipeiDatetime = Field(alias="PreExeDate")
    venue_name: Name | None = Field(validation_alias=AliasPath("Field", "Abbe"))
    away: _Team = Field(alias="Visiting")
    home: _Team = Field(alias="Home")
    winning_pitcher: _Player | None = Field(alias="WinningPitcher")
    losing_pitcher: _Player | None = Field(alias="LoserPitcher")
    saving_pitcher: _Player | None = Field(alias="Closer")
    mvp: _Player | None = Field(alias="MVP")
    log: tuple[LogRow, ...] = Field(alias="LiveLog")


class _GameResponse(WireModel):
    game: _Game | None = Field(validation_alias=AliasPath("Data", "Game"))


def parse_stats_site_game(body: bytes) -> GameReport:
    game = validate_document(_GameResponse, decode_json(body)).game
    if game is None:
        raise LeagueNoDataError("the response has Data.Game=null")
    return build_report(
        _build_header(game),
        away=_build_team_report(game.away),
        home=_build_team_report(game.home),
        log=parse_log(game.log),
    )


def _build_header(game: _Game) -> GameHeader:
    return GameHeader(
        id=game.id,
        status=_STATUSES[game.status_code],
        date=game.start_time.date(),
        start_time=game.start_time,
        venue_name=game.venue_name or "",
        away_team=TeamRef(game.away.code, game.away.name),
        home_team=TeamRef(game.home.code, game.home.name),
        away_score=game.away.score,
        home_score=game.home.score,
        winning_pitcher=_convert_player(game.winning_pitcher),
        losing_pitcher=_convert_player(game.losing_pitcher),
        saving_pitcher=_convert_player(game.saving_pitcher),
        mvp=_convert_player(game.mvp),
    )


def _convert_player(player: _Player | None) -> PlayerRef | None:
    return build_optional_player(player.id, player.name) if player else None


def _build_team_report(team: _Team) -> TeamReport:
    pitching = tuple(build_pitching_line(row) for row in team.pitching)
    batting = tuple(
        build_batting_line(
            row,
            batting_order=row.batting_order or None,
            positions=row.positions,
            is_starter=row.is_starter,
        )
        for row in team.batting
    )
    lineup = [
        _build_lineup_slot(line.batting_order, line.player, line.positions[0])
        for line in batting
        if line.is_starter and line.batting_order
    ]
    if pitching and all(slot.position is not Position.PITCHER for slot in lineup):
        lineup.insert(0, _build_lineup_slot(0, pitching[0].player, Position.PITCHER))
    return TeamReport(
        lineup=tuple(lineup),
        inning_runs=tuple(row.runs for row in sorted(team.line_score, key=lambda row: row.inning)),
        hits=team.hits,
        errors=team.errors,
        batting=batting,
        pitching=pitching,
    )


def _build_lineup_slot(batting_order: int, player: PlayerRef, position: Position) -> LineupSlot:
    return LineupSlot(
        batting_order=batting_order, player=player, position=position, uniform_number=None
    )
