"""The daily message limit of free users."""

from datetime import datetime, time, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.chat.models import DailyPostCount
from homestand.chat.schemas import MessageQuota
from homestand.core.clock import TAIPEI, get_taipei_date
from homestand.core.errors import ApiError, ErrorCode

FREE_DAILY_MESSAGE_LIMIT = 30


async def load_quota(session: AsyncSession, *, user: User, now: datetime) -> MessageQuota:
    row = await session.get(DailyPostCount, user.id)
    message_count = row.count if row and row.date == get_taipei_date(now) else 0
    return _build_quota(user, message_count, now)


async def consume_quota(session: AsyncSession, *, user: User, now: datetime) -> MessageQuota:
    """Count one message, or raise DAILY_LIMIT_REACHED. A rollback also undoes the count."""
    today = get_taipei_date(now)
    stored_date, stored_count = col(DailyPostCount.date), col(DailyPostCount.count)
    statement = (
        insert(DailyPostCount)
        .values(user_id=user.id, date=today, count=1)
        .on_conflict_do_update(
            index_elements=["user_id"],
            set_={
                # A send from just before midnight can commit after one from just after it.
                "date": func.greatest(stored_date, today),
                "count": case((stored_date < today, 1), else_=stored_count + 1),
            },
        )
        .returning(stored_count)
    )
    message_count = (await session.exec(statement)).scalar_one()
    if message_count > FREE_DAILY_MESSAGE_LIMIT and not user.is_pro_at(now):
        raise ApiError(
            ErrorCode.DAILY_LIMIT_REACHED,
            f"user_id={user.id} has reached the limit of {FREE_DAILY_MESSAGE_LIMIT} on {today}",
        )
    return _build_quota(user, message_count, now)


def _build_quota(user: User, message_count: int, now: datetime) -> MessageQuota:
    remaining_count = max(FREE_DAILY_MESSAGE_LIMIT - message_count, 0)
    tomorrow = get_taipei_date(now) + timedelta(days=1)
    return MessageQuota(
        remaining_count=None if user.is_pro_at(now) else remaining_count,
        resets_at=datetime.combine(tomorrow, time.min, TAIPEI),
    )
