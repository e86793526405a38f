"""The main site's game detail, `getlive` members and schedule rows."""

from typing import NamedTuple

from dev.league_site.baseball.plays import Side
from dev.league_site.baseball.rosters import Player
from dev.league_site.schedule import ScheduledGame
from dev.league_site.season.playback import GameStatus
from dev.league_site.season.simulated_game import Snapshot
from dev.league_site.wire.box_score import (
    build_batting_rows,
    build_line_score_rows,
    build_pitching_rows,
)
from dev.league_site.wire.fields import (
    SIDE_PREFIXES,
    Row,
    format_flag,
    format_identity,
    format_side,
    format_time,
)
from dev.league_site.wire.lineups import build_lineup_rows
from dev.league_site.wire.live_log import build_log_rows

STATUS_LABELS = {
    GameStatus.SCHEDULED: "尚未開始",
    GameStatus.LINEUPS_POSTED: "先發打序",
    GameStatus.LIVE: "比賽中",
    GameStatus.DELAYED: "比賽暫停",
    GameStatus.SUSPENDED: "保留比賽",
    GameStatus.FINAL: "比賽結束",
}
POSTPONED_RESULT = "1"
SUSPENDED_RESULT = "2"
GAME_RESULTS = {GameStatus.FINAL: "0", GameStatus.SUSPENDED: SUSPENDED_RESULT}

SHARED_SCHEDULE_KEYS = (
    "Year", "KindCode", "GameSno", "GameSeasonCode", "PresentStatus", "GameResult", "IsGameStop",
    "GameDate", "PreExeDate", "GameDateTimeS", "GameDateTimeE", "GameDuringTime", "MultyGame",
    "FieldAbbe", "VisitingTeamCode", "VisitingTeamName", "VisitingScore", "HomeTeamCode",
    "HomeTeamName", "HomeScore", "WinningPitcherAcnt", "WinningPitcherName", "MvpAcnt",
)  # fmt: skip
# Schedule keys whose game-detail key is spelled differently.
RENAMED_SCHEDULE_KEYS = {
    "LoserPitcherAcnt": "LosePitcherAcnt",
    "LoserPitcherName": "LosePitcherName",
    "CloserAcnt": "CloserPitcherAcnt",
    "CloserName": "CloserPitcherName",
    "VisitingPitcherAcnt": "VisitingFirstAcnt",
    "HomePitcherAcnt": "HomeFirstAcnt",
}


class GameTables(NamedTuple):
    log: list[Row]
    lineups: list[Row]
    line_score: list[Row]
    batting: list[Row]
    pitching: list[Row]


# The `getlive` member that holds each field of `GameTables`.
TABLE_MEMBERS = ("LiveLogJson", "FirstSnoJson", "ScoreboardJson", "BattingJson", "PitchingJson")


def _format_optional_player(id_key: str, name_key: str, player: Player | None) -> Row:
    return {id_key: player.id if player else "", name_key: player.name if player else ""}


