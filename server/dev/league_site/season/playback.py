"""Maps the clock to the number of pitches that a game has revealed."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import IntEnum

# The pace of games that ended before the site started: about three hours a game.
REAL_PITCH_INTERVAL = timedelta(seconds=36)


class GameStatus(IntEnum):
    """Values are the league's `GameStatus`."""

    SCHEDULED = 1
    LIVE = 2
    FINAL = 3
    LINEUPS_POSTED = 4
    SUSPENDED = 7
    DELAYED = 8


@dataclass(frozen=True)
class Playback:
    """Shows `start_pitch_count` pitches until `starts_at`, then one more each `pitch_interval`."""

    starts_at: datetime
    pitch_interval: timedelta
    start_pitch_count: int = 1
    is_delayed: bool = False
    is_paused: bool = False

    def get_pitch_count(self, now: datetime) -> int:
        if self.is_delayed or self.is_paused or now < self.starts_at:
            return self.start_pitch_count
        return self.start_pitch_count + (now - self.starts_at) // self.pitch_interval

    def get_pitch_time(self, pitch_number: int) -> datetime:
        return self.starts_at + (pitch_number - self.start_pitch_count) * self.pitch_interval

    def seek_to(self, pitch_count: int, now: datetime) -> "Playback":
        return replace(self, starts_at=now, start_pitch_count=pitch_count)
