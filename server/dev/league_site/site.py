"""The simulated league site: the main site at `/`, the stats site at `/api/proxy/v1`."""

from collections.abc import Sequence
from datetime import date, timedelta
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.league_site.league import League
from dev.league_site.routes import controls, main_site, stats_site
from homestand.core.clock import Clock


def create_league_site(
    *,
    clock: Clock,
    opening_day: date,
    pitch_interval_seconds: float,
    replay_paths: Sequence[Path] = (),
) -> FastAPI:
    """Create the site with one game live, one upcoming and one final on today's date.

    `opening_day` comes from `schedule.get_opening_day` on the first run. The same value on a later
    run gives the same results for all earlier games. `replay_paths` are saved `getlive` responses
    of final games, or directories of them.
    """
    pitch_interval = timedelta(seconds=pitch_interval_seconds)
    app = FastAPI(title="Simulated league site")
    app.state.league = League(clock, opening_day, pitch_interval, replay_paths)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    for router in (main_site.router, stats_site.router, controls.router):
        app.include_router(router)
    return app
