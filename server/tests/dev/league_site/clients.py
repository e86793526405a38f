"""The production clients, connected to an in-process simulated site."""

import httpx

from dev.league_site.schedule import get_opening_day
from dev.league_site.site import create_league_site
from dev.worker import FIRST_IMPORT_TIMEOUT_SECONDS
from homestand.core.clock import get_taipei_date
from homestand.league.clients.main_site import MainSiteClient
from homestand.league.clients.stats_site import StatsSiteClient
from homestand.league.codes import GameKind
from homestand.league.game_id import GameId

BASE_URL = "http://league.example.com"
PITCH_INTERVAL_SECONDS = 5


class SiteClients:
    def __init__(self, clock, opening_day=None, replay_paths=()):
        self.clock = clock
        self.opening_day = opening_day or get_opening_day(get_taipei_date(clock.now()))
        self.season = self.opening_day.year
        self.app = create_league_site(
            clock=clock,
            opening_day=self.opening_day,
            pitch_interval_seconds=PITCH_INTERVAL_SECONDS,
            replay_paths=replay_paths,
        )
        connection = {"base_url": BASE_URL, "transport": httpx.ASGITransport(self.app)}
        options = {
            "user_agent": "test",
            "clock": clock,
            "request_spacing_seconds": 0,
            "timeout_seconds": FIRST_IMPORT_TIMEOUT_SECONDS,
        }
        self.http = httpx.AsyncClient(**connection)
        self.main = MainSiteClient(**connection, **options)
        self.stats = StatsSiteClient(**connection, **options)

    async def fetch_game_id(self, role):
        state = (await self.http.get("/controls")).json()
        return GameId.parse(state[f"{role}_game_id"])

    async def fetch_game(self, role):
        return await self.main.fetch_game(await self.fetch_game_id(role))

    async def fetch_schedule(self):
        games = await self.main.fetch_schedule(self.season, GameKind.REGULAR_SEASON)
        return {game.header.id: game for game in games}

    async def post_control(self, name, **body):
        response = await self.http.post(f"/controls/{name}", json=body)
        response.raise_for_status()

    def advance_pitches(self, pitch_count):
        self.clock.advance(seconds=pitch_count * PITCH_INTERVAL_SECONDS)


def get_score(game):
    return game.header.away_score, game.header.home_score
