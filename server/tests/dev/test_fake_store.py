import pytest

from dev.routers.store import router as store_router
from homestand.billing.models import RENEWAL_LEEWAY
from tests.support.billing import add_days, get_billing_status, get_pro_until, send_proof


@pytest.fixture
def client(app, create_client, user):
    app.include_router(store_router, prefix="/dev")
    return create_client(user)


async def purchase_plan(client, plan):
    proof = (await client.post(f"/dev/store/purchases/{plan}")).json()["proof"]
    return (await send_proof(client, proof)).json()["subscription"]


async def test_first_yearly_purchase_is_seven_day_trial(client, database, user):
    subscription = await purchase_plan(client, "pro_yearly")

    assert subscription["state"] == "trial"
    assert await get_pro_until(database, user) == add_days(7) + RENEWAL_LEEWAY


async def test_second_yearly_purchase_has_no_trial(client, clock):
    await purchase_plan(client, "pro_yearly")
    clock.advance(days=8)

    subscription = await purchase_plan(client, "pro_yearly")

    assert subscription["state"] == "active"


@pytest.mark.parametrize(
    ("event", "expected_state", "expected_will_renew"),
    [
        ("renew", "active", True),
        ("cancel", "trial", False),
        ("fail_payment", "grace_period", True),
        ("expire", "expired", False),
        ("refund", "refunded", False),
    ],
)
async def test_store_event_changes_subscription(client, event, expected_state, expected_will_renew):
    await purchase_plan(client, "pro_yearly")

    await client.post(f"/dev/store/events/{event}")

    subscription = (await get_billing_status(client))["subscription"]
    assert subscription["state"] == expected_state
    assert subscription["will_renew"] is expected_will_renew
