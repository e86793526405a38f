import httpx
import pytest

from homestand.league.codes import GameStatus
from tests.league.html_builders import (
    build_leaderboards_page,
    build_page,
    build_period_tables,
    build_standings_history,
    build_standings_row,
)
from tests.support.games import create_game


@pytest.fixture
def run_job(importer, clock):
    """Returns a function that advances the clock by the given duration and runs the job."""

    async def run(**duration):
        clock.advance(**duration)
        await importer.import_stats_if_due()

    return run


def count_imports(site):
    return site.paths.count("/standings/season")


def get_first_row(response):
    return response["tables"][0]["rows"][0]


def publish_empty_2027_season(site):
    row = build_standings_row(record="0-0-0", streak="", last_ten="")
    site.bodies["/standings/season"] = build_page(title="2027年 上半季")
    site.bodies["/standings/seasonaction"] = build_period_tables(row)
    site.bodies["/stats/toplist"] = build_leaderboards_page(season=2027)


async def test_first_run_imports_this_season_and_last(run_job, get_json):
    await run_job()

    assert (await get_json("/standings"))["seasons"] == [2026, 2025]


async def test_first_import_before_opening_day_serves_last_season(run_job, site, get_json):
    publish_empty_2027_season(site)

    await run_job()

    assert (await get_json("/standings"))["season"] == 2026


@pytest.mark.parametrize("path", ["/standings", "/team-stats", "/leaderboards"])
async def test_last_season_is_served_unchanged_until_opening_day(run_job, site, get_json, path):
    await run_job()
    expected = await get_json(path)
    publish_empty_2027_season(site)

    await run_job(days=150)

    assert await get_json(path) == expected


async def test_final_standings_replace_a_partly_imported_season(run_job, site, get_json):
    await run_job()
    publish_empty_2027_season(site)
    final_row = build_standings_row(record="39-0-21")
    site.bodies["/standings/historyaction"] = build_standings_history(final_row)

    await run_job(days=150)

    assert get_first_row(await get_json("/standings"))["wins"] == 39


async def test_last_season_is_read_only_once(run_job, site):
    await run_job()
    await run_job(hours=6)

    assert site.paths.count("/standings/historyaction") == 1


@pytest.mark.parametrize(("hours", "expected_count"), [(5, 1), (6, 2)])
async def test_tables_are_read_every_six_hours_without_games(run_job, site, hours, expected_count):
    await run_job()
    await run_job(hours=hours)

    assert count_imports(site) == expected_count


async def test_standings_are_refreshed_when_a_game_ends(run_job, site, database, clock, get_json):
    await run_job()
    site.bodies["/standings/seasonaction"] = build_period_tables(
        build_standings_row(record="25-1-13")
    )
    await create_game(database, status=GameStatus.FINAL, ended_at=clock.now())

    await run_job(seconds=15)

    assert get_first_row(await get_json("/standings"))["wins"] == 25


async def test_tables_are_read_four_times_after_a_game(run_job, site, database, clock):
    await create_game(database, status=GameStatus.FINAL, ended_at=clock.now())

    for _ in range(15):
        await run_job(minutes=10)

    assert count_imports(site) == 4


async def test_unknown_layout_keeps_the_stored_standings(run_job, site, get_json):
    await run_job()
    expected = await get_json("/standings")
    site.bodies["/standings/seasonaction"] = b"<div>redesigned</div>"

    await run_job(hours=6)

    assert await get_json("/standings") == expected


async def test_standings_failure_does_not_stop_the_leaderboards(run_job, site, get_json):
    site.enqueue_responses("/standings/season", httpx.Response(503))

    await run_job()

    assert (await get_json("/leaderboards"))["season"] == 2026


@pytest.mark.parametrize(("minutes", "expected_count"), [(4, 1), (5, 2)])
async def test_failed_import_is_retried_after_five_minutes(run_job, site, minutes, expected_count):
    site.enqueue_responses("/standings/season", httpx.Response(503))

    await run_job()
    await run_job(minutes=minutes)

    assert count_imports(site) == expected_count


async def test_retry_delay_doubles_after_each_failure(run_job, site):
    site.bodies["/standings/seasonaction"] = b"<div>redesigned</div>"

    for minutes in (0, 5, 9):
        await run_job(minutes=minutes)

    assert count_imports(site) == 2
