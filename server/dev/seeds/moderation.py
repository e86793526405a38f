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
from homestand.moderation.content import ModeratedContent, TargetType, classify_text
from homestand.moderation.decisions import apply_decision
from homestand.moderation.models import ActionKind, ReportReason
from homestand.moderation.reports import create_report
from homestand.moderation.schemas import Decision, DecisionRequest, ReportRequest
from homestand.moderation.targets import calculate_revision
from homestand.swap.models import SwapComment, SwapListing

MODERATOR_EMAIL = "duty-moderator@example.com"
REPORTER_KEYS = ("dragons_2", "hawks_2", "guardians_1")
REPORT_DELAY = timedelta(minutes=3)
DECISION_DELAY = timedelta(minutes=20)

SALE = ReportReason.TICKETS_OR_SALES


@dataclass(frozen=True)
class SamplePost:
    target_type: TargetType
    fan_key: str
    text: str
    age_minutes: int
    report_reasons: Sequence[ReportReason] = ()
    decision: Decision | None = None


SAMPLE_POSTS = [
    SamplePost(
        TargetType.MESSAGE,
        "monkeys_2",
        "Two seats for Saturday, message me with your best offer",
        15,
        [SALE, SALE, ReportReason.SPAM],
    ),
    SamplePost(
        TargetType.MESSAGE, "lions_2", "昨天的好球帶是今年看過最扯的", 43, [ReportReason.ABUSE]
    ),
    SamplePost(TargetType.MESSAGE, "monkeys_2", "加賴領明牌，穩贏", 26),
    SamplePost(TargetType.COMMENT, "lions_1", "只有白痴才會跟你換", 65),
    SamplePost(
        TargetType.MESSAGE,
        "monkeys_2",
        "運彩代操，保證獲利，私訊進群",
        300,
        decision=ActionKind.HIDE,
    ),
    SamplePost(
        TargetType.COMMENT,
        "brothers_1",
        "想換什麼可以寫清楚一點嗎？",
        1500,
        [ReportReason.OTHER],
        ActionKind.DISMISS,
    ),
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
    await _report_content(session, listing, [SALE], fans=fans)

    for post in SAMPLE_POSTS:
        content = _build_content(post, author=fans[post.fan_key], listing=listing, now=now)
        session.add(content)
        await session.flush()
        await _report_content(session, content, post.report_reasons, fans=fans)
        if post.decision:
            await _decide_content(session, content, post.decision, moderator=moderator)


def _build_content(
    post: SamplePost, *, author: User, listing: SwapListing, now: datetime
) -> ModeratedContent:
    fields = {
        "user_id": author.id,
        "text": post.text,
        "state": classify_text(post.text),
        "created_at": now - timedelta(minutes=post.age_minutes),
    }
    return SwapComment.model_validate(fields, update={"listing_id": listing.id})


async def _report_content(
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
