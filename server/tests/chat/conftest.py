import pytest

from dev.http_server import serve_in_background
from homestand.chat.models import LOUNGE_ROOM_ID
from homestand.main import create_app
from tests.support.users import create_user


@pytest.fixture
async def author(database):
    return await create_user(database, display_name="府城路人")


@pytest.fixture
async def reader(database):
    return await create_user(database)


@pytest.fixture
def join_room(connect_socket):
    """Returns a function that connects a socket for a user or a guest, and joins a room."""

    async def join(user, room_id=LOUNGE_ROOM_ID, **connection_options):
        socket = await connect_socket(user, **connection_options)
        assert await socket.emit_event("room:join", {"room_id": str(room_id)}) == {"data": None}
        return socket

    return join


@pytest.fixture
async def author_socket(join_room, author):
    return await join_room(author)


@pytest.fixture
async def reader_socket(join_room, reader):
    return await join_room(reader)


@pytest.fixture
async def second_server_url(settings, adapters):
    """Another API instance, which shares only the database."""
    async with serve_in_background(create_app(settings, adapters)) as url:
        yield url
