"""The list of open and upcoming game rooms."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, or_, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.messages import build_message_response
from homestand.chat.models import Message
from homestand.chat.rooms import build_room_schedule, select_room_date
from homestand.chat.schemas import GameRoomPreview, RoomActivity, RoomSchedule, RoomStatus
from homestand.core.clock import get_taipei_date
from homestand.games.models import Game
from homestand.games.schemas import GameSummary
from homestand.games.service import UPCOMING_STATUSES
from homestand.games.summaries import build_summary, load_references
from homestand.moderation.authors import Author, load_authors
from homestand.moderation.visibility import is_visible_to, load_blocker_ids

MAX_FUTURE_GAMES = 6
MAX_MESSAGE_COUNT = 100
# Exceeds MAX_MESSAGE_COUNT, so that a busy room reaches it although some messages are invisible.
MAX_LOADED_MESSAGES_PER_ROOM = 150


@dataclass(frozen=True)
class GameRoom:
    """`recent_messages` is newest first, and includes held and hidden messages."""

    game: GameSummary
    schedule: RoomSchedule
    recent_messages: list[Message]


@dataclass(frozen=True)
class GameRooms:
    """The same for every viewer. `rooms` is in the order of their opening."""

    rooms: list[GameRoom]
    authors: Mapping[UUID | None, Author]
    blocker_ids: Mapping[UUID | None, set[UUID]]


async def load_game_rooms(session: AsyncSession, *, now: datetime) -> GameRooms:
    games = await _load_listed_games(session, now)
    references = await load_references(session, games=games)
    messages_by_room = await _load_recent_messages(session, games)
    author_ids = {row.user_id for messages in messages_by_room.values() for row in messages}
    rooms = [
        GameRoom(
            game=build_summary(game, select_room_date(game, now=now), references),
            schedule=build_room_schedule(game, now=now),
            recent_messages=messages_by_room[game.id],
        )
        for game in games
    ]
    return GameRooms(
        rooms=sorted(rooms, key=lambda room: (room.schedule.opens_at, room.game.number)),
        authors=await load_authors(session, user_ids=author_ids, now=now),
        blocker_ids=await load_blocker_ids(session, author_ids=author_ids),
    )


def build_previews(game_rooms: GameRooms, *, viewer_id: UUID) -> list[GameRoomPreview]:
    return [
        GameRoomPreview(
            game=room.game,
            schedule=room.schedule,
            activity=_build_activity(game_rooms, room, viewer_id),
        )
        for room in game_rooms.rooms
    ]


def _build_activity(game_rooms: GameRooms, room: GameRoom, viewer_id: UUID) -> RoomActivity:
    visible_messages = (
        row
        for row in room.recent_messages
        if is_visible_to(row, viewer_id=viewer_id, blocker_ids=game_rooms.blocker_ids[row.user_id])
    )
    messages = list(islice(visible_messages, MAX_MESSAGE_COUNT))
    if not messages:
        return RoomActivity(message_count=0, last_message=None)
    last_message = build_message_response(messages[0], game_rooms.authors.get(messages[0].user_id))
    return RoomActivity(message_count=len(messages), last_message=last_message)


async def _load_listed_games(session: AsyncSession, now: datetime) -> list[Game]:
    """Return the games whose room is open or opens for today, and the next games after today."""
    today = get_taipei_date(now)
    was_rescheduled = func.jsonb_array_length(Game.earlier_dates) > 0
    recent_games = await session.exec(
        select(Game).where(
            Game.date >= today - timedelta(days=1), or_(Game.date <= today, was_rescheduled)
        )
    )
    games = {
        game.id: game
        for game in recent_games
        if select_room_date(game, now=now).date <= today
        and build_room_schedule(game, now=now).status is not RoomStatus.CLOSED
    }
    future_games = await session.exec(
        select(Game)
        .where(Game.date > today, col(Game.status).in_(UPCOMING_STATUSES))
        .order_by(col(Game.date), col(Game.start_time), col(Game.number))
        .limit(MAX_FUTURE_GAMES)
    )
    games |= {game.id: game for game in future_games}
    return list(games.values())


async def _load_recent_messages(
    session: AsyncSession, games: list[Game]
) -> defaultdict[str, list[Message]]:
    recent = (
        select(Message)
        .where(Message.room_id == Game.id)
        .order_by(col(Message.created_at).desc(), col(Message.id).desc())
        .limit(MAX_LOADED_MESSAGES_PER_ROOM)
        .lateral()
    )
    statement = (
        select(aliased(Message, recent))
        .select_from(Game)
        .join(recent, true())
        .where(col(Game.id).in_([game.id for game in games]))
        .order_by(recent.c.created_at.desc(), recent.c.id.desc())
    )
    messages_by_room = defaultdict(list)
    for message in await session.exec(statement):
        messages_by_room[message.room_id].append(message)
    return messages_by_room
