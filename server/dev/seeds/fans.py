"""The invented fans who write the sample conversations, listings and reports."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.core.language import Language

ACCOUNT_AGE = timedelta(days=120)
PRO_PERIOD = timedelta(days=365)


class SeedFan(NamedTuple):
    display_name: str
    favorite_team_id: str
    is_pro: bool


SEED_FANS = {
    "brothers_1": SeedFan("洲際常客", "ACN011", is_pro=True),
    "brothers_2": SeedFan("黃衫阿凱", "ACN011", is_pro=False),
    "dragons_1": SeedFan("外野第一排", "AAA011", is_pro=True),
    "dragons_2": SeedFan("龍魂不滅", "AAA011", is_pro=False),
    "guardians_1": SeedFan("新莊阿哲", "AEO011", is_pro=True),
    "guardians_2": SeedFan("Emily in Taipei", "AEO011", is_pro=True),
    "hawks_1": SeedFan("港都海風", "AKP011", is_pro=True),
    "hawks_2": SeedFan("澄清湖小雨", "AKP011", is_pro=False),
    "lions_1": SeedFan("府城路人", "ADD011", is_pro=True),
    "lions_2": SeedFan("牛肉湯配棒球", "ADD011", is_pro=False),
    "monkeys_1": SeedFan("青埔晚風", "AJL011", is_pro=True),
    "monkeys_2": SeedFan("night_owl_88", "AJL011", is_pro=False),
}


async def get_seed_fans(session: AsyncSession, *, now: datetime) -> dict[str, User]:
    """Return the users of `SEED_FANS` by key, creating those that do not exist."""
    emails = {key: f"{key}@example.com" for key in SEED_FANS}
    new_users = [
        User(
            email=emails[key],
            display_name=fan.display_name,
            favorite_team_id=fan.favorite_team_id,
            language=Language.TRADITIONAL_CHINESE,
            pro_until=now + PRO_PERIOD if fan.is_pro else None,
            rules_accepted_at=now - ACCOUNT_AGE,
            created_at=now - ACCOUNT_AGE,
        ).model_dump()
        for key, fan in SEED_FANS.items()
    ]
    await session.exec(insert(User).values(new_users).on_conflict_do_nothing())
    users = await session.exec(select(User).where(col(User.email).in_(emails.values())))
    users_by_email = {user.email: user for user in users}
    return {key: users_by_email[email] for key, email in emails.items()}
