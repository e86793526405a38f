"""The operator command that imports a season's games and standings."""

import asyncio
from contextlib import aclosing
from typing import Annotated

import typer

from homestand.core.clock import SystemClock, get_taipei_date
from homestand.core.commands import exit_on_database_error
from homestand.core.database import Database
from homestand.core.season import MAX_SEASON, MIN_SEASON
from homestand.core.settings import load_settings
from homestand.games.reader import open_league_reader
from homestand.games.settings import LeagueSettings
from homestand.league.errors import LeagueError
from homestand.stats.jobs import import_past_standings


def import_season(year: Annotated[int, typer.Argument(min=MIN_SEASON, max=MAX_SEASON)]) -> None:
    """Import a season's games and standings. The worker then backfills each game's details."""
    try:
        with exit_on_database_error():
            game_count = asyncio.run(_import_season(load_settings(LeagueSettings), year))
    except LeagueError as error:
        raise SystemExit(f"Cannot read the schedule of {year}: {error}") from None
    if game_count == 0:
        raise SystemExit(f"The league lists no games for {year}.")
    typer.echo(f"Imported {game_count} games of {year}.")


async def _import_season(settings: LeagueSettings, year: int) -> int:
    async with (
        aclosing(Database(settings.database_url)) as database,
        open_league_reader(settings, database, SystemClock()) as reader,
    ):
        await reader.restore_backoff()
        game_count = await reader.import_season(year)
        now = reader.clock.now()
        if game_count and year < get_taipei_date(now).year:
            try:
                await import_past_standings(database, reader.main_site, season=year, now=now)
            except LeagueError as error:
                typer.echo(f"Cannot read the standings of {year}: {error}", err=True)
        return game_count
