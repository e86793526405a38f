"""Who sees a piece of content.

Its author always does. Anyone else does if its state is visible and they have not blocked the
author. Content of a deleted account has no author, so only its state decides.
"""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.moderation.content import ContentState, ModeratedContent
from homestand.moderation.models import Block


def build_visibility_condition(
    table: type[ModeratedContent], *, viewer_id: UUID
) -> ColumnElement[bool]:
    """Return the rule as SQL. `viewer_id` is a token's subject, which for a guest is no user."""
    is_blocked = exists().where(
        col(Block.user_id) == viewer_id, col(Block.blocked_user_id) == col(table.user_id)
    )
    return or_(
        col(table.user_id) == viewer_id,
        and_(col(table.state) == ContentState.VISIBLE, ~is_blocked),
    )


def is_visible_to(
    content: ModeratedContent, *, viewer_id: UUID, blocker_ids: Collection[UUID]
) -> bool:
    """Apply the rule to a live event. `blocker_ids` are the users who block the author."""
    if content.user_id == viewer_id:
        return True
    return content.state is ContentState.VISIBLE and viewer_id not in blocker_ids


async def load_blocker_ids(
    session: AsyncSession, *, author_ids: Collection[UUID | None]
) -> defaultdict[UUID | None, set[UUID]]:
    """Map each of `author_ids` to the users who block that author."""
    blocks = await session.exec(select(Block).where(col(Block.blocked_user_id).in_(author_ids)))
    blocker_ids: defaultdict[UUID | None, set[UUID]] = defaultdict(set)
    for block in blocks:
        blocker_ids[block.blocked_user_id].add(block.user_id)
    return blocker_ids
