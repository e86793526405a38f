"""Connects the production worker to the simulated league site."""

from collections.abc import Awaitable, Callable

from fastapi import FastAPI, Request, Response
from pydantic import HttpUrl
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update

from dev.league_site.baseball.box_score import Stat
from dev.league_site.league import League
from homestand.alerts.models import Alert
from homestand.core.runtime import Runtime
from homestand.games.jobs import read_due_games, read_live_games
from homestand.games.models import BattingTotal, Game
from homestand.games.reader import open_league_reader
from homestand.games.settings import LeagueSettings
from homestand.league.codes import GameStatus
from homestand.stats.jobs import StatsImporter

# Keeps the backfill of two seasons from taking the CPU.
BACKFILL_INTERVAL_SECONDS = 2
# The site simulates a whole season for its first response, which is slow on a busy machine.
FIRST_IMPORT_TIMEOUT_SECONDS = 120


def build_dev_league_settings(
    database_url: str, *, site_url: str, read_interval_seconds: float
) -> LeagueSettings:
    return LeagueSettings(
        database_url=database_url,
        league_site_url=HttpUrl(site_url),
        league_stats_site_url=HttpUrl(site_url),
        league_request_spacing_seconds=0,
        live_read_interval_seconds=read_interval_seconds,
        backfill_interval_seconds=BACKFILL_INTERVAL_SECONDS,
    )


async def run_first_import(runtime: Runtime, settings: LeagueSettings, league: League) -> None:
    """Import the site's seasons, which need not be the calendar's, today's games and the stats."""
    await delete_game_alerts(runtime)
    await cancel_interrupted_replays(runtime, league)
    replayed_seasons = {game.scheduled.year for game in league.replayed_games}
    settings = settings.model_copy(
        update={"league_request_timeout_seconds": FIRST_IMPORT_TIMEOUT_SECONDS}
    )
    async with open_league_reader(settings, runtime.database, runtime.clock) as reader:
        for season in {league.year - 1, league.year, *replayed_seasons}:
            await reader.import_season(season)
        await store_batting_totals(runtime, league)
        await read_due_games(reader)
        await read_live_games(reader)
        await StatsImporter(runtime.database, reader.main_site, runtime.clock).import_stats_if_due()


async def cancel_interrupted_replays(runtime: Runtime, league: League) -> None:
    """A replay that the last run left live would stay stale. Replaying it again undoes this."""
    statement = update(Game).where(
        col(Game.status) == GameStatus.LIVE, col(Game.id).not_in(league.current_games)
    )
    async with runtime.database.begin() as session:
        now = runtime.clock.now()
        await session.exec(
            statement.values(status=GameStatus.CANCELLED, ended_at=now, next_read_at=None)
        )


async def store_batting_totals(runtime: Runtime, league: League) -> None:
    """Give lineups their batting averages at once. The backfill would take several minutes."""
    now = runtime.clock.now()
    snapshots = (game.get_snapshot(now) for game in league.current_games.values())
    totals = [
        {
            "game_id": snapshot.scheduled.id,
            "player_id": player.id,
            "at_bats": line[Stat.AT_BATS],
            "hits": line[Stat.HITS],
        }
        for snapshot in snapshots
        if snapshot.ended_at
        for team in snapshot.box_score.values()
        for player, line in team.batting.items()
    ]
    async with runtime.database.begin() as session:
        await session.exec(insert(BattingTotal).on_conflict_do_nothing(), params=totals)


async def delete_game_alerts(runtime: Runtime) -> None:
    """A restarted game repeats its events, which the stored alerts would suppress as repeats."""
    async with runtime.database.begin() as session:
        await session.exec(delete(Alert).where(col(Alert.game_id).is_not(None)))


def add_control_middleware(site: FastAPI, runtime: Runtime) -> None:
    """A control can restart a final or move a start time, which no planned read would notice."""
    featured = site.state.league.featured
    is_controlled = col(Game.id).in_([featured.live_game_id, featured.upcoming_game_id])

    @site.middleware("http")
    async def mark_controlled_games_due(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        response = await call_next(request)
        if request.url.path == "/controls/restart-game":
            await delete_game_alerts(runtime)
        if request.method == "POST" and request.url.path.startswith("/controls"):
            async with runtime.database.begin() as session:
                now = runtime.clock.now()
                await session.exec(update(Game).where(is_controlled).values(next_read_at=now))
        return response
