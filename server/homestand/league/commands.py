"""Operator commands that need no database and no settings."""

import json
from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import typer

from homestand.league.errors import LeagueError
from homestand.league.parsers.compression import remove_gzip_layer
from homestand.league.parsers.main_site_game import parse_main_site_game
from homestand.league.parsers.stats_site_game import parse_stats_site_game
from homestand.league.parsers.wire import decode_json
from homestand.league.types import Bases, GameReport

commands = typer.Typer()


@commands.command("inspect-game")
def inspect_game(
    paths: Annotated[
        list[Path],
        typer.Argument(
            metavar="FILE...",
            help="Saved game responses of either league site, as JSON or gzip.",
            readable=False,
        ),
    ],
) -> None:
    """Parse saved game responses and print one JSON line per file. Exit with 1 if any fails."""
    has_error = False
    for path in paths:
        try:
            line = _summarize_report(parse_saved_game(path.read_bytes()))
        except (LeagueError, OSError) as error:
            has_error = True
            line = {"error": f"{path}: {error}"}
        typer.echo(json.dumps(line))
    if has_error:
        raise typer.Exit(1)


def parse_saved_game(content: bytes) -> GameReport:
    """Parse a game response of either site. Saved wire bytes can have two gzip layers."""
    body = remove_gzip_layer(remove_gzip_layer(content))
    document = decode_json(body)
    if isinstance(document, dict) and "Data" in document:
        return parse_stats_site_game(body)
    return parse_main_site_game(body)


def _summarize_report(report: GameReport) -> dict[str, object]:
    situation = report.situation
    return {
        "id": str(report.header.id),
        "status": report.header.status,
        "away_score": report.header.away_score,
        "home_score": report.header.home_score,
        "inning": situation.inning if situation else None,
        "half": situation.half if situation else None,
        "outs": situation.outs if situation else 0,
        "bases": asdict(situation.bases if situation else Bases()),
        "pitch_count": report.pitch_count,
        "tracked_pitch_count": report.tracked_pitch_count,
    }
