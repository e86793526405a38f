from datetime import date, datetime, timedelta
from itertools import count

import pytest

from homestand.games.models import ThemeDay
from homestand.league.codes import GameStatus, Half
from tests.support.database import insert_rows
from tests.support.game_reports import apply_reports, build_home_run, build_report
from tests.support.games import DRAGONS, HAWKS, TODAY, create_game, get_start_time, update_game

OPENING_DAY = date(2026, 3, 28)
WIN = {"status": GameStatus.FINAL, "home_score": 1}
LOSS = {"status": GameStatus.FINAL, "away_score": 1}
TIE = {"status": GameStatus.FINAL}
AWAY_GAME = {"away_team_id": DRAGONS, "home_team_id": HAWKS}
AWAY_WIN = LOSS | AWAY_GAME
HOME_VENUE_IDS = [
    "tianmu",
    "xinzhuang",
    "taoyuan",
    "intercontinental",
    "asia-pacific",
    "chengcing-lake",
]
HOME_VENUE_GAMES = [{"venue_id": venue_id} for venue_id in HOME_VENUE_IDS]


@pytest.fixture(autouse=True)
async def opening_game(database):
    await create_game(database, "2026-A-1", date=OPENING_DAY)


@pytest.fixture
def attend_game(database, clock, post_check_in):
    """Returns a function that creates the next day's game and checks in at its start."""
    indexes = count()

    async def attend(kind="A", **overrides):
        index = next(indexes)
        values = {"date": TODAY + timedelta(days=index)} | overrides
        game = await create_game(database, f"2026-{kind}-{301 + index}", **values)
        clock.set_time(game.start_time)
        return (await post_check_in(game.id, game.venue_id)).json()

    return attend


async def get_achievement(client, code):
    achievements = (await client.get("/achievements")).json()
    return next(achievement for achievement in achievements if achievement["code"] == code)


@pytest.mark.parametrize(
    ("games", "expected_codes"),
    [
        ([{}], ["check_ins_1"]),
        ([{}] * 2, []),
        ([{}] * 5, ["check_ins_5"]),
        ([{}] * 10, ["check_ins_10"]),
        (HOME_VENUE_GAMES[:3], ["venues_3"]),
        (HOME_VENUE_GAMES[:5], ["check_ins_5", "venues_5"]),
        (HOME_VENUE_GAMES, ["all_home_venues"]),
        ([*HOME_VENUE_GAMES[:5], {"venue_id": "douliu"}], []),
        ([{}, {"venue_id": "hualien"}], ["east_coast"]),
        ([{}, {"venue_id": "taitung"}], ["east_coast"]),
        ([{}, {"venue_id": "taipei-dome"}], ["taipei_dome"]),
        ([{}, AWAY_GAME], ["away_game"]),
        ([{}, {"date": OPENING_DAY}], ["opening_day"]),
        ([{}, {"kind": "E"}], ["playoff_game"]),
        ([{}, {"kind": "C"}], ["taiwan_series_game"]),
        ([WIN, AWAY_WIN, WIN], ["win_streak_3"]),
        ([WIN, TIE, WIN, WIN], ["win_streak_3"]),
        ([WIN, LOSS, WIN, WIN], []),
    ],
)
async def test_check_in_returns_only_what_it_unlocked(attend_game, games, expected_codes):
    results = [await attend_game(**game) for game in games]

    assert results[-1]["unlocked_achievements"] == expected_codes


async def test_new_fan_has_eighteen_locked_achievements(client):
    achievements = (await client.get("/achievements")).json()

    assert [achievement["unlocked_at"] for achievement in achievements] == [None] * 18


@pytest.mark.parametrize("target", [30, 60])
async def test_locked_achievement_shows_its_progress(client, attend_game, target):
    await attend_game()

    achievement = await get_achievement(client, f"check_ins_{target}")

    assert (achievement["progress"], achievement["target"]) == (1, target)


async def test_later_check_in_keeps_the_unlock_time(client, attend_game):
    await attend_game()
    await attend_game()

    achievement = await get_achievement(client, "check_ins_1")

    assert datetime.fromisoformat(achievement["unlocked_at"]) == get_start_time(TODAY)


async def test_theme_day_of_the_home_club_unlocks(database, attend_game):
    await insert_rows(database, ThemeDay(date=TODAY, team_id=DRAGONS, title="家庭日"))

    assert "theme_day" in (await attend_game())["unlocked_achievements"]


@pytest.mark.parametrize(
    ("code", "inning", "half", "status", "expected_progress"),
    [
        ("extra_innings", 10, Half.TOP, GameStatus.FINAL, 1),
        ("extra_innings", 10, Half.TOP, GameStatus.LIVE, 0),
        ("extra_innings", 9, Half.TOP, GameStatus.FINAL, 0),
        ("walk_off_win", 9, Half.BOTTOM, GameStatus.FINAL, 1),
        ("walk_off_win", 8, Half.BOTTOM, GameStatus.FINAL, 0),
        ("walk_off_win", 9, Half.TOP, GameStatus.FINAL, 0),
    ],
)
async def test_result_achievement_follows_the_last_run(
    database, client, attend_game, code, inning, half, status, expected_progress
):
    await attend_game()

    await apply_reports(database, build_report(build_home_run(half, inning=inning), status=status))

    assert (await get_achievement(client, code))["progress"] == expected_progress


async def test_result_achievement_is_dated_at_the_final(client, attend_game, clock):
    for _ in range(3):
        await attend_game(**WIN)

    achievement = await get_achievement(client, "win_streak_3")

    assert datetime.fromisoformat(achievement["unlocked_at"]) == clock.now() + timedelta(hours=3)


async def test_win_on_the_make_up_date_does_not_count(database, client, attend_game):
    await attend_game()

    await update_game(database, date=TODAY + timedelta(days=7), **WIN)

    assert (await get_achievement(client, "win_streak_3"))["progress"] == 0
