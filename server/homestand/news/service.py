from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.outbox import enqueue_news_alert
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.pagination import load_page
from homestand.core.schemas import Page
from homestand.news.models import NewsItem
from homestand.news.schemas import NewsDraft, NewsItemResponse, NewsText


async def list_news_items(session: AsyncSession, *, cursor: str | None) -> Page[NewsItemResponse]:
    items, next_cursor = await load_page(
        session, select(NewsItem), cursor=cursor, timestamp_field="published_at"
    )
    return Page(items=[build_news_response(item) for item in items], next_cursor=next_cursor)


async def get_news_item(session: AsyncSession, *, item_id: UUID) -> NewsItem:
    item = await session.get(NewsItem, item_id)
    if item is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"news item_id={item_id} does not exist")
    return item


async def publish_news_item(session: AsyncSession, *, draft: NewsDraft, now: datetime) -> NewsItem:
    item = NewsItem(
        category=draft.category,
        title_en=draft.title_en or draft.title_zh,
        title_zh=draft.title_zh,
        body_en=draft.body_en or draft.body_zh or None,
        body_zh=draft.body_zh or draft.body_en or None,
        team_id=draft.team_id,
        should_alert=True,
        published_at=now,
    )
    await insert_news_item(session, item)
    return item


async def insert_news_item(session: AsyncSession, item: NewsItem) -> None:
    """Store a new item. Moderators' items and derived items both pass through here."""
    session.add(item)
    await session.flush()
    if item.should_alert:
        await enqueue_news_alert(session, item=item)


async def delete_news_item(session: AsyncSession, *, item_id: UUID) -> None:
    await session.exec(delete(NewsItem).where(col(NewsItem.id) == item_id))


def build_news_response(item: NewsItem) -> NewsItemResponse:
    return NewsItemResponse(
        id=item.id,
        category=item.category,
        title=NewsText(en=item.title_en, zh=item.title_zh),
        body=NewsText(en=item.body_en, zh=item.body_zh) if item.body_en and item.body_zh else None,
        team_id=item.team_id,
        game_id=item.game_id,
        published_at=item.published_at,
    )
