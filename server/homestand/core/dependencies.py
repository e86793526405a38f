"""Route dependencies. Each is a coroutine, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer as HTTPBearerModel
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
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


class BearerAuthentication(SecurityBase):
    """Reads and verifies the token in one dependency, and declares the scheme in OpenAPI."""

    model = HTTPBearerModel()
    scheme_name = "HTTPBearer"

    async def __call__(self, request: Request) -> AccessClaims:
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
        runtime = await get_runtime(request)
        return runtime.authenticate_token(token)


get_claims = BearerAuthentication()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
# Any caller with a valid token, guests included.
Claims = Annotated[AccessClaims, Depends(get_claims)]
