"""Lists the changes that a device has not seen."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.diary.cursor import encode_cursor, get_database_epoch, parse_cursor_revision
from homestand.diary.models import Diary, DiaryEntry, DiaryTombstone
from homestand.diary.schemas import DiaryChanges, SyncedDiaryEntry
from homestand.games.summaries import load_game_summaries

REVISIONS_PER_PAGE = 250


async def pull_changes(session: AsyncSession, *, user_id: UUID, cursor: str | None) -> DiaryChanges:
    """Return the entries and deletions whose revision follows `cursor`.

    The page ends at a revision that was committed before the rows are read, so a concurrent push
    always belongs to a later page.
    """
    diary = await session.get(Diary, user_id)
    latest_revision = diary.revision if diary else 0
    database_epoch = await get_database_epoch(session)
    cursor_revision = parse_cursor_revision(cursor, database_epoch)
    start = cursor_revision if cursor_revision <= latest_revision else 0
    end = min(start + REVISIONS_PER_PAGE, latest_revision)
    entries = await session.exec(
        select(DiaryEntry).where(
            DiaryEntry.user_id == user_id, col(DiaryEntry.revision).between(start + 1, end)
        )
    )
    deleted_entry_ids = await session.exec(
        select(DiaryTombstone.entry_id).where(
            DiaryTombstone.user_id == user_id, col(DiaryTombstone.revision).between(start + 1, end)
        )
    )
    return DiaryChanges(
        entries=await build_synced_entries(session, entries.all()),
        deleted_entry_ids=list(deleted_entry_ids),
        cursor=encode_cursor(database_epoch, end),
        is_first_page=start == 0,
        has_more=end < latest_revision,
    )


async def build_synced_entries(
    session: AsyncSession, entries: Collection[DiaryEntry]
) -> list[SyncedDiaryEntry]:
    games = await load_game_summaries(session, game_ids={entry.game_id for entry in entries})
    return [SyncedDiaryEntry(**entry.model_dump(), game=games[entry.game_id]) for entry in entries]
