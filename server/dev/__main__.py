"""The dev entry: the API, the worker and the simulated league site in one process."""

import asyncio
import logging
import os
from contextlib import nullcontext
from pathlib import Path
from typing import Annotated

import typer
from fastapi import FastAPI

from dev.app import create_dev_app
from dev.databases import create_temporary_database, get_database_url
from dev.dev_database import prepare_dev_database
from dev.http_server import serve_in_background
from dev.league_site.site import create_league_site
from dev.seeds import seed_database
from dev.worker import add_control_middleware, build_dev_league_settings, run_first_import
from homestand.alerts.models import Platform
from homestand.core.clock import SystemClock, get_taipei_date
from homestand.core.log_config import configure_logging
from homestand.core.signals import run_until_stop_signal
from homestand.worker import WorkerAdapters, run_worker


async def run_services(
    app: FastAPI, site: FastAPI, *, host: str, port: int, read_interval_seconds: float
) -> None:
    runtime = app.state.runtime
    worker_adapters = WorkerAdapters(
        clock=runtime.clock,
        push_senders=dict.fromkeys(Platform, app.state.push_sender),
        storage=app.state.adapters.storage,
    )
    add_control_middleware(site, runtime)
    async with serve_in_background(site, port=port + 1) as site_url:
        settings = build_dev_league_settings(
            runtime.database.url, site_url=site_url, read_interval_seconds=read_interval_seconds
        )
        await run_first_import(runtime, settings, site.state.league)
        await seed_database(runtime, app.state.adapters.storage)
        async with serve_in_background(app, host=host, port=port):
            print(f"Simulated league site at {site_url}")
            print(f"API ready at http://localhost:{port}", flush=True)
            await run_worker(settings, worker_adapters)


def run_dev_server(
    host: Annotated[str, typer.Option(help="The default lets a phone connect.")] = "0.0.0.0",
    port: Annotated[int, typer.Option(help="The league site takes the next port.")] = 8082,
    reset: Annotated[bool, typer.Option(help="Drop all development data first.")] = False,
    temporary: Annotated[bool, typer.Option(help="Use a database dropped on exit.")] = False,
    replay: Annotated[
        list[Path] | None,
        typer.Option(help="Play a saved getlive response, or a directory of them, as live."),
    ] = None,
    pitch_interval: Annotated[float, typer.Option(min=0.01, help="Seconds between pitches.")] = 6,
    read_interval: Annotated[
        float, typer.Option(min=0.1, max=30, help="Seconds between reads of a live game.")
    ] = 3,
) -> None:
    configure_logging(logging.WARNING)
    # At development intervals, a busy machine often skips a run, which APScheduler warns about.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    clock = SystemClock()
    # npm runs this in `server/`, and names the directory that it was called from in INIT_CWD.
    working_directory = Path(os.environ.get("INIT_CWD", "."))
    database = create_temporary_database() if temporary else nullcontext(get_database_url())
    with database as database_url:
        today = get_taipei_date(clock.now())
        site = create_league_site(
            clock=clock,
            opening_day=prepare_dev_database(database_url, today=today, should_reset=reset),
            pitch_interval_seconds=pitch_interval,
            replay_paths=[working_directory / path for path in replay or []],
        )
        app = create_dev_app(database_url, clock)
        services = run_services(
            app, site, host=host, port=port, read_interval_seconds=read_interval
        )
        asyncio.run(run_until_stop_signal(services))


if __name__ == "__main__":
    typer.run(run_dev_server)
