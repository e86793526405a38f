"""The items that await a moderator. A decision removes its item, so the lists need no cursor."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.media.service import sign_photos
from homestand.media.storage import ObjectStorage
from homestand.moderation.authors import build_author
from homestand.moderation.content import ContentState, ModeratedContent, TargetType
from homestand.review.context import get_location
from homestand.review.models import Report, ReportState
from homestand.review.schemas import ReasonCount, ReviewCounts, ReviewItem
from homestand.review.targets import (
    CONTENT_TABLES,
    TargetKey,
    TargetRow,
    calculate_revision,
    get_photo_keys,
    get_text,
    load_targets,
)

MAX_QUEUE_LENGTH = 50

IS_OPEN = col(Report.state) == ReportState.OPEN
REPORTED_TARGETS = (
    select(Report.target_type, Report.target_id)
    .where(IS_OPEN)
    .group_by(col(Report.target_type), col(Report.target_id))
)


@dataclass(frozen=True)
class QueueEntry:
    target_type: TargetType
    target_id: UUID
    row: TargetRow | None
    author: User
    reports: list[Report]
    queued_at: datetime


async def count_review_items(session: AsyncSession) -> ReviewCounts:
    reported_count = await session.exec(
        select(func.count()).select_from(REPORTED_TARGETS.subquery())
    )
    held_count = 0
    for table in CONTENT_TABLES:
        statement = select(func.count()).select_from(table).where(_build_held_condition(table))
        held_count += (await session.exec(statement)).one()
    return ReviewCounts(reported_count=reported_count.one(), held_count=held_count)


async def list_reported_items(
    session: AsyncSession, storage: ObjectStorage, *, now: datetime
) -> list[ReviewItem]:
    """Return the most reported items first, and the longest waiting among equals."""
    first_targets = REPORTED_TARGETS.order_by(
        func.count().desc(), func.min(Report.created_at)
    ).limit(MAX_QUEUE_LENGTH)
    statement = (
        select(Report, User)
        .join(User, col(User.id) == col(Report.author_id))
        .where(IS_OPEN, tuple_(Report.target_type, Report.target_id).in_(first_targets))
        .order_by(col(Report.created_at))
    )
    reports_by_key: defaultdict[TargetKey, list[Report]] = defaultdict(list)
    authors: dict[TargetKey, User] = {}
    for report, author in await session.exec(statement):
        key = (report.target_type, report.target_id)
        reports_by_key[key].append(report)
        authors[key] = author

    rows = await load_targets(session, reports_by_key)
    entries = [
        QueueEntry(*key, rows.get(key), authors[key], reports, queued_at=reports[0].created_at)
        for key, reports in reports_by_key.items()
    ]
    entries.sort(key=lambda entry: (-len(entry.reports), entry.queued_at))
    return await _build_items(storage, entries, now=now)


async def list_held_items(
    session: AsyncSession, storage: ObjectStorage, *, now: datetime
) -> list[ReviewItem]:
    """Return the longest waiting items first."""
    entries: list[QueueEntry] = []
    for table in CONTENT_TABLES:
        statement = (
            select(table, User)
            .join(User, col(User.id) == col(table.user_id))
            .where(_build_held_condition(table))
            .order_by(col(table.created_at))
            .limit(MAX_QUEUE_LENGTH)
        )
        entries += [
            QueueEntry(row.target_type, row.id, row, author, reports=[], queued_at=row.created_at)
            for row, author in await session.exec(statement)
        ]
    entries.sort(key=lambda entry: entry.queued_at)
    return await _build_items(storage, entries[:MAX_QUEUE_LENGTH], now=now)


def _build_held_condition(table: type[ModeratedContent]) -> ColumnElement[bool]:
    """Content of a deleted account has no text left to review."""
    return and_(col(table.state) == ContentState.HELD, col(table.user_id).is_not(None))


async def _build_items(
    storage: ObjectStorage, entries: list[QueueEntry], *, now: datetime
) -> list[ReviewItem]:
    photo_keys = [key for entry in entries for key in get_photo_keys(entry.row)]
    photos = await sign_photos(storage, photo_keys)
    items = []
    for entry in entries:
        row, author = entry.row, entry.author
        text = get_text(row)
        reported_text = entry.reports[0].reported_text if entry.reports else None
        reason_counts = Counter(report.reason for report in entry.reports).most_common()
        items.append(
            ReviewItem(
                target_type=entry.target_type,
                target_id=entry.target_id,
                revision=calculate_revision(row),
                location=get_location(entry.target_type, row),
                author=build_author(author, now=now),
                author_suspended_until=(
                    author.suspended_until if author.is_suspended_at(now) else None
                ),
                text=text,
                reported_text=None if reported_text == text else reported_text,
                photos=[photos[key] for key in get_photo_keys(row)],
                state=row.state if isinstance(row, ModeratedContent) else None,
                reasons=[
                    ReasonCount(reason=reason, count=count) for reason, count in reason_counts
                ],
                queued_at=entry.queued_at,
            )
        )
    return items
