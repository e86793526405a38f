from datetime import timedelta

import pytest

from tests.support.clock import DEFAULT_TIME
from tests.support.database import reload_row
from tests.support.moderation import (
    decide_first_item,
    fetch_actions,
    fetch_queue,
    post_report,
    post_undo,
)


async def test_decision_is_logged_with_its_moderator_and_author(
    author, held_listing, moderator, moderator_client
):
    await decide_first_item(moderator_client, "hide", "held")

    [action] = await fetch_actions(moderator_client)

    assert action["kind"] == "hide"
    assert (action["moderator"]["id"], action["author"]["id"]) == (
        str(moderator.id),
        str(author.id),
    )


async def test_log_keeps_no_text_of_a_deleted_account(
    listing, add_reports, author_client, moderator_client
):
    await add_reports(listing)
    await decide_first_item(moderator_client, "hide")

    await author_client.delete("/me")

    [action] = await fetch_actions(moderator_client)
    assert (action["author"], action["text"]) == (None, None)


async def test_undo_is_logged(held_listing, moderator, moderator_client):
    action_id = await decide_first_item(moderator_client, "hide", "held")

    await post_undo(moderator_client, action_id)

    [action] = await fetch_actions(moderator_client)
    assert action["undone_by"]["id"] == str(moderator.id)


@pytest.mark.parametrize(
    ("reporter_count", "decision"), [(3, "dismiss"), (1, "hide"), (1, "suspend")]
)
async def test_undo_restores_the_reported_queue(
    listing, add_reports, moderator_client, reporter_count, decision
):
    await add_reports(listing, reporter_count)
    original_queue = await fetch_queue(moderator_client)
    action_id = await decide_first_item(moderator_client, decision)

    await post_undo(moderator_client, action_id)

    assert await fetch_queue(moderator_client) == original_queue


async def test_undoing_an_approval_holds_the_item_again(database, held_listing, moderator_client):
    action_id = await decide_first_item(moderator_client, "approve", "held")

    await post_undo(moderator_client, action_id)

    assert (await reload_row(database, held_listing)).state == "held"


async def test_undoing_a_dismissal_lets_reports_hide_the_item(
    database, listing, add_reports, moderator_client
):
    await add_reports(listing, 2)
    await post_undo(moderator_client, await decide_first_item(moderator_client, "dismiss"))

    await add_reports(listing)

    assert (await reload_row(database, listing)).state == "hidden"


async def test_undo_does_not_duplicate_a_repeated_report(listing, client, moderator_client):
    await post_report(client, listing)
    action_id = await decide_first_item(moderator_client, "dismiss")
    await post_report(client, listing)

    (await post_undo(moderator_client, action_id)).raise_for_status()

    assert (await fetch_queue(moderator_client))[0]["reasons"] == [{"reason": "spam", "count": 1}]


async def test_repeated_undo_does_not_revert_a_later_decision(
    database, held_listing, moderator_client
):
    action_id = await decide_first_item(moderator_client, "hide", "held")
    await post_undo(moderator_client, action_id)
    await decide_first_item(moderator_client, "hide", "held")

    await post_undo(moderator_client, action_id)

    assert (await reload_row(database, held_listing)).state == "hidden"


async def test_superseded_decision_cannot_be_undone(listing, add_reports, moderator_client):
    await add_reports(listing)
    action_id = await decide_first_item(moderator_client, "dismiss")
    await add_reports(listing)
    await decide_first_item(moderator_client, "hide")

    assert (await post_undo(moderator_client, action_id)).json()["code"] == "undo_unavailable"


@pytest.fixture
async def suspension_ids(author, add_reports, moderator_client, clock):
    """The actions of two suspensions of `author`, one day apart."""
    action_ids = []
    for _ in range(2):
        await add_reports(author)
        action_ids.append(await decide_first_item(moderator_client, "suspend"))
        clock.advance(days=1)
    return action_ids


async def test_undoing_a_second_suspension_restores_the_first(
    database, author, suspension_ids, moderator_client
):
    await post_undo(moderator_client, suspension_ids[1])

    assert (await reload_row(database, author)).suspended_until == DEFAULT_TIME + timedelta(days=7)


async def test_superseded_suspension_cannot_be_undone(suspension_ids, moderator_client):
    response = await post_undo(moderator_client, suspension_ids[0])

    assert response.json()["code"] == "undo_unavailable"
