"""Operator commands for accounts."""

from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.account_deletion import delete_account
from homestand.accounts.service import find_user_by_email
from homestand.core.clock import SystemClock
from homestand.core.commands import run_transaction
from homestand.core.settings import ApiSettings, load_settings

commands = typer.Typer()


@commands.command("delete-account")
def delete_account_by_email(
    email: str, yes: Annotated[bool, typer.Option("--yes", help="Do not ask first.")] = False
) -> None:
    """Delete an account and its data, for a request received by email."""
    secret_key = load_settings(ApiSettings).secret_key
    if not yes:
        typer.confirm(f"Permanently delete the account of {email}?", abort=True)

    async def run_deletion(session: AsyncSession) -> None:
        user = await find_user_by_email(session, email=email)
        await delete_account(session, user=user, secret_key=secret_key, now=SystemClock().now())

    run_transaction(run_deletion)
    typer.echo(f"Deleted the account of {email}.")
