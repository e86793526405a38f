import asyncio
from datetime import timedelta

import pytest

from homestand.accounts.models import Role
from homestand.api import build_openapi_document
from tests.support.clock import DEFAULT_TIME
from tests.support.database import reload_row
from tests.support.moderation import decide_first_item, fetch_queue, post_decision
from tests.support.swap import (
    HELD_TEXT,
    create_comment,
    create_listing,
    fetch_listings,
    put_listing,
)
from tests.support.users import DISTANT_FUTURE, create_user


@pytest.mark.parametrize(
    ("reporter_count", "decision", "expected_state"),
    [
        (3, "dismiss", "visible"),
        (1, "hide", "hidden"),
        (3, "hide", "hidden"),
        (1, "suspend", "hidden"),
    ],
)
async def test_decision_sets_the_state_and_closes_the_reports(
    database, listing, add_reports, moderator_client, reporter_count, decision, expected_state
):
    await add_reports(listing, reporter_count)

    await decide_first_item(moderator_client, decision)

    assert (await reload_row(database, listing)).state == expected_state
    assert await fetch_queue(moderator_client) == []


async def test_suspension_lasts_seven_days(database, author, add_reports, moderator_client):
    await add_reports(author)

    await decide_first_item(moderator_client, "suspend")

    assert (await reload_row(database, author)).suspended_until == DEFAULT_TIME + timedelta(days=7)


async def test_deleting_a_reported_comment_does_not_prevent_suspension(
    database, author, listing, add_reports, author_client, moderator_client
):
    comment = await create_comment(database, listing, author)
    await add_reports(comment)
    await author_client.delete(f"/swap/comments/{comment.id}")

    await decide_first_item(moderator_client, "suspend")

    assert (await reload_row(database, author)).is_suspended_at(DEFAULT_TIME)


async def test_reset_name_assigns_a_default_name(database, author, add_reports, moderator_client):
    await add_reports(author)

    await decide_first_item(moderator_client, "reset_name")

    assert (await reload_row(database, author)).display_name.startswith("球迷 ")


@pytest.mark.parametrize(("decision", "expected_listing_count"), [("approve", 1), ("hide", 0)])
async def test_decision_removes_an_item_from_the_held_queue(
    held_listing, moderator_client, guest_client, decision, expected_listing_count
):
    await decide_first_item(moderator_client, decision, "held")

    assert len(await fetch_listings(guest_client)) == expected_listing_count
    assert await fetch_queue(moderator_client, "held") == []


async def test_dismissal_does_not_publish_a_held_edit(
    database, listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)
    await put_listing(author_client, listing.id, description=HELD_TEXT)

    await decide_first_item(moderator_client, "dismiss")

    assert (await reload_row(database, listing)).state == "held"


async def test_approval_of_a_held_edit_leaves_the_reports_open(
    listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)
    await put_listing(author_client, listing.id, description=HELD_TEXT)

    await decide_first_item(moderator_client, "approve", "held")

    assert len(await fetch_queue(moderator_client)) == 1


async def test_approval_of_an_earlier_revision_is_refused(
    held_listing, author_client, moderator_client
):
    [item] = await fetch_queue(moderator_client, "held")
    await put_listing(author_client, held_listing.id, description=HELD_TEXT * 2)

    response = await post_decision(moderator_client, item, "approve")

    assert response.json()["code"] == "review_outdated"


async def test_only_one_of_two_concurrent_decisions_applies(listing, add_reports, moderator_client):
    await add_reports(listing)
    [item] = await fetch_queue(moderator_client)

    responses = await asyncio.gather(
        post_decision(moderator_client, item, "hide"),
        post_decision(moderator_client, item, "dismiss"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_moderator_cannot_suspend_their_own_account(
    database, moderator, add_reports, moderator_client
):
    await add_reports(await create_listing(database, moderator))
    [item] = await fetch_queue(moderator_client)

    response = await post_decision(moderator_client, item, "suspend")

    assert response.json()["code"] == "invalid_request"


@pytest.fixture(scope="module")
def moderator_routes():
    paths = build_openapi_document()["paths"]
    return [
        (method, path) for path in paths if path.startswith("/moderation") for method in paths[path]
    ]


@pytest.mark.parametrize(
    ("user_fields", "expected_code"),
    [
        ({}, "moderator_required"),
        ({"role": Role.MODERATOR, "suspended_until": DISTANT_FUTURE}, "suspended"),
    ],
)
async def test_every_route_requires_an_active_moderator(
    database, create_client, moderator_routes, user_fields, expected_code
):
    client = create_client(await create_user(database, **user_fields))

    codes = {(await client.request(*route)).json()["code"] for route in moderator_routes}

    assert codes == {expected_code}
