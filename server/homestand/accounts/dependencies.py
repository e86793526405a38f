"""Who may call a route. Its signature names one of these aliases."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from homestand.accounts.models import Role, User
from homestand.accounts.service import get_account
from homestand.core.database import FOR_KEY_SHARE
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.tokens import AccessClaims


def get_token_user_id(claims: AccessClaims) -> UUID:
    if claims.is_guest:
        raise ApiError(ErrorCode.SIGN_IN_REQUIRED, "route does not accept a guest token")
    return claims.subject


async def get_current_user(request: Request, claims: Claims, session: Session) -> User:
    # A request that writes delays the account's deletion until its transaction ends.
    lock = None if request.method == "GET" else FOR_KEY_SHARE
    return await get_account(session, user_id=get_token_user_id(claims), lock=lock)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_pro_user(user: CurrentUser, now: CurrentTime) -> User:
    if not user.is_pro_at(now):
        raise ApiError(ErrorCode.PRO_REQUIRED, "route requires an active Pro subscription")
    return user


async def get_moderator(user: CurrentUser) -> User:
    if user.role is not Role.MODERATOR:
        raise ApiError(ErrorCode.MODERATOR_REQUIRED, f"route does not accept role={user.role}")
    return user


ProUser = Annotated[User, Depends(get_pro_user)]
Moderator = Annotated[User, Depends(get_moderator)]
