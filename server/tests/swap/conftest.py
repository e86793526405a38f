import pytest

from tests.support.users import DISTANT_FUTURE, create_user


@pytest.fixture
async def other_user(database):
    return await create_user(database, pro_until=DISTANT_FUTURE)


@pytest.fixture
def client(create_client, author):
    return create_client(author)


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)
