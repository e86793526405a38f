import asyncio

from tests.support.sockets import EVENT_TIMEOUT_SECONDS

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(check_condition):
    """Await `check_condition()` repeatedly until it is true, for work that another task does."""
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
