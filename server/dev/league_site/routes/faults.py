"""Failure modes that the controls can put both sites in."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.responses import PlainTextResponse
from fastapi.routing import APIRoute

from dev.league_site.league import SiteState
from dev.league_site.routes.dependencies import get_league

SLOW_RESPONSE_SECONDS = 8
# A JSON key or CSS class that each kind of response needs, and its name after the redesign.
REDESIGN_RENAMES = {
    b"GameSno": b"GameNumber",
    b"GameStatus": b"GameState",
    b"RecordTableWrap": b"table-card",
    b"TopFiveList": b"leader-grid",
}


def _corrupt_body(body: bytes, state: SiteState) -> bytes:
    if state is SiteState.TRUNCATED:
        return body[: len(body) // 2]
    if state is SiteState.REDESIGNED:
        for name, new_name in REDESIGN_RENAMES.items():
            body = body.replace(name, new_name)
    return body


class FaultInjectingRoute(APIRoute):
    """Applies `League.site_state` to a route's responses."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_with_faults(request: Request) -> Response:
            league = await get_league(request)
            state = league.site_state
            if state is SiteState.DOWN:
                return PlainTextResponse("Service Unavailable", 503)
            if state is SiteState.BLOCKED:
                return PlainTextResponse("NOT FOUND", 404, headers={"X-Cache": "RULE"})
            response = await handle_request(request)
            if state is SiteState.SLOW:
                await league.clock.sleep(SLOW_RESPONSE_SECONDS)
            response.body = _corrupt_body(bytes(response.body), state)
            response.headers["Content-Length"] = str(len(response.body))
            return response

        return handle_request_with_faults
