import pytest

from homestand.news.models import NewsCategory, NewsItem
from homestand.news.service import delete_news_item, insert_news_item
from tests.support.alerts import create_fan, publish_news
from tests.support.clock import DEFAULT_TIME


@pytest.mark.parametrize(
    ("news_category", "preference"),
    [
        ("champion", "champion"),
        ("playoffs", "playoffs"),
        ("trade", "trades"),
        ("injury", "injuries"),
    ],
)
async def test_each_news_category_has_its_own_preference(
    database, receive_alerts, news_category, preference
):
    await create_fan(database, team_id=None, **{preference: False})
    items = [await publish_news(database, category=category) for category in NewsCategory]

    alerts = await receive_alerts()

    expected_ids = [item.id for item in items if item.category != news_category]
    assert [alert.payload.news_item_id for alert in alerts] == expected_ids


async def test_long_body_is_shortened(database, receive_texts):
    await create_fan(database)

    await publish_news(database, body_zh="長" * 300)

    assert await receive_texts() == [("Trade", "長" * 199 + "…")]


async def test_old_item_sends_nothing(database, receive_alerts):
    await create_fan(database)
    item = NewsItem(
        category="champion", title_en="", title_zh="", should_alert=False, published_at=DEFAULT_TIME
    )

    async with database.begin() as session:
        await insert_news_item(session, item)

    assert await receive_alerts() == []


async def test_deleting_an_item_cancels_its_alert(database, receive_alerts):
    await create_fan(database)
    item = await publish_news(database)

    async with database.begin() as session:
        await delete_news_item(session, item_id=item.id)

    assert await receive_alerts() == []
