"""The worker's import of standings, team statistics and leaderboards."""

import logging
from datetime import datetime, timedelta

from sqlmodel import col, func, select

from homestand.core.clock import Clock, get_taipei_date
from homestand.core.database import Database
from homestand.core.jobs import JobScheduler
from homestand.games.models import Game
from homestand.league.clients.main_site import MainSiteClient
from homestand.league.codes import GameStatus
from homestand.league.errors import LeagueError
from homestand.stats.storage import store_current_tables, store_leaderboards, store_past_standings

STATS_CHECK_INTERVAL = timedelta(seconds=15)
REFRESH_INTERVAL = timedelta(hours=6)
FIRST_RETRY_DELAY = timedelta(minutes=5)
# The league updates its tables at an unknown time after a game.
POSTGAME_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 10, 30, 90)]

logger = logging.getLogger(__name__)


def schedule_stats_jobs(scheduler: JobScheduler, client: MainSiteClient) -> None:
    importer = StatsImporter(scheduler.database, client, scheduler.clock)
    scheduler.add_job(importer.import_stats_if_due, interval=STATS_CHECK_INTERVAL)


class StatsImporter:
    """Imports at startup, every `REFRESH_INTERVAL`, and at `POSTGAME_DELAYS` after a final."""

    def __init__(self, database: Database, client: MainSiteClient, clock: Clock) -> None:
        self._database = database
        self._client = client
        self._clock = clock
        self._next_import_at = clock.now()
        self._retry_delay = FIRST_RETRY_DELAY
        self._postgame_import_times: list[datetime] = []
        self._latest_game_end: datetime | None = None
        self._current_season = get_taipei_date(clock.now()).year
        self._imported_past_season: int | None = None

    async def import_stats_if_due(self) -> None:
        now = self._clock.now()
        await self._schedule_postgame_imports(now)
        if now < min([self._next_import_at, *self._postgame_import_times]):
            return
        self._postgame_import_times = [time for time in self._postgame_import_times if time > now]
        # Set beforehand, so that an unexpected exception also postpones the next attempt.
        self._next_import_at = now + self._retry_delay
        self._retry_delay = min(2 * self._retry_delay, REFRESH_INTERVAL)
        if await self._import_stats():
            self._next_import_at = now + REFRESH_INTERVAL
            self._retry_delay = FIRST_RETRY_DELAY

    async def _schedule_postgame_imports(self, now: datetime) -> None:
        statement = select(func.max(Game.ended_at)).where(
            col(Game.date) >= get_taipei_date(now) - timedelta(days=1),
            col(Game.ended_at) >= now - POSTGAME_DELAYS[-1],
            Game.status == GameStatus.FINAL,
        )
        async with self._database.begin() as session:
            game_end = (await session.exec(statement)).one()
        if game_end and game_end != self._latest_game_end:
            self._latest_game_end = game_end
            self._postgame_import_times = [now + delay for delay in POSTGAME_DELAYS]

    async def _import_stats(self) -> bool:
        """Return whether every step succeeded. A failed step does not stop the others."""
        is_complete = True
        for step in (self._import_current_tables, self._import_leaders, self._import_past_season):
            try:
                await step()
            except LeagueError as error:
                logger.warning("%s failed: %s", step.__qualname__, error)
                is_complete = False
        return is_complete

    async def _import_current_tables(self) -> None:
        tables = await self._client.fetch_current_standings()
        self._current_season = tables.season
        async with self._database.begin() as session:
            await store_current_tables(session, tables, now=self._clock.now())

    async def _import_leaders(self) -> None:
        leaderboards = await self._client.fetch_leaderboards()
        async with self._database.begin() as session:
            await store_leaderboards(session, leaderboards, now=self._clock.now())

    async def _import_past_season(self) -> None:
        season = self._current_season - 1
        if season != self._imported_past_season:
            await import_past_standings(
                self._database, self._client, season=season, now=self._clock.now()
            )
            self._imported_past_season = season


async def import_past_standings(
    database: Database, client: MainSiteClient, *, season: int, now: datetime
) -> None:
    tables = await client.fetch_past_standings(season)
    async with database.begin() as session:
        await store_past_standings(session, tables, now=now)
