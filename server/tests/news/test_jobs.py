from datetime import timedelta

import pytest

from homestand.games.models import Game
from homestand.games.teams import build_team
from homestand.league.codes import GameStatus
from homestand.league.types import TeamRef
from tests.news.builders import (
    build_first_half,
    build_playoff,
    build_second_half,
    build_taiwan_series,
)
from tests.support.database import insert_rows, select_rows
from tests.support.games import insert_games, update_game


@pytest.fixture
async def regular_season(database):
    """The Dragons have won the first half and the Brothers the second."""
    await insert_games(database, *build_first_half(), *build_second_half())


async def test_no_news_is_derived_without_games(run_job):
    assert await run_job() == []


async def test_half_season_winner_is_announced_in_both_languages(database, run_job):
    await insert_games(database, *build_first_half())

    [item] = await run_job()

    assert item.title_en == "Dragons clinch the first-half title"
    assert item.title_zh == "味全龍勇奪上半季冠軍"


@pytest.mark.usefixtures("regular_season")
async def test_postseason_is_announced_in_order(database, run_job):
    await insert_games(database, *build_playoff("HH"), *build_taiwan_series("HHHH"))

    items = await run_job()

    assert [(item.category, item.title_en) for item in items[2:]] == [
        ("playoffs", "Playoff series: Lions vs. Brothers"),
        ("playoffs", "Brothers reach the Taiwan Series"),
        ("playoffs", "Taiwan Series: Brothers vs. Dragons"),
        ("champion", "Dragons win the 2026 Taiwan Series"),
    ]


@pytest.mark.usefixtures("regular_season")
async def test_level_series_score_is_explained_by_the_advantage(database, run_job):
    await insert_games(database, *build_playoff("HAAH"))

    item = (await run_job())[-1]

    assert item.body_en == (
        "The CTBC Brothers go 2–2 against the Uni-President Lions to take the series."
        " The Brothers started with a one-win advantage."
    )


@pytest.mark.usefixtures("regular_season")
async def test_matchup_with_a_placeholder_team_is_not_announced(database, run_job):
    await insert_rows(database, build_team(TeamRef("TBD011", "未定")))
    await insert_games(database, *build_taiwan_series("----", away="TBD011"))

    assert [item for item in await run_job() if item.category == "playoffs"] == []


@pytest.mark.usefixtures("regular_season")
async def test_second_run_publishes_nothing_new(run_job, clock):
    first_items = await run_job()
    clock.advance(minutes=1)

    assert await run_job() == first_items


async def test_recent_item_found_on_the_first_import_does_not_alert(database, run_job, clock):
    [game] = build_first_half()
    await insert_games(database, game)
    clock.set_time(game.ended_at + timedelta(minutes=5))

    [item] = await run_job()

    assert (item.should_alert, item.published_at) == (False, game.ended_at)


@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(minutes=5), True), (timedelta(days=2), False)]
)
async def test_later_item_alerts_only_while_it_is_recent(database, run_job, clock, age, expected):
    [game] = build_first_half("-")
    await insert_games(database, game)
    await run_job()
    await update_game(
        database, game.id, status=GameStatus.FINAL, home_score=1, ended_at=clock.now() - age
    )

    [item] = await run_job()

    assert item.should_alert is expected


@pytest.mark.usefixtures("regular_season")
async def test_newly_scheduled_matchup_alerts(database, run_job, clock):
    games = build_playoff("----")
    clock.set_time(games[0].start_time - timedelta(days=3))
    await run_job()
    await insert_games(database, *games)

    item = (await run_job())[-1]

    assert (item.game_id, item.should_alert) == ("2026-E-1", True)


async def test_corrected_result_rewrites_the_existing_item(database, run_job):
    [game] = build_first_half()
    await insert_games(database, game)
    [original_item] = await run_job()
    await update_game(database, game.id, away_score=2)

    [item] = await run_job()

    assert (item.id, item.title_en) == (original_item.id, "Lions clinch the first-half title")


@pytest.mark.usefixtures("regular_season")
@pytest.mark.parametrize(
    ("results", "expected_ids"), [("HHHAA--", set()), ("HHHAH--", {"2026-C-6", "2026-C-7"})]
)
async def test_games_are_cancelled_once_the_series_is_decided(
    database, run_job, results, expected_ids
):
    await insert_games(database, *build_taiwan_series(results))

    await run_job()

    games = await select_rows(database, Game)
    assert {game.id for game in games if game.status is GameStatus.CANCELLED} == expected_ids
