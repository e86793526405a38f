"""Where an item under review appeared, and what surrounds it."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.models import LOUNGE_ROOM_ID, Message
from homestand.moderation.authors import load_authors
from homestand.moderation.content import ModeratedContent, Target, TargetType
from homestand.review.schemas import ContentLocation, ContextEntry
from homestand.review.targets import TARGET_TABLES, TargetRow, get_text
from homestand.swap.models import SwapComment, SwapListing

NEIGHBOR_COUNT = 4

LOCATIONS = {
    TargetType.MESSAGE: ContentLocation.GAME_ROOM,
    TargetType.THREAD: ContentLocation.THREAD_TITLE,
    TargetType.LISTING: ContentLocation.LISTING,
    TargetType.COMMENT: ContentLocation.COMMENT,
    TargetType.USER: ContentLocation.PROFILE,
}


def get_location(target_type: TargetType, row: TargetRow | None) -> ContentLocation:
    if isinstance(row, Message) and row.room_id == LOUNGE_ROOM_ID:
        return ContentLocation.LOUNGE
    return LOCATIONS[target_type]


async def load_context(
    session: AsyncSession, *, target: Target, now: datetime
) -> list[ContextEntry]:
    """Return a message or comment among its neighbors in any state, oldest first.

    A comment's listing precedes the comments. Other targets have no context.
    """
    row = await session.get(TARGET_TABLES[target.target_type], target.target_id)
    rows: list[ModeratedContent] = []
    if isinstance(row, Message):
        rows += await _load_neighbors(session, row, col(Message.room_id) == row.room_id)
    if isinstance(row, SwapComment):
        rows.append(await session.get_one(SwapListing, row.listing_id))
        rows += await _load_neighbors(session, row, col(SwapComment.listing_id) == row.listing_id)
    authors = await load_authors(session, user_ids={row.user_id for row in rows}, now=now)
    return [
        ContextEntry(
            id=row.id,
            author=authors.get(row.user_id),
            text=get_text(row),
            state=row.state,
            created_at=row.created_at,
        )
        for row in rows
    ]


async def _load_neighbors(
    session: AsyncSession, row: ModeratedContent, is_same_conversation: ColumnElement[bool]
) -> list[ModeratedContent]:
    table = type(row)
    created_at = col(table.created_at)
    statement = select(table).where(is_same_conversation, table.id != row.id).limit(NEIGHBOR_COUNT)
    earlier_rows = await session.exec(
        statement.where(created_at <= row.created_at).order_by(created_at.desc())
    )
    later_rows = await session.exec(
        statement.where(created_at > row.created_at).order_by(created_at)
    )
    return [*reversed(earlier_rows.all()), row, *later_rows]
