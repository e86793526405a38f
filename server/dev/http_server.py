"""Runs an ASGI app as a task of the current event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Generator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from starlette.types import ASGIApp

STARTUP_POLL_SECONDS = 0.01
SHUTDOWN_TIMEOUT_SECONDS = 1


class BackgroundServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Generator[None]:
        """Leave signals to the process, which can run several servers."""
        yield


@asynccontextmanager
async def serve_in_background(
    app: ASGIApp, *, host: str = "127.0.0.1", port: int = 0, run_lifespan: bool = True
) -> AsyncIterator[str]:
    """Yield the loopback URL once `app` accepts requests. Port 0 selects a free port."""
    config = uvicorn.Config(
        app,
        lifespan="auto" if run_lifespan else "off",
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    server = BackgroundServer(config)
    with socket.create_server((host, port)) as listening_socket:
        listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([listening_socket]))
        while not server.started:
            if task.done():
                raise RuntimeError(f"server on port={port} failed to start") from task.exception()
            await asyncio.sleep(STARTUP_POLL_SECONDS)
        try:
            yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
