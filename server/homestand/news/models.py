from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel

from homestand.core.database import build_enum_type


class NewsCategory(StrEnum):
    CHAMPION = "champion"
    PLAYOFFS = "playoffs"
    TRADE = "trade"
    INJURY = "injury"


class NewsItem(SQLModel, table=True):
    """`milestone_key` identifies an item derived from results, so that it is published once.

    `should_alert` is false for an item that was already old when the server found it.
    """

    __tablename__ = "news_items"
    __table_args__ = (Index("ix_news_items_published_at_id", "published_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    category: NewsCategory = Field(sa_type=build_enum_type(NewsCategory))
    title_en: str
    title_zh: str
    body_en: str | None = None
    body_zh: str | None = None
    team_id: str | None = None
    game_id: str | None = None
    milestone_key: str | None = Field(default=None, unique=True)
    should_alert: bool
    published_at: datetime


class ExaminedSeason(SQLModel, table=True):
    """A season whose results have been examined for news. The first examination never alerts."""

    __tablename__ = "news_examined_seasons"

    season: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
