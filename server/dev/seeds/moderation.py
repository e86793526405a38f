"""Sample work for moderators: reports, held content and a short history."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seeds.fans import get_seed_fans
from dev.seeds.swap import SUSPICIOUS_OFFERING
from homestand.accounts.models import Role, User
from homestand.core.language import Language
from homestand.moderation.content import ModeratedContent, classify_text
from homestand.review.decisions import apply_decision
from homestand.review.models import ActionKind, ReportReason
from homestand.review.reports import create_report
from homestand.review.schemas import Decision, DecisionRequest, ReportRequest
from homestand.review.targets import calculate_revision
from homestand.swap.models import SwapComment, SwapListing

MODERATOR_EMAIL = "duty-moderator@example.com"
REPORTER_KEYS = ("dragons_2", "hawks_2", "guardians_1")
REPORT_DELAY = timedelta(minutes=3)
DECISION_DELAY = timedelta(minutes=20)


@dataclass(frozen=True)
class SampleComment:
    fan_key: str
    text: str
    age_minutes: int
    report_reasons: Sequence[ReportReason] = ()
    decision: Decision | None = None


SAMPLE_COMMENTS = [
    SampleComment(
        "brothers_1", "想換什麼可以寫清楚一點嗎？", 1500, [ReportReason.OTHER], ActionKind.DISMISS
    ),
    SampleComment("monkeys_2", "運彩代操，保證獲利，私訊進群", 300, decision=ActionKind.HIDE),
    SampleComment("hawks_1", "這頂看起來就是仿的吧", 130, [ReportReason.ABUSE]),
    SampleComment("lions_1", "只有白痴才會跟你換", 65),
]


async def seed_moderation(session: AsyncSession, *, now: datetime) -> None:
    if (await session.exec(select(User).where(User.email == MODERATOR_EMAIL))).first():
        return
    moderator = User(
        email=MODERATOR_EMAIL,
        display_name="值班管理員",
        language=Language.TRADITIONAL_CHINESE,
        role=Role.MODERATOR,
        created_at=now,
    )
    session.add(moderator)
    fans = await get_seed_fans(session, now=now)
    listing = (
        await session.exec(select(SwapListing).where(SwapListing.offering == SUSPICIOUS_OFFERING))
    ).one()
    await report_content(session, listing, [ReportReason.TICKETS_OR_SALES], fans=fans)

    for sample in SAMPLE_COMMENTS:
        content = SwapComment(
            listing_id=listing.id,
            user_id=fans[sample.fan_key].id,
            text=sample.text,
            state=classify_text(sample.text),
            created_at=now - timedelta(minutes=sample.age_minutes),
        )
        session.add(content)
        await session.flush()
        await report_content(session, content, sample.report_reasons, fans=fans)
        if sample.decision:
            await _decide_content(session, content, sample.decision, moderator=moderator)


async def report_content(
    session: AsyncSession,
    content: ModeratedContent,
    reasons: Sequence[ReportReason],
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


async def _decide_content(
    session: AsyncSession, content: ModeratedContent, decision: Decision, *, moderator: User
) -> None:
    request = DecisionRequest(
        target_type=content.target_type,
        target_id=content.id,
        decision=decision,
        revision=calculate_revision(content),
    )
    await apply_decision(
        session, moderator=moderator, request=request, now=content.created_at + DECISION_DELAY
    )
