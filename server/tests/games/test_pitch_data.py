from dataclasses import asdict

import pytest

from homestand.league.codes import EventKind, Half
from tests.support.clock import DEFAULT_TIME
from tests.support.game_reports import (
    TRACKING,
    apply_reports,
    build_event,
    build_home_run,
    build_report,
)
from tests.support.games import GAME_ID
from tests.support.users import DISTANT_FUTURE, create_user

GAME_PATH = f"/games/{GAME_ID}"
PITCH_DATA_PATH = f"{GAME_PATH}/pitch-data"

pytestmark = pytest.mark.usefixtures("game")


@pytest.fixture
async def pro_client(database, create_client):
    return create_client(await create_user(database, pro_until=DISTANT_FUTURE))


async def test_pro_fan_gets_the_pitches_by_plate_appearance(database, pro_client):
    report = build_report(
        build_event(tracking=TRACKING),
        build_event(kind=EventKind.MOUND_VISIT),
        build_event(),
        build_event(plate_appearance_index=2, tracking=TRACKING),
    )
    await apply_reports(database, report)

    plate_appearances = (await pro_client.get(PITCH_DATA_PATH)).json()["plate_appearances"]

    assert [[pitch["tracking"] for pitch in item["pitches"]] for item in plate_appearances] == [
        [asdict(TRACKING), None],
        [asdict(TRACKING)],
    ]


async def test_untracked_game_has_no_plate_appearances(database, pro_client):
    await apply_reports(database, build_report(build_event()))

    assert (await pro_client.get(PITCH_DATA_PATH)).json() == {"plate_appearances": []}


@pytest.mark.parametrize("pro_until", [None, DEFAULT_TIME], ids=["free", "lapsed"])
async def test_fan_without_pro_is_refused(database, create_client, pro_until):
    client = create_client(await create_user(database, pro_until=pro_until))

    assert (await client.get(PITCH_DATA_PATH)).json()["code"] == "pro_required"


async def test_guest_is_refused(guest_client):
    assert (await guest_client.get(PITCH_DATA_PATH)).json()["code"] == "sign_in_required"


@pytest.mark.parametrize(("tracking", "expected"), [(TRACKING, True), (None, False)])
async def test_detail_says_whether_tracking_exists(database, fetch_json, tracking, expected):
    await apply_reports(database, build_report(build_event(tracking=tracking)))

    assert (await fetch_json(GAME_PATH))["has_pitch_data"] is expected


@pytest.mark.parametrize("path", ["/games/today", GAME_PATH, f"{GAME_PATH}/log"])
async def test_other_responses_hold_no_location_velocity_or_spin(database, guest_client, path):
    events = [build_home_run(half, tracking=TRACKING) for half in Half]
    await apply_reports(database, build_report(*events))

    body = (await guest_client.get(path)).text

    assert "home_run" in body
    for name, value in asdict(TRACKING).items():
        assert name not in body
        assert f":{value}" not in body
