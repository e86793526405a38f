"""The log of moderators' actions."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.pagination import load_page
from homestand.core.schemas import Page
from homestand.moderation.authors import load_authors
from homestand.news.service import delete_news_item
from homestand.review.decisions import revert_decision
from homestand.review.models import ActionKind, ModeratorAction
from homestand.review.publishing import revert_theme_days
from homestand.review.schemas import ActionResponse
from homestand.review.targets import get_text, load_targets


async def list_actions(
    session: AsyncSession, *, cursor: str | None, now: datetime
) -> Page[ActionResponse]:
    actions, next_cursor = await load_page(session, select(ModeratorAction), cursor=cursor)
    user_ids = {
        user_id
        for action in actions
        for user_id in (action.moderator_id, action.author_id, action.undone_by_id)
    }
    authors = await load_authors(session, user_ids=user_ids, now=now)
    target_texts = await _load_target_texts(session, actions)
    items = []
    for action in actions:
        change = action.theme_day_change
        items.append(
            ActionResponse(
                id=action.id,
                kind=action.kind,
                moderator=authors.get(action.moderator_id),
                target_type=action.target_type,
                author=authors.get(action.author_id),
                text=target_texts.get(action.id, action.title),
                team_id=change.team_id if change else None,
                dates=sorted(change.previous_titles) if change else [],
                created_at=action.created_at,
                undone_at=action.undone_at,
                undone_by=authors.get(action.undone_by_id),
            )
        )
    return Page(items=items, next_cursor=next_cursor)


async def undo_action(
    session: AsyncSession, *, moderator: User, action_id: UUID, now: datetime
) -> None:
    """Undoing an action a second time has no effect."""
    action = await session.get(ModeratorAction, action_id, with_for_update=FOR_NO_KEY_UPDATE)
    if action is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"action_id={action_id} does not exist")
    if action.undone_at:
        return
    if action.news_item_id:
        await delete_news_item(session, item_id=action.news_item_id)
    elif action.theme_day_change:
        expected_title = action.title if action.kind is ActionKind.SET_THEME_DAYS else None
        await revert_theme_days(
            session, change=action.theme_day_change, expected_title=expected_title
        )
    else:
        await revert_decision(session, action)
    action.undone_at = now
    action.undone_by_id = moderator.id


async def _load_target_texts(
    session: AsyncSession, actions: list[ModeratorAction]
) -> dict[UUID, str | None]:
    """Map the id of each decision among `actions` to the current text of its target."""
    keys = {
        action.id: (action.target_type, action.target_id)
        for action in actions
        if action.target_type and action.target_id
    }
    rows = await load_targets(session, keys.values())
    return {action_id: get_text(rows.get(key)) for action_id, key in keys.items()}
