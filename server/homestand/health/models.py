from datetime import datetime
from enum import StrEnum

from sqlmodel import Field, SQLModel

from homestand.core.database import build_enum_type


class Dependency(StrEnum):
    """An outside service whose failure the operator should see in `/health`."""

    LEAGUE_SITE = "league_site"
    LEAGUE_STATS_SITE = "league_stats_site"
    MAIL = "mail"
    STORAGE = "storage"
    PUSH = "push"


class DependencyFailure(SQLModel, table=True):
    """The latest failure of a dependency."""

    __tablename__ = "dependency_failures"

    dependency: Dependency = Field(primary_key=True, sa_type=build_enum_type(Dependency))
    failed_at: datetime


class WorkerHeartbeat(SQLModel, table=True):
    """The table has one row."""

    __tablename__ = "worker_heartbeat"

    id: int = Field(default=1, primary_key=True)
    recorded_at: datetime
