from datetime import timedelta
from uuid import uuid4

from fastapi import APIRouter

from homestand.accounts.schemas import GuestToken
from homestand.core.dependencies import CurrentRuntime, CurrentTime
from homestand.core.tokens import AccessClaims, encode_access_token

GUEST_TOKEN_LIFETIME = timedelta(days=30)

router = APIRouter(tags=["accounts"])


@router.post("/auth/guest")
async def create_guest_token(runtime: CurrentRuntime, now: CurrentTime) -> GuestToken:
    claims = AccessClaims(subject=uuid4(), is_guest=True, expires_at=now + GUEST_TOKEN_LIFETIME)
    return GuestToken(
        access_token=encode_access_token(claims, secret_key=runtime.settings.secret_key)
    )
