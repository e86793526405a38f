from itertools import permutations

import pytest

from homestand.billing.models import RENEWAL_LEEWAY
from tests.support.app_store import AppStoreSigner
from tests.support.billing import (
    add_days,
    get_billing_status,
    get_pro_until,
    send_notification,
    send_proof,
)
from tests.support.users import create_user

SECOND_PERIOD = {"purchaseDate": add_days(30), "expiresDate": add_days(60)}
# Type, day of signing, transaction claims and renewal claims.
CANCELLATION = ("DID_CHANGE_RENEWAL_STATUS", 5, None, {"autoRenewStatus": 0})
REFUND = ("REFUND", 10, {"revocationDate": add_days(10)}, None)
GRACE_PERIOD = ("DID_FAIL_TO_RENEW", 30, None, {"gracePeriodExpiresDate": add_days(46)})
RENEWAL = ("DID_RENEW", 31, SECOND_PERIOD, None)


@pytest.fixture(autouse=True)
async def first_proof(client, signer):
    proof = signer.sign_transaction(expiresDate=add_days(30))
    await send_proof(client, proof)
    return proof


@pytest.fixture
def deliver_notification(anonymous_client, signer):
    async def deliver(notification_type, signed_day, transaction=None, renewal=None):
        signed_payload = signer.sign_notification(
            notification_type,
            signed_at=add_days(signed_day),
            transaction=transaction,
            renewal=renewal,
        )
        (await send_notification(anonymous_client, signed_payload)).raise_for_status()

    return deliver


async def test_renewal_extends_pro(database, deliver_notification, user):
    await deliver_notification(*RENEWAL)

    assert await get_pro_until(database, user) == add_days(60) + RENEWAL_LEEWAY


async def test_duplicate_renewal_extends_pro_once(database, deliver_notification, user):
    await deliver_notification(*RENEWAL)
    await deliver_notification(*RENEWAL)

    assert await get_pro_until(database, user) == add_days(60) + RENEWAL_LEEWAY


async def test_cancellation_keeps_paid_period(client, deliver_notification):
    await deliver_notification(*CANCELLATION)

    subscription = (await get_billing_status(client))["subscription"]
    assert (subscription["state"], subscription["will_renew"]) == ("active", False)


async def test_cancellation_ends_pro_with_the_paid_period(database, deliver_notification, user):
    await deliver_notification(*CANCELLATION)

    assert await get_pro_until(database, user) == add_days(30)


async def test_proof_signed_after_cancellation_keeps_renewal_off(
    client, deliver_notification, signer
):
    await deliver_notification(*CANCELLATION)

    response = await send_proof(client, signer.sign_transaction(signedDate=add_days(6)))

    assert response.json()["subscription"]["will_renew"] is False


async def test_new_purchase_after_cancellation_turns_renewal_on(
    client, deliver_notification, signer
):
    await deliver_notification(*CANCELLATION)

    response = await send_proof(
        client, signer.sign_transaction(signedDate=add_days(30), **SECOND_PERIOD)
    )

    assert response.json()["subscription"]["will_renew"] is True


async def test_grace_period_extends_pro(client, clock, database, deliver_notification, user):
    clock.set_time(add_days(31))

    await deliver_notification(*GRACE_PERIOD)

    assert await get_pro_until(database, user) == add_days(46)
    assert (await get_billing_status(client))["subscription"]["state"] == "grace_period"


async def test_failed_renewal_without_grace_period_keeps_expiry(
    database, deliver_notification, user
):
    await deliver_notification("DID_FAIL_TO_RENEW", 30)

    assert await get_pro_until(database, user) == add_days(30) + RENEWAL_LEEWAY


async def test_refund_ends_pro(database, deliver_notification, user):
    await deliver_notification(*REFUND)

    assert await get_pro_until(database, user) == add_days(10)


async def test_proof_signed_before_refund_does_not_restore_pro(
    client, database, deliver_notification, first_proof, user
):
    await deliver_notification(*REFUND)

    await send_proof(client, first_proof)

    assert await get_pro_until(database, user) == add_days(10)


async def test_refund_reversal_restores_pro(database, deliver_notification, user):
    await deliver_notification(*REFUND)

    await deliver_notification("REFUND_REVERSED", 11)

    assert await get_pro_until(database, user) == add_days(30) + RENEWAL_LEEWAY


async def test_refund_of_earlier_period_keeps_current_period(database, deliver_notification, user):
    await deliver_notification(*RENEWAL)

    await deliver_notification("REFUND", 35, {"revocationDate": add_days(35)})

    assert await get_pro_until(database, user) == add_days(60) + RENEWAL_LEEWAY


@pytest.mark.parametrize("notifications", list(permutations([CANCELLATION, GRACE_PERIOD, RENEWAL])))
async def test_delivery_order_does_not_change_result(
    client, database, deliver_notification, notifications, user
):
    for notification in notifications:
        await deliver_notification(*notification)

    assert await get_pro_until(database, user) == add_days(60) + RENEWAL_LEEWAY
    assert (await get_billing_status(client))["subscription"]["will_renew"] is True


async def test_notification_grants_pro_to_purchaser_without_proof(
    database, deliver_notification, user
):
    transaction = {
        "originalTransactionId": "2",
        "appAccountToken": str(user.id),
        "expiresDate": add_days(365),
    }

    await deliver_notification("SUBSCRIBED", 0, transaction)

    assert await get_pro_until(database, user) == add_days(365) + RENEWAL_LEEWAY


async def test_refund_received_before_proof_applies_to_it(
    create_client, database, deliver_notification, signer
):
    await deliver_notification(
        "REFUND", 10, {"originalTransactionId": "2", "revocationDate": add_days(10)}
    )
    other_client = create_client(await create_user(database))

    response = await send_proof(other_client, signer.sign_transaction(originalTransactionId="2"))

    assert response.json()["subscription"]["state"] == "refunded"


@pytest.mark.parametrize(
    "claims",
    [
        {"notificationType": "TEST", "data": {"environment": "Sandbox"}},
        {"notificationType": "RENEWAL_EXTENSION", "summary": {"succeededCount": 5}},
    ],
)
async def test_notification_without_transaction_is_acknowledged(anonymous_client, claims, signer):
    response = await send_notification(anonymous_client, signer.sign_claims(claims))

    assert response.status_code == 204


async def test_notification_under_other_root_is_rejected(anonymous_client, database, user):
    signed_payload = AppStoreSigner().sign_notification(
        "DID_RENEW", signed_at=add_days(30), transaction=SECOND_PERIOD
    )

    response = await send_notification(anonymous_client, signed_payload)

    assert response.json()["code"] == "invalid_purchase_proof"
    assert await get_pro_until(database, user) == add_days(30) + RENEWAL_LEEWAY
