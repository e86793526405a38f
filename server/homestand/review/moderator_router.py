"""Routes for moderators."""

from datetime import date
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from homestand.accounts.dependencies import Moderator
from homestand.accounts.schemas import TeamId
from homestand.core.dependencies import CurrentTime, Session
from homestand.core.pagination import CursorParameter
from homestand.core.schemas import Page
from homestand.media.dependencies import Storage
from homestand.moderation.content import Target
from homestand.moderation.write_guard import reject_suspended_user
from homestand.review import context, decisions, history, publishing, queues
from homestand.review.schemas import (
    ActionReceipt,
    ActionResponse,
    ContextEntry,
    DecisionRequest,
    NewsPublication,
    ReviewCounts,
    ReviewItem,
    ThemeDayDraft,
)


async def require_active_moderator(moderator: Moderator, now: CurrentTime) -> None:
    """A suspended moderator could otherwise undo their own suspension."""
    reject_suspended_user(moderator, now=now)


router = APIRouter(prefix="/moderation", dependencies=[Depends(require_active_moderator)])


@router.get("/counts")
async def count_review_items(session: Session) -> ReviewCounts:
    return await queues.count_review_items(session)


@router.get("/reported")
async def list_reported_items(
    session: Session, storage: Storage, now: CurrentTime
) -> list[ReviewItem]:
    return await queues.list_reported_items(session, storage, now=now)


@router.get("/held")
async def list_held_items(session: Session, storage: Storage, now: CurrentTime) -> list[ReviewItem]:
    return await queues.list_held_items(session, storage, now=now)


@router.get("/context")
async def get_review_context(
    target: Annotated[Target, Query()], session: Session, now: CurrentTime
) -> list[ContextEntry]:
    return await context.load_context(session, target=target, now=now)


@router.post("/decisions")
async def apply_decision(
    body: DecisionRequest, moderator: Moderator, session: Session, now: CurrentTime
) -> ActionReceipt:
    action = await decisions.apply_decision(session, moderator=moderator, request=body, now=now)
    return ActionReceipt(action_id=action.id)


@router.post("/news")
async def publish_news(
    draft: NewsPublication, moderator: Moderator, session: Session, now: CurrentTime
) -> ActionReceipt:
    action = await publishing.publish_news(session, moderator=moderator, draft=draft, now=now)
    return ActionReceipt(action_id=action.id)


@router.post("/theme-days")
async def publish_theme_days(
    draft: ThemeDayDraft, moderator: Moderator, session: Session, now: CurrentTime
) -> ActionReceipt:
    action = await publishing.publish_theme_days(session, moderator=moderator, draft=draft, now=now)
    return ActionReceipt(action_id=action.id)


@router.delete("/theme-days/{team_id}/{theme_date}")
async def remove_theme_day(
    team_id: TeamId, theme_date: date, moderator: Moderator, session: Session, now: CurrentTime
) -> ActionReceipt:
    action = await publishing.remove_theme_day(
        session, moderator=moderator, team_id=team_id, theme_date=theme_date, now=now
    )
    return ActionReceipt(action_id=action.id)


@router.get("/actions")
async def list_moderator_actions(
    session: Session, now: CurrentTime, cursor: CursorParameter = None
) -> Page[ActionResponse]:
    return await history.list_actions(session, cursor=cursor, now=now)


@router.post("/actions/{action_id}/undo", status_code=HTTPStatus.NO_CONTENT)
async def undo_moderator_action(
    action_id: UUID, moderator: Moderator, session: Session, now: CurrentTime
) -> None:
    await history.undo_action(session, moderator=moderator, action_id=action_id, now=now)
