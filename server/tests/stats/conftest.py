import pytest

from homestand.league.clients.main_site import MainSiteClient
from homestand.stats.jobs import StatsImporter
from tests.league.fake_site import FakeSite


@pytest.fixture
def site(clock):
    return FakeSite(clock)


@pytest.fixture
def importer(database, site, clock):
    client = site.create_client(MainSiteClient, request_spacing_seconds=0)
    return StatsImporter(database, client, clock)


@pytest.fixture
def get_json(guest_client):
    async def get(path, **parameters):
        response = await guest_client.get(path, params=parameters)
        return response.raise_for_status().json()

    return get
