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


class SignInCode(SQLModel, table=True):
    """The latest code sent to an email address."""

    __tablename__ = "sign_in_codes"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    created_at: datetime
    expires_at: datetime = Field(index=True)


class AuthSession(SQLModel, table=True):
    """One sign-in on one device. `generation` counts the rotations of its refresh token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # None marks a deleted account, whose data the device then erases. A missing row must not mean
    # that, because it can also be the result of a restored backup.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    generation: int = 0
    expires_at: datetime = Field(index=True)


class RetainedSuspension(SQLModel, table=True):
    """The suspension of a deleted account, which a new account with its email inherits."""

    __tablename__ = "retained_suspensions"

    email_hash: str = Field(primary_key=True)
    expires_at: datetime = Field(index=True)
