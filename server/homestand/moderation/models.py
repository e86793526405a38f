from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from homestand.core.database import build_enum_type
from homestand.moderation.content import TargetType


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> blocked_user_id", name="ck_blocks_other_user"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    blocked_user_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    created_at: datetime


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
    created_at: datetime
