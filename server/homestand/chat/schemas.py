from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homestand.core.schemas import Schema, Text
from homestand.games.schemas import GameSummary, ScoringPlay
from homestand.moderation.authors import Author
from homestand.moderation.content import ContentState

MAX_MESSAGE_LENGTH = 500
MAX_THREAD_TITLE_LENGTH = 30
ROOM_ID_PATTERN = r"^[0-9A-Za-z-]{1,36}$"

RoomId = Annotated[str, Field(pattern=ROOM_ID_PATTERN)]


class RoomStatus(StrEnum):
    UPCOMING = "upcoming"
    OPEN = "open"
    CLOSED = "closed"


class RoomSchedule(Schema):
    """Applies to a game's room and its threads. `closes_at` is null until play has ended."""

    status: RoomStatus
    opens_at: datetime
    closes_at: datetime | None


class RoomReference(Schema):
    """The payload of `room:join`, `room:leave` and `room:closed`."""

    room_id: RoomId


class NewMessage(Schema):
    """The payload of `message:send`. A retry repeats `id`."""

    id: UUID
    room_id: RoomId
    text: Text = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class MessageResponse(Schema):
    """`author` and `text` are null for a deleted account. `cursor` selects the older messages."""

    id: UUID
    author: Author | None
    text: str | None
    state: ContentState
    created_at: datetime
    cursor: str


class MessageQuota(Schema):
    """`remaining_count` is null for a Pro user, who has no limit."""

    remaining_count: int | None
    resets_at: datetime


class SendReceipt(Schema):
    """The acknowledgement of `message:send`."""

    message: MessageResponse
    quota: MessageQuota


class NewMessagesEvent(Schema):
    """The payload of `message:new`, oldest first."""

    room_id: str
    messages: list[MessageResponse]


class MessageStateEvent(Schema):
    """The payload of `message:state`.

    The client adds or replaces `messages`, drops `removed_ids`, and shows every message of
    `deleted_author_ids` as deleted.
    """

    room_id: str
    messages: list[MessageResponse]
    removed_ids: list[UUID]
    deleted_author_ids: list[UUID]


class RoomActivity(Schema):
    """Covers the messages that the viewer may see. `message_count` stops at 100."""

    message_count: int
    last_message: MessageResponse | None


class GameRoomPreview(Schema):
    game: GameSummary
    schedule: RoomSchedule
    activity: RoomActivity


class NewThread(Schema):
    id: UUID
    title: Text = Field(min_length=1, max_length=MAX_THREAD_TITLE_LENGTH)


class ThreadResponse(Schema):
    """`id` is also the thread's room id. `author` and `title` are null for a deleted account."""

    id: UUID
    author: Author | None
    title: str | None
    state: ContentState


class ThreadStateEvent(Schema):
    """The payload of `thread:state`, which the members of a game's room and threads receive.

    The client adds or replaces `threads`, and drops `removed_ids`.
    """

    game_id: str
    threads: list[ThreadResponse]
    removed_ids: list[UUID]


class TimelinePlayResponse(Schema):
    """The score is that after the play."""

    event_number: str
    play: ScoringPlay
    away_score: int
    home_score: int
    created_at: datetime
