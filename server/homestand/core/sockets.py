"""The Socket.IO server: authentication, validation and acknowledgements.

Each API process emits only to its own sockets; LISTEN/NOTIFY carries events between processes.
"""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TypeVar

import socketio
from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError

from homestand.core.error_handlers import EXPECTED_EXCEPTIONS, convert_exception
from homestand.core.runtime import Runtime
from homestand.core.schemas import Schema
from homestand.core.tokens import AccessClaims

logger = logging.getLogger(__name__)

MAX_FRAME_BYTES = 16 * 1024
# One emit to 5,000 sockets would block the event loop for 0.3 s. Requests run between the chunks.
EMIT_CHUNK_SIZE = 100

PayloadT = TypeVar("PayloadT", bound=Schema)


class SocketCredentials(Schema):
    token: str = Field(max_length=1000)


@dataclass(frozen=True, slots=True)
class SocketConnection:
    socket_id: str
    claims: AccessClaims


class SocketServer:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self.connections: dict[str, SocketConnection] = {}
        self._disconnect_handlers: list[Callable[[str], None]] = []
        self.io = socketio.AsyncServer(
            async_mode="asgi",
            # Long polling would need sticky sessions between API processes.
            transports=["websocket"],
            # Concurrent handlers would reorder one client's consecutive events.
            async_handlers=False,
            # Disables the origin check, which protects cookies; connections carry a token instead.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_FRAME_BYTES,
            # A binary packet spans several frames, which the server would buffer.
            allow_binary_packets=False,
        )
        self.io.on("connect", self._accept_connection)
        self.io.on("disconnect", self._remove_connection)
        self.asgi_app = socketio.ASGIApp(self.io)

    def add_handler(
        self,
        event: str,
        payload_class: type[PayloadT],
        handler: Callable[[SocketConnection, PayloadT], Awaitable[Schema | None]],
    ) -> None:
        """Handle a client's event, and acknowledge it with `{data}` or `{error}`."""

        async def handle_event(socket_id: str, data: object = None) -> dict[str, object]:
            try:
                payload = _parse_payload(payload_class, data)
                result = await handler(self.connections[socket_id], payload)
            except Exception as exception:
                if not isinstance(exception, EXPECTED_EXCEPTIONS):
                    logger.exception("Socket handler failed: event=%s", event)
                return {"error": convert_exception(exception).response.model_dump(mode="json")}
            return {"data": result.model_dump(mode="json") if result else None}

        self.io.on(event, handle_event)

    def add_disconnect_handler(self, handler: Callable[[str], None]) -> None:
        """Call `handler` with the id of each socket that disconnects."""
        self._disconnect_handlers.append(handler)

    async def emit_event(self, event: str, payload: Schema) -> None:
        """Emit to every socket of this process."""
        await self.emit_to_sockets(list(self.connections), event, payload)

    async def emit_to_sockets(self, socket_ids: list[str], event: str, payload: Schema) -> None:
        data = payload.model_dump(mode="json")
        for start in range(0, len(socket_ids), EMIT_CHUNK_SIZE):
            await self.io.emit(event, data, to=socket_ids[start : start + EMIT_CHUNK_SIZE])

    async def _accept_connection(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            credentials = _parse_payload(SocketCredentials, auth)
            claims = self._runtime.authenticate_token(credentials.token)
        except EXPECTED_EXCEPTIONS as exception:
            code = convert_exception(exception).code
            raise socketio.exceptions.ConnectionRefusedError(code.value) from exception
        self.connections[socket_id] = SocketConnection(socket_id, claims)

    async def _remove_connection(self, socket_id: str, _reason: str) -> None:
        del self.connections[socket_id]
        for handler in self._disconnect_handlers:
            handler(socket_id)


def _parse_payload(payload_class: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_class.model_validate(data)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
