import pytest
import socketio

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.schemas import Schema
from homestand.core.sockets import EMIT_CHUNK_SIZE
from tests.support.sockets import RecordingSocket


class Number(Schema):
    value: float


async def invert_number(_connection, number):
    if number.value < 0:
        raise ApiError(ErrorCode.NOT_FOUND, "value is negative")
    return Number(value=1 / number.value)


@pytest.fixture
async def socket(app, connect_socket):
    app.state.socket_server.add_handler("number:invert", Number, invert_number)
    return await connect_socket(None)


async def test_connection_with_invalid_token_is_refused(server_url):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await RecordingSocket().connect(server_url, token="invalid")


async def test_acknowledgement_holds_the_result(socket):
    assert await socket.emit_event("number:invert", {"value": 4}) == {"data": {"value": 0.25}}


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [("text", "invalid_request"), (-1, "not_found"), (0, "internal_error")],
)
async def test_acknowledgement_holds_the_error_code(socket, value, expected_code):
    acknowledgement = await socket.emit_event("number:invert", {"value": value})

    assert acknowledgement["error"]["code"] == expected_code


async def test_event_reaches_the_sockets_of_every_chunk(app, connect_socket):
    sockets = [await connect_socket(None) for _ in range(EMIT_CHUNK_SIZE + 1)]

    await app.state.socket_server.emit_event("number:new", Number(value=1))

    payloads = [await socket.receive_event("number:new") for socket in sockets]
    assert payloads == [{"value": 1}] * len(sockets)
