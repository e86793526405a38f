import asyncio
from uuid import uuid4

import pytest

from homestand.moderation.content import ContentState
from homestand.swap.models import ListingStatus
from tests.support.swap import (
    HELD_TEXT,
    LISTINGS_PATH,
    create_comment,
    create_listing,
    fetch_comments,
    fetch_listings,
    post_comment,
)
from tests.support.users import DISTANT_FUTURE, create_user
from tests.support.waiting import wait_for_blocked_session


async def test_guest_reads_comments_newest_first(listing, other_client, guest_client, clock):
    await post_comment(other_client, listing.id, text="還在嗎")
    clock.advance(minutes=1)
    await post_comment(other_client, listing.id, text="我有球帽")

    comments = await fetch_comments(guest_client, listing.id)

    assert [comment["text"] for comment in comments] == ["我有球帽", "還在嗎"]


@pytest.mark.parametrize(
    ("user_fields", "expected_code"),
    [
        ({}, "pro_required"),
        ({"pro_until": DISTANT_FUTURE, "rules_accepted_at": None}, "rules_not_accepted"),
        ({"pro_until": DISTANT_FUTURE, "suspended_until": DISTANT_FUTURE}, "suspended"),
    ],
)
async def test_ineligible_user_cannot_comment(
    database, listing, create_client, user_fields, expected_code
):
    client = create_client(await create_user(database, **user_fields))

    assert (await post_comment(client, listing.id)).json()["code"] == expected_code


async def test_comment_with_a_price_is_refused(listing, other_client):
    response = await post_comment(other_client, listing.id, text="500元賣我")

    assert response.json()["code"] == "swap_rule_violation"


async def test_abusive_comment_is_visible_only_to_its_author(listing, client, other_client):
    await post_comment(other_client, listing.id, text=HELD_TEXT)

    assert [comment["state"] for comment in await fetch_comments(other_client, listing.id)] == [
        "held"
    ]
    assert await fetch_comments(client, listing.id) == []


async def test_comment_count_omits_held_and_hidden_comments(database, listing, other_user, client):
    for state in ContentState:
        await create_comment(database, listing, other_user, state=state)

    assert (await fetch_listings(client))[0]["comment_count"] == 1


async def test_concurrent_retries_create_one_comment(listing, other_client):
    comment_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_comment(other_client, listing.id, id=comment_id) for _ in range(3))
    )

    assert {response.json()["id"] for response in responses} == {comment_id}
    assert len(await fetch_comments(other_client, listing.id)) == 1


async def test_id_of_another_users_comment_does_not_reveal_it(
    database, listing, other_user, client
):
    comment = await create_comment(database, listing, other_user, state=ContentState.HELD)

    response = await post_comment(client, listing.id, id=str(comment.id))

    assert response.json()["code"] == "invalid_request"


async def test_traded_listing_accepts_no_comment(database, author, other_client):
    listing = await create_listing(database, author, status=ListingStatus.TRADED)

    assert (await post_comment(other_client, listing.id)).json()["code"] == "listing_closed"


async def test_comments_of_a_hidden_listing_are_not_readable(database, author, other_client):
    listing = await create_listing(database, author, state=ContentState.HIDDEN)

    assert (await other_client.get(f"{LISTINGS_PATH}/{listing.id}/comments")).status_code == 404


async def test_user_deletes_only_their_own_comment(database, listing, author, other_user, client):
    comments = [await create_comment(database, listing, user) for user in (author, other_user)]

    for comment in comments:
        await client.delete(f"/swap/comments/{comment.id}")

    assert [item["id"] for item in await fetch_comments(client, listing.id)] == [
        str(comments[1].id)
    ]


async def test_comment_during_the_deletion_of_its_listing_is_refused(
    database, listing, other_client
):
    async with database.begin() as session:
        await session.delete(listing)
        await session.flush()
        request = asyncio.create_task(post_comment(other_client, listing.id))
        await wait_for_blocked_session(database)

    assert (await request).json()["code"] == "not_found"
