"""Responses that are serialized and compressed once, then served from memory with an ETag."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Hashable, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Generic, TypeVar

from fastapi import Request, Response

from homestand.core.schemas import Schema

VERSION_SIZE_BYTES = 6

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")


@dataclass(frozen=True, slots=True)
class Snapshot:
    """`version` is a hash of `body`, so it is the same in every API process."""

    body: bytes
    gzip_body: bytes
    version: str


def build_snapshot(content: Schema) -> Snapshot:
    body = content.model_dump_json().encode()
    version = hashlib.blake2b(body, digest_size=VERSION_SIZE_BYTES).hexdigest()
    return Snapshot(body, gzip.compress(body, mtime=0), version)


def build_snapshot_response(
    request: Request, snapshot: Snapshot, extra_headers: Mapping[str, str]
) -> Response:
    headers = {
        "ETag": f'W/"{snapshot.version}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
        **extra_headers,
    }
    if f'"{snapshot.version}"' in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(snapshot.body, headers=headers, media_type="application/json")
    headers["Content-Encoding"] = "gzip"
    return Response(snapshot.gzip_body, headers=headers, media_type="application/json")


class LoadingCache(Generic[KeyT, ValueT]):
    """Holds the `max_size` most recently used results of `load`.

    An entry is the task that loads it. Concurrent readers therefore share one load, and a load
    that is invalidated while it runs cannot put its outdated result back.
    """

    def __init__(self, load: Callable[[KeyT], Awaitable[ValueT]], *, max_size: int) -> None:
        self._load = load
        self._max_size = max_size
        self._tasks: OrderedDict[KeyT, asyncio.Task[ValueT]] = OrderedDict()

    async def get(self, key: KeyT) -> ValueT:
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(self._load_entry(key))
        self._tasks.move_to_end(key)
        # A reader that is cancelled must not cancel the load that others wait for.
        return await asyncio.shield(self._tasks[key])

    def invalidate(self, key: KeyT) -> None:
        self._tasks.pop(key, None)

    def clear(self) -> None:
        self._tasks.clear()

    async def _load_entry(self, key: KeyT) -> ValueT:
        try:
            value = await self._load(key)
        except Exception:
            self.invalidate(key)
            raise
        # Evicting only after a successful load keeps unknown keys from displacing entries.
        if len(self._tasks) > self._max_size:
            self._tasks.popitem(last=False)
        return value
