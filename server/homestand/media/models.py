from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from homestand.core.database import build_enum_type


class PhotoState(StrEnum):
    UPLOADING = "uploading"
    UNATTACHED = "unattached"
    ATTACHED = "attached"


class Photo(SQLModel, table=True):
    """The row exists before the photo's objects are stored and until they are deleted."""

    __tablename__ = "photos"

    key: UUID = Field(primary_key=True)
    # Null after account deletion, which marks the photo for the cleanup job.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    state: PhotoState = Field(sa_type=build_enum_type(PhotoState))
    # Null while the photo is attached.
    expires_at: datetime | None = Field(index=True)
