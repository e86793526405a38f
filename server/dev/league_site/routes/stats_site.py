"""The league's stats site."""

from fastapi import APIRouter, HTTPException
from fastapi.responses import JSONResponse

from dev.league_site.league import build_detail, build_tables
from dev.league_site.routes.dependencies import CurrentLeague
from dev.league_site.routes.faults import FaultInjectingRoute
from dev.league_site.season.playback import GameStatus
from dev.league_site.season.simulated_game import SimulatedGame
from dev.league_site.wire.stats_game import build_stats_game
from dev.league_site.wire.tracking import add_tracking, has_tracking

router = APIRouter(prefix="/api/proxy/v1", route_class=FaultInjectingRoute)


@router.get("/games/{year:int}-{kind}-{number:int}")
async def get_game(league: CurrentLeague, year: int, kind: str, number: int) -> JSONResponse:
    now = league.clock.now()
    game = league.get_games_by_number(year, kind).get(number)
    if game is None:
        raise HTTPException(404, f"game {year}-{kind}-{number} is not on the schedule")
    detail, tables = build_detail(game, now), build_tables(game, now)
    # A replayed game has real players, so it gets no invented measurements.
    if isinstance(game, SimulatedGame) and has_tracking(game.scheduled):
        is_final = detail["GameStatus"] == GameStatus.FINAL
        tables = tables._replace(log=add_tracking(game.scheduled, tables.log, is_final=is_final))
    return JSONResponse({"Data": {"Game": build_stats_game(detail, tables)}})
