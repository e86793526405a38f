from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.models import AlertCategory, AlertPreferences


async def load_preferences(session: AsyncSession, *, user_id: UUID) -> AlertPreferences:
    return await session.get(AlertPreferences, user_id) or AlertPreferences(user_id=user_id)


async def set_preference(
    session: AsyncSession, *, user_id: UUID, category: AlertCategory, is_enabled: bool
) -> None:
    change = {category.value: is_enabled}
    statement = insert(AlertPreferences).values(user_id=user_id, **change)
    await session.exec(statement.on_conflict_do_update(index_elements=["user_id"], set_=change))
