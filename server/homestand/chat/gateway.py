"""Chat's Socket.IO events and background tasks in one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from homestand.chat.broadcast import Broadcaster
from homestand.chat.closing import ClosingMonitor
from homestand.chat.delivery import DeliveryQueue
from homestand.chat.members import RoomMembers
from homestand.chat.messages import send_message
from homestand.chat.rooms import get_room_game
from homestand.chat.schemas import NewMessage, RoomReference, SendReceipt
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.notifications import NotificationListener
from homestand.core.runtime import Runtime
from homestand.core.sockets import SocketConnection, SocketServer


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
        self.closing_monitor = ClosingMonitor(runtime, socket_server, self.members)

        self.delivery_queue.subscribe(listener)
        socket_server.add_handler("room:join", RoomReference, self._join_room)
        socket_server.add_handler("room:leave", RoomReference, self._leave_room)
        socket_server.add_handler("message:send", NewMessage, self._send_message)
        socket_server.add_disconnect_handler(self.members.remove_socket)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self.delivery_queue.deliver_forever()),
            asyncio.create_task(self.closing_monitor.check_forever()),
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def _join_room(self, connection: SocketConnection, room: RoomReference) -> None:
        """A room that is not open can be joined too, so its members receive its first message."""
        async with self._runtime.database.begin() as session:
            game = await get_room_game(
                session, room_id=room.room_id, viewer_id=connection.claims.subject
            )
        # A socket that disconnected during the query would never be removed.
        if connection.socket_id not in self._socket_server.connections:
            return
        self.members.add_member(room.room_id, connection, game_id=game.id if game else None)
        if game:
            self.closing_monitor.add_room(room.room_id, game)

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
