"""Database access for operator commands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from typing import TypeVar

from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.database import Database
from homestand.core.errors import ApiError
from homestand.core.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in one transaction on DATABASE_URL. A refusal exits with its message."""
    settings = load_settings(DatabaseSettings)

    async def run_operation() -> ResultT:
        database = Database(settings.database_url)
        async with aclosing(database), database.begin() as session:
            return await operation(session)

    try:
        with exit_on_database_error():
            return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(str(error)) from None


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
