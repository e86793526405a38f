"""The access rules that both clients share, tested through the main site's client."""

import asyncio
from datetime import timedelta
from itertools import pairwise

import httpx
import pytest

from homestand.league.clients.main_site import MainSiteClient
from homestand.league.clients.request_queue import Priority
from homestand.league.errors import LeagueBlockedError, LeagueUnavailableError
from homestand.league.game_id import GameId
from homestand.league.parsers.compression import MAX_BODY_BYTES
from tests.league.fake_site import USER_AGENT

GAME_ID = GameId.parse("2026-A-1")
GAME_PATH = "/box/getlive"

REFUSALS = {
    "403": httpx.Response(403),
    "428": httpx.Response(428),
    "429": httpx.Response(429),
    "rule 404": httpx.Response(404, text="NOT FOUND", headers={"X-Cache": "RULE"}),
    "challenge page": httpx.Response(200, html="<html><script>challenge()</script></html>"),
}


def build_cookie_check(path, status_code=308):
    return httpx.Response(
        status_code, headers={"Location": path, "Set-Cookie": "__chtcdn=abc; Path=/"}
    )


async def never_respond():
    await asyncio.Event().wait()


async def refuse_connection():
    raise httpx.ConnectError("connection refused")


@pytest.fixture
async def blocked_client(site, main_client):
    site.enqueue_responses(GAME_PATH, build_cookie_check(GAME_PATH), httpx.Response(403))
    with pytest.raises(LeagueBlockedError):
        await main_client.fetch_game(GAME_ID)
    site.requests.clear()
    return main_client


async def test_every_request_has_the_configured_user_agent(site, main_client):
    await main_client.fetch_game(GAME_ID)

    assert {request.headers["User-Agent"] for request in site.requests} == {USER_AGENT}


async def test_concurrent_reads_are_sent_one_second_apart(site, main_client):
    await asyncio.gather(main_client.fetch_game(GAME_ID), main_client.fetch_leaderboards())

    intervals = [later - earlier for earlier, later in pairwise(site.request_times)]
    assert intervals == [timedelta(seconds=1)] * 2


@pytest.mark.parametrize("status_code", [302, 307, 308])
@pytest.mark.parametrize("path", ["/box", GAME_PATH])
async def test_cookie_check_repeats_the_request_with_the_cookie(
    site, main_client, path, status_code
):
    site.enqueue_responses(path, build_cookie_check(path, status_code))

    await main_client.fetch_game(GAME_ID)

    first, second = (request for request in site.requests if request.url.path == path)
    assert (second.method, second.content) == (first.method, first.content)
    assert second.headers["Cookie"] == "__chtcdn=abc"


async def test_endless_cookie_check_is_a_block_after_three_retries(site, main_client):
    site.enqueue_responses("/box", *(build_cookie_check("/box") for _ in range(10)))

    with pytest.raises(LeagueBlockedError):
        await main_client.fetch_game(GAME_ID)

    assert len(site.requests) == 4


async def test_redirect_to_another_url_is_not_followed(site, main_client):
    site.enqueue_responses("/box", httpx.Response(302, headers={"Location": "/maintenance"}))

    with pytest.raises(LeagueUnavailableError, match="status 302"):
        await main_client.fetch_game(GAME_ID)


@pytest.mark.parametrize("refusal", REFUSALS)
async def test_refusal_is_a_block_for_twenty_minutes(site, main_client, clock, refusal):
    site.enqueue_responses(GAME_PATH, REFUSALS[refusal])

    with pytest.raises(LeagueBlockedError) as raised:
        await main_client.fetch_game(GAME_ID)

    assert raised.value.retry_at == clock.now() + timedelta(minutes=20)


async def test_no_request_is_sent_during_a_block(site, blocked_client, clock):
    clock.advance(minutes=19)

    with pytest.raises(LeagueBlockedError):
        await blocked_client.fetch_leaderboards()

    assert site.requests == []


async def test_requests_resume_with_the_same_cookies_after_a_block(site, blocked_client, clock):
    clock.advance(minutes=20)

    await blocked_client.fetch_game(GAME_ID)

    assert site.requests[0].headers["Cookie"] == "__chtcdn=abc"


async def test_queued_requests_are_not_sent_after_a_refusal(site, main_client):
    site.enqueue_responses("/stats/toplist", httpx.Response(403))
    reads = [main_client.fetch_leaderboards() for _ in range(3)]

    await asyncio.gather(*reads, return_exceptions=True)

    assert len(site.requests) == 1


@pytest.mark.parametrize(
    "failure",
    [httpx.Response(404), httpx.Response(503), refuse_connection],
    ids=["plain 404", "503", "connection failure"],
)
async def test_outage_does_not_block_the_next_read(site, main_client, failure):
    site.enqueue_responses(GAME_PATH, failure)
    with pytest.raises(LeagueUnavailableError):
        await main_client.fetch_game(GAME_ID)

    report = await main_client.fetch_game(GAME_ID)

    assert report.header.id == GAME_ID


async def test_request_without_a_response_times_out(site):
    client = site.create_client(MainSiteClient, timeout_seconds=0.01)
    site.enqueue_responses("/box", never_respond)

    with pytest.raises(LeagueUnavailableError, match="timeout_seconds"):
        await client.fetch_game(GAME_ID)


async def test_preempted_request_is_sent_again_after_the_live_read(site, main_client, clock):
    await main_client.fetch_game(GAME_ID)
    site.requests.clear()
    clock.advance(seconds=15)
    site.enqueue_responses("/stats/toplist", never_respond)

    await asyncio.gather(
        main_client.fetch_leaderboards(), main_client.fetch_game(GAME_ID, Priority.LIVE)
    )

    assert site.paths == ["/stats/toplist", GAME_PATH, "/stats/toplist"]


async def test_oversized_response_is_rejected(site, main_client):
    site.bodies[GAME_PATH] = b" " * (MAX_BODY_BYTES + 1)

    with pytest.raises(LeagueUnavailableError, match=f"more than {MAX_BODY_BYTES} bytes"):
        await main_client.fetch_game(GAME_ID)
