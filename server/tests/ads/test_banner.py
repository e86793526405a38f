from datetime import UTC, date, datetime

import pytest

from homestand.ads.models import Sponsor
from homestand.core.clock import TAIPEI
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows
from tests.support.users import DISTANT_FUTURE, create_user

SPONSOR_AD = {
    "id": 7,
    "name": "外野便當",
    "headline": "憑票根第二個半價",
    "link_url": "https://example.com/bento",
}


async def get_banner(client):
    return (await client.get("/ads/banner")).raise_for_status().json()


async def test_banner_is_pro_promotion_without_sponsors(guest_client):
    assert await get_banner(guest_client) == {"sponsor": None}


async def test_banner_shows_sponsor(database, guest_client):
    await insert_rows(database, Sponsor(**SPONSOR_AD, last_date=None))

    assert (await get_banner(guest_client))["sponsor"] == SPONSOR_AD


@pytest.mark.parametrize(
    ("current_time", "expected_sponsor"),
    [
        (datetime(2026, 9, 12, 23, 59, tzinfo=TAIPEI), SPONSOR_AD),
        (datetime(2026, 9, 13, 0, 0, tzinfo=TAIPEI), None),
    ],
)
async def test_sponsor_ends_at_taipei_midnight(
    clock, current_time, database, expected_sponsor, guest_client
):
    await insert_rows(database, Sponsor(**SPONSOR_AD, last_date=date(2026, 9, 12)))
    clock.set_time(current_time.astimezone(UTC))

    assert (await get_banner(guest_client))["sponsor"] == expected_sponsor


async def test_pro_user_gets_no_banner(create_client, database):
    user = await create_user(database, pro_until=DISTANT_FUTURE)

    assert await get_banner(create_client(user)) is None


async def test_lapsed_user_gets_banner(create_client, database):
    user = await create_user(database, pro_until=DEFAULT_TIME)

    assert await get_banner(create_client(user)) is not None
