"""Merges a write into the stored version of its entry."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from homestand.diary.models import DiaryEntry
from homestand.diary.schemas import DiaryEntryContent, DiaryWrite

RECENT_WRITE_COUNT = 100
CONTENT_FIELDS = set(DiaryEntryContent.model_fields)


@dataclass(frozen=True)
class EntryPhotos:
    ticket_photo_key: UUID | None
    photo_keys: list[UUID]


def collect_photo_keys(source: EntryPhotos | DiaryEntry | DiaryWrite | None) -> set[UUID]:
    if source is None:
        return set()
    return {key for key in (source.ticket_photo_key, *source.photo_keys) if key}


def clamp_timestamps(write: DiaryWrite, now: datetime) -> DiaryWrite:
    """Keep a device whose clock is ahead from winning every later conflict."""
    return write.model_copy(
        update={"created_at": min(write.created_at, now), "updated_at": min(write.updated_at, now)}
    )


def merge_photos(entry: DiaryEntry | None, write: DiaryWrite) -> EntryPhotos:
    """Keep every photo that no write has removed, in the newer version's order.

    Of two different ticket photos, the older version's becomes an on-site photo.
    """
    versions: list[DiaryEntry | DiaryWrite] = [write, entry] if entry else [write]
    versions.sort(key=lambda version: version.updated_at, reverse=True)
    removed_keys = {key for version in versions for key in version.removed_photo_keys}
    ticket_keys = [
        version.ticket_photo_key
        for version in versions
        if version.ticket_photo_key and version.ticket_photo_key not in removed_keys
    ]
    ticket_photo_key = ticket_keys[0] if ticket_keys else None
    on_site_keys = [key for version in versions for key in version.photo_keys]
    photo_keys = [
        key
        for key in dict.fromkeys(on_site_keys + ticket_keys)
        if key not in removed_keys and key != ticket_photo_key
    ]
    return EntryPhotos(ticket_photo_key, photo_keys)


def build_entry(user_id: UUID, write: DiaryWrite) -> DiaryEntry:
    fields = write.model_dump(include=CONTENT_FIELDS | {"id", "created_at", "updated_at"})
    return DiaryEntry(user_id=user_id, **fields)


def apply_write(entry: DiaryEntry, write: DiaryWrite, photos: EntryPhotos) -> None:
    if write.updated_at >= entry.updated_at:
        entry.sqlmodel_update(write.model_dump(include=CONTENT_FIELDS | {"updated_at"}))
    removed_keys = collect_photo_keys(entry) - collect_photo_keys(photos)
    entry.removed_photo_keys = [*entry.removed_photo_keys, *removed_keys]
    entry.ticket_photo_key = photos.ticket_photo_key
    entry.photo_keys = photos.photo_keys
    entry.recent_write_ids = [*entry.recent_write_ids, write.write_id][-RECENT_WRITE_COUNT:]
