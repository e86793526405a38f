"""How a route reports a failing dependency, although its own transaction rolls back."""

from fastapi import Request, Response

from homestand.core.dependencies import get_runtime
from homestand.core.error_handlers import handle_exception
from homestand.core.errors import ApiError, ErrorCode
from homestand.health.models import Dependency
from homestand.health.service import record_dependency_failure


class DependencyError(ApiError):
    """A refusal that also lists `dependency` in `/health`."""

    def __init__(self, code: ErrorCode, message: str, *, dependency: Dependency) -> None:
        super().__init__(code, message)
        self.dependency = dependency


async def handle_dependency_error(request: Request, error: DependencyError) -> Response:
    runtime = await get_runtime(request)
    async with runtime.database.begin() as session:
        await record_dependency_failure(
            session, dependency=error.dependency, now=runtime.clock.now()
        )
    return await handle_exception(request, error)
