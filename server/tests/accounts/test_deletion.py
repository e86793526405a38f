import asyncio
from datetime import datetime, timedelta

import pytest
from sqlmodel import SQLModel, delete
from typer.testing import CliRunner

from homestand.accounts.models import AuthSession, RetainedSuspension, User
from homestand.cli import cli
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.sign_in import EMAIL
from tests.support.users import create_user

SUSPENDED_UNTIL = DEFAULT_TIME + timedelta(days=7)


@pytest.fixture
async def client(database, create_client):
    return create_client(await create_user(database, email=EMAIL))


@pytest.fixture
async def suspended_client(database, create_client):
    return create_client(await create_user(database, email=EMAIL, suspended_until=SUSPENDED_UNTIL))


async def test_deletion_invalidates_access_tokens(client):
    await client.delete("/me")

    assert (await client.get("/me")).status_code == 401


async def test_deletion_is_reported_to_other_devices(auth, client):
    other_device_tokens = await auth.sign_in()

    await client.delete("/me")

    assert (await auth.refresh_tokens(other_device_tokens)).json()["code"] == "account_deleted"


async def test_account_missing_from_a_restored_backup_is_not_reported_as_deleted(auth, database):
    tokens = await auth.sign_in()

    async with database.begin() as session:
        await session.exec(delete(AuthSession))
        await session.exec(delete(User))

    assert (await auth.refresh_tokens(tokens)).json()["code"] == "session_expired"


async def test_retried_deletion_succeeds(client):
    await client.delete("/me")

    assert (await client.delete("/me")).status_code == 204


async def test_guest_cannot_request_a_deletion(guest_client):
    assert (await guest_client.delete("/me")).json()["code"] == "sign_in_required"


async def test_deletion_frees_the_email(auth, client):
    await client.delete("/me")

    assert (await auth.sign_in())["is_new_user"]


async def test_deletion_retains_nothing_for_a_user_who_is_not_suspended(client, database):
    await client.delete("/me")

    assert await select_rows(database, RetainedSuspension) == []


async def test_suspension_survives_deletion_and_registration(auth, suspended_client):
    await suspended_client.delete("/me")

    result = await auth.sign_in("AN@example.com")

    assert result["is_new_user"]
    assert datetime.fromisoformat(result["user"]["suspended_until"]) == SUSPENDED_UNTIL


async def test_account_with_an_inherited_suspension_can_be_deleted_again(
    auth, suspended_client, database, create_client
):
    await suspended_client.delete("/me")
    await auth.sign_in()
    [new_user] = await select_rows(database, User)

    assert (await create_client(new_user).delete("/me")).status_code == 204


async def test_retained_suspension_ends_on_its_date(auth, suspended_client, clock):
    await suspended_client.delete("/me")
    clock.set_time(SUSPENDED_UNTIL)

    assert (await auth.sign_in())["user"]["suspended_until"] is None


async def test_retained_suspension_holds_no_email(suspended_client, database):
    await suspended_client.delete("/me")

    [suspension] = await select_rows(database, RetainedSuspension)
    assert EMAIL not in repr(suspension)


def test_no_foreign_key_can_block_the_deletion_of_a_user():
    blocking_columns = [
        str(foreign_key.parent)
        for table in SQLModel.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
        and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


@pytest.mark.parametrize(("answer", "expected_user_count"), [("y", 0), ("n", 1)])
async def test_operator_command_deletes_only_after_confirmation(
    database, settings, monkeypatch, answer, expected_user_count
):
    await create_user(database, email=EMAIL)
    monkeypatch.setenv("DATABASE_URL", database.url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("CONTACT_EMAIL", settings.contact_email)

    await asyncio.to_thread(CliRunner().invoke, cli, ["delete-account", EMAIL], input=answer)

    assert len(await select_rows(database, User)) == expected_user_count
