"""Sample data. Every start runs each seed after the first league import, so each is idempotent."""

from dev.seeds.news import seed_news
from dev.seeds.theme_days import seed_theme_days
from homestand.core.jobs import TransactionJob
from homestand.core.runtime import Runtime

SEEDS: list[TransactionJob] = [
    seed_news,
    seed_theme_days,
]


async def seed_database(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        for seed in SEEDS:
            await seed(session, now=runtime.clock.now())
