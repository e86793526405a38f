"""Chat's Socket.IO events and background tasks in one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlmodel import col, select

from homestand.chat.broadcast import Broadcaster
from homestand.chat.delivery import DeliveryQueue
from homestand.chat.members import RoomMembers
from homestand.chat.messages import send_message
from homestand.chat.rooms import build_room_schedule, get_room_game
from homestand.chat.schemas import NewMessage, RoomReference, RoomStatus, SendReceipt
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import NotificationListener
from homestand.core.runtime import Runtime
from homestand.core.sockets import SocketConnection, SocketServer
from homestand.games.models import Game

logger = logging.getLogger(__name__)

ROOM_CLOSED_EVENT = "room:closed"
CLOSING_CHECK_INTERVAL_SECONDS = 10


class ChatGateway:
    def __init__(
        self, runtime: Runtime, socket_server: SocketServer, listener: NotificationListener
    ) -> None:
        self._runtime = runtime
        self._socket_server = socket_server
        self.members = RoomMembers()
        self.delivery_queue = DeliveryQueue(
            runtime, self.members, Broadcaster(socket_server, self.members)
        )
        # Maps each joined room that has yet to close to its game's id.
        self._game_ids_by_room: dict[str, str] = {}

        self.delivery_queue.subscribe(listener)
        socket_server.add_handler("room:join", RoomReference, self._join_room)
        socket_server.add_handler("room:leave", RoomReference, self._leave_room)
        socket_server.add_handler("message:send", NewMessage, self._send_message)
        socket_server.add_disconnect_handler(self.members.remove_socket)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self.delivery_queue.deliver_forever()),
            asyncio.create_task(self._announce_closed_rooms_forever()),
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def announce_closed_rooms(self) -> None:
        """Emit `room:closed` to the joined rooms that have closed since the previous call."""
        for room_id in self._game_ids_by_room.keys() - self.members.get_room_ids():
            del self._game_ids_by_room[room_id]
        if not self._game_ids_by_room:
            return
        closed_game_ids = await self._load_closed_game_ids(set(self._game_ids_by_room.values()))
        for room_id, game_id in list(self._game_ids_by_room.items()):
            if game_id in closed_game_ids:
                del self._game_ids_by_room[room_id]
                socket_ids = list(self.members.get_viewer_ids(room_id))
                event = RoomReference(room_id=room_id)
                await self._socket_server.emit_to_sockets(socket_ids, ROOM_CLOSED_EVENT, event)

    async def _join_room(self, connection: SocketConnection, room: RoomReference) -> None:
        """A room that is not open can be joined too, so its members receive its first message."""
        async with self._runtime.database.begin() as session:
            game = await get_room_game(
                session, room_id=room.room_id, viewer_id=connection.claims.subject
            )
        # A socket that disconnected during the query would never be removed.
        if connection.socket_id not in self._socket_server.connections:
            return
        self.members.add_member(room.room_id, connection)
        if game and not self._is_room_closed(game):
            self._game_ids_by_room[room.room_id] = game.id

    async def _leave_room(self, connection: SocketConnection, room: RoomReference) -> None:
        self.members.remove_member(room.room_id, connection.socket_id)

    async def _send_message(self, connection: SocketConnection, draft: NewMessage) -> SendReceipt:
        claims, now = connection.claims, self._runtime.clock.now()
        if claims.is_guest:
            raise ApiError(ErrorCode.SIGN_IN_REQUIRED, "message:send does not accept a guest token")
        # A connection can outlive its token, and with it the user's sign-out.
        if claims.expires_at <= now:
            raise ApiError(ErrorCode.INVALID_TOKEN, "the connection's access token expired")
        async with self._runtime.database.begin() as session:
            return await send_message(session, user_id=claims.subject, draft=draft, now=now)

    async def _announce_closed_rooms_forever(self) -> None:
        while True:
            await asyncio.sleep(CLOSING_CHECK_INTERVAL_SECONDS)
            try:
                await self.announce_closed_rooms()
            except Exception:
                logger.exception("Check for closed rooms failed")

    async def _load_closed_game_ids(self, game_ids: set[str]) -> set[str]:
        async with self._runtime.database.begin() as session:
            games = await session.exec(select(Game).where(col(Game.id).in_(game_ids)))
            return {game.id for game in games if self._is_room_closed(game)}

    def _is_room_closed(self, game: Game) -> bool:
        return build_room_schedule(game, now=self._runtime.clock.now()).status is RoomStatus.CLOSED
