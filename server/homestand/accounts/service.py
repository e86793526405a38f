"""Creating, reading, updating and deleting users."""

import secrets
from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.hashing import hash_identifier
from homestand.accounts.models import RetainedSuspension, User
from homestand.accounts.normalization import normalize_email
from homestand.accounts.schemas import ProfileUpdate, UserProfile
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.language import Language
from homestand.moderation.filters import should_hold_message
from homestand.moderation.write_guard import reject_suspended_user

DEFAULT_NAME_PREFIXES = {Language.ENGLISH: "Fan", Language.TRADITIONAL_CHINESE: "球迷"}


def build_profile(user: User, *, now: datetime) -> UserProfile:
    return UserProfile(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        favorite_team_id=user.favorite_team_id,
        language=user.language,
        role=user.role,
        is_pro=user.is_pro_at(now),
        pro_until=user.pro_until,
        suspended_until=user.suspended_until if user.is_suspended_at(now) else None,
        has_accepted_rules=user.rules_accepted_at is not None,
        created_at=user.created_at,
    )


def generate_display_name(language: Language) -> str:
    """Other fans see this name, so it is not derived from the email."""
    return f"{DEFAULT_NAME_PREFIXES[language]} {secrets.randbelow(10_000):04}"


async def get_account(
    session: AsyncSession, *, user_id: UUID, lock: dict[str, bool] | None = None
) -> User:
    """Raise INVALID_TOKEN if the account was deleted after its token was issued."""
    user = await session.get(User, user_id, with_for_update=lock)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"user_id={user_id} does not exist")
    return user


async def find_user_by_email(session: AsyncSession, *, email: str) -> User:
    """Return the user with an address as an operator typed it, or raise NOT_FOUND."""
    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"email is invalid: {error}") from error
    user = (await session.exec(select(User).where(User.email == normalized_email))).first()
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no account has email={normalized_email}")
    return user


async def get_or_create_user(
    session: AsyncSession, *, email: str, language: Language, secret_key: SecretStr, now: datetime
) -> tuple[User, bool]:
    """Return the user with the normalized `email`, and whether this call created it."""
    email_hash = hash_identifier(email, secret_key=secret_key)
    suspension = await session.get(RetainedSuspension, email_hash)
    new_user = User(
        email=email,
        display_name=generate_display_name(language),
        language=language,
        suspended_until=suspension.expires_at if suspension else None,
        created_at=now,
    )
    await session.exec(
        insert(User)
        .values(new_user.model_dump())
        .on_conflict_do_nothing(index_elements=[col(User.email)])
    )
    user = await find_user_by_email(session, email=email)
    return user, user.id == new_user.id


def apply_profile_update(user: User, update: ProfileUpdate, *, now: datetime) -> None:
    if update.display_name is not None and update.display_name != user.display_name:
        _validate_display_name_change(user, update.display_name, now=now)
        user.display_name = update.display_name
    if update.language is not None:
        user.language = update.language
    if "favorite_team_id" in update.model_fields_set:
        user.favorite_team_id = update.favorite_team_id


async def delete_user(
    session: AsyncSession, *, user: User, secret_key: SecretStr, now: datetime
) -> None:
    """Delete the user and the rows that cascade from it. A suspension outlives the account."""
    # The lock makes a suspension that commits during this request visible.
    await session.refresh(user, with_for_update=True)
    if user.suspended_until is not None and user.is_suspended_at(now):
        email_hash = hash_identifier(user.email, secret_key=secret_key)
        await session.merge(
            RetainedSuspension(email_hash=email_hash, expires_at=user.suspended_until)
        )
    await session.delete(user)


def _validate_display_name_change(user: User, display_name: str, *, now: datetime) -> None:
    # The name appears on the user's earlier posts, so changing it is a community write.
    reject_suspended_user(user, now=now)
    if should_hold_message(display_name):
        raise ApiError(ErrorCode.DISPLAY_NAME_REJECTED, "display_name failed moderation")
