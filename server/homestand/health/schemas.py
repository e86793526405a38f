from datetime import datetime
from typing import Literal

from homestand.core.outages import Dependency
from homestand.core.schemas import Schema
from homestand.games.source import SourceStatus


class WorkerStatus(Schema):
    is_running: bool
    heartbeat_at: datetime | None


class RecentFailure(Schema):
    dependency: Dependency
    failed_at: datetime


class HealthReport(Schema):
    status: Literal["ok", "degraded"]
    source: SourceStatus
    worker: WorkerStatus
    recent_failures: list[RecentFailure]
