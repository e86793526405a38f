"""PostgreSQL LISTEN/NOTIFY, which tells every process what another one has committed."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

import psycopg
from psycopg import sql
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.database import open_dedicated_connection

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5

NotificationHandler = Callable[[str], Awaitable[None]]
ReconnectHandler = Callable[[], Awaitable[None]]


async def send_notification(session: AsyncSession, *, channel: str, payload: str = "") -> None:
    """Deliver `payload`, which must be under 8,000 bytes, when the transaction commits."""
    await session.exec(select(func.pg_notify(channel, payload)))


class NotificationListener:
    """Calls the handlers of each notification, one at a time and in commit order."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._handlers: defaultdict[str, list[NotificationHandler]] = defaultdict(list)
        self._reconnect_handlers: list[ReconnectHandler] = []

    def add_handler(self, channel: str, handler: NotificationHandler) -> None:
        self._handlers[channel].append(handler)

    def add_reconnect_handler(self, handler: ReconnectHandler) -> None:
        """Notifications sent while disconnected are lost; `handler` reloads what they announced."""
        self._reconnect_handlers.append(handler)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._receive_forever(await self._open_connection()))
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _open_connection(self) -> psycopg.AsyncConnection:
        connection = await open_dedicated_connection(
            self._database_url, application_name="homestand-listener"
        )
        for channel in self._handlers:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
        return connection

    async def _reopen_connection(self) -> psycopg.AsyncConnection:
        while True:
            try:
                return await self._open_connection()
            except psycopg.OperationalError:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_forever(self, connection: psycopg.AsyncConnection) -> None:
        while True:
            try:
                async for notification in connection.notifies():
                    for handler in self._handlers[notification.channel]:
                        await _log_exceptions(handler(notification.payload))
            except psycopg.OperationalError as error:
                logger.warning("Notification listener disconnected: %s", error)
            finally:
                await connection.close()
            connection = await self._reopen_connection()
            logger.info("Notification listener reconnected")
            for reconnect_handler in self._reconnect_handlers:
                await _log_exceptions(reconnect_handler())


async def _log_exceptions(handler_call: Awaitable[None]) -> None:
    try:
        await handler_call
    except Exception:
        logger.exception("Notification handler failed")
