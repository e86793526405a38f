import pytest

from homestand.core.errors import ApiError
from homestand.games.models import ThemeDay
from homestand.games.theme_days import delete_theme_day, list_theme_days, set_theme_days
from tests.support.database import select_rows
from tests.support.game_reports import apply_schedule, build_schedule_game
from tests.support.games import (
    DRAGONS,
    GAME_ID,
    GUARDIANS,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    build_game,
    insert_games,
)
from tests.support.waiting import wait_until


@pytest.fixture(autouse=True)
async def home_games(database):
    await insert_games(
        database,
        build_game(),
        build_game("2026-A-302", date=TOMORROW, earlier_dates=(build_earlier_date(YESTERDAY),)),
    )


async def set_theme(database, **overrides):
    defaults = {"team_id": DRAGONS, "first_date": TODAY, "last_date": TODAY, "title": "搖滾之夜"}
    async with database.begin() as session:
        await set_theme_days(session, **defaults | overrides)


async def load_titles(database):
    async with database.begin() as session:
        theme_days = await list_theme_days(session, first_date=YESTERDAY)
    return {theme_day.date: theme_day.title for theme_day in theme_days}


async def test_range_covers_each_date_including_a_postponed_one(database):
    await set_theme(database, first_date=YESTERDAY, last_date=TOMORROW)

    assert list(await load_titles(database)) == [YESTERDAY, TODAY, TOMORROW]


async def test_new_title_replaces_the_old_one(database):
    await set_theme(database)

    await set_theme(database, title="親子同樂日")

    assert await load_titles(database) == {TODAY: "親子同樂日"}


async def test_away_club_is_refused(database):
    with pytest.raises(ApiError, match="AEO011 has no home game on 2026-09-12"):
        await set_theme(database, team_id=GUARDIANS)


async def test_delete_removes_one_date(database):
    await set_theme(database, last_date=TOMORROW)

    async with database.begin() as session:
        await delete_theme_day(session, team_id=DRAGONS, theme_date=TODAY)

    assert list(await load_titles(database)) == [TOMORROW]


async def test_schedule_refresh_keeps_theme_days(database):
    await set_theme(database)

    await apply_schedule(database, build_schedule_game(venue_name="大巨蛋"))

    assert len(await select_rows(database, ThemeDay)) == 1


async def test_new_theme_day_reaches_a_cached_game(database, fetch_json):
    await fetch_json(f"/games/{GAME_ID}")

    await set_theme(database)

    async def has_theme_day():
        return (await fetch_json(f"/games/{GAME_ID}"))["theme_day"] == "搖滾之夜"

    await wait_until(has_theme_day)
