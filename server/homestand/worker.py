"""Assembles the worker, the only process that contacts the league, and holds its entry."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from functools import partial

import httpx

from homestand.accounts.jobs import schedule_account_jobs
from homestand.alerts.jobs import schedule_alert_jobs
from homestand.alerts.models import Platform
from homestand.alerts.push.sender import PushSender
from homestand.alerts.push.settings import PushSettings, create_push_senders
from homestand.core.clock import Clock, SystemClock
from homestand.core.database import Database
from homestand.core.jobs import JobScheduler
from homestand.core.log_config import configure_logging
from homestand.core.settings import load_settings
from homestand.core.signals import run_until_stop_signal
from homestand.core.worker_lock import run_with_worker_lock
from homestand.games.jobs import schedule_game_jobs
from homestand.games.reader import LeagueReader, open_league_reader
from homestand.games.settings import LeagueSettings
from homestand.health.service import HEARTBEAT_INTERVAL, record_heartbeat
from homestand.media.jobs import schedule_media_jobs
from homestand.media.storage import ObjectStorage, S3Settings, S3Storage
from homestand.news.jobs import schedule_news_jobs
from homestand.stats.jobs import schedule_stats_jobs


@dataclass(frozen=True, kw_only=True)
class WorkerAdapters:
    """The worker's connections to the outside. Without a transport, httpx uses the network."""

    clock: Clock
    push_senders: Mapping[Platform, PushSender]
    storage: ObjectStorage
    league_transport: httpx.AsyncBaseTransport | None = None


class ProductionWorkerSettings(LeagueSettings, PushSettings, S3Settings):
    """The worker's settings together with those of its production adapters."""


async def run_worker(settings: LeagueSettings, adapters: WorkerAdapters) -> None:
    """Run until cancelled: the jobs while this process holds the worker lock, else on standby."""
    async with (
        aclosing(Database(settings.database_url)) as database,
        open_league_reader(settings, database, adapters.clock, adapters.league_transport) as reader,
    ):
        run_jobs = partial(_run_jobs, settings, adapters, database, reader)
        await run_with_worker_lock(settings.database_url, run_jobs)


@asynccontextmanager
async def _run_jobs(
    settings: LeagueSettings, adapters: WorkerAdapters, database: Database, reader: LeagueReader
) -> AsyncIterator[None]:
    await reader.restore_backoff()
    scheduler = JobScheduler(database, adapters.clock)
    scheduler.add_transaction_job(record_heartbeat, interval=HEARTBEAT_INTERVAL)
    schedule_game_jobs(scheduler, reader, settings)
    schedule_stats_jobs(scheduler, reader.main_site)
    schedule_news_jobs(scheduler)
    schedule_alert_jobs(scheduler, adapters.push_senders)
    schedule_account_jobs(scheduler)
    schedule_media_jobs(scheduler, adapters.storage)
    async with scheduler.run_in_background():
        yield


def run_production_worker() -> None:
    """Read the league and run the periodic jobs. A second worker waits on standby."""
    configure_logging()
    settings = load_settings(ProductionWorkerSettings)
    clock = SystemClock()
    adapters = WorkerAdapters(
        clock=clock,
        push_senders=create_push_senders(settings, clock),
        storage=S3Storage(settings),
    )
    asyncio.run(run_until_stop_signal(run_worker(settings, adapters)))
