"""Sends a batch with bounded concurrency, and applies the gateway's verdicts on its tokens."""

import asyncio
import logging
from collections import Counter, defaultdict
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.models import Platform, PushRecipient
from homestand.alerts.push.sender import Push, PushOutcome, PushResult, PushSender
from homestand.core.clock import Clock
from homestand.core.database import Database
from homestand.core.outages import Dependency, record_dependency_failure

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
# Alerts and live activities share one HTTP/2 connection, on which httpx opens 100 streams.
MAX_CONCURRENT_SENDS = 50
# A rejected token is kept, so that correcting the server's configuration restores delivery.
REJECTED_TOKEN_PAUSE = timedelta(hours=1)
# A client can register an invalid token, so a few in a batch are no failure of the gateway.
MAX_EXPECTED_REJECTED_TOKENS = 20

# By recipient id.
PushResults = Mapping[UUID, PushResult]
ResultHandler = Callable[[AsyncSession, PushResults, datetime], Awaitable[None]]


@dataclass(frozen=True)
class PushDispatcher:
    database: Database
    clock: Clock
    platform: Platform
    sender: PushSender

    async def send_batch(self, pushes: Sequence[Push], store_results: ResultHandler) -> None:
        """The recipients must be distinct rows of one table."""
        started_at = self.clock.now()
        results: dict[UUID, PushResult] = {}
        unsent_pushes = iter(pushes)

        async def send_remaining_pushes() -> None:
            for push in unsent_pushes:
                results[push.recipient.id] = await self.sender.send_push(push)

        try:
            async with asyncio.TaskGroup() as task_group:
                for _ in range(min(len(pushes), MAX_CONCURRENT_SENDS)):
                    task_group.create_task(send_remaining_pushes())
        finally:
            # Also at shutdown, so that the next worker does not repeat the completed sends.
            if results:
                now = self.clock.now()
                recipient_table = type(pushes[0].recipient)
                async with self.database.begin() as session:
                    await _update_tokens(session, recipient_table, results, started_at)
                    await store_results(session, results, now)
                    await self._report_failures(session, results, now)

    async def _report_failures(
        self, session: AsyncSession, results: PushResults, now: datetime
    ) -> None:
        rejected_ids = filter_recipient_ids(results, PushOutcome.TOKEN_REJECTED)
        failed_ids = filter_recipient_ids(
            results, PushOutcome.UNAVAILABLE, PushOutcome.REQUEST_REJECTED
        )
        reasons = [results[recipient_id].reason for recipient_id in rejected_ids + failed_ids]
        for reason, count in Counter(reasons).items():
            logger.warning(
                "Push failed: platform=%s reason=%s count=%d", self.platform, reason, count
            )
        if failed_ids or len(rejected_ids) > MAX_EXPECTED_REJECTED_TOKENS:
            await record_dependency_failure(session, dependency=Dependency.PUSH, now=now)


def filter_recipient_ids(results: PushResults, *outcomes: PushOutcome) -> list[UUID]:
    return [recipient_id for recipient_id, result in results.items() if result.outcome in outcomes]


def group_ids_by_retry_delay(results: PushResults) -> dict[timedelta, list[UUID]]:
    """Return the recipients whose push can succeed later."""
    ids_by_retry_delay = defaultdict(list)
    for recipient_id in filter_recipient_ids(results, PushOutcome.UNAVAILABLE):
        ids_by_retry_delay[results[recipient_id].retry_delay].append(recipient_id)
    return ids_by_retry_delay


async def _update_tokens(
    session: AsyncSession, table: type[PushRecipient], results: PushResults, started_at: datetime
) -> None:
    """A token that was registered again after `started_at` is valid, whatever its result."""
    is_unchanged = col(table.registered_at) <= started_at
    if unregistered_ids := filter_recipient_ids(results, PushOutcome.TOKEN_UNREGISTERED):
        await session.exec(delete(table).where(col(table.id).in_(unregistered_ids), is_unchanged))
    if rejected_ids := filter_recipient_ids(results, PushOutcome.TOKEN_REJECTED):
        await session.exec(
            update(table)
            .where(col(table.id).in_(rejected_ids), is_unchanged)
            .values(available_at=started_at + REJECTED_TOKEN_PAUSE)
        )
