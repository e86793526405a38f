"""A room has no table: its id is `LOUNGE_ROOM_ID`, a game's id or a thread's id."""

import datetime as dt
from typing import ClassVar
from uuid import UUID

from sqlmodel import Field, Index, SQLModel

from homestand.core.clock import SystemClock
from homestand.core.json_document import JsonDocument
from homestand.league.types import LogEvent
from homestand.moderation.content import ModeratedContent, TargetType, build_held_index

LOUNGE_ROOM_ID = "lounge"


class Message(ModeratedContent, table=True):
    """`user_id` and `text` are null after the author's account is deleted."""

    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_room_id_created_at_id", "room_id", "created_at", "id"),
        build_held_index("messages"),
    )
    target_type: ClassVar[TargetType] = TargetType.MESSAGE

    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    room_id: str
    text: str | None
    # Set by every write, so that an API process can find the changes that it was not notified of.
    updated_at: dt.datetime = Field(
        default_factory=SystemClock().now,
        sa_column_kwargs={"onupdate": SystemClock().now},
        index=True,
    )


class Thread(ModeratedContent, table=True):
    """A topic under a game. `user_id` and `title` are null after the account is deleted."""

    __tablename__ = "threads"
    __table_args__ = (build_held_index("threads"),)
    target_type: ClassVar[TargetType] = TargetType.THREAD

    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    game_id: str = Field(foreign_key="games.id", index=True)
    title: str | None


class DailyPostCount(SQLModel, table=True):
    """The number of messages on the last Taipei date on which the user sent one."""

    __tablename__ = "daily_post_counts"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    date: dt.date
    count: int


class TimelinePlay(SQLModel, table=True):
    """A scoring play. The league's log has no times, so `created_at` is when it was first read."""

    __tablename__ = "timeline_plays"

    game_id: str = Field(primary_key=True, foreign_key="games.id")
    event_number: str = Field(primary_key=True)
    event: LogEvent = Field(sa_type=JsonDocument(LogEvent))
    created_at: dt.datetime
