"""Operator commands that appoint and remove moderators."""

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import Role
from homestand.accounts.service import find_user_by_email
from homestand.core.commands import run_transaction

commands = typer.Typer()


@commands.command()
def grant_moderator(email: str) -> None:
    """Make a moderator of the account with this email, which must have signed in once."""
    _set_role(email, Role.MODERATOR)
    typer.echo(f"{email} is now a moderator.")


@commands.command()
def revoke_moderator(email: str) -> None:
    """Remove the moderator role from the account with this email."""
    _set_role(email, Role.FAN)
    typer.echo(f"{email} is no longer a moderator.")


def _set_role(email: str, role: Role) -> None:
    async def update_role(session: AsyncSession) -> None:
        user = await find_user_by_email(session, email=email)
        user.role = role

    run_transaction(update_role)
