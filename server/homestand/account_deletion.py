"""Deletes an account across all features."""

from datetime import datetime

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import User
from homestand.accounts.service import delete_user
from homestand.chat.erasure import erase_chat_content


async def delete_account(
    session: AsyncSession, *, user: User, secret_key: SecretStr, now: datetime
) -> None:
    """A feature needs a step here only for what `ON DELETE CASCADE` does not remove."""
    await erase_chat_content(session, user=user)
    await delete_user(session, user=user, secret_key=secret_key, now=now)
