"""Who may call a route. Its signature names one of these aliases."""

from typing import Annotated

from fastapi import Depends

from homestand.accounts.models import Role, User
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.errors import ApiError, ErrorCode


async def find_token_user(claims: Claims, session: Session) -> User | None:
    """Return None if the account was deleted after the token was issued."""
    if claims.is_guest:
        raise ApiError(ErrorCode.SIGN_IN_REQUIRED, "route does not accept a guest token")
    return await session.get(User, claims.subject)


async def get_current_user(claims: Claims, session: Session) -> User:
    user = await find_token_user(claims, session)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"user_id={claims.subject} does not exist")
    return user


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
