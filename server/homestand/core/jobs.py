"""Scheduling of the worker's periodic jobs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta
from functools import partial, wraps
from typing import Protocol

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.clock import Clock
from homestand.core.database import Database

logger = logging.getLogger(__name__)


class TransactionJob(Protocol):
    async def __call__(self, session: AsyncSession, *, now: datetime) -> object: ...


class JobScheduler:
    """Runs each job at startup and then at its interval. Runs of one job never overlap."""

    def __init__(self, database: Database, clock: Clock) -> None:
        self.database = database
        self.clock = clock
        # Without a grace time, APScheduler skips a run that starts more than a second late.
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        self._running_tasks: set[asyncio.Future[object]] = set()

    def add_job(self, job: Callable[[], Awaitable[object]], *, interval: timedelta) -> None:
        self._scheduler.add_job(
            self._run_job,
            "interval",
            args=[job],
            name=_get_job_name(job),
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )

    def add_polling_job(self, job: Callable[[], Awaitable[object]], *, delay: timedelta) -> None:
        """Wait `delay` between the runs of a job whose duration varies with its backlog."""

        async def poll_forever() -> None:
            while True:
                try:
                    await job()
                except Exception:
                    logger.exception("Polling job failed")
                await asyncio.sleep(delay.total_seconds())

        self._scheduler.add_job(self._run_job, args=[poll_forever])

    def add_transaction_job(self, job: TransactionJob, *, interval: timedelta) -> None:
        """Schedule a service function, each run in its own transaction."""

        @wraps(job)
        async def run_in_transaction() -> None:
            async with self.database.begin() as session:
                await job(session, now=self.clock.now())

        self.add_job(run_in_transaction, interval=interval)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """On exit, cancel the running jobs and wait until they have rolled back."""
        self._scheduler.start()
        try:
            yield
        finally:
            self._scheduler.shutdown()
            await asyncio.gather(*self._running_tasks, return_exceptions=True)

    async def _run_job(self, job: Callable[[], Awaitable[object]]) -> None:
        task = asyncio.ensure_future(job())
        self._running_tasks.add(task)
        task.add_done_callback(self._running_tasks.discard)
        # APScheduler would log the cancellation at shutdown as a failure.
        with suppress(asyncio.CancelledError):
            await task


def _get_job_name(job: Callable[..., object]) -> str:
    """APScheduler logs this name when a run fails or is skipped."""
    return job.func.__name__ if isinstance(job, partial) else job.__name__
