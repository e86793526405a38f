from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from homestand.core.schemas import Schema, Text


class AchievementCode(StrEnum):
    CHECK_INS_1 = auto()
    CHECK_INS_5 = auto()
    CHECK_INS_10 = auto()
    CHECK_INS_30 = auto()
    CHECK_INS_60 = auto()
    VENUES_3 = auto()
    VENUES_5 = auto()
    ALL_HOME_VENUES = auto()
    EAST_COAST = auto()
    TAIPEI_DOME = auto()
    AWAY_GAME = auto()
    THEME_DAY = auto()
    OPENING_DAY = auto()
    PLAYOFF_GAME = auto()
    TAIWAN_SERIES_GAME = auto()
    EXTRA_INNINGS = auto()
    WALK_OFF_WIN = auto()
    WIN_STREAK_3 = auto()


class Achievement(Schema):
    """`unlocked_at` is null while `progress` is below `target`."""

    code: AchievementCode
    progress: int
    target: int
    unlocked_at: datetime | None


class DevicePosition(Schema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    accuracy_meters: float = Field(ge=0, le=20_000_000)


class CheckInRequest(Schema):
    game_id: Text = Field(max_length=20)
    position: DevicePosition


class CheckInResult(Schema):
    season_check_in_count: int
    unlocked_achievements: list[AchievementCode]


class SeasonCheckIns(Schema):
    game_ids: list[str]
