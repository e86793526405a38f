"""The access rules that both sites share: spacing, cookies, limits and backoff."""

import asyncio
from collections.abc import Callable, Mapping
from contextlib import aclosing, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus

import httpx

from homestand.core.clock import Clock
from homestand.league.clients.request_queue import Priority, RequestPreemptedError, RequestQueue
from homestand.league.errors import (
    LeagueBlockedError,
    LeagueParseError,
    LeagueStatusError,
    LeagueUnavailableError,
)
from homestand.league.game_id import GameId
from homestand.league.parsers.compression import MAX_BODY_BYTES
from homestand.league.parsers.tokens import is_challenge_page
from homestand.league.types import GameReport

REQUEST_SPACING_SECONDS = 1.0
# With the spacing, three live games fit in one 15 s cycle even if two of them time out.
REQUEST_TIMEOUT_SECONDS = 5.0
# Many servers close an idle connection after 5 s, httpx's default, and a request sent then fails.
KEEPALIVE_SECONDS = 3.0
BLOCKED_BACKOFF = timedelta(minutes=20)
MAX_COOKIE_CHECK_RETRIES = 3

_REFUSAL_STATUSES = {
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.PRECONDITION_REQUIRED,
    HTTPStatus.TOO_MANY_REQUESTS,
}


@dataclass(frozen=True, slots=True)
class _Backoff:
    reason: str
    retry_at: datetime


class SiteClient:
    """One cookie jar and one request queue. The owner must call `aclose`."""

    def __init__(
        self,
        *,
        base_url: str,
        user_agent: str,
        clock: Clock,
        request_spacing_seconds: float = REQUEST_SPACING_SECONDS,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._clock = clock
        self._timeout_seconds = timeout_seconds
        self._queue = RequestQueue(clock, request_spacing_seconds)
        self._backoff: _Backoff | None = None
        self._http = httpx.AsyncClient(
            base_url=base_url,
            headers={"User-Agent": user_agent},
            transport=transport,
            limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
            # Following a 302 would turn a POST into a GET.
            follow_redirects=False,
            # httpx times each socket operation; `_read_response` limits the whole exchange.
            timeout=None,
        )

    async def aclose(self) -> None:
        await self._http.aclose()

    def resume_backoff(self, retry_at: datetime) -> None:
        self._backoff = _Backoff("an earlier request was refused", retry_at)

    async def _send_request(
        self,
        method: str,
        path: str,
        priority: Priority,
        *,
        form: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> bytes:
        """Return the body of a 200 response, repeating the request for the CDN's cookie check."""
        # A request is built when it is sent, so that it has the cookies received until then.
        build_request = partial(self._http.build_request, method, path, data=form, headers=headers)
        for _ in range(1 + MAX_COOKIE_CHECK_RETRIES):
            response, body = await self._send_when_admitted(build_request, priority)
            if refusal := _describe_refusal(response, body):
                raise self._start_backoff(f"{method} {path} returned {refusal}")
            if response.status_code == HTTPStatus.OK:
                return body
            if not _is_cookie_check(response):
                raise LeagueStatusError(f"{method} {path}", response.status_code)
        raise self._start_backoff(f"{method} {path} kept redirecting to itself")

    async def _send_when_admitted(
        self, build_request: Callable[[], httpx.Request], priority: Priority
    ) -> tuple[httpx.Response, bytes]:
        self._raise_if_blocked()
        while True:
            with suppress(RequestPreemptedError):
                async with self._queue.acquire(priority):
                    # Another request may have been refused while this one was queued.
                    self._raise_if_blocked()
                    return await self._read_response(build_request())

    async def _read_response(self, request: httpx.Request) -> tuple[httpx.Response, bytes]:
        description = f"{request.method} {request.url.path}"
        body = bytearray()
        try:
            async with (
                asyncio.timeout(self._timeout_seconds),
                aclosing(await self._http.send(request, stream=True)) as response,
            ):
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > MAX_BODY_BYTES:
                        raise LeagueUnavailableError(
                            f"{description} returned more than {MAX_BODY_BYTES} bytes"
                        )
        except TimeoutError as error:
            raise LeagueUnavailableError(
                f"{description} exceeded timeout_seconds={self._timeout_seconds}"
            ) from error
        except httpx.HTTPError as error:
            raise LeagueUnavailableError(f"{description} failed: {error!r}") from error
        return response, bytes(body)

    def _raise_if_blocked(self) -> None:
        if self._backoff and self._clock.now() < self._backoff.retry_at:
            raise LeagueBlockedError(self._backoff.reason, self._backoff.retry_at)

    def _start_backoff(self, reason: str) -> LeagueBlockedError:
        """Stop sending for `BLOCKED_BACKOFF`. Cookies are kept: new ones prolong a block."""
        self._backoff = _Backoff(reason, self._clock.now() + BLOCKED_BACKOFF)
        return LeagueBlockedError(reason, self._backoff.retry_at)


def require_game_id(report: GameReport, game_id: GameId, field: str) -> GameReport:
    """Return `report` if it describes the requested game."""
    if report.header.id != game_id:
        raise LeagueParseError(field, f"expected game {game_id}, got {report.header.id}")
    return report


def _describe_refusal(response: httpx.Response, body: bytes) -> str | None:
    if response.status_code in _REFUSAL_STATUSES:
        return f"status {response.status_code}"
    if response.status_code == HTTPStatus.NOT_FOUND and (
        "RULE" in response.headers.get("X-Cache", "") or body.strip() == b"NOT FOUND"
    ):
        return "status 404 from a CDN rule"
    if response.status_code == HTTPStatus.OK and is_challenge_page(body):
        return "a challenge page"
    return None


def _is_cookie_check(response: httpx.Response) -> bool:
    return response.next_request is not None and response.next_request.url == response.url
