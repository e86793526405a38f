from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.database import FOR_KEY_SHARE
from homestand.core.errors import ApiError, ErrorCode
from homestand.moderation.authors import Author, build_author
from homestand.moderation.models import Block


async def list_blocked_users(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[Author]:
    statement = (
        select(User)
        .join(Block, col(Block.blocked_user_id) == col(User.id))
        .where(Block.user_id == user_id)
        .order_by(col(Block.created_at).desc())
    )
    return [build_author(user, now=now) for user in await session.exec(statement)]


async def block_user(
    session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID, now: datetime
) -> None:
    if blocked_user_id == user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "blocked_user_id is the caller's own id")
    # The lock delays a deletion of that account, which would violate the foreign key.
    if await session.get(User, blocked_user_id, with_for_update=FOR_KEY_SHARE) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"blocked_user_id={blocked_user_id} does not exist")
    await session.exec(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_user(session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.exec(
        delete(Block).where(
            col(Block.user_id) == user_id, col(Block.blocked_user_id) == blocked_user_id
        )
    )
