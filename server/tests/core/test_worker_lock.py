import asyncio
import logging
from contextlib import asynccontextmanager

import pytest

from homestand.core.worker_lock import APPLICATION_NAME, run_with_worker_lock
from tests.support.database import terminate_connections
from tests.support.sockets import EVENT_TIMEOUT_SECONDS
from tests.support.waiting import wait_until


class WorkerGroup:
    """Workers that record when they start and stop their jobs."""

    def __init__(self, database_url):
        self._database_url = database_url
        self.tasks = {}
        self.transitions = asyncio.Queue()

    def start_worker(self, name):
        @asynccontextmanager
        async def run_jobs():
            self.transitions.put_nowait(f"{name} started")
            try:
                yield
            finally:
                self.transitions.put_nowait(f"{name} stopped")

        self.tasks[name] = asyncio.create_task(run_with_worker_lock(self._database_url, run_jobs))

    async def receive_transitions(self, count):
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            return [await self.transitions.get() for _ in range(count)]


@pytest.fixture
async def workers(database):
    workers = WorkerGroup(database.url)
    workers.start_worker("first")
    await workers.receive_transitions(1)
    yield workers
    for task in workers.tasks.values():
        task.cancel()
    await asyncio.gather(*workers.tasks.values(), return_exceptions=True)


async def test_standby_starts_only_after_the_active_worker_stops(workers, caplog):
    async def is_on_standby():
        return "standby" in caplog.text

    caplog.set_level(logging.INFO, "homestand")
    workers.start_worker("second")
    await wait_until(is_on_standby)

    workers.tasks["first"].cancel()

    assert await workers.receive_transitions(2) == ["first stopped", "second started"]


async def test_worker_stops_when_its_connection_is_lost_and_then_recovers(database, workers):
    await terminate_connections(database, APPLICATION_NAME)

    assert await workers.receive_transitions(2) == ["first stopped", "first started"]
