"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, case, col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    name: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(index=True)


async def enforce_rate_limit(
    session: AsyncSession, limit: RateLimit, *, key: str, now: datetime
) -> None:
    """Count one request for `key`, or raise RATE_LIMITED. A rollback also undoes the count."""
    request_count = col(RateLimitCounter.request_count)
    expires_at = col(RateLimitCounter.expires_at)
    new_counter = insert(RateLimitCounter).values(
        name=limit.name, key=key, request_count=1, expires_at=now + limit.window
    )
    is_current = expires_at > now
    statement = new_counter.on_conflict_do_update(
        index_elements=["name", "key"],
        set_={
            "request_count": case((is_current, request_count + 1), else_=1),
            "expires_at": case((is_current, expires_at), else_=new_counter.excluded.expires_at),
        },
    ).returning(request_count, expires_at)
    counter = (await session.exec(statement)).one()
    if counter.request_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"rate limit {limit.name} allows {limit.max_count} requests per {limit.window}",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, *, key: str) -> None:
    """Undo the committed count of a request that the server then failed to serve."""
    await session.exec(
        update(RateLimitCounter)
        .where(col(RateLimitCounter.name) == limit.name, col(RateLimitCounter.key) == key)
        .values(request_count=col(RateLimitCounter.request_count) - 1)
    )


async def delete_expired_counters(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
