"""Access tokens. They identify the caller; Pro, role and suspension come from the database."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from homestand.core.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
CLAIMS_CACHE_SIZE = 50_000


@dataclass(frozen=True, slots=True)
class AccessClaims:
    # The user's id, or a random id for a guest.
    subject: UUID
    is_guest: bool
    expires_at: datetime

    @property
    def user_id(self) -> UUID | None:
        return None if self.is_guest else self.subject


def encode_access_token(claims: AccessClaims, *, secret_key: SecretStr) -> str:
    payload = {"sub": str(claims.subject), "guest": claims.is_guest, "exp": claims.expires_at}
    return jwt.encode(payload, jwt.Key.load(secret_key.get_secret_value(), ALGORITHM), ALGORITHM)


def verify_access_token(token: str, *, secret_key: SecretStr, now: datetime) -> AccessClaims:
    claims = _decode_claims(token, secret_key.get_secret_value())
    if claims.expires_at <= now:
        raise ApiError(ErrorCode.INVALID_TOKEN, "access token expired")
    return claims


# A signature check costs about as much as serving a game snapshot, so its result is cached.
@lru_cache(maxsize=CLAIMS_CACHE_SIZE)
def _decode_claims(token: str, secret_key: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            jwt.Key.load(secret_key, ALGORITHM),
            algorithms=[ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "guest", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "access token is invalid") from error
    return AccessClaims(
        subject=UUID(payload["sub"]),
        is_guest=payload["guest"],
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
