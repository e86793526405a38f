"""Logs hold no token, sign-in code, email or position."""

import logging
import traceback

import httpx
import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import SQLModel, text

from tests.access.examples import POSITION, PUSH_ADDRESS
from tests.access.operations import OperationClient, list_operations
from tests.support.sign_in import EMAIL
from tests.support.users import create_user


@pytest.fixture
async def client(client, server_url):
    """Calls through uvicorn, which is what logs an unhandled exception."""
    # uvicorn closes a connection after such an exception.
    headers = {**client.http_client.headers, "connection": "close"}
    async with httpx.AsyncClient(base_url=server_url, headers=headers, timeout=None) as http_client:
        yield OperationClient(http_client, client.socket)


@pytest.fixture
def private_values(examples, user, access_token):
    return [
        EMAIL,
        user.email,
        access_token,
        examples.refresh_token,
        examples.sign_in_code,
        PUSH_ADDRESS["token"],
        str(POSITION["latitude"]),
        str(POSITION["longitude"]),
    ]


@pytest.fixture
async def failing_writes(database, examples):
    """Makes every insert and update violate a constraint, for which PostgreSQL quotes the row."""

    async def alter_tables(action):
        statements = [f'ALTER TABLE "{name}" {action}' for name in SQLModel.metadata.tables]
        async with database.engine.begin() as connection:
            await connection.execute(text(";".join(statements)))

    await alter_tables("ADD CONSTRAINT reject_writes CHECK (false) NOT VALID")
    yield
    await alter_tables("DROP CONSTRAINT reject_writes")


async def call_every_operation(client, examples):
    for operation in list_operations():
        await client.call_operation(operation, **examples.build_request(operation))


async def test_successful_operations_log_no_private_value(client, examples, private_values, caplog):
    caplog.set_level(logging.DEBUG, "homestand")

    await call_every_operation(client, examples)

    assert [value for value in private_values if value in caplog.text] == []


@pytest.mark.usefixtures("failing_writes")
async def test_failed_writes_log_no_private_value(client, examples, private_values, caplog):
    await call_every_operation(client, examples)

    assert 'violates check constraint "reject_writes"' in caplog.text
    assert [value for value in private_values if value in caplog.text] == []


async def test_unique_violation_does_not_quote_the_email(database):
    await create_user(database, email=EMAIL)

    with pytest.raises(IntegrityError) as raised:
        await create_user(database, email=EMAIL)

    assert EMAIL not in "".join(traceback.format_exception(raised.value))
