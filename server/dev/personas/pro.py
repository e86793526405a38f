"""Test logins with a subscription in the fake store."""

from dev.personas import PersonaContext, seed_fan
from dev.personas.diary import seed_diary_entries
from dev.personas.subscriptions import seed_subscription


async def seed_pro_fan(context: PersonaContext) -> None:
    await seed_fan(context)
    await seed_subscription(context)
    await seed_diary_entries(context, entry_count=3)


async def seed_lapsed_fan(context: PersonaContext) -> None:
    """The diary exceeds both free limits."""
    await seed_fan(context)
    await seed_subscription(context, has_lapsed=True)
    await seed_diary_entries(context, entry_count=25, photo_entry_count=5)
