from homestand.accounts.models import User


def build_target(row):
    target_type = "user" if isinstance(row, User) else row.target_type.value
    return {"target_type": target_type, "target_id": str(row.id)}


async def post_report(client, row, reason="spam"):
    return await client.post("/reports", json=build_target(row) | {"reason": reason})


async def fetch_queue(moderator_client, name="reported"):
    return (await moderator_client.get(f"/moderation/{name}")).raise_for_status().json()


async def fetch_actions(moderator_client):
    return (await moderator_client.get("/moderation/actions")).raise_for_status().json()["items"]


async def post_decision(moderator_client, item, decision):
    body = {field: item[field] for field in ("target_type", "target_id", "revision")}
    return await moderator_client.post("/moderation/decisions", json=body | {"decision": decision})


async def decide_first_item(moderator_client, decision, queue_name="reported"):
    """Return the id of the logged action."""
    items = await fetch_queue(moderator_client, queue_name)
    response = await post_decision(moderator_client, items[0], decision)
    return response.raise_for_status().json()["action_id"]


async def post_undo(moderator_client, action_id):
    return await moderator_client.post(f"/moderation/actions/{action_id}/undo")
