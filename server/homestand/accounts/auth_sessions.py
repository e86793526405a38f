"""Signed-in devices and their rotating refresh tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import AuthSession, User
from homestand.accounts.schemas import TokenPair
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.tokens import ALGORITHM, AccessClaims, encode_access_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Renewed by each refresh, and longer than the off-season.
SESSION_IDLE_LIFETIME = timedelta(days=180)
REFRESH_AUDIENCE = "refresh"


@dataclass(frozen=True)
class RefreshClaims:
    session_id: UUID
    generation: int


def start_auth_session(
    session: AsyncSession, *, user: User, secret_key: SecretStr, now: datetime
) -> TokenPair:
    auth_session = AuthSession(user_id=user.id, expires_at=now + SESSION_IDLE_LIFETIME)
    session.add(auth_session)
    return _issue_tokens(auth_session, user.id, secret_key=secret_key, now=now)


async def rotate_refresh_token(
    session: AsyncSession, *, refresh_token: str, secret_key: SecretStr, now: datetime
) -> TokenPair | None:
    """Return the next tokens, or None if `refresh_token` is not valid.

    The previous generation stays valid until its successor is used, because the response that
    carried the successor may have been lost. An older one is a copy, so it revokes the session:
    the caller must commit on None too. Raises ACCOUNT_DELETED for a session of a deleted account.
    """
    claims = _decode_refresh_token(refresh_token, secret_key=secret_key)
    if claims is None:
        return None
    auth_session = await session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None or auth_session.expires_at <= now:
        return None
    if auth_session.user_id is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "refresh_token belongs to a deleted account")
    if claims.generation < auth_session.generation - 1:
        await session.delete(auth_session)
        return None
    auth_session.generation = claims.generation + 1
    auth_session.expires_at = now + SESSION_IDLE_LIFETIME
    return _issue_tokens(auth_session, auth_session.user_id, secret_key=secret_key, now=now)


async def revoke_auth_session(
    session: AsyncSession, *, refresh_token: str, secret_key: SecretStr
) -> None:
    claims = _decode_refresh_token(refresh_token, secret_key=secret_key)
    if claims is not None:
        await session.exec(delete(AuthSession).where(col(AuthSession.id) == claims.session_id))


def _issue_tokens(
    auth_session: AuthSession, user_id: UUID, *, secret_key: SecretStr, now: datetime
) -> TokenPair:
    access_claims = AccessClaims(
        subject=user_id, is_guest=False, expires_at=now + ACCESS_TOKEN_LIFETIME
    )
    refresh_payload = {
        "aud": REFRESH_AUDIENCE,
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
    }
    signing_key = jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
    return TokenPair(
        access_token=encode_access_token(access_claims, secret_key=secret_key),
        refresh_token=jwt.encode(refresh_payload, signing_key, ALGORITHM),
    )


def _decode_refresh_token(token: str, *, secret_key: SecretStr) -> RefreshClaims | None:
    signing_key = jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
    try:
        payload = jwt.decode(token, signing_key, algorithms=[ALGORITHM], audience=REFRESH_AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return RefreshClaims(session_id=UUID(payload["sid"]), generation=payload["generation"])
