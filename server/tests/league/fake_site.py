"""A scripted HTTP transport for the league clients."""

import asyncio
from collections import defaultdict, deque
from urllib.parse import parse_qsl

import httpx

from tests.league import builders, html_builders

USER_AGENT = "Homestand/1.0 (ops@example.com)"


class FakeSite:
    """Answers a path with its enqueued responses first, and then with `bodies[path]`."""

    def __init__(self, clock):
        self.clock = clock
        self.requests = []
        self.request_times = []
        self.bodies = _build_default_bodies()
        self._queued_responses = defaultdict(deque)

    @property
    def paths(self):
        return [request.url.path for request in self.requests]

    def create_client(self, client_class, **options):
        return client_class(
            base_url="https://league.example.com",
            user_agent=USER_AGENT,
            clock=self.clock,
            transport=httpx.MockTransport(self._handle_request),
            **options,
        )

    def enqueue_responses(self, path, *responses):
        """Each item is an `httpx.Response` or a coroutine function that returns one."""
        self._queued_responses[path].extend(responses)

    def get_forms(self, path):
        return [
            dict(parse_qsl(request.content.decode(), keep_blank_values=True))
            for request in self.requests
            if request.url.path == path
        ]

    async def _handle_request(self, request):
        self.requests.append(request)
        self.request_times.append(self.clock.now())
        # Yields to the event loop, as a network request does.
        await asyncio.sleep(0)
        queued_responses = self._queued_responses[request.url.path]
        if not queued_responses:
            return httpx.Response(200, content=self.bodies[request.url.path])
        response = queued_responses.popleft()
        return response if isinstance(response, httpx.Response) else await response()


def _build_default_bodies():
    page = html_builders.build_page()
    standings_row = html_builders.build_standings_row()
    history_row = html_builders.build_standings_row(streak=None, last_ten=None)
    return {
        "/box": page,
        "/box/getlive": builders.build_main_game_body(),
        "/schedule": html_builders.build_schedule_page(),
        "/schedule/getgamedatas": builders.build_schedule_body(builders.build_schedule_row()),
        "/standings/season": page,
        "/standings/seasonaction": html_builders.build_period_tables(standings_row),
        "/standings/history": page,
        "/standings/historyaction": html_builders.build_standings_history(history_row),
        "/stats/toplist": html_builders.build_leaderboards_page(html_builders.build_leader_item()),
        "/api/proxy/v1/games/2026-A-1": builders.build_stats_game_body(),
    }
