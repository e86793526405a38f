import pytest

from homestand.news.jobs import derive_news
from homestand.news.models import NewsItem
from tests.support.database import select_rows


@pytest.fixture
def run_job(database, clock):
    """Returns a function that derives news and returns every stored item, oldest first."""

    async def run():
        async with database.begin() as session:
            await derive_news(session, now=clock.now())
        return sorted(await select_rows(database, NewsItem), key=lambda item: item.published_at)

    return run
