"""The list of open and upcoming game rooms."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, or_, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.messages import load_message_responses
from homestand.chat.models import Message
from homestand.chat.rooms import build_room_schedule, select_room_date
from homestand.chat.schemas import GameRoomPreview, RoomActivity, RoomStatus
from homestand.core.clock import get_taipei_date
from homestand.games.models import Game
from homestand.games.service import UPCOMING_STATUSES
from homestand.games.summaries import build_summary, load_references
from homestand.moderation.visibility import build_visibility_condition

MAX_FUTURE_GAMES = 6
# Bounds the rows that one preview reads, however busy the room is.
MAX_MESSAGE_COUNT = 100
NO_ACTIVITY = RoomActivity(message_count=0, last_message=None)


async def list_game_rooms(
    session: AsyncSession, *, viewer_id: UUID, now: datetime
) -> list[GameRoomPreview]:
    """Return the rooms in the order of their opening."""
    games = await _load_listed_games(session, now)
    references = await load_references(session, games=games)
    activities = await _load_activities(session, games=games, viewer_id=viewer_id, now=now)
    previews = [
        GameRoomPreview(
            game=build_summary(game, select_room_date(game, now=now), references),
            schedule=build_room_schedule(game, now=now),
            activity=activities.get(game.id, NO_ACTIVITY),
        )
        for game in games
    ]
    return sorted(previews, key=lambda preview: (preview.schedule.opens_at, preview.game.number))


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


async def _load_activities(
    session: AsyncSession, *, games: list[Game], viewer_id: UUID, now: datetime
) -> dict[str, RoomActivity]:
    """A room without a message that the viewer may see is absent from the result."""
    recent = (
        select(Message)
        .where(Message.room_id == Game.id, build_visibility_condition(Message, viewer_id=viewer_id))
        .order_by(col(Message.created_at).desc(), col(Message.id).desc())
        .limit(MAX_MESSAGE_COUNT)
        .lateral()
    )
    # DISTINCT ON keeps each room's newest row, after the window function has counted them all.
    statement = (
        select(aliased(Message, recent), func.count().over(partition_by=recent.c.room_id))
        .select_from(Game)
        .join(recent, true())
        .where(col(Game.id).in_([game.id for game in games]))
        .distinct(recent.c.room_id)
        .order_by(recent.c.room_id, recent.c.created_at.desc(), recent.c.id.desc())
    )
    rows = (await session.exec(statement)).all()
    last_messages = [message for message, _ in rows]
    responses = await load_message_responses(session, messages=last_messages, now=now)
    return {
        message.room_id: RoomActivity(message_count=count, last_message=responses[message.id])
        for message, count in rows
    }
