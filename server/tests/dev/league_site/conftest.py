import pytest

from tests.dev.league_site.clients import SiteClients
from tests.support.clock import FakeClock


@pytest.fixture
def site(clock):
    return SiteClients(clock)


@pytest.fixture(scope="session")
def read_only_site():
    """Shared by the tests that use no control and leave the clock alone."""
    return SiteClients(FakeClock())
