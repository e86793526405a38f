from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from homestand.core.database import build_enum_type
from homestand.core.language import Language


class Role(StrEnum):
    FAN = "fan"
    MODERATOR = "moderator"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    favorite_team_id: str | None = Field(default=None, index=True)
    language: Language = Field(sa_type=build_enum_type(Language))
    role: Role = Field(default=Role.FAN, sa_type=build_enum_type(Role))
    pro_until: datetime | None = None
    suspended_until: datetime | None = None
    rules_accepted_at: datetime | None = None
    created_at: datetime

    def is_pro_at(self, now: datetime) -> bool:
        return self.pro_until is not None and now < self.pro_until

    def is_suspended_at(self, now: datetime) -> bool:
        return self.suspended_until is not None and now < self.suspended_until
