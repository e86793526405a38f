import pytest
from sqlmodel import select

from homestand.moderation.content import ContentState
from homestand.moderation.models import Block
from homestand.moderation.visibility import (
    build_visibility_condition,
    is_visible_to,
    load_blocker_ids,
)
from homestand.swap.models import SwapListing
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.swap import create_listing
from tests.support.users import create_user

pytestmark = pytest.mark.parametrize(
    ("state", "expected_viewers"),
    [
        (ContentState.VISIBLE, {"author", "other", "blocked_by_author"}),
        (ContentState.HELD, {"author"}),
        (ContentState.HIDDEN, {"author"}),
    ],
)


@pytest.fixture
async def viewer_ids(database, author):
    ids = {
        name: (await create_user(database)).id for name in ("other", "blocker", "blocked_by_author")
    }
    await insert_rows(
        database,
        Block(user_id=ids["blocker"], blocked_user_id=author.id, created_at=DEFAULT_TIME),
        Block(user_id=author.id, blocked_user_id=ids["blocked_by_author"], created_at=DEFAULT_TIME),
    )
    return ids | {"author": author.id}


async def test_sql_condition_selects_for_expected_viewers(
    database, author, viewer_ids, state, expected_viewers
):
    await create_listing(database, author, state=state)

    viewers = set()
    async with database.begin() as session:
        for name, viewer_id in viewer_ids.items():
            condition = build_visibility_condition(SwapListing, viewer_id=viewer_id)
            if (await session.exec(select(SwapListing).where(condition))).first():
                viewers.add(name)

    assert viewers == expected_viewers


async def test_live_rule_accepts_expected_viewers(
    database, author, viewer_ids, state, expected_viewers
):
    listing = await create_listing(database, author, state=state)
    async with database.begin() as session:
        blocker_ids = await load_blocker_ids(session, author_ids=[author.id])

    viewers = {
        name
        for name, viewer_id in viewer_ids.items()
        if is_visible_to(listing, viewer_id=viewer_id, blocker_ids=blocker_ids[author.id])
    }

    assert viewers == expected_viewers
