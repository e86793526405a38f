import pytest

from tests.support.users import create_user


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
def client(user, create_client):
    return create_client(user)
