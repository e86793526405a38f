"""Who may call a route. Its signature names one of these aliases."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import Role, User
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.tokens import AccessClaims


def get_token_user_id(claims: AccessClaims) -> UUID:
    if claims.is_guest:
        raise ApiError(ErrorCode.SIGN_IN_REQUIRED, "route does not accept a guest token")
    return claims.subject


async def get_current_user(claims: Claims, session: Session) -> User:
    return _require_user(await session.get(User, get_token_user_id(claims)), claims.subject)


async def lock_account(session: AsyncSession, *, user_id: UUID) -> User:
    """Delay the account's deletion until the transaction ends. Other writes are not blocked."""
    user = await session.get(User, user_id, with_for_update={"read": True, "key_share": True})
    return _require_user(user, user_id)


async def get_request_user(request: Request, claims: Claims, session: Session) -> User:
    if request.method == "GET":
        return await get_current_user(claims, session)
    return await lock_account(session, user_id=get_token_user_id(claims))


def _require_user(user: User | None, user_id: UUID) -> User:
    """An account can be deleted after its token was issued."""
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"user_id={user_id} does not exist")
    return user


CurrentUser = Annotated[User, Depends(get_request_user)]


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
