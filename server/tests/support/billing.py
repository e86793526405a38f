from datetime import timedelta

from tests.support.clock import DEFAULT_TIME
from tests.support.database import reload_row


def add_days(day_count):
    return DEFAULT_TIME + timedelta(days=day_count)


async def get_pro_until(database, user):
    return (await reload_row(database, user)).pro_until


async def send_proof(client, proof):
    return await client.post("/billing/purchases", json={"proof": proof})


async def send_notification(client, signed_payload):
    return await client.post(
        "/billing/app-store/notifications", json={"signedPayload": signed_payload}
    )


async def get_billing_status(client):
    return (await client.get("/billing/status")).json()
