from datetime import date

from homestand.games.models import ThemeDay
from homestand.league.codes import GameStatus
from homestand.league.types import TeamRef
from tests.support.database import insert_rows
from tests.support.game_reports import apply_schedule, build_schedule_game
from tests.support.games import (
    DRAGONS,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    build_game,
    create_game,
    insert_games,
)

SCHEDULE_PATH = "/seasons/2026/schedule"


async def test_current_season_is_that_of_the_next_game(database, fetch_json):
    await insert_games(
        database,
        build_game("2025-A-1", date=date(2025, 4, 1)),
        build_game("2026-A-1", date=TOMORROW),
        build_game("2027-A-1", date=date(2027, 3, 27)),
    )

    assert await fetch_json("/seasons") == {"seasons": [2027, 2026, 2025], "current_season": 2026}


async def test_current_season_is_the_newest_in_the_off_season(database, fetch_json):
    await insert_games(
        database,
        build_game("2024-A-1", date=date(2024, 4, 1)),
        build_game("2025-A-1", date=date(2025, 4, 1)),
    )

    assert (await fetch_json("/seasons"))["current_season"] == 2025


async def test_season_list_is_empty_before_the_first_import(fetch_json):
    assert await fetch_json("/seasons") == {"seasons": [], "current_season": None}


async def test_postponed_date_points_to_the_new_date_and_has_no_score(database, fetch_json):
    earlier_dates = (build_earlier_date(YESTERDAY),)
    await create_game(database, status=GameStatus.FINAL, home_score=4, earlier_dates=earlier_dates)

    entries = (await fetch_json(SCHEDULE_PATH))["entries"]

    assert [
        (entry["date"], entry["status"], entry["rescheduled_date"], entry["home_score"])
        for entry in entries
    ] == [("2026-09-11", "postponed", "2026-09-12", 0), ("2026-09-12", "final", None, 4)]


async def test_make_up_game_does_not_inherit_the_theme_day(database, fetch_json):
    await create_game(database, earlier_dates=(build_earlier_date(YESTERDAY),))
    await insert_rows(database, ThemeDay(date=YESTERDAY, team_id=DRAGONS, title="搖滾之夜"))

    entries = (await fetch_json(SCHEDULE_PATH))["entries"]

    assert [entry["theme_day"] for entry in entries] == ["搖滾之夜", None]


async def test_former_club_keeps_the_leagues_name(database, fetch_json):
    await apply_schedule(database, build_schedule_game(away_team=TeamRef("AJK011", "Lamigo")))

    teams = (await fetch_json(SCHEDULE_PATH))["teams"]

    assert {team["id"]: team["name"]["en"] for team in teams} == {
        "AAA011": "Wei Chuan Dragons",
        "AJK011": "Lamigo",
    }


async def test_unknown_venue_is_listed_without_coordinates(database, fetch_json):
    await apply_schedule(
        database,
        build_schedule_game("2026-A-1", venue_name="嘉義縣"),
        build_schedule_game("2026-A-2", venue_name="嘉義市"),
    )

    venues = (await fetch_json(SCHEDULE_PATH))["venues"]

    assert [(venue["short_name"]["zh"], venue["has_coordinates"]) for venue in venues] == [
        ("嘉義市", True),
        ("嘉義縣", False),
    ]


async def test_renamed_venue_is_one_venue(database, fetch_json):
    await apply_schedule(
        database,
        build_schedule_game("2026-A-1", venue_name="桃園"),
        build_schedule_game("2026-A-2", venue_name="樂天桃園"),
    )

    assert [venue["id"] for venue in (await fetch_json(SCHEDULE_PATH))["venues"]] == ["taoyuan"]
