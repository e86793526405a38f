"""Which rooms exist, and when they accept messages."""

import re
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.chat.models import LOUNGE_ROOM_ID, Thread
from homestand.chat.schemas import RoomSchedule, RoomStatus
from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import Game, GameDate
from homestand.games.service import get_game
from homestand.moderation.visibility import build_visibility_condition

OPENS_BEFORE_START = timedelta(hours=2)
CLOSES_AFTER_END = timedelta(hours=3)
# Only the canonical form, so that a thread has exactly one room id.
THREAD_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


async def get_room_game(session: AsyncSession, *, room_id: str, viewer_id: UUID) -> Game | None:
    """Return the room's game, or None for the lounge.

    Raise NOT_FOUND for an unknown room, and for a thread that the viewer may not see.
    """
    if room_id == LOUNGE_ROOM_ID:
        return None
    if not THREAD_ID_PATTERN.fullmatch(room_id):
        return await get_game(session, game_id=room_id)
    statement = (
        select(Game)
        .join(Thread)
        .where(Thread.id == UUID(room_id), build_visibility_condition(Thread, viewer_id=viewer_id))
    )
    game = (await session.exec(statement)).first()
    if game is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"room_id={room_id} does not exist")
    return game


def select_room_date(game: Game, *, now: datetime) -> GameDate:
    """Return the first date of `game` whose room has not closed, or else its current date."""
    for game_date in game.earlier_dates:
        if _build_date_schedule(game_date, now).status is not RoomStatus.CLOSED:
            return game_date
    return game.current_date


def build_room_schedule(game: Game, *, now: datetime) -> RoomSchedule:
    return _build_date_schedule(select_room_date(game, now=now), now)


def require_open_room(game: Game, *, now: datetime) -> None:
    schedule = build_room_schedule(game, now=now)
    if schedule.status is RoomStatus.CLOSED:
        raise ApiError(ErrorCode.ROOM_CLOSED, f"the room of game_id={game.id} has closed")
    if schedule.status is RoomStatus.UPCOMING:
        opens_at = schedule.opens_at.isoformat()
        raise ApiError(
            ErrorCode.ROOM_NOT_OPEN,
            f"the room of game_id={game.id} opens at {opens_at}",
            opens_at=opens_at,
        )


def _build_date_schedule(game_date: GameDate, now: datetime) -> RoomSchedule:
    opens_at = game_date.start_time - OPENS_BEFORE_START
    closes_at = game_date.ended_at + CLOSES_AFTER_END if game_date.ended_at else None
    # A game that is called off early enough closes before it would open.
    if closes_at and closes_at <= max(now, opens_at):
        status = RoomStatus.CLOSED
    elif now < opens_at:
        status = RoomStatus.UPCOMING
    else:
        status = RoomStatus.OPEN
    return RoomSchedule(status=status, opens_at=opens_at, closes_at=closes_at)
