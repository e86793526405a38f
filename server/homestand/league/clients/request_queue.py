"""Serialization of the requests to one site."""

import asyncio
import itertools
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from enum import IntEnum

from homestand.core.clock import Clock

PREEMPTION_DELAY_SECONDS = 0.5


class Priority(IntEnum):
    """A lower value is sent first."""

    LIVE = 0
    NORMAL = 1
    BACKGROUND = 2


class RequestPreemptedError(Exception):
    """The request was aborted for a live read. The caller can queue it again."""


class RequestQueue:
    """Admits one request at a time, `spacing_seconds` after the previous one has ended.

    The next request is chosen when the spacing has elapsed, so a live read overtakes every
    waiting request. One of a lower priority that is in flight has `preemption_delay_seconds` to
    end, and then raises `RequestPreemptedError`.
    """

    def __init__(
        self,
        clock: Clock,
        spacing_seconds: float,
        preemption_delay_seconds: float = PREEMPTION_DELAY_SECONDS,
    ) -> None:
        self._clock = clock
        self._spacing = timedelta(seconds=spacing_seconds)
        self._preemption_delay_seconds = preemption_delay_seconds
        self._preemption_timeout: asyncio.Timeout | None = None
        self._sequence_numbers = itertools.count()
        self._waiters: dict[tuple[Priority, int], asyncio.Event] = {}
        self._is_busy = False
        self._released_at: datetime | None = None

    @asynccontextmanager
    async def acquire(self, priority: Priority) -> AsyncIterator[None]:
        if priority is Priority.LIVE:
            self._schedule_preemption()
        await self._wait_for_admission(priority)
        try:
            async with asyncio.timeout(None) as timeout:
                self._preemption_timeout = None if priority is Priority.LIVE else timeout
                yield
        except TimeoutError as error:
            raise RequestPreemptedError from error
        finally:
            self._preemption_timeout = None
            self._is_busy = False
            self._released_at = self._clock.now()
            self._notify_first_waiter()

    def _schedule_preemption(self) -> None:
        if self._preemption_timeout:
            deadline = asyncio.get_running_loop().time() + self._preemption_delay_seconds
            self._preemption_timeout.reschedule(deadline)
            self._preemption_timeout = None

    async def _wait_for_admission(self, priority: Priority) -> None:
        key = (priority, next(self._sequence_numbers))
        notification = self._waiters[key] = asyncio.Event()
        try:
            while True:
                if self._is_busy or key != min(self._waiters):
                    await notification.wait()
                    notification.clear()
                elif remaining_seconds := self._get_remaining_spacing_seconds():
                    await self._clock.sleep(remaining_seconds)
                else:
                    self._is_busy = True
                    return
        finally:
            del self._waiters[key]
            self._notify_first_waiter()

    def _get_remaining_spacing_seconds(self) -> float:
        if self._released_at is None:
            return 0
        now = self._clock.now()
        # A clock that was set back must not stall the queue.
        self._released_at = min(self._released_at, now)
        return max(0, (self._released_at + self._spacing - now).total_seconds())

    def _notify_first_waiter(self) -> None:
        if self._waiters:
            self._waiters[min(self._waiters)].set()
