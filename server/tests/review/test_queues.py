from datetime import timedelta

from tests.support.clock import DEFAULT_TIME
from tests.support.database import record_statements
from tests.support.moderation import build_target, fetch_queue
from tests.support.swap import LISTINGS_PATH, create_comment, create_listing, put_listing


async def test_reports_of_one_item_are_grouped_by_reason(listing, add_reports, moderator_client):
    await add_reports(listing, reason="spam")
    await add_reports(listing, 2, reason="tickets_or_sales")

    [item] = await fetch_queue(moderator_client)

    assert item["reasons"] == [
        {"reason": "tickets_or_sales", "count": 2},
        {"reason": "spam", "count": 1},
    ]


async def test_most_reported_item_is_first(author, listing, add_reports, moderator_client, clock):
    await add_reports(author)
    clock.advance(minutes=1)
    await add_reports(listing, 2)

    items = await fetch_queue(moderator_client)

    assert [item["location"] for item in items] == ["listing", "profile"]


async def test_edited_item_shows_the_reported_text_too(
    listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)
    await put_listing(author_client, listing.id, offering="毛巾")

    [item] = await fetch_queue(moderator_client)

    assert (item["text"], item["reported_text"]) == ("毛巾\n⇄ 客場球帽", "主場球衣\n⇄ 客場球帽")


async def test_deleted_comment_keeps_its_report(
    database, author, listing, add_reports, author_client, moderator_client
):
    comment = await create_comment(database, listing, author)
    await add_reports(comment)
    await author_client.delete(f"/swap/comments/{comment.id}")

    [item] = await fetch_queue(moderator_client)

    assert (item["text"], item["reported_text"]) == (None, comment.text)


async def test_account_deletion_empties_both_queues(
    listing, held_listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)

    await author_client.delete("/me")

    counts = (await moderator_client.get("/moderation/counts")).json()
    assert counts == {"reported_count": 0, "held_count": 0}


async def test_held_queue_has_only_held_content(listing, held_listing, moderator_client):
    items = await fetch_queue(moderator_client, "held")

    assert [item["target_id"] for item in items] == [str(held_listing.id)]


async def test_removed_listing_leaves_the_held_queue(held_listing, author_client, moderator_client):
    await author_client.delete(f"{LISTINGS_PATH}/{held_listing.id}")

    assert await fetch_queue(moderator_client, "held") == []


async def test_counts_are_of_items_and_not_reports(
    listing, held_listing, add_reports, moderator_client
):
    await add_reports(listing, 2)

    counts = (await moderator_client.get("/moderation/counts")).json()

    assert counts == {"reported_count": 1, "held_count": 1}


async def test_query_count_is_independent_of_item_count(
    database, author, add_reports, moderator_client
):
    for _ in range(4):
        await add_reports(await create_listing(database, author))

    with record_statements() as statements:
        await fetch_queue(moderator_client)

    assert len(statements) == 3


async def test_comment_context_is_its_listing_and_nearest_comments(
    database, author, listing, moderator_client
):
    comments = [
        await create_comment(
            database, listing, author, created_at=DEFAULT_TIME + timedelta(minutes=index)
        )
        for index in range(7)
    ]

    response = await moderator_client.get("/moderation/context", params=build_target(comments[5]))

    assert [entry["id"] for entry in response.json()] == [
        str(row.id) for row in (listing, *comments[1:])
    ]
