"""Reads schedules and games from the league's sites into the database."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import TypeVar

import httpx
from pydantic import HttpUrl

from homestand.core.clock import Clock
from homestand.core.database import Database
from homestand.core.outages import Dependency, record_dependency_failure
from homestand.game_update import store_game_report, store_schedule
from homestand.games.models import Game, StoredReport
from homestand.games.read_plan import PAST_GAME_RETRY_DELAY, get_retry_time
from homestand.games.settings import LeagueSettings
from homestand.games.source import load_source_reads, record_source_failure, record_source_success
from homestand.league.clients.main_site import MainSiteClient
from homestand.league.clients.request_queue import Priority
from homestand.league.clients.site_client import SiteClient
from homestand.league.clients.stats_site import StatsSiteClient
from homestand.league.codes import GameKind
from homestand.league.errors import LeagueBlockedError, LeagueError, LeagueNoDataError
from homestand.league.game_id import GameId
from homestand.league.merge import merge_reports
from homestand.league.types import GameReport, ScheduleGame

logger = logging.getLogger(__name__)

IMPORTED_KINDS = (GameKind.REGULAR_SEASON, GameKind.PLAYOFF, GameKind.TAIWAN_SERIES)
# How long a live game's update waits for the stats site after the main site has responded.
LIVE_STATS_TIMEOUT_SECONDS = 2
# How the stats site responds for an earlier season is unknown, so any failure means no data.
FIRST_TRACKED_SEASON = 2026

ClientT = TypeVar("ClientT", bound=SiteClient)


@dataclass(frozen=True)
class LeagueReader:
    database: Database
    clock: Clock
    main_site: MainSiteClient
    stats_site: StatsSiteClient | None
    live_stats_timeout_seconds: float = LIVE_STATS_TIMEOUT_SECONDS

    async def restore_backoff(self) -> None:
        """Respect a block that another process recorded, because new requests can prolong it."""
        async with self.database.begin() as session:
            blocked_until = (await load_source_reads(session)).blocked_until
        if blocked_until:
            self.main_site.resume_backoff(blocked_until)

    async def import_season(self, season: int, priority: Priority = Priority.NORMAL) -> int:
        """Return the number of games in the season's schedule, or raise `LeagueError`."""
        try:
            schedule = await self._fetch_schedule(season, priority)
        except LeagueError as error:
            await self._record_site_failure(error, priority)
            raise
        async with self.database.begin() as session:
            await store_schedule(session, schedule=schedule, now=self.clock.now())
            await record_source_success(session, now=self.clock.now())
        return len(schedule)

    async def read_game(self, game_id: str, priority: Priority = Priority.LIVE) -> None:
        """Store the game's current state. A failed read is recorded and changes no game data."""
        try:
            await self._import_game(GameId.parse(game_id), priority)
        except LeagueError as error:
            logger.warning("Game read failed: game_id=%s: %s", game_id, error)
            await self._record_game_failure(game_id)
            await self._record_site_failure(error, priority)
        except Exception:
            logger.exception("Game update failed: game_id=%s", game_id)
            await self._record_game_failure(game_id)

    async def _fetch_schedule(self, season: int, priority: Priority) -> list[ScheduleGame]:
        schedule: list[ScheduleGame] = []
        for kind in IMPORTED_KINDS:
            try:
                schedule += await self.main_site.fetch_schedule(season, kind, priority)
            except LeagueNoDataError:
                logger.debug("No schedule published: season=%s kind=%s", season, kind)
        return schedule

    async def _import_game(self, game_id: GameId, priority: Priority) -> None:
        report, has_stats_site_failed = await self._fetch_report(game_id, priority)
        now = self.clock.now()
        async with self.database.begin() as session:
            await store_game_report(session, report=report, now=now)
            if has_stats_site_failed:
                game = await session.get_one(Game, str(game_id))
                game.next_read_at = game.next_read_at or now + PAST_GAME_RETRY_DELAY
                await record_dependency_failure(
                    session, dependency=Dependency.LEAGUE_STATS_SITE, now=now
                )
            await record_source_success(session, now=now)

    async def _fetch_report(self, game_id: GameId, priority: Priority) -> tuple[GameReport, bool]:
        """Return the merged report of both sites, and whether the stats site failed."""
        stats_task = asyncio.create_task(self._fetch_stats_report(game_id, priority))
        try:
            main_report = await self.main_site.fetch_game(game_id, priority)
        except BaseException:
            stats_task.cancel()
            raise
        timeout = self.live_stats_timeout_seconds if priority is Priority.LIVE else None
        try:
            return merge_reports(main_report, await asyncio.wait_for(stats_task, timeout)), False
        except (LeagueError, TimeoutError) as error:
            logger.warning("Stats site read failed: game_id=%s: %r", game_id, error)
            # The stored log may have come from the stats site, and be ahead of the main site's.
            return merge_reports(main_report, await self._load_stored_report(game_id)), True

    async def _fetch_stats_report(self, game_id: GameId, priority: Priority) -> GameReport | None:
        """Return None if no stats site is configured, or if it does not cover the game."""
        if self.stats_site is None:
            return None
        try:
            return await self.stats_site.fetch_game(game_id, priority)
        except LeagueError as error:
            if isinstance(error, LeagueNoDataError) or game_id.season < FIRST_TRACKED_SEASON:
                return None
            raise

    async def _load_stored_report(self, game_id: GameId) -> GameReport | None:
        async with self.database.begin() as session:
            stored = await session.get(StoredReport, str(game_id))
        return stored.report if stored else None

    async def _record_game_failure(self, game_id: str) -> None:
        async with self.database.begin() as session:
            game = await session.get_one(Game, game_id)
            game.has_read_failed = True
            game.next_read_at = get_retry_time(game, self.clock.now())

    async def _record_site_failure(self, error: LeagueError, priority: Priority) -> None:
        if not _is_site_failure(error, priority):
            return
        async with self.database.begin() as session:
            await record_source_failure(session, error=error)
            await record_dependency_failure(
                session, dependency=Dependency.LEAGUE_SITE, now=self.clock.now()
            )


def _is_site_failure(error: LeagueError, priority: Priority) -> bool:
    """Return whether `error` makes today's data stale."""
    if priority is Priority.BACKGROUND:
        return isinstance(error, LeagueBlockedError)
    # The league may have no report yet for a game that is not live.
    return priority is Priority.LIVE or not isinstance(error, LeagueNoDataError)


@asynccontextmanager
async def open_league_reader(
    settings: LeagueSettings,
    database: Database,
    clock: Clock,
    transport: httpx.AsyncBaseTransport | None = None,
) -> AsyncIterator[LeagueReader]:
    async with AsyncExitStack() as exit_stack:

        def create_client(client_class: type[ClientT], url: HttpUrl) -> ClientT:
            client = client_class(
                base_url=str(url),
                user_agent=settings.league_user_agent,
                clock=clock,
                request_spacing_seconds=settings.league_request_spacing_seconds,
                timeout_seconds=settings.league_request_timeout_seconds,
                transport=transport,
            )
            exit_stack.push_async_callback(client.aclose)
            return client

        stats_url = settings.league_stats_site_url
        yield LeagueReader(
            database,
            clock,
            main_site=create_client(MainSiteClient, settings.league_site_url),
            stats_site=create_client(StatsSiteClient, stats_url) if stats_url else None,
        )
