"""Live activities belong to an installation of the app, so a guest can have them too."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.live_activities.scores import is_game_followable
from homestand.alerts.models import LiveActivity
from homestand.alerts.schemas import LiveActivityRegistration
from homestand.core.errors import ApiError, ErrorCode
from homestand.core.rate_limits import RateLimit, enforce_rate_limit
from homestand.games.models import Game
from homestand.games.service import get_game

# The league plays at most three games at a time.
MAX_ACTIVITIES_PER_INSTALLATION = 4
INSTALLATION_LIMIT = RateLimit("live_activity_installation", 60, timedelta(minutes=10))
# The fans in one ballpark can share a carrier's address.
NETWORK_LIMIT = RateLimit("live_activity_network", 2000, timedelta(minutes=10))
# For a registration that no final score has ended. iOS shows an activity for 12 hours at most.
MAX_ACTIVITY_AGE = timedelta(hours=12)


async def get_followable_game(session: AsyncSession, *, game_id: str, now: datetime) -> Game:
    game = await get_game(session, game_id=game_id)
    if not is_game_followable(game, now):
        raise ApiError(
            ErrorCode.LIVE_ACTIVITY_UNAVAILABLE,
            f"game_id={game_id} with status={game.status} is neither live nor about to start",
        )
    return game


async def register_activity(
    session: AsyncSession,
    *,
    game_id: str,
    registration: LiveActivityRegistration,
    network_hash: str,
    now: datetime,
) -> None:
    """Replace the installation's registration for the game. The worker then sends the score."""
    await get_followable_game(session, game_id=game_id, now=now)
    installation_id = registration.installation_id
    # The counter's row lock also serializes the installation's requests for the count below.
    await enforce_rate_limit(session, INSTALLATION_LIMIT, key=str(installation_id), now=now)
    await enforce_rate_limit(session, NETWORK_LIMIT, key=network_hash, now=now)

    is_own = col(LiveActivity.installation_id) == installation_id
    await session.exec(
        delete(LiveActivity).where(
            col(LiveActivity.game_id) == game_id,
            or_(is_own, LiveActivity.token == registration.token),
        )
    )
    activity_count = (await session.exec(select(func.count()).where(is_own))).one()
    if activity_count >= MAX_ACTIVITIES_PER_INSTALLATION:
        raise ApiError(
            ErrorCode.LIVE_ACTIVITY_LIMIT_REACHED,
            f"installation already has activity_count={activity_count}",
            limit=MAX_ACTIVITIES_PER_INSTALLATION,
        )
    session.add(
        LiveActivity(
            **registration.model_dump(), game_id=game_id, registered_at=now, available_at=now
        )
    )


async def unregister_activity(
    session: AsyncSession, *, game_id: str, installation_id: UUID
) -> None:
    await session.exec(
        delete(LiveActivity).where(
            col(LiveActivity.installation_id) == installation_id,
            col(LiveActivity.game_id) == game_id,
        )
    )


async def delete_expired_activities(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(
        delete(LiveActivity).where(col(LiveActivity.registered_at) <= now - MAX_ACTIVITY_AGE)
    )
