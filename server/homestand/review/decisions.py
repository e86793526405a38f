"""A moderator's decisions about reported and held items."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.accounts.service import generate_display_name
from homestand.core.errors import ApiError, ErrorCode
from homestand.moderation.content import ContentState, ModeratedContent, Target, set_content_state
from homestand.review.models import ActionKind, ModeratorAction, Report, ReportState
from homestand.review.reports import lock_open_reports
from homestand.review.schemas import DecisionRequest
from homestand.review.targets import TargetRow, calculate_revision, get_author_id, lock_target

SUSPENSION_DURATION = timedelta(days=7)


async def apply_decision(
    session: AsyncSession, *, moderator: User, request: DecisionRequest, now: datetime
) -> ModeratorAction:
    """Apply and log a decision. Suspending also hides the item."""
    row = await lock_target(session, request)
    reports = await lock_open_reports(session, request)
    _validate_decision(request, row=row, is_reported=bool(reports))
    action = ModeratorAction(
        kind=request.decision,
        moderator_id=moderator.id,
        target_type=request.target_type,
        target_id=request.target_id,
        author_id=get_author_id(row) if row else reports[0].author_id,
        created_at=now,
    )
    if isinstance(row, ModeratedContent):
        await _update_content(session, content=row, action=action)
    if isinstance(row, User) and action.kind is ActionKind.RESET_NAME:
        row.display_name = generate_display_name(row.language)
    if action.kind is ActionKind.SUSPEND:
        await _suspend_author(session, action)
    session.add(action)
    await session.flush()
    # The held queue shows no reports, so an approval is not a decision about them.
    if action.kind is not ActionKind.APPROVE:
        _close_reports(reports, action)
    return action


async def revert_decision(session: AsyncSession, action: ModeratorAction) -> None:
    """Return the item to its queue, unless its state or the suspension has changed since."""
    if action.kind is ActionKind.RESET_NAME:
        raise ApiError(ErrorCode.UNDO_UNAVAILABLE, "the previous display_name is not stored")
    target = Target.model_validate(action)
    row = await lock_target(session, target)
    if isinstance(row, ModeratedContent) and action.previous_state:
        if row.state is not action.new_state:
            raise ApiError(ErrorCode.UNDO_UNAVAILABLE, f"the item now has state={row.state}")
        await set_content_state(session, content=row, state=action.previous_state)
        if action.kind is ActionKind.DISMISS:
            row.is_cleared = False
    if action.kind is ActionKind.SUSPEND:
        await _revert_suspension(session, action)
    await _reopen_reports(session, target=target, action_id=action.id)


def _validate_decision(
    request: DecisionRequest, *, row: TargetRow | None, is_reported: bool
) -> None:
    is_held = isinstance(row, ModeratedContent) and row.state is ContentState.HELD
    is_queued = is_reported or is_held
    is_applicable = {
        ActionKind.DISMISS: is_reported,
        ActionKind.APPROVE: is_held,
        ActionKind.HIDE: is_queued and isinstance(row, ModeratedContent),
        ActionKind.RESET_NAME: is_reported and isinstance(row, User),
        ActionKind.SUSPEND: is_queued,
    }
    if not is_applicable[request.decision]:
        raise ApiError(
            ErrorCode.REVIEW_OUTDATED, f"the item does not await decision={request.decision}"
        )
    if request.revision != calculate_revision(row):
        raise ApiError(ErrorCode.REVIEW_OUTDATED, "the item has changed since this revision")


async def _update_content(
    session: AsyncSession, *, content: ModeratedContent, action: ModeratorAction
) -> None:
    state = ContentState.VISIBLE if action.kind is ActionKind.APPROVE else ContentState.HIDDEN
    if action.kind is ActionKind.DISMISS:
        content.is_cleared = True
        # An edit can hold a reported listing, which then still needs its approval.
        state = content.state if content.state is ContentState.HELD else ContentState.VISIBLE
    action.previous_state = content.state
    action.new_state = state
    await set_content_state(session, content=content, state=state)


async def _lock_author(session: AsyncSession, action: ModeratorAction) -> User | None:
    statement = select(User).where(User.id == action.author_id).with_for_update(key_share=True)
    return (await session.exec(statement)).first()


async def _suspend_author(session: AsyncSession, action: ModeratorAction) -> None:
    if action.author_id == action.moderator_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "the moderator is the item's author")
    author = await _lock_author(session, action)
    if author is None:
        raise ApiError(ErrorCode.REVIEW_OUTDATED, "the author's account is deleted")
    action.previous_suspended_until = author.suspended_until
    author.suspended_until = action.created_at + SUSPENSION_DURATION


async def _revert_suspension(session: AsyncSession, action: ModeratorAction) -> None:
    author = await _lock_author(session, action)
    if author is None or author.suspended_until != action.created_at + SUSPENSION_DURATION:
        raise ApiError(
            ErrorCode.UNDO_UNAVAILABLE, "the author's account is deleted or has a later suspension"
        )
    author.suspended_until = action.previous_suspended_until


def _close_reports(reports: list[Report], action: ModeratorAction) -> None:
    state = ReportState.DISMISSED if action.kind is ActionKind.DISMISS else ReportState.ACTIONED
    for report in reports:
        report.state = state
        report.action_id = action.id


async def _reopen_reports(session: AsyncSession, *, target: Target, action_id: UUID) -> None:
    # A fan can have only one open report of an item.
    open_reporter_ids = {report.reporter_id for report in await lock_open_reports(session, target)}
    for report in await session.exec(select(Report).where(Report.action_id == action_id)):
        if report.reporter_id not in open_reporter_ids:
            report.state = ReportState.OPEN
            report.action_id = None