def format_game_times(snapshot: Snapshot) -> Row:
    scheduled, ended_at = snapshot.scheduled, snapshot.ended_at
    first_pitch_at = scheduled.starts_at
    if scheduled.was_suspended and scheduled.original_start:
        first_pitch_at = scheduled.original_start
    minutes = int((ended_at - scheduled.starts_at).total_seconds() // 60) if ended_at else 0
    return {
        "GameDate": f"{scheduled.day}T00:00:00",
        "PreExeDate": format_time(scheduled.starts_at),
        "GameDateTimeS": format_time(first_pitch_at),
        "GameDateTimeE": format_time(ended_at) if ended_at else None,
        "GameDuringTime": f"{minutes // 60:02d}{minutes % 60:02d}00" if ended_at else "",
    }


def _format_team(snapshot: Snapshot, side: Side) -> Row:
    prefix = SIDE_PREFIXES[side]
    club = snapshot.scheduled.clubs[side]
    score = snapshot.box_score[side].score
    starter = snapshot.lineups[side].starter if snapshot.lineups else None
    return {
        f"{prefix}TeamCode": club.code,
        f"{prefix}TeamName": club.name,
        f"{prefix}Score": score,
        f"{prefix}TotalScore": score if snapshot.plays else None,
        **_format_optional_player(f"{prefix}FirstAcnt", f"{prefix}FirstMover", starter),
    }


def _format_decisions(snapshot: Snapshot) -> Row:
    winner, loser, closer, _, mvp = snapshot.decisions
    leading_side = max(Side, key=lambda side: snapshot.box_score[side].score)
    return {
        "WinningType": format_side(leading_side) if winner else "",
        **_format_optional_player("WinningPitcherAcnt", "WinningPitcherName", winner),
        **_format_optional_player("LosePitcherAcnt", "LosePitcherName", loser),
        **_format_optional_player("CloserPitcherAcnt", "CloserPitcherName", closer),
        # These two pairs name the MVP, not the current matchup.
        **_format_optional_player("PitcherAcnt", "PitcherName", mvp if mvp is winner else None),
        **_format_optional_player("HitterAcnt", "HitterName", None if mvp is winner else mvp),
        "MvpAcnt": mvp.id if mvp else "",
    }


def build_game_detail(snapshot: Snapshot) -> Row:
    scheduled = snapshot.scheduled
    return {
        **format_identity(scheduled),
        "GameSeasonCode": str(scheduled.half),
        "PresentStatus": 1,
        "GameStatus": snapshot.status.value,
        "GameStatusChi": STATUS_LABELS[snapshot.status],
        "GameResult": GAME_RESULTS.get(snapshot.status, ""),
        "IsGameStop": format_flag(snapshot.status is GameStatus.DELAYED),
        "IsTemporary": "Y" if scheduled.is_if_necessary else None,
        "MultyGame": "N",
        "FieldNo": scheduled.ballpark.code,
        "FieldAbbe": scheduled.ballpark.name,
        "AudienceCnt": None,
        **format_game_times(snapshot),
        **_format_team(snapshot, Side.AWAY),
        **_format_team(snapshot, Side.HOME),
        **_format_decisions(snapshot),
    }


def add_box_score_tables(snapshot: Snapshot, log: list[Row], lineups: list[Row]) -> GameTables:
    return GameTables(
        log=log,
        lineups=lineups,
        line_score=build_line_score_rows(snapshot),
        batting=build_batting_rows(snapshot, lineups) if log else [],
        pitching=build_pitching_rows(snapshot),
    )


def build_game_tables(snapshot: Snapshot) -> GameTables:
    if snapshot.lineups is None or snapshot.status is GameStatus.SCHEDULED:
        return GameTables([], [], [], [], [])
    log = build_log_rows(snapshot, snapshot.lineups)
    return add_box_score_tables(snapshot, log, build_lineup_rows(snapshot, snapshot.lineups))


def build_schedule_rows(scheduled: ScheduledGame, detail: Row) -> list[Row]:
    """Return the game's current row, after the superseded row of a game that has moved."""
    is_final = detail["GameStatus"] == GameStatus.FINAL
    is_in_play = detail["GameStatus"] in (GameStatus.LIVE, GameStatus.DELAYED)
    row = {
        **{key: detail[key] for key in SHARED_SCHEDULE_KEYS},
        **{key: detail[detail_key] for key, detail_key in RENAMED_SCHEDULE_KEYS.items()},
        "VisitingPitcherName": detail["VisitingFirstMover"] if is_final else "",
        "HomePitcherName": detail["HomeFirstMover"] if is_final else "",
        "MvpName": detail["HitterName"] or detail["PitcherName"],
        "IsPlayBall": "Y" if is_in_play else "N",
        "ReserveDate": None,
    }
    if scheduled.original_start is None:
        return [row]
    midnight = f"{scheduled.original_start.date()}T00:00:00"
    original_start = format_time(scheduled.original_start)
    superseded_row = row | {
        "PresentStatus": 0,
        "IsPlayBall": "N",
        "GameDate": midnight,
        "GameDateTimeS": original_start,
        "GameDateTimeE": None,
    }
    if scheduled.was_suspended:
        superseded_row.update(
            GameResult=SUSPENDED_RESULT, PreExeDate=midnight, ReserveDate=row["PreExeDate"]
        )
    else:
        superseded_row.update(
            GameResult=POSTPONED_RESULT, PreExeDate=original_start, VisitingScore=0, HomeScore=0
        )
    return [superseded_row, row]
