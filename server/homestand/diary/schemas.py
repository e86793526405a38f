from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field
from pydantic.json_schema import SkipJsonSchema

from homestand.core.pagination import EPOCH
from homestand.core.schemas import Schema, Text
from homestand.games.schemas import GameSummary

MAX_PHOTO_COUNT = 9
MAX_BATCH_SIZE = 100

LeagueId = Annotated[Text, Field(min_length=1, max_length=20)]
DeviceTimestamp = Annotated[AwareDatetime, Field(ge=EPOCH)]


class DiaryEntryContent(Schema):
    """The fields that the write with the newest `updated_at` sets together."""

    game_id: LeagueId
    attended_on: date
    supported_team_id: LeagueId | None
    seat: Text = Field(max_length=40)
    spend_twd: int = Field(ge=0, le=9_999_999)
    companions: list[Annotated[Text, Field(min_length=1, max_length=20)]] = Field(max_length=10)
    note: Text = Field(max_length=500)


class DiaryEntryFields(DiaryEntryContent):
    id: UUID
    ticket_photo_key: UUID | None
    photo_keys: list[UUID] = Field(max_length=MAX_PHOTO_COUNT)
    created_at: DeviceTimestamp
    updated_at: DeviceTimestamp


class DiaryWriteIds(Schema):
    id: UUID
    write_id: UUID


class DiaryWrite(DiaryEntryFields, DiaryWriteIds):
    """One saved version of an entry. A retry repeats `write_id`."""

    removed_photo_keys: list[UUID] = Field(max_length=1000)


class SyncedDiaryEntry(DiaryEntryFields):
    game: GameSummary
    removed_photo_keys: list[UUID]


# A write with an invalid field is parsed as its ids, so that it is refused without its batch.
SubmittedWrite = Annotated[
    DiaryWrite | SkipJsonSchema[DiaryWriteIds], Field(union_mode="left_to_right")
]


class DiaryMigrationRequest(Schema):
    entries: list[SubmittedWrite] = Field(max_length=MAX_BATCH_SIZE)


class DiaryPushRequest(DiaryMigrationRequest):
    deleted_entry_ids: list[UUID] = Field(max_length=MAX_BATCH_SIZE)


class DiaryWriteStatus(StrEnum):
    APPLIED = "applied"
    # The client uploads `missing_photo_keys` and repeats the write.
    PHOTOS_MISSING = "photos_missing"
    ENTRY_LIMIT = "entry_limit"
    PHOTO_LIMIT = "photo_limit"
    TOO_MANY_PHOTOS = "too_many_photos"
    DELETED = "deleted"
    UNKNOWN_GAME = "unknown_game"
    INVALID = "invalid"


class DiaryWriteResult(Schema):
    """`entry` is the server's version after the request, whether or not the write was applied."""

    entry_id: UUID
    write_id: UUID
    status: DiaryWriteStatus
    missing_photo_keys: list[UUID]
    entry: SyncedDiaryEntry | None


class DiaryChanges(Schema):
    entries: list[SyncedDiaryEntry]
    deleted_entry_ids: list[UUID]
    cursor: str
    is_first_page: bool = Field(
        description="The pull starts at the first revision, so its pages list the whole diary."
    )
    has_more: bool
