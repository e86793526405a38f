"""Client of the league's main site, which sends the same requests as the site's own pages."""

import asyncio
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from http import HTTPStatus

from homestand.league.clients.request_queue import Priority
from homestand.league.clients.site_client import SiteClient, require_game_id
from homestand.league.codes import GameKind, SeasonPeriod
from homestand.league.errors import LeagueStatusError
from homestand.league.game_id import GameId
from homestand.league.parsers import standings, tokens
from homestand.league.parsers.leaderboards import parse_leaderboards
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.parsers.schedule import parse_schedule
from homestand.league.stats_types import SeasonLeaderboards, SeasonTables
from homestand.league.types import GameReport, ScheduleGame


@dataclass(frozen=True, slots=True)
class _Action:
    """A POST endpoint and the page that issues its anti-forgery token."""

    path: str
    page_path: str
    uses_header_token: bool = False


_SCHEDULE = _Action("/schedule/getgamedatas", "/schedule", uses_header_token=True)
_GAME = _Action("/box/getlive", "/box")
_CURRENT_STANDINGS = _Action("/standings/seasonaction", "/standings/season")
_PAST_STANDINGS = _Action("/standings/historyaction", "/standings/history")
_LEADERBOARDS_PATH = "/stats/toplist"

_STANDINGS_FORM = {"Kindcode": GameKind.REGULAR_SEASON, "ExecAction": "", "IndexOfPages": "0"}
_PERIOD_CODES = {
    SeasonPeriod.FIRST_HALF: "1",
    SeasonPeriod.SECOND_HALF: "2",
    SeasonPeriod.FULL_YEAR: "0",
}


class MainSiteClient(SiteClient):
    """Every `fetch_*` method raises only `LeagueError`, and caches no response."""

    async def fetch_game(self, game_id: GameId, priority: Priority = Priority.LIVE) -> GameReport:
        form = {
            "Year": str(game_id.season),
            "KindCode": game_id.kind,
            "GameSno": str(game_id.number),
            "PrevOrNext": "",
            "PresentStatus": "",
        }
        report = parse_main_site_game(await self._post_form(_GAME, form, priority))
        return require_game_id(report, game_id, "CurtGameDetailJson")

    async def fetch_schedule(
        self, season: int, kind: GameKind, priority: Priority = Priority.NORMAL
    ) -> tuple[ScheduleGame, ...]:
        """Return all games of one kind in `season`: none until the league has published them."""
        form = {"calendar": f"{season}/01/01", "location": "", "kindCode": kind}
        return parse_schedule(await self._post_form(_SCHEDULE, form, priority))

    async def fetch_current_standings(
        self, priority: Priority = Priority.BACKGROUND
    ) -> SeasonTables:
        """Return standings and team statistics for each started period of the site's season."""
        # The endpoint ignores a year parameter, and only the page names the season it returns.
        page = await self._send_request("GET", _CURRENT_STANDINGS.page_path, priority)
        self._store_token(_CURRENT_STANDINGS, page)
        season, started_periods = standings.parse_started_periods(page)
        periods = {}
        for period in started_periods:
            form = {**_STANDINGS_FORM, "SeasonCode": _PERIOD_CODES[period], "GameEndDate": ""}
            body = await self._post_form(_CURRENT_STANDINGS, form, priority)
            periods[period] = standings.parse_period_tables(body)
        return SeasonTables(season=season, periods=periods)

    async def fetch_past_standings(
        self, season: int, priority: Priority = Priority.BACKGROUND
    ) -> SeasonTables:
        """Return the final standings of `season`, without streaks or team statistics."""
        form = {**_STANDINGS_FORM, "Year": str(season)}
        body = await self._post_form(_PAST_STANDINGS, form, priority)
        return SeasonTables(season=season, periods=standings.parse_standings_history(body))

    async def fetch_leaderboards(
        self, priority: Priority = Priority.BACKGROUND
    ) -> SeasonLeaderboards:
        return parse_leaderboards(await self._send_request("GET", _LEADERBOARDS_PATH, priority))

    @cached_property
    def _tokens(self) -> dict[_Action, str]:
        return {}

    @cached_property
    def _token_locks(self) -> defaultdict[tuple[_Action, Priority], asyncio.Lock]:
        """Concurrent reads share one page load, but never wait for one of a lower priority."""
        return defaultdict(asyncio.Lock)

    async def _post_form(
        self, action: _Action, form: Mapping[str, str], priority: Priority
    ) -> bytes:
        token = await self._get_token(action, priority)
        try:
            return await self._post_with_token(action, form, token, priority)
        except LeagueStatusError as error:
            # The site answers an expired token with status 500.
            if error.status_code != HTTPStatus.INTERNAL_SERVER_ERROR:
                raise
        token = await self._get_token(action, priority, rejected_token=token)
        return await self._post_with_token(action, form, token, priority)

    async def _post_with_token(
        self, action: _Action, form: Mapping[str, str], token: str, priority: Priority
    ) -> bytes:
        headers = {
            "X-Requested-With": "XMLHttpRequest",
            "Referer": str(self._http.base_url).rstrip("/") + action.page_path,
        }
        if action.uses_header_token:
            headers[tokens.TOKEN_HEADER] = token
        else:
            form = {tokens.FORM_TOKEN_FIELD: token, **form}
        return await self._send_request("POST", action.path, priority, form=form, headers=headers)

    async def _get_token(
        self, action: _Action, priority: Priority, rejected_token: str | None = None
    ) -> str:
        async with self._token_locks[action, priority]:
            if self._tokens.get(action) in (None, rejected_token):
                page = await self._send_request("GET", action.page_path, priority)
                self._store_token(action, page)
            return self._tokens[action]

    def _store_token(self, action: _Action, page: bytes) -> None:
        if action.uses_header_token:
            token = tokens.find_header_token(page, action.path)
        else:
            token = tokens.find_form_token(page)
        if not token:
            # While it throttles a client, the CDN serves a cached page without the token.
            raise self._start_backoff(f"GET {action.page_path} returned a page without a token")
        self._tokens[action] = token
