"""The route for fans' reports, together with the moderators' routes."""

from http import HTTPStatus

from fastapi import APIRouter

from homestand.accounts.dependencies import CurrentUser
from homestand.core.dependencies import CurrentTime, Session
from homestand.review import reports
from homestand.review.moderator_router import router as moderator_router
from homestand.review.schemas import ReportRequest

router = APIRouter(tags=["moderation"])
router.include_router(moderator_router)


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(
    body: ReportRequest, user: CurrentUser, session: Session, now: CurrentTime
) -> None:
    await reports.create_report(session, reporter=user, request=body, now=now)
