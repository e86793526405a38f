from uuid import uuid4

from tests.support.swap import (
    LISTINGS_PATH,
    create_comment,
    create_listing,
    fetch_comments,
    fetch_listings,
)
from tests.support.users import DISTANT_FUTURE, create_user


async def test_repeated_block_lists_the_user_once(author, client):
    await client.put(f"/blocks/{author.id}")
    await client.put(f"/blocks/{author.id}")

    assert [user["id"] for user in (await client.get("/blocks")).json()] == [str(author.id)]


async def test_block_hides_listings_from_the_blocker_only(author, listing, client, guest_client):
    await client.put(f"/blocks/{author.id}")

    assert await fetch_listings(client) == []
    assert len(await fetch_listings(guest_client)) == 1


async def test_block_hides_a_listing_opened_by_link(author, listing, client):
    await client.put(f"/blocks/{author.id}")

    assert (await client.get(f"{LISTINGS_PATH}/{listing.id}")).status_code == 404


async def test_block_hides_comments_and_their_count(database, author, client):
    listing = await create_listing(database, await create_user(database))
    await create_comment(database, listing, author)

    await client.put(f"/blocks/{author.id}")

    assert await fetch_comments(client, listing.id) == []
    assert (await fetch_listings(client))[0]["comment_count"] == 0


async def test_unblock_restores_the_content(author, listing, client):
    await client.put(f"/blocks/{author.id}")

    await client.delete(f"/blocks/{author.id}")

    assert len(await fetch_listings(client)) == 1


async def test_suspended_user_can_block(database, author, create_client):
    client = create_client(await create_user(database, suspended_until=DISTANT_FUTURE))

    assert (await client.put(f"/blocks/{author.id}")).status_code == 204


async def test_user_cannot_block_their_own_account(author, author_client):
    assert (await author_client.put(f"/blocks/{author.id}")).json()["code"] == "invalid_request"


async def test_unknown_user_cannot_be_blocked(client):
    assert (await client.put(f"/blocks/{uuid4()}")).json()["code"] == "not_found"


async def test_account_deletion_removes_blocks_of_that_user(author, author_client, client):
    await client.put(f"/blocks/{author.id}")

    await author_client.delete("/me")

    assert (await client.get("/blocks")).json() == []
