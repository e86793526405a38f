import json
import re
from dataclasses import asdict

import pytest

from tests.access.examples import TRACKED_PLAYS
from tests.access.operations import list_operations
from tests.support.game_reports import TRACKING, apply_reports, build_home_run, build_report
from tests.support.games import GAME_ID
from tests.support.waiting import wait_until

MEASUREMENTS = {name: value for name, value in asdict(TRACKING).items() if name != "pitch_type"}
# Matches a field's name, or its value under any name.
TRACKING_PATTERN = re.compile(
    "|".join(rf"{name}|[:,\[ ]{re.escape(str(value))}\b" for name, value in MEASUREMENTS.items())
)


@pytest.mark.parametrize(
    ("caller", "expected_operations"),
    [
        ("guest", []),
        ("lapsed_owner", []),
        ("pro_owner", ["GET /games/{game_id}/pitch-data"]),
    ],
)
async def test_only_the_pro_route_returns_tracking(client, examples, expected_operations):
    matching_operations = []
    for operation in list_operations():
        result = await client.call_operation(operation, **examples.build_request(operation))
        if TRACKING_PATTERN.search(result.text):
            matching_operations.append(operation)

    assert matching_operations == expected_operations


@pytest.mark.parametrize("caller", ["lapsed_owner"])
async def test_socket_events_of_a_tracked_play_hold_no_tracking(client, examples, database):
    received_events = []
    client.socket.client.on("*", lambda *event: received_events.append(event))
    await client.socket.emit_event("room:join", {"room_id": GAME_ID})

    async def has_received_message():
        return "message:new" in dict(received_events)

    new_play = build_home_run(inning=2, tracking=TRACKING)
    await apply_reports(database, build_report(*TRACKED_PLAYS, new_play))
    # Notifications are handled in order, so this message arrives after the play's events.
    await client.call_operation(
        "SOCKET message:send", **examples.build_request("SOCKET message:send")
    )
    await wait_until(has_received_message)

    assert "game:updated" in dict(received_events)
    assert not TRACKING_PATTERN.search(json.dumps(received_events))
