from datetime import timedelta

import pytest
from sqlalchemy import text

from homestand.core.pagination import DEFAULT_PAGE_SIZE
from homestand.swap.models import ListingStatus
from homestand.swap.search import MAX_SEARCHED_LISTING_COUNT
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows, record_statements
from tests.support.swap import (
    LISTINGS_PATH,
    build_listing,
    create_listing,
    fetch_listings,
    post_listing,
)
from tests.support.users import create_user

INSERT_NEWER_LISTINGS = text("""
    INSERT INTO swap_listings (id, user_id, offering, wanting, description, search_text,
                               photo_keys, status, state, is_cleared, created_at)
    SELECT gen_random_uuid(), user_id, 'pin', 'pin', '', 'pin',
           '{}', status, state, false, created_at + number * interval '1 second'
    FROM swap_listings, generate_series(1, :row_count) AS number
""")


async def test_newest_listing_is_first(database, listing, author, guest_client):
    newer_listing = await create_listing(
        database, author, created_at=DEFAULT_TIME + timedelta(hours=1)
    )

    items = await fetch_listings(guest_client)

    assert [item["id"] for item in items] == [str(newer_listing.id), str(listing.id)]


async def test_pages_hold_each_listing_once(database, author, guest_client):
    listings = [build_listing(author) for _ in range(DEFAULT_PAGE_SIZE + 1)]
    await insert_rows(database, *listings)

    first_page = (await guest_client.get(LISTINGS_PATH)).json()
    items = first_page["items"] + await fetch_listings(
        guest_client, cursor=first_page["next_cursor"]
    )

    assert sorted(item["id"] for item in items) == sorted(str(listing.id) for listing in listings)


async def test_query_count_is_independent_of_listing_count(database, guest_client):
    for _ in range(5):
        await create_listing(database, await create_user(database))

    with record_statements() as statements:
        await fetch_listings(guest_client)

    assert len(statements) == 3


async def test_open_filter_omits_traded_listings(database, listing, author, client):
    await create_listing(database, author, status=ListingStatus.TRADED)

    assert [item["id"] for item in await fetch_listings(client, filter="open")] == [str(listing.id)]


async def test_own_filter_omits_other_authors(database, listing, other_user, client):
    await create_listing(database, other_user)

    assert [item["id"] for item in await fetch_listings(client, filter="own")] == [str(listing.id)]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("主場", 1),
        ("主场", 1),
        ("ＴＯＷＥＬ", 1),
        (" 天母\u3000球衣 ", 1),
        ("球衣 球帽", 0),
        ("%", 0),
        ("t_wel", 0),
        ("\\", 0),
    ],
)
async def test_search_matches_every_normalized_term_literally(client, query, expected_count):
    await post_listing(client, offering="主場球衣", wanting="Rally towel", description="天母面交")

    assert len(await fetch_listings(client, query=query)) == expected_count


@pytest.mark.parametrize("query", ["a" * 41, "a\x00"])
async def test_invalid_query_is_refused(guest_client, query):
    response = await guest_client.get(LISTINGS_PATH, params={"query": query})

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("newer_count", "expected_count"),
    [(MAX_SEARCHED_LISTING_COUNT - 1, 1), (MAX_SEARCHED_LISTING_COUNT, 0)],
)
async def test_search_covers_only_the_newest_listings(
    database, listing, client, newer_count, expected_count
):
    async with database.engine.begin() as connection:
        await connection.execute(INSERT_NEWER_LISTINGS, {"row_count": newer_count})

    assert len(await fetch_listings(client, query=listing.offering)) == expected_count
