"""Requests about content whose author's account is being deleted."""

import asyncio

import pytest

from homestand.account_deletion import delete_account
from homestand.accounts.models import User
from tests.support.moderation import fetch_queue, post_decision, post_report
from tests.support.waiting import wait_for_blocked_session


@pytest.fixture
def send_during_deletion(database, author, settings, clock):
    """Returns a function that sends a request between the deletion's lock and its cascade."""

    async def send_request(request):
        async with database.begin() as session:
            user = await session.get_one(User, author.id, with_for_update=True)
            task = asyncio.create_task(request)
            await wait_for_blocked_session(database)
            await delete_account(
                session, user=user, secret_key=settings.secret_key, now=clock.now()
            )
        return await task

    return send_request


async def test_report_is_refused(listing, client, send_during_deletion):
    response = await send_during_deletion(post_report(client, listing))

    assert response.json()["code"] == "not_found"


async def test_decision_is_refused(listing, add_reports, moderator_client, send_during_deletion):
    await add_reports(listing)
    [item] = await fetch_queue(moderator_client)

    response = await send_during_deletion(post_decision(moderator_client, item, "suspend"))

    assert response.json()["code"] == "review_outdated"
