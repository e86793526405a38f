"""Decides and applies the writes of one request in memory, so that no write costs a query."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from homestand.diary.merge import (
    EntryPhotos,
    apply_write,
    build_entry,
    clamp_timestamps,
    collect_photo_keys,
    merge_photos,
)
from homestand.diary.models import Diary, DiaryEntry
from homestand.diary.schemas import MAX_PHOTO_COUNT, DiaryWrite, DiaryWriteIds, DiaryWriteStatus

FREE_ENTRY_LIMIT = 20
FREE_PHOTO_ENTRY_LIMIT = 3


class WriteDecision(NamedTuple):
    status: DiaryWriteStatus
    missing_photo_keys: frozenset[UUID] = frozenset()


@dataclass
class WriteBatch:
    diary: Diary
    is_pro: bool
    entry_count: int
    photo_entry_count: int
    # These four hold only what the request's writes refer to.
    entries: dict[UUID, DiaryEntry]
    deleted_entry_ids: set[UUID]
    game_ids: set[str]
    attachable_keys: set[UUID]

    changed_entries: list[DiaryEntry] = field(default_factory=list)
    attached_keys: set[UUID] = field(default_factory=set)
    released_keys: set[UUID] = field(default_factory=set)

    def process_write(self, submitted_write: DiaryWriteIds, now: datetime) -> WriteDecision:
        if not isinstance(submitted_write, DiaryWrite):
            return WriteDecision(DiaryWriteStatus.INVALID)
        write = clamp_timestamps(submitted_write, now)
        entry = self.entries.get(write.id)
        if entry and write.write_id in entry.recent_write_ids:
            return WriteDecision(DiaryWriteStatus.APPLIED)
        photos = merge_photos(entry, write)
        if refusal := self._find_refusal(entry, write, photos):
            return WriteDecision(refusal)
        added_keys = collect_photo_keys(photos) - collect_photo_keys(entry)
        if missing_keys := added_keys - self.attachable_keys:
            return WriteDecision(DiaryWriteStatus.PHOTOS_MISSING, frozenset(missing_keys))
        self._accept_write(entry or self._add_entry(write), write, photos)
        return WriteDecision(DiaryWriteStatus.APPLIED)

    def _find_refusal(
        self, entry: DiaryEntry | None, write: DiaryWrite, photos: EntryPhotos
    ) -> DiaryWriteStatus | None:
        if write.id in self.deleted_entry_ids:
            return DiaryWriteStatus.DELETED
        if write.game_id not in self.game_ids:
            return DiaryWriteStatus.UNKNOWN_GAME
        if len(photos.photo_keys) > MAX_PHOTO_COUNT:
            return DiaryWriteStatus.TOO_MANY_PHOTOS
        if self.is_pro:
            return None
        if entry is None and self.entry_count >= FREE_ENTRY_LIMIT:
            return DiaryWriteStatus.ENTRY_LIMIT
        adds_first_photo = collect_photo_keys(photos) and not collect_photo_keys(entry)
        if adds_first_photo and self.photo_entry_count >= FREE_PHOTO_ENTRY_LIMIT:
            return DiaryWriteStatus.PHOTO_LIMIT
        return None

    def _add_entry(self, write: DiaryWrite) -> DiaryEntry:
        self.entries[write.id] = build_entry(self.diary.user_id, write)
        self.entry_count += 1
        return self.entries[write.id]

    def _accept_write(self, entry: DiaryEntry, write: DiaryWrite, photos: EntryPhotos) -> None:
        old_keys, new_keys = collect_photo_keys(entry), collect_photo_keys(photos)
        self.photo_entry_count += bool(new_keys) - bool(old_keys)
        self.attachable_keys -= new_keys
        self.attached_keys |= new_keys - old_keys
        self.released_keys |= old_keys - new_keys
        apply_write(entry, write, photos)
        entry.revision = self.diary.increment_revision()
        self.changed_entries.append(entry)
