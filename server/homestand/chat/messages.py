from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.service import get_account
from homestand.chat.channels import MESSAGE_CREATED_CHANNEL
from homestand.chat.models import Message
from homestand.chat.quota import consume_quota, load_quota
from homestand.chat.rooms import get_room_game, require_open_room
from homestand.chat.schemas import MessageResponse, NewMessage, SendReceipt
from homestand.core.database import FOR_NO_KEY_UPDATE
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import send_notification
from homestand.core.pagination import encode_cursor, load_page
from homestand.core.schemas import Page
from homestand.moderation.authors import Author, build_author, load_authors
from homestand.moderation.content import classify_text
from homestand.moderation.visibility import build_visibility_condition
from homestand.moderation.write_guard import authorize_community_write

HISTORY_PAGE_SIZE = 50


async def list_messages(
    session: AsyncSession, *, room_id: str, viewer_id: UUID, cursor: str | None, now: datetime
) -> Page[MessageResponse]:
    await get_room_game(session, room_id=room_id, viewer_id=viewer_id)
    statement = select(Message).where(
        Message.room_id == room_id, build_visibility_condition(Message, viewer_id=viewer_id)
    )
    messages, next_cursor = await load_page(
        session, statement, cursor=cursor, page_size=HISTORY_PAGE_SIZE
    )
    responses = await load_message_responses(session, messages=messages, now=now)
    return Page(items=list(responses.values()), next_cursor=next_cursor)


async def load_message_responses(
    session: AsyncSession, *, messages: Sequence[Message], now: datetime
) -> dict[UUID, MessageResponse]:
    """Return the responses by message id, in the order of `messages`."""
    authors = await load_authors(session, user_ids={row.user_id for row in messages}, now=now)
    return {row.id: build_message_response(row, authors.get(row.user_id)) for row in messages}


async def send_message(
    session: AsyncSession, *, user_id: UUID, draft: NewMessage, now: datetime
) -> SendReceipt:
    """A repeated `draft.id` returns the stored message, and counts toward no limit."""
    # The lock orders this send with its own retries, a suspension and the account's deletion.
    user = await get_account(session, user_id=user_id, lock=FOR_NO_KEY_UPDATE)

    message = await session.get(Message, draft.id)
    if message is None:
        await authorize_community_write(session, user=user, now=now)
        if game := await get_room_game(session, room_id=draft.room_id, viewer_id=user.id):
            require_open_room(game, now=now)
        quota = await consume_quota(session, user=user, now=now)
        message = Message(
            **draft.model_dump(), user_id=user.id, state=classify_text(draft.text), created_at=now
        )
        session.add(message)
        await send_notification(session, channel=MESSAGE_CREATED_CHANNEL, payload=str(message.id))
    elif (message.user_id, message.room_id) == (user.id, draft.room_id):
        quota = await load_quota(session, user=user, now=now)
    else:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={draft.id} is in use", field="id")
    response = build_message_response(message, build_author(user, now=now))
    return SendReceipt(message=response, quota=quota)


def build_message_response(message: Message, author: Author | None) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        author=author,
        # The account can be deleted between the query for the message and that for its author.
        text=message.text if author else None,
        state=message.state,
        created_at=message.created_at,
        cursor=encode_cursor(message.created_at, message.id),
    )
