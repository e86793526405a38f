import asyncio
from datetime import timedelta

import pytest

from homestand.core.errors import ApiError
from homestand.core.rate_limits import (
    RateLimit,
    RateLimitCounter,
    delete_expired_counters,
    enforce_rate_limit,
)
from tests.support.database import select_rows

ONE_PER_MINUTE = RateLimit("example", max_count=1, window=timedelta(minutes=1))


@pytest.fixture
def count_request(database, clock):
    """Returns a function that counts one request and returns its error, or None."""

    async def count(key="first", limit=ONE_PER_MINUTE):
        try:
            async with database.begin() as session:
                return await enforce_rate_limit(session, limit, key=key, now=clock.now())
        except ApiError as error:
            return error.response

    return count


async def test_concurrent_requests_are_admitted_up_to_the_limit(count_request):
    limit = RateLimit("example", max_count=5, window=timedelta(minutes=1))

    errors = await asyncio.gather(*(count_request(limit=limit) for _ in range(20)))

    assert errors.count(None) == 5


async def test_refusal_gives_the_remaining_time(count_request, clock):
    await count_request()
    clock.advance(seconds=20)

    error = await count_request()

    assert error.details == {"retry_after_seconds": 40}


async def test_count_restarts_after_the_window(count_request, clock):
    await count_request()
    clock.advance(minutes=1)

    assert await count_request() is None


async def test_keys_are_counted_separately(count_request):
    await count_request("first")

    assert await count_request("second") is None


async def test_cleanup_keeps_only_current_counters(count_request, database, clock):
    await count_request("expired")
    clock.advance(minutes=1)
    await count_request("current")

    async with database.begin() as session:
        await delete_expired_counters(session, now=clock.now())

    assert [row.key for row in await select_rows(database, RateLimitCounter)] == ["current"]
