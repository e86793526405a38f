"""The types of a test login. `test_logins.py` lists the personas."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.main import ApiAdapters

DRAGONS_TEAM_ID = "AAA011"


@dataclass(frozen=True)
class PersonaContext:
    session: AsyncSession
    user: User
    now: datetime
    adapters: ApiAdapters


@dataclass(frozen=True)
class Persona:
    label: str
    # Runs once, in the transaction that creates the account.
    seed: Callable[[PersonaContext], Awaitable[None]] | None = None


async def seed_fan(context: PersonaContext) -> None:
    """Set a name and a favorite team, and accept the rules. Other personas start from this."""
    context.user.display_name = "天母小安"
    context.user.favorite_team_id = DRAGONS_TEAM_ID
    context.user.rules_accepted_at = context.now
