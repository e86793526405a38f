"""The checks that precede every community write."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.rate_limits import RateLimit, enforce_rate_limit

BURST_LIMIT = RateLimit(name="community_write", max_count=40, window=timedelta(minutes=2))


def reject_suspended_user(user: User, *, now: datetime) -> None:
    if user.suspended_until is not None and user.is_suspended_at(now):
        raise ApiError(
            ErrorCode.SUSPENDED,
            f"user_id={user.id} is suspended",
            suspended_until=user.suspended_until.isoformat(),
        )


async def authorize_community_write(session: AsyncSession, *, user: User, now: datetime) -> None:
    """Raise SUSPENDED, RULES_NOT_ACCEPTED or RATE_LIMITED.

    The rate limit's row stays locked until the transaction ends, which serializes a user's writes.
    """
    reject_suspended_user(user, now=now)
    if user.rules_accepted_at is None:
        raise ApiError(
            ErrorCode.RULES_NOT_ACCEPTED, f"user_id={user.id} has not accepted the community rules"
        )
    await enforce_rate_limit(session, BURST_LIMIT, key=str(user.id), now=now)
