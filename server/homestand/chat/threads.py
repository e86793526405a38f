from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import String, cast, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.chat.channels import THREAD_CREATED_CHANNEL
from homestand.chat.models import Message, Thread
from homestand.chat.rooms import require_open_room
from homestand.chat.schemas import NewThread, ThreadResponse
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import send_notification
from homestand.games.service import get_game
from homestand.moderation.authors import Author, build_author, load_authors
from homestand.moderation.content import classify_text
from homestand.moderation.visibility import build_visibility_condition
from homestand.moderation.write_guard import authorize_community_write

MAX_THREADS_PER_USER_AND_GAME = 3
MAX_LISTED_THREADS = 50


async def list_threads(
    session: AsyncSession, *, game_id: str, viewer_id: UUID, now: datetime
) -> list[ThreadResponse]:
    """Return the most recently active threads, in the order of their creation."""
    await get_game(session, game_id=game_id)
    last_message_time = (
        select(func.max(Message.created_at))
        .where(Message.room_id == cast(Thread.id, String))
        .scalar_subquery()
    )
    statement = (
        select(Thread)
        .where(Thread.game_id == game_id, build_visibility_condition(Thread, viewer_id=viewer_id))
        .order_by(func.coalesce(last_message_time, Thread.created_at).desc())
        .limit(MAX_LISTED_THREADS)
    )
    threads = sorted(await session.exec(statement), key=lambda row: (row.created_at, row.id))
    return await load_thread_responses(session, threads=threads, now=now)


async def load_thread_responses(
    session: AsyncSession, *, threads: Sequence[Thread], now: datetime
) -> list[ThreadResponse]:
    authors = await load_authors(session, user_ids={row.user_id for row in threads}, now=now)
    return [_build_response(thread, authors.get(thread.user_id)) for thread in threads]


async def create_thread(
    session: AsyncSession, *, user: User, game_id: str, draft: NewThread, now: datetime
) -> ThreadResponse:
    """A repeated `draft.id` returns the thread that the first request created."""
    await authorize_community_write(session, user=user, now=now)
    thread = await session.get(Thread, draft.id)
    if thread is None:
        require_open_room(await get_game(session, game_id=game_id), now=now)
        await _enforce_thread_limit(session, user=user, game_id=game_id)
        title = " ".join(draft.title.split())
        thread = Thread(
            id=draft.id,
            user_id=user.id,
            game_id=game_id,
            title=title,
            state=classify_text(title),
            created_at=now,
        )
        session.add(thread)
        await send_notification(session, channel=THREAD_CREATED_CHANNEL, payload=str(thread.id))
    elif (thread.user_id, thread.game_id) != (user.id, game_id):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={draft.id} is in use", field="body.id")
    return _build_response(thread, build_author(user, now=now))


async def _enforce_thread_limit(session: AsyncSession, *, user: User, game_id: str) -> None:
    statement = select(func.count()).where(Thread.user_id == user.id, Thread.game_id == game_id)
    thread_count = (await session.exec(statement)).one()
    if thread_count >= MAX_THREADS_PER_USER_AND_GAME:
        raise ApiError(
            ErrorCode.THREAD_LIMIT_REACHED,
            f"user_id={user.id} has thread_count={thread_count} under game_id={game_id}",
            limit=MAX_THREADS_PER_USER_AND_GAME,
        )


def _build_response(thread: Thread, author: Author | None) -> ThreadResponse:
    title = thread.title if author else None
    return ThreadResponse(id=thread.id, author=author, title=title, state=thread.state)
