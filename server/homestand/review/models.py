from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from homestand.core.database import build_enum_type
from homestand.core.json_document import JsonDocument
from homestand.core.schemas import Schema
from homestand.moderation.content import ContentState, TargetType


class ReportReason(StrEnum):
    ABUSE = "abuse"
    HATE = "hate"
    SEXUAL = "sexual"
    SPAM = "spam"
    GAMBLING_OR_SCAM = "gambling_or_scam"
    TICKETS_OR_SALES = "tickets_or_sales"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "ix_reports_open",
            "target_type",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("state = 'open'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null after the reporter's account is deleted: content that the report hid still needs review.
    reporter_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    target_type: TargetType = Field(sa_type=build_enum_type(TargetType))
    target_id: UUID
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # A listing or a display name can change before a moderator reads the report.
    reported_text: str
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    state: ReportState = Field(default=ReportState.OPEN, sa_type=build_enum_type(ReportState))
    # The decision that closed the report.
    action_id: UUID | None = Field(default=None, foreign_key="moderator_actions.id", index=True)
    created_at: datetime


class ActionKind(StrEnum):
    DISMISS = "dismiss"
    APPROVE = "approve"
    HIDE = "hide"
    RESET_NAME = "reset_name"
    SUSPEND = "suspend"
    PUBLISH_NEWS = "publish_news"
    SET_THEME_DAYS = "set_theme_days"
    REMOVE_THEME_DAY = "remove_theme_day"


class ThemeDayChange(Schema):
    team_id: str
    # A null title means that the date had no theme.
    previous_titles: dict[date, str | None]


class ModeratorAction(SQLModel, table=True):
    """One entry of the moderators' log, with the values that undoing it restores.

    It copies no text of a fan, so account deletion leaves none here.
    """

    __tablename__ = "moderator_actions"
    __table_args__ = (Index("ix_moderator_actions_created_at_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ActionKind = Field(sa_type=build_enum_type(ActionKind))
    moderator_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    created_at: datetime
    undone_at: datetime | None = None
    undone_by_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )

    # A decision
    target_type: TargetType | None = Field(default=None, sa_type=build_enum_type(TargetType))
    target_id: UUID | None = None
    author_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    previous_state: ContentState | None = Field(default=None, sa_type=build_enum_type(ContentState))
    new_state: ContentState | None = Field(default=None, sa_type=build_enum_type(ContentState))
    previous_suspended_until: datetime | None = None

    # A publication
    title: str | None = None
    news_item_id: UUID | None = None
    theme_day_change: ThemeDayChange | None = Field(
        default=None, sa_type=JsonDocument(ThemeDayChange)
    )
