import pytest

from homestand.moderation.content import ContentState
from tests.support.moderation import post_report
from tests.support.swap import HELD_TEXT, create_listing
from tests.support.users import create_user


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
