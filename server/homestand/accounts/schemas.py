from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from homestand.accounts.models import Role
from homestand.accounts.normalization import normalize_code, normalize_display_name, normalize_email
from homestand.core.language import Language
from homestand.core.schemas import Schema, Text
from homestand.games.teams import CLUBS_BY_TEAM_ID

CODE_LENGTH = 6


def parse_code(text: str) -> str:
    code = normalize_code(text)
    if len(code) != CODE_LENGTH or not (code.isascii() and code.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


def validate_team_id(team_id: str) -> str:
    if team_id not in CLUBS_BY_TEAM_ID:
        raise ValueError(f"team_id must be one of {sorted(CLUBS_BY_TEAM_ID)}")
    return team_id


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Code = Annotated[str, Field(max_length=32), AfterValidator(parse_code)]
DisplayName = Annotated[Text, Field(max_length=20), AfterValidator(normalize_display_name)]
TeamId = Annotated[str, Field(max_length=10), AfterValidator(validate_team_id)]


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str
    favorite_team_id: str | None
    language: Language
    role: Role
    is_pro: bool
    pro_until: datetime | None
    suspended_until: datetime | None = Field(description="Null unless a suspension is in force.")
    has_accepted_rules: bool
    created_at: datetime


class ProfileUpdate(Schema):
    """An omitted field keeps its value. A null `favorite_team_id` clears the favorite team."""

    display_name: DisplayName | None = None
    favorite_team_id: TeamId | None = None
    language: Language | None = None


class GuestToken(Schema):
    access_token: str


class SignInCodeRequest(Schema):
    email: Email
    language: Language


class SignInCodeReceipt(Schema):
    email: str = Field(description="The normalized address.")
    resend_after_seconds: int


class SignInCodeVerification(Schema):
    email: Email
    code: Code
    language: Language


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=1000)


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: UserProfile
    is_new_user: bool
