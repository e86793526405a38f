"""What other fans may know about a user."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import Role, User
from homestand.core.schemas import Schema


class Author(Schema):
    id: UUID
    display_name: str
    favorite_team_id: str | None
    is_pro: bool
    is_moderator: bool


def build_author(user: User, *, now: datetime) -> Author:
    return Author(
        id=user.id,
        display_name=user.display_name,
        favorite_team_id=user.favorite_team_id,
        is_pro=user.is_pro_at(now),
        is_moderator=user.role is Role.MODERATOR,
    )


async def load_authors(
    session: AsyncSession, *, user_ids: Collection[UUID | None], now: datetime
) -> dict[UUID | None, Author]:
    """`None`, the `user_id` of a deleted account's content, is absent from the result."""
    users = await session.exec(select(User).where(col(User.id).in_(user_ids)))
    return {user.id: build_author(user, now=now) for user in users}
