"""Operator commands: `python -m homestand sponsors --help`."""

from functools import partial
from typing import Annotated

import typer
from pydantic import ValidationError

from homestand.ads import service
from homestand.ads.models import Sponsor
from homestand.ads.schemas import NewSponsor
from homestand.core.commands import run_transaction

MAX_SPONSOR_ID = 2**31 - 1

commands = typer.Typer(no_args_is_help=True, help="Manage the sponsor banners on Today.")


@commands.command("add")
def add_sponsor(
    name: Annotated[str, typer.Option(help="The sponsor's name, shown under the headline.")],
    headline: Annotated[str, typer.Option(help="The banner's text.")],
    link_url: Annotated[str, typer.Option(help="The https address that a tap opens.")],
    last_date: Annotated[
        str | None, typer.Option(metavar="YYYY-MM-DD", help="The last Taipei date to show it.")
    ] = None,
) -> None:
    """Add a banner. It shows at once, in rotation with the other sponsors."""
    try:
        new_sponsor = NewSponsor.model_validate(
            {"name": name, "headline": headline, "link_url": link_url, "last_date": last_date}
        )
    except ValidationError as error:
        detail = error.errors()[0]
        option_name = f"--{detail['loc'][0]}".replace("_", "-")
        raise typer.BadParameter(detail["msg"], param_hint=option_name) from None
    sponsor = run_transaction(partial(service.add_sponsor, new_sponsor=new_sponsor))
    typer.echo(_format_sponsor(sponsor))


@commands.command("list")
def list_sponsors() -> None:
    """Print each sponsor's id, name, headline, link and last date, separated by tabs."""
    for sponsor in run_transaction(service.list_sponsors):
        typer.echo(_format_sponsor(sponsor))


@commands.command("remove")
def remove_sponsor(sponsor_id: Annotated[int, typer.Argument(min=1, max=MAX_SPONSOR_ID)]) -> None:
    """Remove a banner by the id that `list` prints."""
    run_transaction(partial(service.remove_sponsor, sponsor_id=sponsor_id))


def _format_sponsor(sponsor: Sponsor) -> str:
    last_date = sponsor.last_date or "-"
    return f"{sponsor.id}\t{sponsor.name}\t{sponsor.headline}\t{sponsor.link_url}\t{last_date}"
