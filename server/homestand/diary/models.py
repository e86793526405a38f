from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, String, Uuid
from sqlmodel import Field, SQLModel


class Diary(SQLModel, table=True):
    """`revision` counts a user's changes. It is incremented under the user's row lock."""

    __tablename__ = "diaries"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    revision: int = 0

    def increment_revision(self) -> int:
        self.revision += 1
        return self.revision


class DiaryEntry(SQLModel, table=True):
    __tablename__ = "diary_entries"
    __table_args__ = (Index("ix_diary_entries_revision", "user_id", "revision"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    game_id: str = Field(foreign_key="games.id")
    attended_on: date
    supported_team_id: str | None
    seat: str
    spend_twd: int
    companions: list[str] = Field(sa_type=ARRAY(String))
    note: str
    ticket_photo_key: UUID | None = None
    photo_keys: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))
    # A device that has not pulled a removal yet must not restore the photo.
    removed_photo_keys: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))
    recent_write_ids: list[UUID] = Field(default=[], sa_type=ARRAY(Uuid))
    created_at: datetime
    updated_at: datetime
    revision: int = 0


class DiaryTombstone(SQLModel, table=True):
    """A deleted entry's id, which is never accepted again."""

    __tablename__ = "diary_tombstones"
    __table_args__ = (Index("ix_diary_tombstones_revision", "user_id", "revision"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    entry_id: UUID = Field(primary_key=True)
    revision: int
