"""Emits batches of messages and threads to the sockets of one API process.

A batch costs three queries, and one serialization for each distinct list of visible rows.
Neither depends on the number of sockets.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import product
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.members import RoomMembers
from homestand.chat.messages import load_message_responses
from homestand.chat.models import Message, Thread
from homestand.chat.schemas import (
    MessageResponse,
    MessageStateEvent,
    NewMessagesEvent,
    ThreadResponse,
    ThreadStateEvent,
)
from homestand.chat.threads import load_thread_responses
from homestand.core.sockets import SocketServer
from homestand.moderation.content import ModeratedContent
from homestand.moderation.visibility import is_visible_to, load_blocker_ids

NEW_MESSAGES_EVENT = "message:new"
MESSAGE_STATE_EVENT = "message:state"
THREAD_STATE_EVENT = "thread:state"


@dataclass(frozen=True)
class MessageBatch:
    messages: Sequence[Message]
    responses: dict[UUID, MessageResponse]
    blocker_ids: Mapping[UUID | None, set[UUID]]


@dataclass(frozen=True)
class ThreadBatch:
    threads: Sequence[Thread]
    responses: dict[UUID, ThreadResponse]
    blocker_ids: Mapping[UUID | None, set[UUID]]


@dataclass(frozen=True)
class RecipientGroup:
    """The sockets of one room that may see the same messages of a batch."""

    room_id: str
    socket_ids: list[str]
    visible_messages: list[MessageResponse]
    invisible_ids: list[UUID]


async def load_message_batch(
    session: AsyncSession, *, message_ids: Sequence[UUID], now: datetime
) -> MessageBatch:
    statement = select(Message).where(col(Message.id).in_(message_ids))
    messages = (await session.exec(statement.order_by(col(Message.created_at)))).all()
    return MessageBatch(
        messages=messages,
        responses=await load_message_responses(session, messages=messages, now=now),
        blocker_ids=await load_blocker_ids(session, author_ids={row.user_id for row in messages}),
    )


async def load_thread_batch(
    session: AsyncSession, *, thread_ids: Sequence[UUID], now: datetime
) -> ThreadBatch:
    statement = select(Thread).where(col(Thread.id).in_(thread_ids))
    threads = (await session.exec(statement.order_by(col(Thread.created_at)))).all()
    responses = await load_thread_responses(session, threads=threads, now=now)
    return ThreadBatch(
        threads=threads,
        responses={response.id: response for response in responses},
        blocker_ids=await load_blocker_ids(session, author_ids={row.user_id for row in threads}),
    )


class Broadcaster:
    def __init__(self, socket_server: SocketServer, members: RoomMembers) -> None:
        self._socket_server = socket_server
        self._members = members

    async def emit_new_messages(self, batch: MessageBatch) -> None:
        for group in self._group_recipients(batch):
            if group.visible_messages:
                event = NewMessagesEvent(room_id=group.room_id, messages=group.visible_messages)
                await self._socket_server.emit_to_sockets(
                    group.socket_ids, NEW_MESSAGES_EVENT, event
                )

    async def emit_message_states(self, batch: MessageBatch) -> None:
        for group in self._group_recipients(batch):
            event = MessageStateEvent(
                room_id=group.room_id,
                messages=group.visible_messages,
                removed_ids=group.invisible_ids,
                deleted_author_ids=[],
            )
            await self._socket_server.emit_to_sockets(group.socket_ids, MESSAGE_STATE_EVENT, event)

    async def emit_thread_states(self, batch: ThreadBatch) -> None:
        """Also remove each socket from the threads that its viewer may no longer see."""
        for game_id in {row.game_id for row in batch.threads}:
            threads = [row for row in batch.threads if row.game_id == game_id]
            viewer_ids = self._members.get_game_viewer_ids(game_id)
            partitions = _partition_sockets(viewer_ids, threads, batch.blocker_ids)
            for invisible_ids, socket_ids in partitions.items():
                for room_id, socket_id in product(map(str, invisible_ids), socket_ids):
                    self._members.remove_member(room_id, socket_id)
                event = ThreadStateEvent(
                    game_id=game_id,
                    threads=[
                        batch.responses[row.id] for row in threads if row.id not in invisible_ids
                    ],
                    removed_ids=list(invisible_ids),
                )
                await self._socket_server.emit_to_sockets(socket_ids, THREAD_STATE_EVENT, event)

    async def emit_deleted_authors(self, author_ids: list[UUID]) -> None:
        """Name the authors and not their messages, of which there can be thousands."""
        for room_id in self._members.get_room_ids():
            event = MessageStateEvent(
                room_id=room_id, messages=[], removed_ids=[], deleted_author_ids=author_ids
            )
            socket_ids = list(self._members.get_viewer_ids(room_id))
            await self._socket_server.emit_to_sockets(socket_ids, MESSAGE_STATE_EVENT, event)

    def _group_recipients(self, batch: MessageBatch) -> list[RecipientGroup]:
        messages_by_room = defaultdict(list)
        for message in batch.messages:
            messages_by_room[message.room_id].append(message)
        groups = []
        for room_id, messages in messages_by_room.items():
            viewer_ids = self._members.get_viewer_ids(room_id)
            partitions = _partition_sockets(viewer_ids, messages, batch.blocker_ids)
            groups += [
                RecipientGroup(
                    room_id=room_id,
                    socket_ids=socket_ids,
                    visible_messages=[
                        batch.responses[row.id] for row in messages if row.id not in invisible_ids
                    ],
                    invisible_ids=list(invisible_ids),
                )
                for invisible_ids, socket_ids in partitions.items()
            ]
        return groups


def _partition_sockets(
    viewer_ids: Mapping[str, UUID],
    rows: Sequence[ModeratedContent],
    blocker_ids: Mapping[UUID | None, set[UUID]],
) -> dict[frozenset[UUID], list[str]]:
    """Group the socket ids of `viewer_ids` by the ids of the `rows` that they may not see."""
    author_ids = {row.user_id for row in rows}
    involved_user_ids = author_ids.union(*(blocker_ids[author_id] for author_id in author_ids))
    invisible_ids_by_viewer: dict[UUID | None, frozenset[UUID]] = {}
    partitions = defaultdict(list)
    for socket_id, viewer_id in viewer_ids.items():
        # All viewers who are neither an author nor a blocker of one share a single evaluation.
        cache_key = viewer_id if viewer_id in involved_user_ids else None
        if cache_key not in invisible_ids_by_viewer:
            invisible_ids_by_viewer[cache_key] = frozenset(
                row.id
                for row in rows
                if not is_visible_to(row, viewer_id=viewer_id, blocker_ids=blocker_ids[row.user_id])
            )
        partitions[invisible_ids_by_viewer[cache_key]].append(socket_id)
    return partitions
