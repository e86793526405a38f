"""Sample data. Every start runs each seed after the first league import, so each is idempotent."""

from functools import partial

from dev.seeds.chat import seed_chat
from dev.seeds.moderation import seed_moderation
from dev.seeds.news import seed_news
from dev.seeds.swap import seed_swap
from dev.seeds.theme_days import seed_theme_days
from homestand.core.jobs import TransactionJob
from homestand.core.runtime import Runtime
from homestand.media.storage import ObjectStorage


async def seed_database(runtime: Runtime, storage: ObjectStorage) -> None:
    seeds: list[TransactionJob] = [
        seed_news,
        seed_theme_days,
        partial(seed_swap, storage=storage),
        seed_chat,
        # Reports the content of the seeds above.
        seed_moderation,
    ]
    async with runtime.database.begin() as session:
        for seed in seeds:
            await seed(session, now=runtime.clock.now())
