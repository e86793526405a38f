"""The rooms that the sockets of one API process have joined."""

from uuid import UUID

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.sockets import SocketConnection

MAX_ROOMS_PER_SOCKET = 5


class RoomMembers:
    def __init__(self) -> None:
        # Maps a room id to the viewer id of each socket id. A room with no member has no entry.
        self._viewer_ids_by_room: dict[str, dict[str, UUID]] = {}
        self._room_ids_by_socket: dict[str, set[str]] = {}
        # Has the same keys as `_viewer_ids_by_room`. The lounge's game id is None.
        self._game_id_by_room: dict[str, str | None] = {}

    def get_room_ids(self) -> set[str]:
        return set(self._viewer_ids_by_room)

    def get_viewer_ids(self, room_id: str) -> dict[str, UUID]:
        """Map the id of each socket in the room to its token's subject."""
        return self._viewer_ids_by_room.get(room_id, {})

    def get_game_ids(self) -> set[str]:
        return {game_id for game_id in self._game_id_by_room.values() if game_id}

    def get_game_viewer_ids(self, game_id: str) -> dict[str, UUID]:
        """Merge `get_viewer_ids` of the game's room and of its threads."""
        viewer_ids: dict[str, UUID] = {}
        for room_id, room_game_id in self._game_id_by_room.items():
            if room_game_id == game_id:
                viewer_ids |= self.get_viewer_ids(room_id)
        return viewer_ids

    def add_member(
        self, room_id: str, connection: SocketConnection, *, game_id: str | None
    ) -> None:
        room_ids = self._room_ids_by_socket.setdefault(connection.socket_id, set())
        if len(room_ids | {room_id}) > MAX_ROOMS_PER_SOCKET:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"a socket can join at most {MAX_ROOMS_PER_SOCKET} rooms"
            )
        room_ids.add(room_id)
        self._game_id_by_room[room_id] = game_id
        viewer_ids = self._viewer_ids_by_room.setdefault(room_id, {})
        viewer_ids[connection.socket_id] = connection.claims.subject

    def remove_member(self, room_id: str, socket_id: str) -> None:
        viewer_ids = self.get_viewer_ids(room_id)
        if socket_id not in viewer_ids:
            return
        self._room_ids_by_socket[socket_id].remove(room_id)
        del viewer_ids[socket_id]
        if not viewer_ids:
            del self._viewer_ids_by_room[room_id]
            del self._game_id_by_room[room_id]

    def remove_socket(self, socket_id: str) -> None:
        for room_id in list(self._room_ids_by_socket.get(socket_id, ())):
            self.remove_member(room_id, socket_id)
        self._room_ids_by_socket.pop(socket_id, None)
