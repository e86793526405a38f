import asyncio

import pytest

from homestand.core.notifications import NotificationListener, send_notification
from tests.support.database import disconnect_listeners
from tests.support.sockets import EVENT_TIMEOUT_SECONDS


@pytest.fixture
async def receive_payload(database):
    payloads = asyncio.Queue()

    async def handle_payload(payload):
        if payload == "invalid":
            raise ValueError(payload)
        await payloads.put(payload)

    listener = NotificationListener(database.url)
    listener.add_handler("example", handle_payload)
    listener.add_reconnect_handler(lambda: payloads.put("reconnected"))
    async with listener.run_in_background():
        yield lambda: asyncio.wait_for(payloads.get(), EVENT_TIMEOUT_SECONDS)


async def commit_notification(database, payload):
    async with database.begin() as session:
        await send_notification(session, channel="example", payload=payload)


async def test_rolled_back_notification_is_not_delivered(database, receive_payload):
    async with database.begin() as session:
        await send_notification(session, channel="example", payload="rolled back")
        await session.rollback()
    await commit_notification(database, "committed")

    assert await receive_payload() == "committed"


async def test_listener_continues_after_a_handler_fails(database, receive_payload):
    await commit_notification(database, "invalid")
    await commit_notification(database, "valid")

    assert await receive_payload() == "valid"


async def test_reconnect_handler_runs_after_a_lost_connection(database, receive_payload):
    await disconnect_listeners(database)

    assert await receive_payload() == "reconnected"


async def test_listener_receives_after_reconnecting(database, receive_payload):
    await disconnect_listeners(database)
    await receive_payload()

    await commit_notification(database, "after reconnect")

    assert await receive_payload() == "after reconnect"
