import pytest

from homestand.games.models import ThemeDay
from homestand.games.theme_days import store_theme_days
from tests.support.database import select_rows
from tests.support.game_reports import apply_schedule, build_schedule_game
from tests.support.games import DRAGONS, GAME_ID, TODAY
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("game")


async def store_theme_day(database, title="搖滾之夜"):
    theme_day = ThemeDay(date=TODAY, team_id=DRAGONS, title=title)
    async with database.begin() as session:
        await store_theme_days(session, theme_days=[theme_day])


async def test_new_title_replaces_the_old_one(database):
    await store_theme_day(database)

    await store_theme_day(database, title="親子同樂日")

    assert [row.title for row in await select_rows(database, ThemeDay)] == ["親子同樂日"]


async def test_schedule_refresh_keeps_theme_days(database):
    await store_theme_day(database)

    await apply_schedule(database, build_schedule_game(venue_name="大巨蛋"))

    assert len(await select_rows(database, ThemeDay)) == 1


async def test_new_theme_day_reaches_a_cached_game(database, fetch_json):
    await fetch_json(f"/games/{GAME_ID}")

    await store_theme_day(database)

    async def has_theme_day():
        return (await fetch_json(f"/games/{GAME_ID}"))["theme_day"] == "搖滾之夜"

    await wait_until(has_theme_day)
