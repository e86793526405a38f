import asyncio

import pytest

from homestand.core.snapshots import LoadingCache


class FakeSource:
    """A load reads its value at once, and returns it when `can_finish` is set."""

    def __init__(self):
        self.values = {"a": 1, "b": 2, "c": 3}
        self.loaded_keys = []
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()
        self.can_finish.set()

    async def load_value(self, key):
        self.loaded_keys.append(key)
        value = self.values[key]
        self.has_started.set()
        await self.can_finish.wait()
        return value


@pytest.fixture
def source():
    return FakeSource()


@pytest.fixture
def cache(source):
    return LoadingCache(source.load_value, max_size=2)


async def start_blocked_read(cache, source, key):
    source.can_finish.clear()
    read = asyncio.create_task(cache.get(key))
    await source.has_started.wait()
    return read


async def test_concurrent_readers_share_one_load(cache, source):
    values = await asyncio.gather(*(cache.get("a") for _ in range(50)))

    assert (set(values), source.loaded_keys) == ({1}, ["a"])


async def test_load_invalidated_in_flight_is_not_cached(cache, source):
    read = await start_blocked_read(cache, source, "a")
    source.values["a"] = 100

    cache.invalidate("a")
    source.can_finish.set()
    await read

    assert await cache.get("a") == 100


async def test_cancelled_reader_does_not_cancel_the_load(cache, source):
    read = await start_blocked_read(cache, source, "a")

    read.cancel()
    source.can_finish.set()

    assert (await cache.get("a"), source.loaded_keys) == (1, ["a"])


async def test_failed_load_is_retried(cache, source):
    with pytest.raises(KeyError):
        await cache.get("d")
    source.values["d"] = 4

    assert await cache.get("d") == 4


async def test_least_recently_used_entry_is_evicted(cache, source):
    for key in "abacab":
        await cache.get(key)

    assert source.loaded_keys == ["a", "b", "c", "b"]
