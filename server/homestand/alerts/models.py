from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, UniqueConstraint, text

from homestand.core.database import build_enum_type
from homestand.core.json_document import JsonDocument
from homestand.core.language import Language


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AlertCategory(StrEnum):
    """Each value is a field of `AlertPreferences`."""

    TEAM_SCORE = "team_score"
    OPPONENT_SCORE = "opponent_score"
    LEAD_CHANGE = "lead_change"
    GAME_START = "game_start"
    GAME_END = "game_end"
    CHAMPION = "champion"
    PLAYOFFS = "playoffs"
    TRADES = "trades"
    INJURIES = "injuries"


class AlertPreferences(SQLModel, table=True):
    """A user without a row has every category enabled."""

    __tablename__ = "alert_preferences"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    team_score: bool = True
    opponent_score: bool = True
    lead_change: bool = True
    game_start: bool = True
    game_end: bool = True
    champion: bool = True
    playoffs: bool = True
    trades: bool = True
    injuries: bool = True


class PushRecipient(SQLModel):
    """A gateway token. Nothing new is sent to it before `available_at`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    platform: Platform = Field(sa_type=build_enum_type(Platform))
    token: str
    registered_at: datetime = Field(index=True)
    available_at: datetime


class Device(PushRecipient, table=True):
    """A phone that receives the alerts of `user_id`."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("token"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)


class LiveActivity(PushRecipient, table=True):
    """A game on a lock screen. The `sent_` columns describe the last delivered score."""

    __tablename__ = "live_activities"
    __table_args__ = (
        UniqueConstraint("installation_id", "game_id"),
        Index("ix_live_activities_game_id_token", "game_id", "token"),
    )

    installation_id: UUID
    game_id: str = Field(foreign_key="games.id")
    language: Language = Field(sa_type=build_enum_type(Language))
    sent_headline: str = ""
    sent_digest: str = ""
    sent_at: datetime | None = None


@dataclass(frozen=True, slots=True)
class AlertText:
    title: str
    body: str


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertVariant:
    """The text for fans of `favorite_team_id` (of any team if None) who have `category` on."""

    category: AlertCategory
    favorite_team_id: str | None
    texts: dict[Language, AlertText]


class Alert(SQLModel, table=True):
    """The outbox: one row per event, kept after delivery so that `key` prevents a repeat.

    A device receives the first of `variants` that applies to its user. `team_id` is the club
    that the event is about. `is_fanned_out` means that the deliveries have been created.
    """

    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_awaiting_fan_out", "due_at", postgresql_where=text("NOT is_fanned_out")),
    )

    id: int | None = Field(default=None, primary_key=True)
    key: str = Field(unique=True)
    game_id: str | None = Field(default=None, foreign_key="games.id", index=True)
    news_item_id: UUID | None = Field(
        default=None, foreign_key="news_items.id", ondelete="CASCADE", index=True
    )
    team_id: str | None
    variants: tuple[AlertVariant, ...] = Field(sa_type=JsonDocument(tuple[AlertVariant, ...]))
    due_at: datetime
    expires_at: datetime = Field(index=True)
    is_fanned_out: bool = False


class AlertDelivery(SQLModel, table=True):
    """A push that the gateway has not accepted yet."""

    __tablename__ = "alert_deliveries"

    alert_id: int = Field(primary_key=True, foreign_key="alerts.id", ondelete="CASCADE")
    platform: Platform = Field(primary_key=True, sa_type=build_enum_type(Platform))
    device_id: UUID = Field(
        primary_key=True, foreign_key="devices.id", ondelete="CASCADE", index=True
    )
    variant_index: int
    language: Language = Field(sa_type=build_enum_type(Language))
    attempt_count: int
    due_at: datetime
