"""Records the failures of outside services, which `/health` lists."""

from datetime import datetime
from enum import StrEnum

from fastapi import Request, Response
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.database import build_enum_type
from homestand.core.dependencies import get_runtime
from homestand.core.error_handlers import handle_exception
from homestand.core.errors import ApiError, ErrorCode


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


class DependencyError(ApiError):
    """A refusal that also lists `dependency` in `/health`."""

    def __init__(self, code: ErrorCode, message: str, *, dependency: Dependency) -> None:
        super().__init__(code, message)
        self.dependency = dependency


async def record_dependency_failure(
    session: AsyncSession, *, dependency: Dependency, now: datetime
) -> None:
    """List `dependency` in `/health` for `RECENT_FAILURE_WINDOW`. The caller logs the cause."""
    statement = insert(DependencyFailure).values(dependency=dependency, failed_at=now)
    await session.exec(
        statement.on_conflict_do_update(index_elements=["dependency"], set_={"failed_at": now})
    )


async def handle_dependency_error(request: Request, error: DependencyError) -> Response:
    """Use a new transaction, because that of the request has rolled back."""
    runtime = await get_runtime(request)
    async with runtime.database.begin() as session:
        await record_dependency_failure(
            session, dependency=error.dependency, now=runtime.clock.now()
        )
    return await handle_exception(request, error)
