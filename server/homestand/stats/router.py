from typing import Annotated

from fastapi import APIRouter, Depends, Query

from homestand.core.dependencies import Session, get_claims
from homestand.league.parsers.wire import MAX_SEASON, MIN_SEASON
from homestand.stats import service
from homestand.stats.schemas import Leaderboards, Standings, TeamStats

SeasonParameter = Annotated[
    int | None,
    Query(ge=MIN_SEASON, le=MAX_SEASON, description="Defaults to the latest season with data."),
]

router = APIRouter(tags=["stats"], dependencies=[Depends(get_claims)])


@router.get("/standings")
async def get_standings(session: Session, season: SeasonParameter = None) -> Standings:
    return await service.load_standings(session, season=season)


@router.get("/team-stats")
async def get_team_stats(session: Session, season: SeasonParameter = None) -> TeamStats:
    return await service.load_team_stats(session, season=season)


@router.get("/leaderboards")
async def get_leaderboards(session: Session, season: SeasonParameter = None) -> Leaderboards:
    return await service.load_leaderboards(session, season=season)
