import asyncio

import pytest

from homestand.billing.models import RENEWAL_LEEWAY
from tests.support.billing import add_days, get_pro_until, send_notification, send_proof
from tests.support.users import create_user


@pytest.fixture
async def other_user(database):
    return await create_user(database)


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


async def test_redeemed_proof_is_refused_for_other_account(
    client, database, other_client, other_user, signer
):
    proof = signer.sign_transaction()
    await send_proof(client, proof)

    response = await send_proof(other_client, proof)

    assert response.json()["code"] == "purchase_bound_to_other_account"
    assert await get_pro_until(database, other_user) is None


async def test_unredeemed_proof_is_reserved_for_purchaser(other_client, signer, user):
    response = await send_proof(other_client, signer.sign_transaction(appAccountToken=str(user.id)))

    assert response.json()["code"] == "purchase_bound_to_other_account"


async def test_concurrent_redemptions_bind_one_account(create_client, database, signer):
    proof = signer.sign_transaction()
    clients = [create_client(await create_user(database)) for _ in range(8)]

    responses = await asyncio.gather(*(send_proof(client, proof) for client in clients))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_new_purchase_moves_subscription_to_its_purchaser(
    client, database, other_client, other_user, signer, user
):
    await send_proof(client, signer.sign_transaction(appAccountToken=str(user.id)))
    upgrade_proof = signer.sign_transaction(
        appAccountToken=str(other_user.id), purchaseDate=add_days(1), expiresDate=add_days(366)
    )

    await send_proof(other_client, upgrade_proof)

    assert await get_pro_until(database, user) is None
    assert await get_pro_until(database, other_user) == add_days(366) + RENEWAL_LEEWAY


async def test_outdated_proof_does_not_move_subscription(
    client, other_client, other_user, signer, user
):
    await send_proof(
        other_client,
        signer.sign_transaction(appAccountToken=str(other_user.id), purchaseDate=add_days(1)),
    )

    response = await send_proof(client, signer.sign_transaction(appAccountToken=str(user.id)))

    assert response.json()["code"] == "purchase_bound_to_other_account"


async def test_account_deletion_frees_purchase(
    client, database, other_client, other_user, signer, user
):
    proof = signer.sign_transaction(appAccountToken=str(user.id))
    await send_proof(client, proof)
    await client.delete("/me")

    await send_proof(other_client, proof)

    assert await get_pro_until(database, other_user) == add_days(30) + RENEWAL_LEEWAY


async def test_account_deletion_does_not_undo_refund(client, other_client, signer):
    proof = signer.sign_transaction()
    await send_proof(client, proof)
    refund = signer.sign_notification(
        "REFUND", signed_at=add_days(1), transaction={"revocationDate": add_days(1)}
    )
    await send_notification(client, refund)
    await client.delete("/me")

    response = await send_proof(other_client, proof)

    assert response.json()["subscription"]["state"] == "refunded"
