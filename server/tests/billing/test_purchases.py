from datetime import datetime, timedelta

import pytest

from dev.fakes.store import build_purchase, encode_payload
from homestand.billing.models import RENEWAL_LEEWAY, Plan
from tests.support.billing import add_days, get_billing_status, get_pro_until, send_proof
from tests.support.clock import DEFAULT_TIME

TRIAL_CLAIMS = {
    "productId": "pro_yearly",
    "offerDiscountType": "FREE_TRIAL",
    "expiresDate": add_days(7),
}


async def test_proof_grants_pro_until_expiry(client, database, signer, user):
    await send_proof(client, signer.sign_transaction(expiresDate=add_days(30)))

    assert await get_pro_until(database, user) == add_days(30) + RENEWAL_LEEWAY


async def test_proof_response_describes_subscription(client, signer):
    response = await send_proof(client, signer.sign_transaction(**TRIAL_CLAIMS))

    subscription = response.json()["subscription"]
    assert datetime.fromisoformat(subscription.pop("ends_at")) == add_days(7)
    assert subscription == {"plan": "pro_yearly", "state": "trial", "will_renew": True}


async def test_guest_cannot_redeem_proof(guest_client, signer):
    response = await send_proof(guest_client, signer.sign_transaction())

    assert response.json()["code"] == "sign_in_required"


async def test_production_verifier_rejects_fake_store_proof(client, database, user):
    proof = encode_payload(build_purchase(user.id, Plan.YEARLY, purchased_at=DEFAULT_TIME))

    response = await send_proof(client, proof)

    assert response.json()["code"] == "invalid_purchase_proof"
    assert await get_pro_until(database, user) is None


async def test_repeated_proof_returns_same_status(client, signer):
    proof = signer.sign_transaction()
    first_response = await send_proof(client, proof)

    second_response = await send_proof(client, proof)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_proof_of_earlier_period_keeps_later_expiry(client, database, signer, user):
    await send_proof(
        client, signer.sign_transaction(purchaseDate=add_days(30), expiresDate=add_days(60))
    )

    await send_proof(client, signer.sign_transaction(signedDate=add_days(31)))

    assert await get_pro_until(database, user) == add_days(60) + RENEWAL_LEEWAY


async def test_shorter_subscription_keeps_longer_expiry(client, database, signer, user):
    await send_proof(client, signer.sign_transaction(expiresDate=add_days(365)))

    await send_proof(client, signer.sign_transaction(originalTransactionId="2"))

    assert await get_pro_until(database, user) == add_days(365) + RENEWAL_LEEWAY


@pytest.mark.parametrize(
    ("hours_overdue", "expected_is_pro", "expected_state"),
    [(0, True, "active"), (23, True, "active"), (24, False, "expired")],
)
async def test_pro_continues_for_one_day_while_a_renewal_is_overdue(
    client, clock, signer, hours_overdue, expected_is_pro, expected_state
):
    await send_proof(client, signer.sign_transaction(expiresDate=add_days(30)))

    clock.set_time(add_days(30) + timedelta(hours=hours_overdue))

    assert (await client.get("/me")).json()["is_pro"] is expected_is_pro
    assert (await get_billing_status(client))["subscription"]["state"] == expected_state


async def test_new_user_is_eligible_for_trial(client):
    assert await get_billing_status(client) == {"subscription": None, "is_trial_eligible": True}


async def test_monthly_plan_keeps_trial_eligibility(client, signer):
    response = await send_proof(client, signer.sign_transaction(productId="pro_monthly"))

    assert response.json()["is_trial_eligible"] is True


async def test_trial_is_not_offered_again_after_plan_change(client, signer):
    await send_proof(client, signer.sign_transaction(**TRIAL_CLAIMS))

    response = await send_proof(
        client, signer.sign_transaction(productId="pro_monthly", purchaseDate=add_days(7))
    )

    assert response.json()["is_trial_eligible"] is False
