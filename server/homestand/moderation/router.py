from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from homestand.accounts.dependencies import CurrentUser
from homestand.core.dependencies import CurrentTime, Session
from homestand.moderation import blocks
from homestand.moderation.authors import Author

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocked_users(user: CurrentUser, session: Session, now: CurrentTime) -> list[Author]:
    return await blocks.list_blocked_users(session, user_id=user.id, now=now)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UUID, user: CurrentUser, session: Session, now: CurrentTime) -> None:
    await blocks.block_user(session, user_id=user.id, blocked_user_id=user_id, now=now)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, user: CurrentUser, session: Session) -> None:
    await blocks.unblock_user(session, user_id=user.id, blocked_user_id=user_id)
