import pytest
from sqlmodel import delete

from homestand.accounts.models import User
from homestand.alerts.devices import MAX_DEVICES_PER_USER, delete_idle_devices
from homestand.alerts.models import AlertCategory, AlertPreferences, Device
from homestand.alerts.push.sender import PushOutcome, PushResult
from tests.support.alerts import TOKEN, create_fan, publish_news
from tests.support.database import select_rows
from tests.support.users import create_user

ALL_ENABLED = dict.fromkeys(AlertCategory, True)


@pytest.fixture
async def client(database, create_client):
    return create_client(await create_user(database))


async def link_device(client, token=TOKEN):
    return await client.put("/alerts/device", json={"platform": "ios", "token": token})


async def test_every_category_starts_enabled(client):
    assert (await client.get("/alerts/preferences")).json() == ALL_ENABLED


async def test_each_category_is_saved_separately(client):
    for category, is_enabled in [("lead_change", False), ("trades", False), ("trades", True)]:
        await client.put(f"/alerts/preferences/{category}", json={"is_enabled": is_enabled})

    assert (await client.get("/alerts/preferences")).json() == ALL_ENABLED | {"lead_change": False}


async def test_unknown_category_is_refused(client):
    response = await client.put("/alerts/preferences/user_id", json={"is_enabled": False})

    assert response.json()["code"] == "invalid_request"


async def test_alerts_need_an_account(guest_client):
    assert (await link_device(guest_client)).json()["code"] == "sign_in_required"


async def test_device_linked_twice_receives_one_push(database, client, receive_categories):
    await link_device(client)
    await link_device(client)

    await publish_news(database)

    assert await receive_categories() == ["trades"]


async def test_signed_out_phone_unlinks_with_a_guest_token(database, guest_client, receive_alerts):
    await create_fan(database)

    await guest_client.post("/alerts/device/unlink", json={"token": TOKEN})
    await publish_news(database)

    assert await receive_alerts() == []


async def test_next_account_on_a_phone_gets_no_pending_alert_of_the_previous_one(
    database, clock, client, push_sender, receive_alerts
):
    await create_fan(database)
    await publish_news(database)
    push_sender.refusals[TOKEN] = PushResult(PushOutcome.UNAVAILABLE)
    await receive_alerts()
    push_sender.refusals.clear()

    await link_device(client)
    clock.advance(minutes=1)

    assert await receive_alerts() == []


async def test_device_over_the_limit_replaces_the_oldest(database, clock, client):
    tokens = [f"token{index}" for index in range(MAX_DEVICES_PER_USER + 1)]
    for token in tokens:
        clock.advance(seconds=1)
        await link_device(client, token)

    assert {device.token for device in await select_rows(database, Device)} == set(tokens[1:])


@pytest.mark.parametrize("token", ["", "..", "a/b", "a b", "a\n", "a" * 1025])
async def test_malformed_token_is_refused(client, token):
    assert (await link_device(client, token)).json()["code"] == "invalid_request"


async def test_deleting_a_user_deletes_their_devices_and_preferences(database):
    await create_fan(database, trades=False)

    async with database.begin() as session:
        await session.exec(delete(User))

    assert await select_rows(database, Device) == []
    assert await select_rows(database, AlertPreferences) == []


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (180, 0)])
async def test_device_is_deleted_after_180_idle_days(database, clock, days, expected_count):
    await create_fan(database)
    clock.advance(days=days)

    async with database.begin() as session:
        await delete_idle_devices(session, now=clock.now())

    assert len(await select_rows(database, Device)) == expected_count
