"""Route dependencies. Each is a coroutine, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.runtime import Runtime
from homestand.core.tokens import AccessClaims


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: CurrentRuntime) -> datetime:
    return runtime.clock.now()


async def open_session(runtime: CurrentRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.database.begin() as session:
        yield session


async def get_claims(
    request: Request, credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> AccessClaims:
    runtime = await get_runtime(request)
    return runtime.authenticate_token(credentials.credentials)


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
# Any caller with a valid token, guests included.
Claims = Annotated[AccessClaims, Depends(get_claims)]
