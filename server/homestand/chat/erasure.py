from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.chat.channels import AUTHOR_DELETED_CHANNEL
from homestand.chat.models import Message, Thread
from homestand.core.notifications import send_notification


async def erase_chat_content(session: AsyncSession, *, user: User) -> None:
    """Erase the text of the user's messages and threads. The rows stay in their conversations."""
    # The lock waits for the user's writes in progress, and blocks later ones.
    await session.refresh(user, with_for_update=True)
    threads = await session.exec(
        update(Thread).where(col(Thread.user_id) == user.id).values(user_id=None, title=None)
    )
    messages = await session.exec(
        update(Message).where(col(Message.user_id) == user.id).values(user_id=None, text=None)
    )
    if threads.rowcount + messages.rowcount > 0:
        await send_notification(session, channel=AUTHOR_DELETED_CHANNEL, payload=str(user.id))
