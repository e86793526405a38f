"""Chat's HTTP routes. Messages are sent and delivered through `gateway.py`."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request

from homestand.accounts.dependencies import CurrentUser
from homestand.chat import messages, quota, threads
from homestand.chat.cache import ChatCache
from homestand.chat.previews import build_previews
from homestand.chat.rooms import build_room_schedule
from homestand.chat.schemas import (
    ROOM_ID_PATTERN,
    GameRoomPreview,
    MessageQuota,
    MessageResponse,
    NewThread,
    RoomSchedule,
    ThreadResponse,
    TimelinePlayResponse,
)
from homestand.core.dependencies import Claims, CurrentTime, Session
from homestand.core.pagination import CursorParameter
from homestand.core.schemas import Page
from homestand.games.router import GameIdParameter


async def get_chat_cache(request: Request) -> ChatCache:
    cache: ChatCache = request.app.state.chat_cache
    return cache


Cache = Annotated[ChatCache, Depends(get_chat_cache)]
RoomIdParameter = Annotated[str, Path(pattern=ROOM_ID_PATTERN)]

router = APIRouter(prefix="/chat", tags=["chat"])


@router.get("/rooms/{room_id}/messages")
async def list_messages(
    room_id: RoomIdParameter,
    claims: Claims,
    session: Session,
    now: CurrentTime,
    cursor: CursorParameter = None,
) -> Page[MessageResponse]:
    """Newest first. `room_id` is `lounge`, a game's id or a thread's id."""
    return await messages.list_messages(
        session, room_id=room_id, viewer_id=claims.subject, cursor=cursor, now=now
    )


@router.get("/quota")
async def get_message_quota(user: CurrentUser, session: Session, now: CurrentTime) -> MessageQuota:
    return await quota.load_quota(session, user=user, now=now)


@router.get("/games")
async def list_game_rooms(claims: Claims, cache: Cache, now: CurrentTime) -> list[GameRoomPreview]:
    return build_previews(await cache.get_game_rooms(now), viewer_id=claims.subject)


@router.get("/games/{game_id}/schedule")
async def get_room_schedule(
    game_id: GameIdParameter, _claims: Claims, cache: Cache, now: CurrentTime
) -> RoomSchedule:
    return build_room_schedule((await cache.get_game_with_plays(game_id)).game, now=now)


@router.get("/games/{game_id}/plays")
async def list_timeline_plays(
    game_id: GameIdParameter, _claims: Claims, cache: Cache
) -> list[TimelinePlayResponse]:
    return (await cache.get_game_with_plays(game_id)).plays


@router.get("/games/{game_id}/threads")
async def list_threads(
    game_id: GameIdParameter, claims: Claims, session: Session, now: CurrentTime
) -> list[ThreadResponse]:
    return await threads.list_threads(session, game_id=game_id, viewer_id=claims.subject, now=now)


@router.post("/games/{game_id}/threads")
async def create_thread(
    game_id: GameIdParameter,
    draft: NewThread,
    user: CurrentUser,
    session: Session,
    now: CurrentTime,
) -> ThreadResponse:
    return await threads.create_thread(session, user=user, game_id=game_id, draft=draft, now=now)
