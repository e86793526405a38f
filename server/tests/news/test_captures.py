"""Contract test that replays the saved 2026 postseason, one day list at a time."""

from datetime import timedelta

import pytest

from homestand.games.models import Game
from homestand.league.codes import GameStatus
from tests.league.day_lists import parse_day_list
from tests.news.builders import build_first_half, build_second_half
from tests.support.captures import find_captures
from tests.support.database import select_rows
from tests.support.games import BROTHERS, DRAGONS, build_game, insert_games


def convert_header(header):
    return build_game(
        str(header.id),
        status=header.status,
        start_time=header.start_time,
        away_team_id=header.away_team.id,
        home_team_id=header.home_team.id,
        away_score=header.away_score,
        home_score=header.home_score,
    )


@pytest.fixture
async def announcements(database, clock, run_job):
    """The date and Chinese title of each item that alerts during the replay."""
    paths = find_captures("schedule-2026-10-*.json")
    # No capture holds the completed regular season, so one game stands for each half.
    await insert_games(database, *build_first_half(home=DRAGONS), *build_second_half(home=BROTHERS))
    await run_job()

    announcements_by_id = {}
    for path in paths:
        headers = parse_day_list(path.read_bytes())
        async with database.begin() as session:
            for header in headers:
                await session.merge(convert_header(header))
        clock.set_time(max(header.start_time for header in headers) + timedelta(hours=4))
        for item in await run_job():
            if item.should_alert:
                announcements_by_id.setdefault(item.id, (f"{headers[0].date:%m-%d}", item.title_zh))
    return list(announcements_by_id.values())


def test_each_series_winner_is_announced_once_on_the_deciding_date(announcements):
    assert announcements == [("10-12", "中信兄弟晉級台灣大賽"), ("10-26", "味全龍奪下2026年總冠軍")]


@pytest.mark.usefixtures("announcements")
async def test_unplayed_game_seven_is_cancelled(database):
    games = await select_rows(database, Game)

    assert [game.id for game in games if game.status is GameStatus.CANCELLED] == ["2026-C-7"]
