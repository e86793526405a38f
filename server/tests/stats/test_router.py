import pytest

from tests.league.builders import AWAY_TEAM
from tests.league.html_builders import (
    build_page,
    build_period_tables,
    build_standings_history,
    build_standings_row,
)

PATHS = ["/standings", "/team-stats", "/leaderboards"]


@pytest.mark.parametrize("path", PATHS)
async def test_request_without_a_token_is_refused(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 401


@pytest.mark.parametrize("path", PATHS)
async def test_response_is_empty_before_the_first_import(get_json, path):
    response = await get_json(path)

    assert (response["season"], response["updated_at"], response["tables"]) == (None, None, [])


async def test_out_of_range_season_is_refused(guest_client):
    response = await guest_client.get("/standings", params={"season": 10**12})

    assert response.json()["code"] == "invalid_request"


async def test_standings_have_both_halves_and_the_full_year(importer, get_json):
    await importer.import_stats_if_due()

    tables = (await get_json("/standings"))["tables"]

    assert [table["period"] for table in tables] == ["first_half", "second_half", "full_year"]


async def test_standings_row_has_record_streak_and_last_ten(importer, get_json):
    await importer.import_stats_if_due()

    [row] = (await get_json("/standings"))["tables"][0]["rows"]

    assert row == {
        "team_id": "AAA011",
        "team_name": "味全龍",
        "rank": 1,
        "wins": 24,
        "losses": 13,
        "ties": 1,
        "win_percentage": 0.649,
        "games_behind": 0,
        "streak": {"kind": "win", "length": 6},
        "last_ten": {"wins": 7, "losses": 2, "ties": 1},
    }


async def test_teams_with_a_shared_rank_keep_the_leagues_order(importer, site, get_json):
    rows = build_standings_row(AWAY_TEAM, rank=1), build_standings_row(rank=1)
    site.bodies["/standings/seasonaction"] = build_period_tables(*rows)
    await importer.import_stats_if_due()

    rows = (await get_json("/standings"))["tables"][0]["rows"]

    assert [(row["team_id"], row["rank"]) for row in rows] == [("ACN011", 1), ("AAA011", 1)]


@pytest.mark.parametrize(
    ("title", "expected"), [("2026年 上半季", "first_half"), ("2026年 下半季", "second_half")]
)
async def test_current_period_is_the_latest_started_half(importer, site, get_json, title, expected):
    site.bodies["/standings/season"] = build_page(title=title)
    await importer.import_stats_if_due()

    assert (await get_json("/standings"))["current_period"] == expected


async def test_past_season_can_list_a_former_club(importer, site, get_json):
    row = build_standings_row({"Code": "AJK011", "Name": "Lamigo"})
    site.bodies["/standings/historyaction"] = build_standings_history(row)
    await importer.import_stats_if_due()

    standings = await get_json("/standings", season=2025)

    assert standings["tables"][0]["rows"][0]["team_name"] == "Lamigo"


async def test_team_stats_have_three_groups_per_period(importer, get_json):
    await importer.import_stats_if_due()

    tables = (await get_json("/team-stats"))["tables"]

    assert [table["group"] for table in tables] == ["batting", "pitching", "fielding"] * 3


async def test_team_stats_table_lists_exactly_the_stats_of_its_rows(importer, get_json):
    await importer.import_stats_if_due()

    tables = (await get_json("/team-stats"))["tables"]

    row_stats = [sorted(table["rows"][0]["values"]) for table in tables]
    assert [sorted(table["stats"]) for table in tables] == row_stats


async def test_leaderboards_have_all_ten_categories(importer, get_json):
    await importer.import_stats_if_due()

    tables = (await get_json("/leaderboards"))["tables"]

    assert " ".join(table["stat"] for table in tables) == "AVG HR RBI H SB ERA SO SV W HLD"


async def test_leaderboard_row_has_player_team_and_value(importer, get_json):
    await importer.import_stats_if_due()

    [row] = (await get_json("/leaderboards"))["tables"][0]["rows"]

    assert row == {
        "rank": 1,
        "player_id": "0000009001",
        "player_name": "周柏宇",
        "team_id": "AAA011",
        "team_name": "味全龍",
        "value": 0.334,
    }
