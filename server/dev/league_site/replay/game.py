"""A saved `getlive` response, revealed one log row at a time."""

import json
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from pathlib import Path

from dev.league_site.baseball.box_score import calculate_box_score
from dev.league_site.baseball.clubs import Ballpark, Club
from dev.league_site.baseball.decisions import Decisions
from dev.league_site.baseball.plays import PLATE_APPEARANCE_OUTCOMES
from dev.league_site.baseball.rosters import Player
from dev.league_site.replay.plays import convert_rows_to_plays
from dev.league_site.schedule import ScheduledGame
from dev.league_site.season.playback import GameStatus, Playback
from dev.league_site.season.simulated_game import Snapshot
from dev.league_site.wire.fields import Row
from dev.league_site.wire.game import (
    TABLE_MEMBERS,
    GameTables,
    add_box_score_tables,
    build_game_detail,
    format_game_times,
)
from homestand.core.clock import get_taipei_date

STARTER_KEYS = ("VisitingFirstAcnt", "VisitingFirstMover", "HomeFirstAcnt", "HomeFirstMover")
NO_RESULT = {"ActionName": "", "BattingActionName": ""}


class ReplayedGame:
    def __init__(self, response: Row, now: datetime, row_interval: timedelta) -> None:
        detail: Row = json.loads(response["CurtGameDetailJson"])
        self.scheduled = ScheduledGame(
            year=int(detail["Year"]),
            kind=detail["KindCode"],
            number=detail["GameSno"],
            half=int(detail["GameSeasonCode"] or 0),
            away=Club(detail["VisitingTeamCode"], detail["VisitingTeamName"]),
            home=Club(detail["HomeTeamCode"], detail["HomeTeamName"]),
            ballpark=Ballpark(detail["FieldNo"], detail["FieldAbbe"]),
            day=get_taipei_date(now),
            starts_at=now,
        )
        self._playback = Playback(now, row_interval)
        self._detail = detail
        self._tables = GameTables(*(json.loads(response[member]) for member in TABLE_MEMBERS))
        players = {
            row["Acnt"]: Player(row["Acnt"], row["CHName"], row["UniformNo"])
            for row in self._tables.lineups
        }
        # The last row of a final game is its end marker.
        self._plays = convert_rows_to_plays(self._tables.log[:-1], players)

    def build_detail(self, now: datetime) -> Row:
        snapshot = self._get_snapshot(now)
        if snapshot.status is GameStatus.FINAL:
            return self._detail | format_game_times(snapshot)
        return build_game_detail(snapshot) | {key: self._detail[key] for key in STARTER_KEYS}

    def build_tables(self, now: datetime) -> GameTables:
        snapshot = self._get_snapshot(now)
        if snapshot.status is GameStatus.FINAL:
            return self._tables
        last_play = snapshot.plays[-1]
        is_pending = last_play.outcome not in PLATE_APPEARANCE_OUTCOMES
        pending_key = last_play.situation.plate_appearance_key if is_pending else None
        log = [
            row | NO_RESULT if play.situation.plate_appearance_key == pending_key else row
            for row, play in zip(self._tables.log, snapshot.plays, strict=False)
        ]
        event_number = log[-1]["MainEventNo"]
        lineups = [
            row if row["MainEventNoE"] <= event_number else row | {"MainEventNoE": ""}
            for row in self._tables.lineups
            if row["MainEventNoS"] <= event_number
        ]
        return add_box_score_tables(snapshot, log, lineups)

    def _get_snapshot(self, now: datetime) -> Snapshot:
        row_count = self._playback.get_pitch_count(now)
        plays = self._plays[:row_count]
        snapshot = Snapshot(
            scheduled=self.scheduled,
            status=GameStatus.LIVE,
            lineups=None,
            plays=plays,
            box_score=calculate_box_score(plays),
            decisions=Decisions(),
            ended_at=None,
        )
        if row_count < len(self._tables.log):
            return snapshot
        ended_at = self._playback.get_pitch_time(len(self._tables.log))
        return replace(snapshot, status=GameStatus.FINAL, ended_at=ended_at)


def _is_final_game_response(content: object) -> bool:
    if not isinstance(content, dict) or not content.get("CurtGameDetailJson"):
        return False
    return bool(json.loads(content["CurtGameDetailJson"])["GameStatus"] == GameStatus.FINAL)


def load_saved_responses(paths: Sequence[Path]) -> list[Row]:
    """Read each file, and each directory's JSON files, skipping those of any other content."""
    responses = []
    for path in paths:
        files = sorted(path.glob("*.json")) if path.is_dir() else [path]
        contents = [json.loads(file.read_bytes()) for file in files]
        found = [content for content in contents if _is_final_game_response(content)]
        if not found:
            raise ValueError(f"replay path {path} holds no getlive response of a final game")
        responses += found
    return responses
