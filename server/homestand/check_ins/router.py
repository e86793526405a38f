from http import HTTPStatus

from fastapi import APIRouter

from homestand.accounts.dependencies import CurrentUser
from homestand.check_ins import service
from homestand.check_ins.achievements import evaluate_achievements
from homestand.check_ins.schemas import Achievement, CheckInRequest, CheckInResult, SeasonCheckIns
from homestand.core.dependencies import CurrentTime, Session
from homestand.core.season import Season

router = APIRouter(tags=["check-ins"])


@router.post("/check-ins", status_code=HTTPStatus.CREATED)
async def create_check_in(
    body: CheckInRequest, user: CurrentUser, session: Session, now: CurrentTime
) -> CheckInResult:
    return await service.create_check_in(session, user=user, request=body, now=now)


@router.get("/seasons/{season}/check-ins")
async def get_season_check_ins(
    season: Season, user: CurrentUser, session: Session
) -> SeasonCheckIns:
    game_ids = await service.list_checked_in_game_ids(session, user_id=user.id, season=season)
    return SeasonCheckIns(game_ids=game_ids)


@router.get("/achievements")
async def list_achievements(user: CurrentUser, session: Session) -> list[Achievement]:
    return evaluate_achievements(await service.load_history(session, user_id=user.id))
