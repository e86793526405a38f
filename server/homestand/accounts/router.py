"""The signed-in user's own account, together with the `/auth` routes."""

from http import HTTPStatus

from fastapi import APIRouter

from homestand.account_deletion import delete_account
from homestand.accounts.auth_router import router as auth_router
from homestand.accounts.dependencies import CurrentUser, get_token_user_id
from homestand.accounts.models import User
from homestand.accounts.schemas import ProfileUpdate, UserProfile
from homestand.accounts.service import apply_profile_update, build_profile
from homestand.core.dependencies import Claims, CurrentRuntime, CurrentTime, Session

router = APIRouter(tags=["accounts"])
router.include_router(auth_router)


@router.get("/me")
async def get_profile(user: CurrentUser, now: CurrentTime) -> UserProfile:
    return build_profile(user, now=now)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, user: CurrentUser, now: CurrentTime) -> UserProfile:
    apply_profile_update(user, body, now=now)
    return build_profile(user, now=now)


@router.post("/me/accept-rules")
async def accept_community_rules(user: CurrentUser, now: CurrentTime) -> UserProfile:
    user.rules_accepted_at = user.rules_accepted_at or now
    return build_profile(user, now=now)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_account(
    claims: Claims, session: Session, runtime: CurrentRuntime, now: CurrentTime
) -> None:
    """Idempotent, so that a phone that lost the response can retry and then clear its data."""
    user = await session.get(User, get_token_user_id(claims), with_for_update=True)
    if user is not None:
        await delete_account(session, user=user, secret_key=runtime.settings.secret_key, now=now)
