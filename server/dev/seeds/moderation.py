"""Sample work for moderators: reports, held content and a short history."""

from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seeds.fans import get_seed_fans
from homestand.accounts.models import User
from homestand.moderation.content import ModeratedContent
from homestand.moderation.models import Report, ReportReason
from homestand.moderation.reports import create_report
from homestand.moderation.schemas import ReportRequest
from homestand.swap.models import SwapListing

REPORTER_KEYS = ("dragons_2", "hawks_2", "lions_2")
REPORT_DELAY = timedelta(minutes=3)
DECISION_DELAY = timedelta(minutes=20)


async def seed_moderation(session: AsyncSession, *, now: datetime) -> None:
    if (await session.exec(select(Report.id).limit(1))).first():
        return
    fans = await get_seed_fans(session, now=now)
    listing = (
        await session.exec(
            select(SwapListing).order_by(col(SwapListing.created_at)).offset(1).limit(1)
        )
    ).one()
    await _report_content(session, listing, [ReportReason.TICKETS_OR_SALES] * 2, fans=fans)


async def _report_content(
    session: AsyncSession,
    content: ModeratedContent,
    reasons: list[ReportReason],
    *,
    fans: dict[str, User],
) -> None:
    for reporter_key, reason in zip(REPORTER_KEYS, reasons, strict=False):
        request = ReportRequest(
            target_type=content.target_type, target_id=content.id, reason=reason
        )
        await create_report(
            session,
            reporter=fans[reporter_key],
            request=request,
            now=content.created_at + REPORT_DELAY,
        )
