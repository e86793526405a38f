"""Without `season`, each route answers for the latest season that has data."""

from fastapi import APIRouter, Depends

from homestand.core.dependencies import Session, get_claims
from homestand.core.season import Season
from homestand.stats import service
from homestand.stats.schemas import Leaderboards, Standings, TeamStats

router = APIRouter(tags=["stats"], dependencies=[Depends(get_claims)])


@router.get("/standings")
async def get_standings(session: Session, season: Season | None = None) -> Standings:
    return await service.load_standings(session, season=season)


@router.get("/team-stats")
async def get_team_stats(session: Session, season: Season | None = None) -> TeamStats:
    return await service.load_team_stats(session, season=season)


@router.get("/leaderboards")
async def get_leaderboards(session: Session, season: Season | None = None) -> Leaderboards:
    return await service.load_leaderboards(session, season=season)
