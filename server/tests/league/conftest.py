import pytest

from homestand.league.clients.main_site import MainSiteClient
from tests.league.fake_site import FakeSite


@pytest.fixture
def site(clock):
    return FakeSite(clock)


@pytest.fixture
def main_client(site):
    return site.create_client(MainSiteClient)
