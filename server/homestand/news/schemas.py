from datetime import datetime
from uuid import UUID

from pydantic import Field

from homestand.core.schemas import Schema, Text
from homestand.news.models import NewsCategory

MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 500


class NewsText(Schema):
    en: str
    zh: str


class NewsItemResponse(Schema):
    """`team_id` is the club that the item is about, and `game_id` the game that it links to."""

    id: UUID
    category: NewsCategory
    title: NewsText
    body: NewsText | None
    team_id: str | None
    game_id: str | None
    published_at: datetime


class NewsDraft(Schema):
    """A moderator's item. English readers get the Chinese text where the English is empty."""

    category: NewsCategory
    title_zh: Text = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    title_en: Text = Field(default="", max_length=MAX_TITLE_LENGTH)
    body_zh: Text = Field(default="", max_length=MAX_BODY_LENGTH)
    body_en: Text = Field(default="", max_length=MAX_BODY_LENGTH)
    team_id: str | None = Field(default=None, pattern=r"^[0-9A-Z]{6}$")
