import asyncio
from datetime import timedelta

import httpx

from dev.worker import build_dev_league_settings
from homestand.games.source import record_source_failure
from homestand.league.errors import LeagueBlockedError
from homestand.worker import WorkerAdapters, run_worker
from tests.support.waiting import wait_until


async def test_worker_started_during_a_block_sends_no_request(database, adapters, clock, caplog):
    block = LeagueBlockedError("status 403", clock.now() + timedelta(minutes=20))
    async with database.begin() as session:
        await record_source_failure(session, error=block)
    requests = []

    def refuse_request(request):
        requests.append(request)
        return httpx.Response(403)

    async def has_tried_to_read():
        return "Schedule read failed" in caplog.text

    settings = build_dev_league_settings(
        database.url, site_url="http://localhost", read_interval_seconds=15
    )
    worker_adapters = WorkerAdapters(
        clock=clock,
        push_senders={},
        storage=adapters.storage,
        league_transport=httpx.MockTransport(refuse_request),
    )

    async with asyncio.TaskGroup() as task_group:
        worker = task_group.create_task(run_worker(settings, worker_adapters))
        await wait_until(has_tried_to_read)
        worker.cancel()

    assert requests == []
