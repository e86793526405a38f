from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.rate_limits import RateLimit, enforce_rate_limit
from homestand.moderation.content import ContentState, ModeratedContent, Target, set_content_state
from homestand.moderation.write_guard import reject_suspended_user
from homestand.review.models import Report, ReportState
from homestand.review.schemas import ReportRequest
from homestand.review.targets import get_author_id, get_text, lock_target

AUTO_HIDE_REPORTER_COUNT = 3
REPORT_LIMIT = RateLimit(name="report", max_count=30, window=timedelta(hours=1))


async def create_report(
    session: AsyncSession, *, reporter: User, request: ReportRequest, now: datetime
) -> None:
    """Repeating an open report, or reporting content that is no longer visible, has no effect."""
    reject_suspended_user(reporter, now=now)
    await enforce_rate_limit(session, REPORT_LIMIT, key=str(reporter.id), now=now)
    row = await lock_target(session, request)
    text = get_text(row)
    author_id = get_author_id(row) if row else None
    if text is None or author_id is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"{request.target_type} id={request.target_id} does not exist"
        )
    if author_id == reporter.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "the reporter is the target's author")
    content = row if isinstance(row, ModeratedContent) else None
    if content and content.state is not ContentState.VISIBLE:
        return

    open_reports = await lock_open_reports(session, request)
    reporter_ids = {report.reporter_id for report in open_reports if report.reporter_id}
    if reporter.id in reporter_ids:
        return
    session.add(
        Report(
            **request.model_dump(),
            reporter_id=reporter.id,
            author_id=author_id,
            reported_text=text,
            created_at=now,
        )
    )
    reporter_ids.add(reporter.id)
    if content and not content.is_cleared and len(reporter_ids) >= AUTO_HIDE_REPORTER_COUNT:
        await set_content_state(session, content=content, state=ContentState.HIDDEN)


async def lock_open_reports(session: AsyncSession, target: Target) -> list[Report]:
    statement = select(Report).where(
        Report.target_type == target.target_type,
        Report.target_id == target.target_id,
        Report.state == ReportState.OPEN,
    )
    return list(await session.exec(statement.with_for_update()))
