import pytest

from dev.worker import build_dev_league_settings
from homestand.games.reader import open_league_reader
from tests.games.fake_league import FakeLeague


@pytest.fixture
def league():
    return FakeLeague()


@pytest.fixture
def league_settings(database):
    return build_dev_league_settings(
        database.url, site_url="http://localhost", read_interval_seconds=0.05
    )


@pytest.fixture
async def reader(league_settings, database, clock, league):
    async with open_league_reader(league_settings, database, clock, league.transport) as reader:
        yield reader


@pytest.fixture
def fetch_json(app, guest_client):
    fetched_paths = []

    async def fetch(path):
        # The notifications of the test's setup may be only partly handled by now.
        if not fetched_paths:
            await app.state.game_snapshots.invalidate_all()
        fetched_paths.append(path)
        return (await guest_client.get(path)).raise_for_status().json()

    return fetch
