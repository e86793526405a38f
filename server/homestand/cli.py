"""Operator commands: `python -m homestand --help`."""

import json
from pathlib import Path

import typer
import uvicorn

from homestand.accounts.commands import commands as account_commands
from homestand.ads.commands import commands as sponsor_commands
from homestand.api import build_openapi_document
from homestand.core.commands import exit_on_database_error
from homestand.core.migrations import migrate_database, require_migrated_database
from homestand.core.settings import DatabaseSettings, load_settings
from homestand.core.sockets import MAX_FRAME_BYTES
from homestand.games.commands import commands as game_commands
from homestand.league.commands import commands as league_commands
from homestand.main import ProductionSettings
from homestand.review.commands import commands as moderator_commands
from homestand.season_import import import_season
from homestand.worker import run_production_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command("run-worker")(run_production_worker)
cli.command()(import_season)
cli.add_typer(account_commands)
cli.add_typer(moderator_commands)
cli.add_typer(game_commands)
cli.add_typer(league_commands)
cli.add_typer(sponsor_commands, name="sponsors")


@cli.command()
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve HTTP and Socket.IO."""
    # Reports a configuration error once, before uvicorn starts its worker processes.
    require_migrated_database(load_settings(ProductionSettings).database_url)
    typer.echo(f"Starting the API on {host}:{port}", err=True)
    uvicorn.run(
        "homestand.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        # At INFO, uvicorn logs every socket connection with the client's address.
        log_level="warning",
        server_header=False,
        ws_max_size=MAX_FRAME_BYTES,
        # A compression context would quadruple the memory of each socket.
        ws_per_message_deflate=False,
        # Socket.IO has its own heartbeat.
        ws_ping_interval=None,
    )


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database to the current schema."""
    with exit_on_database_error():
        migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document from which the app's types are generated."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
