"""Stores the changes that a device has queued."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.accounts.service import get_account
from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.diary.batch import WriteBatch
from homestand.diary.merge import collect_photo_keys
from homestand.diary.models import Diary, DiaryEntry, DiaryTombstone
from homestand.diary.pull import build_synced_entries
from homestand.diary.schemas import DiaryWrite, DiaryWriteIds, DiaryWriteResult
from homestand.games.models import Game
from homestand.media.service import attach_photos, lock_attachable_keys, release_photos


async def push_changes(
    session: AsyncSession,
    *,
    user: User,
    writes: Sequence[DiaryWriteIds],
    deleted_entry_ids: Sequence[UUID] = (),
    now: datetime,
) -> list[DiaryWriteResult]:
    """Apply deletions first, since they free capacity. A refused write affects no other."""
    diary = await _lock_diary(session, user.id)
    await _delete_entries(session, diary, set(deleted_entry_ids), now)
    batch = await _load_batch(session, diary, writes, is_pro=user.is_pro_at(now), now=now)
    decisions = [batch.process_write(write, now) for write in writes]
    _store_entries(session, batch.changed_entries)
    await attach_photos(session, user_id=user.id, keys=batch.attached_keys, now=now)
    await release_photos(session, keys=batch.released_keys, now=now)

    synced_entries = await build_synced_entries(session, batch.entries.values())
    entries_by_id = {entry.id: entry for entry in synced_entries}
    return [
        DiaryWriteResult(
            entry_id=write.id,
            write_id=write.write_id,
            status=decision.status,
            missing_photo_keys=sorted(decision.missing_photo_keys),
            entry=entries_by_id.get(write.id),
        )
        for write, decision in zip(writes, decisions, strict=True)
    ]


async def _lock_diary(session: AsyncSession, user_id: UUID) -> Diary:
    """Serialize a user's pushes, so that limits hold and revisions commit in order."""
    await get_account(session, user_id=user_id, lock=FOR_NO_KEY_UPDATE)
    diary = await session.get(Diary, user_id) or Diary(user_id=user_id)
    session.add(diary)
    return diary


async def _delete_entries(
    session: AsyncSession, diary: Diary, entry_ids: set[UUID], now: datetime
) -> None:
    """An unknown id gets a tombstone too, because its first write may still be in transit."""
    if not entry_ids:
        return
    for entry_id in entry_ids - await _find_deleted_ids(session, diary.user_id, entry_ids):
        revision = diary.increment_revision()
        session.add(DiaryTombstone(user_id=diary.user_id, entry_id=entry_id, revision=revision))
    photo_keys: set[UUID] = set()
    for entry in await _find_entries(session, diary.user_id, entry_ids):
        photo_keys |= collect_photo_keys(entry)
        await session.delete(entry)
    await release_photos(session, keys=photo_keys, now=now)


async def _load_batch(
    session: AsyncSession,
    diary: Diary,
    writes: Sequence[DiaryWriteIds],
    *,
    is_pro: bool,
    now: datetime,
) -> WriteBatch:
    user_id = diary.user_id
    entry_ids = {write.id for write in writes}
    valid_writes = [write for write in writes if isinstance(write, DiaryWrite)]
    game_ids = {write.game_id for write in valid_writes}
    photo_keys = {key for write in valid_writes for key in collect_photo_keys(write)}
    entry_count, photo_entry_count = await _count_entries(session, user_id)
    return WriteBatch(
        diary=diary,
        is_pro=is_pro,
        entry_count=entry_count,
        photo_entry_count=photo_entry_count,
        entries={entry.id: entry for entry in await _find_entries(session, user_id, entry_ids)},
        deleted_entry_ids=await _find_deleted_ids(session, user_id, entry_ids),
        game_ids=set(await session.exec(select(Game.id).where(col(Game.id).in_(game_ids)))),
        attachable_keys=await lock_attachable_keys(
            session, user_id=user_id, keys=photo_keys, now=now
        ),
    )


def _store_entries(session: AsyncSession, entries: Sequence[DiaryEntry]) -> None:
    session.add_all(entries)
    # SQLAlchemy batches only those UPDATE statements that set the same columns.
    for entry in entries:
        for column_name in DiaryEntry.model_fields.keys() - {"user_id", "id"}:
            flag_modified(entry, column_name)


async def _count_entries(session: AsyncSession, user_id: UUID) -> tuple[int, int]:
    """Return the number of the user's entries, and of those that have a photo."""
    has_photo = col(DiaryEntry.ticket_photo_key).is_not(None) | (col(DiaryEntry.photo_keys) != [])
    statement = select(func.count(), func.count().filter(has_photo))
    return (await session.exec(statement.where(DiaryEntry.user_id == user_id))).one()


async def _find_entries(
    session: AsyncSession, user_id: UUID, entry_ids: set[UUID]
) -> Sequence[DiaryEntry]:
    statement = select(DiaryEntry).where(
        DiaryEntry.user_id == user_id, col(DiaryEntry.id).in_(entry_ids)
    )
    return (await session.exec(statement)).all()


async def _find_deleted_ids(
    session: AsyncSession, user_id: UUID, entry_ids: set[UUID]
) -> set[UUID]:
    statement = select(DiaryTombstone.entry_id).where(
        DiaryTombstone.user_id == user_id, col(DiaryTombstone.entry_id).in_(entry_ids)
    )
    return set(await session.exec(statement))
