import asyncio

from sqlmodel import text

from tests.support.sockets import EVENT_TIMEOUT_SECONDS

POLL_INTERVAL_SECONDS = 0.01
SELECT_BLOCKED_SESSIONS = text(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(check_condition):
    """Await `check_condition()` repeatedly until it is true, for work that another task does."""
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_session(database):
    """Wait until a session of this database waits for a lock."""

    async def is_session_blocked():
        async with database.engine.connect() as connection:
            return (await connection.execute(SELECT_BLOCKED_SESSIONS)).rowcount > 0

    await wait_until(is_session_blocked)
