"""The dev entry: the API, the worker and the simulated league site in one process."""

import asyncio
import logging
import signal
from contextlib import nullcontext, suppress
from typing import Annotated

import typer

from dev.app import create_dev_app
from dev.databases import create_temporary_database, get_database_url
from dev.dev_database import prepare_dev_database
from dev.http_server import serve_in_background
from dev.seeds import seed_database
from homestand.core.clock import SystemClock, get_taipei_date
from homestand.core.log_config import configure_logging


async def run_services(database_url: str, *, host: str, port: int) -> None:
    app = create_dev_app(database_url, SystemClock())
    await seed_database(app.state.runtime)
    async with serve_in_background(app, host=host, port=port):
        print(f"API ready at http://localhost:{port}", flush=True)
        await asyncio.Event().wait()


def run_dev_server(
    host: Annotated[str, typer.Option(help="The default lets a phone connect.")] = "0.0.0.0",
    port: Annotated[int, typer.Option(help="The league site takes the next port.")] = 8082,
    reset: Annotated[bool, typer.Option(help="Drop all development data first.")] = False,
    temporary: Annotated[bool, typer.Option(help="Use a database dropped on exit.")] = False,
) -> None:
    configure_logging(logging.WARNING)
    # SIGTERM then unwinds like Ctrl-C, which drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    database = create_temporary_database() if temporary else nullcontext(get_database_url())
    with suppress(KeyboardInterrupt), database as database_url:
        today = get_taipei_date(SystemClock().now())
        prepare_dev_database(database_url, today=today, should_reset=reset)
        asyncio.run(run_services(database_url, host=host, port=port))


if __name__ == "__main__":
    typer.run(run_dev_server)
