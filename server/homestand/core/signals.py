import asyncio
import signal
from collections.abc import Awaitable
from contextlib import suppress


async def run_until_stop_signal(service: Awaitable[None]) -> None:
    """Await `service`. SIGINT or SIGTERM cancels it, and returns once it has cleaned up."""
    task = asyncio.ensure_future(service)

    def cancel_once() -> None:
        # A process manager forwards the Ctrl-C that the terminal has already delivered.
        if not task.cancelling():
            task.cancel()

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, cancel_once)
    with suppress(asyncio.CancelledError):
        await task
