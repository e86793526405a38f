from datetime import timedelta
from uuid import uuid4

from tests.support.clock import DEFAULT_TIME
from tests.support.games import DRAGONS, GAME_ID, TODAY


def format_timestamp(**offset):
    """Return the time at `offset` from the test clock's initial time."""
    return (DEFAULT_TIME + timedelta(**offset)).isoformat()


def build_write(**overrides):
    defaults = {
        "id": str(uuid4()),
        "write_id": str(uuid4()),
        "game_id": GAME_ID,
        "attended_on": TODAY.isoformat(),
        "supported_team_id": DRAGONS,
        "seat": "內野 C 區 8 排 12 號",
        "spend_twd": 1280,
        "companions": ["阿哲"],
        "note": "",
        "ticket_photo_key": None,
        "photo_keys": [],
        "removed_photo_keys": [],
        "created_at": format_timestamp(hours=-1),
        "updated_at": format_timestamp(hours=-1),
    }
    return defaults | overrides


def build_edit(write, **changes):
    """Return another write of the same entry, by default a newer one."""
    return write | {"write_id": str(uuid4()), "updated_at": format_timestamp()} | changes


async def push_writes(client, writes, deleted_entry_ids=()):
    body = {"entries": writes, "deleted_entry_ids": deleted_entry_ids}
    return (await client.post("/diary/changes", json=body)).raise_for_status().json()


async def push_write(client, write):
    [result] = await push_writes(client, [write])
    return result


async def create_entry(client, **overrides):
    """Return the write that created the entry."""
    write = build_write(**overrides)
    assert (await push_write(client, write))["status"] == "applied"
    return write


async def delete_entry(client, entry_id):
    await push_writes(client, [], [entry_id])


async def pull_page(client, cursor=None):
    return (await client.get("/diary/changes", params={"cursor": cursor})).raise_for_status().json()


async def pull_entries(client):
    return (await pull_page(client))["entries"]
