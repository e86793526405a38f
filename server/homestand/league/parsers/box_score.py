"""Box score rows. Both sites use the same member names."""

from pydantic import Field

from homestand.league.codes import Position
from homestand.league.parsers.game_log import OUTS_PER_INNING
from homestand.league.parsers.wire import Count, Name, PlayerId, WireModel, build_player
from homestand.league.types import BattingLine, PitchingLine


class BattingRow(WireModel):
    player_id: PlayerId = Field(alias="HitterAcnt")
    player_name: Name = Field(alias="HitterName")
    plate_appearances: Count = Field(alias="PlateAppearances")
    at_bats: Count = Field(alias="HitCnt")
    hits: Count = Field(alias="HittingCnt")
    runs: Count = Field(alias="ScoreCnt")
    runs_batted_in: Count = Field(alias="RunBattedINCnt")
    home_runs: Count = Field(alias="HomeRunCnt")
    walks: Count = Field(alias="BasesONBallsCnt")
    strikeouts: Count = Field(alias="StrikeOutCnt")
    stolen_bases: Count = Field(alias="StealBaseOKCnt")


class PitchingRow(WireModel):
    player_id: PlayerId = Field(alias="PitcherAcnt")
    player_name: Name = Field(alias="PitcherName")
    full_innings: Count = Field(alias="InningPitchedCnt")
    extra_outs: Count = Field(alias="InningPitchedDiv3Cnt")
    pitch_count: Count = Field(alias="PitchCnt")
    hits: Count = Field(alias="HittingCnt")
    runs: Count = Field(alias="RunCnt")
    earned_runs: Count = Field(alias="EarnedRunCnt")
    home_runs: Count = Field(alias="HomeRunCnt")
    walks: Count = Field(alias="BasesONBallsCnt")
    strikeouts: Count = Field(alias="StrikeOutCnt")


def build_batting_line(
    row: BattingRow, *, batting_order: int | None, positions: tuple[Position, ...], is_starter: bool
) -> BattingLine:
    return BattingLine(
        player=build_player(row.player_id, row.player_name),
        batting_order=batting_order,
        positions=positions,
        is_starter=is_starter,
        plate_appearances=row.plate_appearances,
        at_bats=row.at_bats,
        runs=row.runs,
        hits=row.hits,
        runs_batted_in=row.runs_batted_in,
        home_runs=row.home_runs,
        walks=row.walks,
        strikeouts=row.strikeouts,
        stolen_bases=row.stolen_bases,
    )


def build_pitching_line(row: PitchingRow) -> PitchingLine:
    return PitchingLine(
        player=build_player(row.player_id, row.player_name),
        outs_recorded=row.full_innings * OUTS_PER_INNING + row.extra_outs,
        pitch_count=row.pitch_count,
        hits=row.hits,
        runs=row.runs,
        earned_runs=row.earned_runs,
        home_runs=row.home_runs,
        walks=row.walks,
        strikeouts=row.strikeouts,
    )
