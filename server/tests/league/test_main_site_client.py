import asyncio

import httpx
import pytest

from homestand.league.codes import GameKind, GameStatus, SeasonPeriod
from homestand.league.errors import (
    LeagueBlockedError,
    LeagueNoDataError,
    LeagueParseError,
    LeagueUnavailableError,
)
from homestand.league.game_id import GameId
from tests.league.builders import build_main_game_body
from tests.league.html_builders import FORM_TOKEN, HEADER_TOKEN, build_page

GAME_ID = GameId.parse("2026-A-1")


async def test_game_request_carries_the_form_token_and_the_game_id(site, main_client):
    await main_client.fetch_game(GAME_ID)

    assert site.get_forms("/box/getlive") == [
        {
            "__RequestVerificationToken": FORM_TOKEN,
            "Year": "2026",
            "KindCode": "A",
            "GameSno": "1",
            "PrevOrNext": "",
            "PresentStatus": "",
        }
    ]


async def test_schedule_request_carries_the_header_token_of_its_own_script(site, main_client):
    await main_client.fetch_schedule(2026, GameKind.REGULAR_SEASON)

    assert site.requests[-1].headers["RequestVerificationToken"] == HEADER_TOKEN


async def test_schedule_request_selects_a_whole_season_of_one_kind(site, main_client):
    await main_client.fetch_schedule(2025, GameKind.PLAYOFF)

    assert site.get_forms("/schedule/getgamedatas") == [
        {"calendar": "2025/01/01", "location": "", "kindCode": "E"}
    ]


async def test_post_has_the_headers_of_the_sites_own_script(site, main_client):
    await main_client.fetch_game(GAME_ID)

    headers = site.requests[-1].headers
    assert headers["X-Requested-With"] == "XMLHttpRequest"
    assert headers["Referer"] == "https://league.example.com/box"


async def test_cookie_of_the_token_page_is_sent_with_the_post(site, main_client):
    cookie = "__RequestVerificationToken=abc"
    page = httpx.Response(200, content=build_page(), headers={"Set-Cookie": f"{cookie}; Path=/"})
    site.enqueue_responses("/box", page)

    await main_client.fetch_game(GAME_ID)

    assert site.requests[-1].headers["Cookie"] == cookie


async def test_concurrent_reads_load_the_token_once(site, main_client):
    await asyncio.gather(*(main_client.fetch_game(GAME_ID) for _ in range(3)))

    assert site.paths.count("/box") == 1


async def test_rejected_token_is_replaced(site, main_client):
    await main_client.fetch_game(GAME_ID)
    site.bodies["/box"] = build_page(form_token="new-token")
    site.enqueue_responses("/box/getlive", httpx.Response(500))

    await main_client.fetch_game(GAME_ID)

    assert site.get_forms("/box/getlive")[-1]["__RequestVerificationToken"] == "new-token"


async def test_token_is_reloaded_only_once_per_read(site, main_client):
    site.enqueue_responses("/box/getlive", httpx.Response(500), httpx.Response(500))

    with pytest.raises(LeagueUnavailableError, match="status 500"):
        await main_client.fetch_game(GAME_ID)

    assert site.paths == ["/box", "/box/getlive"] * 2


async def test_cached_page_without_the_header_token_is_a_block(site, main_client):
    site.bodies["/schedule"] = build_page()

    with pytest.raises(LeagueBlockedError, match="without a token"):
        await main_client.fetch_schedule(2026, GameKind.REGULAR_SEASON)


async def test_response_for_another_game_is_rejected(main_client):
    with pytest.raises(LeagueParseError, match="expected game 2026-A-2, got 2026-A-1"):
        await main_client.fetch_game(GameId.parse("2026-A-2"))


async def test_unsuccessful_response_is_not_cached(site, main_client):
    site.enqueue_responses("/box/getlive", httpx.Response(200, json={"Success": False}))
    with pytest.raises(LeagueNoDataError):
        await main_client.fetch_game(GAME_ID)

    report = await main_client.fetch_game(GAME_ID)

    assert report.header.id == GAME_ID


async def test_pregame_response_is_not_cached(site, main_client):
    pregame = httpx.Response(200, content=build_main_game_body(GameStatus=1))
    site.enqueue_responses("/box/getlive", pregame)
    await main_client.fetch_game(GAME_ID)

    report = await main_client.fetch_game(GAME_ID)

    assert report.header.status is GameStatus.LIVE


async def test_current_standings_have_the_season_of_the_page_title(site, main_client):
    site.bodies["/standings/season"] = build_page(title="2025年 下半季")

    assert (await main_client.fetch_current_standings()).season == 2025


async def test_current_standings_request_each_period(site, main_client):
    tables = await main_client.fetch_current_standings()

    codes = [form["SeasonCode"] for form in site.get_forms("/standings/seasonaction")]
    assert dict(zip(tables.periods, codes, strict=True)) == {
        SeasonPeriod.FIRST_HALF: "1",
        SeasonPeriod.SECOND_HALF: "2",
        SeasonPeriod.FULL_YEAR: "0",
    }


async def test_second_half_is_not_requested_during_the_first(site, main_client):
    site.bodies["/standings/season"] = build_page(title="2026年 上半季")

    tables = await main_client.fetch_current_standings()

    assert SeasonPeriod.SECOND_HALF not in tables.periods


async def test_past_standings_come_from_the_history_endpoint(site, main_client):
    await main_client.fetch_past_standings(2024)

    assert [form["Year"] for form in site.get_forms("/standings/historyaction")] == ["2024"]


async def test_leaderboards_need_no_token(site, main_client):
    await main_client.fetch_leaderboards()

    assert site.paths == ["/stats/toplist"]
