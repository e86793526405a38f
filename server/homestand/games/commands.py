"""The operator command that imports theme days."""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from homestand.core.commands import run_transaction
from homestand.games.theme_day_csv import import_theme_day_csv

commands = typer.Typer()


@commands.command()
def import_theme_days(
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)],
) -> None:
    """Import theme days from a UTF-8 CSV file: all rows, or none if one is invalid.

    The columns are date, team, title and, for a range of dates, end_date.
    """
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError:
        raise SystemExit(f'{path} is not UTF-8. In Excel, save it as "CSV UTF-8".') from None
    date_count = run_transaction(partial(import_theme_day_csv, text=text))
    typer.echo(f"Imported {date_count} theme days.")
