from datetime import UTC, datetime, timedelta

from homestand.games.models import ThemeDay
from homestand.league.codes import GameStatus, SeasonPeriod
from tests.support.database import insert_rows
from tests.support.games import (
    DRAGONS,
    GAME_ID,
    TODAY,
    TOMORROW,
    YESTERDAY,
    build_earlier_date,
    build_game,
    create_game,
    get_start_time,
    insert_games,
)


def get_ids(games):
    return [game["id"] for game in games]


async def test_games_are_ordered_by_start_time(database, fetch_json):
    await insert_games(
        database,
        build_game("2026-A-1"),
        build_game("2026-A-2", start_time=get_start_time(TODAY) - timedelta(hours=1)),
        build_game("2026-A-3", date=TOMORROW),
    )

    assert get_ids((await fetch_json("/games/today"))["games"]) == ["2026-A-2", "2026-A-1"]


async def test_date_changes_at_midnight_in_taipei(clock, fetch_json):
    clock.set_time(datetime(2026, 9, 12, 15, 59, tzinfo=UTC))
    before_midnight = await fetch_json("/games/today")
    clock.advance(minutes=1)
    after_midnight = await fetch_json("/games/today")

    assert (before_midnight["date"], after_midnight["date"]) == ("2026-09-12", "2026-09-13")


async def test_game_still_live_after_midnight_stays_listed(database, fetch_json):
    await create_game(database, date=YESTERDAY, status=GameStatus.LIVE)

    assert get_ids((await fetch_json("/games/today"))["games"]) == [GAME_ID]


async def test_yesterdays_finals_are_listed_before_the_first_pitch(database, fetch_json):
    await insert_games(
        database,
        build_game("2026-A-1", date=YESTERDAY, status=GameStatus.FINAL),
        build_game("2026-A-2", date=YESTERDAY, status=GameStatus.POSTPONED),
        build_game("2026-A-3"),
    )

    assert get_ids((await fetch_json("/games/today"))["yesterday_games"]) == ["2026-A-1"]


async def test_yesterdays_finals_are_dropped_at_the_first_pitch(database, fetch_json):
    await insert_games(
        database,
        build_game("2026-A-1", date=YESTERDAY, status=GameStatus.FINAL),
        build_game("2026-A-2", status=GameStatus.LIVE),
    )

    assert (await fetch_json("/games/today"))["yesterday_games"] == []


async def test_day_without_games_lists_the_next_date_that_will_be_played(database, fetch_json):
    await insert_games(
        database,
        build_game("2026-A-1", date=TOMORROW, status=GameStatus.POSTPONED),
        build_game("2026-A-2", date=TODAY + timedelta(days=2)),
        build_game("2026-A-3", date=TODAY + timedelta(days=3)),
    )

    today = await fetch_json("/games/today")

    assert (today["next_game_date"], get_ids(today["next_games"])) == ("2026-09-14", ["2026-A-2"])


async def test_next_game_date_is_null_if_only_a_cancelled_game_remains(database, fetch_json):
    await create_game(database, "2026-C-7", date=TOMORROW, status=GameStatus.CANCELLED)

    assert (await fetch_json("/games/today"))["next_game_date"] is None


async def test_game_moved_away_from_today_is_listed_with_its_new_date(database, fetch_json):
    await create_game(database, date=TOMORROW, earlier_dates=(build_earlier_date(TODAY),))

    [game] = (await fetch_json("/games/today"))["games"]

    assert (game["status"], game["rescheduled_date"]) == ("postponed", "2026-09-13")


async def test_game_has_its_home_clubs_theme_day(database, fetch_json):
    await create_game(database)
    await insert_rows(database, ThemeDay(date=TODAY, team_id=DRAGONS, title="搖滾之夜"))

    [game] = (await fetch_json("/games/today"))["games"]

    assert game["theme_day"] == "搖滾之夜"


async def test_records_count_the_finals_of_the_same_half_season(database, fetch_json):
    final = {"date": TODAY - timedelta(days=5), "status": GameStatus.FINAL}
    await insert_games(
        database,
        build_game("2026-A-1", **final, away_score=9, season_half=SeasonPeriod.FIRST_HALF),
        build_game("2026-A-201", **final, home_score=3),
        build_game("2026-A-202", **final),
        build_game("2026-A-203", status=GameStatus.LIVE, away_score=1),
    )

    [game] = (await fetch_json("/games/today"))["games"]

    assert game["home_record"] == {"wins": 1, "losses": 0, "ties": 1}
    assert game["away_record"] == {"wins": 0, "losses": 1, "ties": 1}
