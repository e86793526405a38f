"""The PostgreSQL advisory lock that keeps all workers but one on standby."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from typing import NoReturn

import psycopg
import sqlalchemy.exc

from homestand.core.database import open_dedicated_connection

logger = logging.getLogger(__name__)

APPLICATION_NAME = "homestand-worker-lock"
WORKER_LOCK_KEY = int.from_bytes(b"worker")
RETRY_DELAY_SECONDS = 0.5
# Frees the lock of a host that vanished, later than that host's own keepalives stop its work.
SERVER_KEEPALIVE_SETTINGS = "SET tcp_keepalives_idle = 45; SET tcp_keepalives_interval = 2"


async def run_with_worker_lock(
    database_url: str, run_jobs: Callable[[], AbstractAsyncContextManager[None]]
) -> NoReturn:
    """Keep `run_jobs()` entered for as long as this process holds the lock, until cancelled."""
    while True:
        try:
            async with await _connect(database_url) as connection:
                await connection.execute(SERVER_KEEPALIVE_SETTINGS)
                await _acquire_lock(connection)
                async with run_jobs():
                    await _wait_for_disconnection(connection)
        except psycopg.OperationalError as error:
            logger.warning("Worker lock connection lost: %s", error)
        except sqlalchemy.exc.OperationalError as error:
            logger.warning("Cannot start the jobs, retrying: %s", error)
            await asyncio.sleep(RETRY_DELAY_SECONDS)


async def _connect(database_url: str) -> psycopg.AsyncConnection:
    has_logged_failure = False
    while True:
        try:
            return await open_dedicated_connection(database_url, application_name=APPLICATION_NAME)
        except psycopg.OperationalError as error:
            if not has_logged_failure:
                logger.warning("Cannot connect to DATABASE_URL, retrying: %s", error)
            has_logged_failure = True
            await asyncio.sleep(RETRY_DELAY_SECONDS)


async def _acquire_lock(connection: psycopg.AsyncConnection) -> None:
    """Poll, because a statement that waits for the lock would hold back VACUUM."""
    if not await _try_lock(connection):
        logger.info("On standby: another worker holds the lock")
        while not await _try_lock(connection):  # noqa: ASYNC110 (no event signals a free lock)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
    logger.info("Worker lock acquired")


async def _try_lock(connection: psycopg.AsyncConnection) -> bool:
    cursor = await connection.execute("SELECT pg_try_advisory_lock(%s)", [WORKER_LOCK_KEY])
    return await cursor.fetchone() == (True,)


async def _wait_for_disconnection(connection: psycopg.AsyncConnection) -> None:
    """The connection listens to no channel, so this ends only by raising `OperationalError`."""
    async for _ in connection.notifies():
        pass
