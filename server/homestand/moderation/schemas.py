import datetime as dt
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from homestand.accounts.schemas import TeamId
from homestand.core.schemas import Schema, Text
from homestand.games.theme_days import MAX_THEME_DAY_COUNT, MAX_THEME_TITLE_LENGTH
from homestand.media.schemas import SignedPhoto
from homestand.moderation.authors import Author
from homestand.moderation.content import ContentState, Target, TargetType
from homestand.moderation.models import ActionKind, ReportReason

Decision = Literal[
    ActionKind.DISMISS,
    ActionKind.APPROVE,
    ActionKind.HIDE,
    ActionKind.RESET_NAME,
    ActionKind.SUSPEND,
]


class ReportRequest(Target):
    reason: ReportReason


class DecisionRequest(Target):
    decision: Decision
    revision: str = Field(max_length=64, description="The reviewed item's `revision`.")


class ContentLocation(StrEnum):
    LOUNGE = "lounge"
    GAME_ROOM = "game_room"
    THREAD_TITLE = "thread_title"
    LISTING = "listing"
    COMMENT = "comment"
    PROFILE = "profile"


class ReasonCount(Schema):
    reason: ReportReason
    count: int


class ReviewItem(Target):
    """A reported or held item in the moderators' queue."""

    revision: str = Field(description="Changes when the author edits the item.")
    location: ContentLocation
    author: Author
    author_suspended_until: dt.datetime | None
    text: str | None = Field(description="Null if the author has removed the item.")
    reported_text: str | None = Field(description="The text as first reported, if it differs.")
    photos: list[SignedPhoto]
    state: ContentState | None = Field(description="Null for a user or a deleted comment.")
    reasons: list[ReasonCount]
    queued_at: dt.datetime


class ReviewCounts(Schema):
    reported_count: int
    held_count: int


class ContextEntry(Schema):
    id: UUID
    author: Author | None
    text: str | None
    state: ContentState
    created_at: dt.datetime


class ActionReceipt(Schema):
    action_id: UUID


class ActionResponse(Schema):
    id: UUID
    kind: ActionKind
    moderator: Author | None
    target_type: TargetType | None
    author: Author | None
    text: str | None = Field(description="The item's current text, or the publication's title.")
    team_id: str | None
    dates: list[dt.date]
    created_at: dt.datetime
    undone_at: dt.datetime | None
    undone_by: Author | None


class ThemeDayDraft(Schema):
    team_id: TeamId
    dates: set[dt.date] = Field(min_length=1, max_length=MAX_THEME_DAY_COUNT)
    title: Text = Field(min_length=1, max_length=MAX_THEME_TITLE_LENGTH)
