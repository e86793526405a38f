from uuid import uuid4

from homestand.chat.models import LOUNGE_ROOM_ID, Message, Thread
from homestand.moderation.content import ContentState
from homestand.moderation.models import Block
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.games import GAME_ID


def build_message(user, **overrides):
    defaults = {
        "user_id": user.id,
        "room_id": LOUNGE_ROOM_ID,
        "text": "這局該換投了吧",
        "state": ContentState.VISIBLE,
        "created_at": DEFAULT_TIME,
    }
    return Message(**defaults | overrides)


async def create_message(database, user, **overrides):
    """Insert a message without a notification."""
    message = build_message(user, **overrides)
    await insert_rows(database, message)
    return message


async def create_thread(database, user, **overrides):
    defaults = {
        "user_id": user.id,
        "game_id": GAME_ID,
        "title": "牛棚調度",
        "state": ContentState.VISIBLE,
        "created_at": DEFAULT_TIME,
    }
    thread = Thread(**defaults | overrides)
    await insert_rows(database, thread)
    return thread


async def create_block(database, user, blocked_user):
    block = Block(user_id=user.id, blocked_user_id=blocked_user.id, created_at=DEFAULT_TIME)
    await insert_rows(database, block)


async def emit_message(socket, text="好球", *, room_id=LOUNGE_ROOM_ID, message_id=None):
    """Return the acknowledgement."""
    payload = {"id": str(message_id or uuid4()), "room_id": str(room_id), "text": text}
    return await socket.emit_event("message:send", payload)


async def receive_texts(socket, count=1):
    """Return the texts of `message:new` events, once at least `count` have arrived."""
    texts = []
    while len(texts) < count:
        texts += get_texts((await socket.receive_event("message:new"))["messages"])
    return texts


async def fetch_history(client, room_id=LOUNGE_ROOM_ID, **parameters):
    response = await client.get(f"/chat/rooms/{room_id}/messages", params=parameters)
    return response.raise_for_status().json()


def get_texts(messages):
    return [message["text"] for message in messages]


def get_error_code(acknowledgement):
    return acknowledgement.get("error", {}).get("code")
