import asyncio

import pytest

from homestand.account_deletion import delete_account
from homestand.accounts.models import User
from tests.support.users import create_user
from tests.support.waiting import wait_for_blocked_session


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("PATCH", "/me", {"language": "en"}, 401),
        ("POST", "/diary/changes", {"entries": [], "deleted_entry_ids": []}, 401),
        ("DELETE", "/me", None, 204),
    ],
)
async def test_write_during_the_deletion_of_its_account_is_no_server_error(
    database, create_client, settings, clock, method, path, body, expected_status
):
    user = await create_user(database)

    async with database.begin() as session:
        stored_user = await session.get_one(User, user.id)
        await delete_account(
            session, user=stored_user, secret_key=settings.secret_key, now=clock.now()
        )
        request = asyncio.create_task(create_client(user).request(method, path, json=body))
        await wait_for_blocked_session(database)

    assert (await request).status_code == expected_status
