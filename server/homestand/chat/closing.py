"""Emits `room:closed` to the sockets of one API process."""

import asyncio
import logging
from dataclasses import dataclass

from sqlmodel import col, select

from homestand.chat.members import RoomMembers
from homestand.chat.rooms import build_room_schedule
from homestand.chat.schemas import RoomReference, RoomStatus
from homestand.core.runtime import Runtime
from homestand.core.sockets import SocketServer
from homestand.games.models import Game

logger = logging.getLogger(__name__)

ROOM_CLOSED_EVENT = "room:closed"
CHECK_INTERVAL_SECONDS = 10


@dataclass
class MonitoredRoom:
    game_id: str
    was_open: bool


class ClosingMonitor:
    """Polls, because a room closes at a time and not on a write that could send a NOTIFY."""

    def __init__(self, runtime: Runtime, socket_server: SocketServer, members: RoomMembers) -> None:
        self._runtime = runtime
        self._socket_server = socket_server
        self._members = members
        self._rooms: dict[str, MonitoredRoom] = {}

    def add_room(self, room_id: str, game: Game) -> None:
        self._rooms.setdefault(room_id, MonitoredRoom(game.id, was_open=self._is_room_open(game)))

    async def check_forever(self) -> None:
        while True:
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)
            try:
                await self.announce_closed_rooms()
            except Exception:
                logger.exception("Check for closed rooms failed")

    async def announce_closed_rooms(self) -> None:
        """Emit to each room that was open at the previous call and no longer is."""
        for room_id in self._rooms.keys() - self._members.get_room_ids():
            del self._rooms[room_id]
        rooms = dict(self._rooms)
        if not rooms:
            return
        open_game_ids = await self._load_open_game_ids({room.game_id for room in rooms.values()})
        for room_id, room in rooms.items():
            is_open = room.game_id in open_game_ids
            if room.was_open and not is_open:
                socket_ids = list(self._members.get_viewer_ids(room_id))
                event = RoomReference(room_id=room_id)
                await self._socket_server.emit_to_sockets(socket_ids, ROOM_CLOSED_EVENT, event)
            room.was_open = is_open

    async def _load_open_game_ids(self, game_ids: set[str]) -> set[str]:
        async with self._runtime.database.begin() as session:
            games = await session.exec(select(Game).where(col(Game.id).in_(game_ids)))
            return {game.id for game in games if self._is_room_open(game)}

    def _is_room_open(self, game: Game) -> bool:
        return build_room_schedule(game, now=self._runtime.clock.now()).status is RoomStatus.OPEN
