"""Scheduling of the worker's periodic jobs."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from typing import Protocol

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.clock import Clock
from homestand.core.database import Database


class TransactionJob(Protocol):
    __name__: str

    async def __call__(self, session: AsyncSession, *, now: datetime) -> object: ...


class JobScheduler:
    """Runs each job at startup and then at its interval. Runs of one job never overlap."""

    def __init__(self, database: Database, clock: Clock) -> None:
        self.database = database
        self.clock = clock
        # Without a grace time, APScheduler skips a run that starts more than a second late.
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    def add_job(self, job: Callable[[], Awaitable[object]], *, interval: timedelta) -> None:
        """`job` must be a coroutine function or a `partial` of one: a lambda is never awaited."""
        self._scheduler.add_job(
            job, "interval", seconds=interval.total_seconds(), next_run_time=datetime.now(UTC)
        )

    def add_transaction_job(self, job: TransactionJob, *, interval: timedelta) -> None:
        """Schedule a service function, each run in its own transaction."""

        async def run_in_transaction() -> None:
            async with self.database.begin() as session:
                await job(session, now=self.clock.now())

        run_in_transaction.__qualname__ = job.__name__
        self.add_job(run_in_transaction, interval=interval)

    def start(self) -> None:
        self._scheduler.start()

    def shutdown(self) -> None:
        self._scheduler.shutdown()
