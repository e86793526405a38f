"""PostgreSQL ends a connection, as it does when it restarts."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import func, select, text

from homestand.alerts.models import Alert
from homestand.league.codes import GameStatus
from tests.support.alerts import HOME_SCORES
from tests.support.chat import emit_message, fetch_history, get_error_code
from tests.support.clock import DEFAULT_TIME
from tests.support.database import select_rows
from tests.support.diary import build_write, pull_entries, push_write
from tests.support.game_reports import apply_reports, build_report
from tests.support.games import GAME_ID, create_game

TERMINATION_TIMEOUT_MS = 20_000


@asynccontextmanager
async def interrupt_commits(database, table_name):
    """End the connection of each transaction that inserts into the table, during its COMMIT."""
    create_trigger = f"""
        CREATE FUNCTION end_connection() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
        CREATE CONSTRAINT TRIGGER end_connection AFTER INSERT ON {table_name}
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION end_connection()
    """
    async with database.engine.begin() as connection:
        await connection.execute(text(create_trigger))
    try:
        yield
    finally:
        async with database.engine.begin() as connection:
            await connection.execute(text("DROP FUNCTION end_connection CASCADE"))


@pytest.fixture(autouse=True)
async def live_game(database):
    await create_game(database, status=GameStatus.LIVE, read_at=DEFAULT_TIME)


async def test_request_succeeds_after_a_pooled_connection_was_ended(app, database, guest_client):
    async with app.state.runtime.database.begin() as session:
        process_id = (await session.exec(select(func.pg_backend_pid()))).one()
    async with database.begin() as session:
        await session.exec(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))

    assert (await guest_client.get("/news")).status_code == 200


async def test_diary_write_is_acknowledged_only_once_it_is_committed(database, create_client, user):
    client, write = create_client(user), build_write()

    async with interrupt_commits(database, "diary_entries"):
        body = {"entries": [write], "deleted_entry_ids": []}
        interrupted_response = await client.post("/diary/changes", json=body)
    await push_write(client, write)

    assert interrupted_response.json()["code"] == "service_unavailable"
    assert [entry["id"] for entry in await pull_entries(client)] == [write["id"]]


async def test_message_is_acknowledged_only_once_it_is_committed(
    database, connect_socket, guest_client, user
):
    socket, message_id = await connect_socket(user), str(uuid4())

    async with interrupt_commits(database, "messages"):
        interrupted_acknowledgement = await emit_message(socket, message_id=message_id)
    await emit_message(socket, message_id=message_id)

    assert get_error_code(interrupted_acknowledgement) == "service_unavailable"
    assert [item["id"] for item in (await fetch_history(guest_client))["items"]] == [message_id]


async def test_run_whose_first_commit_was_interrupted_queues_one_alert(database):
    report = build_report(HOME_SCORES)

    async with interrupt_commits(database, "alerts"):
        with pytest.raises(OperationalError):
            await apply_reports(database, report)
    await apply_reports(database, report, report)

    assert [alert.game_id for alert in await select_rows(database, Alert)] == [GAME_ID]


async def test_run_stored_by_two_workers_at_a_takeover_queues_one_alert(database):
    report = build_report(HOME_SCORES)

    await asyncio.gather(apply_reports(database, report), apply_reports(database, report))

    assert [alert.game_id for alert in await select_rows(database, Alert)] == [GAME_ID]
