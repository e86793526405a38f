"""Test logins for moderation."""

from datetime import timedelta

from dev.personas import PersonaContext, seed_fan
from homestand.accounts.models import Role

REMAINING_SUSPENSION = timedelta(days=5)


async def seed_moderator(context: PersonaContext) -> None:
    await seed_fan(context)
    context.user.display_name = "看台小幫手"
    context.user.role = Role.MODERATOR


async def seed_suspended_fan(context: PersonaContext) -> None:
    await seed_fan(context)
    context.user.display_name = "火爆阿伯"
    context.user.suspended_until = context.now + REMAINING_SUSPENSION
