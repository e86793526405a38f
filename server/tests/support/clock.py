import asyncio
from datetime import datetime, timedelta

from homestand.core.clock import TAIPEI

DEFAULT_TIME = datetime(2026, 9, 12, 19, 30, tzinfo=TAIPEI)


class FakeClock:
    """A clock that moves only through `advance`, `set_time` and `sleep`."""

    def __init__(self, current_time=DEFAULT_TIME):
        self._current_time = current_time

    def now(self):
        return self._current_time

    async def sleep(self, seconds):
        self.advance(seconds=seconds)
        await asyncio.sleep(0)

    def advance(self, **duration):
        self._current_time += timedelta(**duration)

    def set_time(self, current_time):
        self._current_time = current_time
