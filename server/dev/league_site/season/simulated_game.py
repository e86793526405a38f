"""A simulated game, and its state at a given time."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import cached_property

from dev.league_site.baseball.box_score import BoxScore, calculate_box_score
from dev.league_site.baseball.decisions import Decisions, calculate_decisions
from dev.league_site.baseball.plays import Play, Side, count_pitches, truncate_plays
from dev.league_site.baseball.rosters import Lineup
from dev.league_site.schedule import ScheduledGame
from dev.league_site.season.playback import GameStatus, Playback
from dev.league_site.season.scripts import Script, create_lineups, play_random_game

LINEUP_LEAD_TIME = timedelta(hours=1)
STARTER_LEAD_TIME = timedelta(hours=30)


@dataclass(frozen=True)
class Snapshot:
    """What the league has published. `lineups` is None until the starters are announced."""

    scheduled: ScheduledGame
    status: GameStatus
    lineups: dict[Side, Lineup] | None
    plays: Sequence[Play]
    box_score: BoxScore
    decisions: Decisions
    ended_at: datetime | None


@dataclass(frozen=True)
class SimulatedGame:
    """Plays are simulated on first use, so a game that has not started costs nothing."""

    scheduled: ScheduledGame
    playback: Playback
    script: Script = play_random_game

    @cached_property
    def plays(self) -> list[Play]:
        return self.script(self.scheduled)

    @cached_property
    def pitch_count(self) -> int:
        return count_pitches(self.plays)

    @cached_property
    def final_snapshot(self) -> Snapshot:
        snapshot = self._create_snapshot(GameStatus.FINAL, self.plays)
        return replace(
            snapshot,
            decisions=calculate_decisions(self.plays, snapshot.box_score),
            ended_at=self.playback.get_pitch_time(self.pitch_count),
        )

    def get_snapshot(self, now: datetime) -> Snapshot:
        has_started = now >= self.playback.starts_at
        if not has_started and not self.scheduled.was_suspended:
            return self._create_pregame_snapshot(self.playback.starts_at - now)
        pitch_count = self.playback.get_pitch_count(now)
        if pitch_count >= self.pitch_count:
            return self.final_snapshot
        status = GameStatus.DELAYED if self.playback.is_delayed else GameStatus.LIVE
        plays = truncate_plays(self.plays, pitch_count)
        return self._create_snapshot(status if has_started else GameStatus.SUSPENDED, plays)

    def move_start(self, starts_at: datetime) -> "SimulatedGame":
        """Return the game with another start time and the same schedule date."""
        return replace(
            self,
            scheduled=replace(self.scheduled, starts_at=starts_at),
            playback=replace(self.playback, starts_at=starts_at),
        )

    def _create_snapshot(self, status: GameStatus, plays: Sequence[Play]) -> Snapshot:
        lineups = create_lineups(self.scheduled)
        box_score = calculate_box_score(plays)
        return Snapshot(self.scheduled, status, lineups, plays, box_score, Decisions(), None)

    def _create_pregame_snapshot(self, time_to_start: timedelta) -> Snapshot:
        if time_to_start <= LINEUP_LEAD_TIME:
            return self._create_snapshot(GameStatus.LINEUPS_POSTED, [])
        snapshot = self._create_snapshot(GameStatus.SCHEDULED, [])
        return snapshot if time_to_start <= STARTER_LEAD_TIME else replace(snapshot, lineups=None)
