import pytest
from fastapi import FastAPI, Request, Response

from dev.http_server import serve_in_background
from homestand.games.models import Game, ThemeDay
from homestand.stats.models import StandingRow
from tests.league.builders import build_schedule_body, build_schedule_row
from tests.support.database import select_rows
from tests.support.games import DRAGONS, TODAY, TOMORROW, build_game, insert_games

HEADER = "date,team,title\n"


@pytest.fixture
async def import_csv(database, run_command, tmp_path):
    await insert_games(database, build_game("2026-A-1"), build_game("2026-A-2", date=TOMORROW))

    async def import_text(text, encoding="utf-8"):
        path = tmp_path / "theme-days.csv"
        path.write_bytes(text.encode(encoding))
        return await run_command("import-theme-days", str(path))

    return import_text


@pytest.fixture
async def served_league(league, monkeypatch):
    site = FastAPI()

    @site.api_route("/{path:path}", methods=["GET", "POST"])
    async def respond(path: str, request: Request):
        return Response(league.find_response(f"/{path}", await request.form()))

    async with serve_in_background(site) as url:
        monkeypatch.setenv("LEAGUE_SITE_URL", url)
        monkeypatch.setenv("LEAGUE_REQUEST_SPACING_SECONDS", "0")
        yield league


async def load_theme_days(database):
    return sorted(
        (day.date, day.team_id, day.title) for day in await select_rows(database, ThemeDay)
    )


async def test_import_season_stores_its_games(database, served_league, run_command):
    served_league.schedules[2019, "A"] = build_schedule_body(build_schedule_row(Year="2019"))

    result = await run_command("import-season", "2019")

    assert result.exit_code == 0
    assert [game.id for game in await select_rows(database, Game)] == ["2019-A-1"]


async def test_import_season_stores_past_standings(database, served_league, run_command):
    served_league.schedules[2019, "A"] = build_schedule_body(build_schedule_row(Year="2019"))

    await run_command("import-season", "2019")

    assert {row.season for row in await select_rows(database, StandingRow)} == {2019}


async def test_import_season_fails_for_an_unpublished_year(served_league, run_command):
    result = await run_command("import-season", "2040")

    assert (result.exit_code, result.output) == (1, "The league lists no games for 2040.\n")


async def test_league_address_has_no_default(run_command, monkeypatch, tmp_path):
    monkeypatch.delenv("LEAGUE_SITE_URL", raising=False)
    monkeypatch.chdir(tmp_path)

    assert "LEAGUE_SITE_URL: Field required" in (await run_command("import-season", "2019")).output


@pytest.mark.parametrize(
    "text",
    [
        HEADER + "2026-09-12,AAA011,搖滾之夜",
        "\ufeffDate,Team,Title\r\n2026/9/12,aaa,搖滾之夜\r\n,,\r\n",
        "主題,主隊,日期,備註\n搖滾之夜,味全龍隊,2026年9月12日（六）,煙火\n",
        '\n date , team , title \n２０２６／０９／１２, "Wei-Chuan Dragons",\u3000搖滾之夜 \n',
        "2026 主題日,,\n" + HEADER + "2026/9/12 00:00,味全,搖滾之夜\n",
        HEADER + "2026.9.12,Dragons,搖滾之夜\n" * 2,
        "date;team;title\n2026-09-12;味全;搖滾之夜",
    ],
    ids=["plain", "excel", "chinese", "spaces", "title_row", "repeated_row", "semicolons"],
)
async def test_usual_spellings_give_the_same_theme_day(database, import_csv, text):
    await import_csv(text)

    assert await load_theme_days(database) == [(TODAY, DRAGONS, "搖滾之夜")]


@pytest.mark.parametrize(
    "text",
    [
        HEADER + "2026/9/12～2026/9/13,味全,搖滾之夜",
        HEADER + "2026-09-12 - 2026-09-13,味全,搖滾之夜",
        "date,end_date,team,title\n2026-09-12,2026-09-13,味全,搖滾之夜",
    ],
)
async def test_range_gives_a_theme_day_for_each_date(database, import_csv, text):
    await import_csv(text)

    assert [theme_date for theme_date, *_ in await load_theme_days(database)] == [TODAY, TOMORROW]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("9/12/2026,味全,A", "date '9/12/2026' must be year, month and day"),
        ("2026-02-30,味全,A", "date '2026-02-30' does not exist"),
        ("2026-09-13~2026-09-12,味全,A", "date range 2026-09-13 to 2026-09-12 must cover"),
        ("2026-09-14,味全,A", "team_id=AAA011 has no home game on 2026-09-14"),
        ("2026-09-13,Yankees,A", "team 'Yankees' is not the code or name of a club"),
        ("2026-09-13,味全", "title is empty"),
        ("2026-09-13,味全,A\x00", r"title 'A\x00' has a control character"),
        ("2026-09-13,味全," + "長" * 61, "title has 61 characters"),
        ("2026-09-13,味全,Rock, Paper", "more cells than the header"),
        ("2026-09-12,味全,A", "an earlier row gives 2026-09-12 the title '搖滾之夜'"),
    ],
)
async def test_bad_row_is_named_and_nothing_is_imported(database, import_csv, row, expected_cause):
    result = await import_csv(f"{HEADER}2026-09-12,味全,搖滾之夜\n{row}\n")

    assert f"row 3: {expected_cause}" in result.output
    assert (result.exit_code, await load_theme_days(database)) == (1, [])


async def test_every_bad_row_is_named(import_csv):
    result = await import_csv(f"{HEADER},味全,A\n\n2026-09-12,,A\n")

    assert result.output.splitlines()[1:] == ["  row 2: date is empty", "  row 4: team is empty"]


async def test_missing_header_names_the_columns(import_csv):
    result = await import_csv("2026-09-12,味全,搖滾之夜\n")

    assert "no header row has the columns date, team, title" in result.output


async def test_big5_file_is_refused_with_the_fix(import_csv):
    result = await import_csv(HEADER + "2026-09-12,味全,搖滾之夜", encoding="big5")

    assert 'save it as "CSV UTF-8"' in result.output
