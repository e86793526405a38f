import pytest

from homestand.accounts.models import Role
from homestand.moderation.content import ContentState
from tests.support.moderation import post_report
from tests.support.swap import HELD_TEXT, create_listing
from tests.support.users import DISTANT_FUTURE, create_user


@pytest.fixture
async def author(database):
    return await create_user(database, display_name="府城路人", pro_until=DISTANT_FUTURE)


@pytest.fixture
def author_client(create_client, author):
    return create_client(author)


@pytest.fixture
async def fan_client(database, create_client):
    return create_client(await create_user(database))


@pytest.fixture
async def moderator(database):
    return await create_user(database, role=Role.MODERATOR)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
async def listing(database, author):
    return await create_listing(database, author)


@pytest.fixture
async def held_listing(database, author):
    return await create_listing(database, author, description=HELD_TEXT, state=ContentState.HELD)


@pytest.fixture
def add_reports(database, create_client):
    """Returns a function that reports a row as `count` new users."""

    async def add(row, count=1, reason="spam"):
        for _ in range(count):
            client = create_client(await create_user(database))
            (await post_report(client, row, reason)).raise_for_status()

    return add
