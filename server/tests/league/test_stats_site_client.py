import gzip

import httpx
import pytest

from homestand.league.clients.stats_site import StatsSiteClient
from homestand.league.errors import LeagueBlockedError, LeagueParseError
from homestand.league.game_id import GameId
from homestand.league.parsers.compression import MAX_BODY_BYTES
from tests.league.builders import build_stats_game_body

GAME_ID = GameId.parse("2026-A-1")
GAME_PATH = "/api/proxy/v1/games/2026-A-1"


@pytest.fixture
def stats_client(site):
    return site.create_client(StatsSiteClient)


def build_gzip_response(body):
    return httpx.Response(200, content=gzip.compress(body), headers={"Content-Encoding": "gzip"})


@pytest.mark.parametrize(
    "body", [build_stats_game_body(), gzip.compress(build_stats_game_body())], ids=["once", "twice"]
)
async def test_gzipped_response_is_decoded(site, stats_client, body):
    site.enqueue_responses(GAME_PATH, build_gzip_response(body))

    assert (await stats_client.fetch_game(GAME_ID)).header.id == GAME_ID


async def test_inner_gzip_layer_has_a_size_limit(site, stats_client):
    inner_layer = gzip.compress(b" " * (MAX_BODY_BYTES + 1))
    site.enqueue_responses(GAME_PATH, build_gzip_response(inner_layer))

    with pytest.raises(LeagueParseError, match="decompressed size exceeds"):
        await stats_client.fetch_game(GAME_ID)


async def test_refusal_is_a_block(site, stats_client):
    site.enqueue_responses(GAME_PATH, httpx.Response(403))

    with pytest.raises(LeagueBlockedError):
        await stats_client.fetch_game(GAME_ID)


async def test_response_for_another_game_is_rejected(site, stats_client):
    site.bodies[GAME_PATH] = build_stats_game_body(GameId="2026-C-1")

    with pytest.raises(LeagueParseError, match="got 2026-C-1"):
        await stats_client.fetch_game(GAME_ID)
