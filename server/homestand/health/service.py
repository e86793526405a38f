from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.outages import DependencyFailure
from homestand.games.source import SourceState, load_source_reads
from homestand.health.models import WorkerHeartbeat
from homestand.health.schemas import HealthReport, RecentFailure, WorkerStatus

HEARTBEAT_INTERVAL = timedelta(seconds=15)
MAX_HEARTBEAT_AGE = 3 * HEARTBEAT_INTERVAL
RECENT_FAILURE_WINDOW = timedelta(minutes=10)


async def load_health_report(session: AsyncSession, *, now: datetime) -> HealthReport:
    source = (await load_source_reads(session)).get_overall_status(now)
    heartbeat_at = (await session.exec(select(WorkerHeartbeat.recorded_at))).first()
    is_worker_running = heartbeat_at is not None and now - heartbeat_at <= MAX_HEARTBEAT_AGE
    failures = await session.exec(
        select(DependencyFailure)
        .where(DependencyFailure.failed_at > now - RECENT_FAILURE_WINDOW)
        .order_by(DependencyFailure.dependency)
    )
    recent_failures = [RecentFailure.model_validate(failure) for failure in failures]
    is_healthy = source.state is SourceState.OK and is_worker_running and not recent_failures
    return HealthReport(
        status="ok" if is_healthy else "degraded",
        source=source,
        worker=WorkerStatus(is_running=is_worker_running, heartbeat_at=heartbeat_at),
        recent_failures=recent_failures,
    )


async def record_heartbeat(session: AsyncSession, *, now: datetime) -> None:
    await session.merge(WorkerHeartbeat(recorded_at=now))
