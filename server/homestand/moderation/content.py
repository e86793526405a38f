"""What messages, threads, listings and comments share: an author and a moderation state."""

from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.database import build_enum_type
from homestand.core.notifications import send_notification
from homestand.core.schemas import Schema
from homestand.moderation.filters import should_hold_message

# The payload is a `Target` as JSON.
CONTENT_STATE_CHANNEL = "content_state_changed"


class ContentState(StrEnum):
    VISIBLE = "visible"
    HELD = "held"
    HIDDEN = "hidden"


class TargetType(StrEnum):
    MESSAGE = "message"
    THREAD = "thread"
    LISTING = "listing"
    COMMENT = "comment"
    USER = "user"


class Target(Schema):
    """The subject of a report or of a moderator's decision."""

    target_type: TargetType
    target_id: UUID


class ModeratedContent(SQLModel):
    """The base of a content table, which redeclares `user_id` with its foreign key."""

    target_type: ClassVar[TargetType]

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None
    state: ContentState = Field(sa_type=build_enum_type(ContentState))
    # Set when a moderator dismisses the reports. Until an edit, new reports do not hide the row.
    is_cleared: bool = False
    created_at: datetime


def build_held_index(table_name: str) -> Index:
    """Return the partial index that serves the moderators' list of held content."""
    return Index(f"ix_{table_name}_held", "created_at", postgresql_where=text("state = 'held'"))


def classify_text(*texts: str) -> ContentState:
    """Return the initial state of content that has the text fields `texts`."""
    return ContentState.HELD if any(map(should_hold_message, texts)) else ContentState.VISIBLE


async def set_content_state(
    session: AsyncSession, *, content: ModeratedContent, state: ContentState
) -> None:
    """Change `content.state`, and notify every API process when the transaction commits."""
    if content.state is state:
        return
    content.state = state
    target = Target(target_type=content.target_type, target_id=content.id)
    await send_notification(
        session, channel=CONTENT_STATE_CHANNEL, payload=target.model_dump_json()
    )
