"""Object storage in a directory. `dev/routers/storage.py` serves its signed URLs."""

import hmac
from collections.abc import Sequence
from contextvars import ContextVar
from datetime import timedelta
from pathlib import Path

from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from homestand.core.clock import Clock
from homestand.media.storage import StorageError

SIGNING_KEY = b"development-storage-key"

_request_base_url = ContextVar("request_base_url", default="http://localhost/")


class BaseUrlMiddleware:
    """Makes signed URLs use the host that the client called, which differs for a phone."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            _request_base_url.set(str(Request(scope).base_url))
        await self._app(scope, receive, send)


class FakeObjectStorage:
    def __init__(self, directory: Path, clock: Clock) -> None:
        self.directory = directory
        self.is_available = True
        self._clock = clock

    async def put_jpeg(self, name: str, content: bytes) -> None:
        self._raise_if_unavailable()
        self.directory.mkdir(parents=True, exist_ok=True)
        (self.directory / name).write_bytes(content)

    async def delete_objects(self, names: Sequence[str]) -> None:
        self._raise_if_unavailable()
        for name in names:
            (self.directory / name).unlink(missing_ok=True)

    async def sign_urls(self, names: Sequence[str], *, lifetime: timedelta) -> dict[str, str]:
        expires = int((self._clock.now() + lifetime).timestamp())
        return {
            name: f"{_request_base_url.get()}dev/storage/{name}"
            f"?expires={expires}&signature={_calculate_signature(name, expires)}"
            for name in names
        }

    def _raise_if_unavailable(self) -> None:
        if not self.is_available:
            raise StorageError("fake storage has is_available=False")

    def is_valid_signature(self, name: str, *, expires: int, signature: str) -> bool:
        is_current = self._clock.now().timestamp() < expires
        return is_current and signature == _calculate_signature(name, expires)

    def list_names(self) -> list[str]:
        return sorted(path.name for path in self.directory.glob("*.jpg"))


def _calculate_signature(name: str, expires: int) -> str:
    return hmac.new(SIGNING_KEY, f"{name}:{expires}".encode(), "sha256").hexdigest()
