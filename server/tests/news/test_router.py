from uuid import uuid4

import pytest
from pydantic import ValidationError

from homestand.core.pagination import DEFAULT_PAGE_SIZE
from homestand.news.schemas import NewsDraft
from homestand.news.service import delete_news_item, publish_news_item


def build_draft(**overrides):
    return NewsDraft(**{"category": "trade", "title_zh": "石家銘交易至台鋼雄鷹"} | overrides)


@pytest.fixture
def publish_item(database, clock):
    async def publish(**overrides):
        async with database.begin() as session:
            return await publish_news_item(session, draft=build_draft(**overrides), now=clock.now())

    return publish


async def test_request_without_a_token_is_refused(anonymous_client):
    assert (await anonymous_client.get("/news")).status_code == 401


async def test_list_is_empty_without_news(guest_client):
    assert (await guest_client.get("/news")).json() == {"items": [], "next_cursor": None}


async def test_list_is_newest_first(guest_client, publish_item, clock):
    await publish_item(title_en="Older")
    clock.advance(minutes=1)
    await publish_item(title_en="Newer")

    items = (await guest_client.get("/news")).json()["items"]

    assert [item["title"]["en"] for item in items] == ["Newer", "Older"]


async def test_cursor_returns_each_item_once_when_timestamps_are_equal(guest_client, publish_item):
    expected_ids = [str((await publish_item()).id) for _ in range(DEFAULT_PAGE_SIZE + 1)]

    first_page = (await guest_client.get("/news")).json()
    last_page = (
        await guest_client.get("/news", params={"cursor": first_page["next_cursor"]})
    ).json()

    item_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert (sorted(item_ids), last_page["next_cursor"]) == (sorted(expected_ids), None)


async def test_item_has_its_title_in_both_languages(guest_client, publish_item):
    item = await publish_item(title_en="石家銘 traded to the Hawks", team_id="AKP011")

    response = await guest_client.get(f"/news/{item.id}")

    assert response.json() == {
        "id": str(item.id),
        "category": "trade",
        "title": {"en": "石家銘 traded to the Hawks", "zh": "石家銘交易至台鋼雄鷹"},
        "body": None,
        "team_id": "AKP011",
        "game_id": None,
        "published_at": "2026-09-12T11:30:00Z",
    }


@pytest.mark.parametrize("field", ["title", "body"])
async def test_chinese_text_replaces_blank_english_text(guest_client, publish_item, field):
    item = await publish_item(**{f"{field}_zh": "即日起生效", f"{field}_en": "  "})

    response = await guest_client.get(f"/news/{item.id}")

    assert response.json()[field]["en"] == "即日起生效"


async def test_moderators_item_alerts(publish_item):
    assert (await publish_item()).should_alert


async def test_unknown_item_is_not_found(guest_client):
    assert (await guest_client.get(f"/news/{uuid4()}")).json()["code"] == "not_found"


async def test_deleted_item_leaves_the_list(guest_client, publish_item, database):
    item = await publish_item()

    async with database.begin() as session:
        await delete_news_item(session, item_id=item.id)

    assert (await guest_client.get("/news")).json()["items"] == []


@pytest.mark.parametrize("title", ["  ", "長" * 101, "a\x00b"], ids=["blank", "too long", "NUL"])
def test_draft_with_an_invalid_title_is_rejected(title):
    with pytest.raises(ValidationError, match="title_zh"):
        build_draft(title_zh=title)
