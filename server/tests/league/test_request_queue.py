import asyncio
from datetime import timedelta

import pytest

from homestand.league.clients.request_queue import Priority, RequestPreemptedError, RequestQueue


class RequestRecorder:
    """Records the order in which one queue admits named requests."""

    def __init__(self, clock):
        self.queue = RequestQueue(clock, spacing_seconds=1, preemption_delay_seconds=0)
        self.admitted = []

    async def send_request(self, name, priority=Priority.NORMAL):
        async with self.queue.acquire(priority):
            self.admitted.append(name)

    async def enqueue_request(self, name, priority=Priority.NORMAL):
        task = asyncio.create_task(self.send_request(name, priority))
        # One event loop iteration lets the task join the queue.
        await asyncio.sleep(0)
        return task


@pytest.fixture
def recorder(clock):
    return RequestRecorder(clock)


async def test_no_request_is_admitted_while_one_is_in_flight(recorder):
    async with recorder.queue.acquire(Priority.LIVE):
        task = await recorder.enqueue_request("live", Priority.LIVE)
        admitted_in_flight = list(recorder.admitted)
    await task

    assert admitted_in_flight == []


async def test_requests_are_admitted_by_priority_and_then_by_arrival(recorder):
    async with recorder.queue.acquire(Priority.LIVE):
        tasks = [
            await recorder.enqueue_request("backfill", Priority.BACKGROUND),
            await recorder.enqueue_request("schedule", Priority.NORMAL),
            await recorder.enqueue_request("first game", Priority.LIVE),
            await recorder.enqueue_request("second game", Priority.LIVE),
        ]
    await asyncio.gather(*tasks)

    assert recorder.admitted == ["first game", "second game", "schedule", "backfill"]


async def test_live_read_overtakes_a_request_that_is_waiting_for_the_spacing(recorder):
    await recorder.send_request("previous")

    await asyncio.gather(
        recorder.send_request("backfill", Priority.BACKGROUND),
        recorder.send_request("live", Priority.LIVE),
    )

    assert recorder.admitted == ["previous", "live", "backfill"]


async def test_live_read_preempts_a_slow_request_of_a_lower_priority(recorder):
    async def send_slow_request():
        async with recorder.queue.acquire(Priority.NORMAL):
            await asyncio.Event().wait()

    outcome, _ = await asyncio.gather(
        send_slow_request(), recorder.send_request("live", Priority.LIVE), return_exceptions=True
    )

    assert isinstance(outcome, RequestPreemptedError)


async def test_cancelled_request_does_not_stall_the_queue(recorder):
    async with recorder.queue.acquire(Priority.LIVE):
        cancelled_task = await recorder.enqueue_request("cancelled")
        next_task = await recorder.enqueue_request("next")
    cancelled_task.cancel()
    await next_task

    assert recorder.admitted == ["next"]


async def test_clock_set_back_delays_a_request_only_by_the_spacing(recorder, clock):
    await recorder.send_request("previous")
    clock.advance(hours=-1)
    start_time = clock.now()

    await recorder.send_request("next")

    assert clock.now() - start_time == timedelta(seconds=1)
