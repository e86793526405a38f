from datetime import datetime, timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import AuthSession, RetainedSuspension, SignInCode
from homestand.core.jobs import JobScheduler
from homestand.core.rate_limits import delete_expired_counters

CLEANUP_INTERVAL = timedelta(hours=1)


def schedule_account_jobs(scheduler: JobScheduler) -> None:
    scheduler.add_transaction_job(delete_expired_account_rows, interval=CLEANUP_INTERVAL)
    scheduler.add_transaction_job(delete_expired_counters, interval=CLEANUP_INTERVAL)


async def delete_expired_account_rows(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= now))
    await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
    await session.exec(delete(RetainedSuspension).where(col(RetainedSuspension.expires_at) <= now))
