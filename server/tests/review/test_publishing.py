from datetime import timedelta
from uuid import uuid4

import pytest

from homestand.games.models import ThemeDay
from tests.support.database import select_rows
from tests.support.games import DRAGONS, GUARDIANS, TODAY, build_earlier_date, create_game
from tests.support.moderation import fetch_actions, post_undo

NEWS_DRAFT = {"action_id": str(uuid4()), "category": "trade", "title_zh": "兩隊完成一換一交易"}
LATER_DATE = TODAY + timedelta(days=7)


@pytest.fixture
async def home_games(database):
    for number, date in enumerate((TODAY, LATER_DATE), start=1):
        await create_game(database, f"2026-A-{number}", date=date, home_team_id=DRAGONS)


async def post_theme_days(client, title, dates):
    body = {"team_id": DRAGONS, "title": title, "dates": [date.isoformat() for date in dates]}
    return (await client.post("/moderation/theme-days", json=body)).json()


async def load_titles(database):
    return {row.date: row.title for row in await select_rows(database, ThemeDay)}


async def test_published_news_reaches_guests(moderator_client, guest_client):
    await moderator_client.post("/moderation/news", json=NEWS_DRAFT)

    [item] = (await guest_client.get("/news")).json()["items"]

    assert item["title"]["zh"] == NEWS_DRAFT["title_zh"]


async def test_retried_news_is_published_once(moderator_client, guest_client):
    for _ in range(2):
        (await moderator_client.post("/moderation/news", json=NEWS_DRAFT)).raise_for_status()

    assert len((await guest_client.get("/news")).json()["items"]) == 1


async def test_undo_removes_published_news(moderator_client, guest_client):
    receipt = (await moderator_client.post("/moderation/news", json=NEWS_DRAFT)).json()

    await post_undo(moderator_client, receipt["action_id"])

    assert (await guest_client.get("/news")).json()["items"] == []


async def test_theme_applies_to_each_chosen_date(database, home_games, moderator_client):
    await post_theme_days(moderator_client, "復古之夜", [TODAY, LATER_DATE])

    assert await load_titles(database) == {TODAY: "復古之夜", LATER_DATE: "復古之夜"}


async def test_theme_days_are_logged_with_their_dates(home_games, moderator_client):
    await post_theme_days(moderator_client, "復古之夜", [LATER_DATE, TODAY])

    [action] = await fetch_actions(moderator_client)

    assert (action["text"], action["dates"]) == ("復古之夜", [str(TODAY), str(LATER_DATE)])


async def test_date_without_a_home_game_is_refused(home_games, moderator_client):
    error = await post_theme_days(moderator_client, "復古之夜", [TODAY + timedelta(days=1)])

    assert error["code"] == "no_home_game"


async def test_date_of_an_away_game_is_refused(database, moderator_client):
    await create_game(database, away_team_id=DRAGONS, home_team_id=GUARDIANS)

    error = await post_theme_days(moderator_client, "復古之夜", [TODAY])

    assert error["code"] == "no_home_game"


async def test_date_of_a_postponed_home_game_is_accepted(database, moderator_client):
    await create_game(database, date=LATER_DATE, earlier_dates=(build_earlier_date(TODAY),))

    await post_theme_days(moderator_client, "復古之夜", [TODAY])

    assert await load_titles(database) == {TODAY: "復古之夜"}


async def test_undo_restores_replaced_and_absent_themes(database, home_games, moderator_client):
    await post_theme_days(moderator_client, "親子日", [TODAY])
    receipt = await post_theme_days(moderator_client, "復古之夜", [TODAY, LATER_DATE])

    await post_undo(moderator_client, receipt["action_id"])

    assert await load_titles(database) == {TODAY: "親子日"}


async def test_replaced_theme_cannot_be_undone(home_games, moderator_client):
    receipt = await post_theme_days(moderator_client, "親子日", [TODAY])
    await post_theme_days(moderator_client, "復古之夜", [TODAY])

    response = await post_undo(moderator_client, receipt["action_id"])

    assert response.json()["code"] == "undo_unavailable"


async def test_removal_clears_one_date(database, home_games, moderator_client):
    await post_theme_days(moderator_client, "親子日", [TODAY, LATER_DATE])

    await moderator_client.delete(f"/moderation/theme-days/{DRAGONS}/{TODAY}")

    assert await load_titles(database) == {LATER_DATE: "親子日"}


async def test_undo_restores_a_removed_theme(database, home_games, moderator_client):
    await post_theme_days(moderator_client, "親子日", [TODAY])
    receipt = (await moderator_client.delete(f"/moderation/theme-days/{DRAGONS}/{TODAY}")).json()

    await post_undo(moderator_client, receipt["action_id"])

    assert await load_titles(database) == {TODAY: "親子日"}
