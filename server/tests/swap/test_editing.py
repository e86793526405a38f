import pytest

from homestand.media.models import Photo
from homestand.moderation.content import ContentState
from homestand.swap.models import SwapComment, SwapListing
from tests.support.database import select_rows
from tests.support.media import run_photo_cleanup, upload_photo
from tests.support.swap import (
    HELD_TEXT,
    LISTINGS_PATH,
    build_draft,
    create_comment,
    create_listing,
    fetch_listings,
    post_listing,
    put_listing,
)
from tests.support.users import DISTANT_FUTURE, create_user

CHANGES = [
    ("PUT", "", build_draft()),
    ("PUT", "/status", {"status": "traded"}),
    ("DELETE", "", None),
]


async def test_edit_is_searchable_and_marked_as_edited(listing, client):
    await put_listing(client, listing.id, offering="冠軍毛巾")

    [item] = await fetch_listings(client, query="毛巾")

    assert item["edited_at"] is not None


async def test_edit_with_a_price_leaves_the_listing_unchanged(listing, client):
    response = await put_listing(client, listing.id, offering="毛巾", description="售 500 元")

    assert response.json()["code"] == "swap_rule_violation"
    assert (await fetch_listings(client))[0]["offering"] == listing.offering


async def test_abusive_edit_holds_the_listing(listing, client, guest_client):
    await put_listing(client, listing.id, description=HELD_TEXT)

    assert await fetch_listings(guest_client) == []


async def test_removing_the_flagged_text_publishes_a_held_listing(database, author, client):
    listing = await create_listing(database, author, description=HELD_TEXT, state=ContentState.HELD)

    response = await put_listing(client, listing.id, description="")

    assert response.json()["state"] == "visible"


async def test_photo_edit_keeps_approved_text_visible(database, author, client):
    listing = await create_listing(database, author, description=HELD_TEXT)

    response = await put_listing(
        client, listing.id, description=HELD_TEXT, photo_keys=[await upload_photo(client)]
    )

    assert response.json()["state"] == "visible"


async def test_hidden_listing_cannot_be_edited(database, author, client):
    listing = await create_listing(database, author, state=ContentState.HIDDEN)

    response = await put_listing(client, listing.id, offering="毛巾")

    assert response.json()["code"] == "content_hidden"


async def test_edit_deletes_only_the_omitted_photo(database, adapters, client):
    kept_key, omitted_key = [await upload_photo(client) for _ in range(2)]
    listing = (await post_listing(client, photo_keys=[kept_key, omitted_key])).json()

    await put_listing(client, listing["id"], photo_keys=[kept_key])
    await run_photo_cleanup(database, adapters)

    assert [str(photo.key) for photo in await select_rows(database, Photo)] == [kept_key]


async def test_lapsed_subscriber_marks_a_listing_traded(database, create_client, guest_client):
    user = await create_user(database)
    listing = await create_listing(database, user)

    await create_client(user).put(f"{LISTINGS_PATH}/{listing.id}/status", json={"status": "traded"})

    assert (await fetch_listings(guest_client))[0]["status"] == "traded"


async def test_removed_listing_is_gone_for_its_author_too(listing, client):
    await client.delete(f"{LISTINGS_PATH}/{listing.id}")

    assert await fetch_listings(client) == []
    assert (await client.get(f"{LISTINGS_PATH}/{listing.id}")).status_code == 404


async def test_removed_listing_cannot_be_reopened(listing, client):
    await client.delete(f"{LISTINGS_PATH}/{listing.id}")

    response = await client.put(f"{LISTINGS_PATH}/{listing.id}/status", json={"status": "open"})

    assert response.status_code == 404


async def test_removal_deletes_the_photos(database, adapters, client):
    listing = (await post_listing(client, photo_keys=[await upload_photo(client)])).json()

    await client.delete(f"{LISTINGS_PATH}/{listing['id']}")
    await run_photo_cleanup(database, adapters)

    assert await select_rows(database, Photo) == []


async def test_removal_deletes_the_comments_of_that_listing_only(
    database, listing, other_user, client
):
    other_listing = await create_listing(database, other_user)
    other_comment = await create_comment(database, other_listing, other_user)
    await create_comment(database, listing, other_user)

    await client.delete(f"{LISTINGS_PATH}/{listing.id}")

    assert [row.id for row in await select_rows(database, SwapComment)] == [other_comment.id]


@pytest.mark.parametrize(("method", "suffix", "body"), CHANGES)
async def test_only_the_author_changes_a_listing(listing, other_client, method, suffix, body):
    response = await other_client.request(
        method, f"{LISTINGS_PATH}/{listing.id}{suffix}", json=body
    )

    assert response.json()["code"] == "not_found"


@pytest.mark.parametrize(("method", "suffix", "body"), CHANGES)
async def test_suspended_author_changes_nothing(database, create_client, method, suffix, body):
    user = await create_user(database, pro_until=DISTANT_FUTURE, suspended_until=DISTANT_FUTURE)
    listing = await create_listing(database, user)

    response = await create_client(user).request(
        method, f"{LISTINGS_PATH}/{listing.id}{suffix}", json=body
    )

    assert response.json()["code"] == "suspended"


async def test_account_deletion_removes_listings_and_comments(
    database, listing, author, other_user, client
):
    other_listing = await create_listing(database, other_user)
    await create_comment(database, other_listing, author)

    await client.delete("/me")

    assert [row.id for row in await select_rows(database, SwapListing)] == [other_listing.id]
    assert await select_rows(database, SwapComment) == []
