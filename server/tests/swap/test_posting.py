import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from homestand.core.rate_limits import RateLimitCounter
from homestand.moderation.write_guard import BURST_LIMIT
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.media import upload_photo
from tests.support.swap import HELD_TEXT, fetch_listings, post_listing
from tests.support.users import DISTANT_FUTURE, create_user


async def test_guest_reads_posted_listing(client, guest_client):
    posted_listing = (await post_listing(client)).json()

    [listing] = await fetch_listings(guest_client)

    assert (listing["id"], listing["offering"]) == (posted_listing["id"], "主場球衣")


async def test_listing_reveals_only_public_author_fields(listing, author, guest_client):
    [item] = await fetch_listings(guest_client)

    assert item["author"] == {
        "id": str(author.id),
        "display_name": author.display_name,
        "favorite_team_id": None,
        "is_pro": True,
        "is_moderator": False,
    }


async def test_guest_cannot_post(guest_client):
    assert (await post_listing(guest_client)).json()["code"] == "sign_in_required"


@pytest.mark.parametrize(
    ("user_fields", "expected_code"),
    [
        ({"pro_until": None}, "pro_required"),
        ({"pro_until": DEFAULT_TIME}, "pro_required"),
        ({"pro_until": DISTANT_FUTURE, "rules_accepted_at": None}, "rules_not_accepted"),
    ],
)
async def test_ineligible_user_cannot_post(database, create_client, user_fields, expected_code):
    client = create_client(await create_user(database, **user_fields))

    assert (await post_listing(client)).json()["code"] == expected_code


async def test_refusal_of_suspended_user_has_end_time(database, create_client):
    end_time = DEFAULT_TIME + timedelta(days=2)
    user = await create_user(database, pro_until=DISTANT_FUTURE, suspended_until=end_time)

    error = (await post_listing(create_client(user))).json()

    assert error["code"] == "suspended"
    assert datetime.fromisoformat(error["details"]["suspended_until"]) == end_time


async def test_user_posts_once_suspension_ends(database, create_client):
    user = await create_user(database, pro_until=DISTANT_FUTURE, suspended_until=DEFAULT_TIME)

    assert (await post_listing(create_client(user))).status_code == 200


async def test_burst_limit_applies_to_pro_user(database, client, author):
    counter = RateLimitCounter(
        name=BURST_LIMIT.name,
        key=str(author.id),
        request_count=BURST_LIMIT.max_count - 1,
        expires_at=DEFAULT_TIME + BURST_LIMIT.window,
    )
    await insert_rows(database, counter)

    status_codes = [(await post_listing(client)).status_code for _ in range(2)]

    assert status_codes == [200, 429]


@pytest.mark.parametrize("field", ["offering", "wanting", "description"])
async def test_ticket_text_is_refused_with_its_field(client, field):
    error = (await post_listing(client, **{field: "Trade ticket for cap"})).json()

    assert (error["code"], error["details"]) == ("swap_rule_violation", {"field": field})
    assert await fetch_listings(client) == []


@pytest.mark.parametrize("wanting", ["500", "1,200", "５００", "NT$500", "現金", "cash"])
async def test_money_as_the_wanted_item_is_refused(client, wanting):
    assert (await post_listing(client, wanting=wanting)).json()["code"] == "swap_rule_violation"


async def test_abusive_listing_is_visible_only_to_its_author(client, other_client):
    await post_listing(client, description=HELD_TEXT)

    assert [listing["state"] for listing in await fetch_listings(client)] == ["held"]
    assert await fetch_listings(other_client) == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"offering": " \u3000"},
        {"wanting": "帽" * 61},
        {"description": "a\x00"},
        {"photo_keys": [str(uuid4()) for _ in range(5)]},
    ],
)
async def test_invalid_draft_is_refused(client, overrides):
    assert (await post_listing(client, **overrides)).json()["code"] == "invalid_request"


async def test_photos_keep_their_order(client):
    keys = [await upload_photo(client) for _ in range(4)]

    listing = (await post_listing(client, photo_keys=keys)).json()

    assert [photo["key"] for photo in listing["photos"]] == keys


async def test_photo_of_another_user_is_refused(client, other_client):
    key = await upload_photo(other_client)

    assert (await post_listing(client, photo_keys=[key])).json()["code"] == "photo_not_found"


async def test_concurrent_retries_create_one_listing(client):
    draft = {"id": str(uuid4()), "photo_keys": [await upload_photo(client)]}

    responses = await asyncio.gather(*(post_listing(client, **draft) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}
    assert len(await fetch_listings(client)) == 1


async def test_id_of_another_users_listing_does_not_overwrite_it(listing, other_client):
    await post_listing(other_client, id=str(listing.id), offering="毛巾")

    assert [item["offering"] for item in await fetch_listings(other_client)] == [listing.offering]
