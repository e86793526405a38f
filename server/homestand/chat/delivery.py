"""Queues the notifications of one API process, and delivers them in batches.

An emit costs about the same for one message as for ten. A quiet room's message leaves at once; in
a busy room, the messages that arrive during one emit form the next batch.
"""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import col, select

from homestand.chat.broadcast import (
    Broadcaster,
    MessageBatch,
    load_message_batch,
    load_thread_batch,
)
from homestand.chat.channels import (
    AUTHOR_DELETED_CHANNEL,
    MESSAGE_CREATED_CHANNEL,
    THREAD_CREATED_CHANNEL,
)
from homestand.chat.members import RoomMembers
from homestand.chat.models import Message, Thread
from homestand.core.notifications import NotificationListener
from homestand.core.runtime import Runtime
from homestand.moderation.content import CONTENT_STATE_CHANNEL, Target, TargetType

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 100
MAX_BATCH_PAUSE_SECONDS = 0.1
RETRY_DELAY_SECONDS = 1
# Covers transactions that commit out of order, and clock differences between hosts.
REPLAY_OVERLAP = timedelta(seconds=30)


class DeliveryQueue:
    def __init__(self, runtime: Runtime, members: RoomMembers, broadcaster: Broadcaster) -> None:
        self._runtime = runtime
        self._members = members
        self._broadcaster = broadcaster
        self._new_message_ids: list[UUID] = []
        self._changed_message_ids: list[UUID] = []
        self._thread_ids: list[UUID] = []
        self._deleted_author_ids: list[UUID] = []
        self._has_work = asyncio.Event()
        # Both are compared with `Message.updated_at`, which uses the system clock.
        self._delivered_until = datetime.now(UTC)
        self._replay_start: datetime | None = None

    def subscribe(self, listener: NotificationListener) -> None:
        listener.add_handler(MESSAGE_CREATED_CHANNEL, self.enqueue_new_message)
        listener.add_handler(THREAD_CREATED_CHANNEL, self._enqueue_thread)
        listener.add_handler(CONTENT_STATE_CHANNEL, self._enqueue_state_change)
        listener.add_handler(AUTHOR_DELETED_CHANNEL, self._enqueue_deleted_author)
        listener.add_reconnect_handler(self._request_replay)

    async def deliver_forever(self) -> None:
        while True:
            await self._has_work.wait()
            self._has_work.clear()
            start_time = time.monotonic()
            try:
                await self._deliver_pending()
            except Exception:
                logger.exception("Chat delivery failed, and will be retried")
                self._has_work.set()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            # Emits share the event loop with requests, which get their turn after a long one.
            await asyncio.sleep(min(time.monotonic() - start_time, MAX_BATCH_PAUSE_SECONDS))

    async def enqueue_new_message(self, message_id: str) -> None:
        self._new_message_ids.append(UUID(message_id))
        self._has_work.set()

    async def _enqueue_state_change(self, payload: str) -> None:
        target = Target.model_validate_json(payload)
        if target.target_type is TargetType.MESSAGE:
            self._changed_message_ids.append(target.target_id)
            self._has_work.set()
        elif target.target_type is TargetType.THREAD:
            await self._enqueue_thread(str(target.target_id))

    async def _enqueue_thread(self, thread_id: str) -> None:
        self._thread_ids.append(UUID(thread_id))
        self._has_work.set()

    async def _enqueue_deleted_author(self, user_id: str) -> None:
        self._deleted_author_ids.append(UUID(user_id))
        self._has_work.set()

    async def _request_replay(self) -> None:
        self._replay_start = self._replay_start or self._delivered_until - REPLAY_OVERLAP
        self._has_work.set()

    async def _deliver_pending(self) -> None:
        """Emit one batch of each queue. Its ids leave the queue only when that has succeeded."""
        if self._replay_start:
            await self._enqueue_missed_changes(self._replay_start)
            self._replay_start = None
        broadcaster = self._broadcaster
        # Threads come first, so that a hidden thread has lost its members before its next message.
        await self._deliver_threads()
        await self._deliver_messages(self._new_message_ids, broadcaster.emit_new_messages)
        await self._deliver_messages(self._changed_message_ids, broadcaster.emit_message_states)
        if self._deleted_author_ids:
            author_ids, self._deleted_author_ids = self._deleted_author_ids, []
            await broadcaster.emit_deleted_authors(author_ids)
        if self._thread_ids or self._new_message_ids or self._changed_message_ids:
            self._has_work.set()

    async def _deliver_threads(self) -> None:
        thread_ids = self._thread_ids[:MAX_BATCH_SIZE]
        if not thread_ids:
            return
        now = self._runtime.clock.now()
        async with self._runtime.database.begin() as session:
            batch = await load_thread_batch(session, thread_ids=thread_ids, now=now)
        await self._broadcaster.emit_thread_states(batch)
        del self._thread_ids[: len(thread_ids)]

    async def _deliver_messages(
        self, queued_ids: list[UUID], emit_batch: Callable[[MessageBatch], Awaitable[None]]
    ) -> None:
        message_ids = queued_ids[:MAX_BATCH_SIZE]
        if not message_ids:
            return
        now = self._runtime.clock.now()
        async with self._runtime.database.begin() as session:
            batch = await load_message_batch(session, message_ids=message_ids, now=now)
        await emit_batch(batch)
        del queued_ids[: len(message_ids)]
        for message in batch.messages:
            self._delivered_until = max(self._delivered_until, message.updated_at)

    async def _enqueue_missed_changes(self, start_time: datetime) -> None:
        """Queue the messages changed since `start_time`, and all threads of the joined games."""
        room_ids, game_ids = self._members.get_room_ids(), self._members.get_game_ids()
        async with self._runtime.database.begin() as session:
            self._changed_message_ids += await session.exec(
                select(Message.id)
                .where(Message.updated_at >= start_time, col(Message.room_id).in_(room_ids))
                .order_by(col(Message.updated_at))
            )
            self._thread_ids += await session.exec(
                select(Thread.id).where(col(Thread.game_id).in_(game_ids))
            )
