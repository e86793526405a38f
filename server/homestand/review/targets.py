"""Loads the row that a `Target` names, whichever table holds it."""

import hashlib
from collections import defaultdict
from collections.abc import Iterable
from typing import cast
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.chat.models import Message, Thread
from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.moderation.content import ModeratedContent, Target, TargetType
from homestand.swap.models import ListingStatus, SwapComment, SwapListing

TargetRow = ModeratedContent | User
# Clients generate content ids, so an id is unique only within its table.
TargetKey = tuple[TargetType, UUID]

CONTENT_TABLES: list[type[ModeratedContent]] = [Message, Thread, SwapListing, SwapComment]
TARGET_TABLES: dict[TargetType, type[TargetRow]] = {
    TargetType.USER: User,
    **{table.target_type: table for table in CONTENT_TABLES},
}


async def lock_target(session: AsyncSession, target: Target) -> TargetRow | None:
    """Load the row with a lock, which serializes the reports and decisions about it."""
    table = TARGET_TABLES[target.target_type]
    if issubclass(table, ModeratedContent):
        # Account deletion locks a user and then their content. The reverse order would deadlock.
        author_id = select(table.user_id).where(table.id == target.target_id).scalar_subquery()
        statement = select(User.id).where(User.id == author_id)
        await session.exec(statement.with_for_update(read=True, key_share=True))
    return await session.get(
        table, target.target_id, with_for_update=FOR_NO_KEY_UPDATE, populate_existing=True
    )


async def load_targets(
    session: AsyncSession, keys: Iterable[TargetKey]
) -> dict[TargetKey, TargetRow]:
    """Load the rows that still exist, with one query per table."""
    ids_by_type = defaultdict(list)
    for target_type, target_id in keys:
        ids_by_type[target_type].append(target_id)
    rows: dict[TargetKey, TargetRow] = {}
    for target_type, target_ids in ids_by_type.items():
        table = TARGET_TABLES[target_type]
        result = await session.exec(select(table).where(col(table.id).in_(target_ids)))
        rows |= {(target_type, row.id): row for row in cast("Iterable[TargetRow]", result)}
    return rows


def get_author_id(row: TargetRow) -> UUID | None:
    return row.id if isinstance(row, User) else row.user_id


def get_text(row: TargetRow | None) -> str | None:
    """Return the text that the author wrote, or None if it has been removed."""
    match row:
        case User():
            return row.display_name
        case SwapListing() if row.status is not ListingStatus.REMOVED:
            return f"{row.offering}\n⇄ {row.wanting}\n{row.description}".rstrip()
        case Message() | SwapComment():
            return row.text
        case Thread():
            return row.title
    return None


def get_photo_keys(row: TargetRow | None) -> list[UUID]:
    return row.photo_keys if isinstance(row, SwapListing) else []


def calculate_revision(row: TargetRow | None) -> str:
    return hashlib.sha256(f"{get_text(row)}{get_photo_keys(row)}".encode()).hexdigest()
