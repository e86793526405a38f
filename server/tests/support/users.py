from datetime import timedelta
from uuid import uuid4

from homestand.accounts.models import User
from homestand.core.language import Language
from homestand.core.tokens import AccessClaims, encode_access_token
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows

DISTANT_FUTURE = DEFAULT_TIME + timedelta(days=3650)


def build_user(**overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "display_name": "天母小安",
        "language": Language.TRADITIONAL_CHINESE,
        "rules_accepted_at": DEFAULT_TIME,
        "created_at": DEFAULT_TIME,
    }
    return User(**defaults | overrides)


async def create_user(database, **overrides):
    user = build_user(**overrides)
    await insert_rows(database, user)
    return user


def build_access_token(user, settings, expires_at=DISTANT_FUTURE):
    claims = AccessClaims(
        subject=user.id if user else uuid4(), is_guest=user is None, expires_at=expires_at
    )
    return encode_access_token(claims, secret_key=settings.secret_key)
