from datetime import timedelta

from homestand.accounts.jobs import delete_expired_account_rows
from homestand.accounts.models import AuthSession, RetainedSuspension, SignInCode
from tests.support.clock import DEFAULT_TIME
from tests.support.database import insert_rows, select_rows
from tests.support.users import create_user


def build_expiring_rows(user, expires_at):
    email_hash = expires_at.isoformat()
    return [
        AuthSession(user_id=user.id, expires_at=expires_at),
        RetainedSuspension(email_hash=email_hash, expires_at=expires_at),
        SignInCode(
            email_hash=email_hash,
            code_hash="hash",
            attempt_count=0,
            created_at=DEFAULT_TIME,
            expires_at=expires_at,
        ),
    ]


async def test_cleanup_deletes_only_expired_rows(database):
    user = await create_user(database)
    later_time = DEFAULT_TIME + timedelta(seconds=1)
    await insert_rows(
        database, *build_expiring_rows(user, DEFAULT_TIME), *build_expiring_rows(user, later_time)
    )

    async with database.begin() as session:
        await delete_expired_account_rows(session, now=DEFAULT_TIME)

    for model in (AuthSession, RetainedSuspension, SignInCode):
        assert [row.expires_at for row in await select_rows(database, model)] == [later_time]
