"""Whether sign-in mail is being delivered, for the health report."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import MailDeliveryStatus

STATUS_ROW_ID = 1


async def record_mail_status(session: AsyncSession, *, is_failing: bool) -> None:
    await session.exec(
        insert(MailDeliveryStatus)
        .values(id=STATUS_ROW_ID, is_failing=is_failing)
        .on_conflict_do_update(index_elements=["id"], set_={"is_failing": is_failing})
    )


async def is_mail_failing(session: AsyncSession) -> bool:
    """Return whether the latest delivery attempt failed."""
    status = await session.get(MailDeliveryStatus, STATUS_ROW_ID)
    return status is not None and status.is_failing
