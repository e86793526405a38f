import asyncio

import pytest

from homestand.review.reports import REPORT_LIMIT
from tests.support.database import reload_row
from tests.support.moderation import decide_first_item, fetch_queue, post_report
from tests.support.swap import build_listing, fetch_listings, put_listing
from tests.support.users import DISTANT_FUTURE, create_user


@pytest.mark.parametrize(("reporter_count", "expected_listing_count"), [(2, 1), (3, 0)])
async def test_third_reporter_hides_the_item(
    listing, add_reports, guest_client, reporter_count, expected_listing_count
):
    await add_reports(listing, reporter_count)

    assert len(await fetch_listings(guest_client)) == expected_listing_count


async def test_three_concurrent_reporters_hide_the_item(database, listing, create_client):
    clients = [create_client(await create_user(database)) for _ in range(3)]

    await asyncio.gather(*(post_report(client, listing) for client in clients))

    assert (await reload_row(database, listing)).state == "hidden"


async def test_repeated_reports_of_one_user_count_once(listing, client, moderator_client):
    await asyncio.gather(*(post_report(client, listing) for _ in range(3)))

    [item] = await fetch_queue(moderator_client)

    assert (item["state"], item["reasons"]) == ("visible", [{"reason": "spam", "count": 1}])


async def test_report_of_a_deleted_account_does_not_count_toward_hiding(
    database, listing, client, add_reports
):
    await post_report(client, listing)
    await client.delete("/me")

    await add_reports(listing, 2)

    assert (await reload_row(database, listing)).state == "visible"


async def test_reports_of_a_user_hide_nothing(author, listing, add_reports, guest_client):
    await add_reports(author, 3)

    [item] = await fetch_listings(guest_client)

    assert item["author"]["display_name"] == author.display_name


async def test_reports_do_not_hide_a_dismissed_item_again(
    database, listing, add_reports, moderator_client
):
    await add_reports(listing)
    await decide_first_item(moderator_client, "dismiss")

    await add_reports(listing, 3)

    assert (await reload_row(database, listing)).state == "visible"


async def test_reports_hide_a_dismissed_item_after_an_edit(
    database, listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)
    await decide_first_item(moderator_client, "dismiss")
    await put_listing(author_client, listing.id, offering="毛巾")

    await add_reports(listing, 3)

    assert (await reload_row(database, listing)).state == "hidden"


async def test_late_report_does_not_requeue_an_item_that_a_moderator_hid(
    listing, add_reports, moderator_client
):
    await add_reports(listing)
    await decide_first_item(moderator_client, "hide")

    await add_reports(listing)

    assert await fetch_queue(moderator_client) == []


async def test_author_cannot_report_their_own_content(listing, author_client):
    assert (await post_report(author_client, listing)).json()["code"] == "invalid_request"


async def test_unknown_target_is_refused(author, client):
    assert (await post_report(client, build_listing(author))).json()["code"] == "not_found"


async def test_guest_cannot_report(listing, guest_client):
    assert (await post_report(guest_client, listing)).json()["code"] == "sign_in_required"


async def test_suspended_user_cannot_report(database, listing, create_client):
    client = create_client(await create_user(database, suspended_until=DISTANT_FUTURE))

    assert (await post_report(client, listing)).json()["code"] == "suspended"


async def test_reports_are_rate_limited(listing, client):
    for _ in range(REPORT_LIMIT.max_count):
        await post_report(client, listing)

    assert (await post_report(client, listing)).json()["code"] == "rate_limited"
