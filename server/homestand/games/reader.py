"""Reads schedules and games from the league's sites into the database."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

import httpx
from pydantic import HttpUrl

from homestand.core.clock import Clock
from homestand.core.database import Database
from homestand.game_update import store_game_report, store_schedule
from homestand.games.models import Game, StoredReport
from homestand.games.settings import LeagueSettings
from homestand.games.source import record_source_failure, record_source_success
from homestand.health.models import Dependency
from homestand.health.service import record_dependency_failure
from homestand.league.clients.main_site import MainSiteClient
from homestand.league.clients.request_queue import Priority
from homestand.league.clients.site_client import SiteClient
from homestand.league.clients.stats_site import StatsSiteClient
from homestand.league.codes import GameKind
from homestand.league.errors import LeagueBlockedError, LeagueError, LeagueNoDataError
from homestand.league.merge import merge_reports
from homestand.league.types import GameId, GameReport, ScheduleGame

logger = logging.getLogger(__name__)

IMPORTED_KINDS = (GameKind.REGULAR_SEASON, GameKind.PLAYOFF, GameKind.TAIWAN_SERIES)
# How long a live game's update waits for the stats site after the main site has responded.
LIVE_STATS_TIMEOUT_SECONDS = 2
RETRY_DELAY = timedelta(minutes=1)
BACKFILL_RETRY_DELAY = timedelta(hours=6)

ClientT = TypeVar("ClientT", bound=SiteClient)


@dataclass(frozen=True)
class LeagueReader:
    database: Database
    clock: Clock
    main_site: MainSiteClient
    stats_site: StatsSiteClient | None
    live_stats_timeout_seconds: float = LIVE_STATS_TIMEOUT_SECONDS

    async def import_season(self, season: int, priority: Priority = Priority.NORMAL) -> int:
        """Return the number of games in the season's schedule, or raise `LeagueError`."""
        try:
            schedule = await self._fetch_schedule(season, priority)
        except LeagueError as error:
            await self._record_site_failure(error)
            raise
        async with self.database.begin() as session:
            await store_schedule(session, schedule=schedule, now=self.clock.now())
            await record_source_success(session, now=self.clock.now())
        return len(schedule)

    async def read_game(self, game_id: str, priority: Priority = Priority.LIVE) -> None:
        """Store the game's current state. A failed read is recorded and changes no game data."""
        try:
            report = await self._fetch_report(GameId.parse(game_id), priority)
            async with self.database.begin() as session:
                await store_game_report(session, report=report, now=self.clock.now())
                await record_source_success(session, now=self.clock.now())
        except LeagueError as error:
            logger.warning("Game read failed: game_id=%s: %s", game_id, error)
            await self._record_game_failure(game_id, priority)
            # An unreadable past game does not make today's data stale.
            if priority is not Priority.BACKGROUND or isinstance(error, LeagueBlockedError):
                await self._record_site_failure(error)
        except Exception:
            logger.exception("Game update failed: game_id=%s", game_id)
            await self._record_game_failure(game_id, priority)

    async def _fetch_schedule(self, season: int, priority: Priority) -> list[ScheduleGame]:
        schedule: list[ScheduleGame] = []
        for kind in IMPORTED_KINDS:
            try:
                schedule += await self.main_site.fetch_schedule(season, kind, priority)
            except LeagueNoDataError:
                logger.debug("No schedule published: season=%s kind=%s", season, kind)
        return schedule

    async def _fetch_report(self, game_id: GameId, priority: Priority) -> GameReport:
        stats_task = asyncio.create_task(self._fetch_stats_report(game_id, priority))
        try:
            main_report = await self.main_site.fetch_game(game_id, priority)
            timeout = self.live_stats_timeout_seconds if priority is Priority.LIVE else None
            await asyncio.wait([stats_task], timeout=timeout)
            stats_report = stats_task.result() if stats_task.done() else None
        finally:
            stats_task.cancel()
        if self.stats_site and stats_report is None:
            # The stored log may have come from the stats site, and be ahead of the main site's.
            stats_report = await self._load_stored_report(game_id)
        return merge_reports(main_report, stats_report)

    async def _fetch_stats_report(self, game_id: GameId, priority: Priority) -> GameReport | None:
        if self.stats_site is None:
            return None
        try:
            return await self.stats_site.fetch_game(game_id, priority)
        except LeagueError as error:
            # The stats site does not cover every past season.
            if priority is not Priority.BACKGROUND and not isinstance(error, LeagueNoDataError):
                logger.warning("Stats site read failed: game_id=%s: %s", game_id, error)
                async with self.database.begin() as session:
                    await record_dependency_failure(
                        session, dependency=Dependency.LEAGUE_STATS_SITE, now=self.clock.now()
                    )
            return None

    async def _load_stored_report(self, game_id: GameId) -> GameReport | None:
        async with self.database.begin() as session:
            stored = await session.get(StoredReport, str(game_id))
        return stored.report if stored else None

    async def _record_game_failure(self, game_id: str, priority: Priority) -> None:
        retry_delay = BACKFILL_RETRY_DELAY if priority is Priority.BACKGROUND else RETRY_DELAY
        async with self.database.begin() as session:
            game = await session.get_one(Game, game_id)
            game.has_read_failed = True
            game.next_read_at = self.clock.now() + retry_delay

    async def _record_site_failure(self, error: LeagueError) -> None:
        async with self.database.begin() as session:
            await record_source_failure(session, error=error)
            await record_dependency_failure(
                session, dependency=Dependency.LEAGUE_SITE, now=self.clock.now()
            )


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
