"""Storage of sign-in codes: their lifetime, attempts and single use."""

import math
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.accounts.models import SignInCode
from homestand.core.errors import ApiError, ErrorCode

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
RESEND_INTERVAL_SECONDS = 60


async def get_resend_delay_seconds(session: AsyncSession, *, email_hash: str, now: datetime) -> int:
    """Return how long the current code still counts as just sent, or 0 if a new one is due."""
    code = await session.get(SignInCode, email_hash)
    if code is None or code.attempt_count >= MAX_CODE_ATTEMPTS:
        return 0
    age_seconds = (now - code.created_at).total_seconds()
    return max(0, math.ceil(RESEND_INTERVAL_SECONDS - age_seconds))


async def store_code(
    session: AsyncSession, *, email_hash: str, code_hash: str, now: datetime
) -> None:
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "created_at": now,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.exec(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=["email_hash"], set_=values)
    )


async def count_attempt(session: AsyncSession, *, email_hash: str, now: datetime) -> SignInCode:
    """Use up one attempt of the current code. The row lock serializes concurrent attempts."""
    code = await session.get(SignInCode, email_hash, with_for_update=True)
    if code is None or code.expires_at <= now:
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no unexpired sign-in code")
    if code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise build_incorrect_code_error(code)
    code.attempt_count += 1
    return code


def build_incorrect_code_error(code: SignInCode) -> ApiError:
    remaining_attempts = MAX_CODE_ATTEMPTS - code.attempt_count
    if remaining_attempts == 0:
        return ApiError(
            ErrorCode.CODE_ATTEMPTS_EXHAUSTED, f"sign-in code allows {MAX_CODE_ATTEMPTS} attempts"
        )
    return ApiError(
        ErrorCode.CODE_INCORRECT, "sign-in code is incorrect", remaining_attempts=remaining_attempts
    )


async def consume_code(session: AsyncSession, code: SignInCode) -> None:
    """Delete a verified code. Of several concurrent callers, exactly one succeeds."""
    result = await session.exec(
        delete(SignInCode).where(
            col(SignInCode.email_hash) == code.email_hash,
            col(SignInCode.code_hash) == code.code_hash,
        )
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.CODE_EXPIRED, "sign-in code was used or replaced")
