import asyncio
import os
from contextlib import AsyncExitStack

import httpx
import pytest
from sqlalchemy import text
from sqlmodel import SQLModel
from typer.testing import CliRunner

from dev.app import build_dev_settings
from dev.databases import open_migrated_database
from dev.fakes.mail import FakeMailSender
from dev.fakes.storage import FakeObjectStorage
from dev.fakes.store import FakePurchaseVerifier
from dev.http_server import serve_in_background
from homestand.accounts.models import Role
from homestand.cli import cli
from homestand.main import ApiAdapters, create_app
from tests.support.clock import FakeClock
from tests.support.games import create_game
from tests.support.sockets import RecordingSocket
from tests.support.swap import create_listing
from tests.support.users import DISTANT_FUTURE, build_access_token, create_user


@pytest.fixture(scope="session")
async def migrated_database():
    # A commit need not wait for the disk, because the database is temporary.
    os.environ.setdefault("PGOPTIONS", "-c synchronous_commit=off")
    async with open_migrated_database() as database:
        yield database


@pytest.fixture
async def database(migrated_database):
    """A migrated database with no rows."""
    tables = reversed(SQLModel.metadata.sorted_tables)
    async with migrated_database.engine.begin() as connection:
        await connection.execute(text(";".join(f'DELETE FROM "{table}"' for table in tables)))
    return migrated_database


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database):
    return build_dev_settings(database.url)


@pytest.fixture
def adapters(clock, tmp_path):
    return ApiAdapters(
        clock=clock,
        mail_sender=FakeMailSender(),
        purchase_verifier=FakePurchaseVerifier(),
        storage=FakeObjectStorage(tmp_path, clock),
    )


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def anonymous_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")


@pytest.fixture
def create_client(app, settings):
    """Returns a function that creates an HTTP client for a user, or for a guest given None."""

    def create(user):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {build_access_token(user, settings)}"},
        )

    return create


@pytest.fixture
def guest_client(create_client):
    return create_client(None)


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
async def author(database):
    """A Pro user, who may post on Swap."""
    return await create_user(database, display_name="府城路人", pro_until=DISTANT_FUTURE)


@pytest.fixture
def author_client(create_client, author):
    return create_client(author)


@pytest.fixture
async def moderator(database):
    return await create_user(database, role=Role.MODERATOR)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
async def game(database):
    return await create_game(database)


@pytest.fixture
async def listing(database, author):
    return await create_listing(database, author)


@pytest.fixture
def run_command(database, monkeypatch):
    """Returns a function that runs an operator command on the test database."""
    monkeypatch.setenv("DATABASE_URL", database.url)
    # A command starts its own event loop, so it needs another thread.
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments)


@pytest.fixture
async def server_url(app):
    async with serve_in_background(app, run_lifespan=False) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url, settings):
    """Returns a function that connects a socket for a user, or for a guest given None."""
    async with AsyncExitStack() as exit_stack:

        async def connect(user, url=server_url):
            socket = RecordingSocket()
            exit_stack.push_async_callback(socket.disconnect)
            await socket.connect(url, token=build_access_token(user, settings))
            return socket

        yield connect
