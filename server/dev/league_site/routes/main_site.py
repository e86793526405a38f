"""The league's main site."""

import json

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse, JSONResponse

from dev.league_site.league import FULL_YEAR, SECOND_HALF, build_detail, build_tables
from dev.league_site.routes.access import (
    PostedForm,
    check_cdn_cookie,
    check_either_token,
    check_header_token,
    render_page,
)
from dev.league_site.routes.dependencies import CurrentLeague
from dev.league_site.routes.faults import FaultInjectingRoute
from dev.league_site.wire.game import TABLE_MEMBERS, build_schedule_rows
from dev.league_site.wire.leaderboards import render_leaderboards
from dev.league_site.wire.standings import PERIOD_NAMES, render_history_table, render_season_tables

router = APIRouter(dependencies=[Depends(check_cdn_cookie)], route_class=FaultInjectingRoute)


def _create_success_response(**members: object) -> JSONResponse:
    """Each data member is a string that holds JSON."""
    encoded = {name: json.dumps(value, ensure_ascii=False) for name, value in members.items()}
    return JSONResponse({"Success": True, **encoded})


@router.get("/")
@router.get("/schedule")
async def get_schedule_page(request: Request) -> HTMLResponse:
    return render_page(request, title="賽程", action="/schedule/getgamedatas")


@router.post("/schedule/getgamedatas", dependencies=[Depends(check_header_token)])
async def get_schedule(league: CurrentLeague, form: PostedForm) -> JSONResponse:
    now = league.clock.now()
    games = league.get_games_by_number(int(form["calendar"][:4]), form["kindcode"])
    rows = [
        row
        for game in games.values()
        for row in build_schedule_rows(game.scheduled, build_detail(game, now))
    ]
    return _create_success_response(GameDatas=sorted(rows, key=lambda row: row["GameDate"]))


@router.get("/box")
async def get_box_page(request: Request) -> HTMLResponse:
    return render_page(request, title="成績看板", action="/box/getlive")


@router.post("/box/getlive", dependencies=[Depends(check_either_token)])
async def get_game(league: CurrentLeague, form: PostedForm) -> JSONResponse:
    now = league.clock.now()
    games = league.get_games_by_number(int(form["year"]), form["kindcode"])
    game = games.get(int(form["gamesno"]))
    if game is None:
        return JSONResponse({"Success": False})
    same_day = [other for other in games.values() if other.scheduled.day == game.scheduled.day]
    return _create_success_response(
        GameDetailJson=[build_detail(other, now) for other in same_day],
        CurtGameDetailJson=build_detail(game, now),
        **dict(zip(TABLE_MEMBERS, build_tables(game, now), strict=True)),
    )


@router.get("/standings/season")
async def get_standings_page(request: Request, league: CurrentLeague) -> HTMLResponse:
    return render_page(
        request,
        title=f"{league.year}年 {PERIOD_NAMES[SECOND_HALF]}",
        action="/standings/seasonaction",
        content=render_season_tables(league.get_standings(league.year, SECOND_HALF)),
    )


@router.post("/standings/seasonaction", dependencies=[Depends(check_either_token)])
async def get_standings(league: CurrentLeague, form: PostedForm) -> HTMLResponse:
    """Like the real endpoint, this ignores `Year` and returns the current season."""
    standings = league.get_standings(league.year, int(form["seasoncode"]))
    return HTMLResponse(render_season_tables(standings))


@router.get("/standings/history")
async def get_history_page(request: Request) -> HTMLResponse:
    return render_page(request, title="歷年戰績", action="/standings/historyaction")


@router.post("/standings/historyaction", dependencies=[Depends(check_either_token)])
async def get_history(league: CurrentLeague, form: PostedForm) -> HTMLResponse:
    year = int(form["year"])
    tables = (
        render_history_table(period, league.get_standings(year, period)) for period in PERIOD_NAMES
    )
    return HTMLResponse("".join(tables))


@router.get("/stats/toplist")
async def get_leaderboards_page(request: Request, league: CurrentLeague) -> HTMLResponse:
    return render_page(
        request,
        title=f"{league.year}年 單項排行榜",
        action="/stats/toplist",
        content=render_leaderboards(league.get_standings(league.year, FULL_YEAR)),
    )
