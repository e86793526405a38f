from datetime import timedelta

import pytest

from tests.support.clock import DEFAULT_TIME
from tests.support.games import create_game
from tests.support.users import create_user


@pytest.fixture(autouse=True)
async def game(database):
    return await create_game(database)


@pytest.fixture
async def pro_client(database, create_client):
    """A fan whose Pro lapses after one day."""
    return create_client(await create_user(database, pro_until=DEFAULT_TIME + timedelta(days=1)))
