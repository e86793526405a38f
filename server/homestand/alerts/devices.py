"""The links between phones and accounts. The app renews its link at each launch."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.auth_sessions import SESSION_IDLE_LIFETIME
from homestand.accounts.service import get_account
from homestand.alerts.models import Device
from homestand.alerts.schemas import PushAddress
from homestand.core.database import FOR_NO_KEY_UPDATE

MAX_DEVICES_PER_USER = 10


async def link_device(
    session: AsyncSession, *, user_id: UUID, address: PushAddress, now: datetime
) -> None:
    """Above `MAX_DEVICES_PER_USER`, the least recently registered devices are unlinked."""
    await get_account(session, user_id=user_id, lock=FOR_NO_KEY_UPDATE)
    # Deleting the previous account's row also deletes its pending deliveries.
    await session.exec(
        delete(Device).where(col(Device.token) == address.token, col(Device.user_id) != user_id)
    )
    # Assigning `token` in the update would take a row lock that makes a fan-out skip the device.
    changes = {
        "platform": address.platform,
        "user_id": user_id,
        "registered_at": now,
        "available_at": now,
    }
    statement = insert(Device).values(token=address.token, **changes)
    await session.exec(statement.on_conflict_do_update(index_elements=["token"], set_=changes))
    excess_ids = (
        select(Device.id)
        .where(Device.user_id == user_id)
        .order_by(col(Device.registered_at).desc())
        .offset(MAX_DEVICES_PER_USER)
    )
    await session.exec(delete(Device).where(col(Device.id).in_(excess_ids)))


async def unlink_device(session: AsyncSession, *, token: str) -> None:
    await session.exec(delete(Device).where(col(Device.token) == token))


async def delete_idle_devices(session: AsyncSession, *, now: datetime) -> None:
    await session.exec(
        delete(Device).where(col(Device.registered_at) <= now - SESSION_IDLE_LIFETIME)
    )
