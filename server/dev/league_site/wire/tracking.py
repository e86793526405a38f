"""Invented TrackMan measurements that agree with each pitch's call."""

from random import Random

from dev.league_site.baseball.clubs import CHIAYI, HUALIEN, TAIPEI_DOME, TAITUNG
from dev.league_site.schedule import ScheduledGame
from dev.league_site.wire.fields import Row
from dev.league_site.wire.live_log import MARKER_TEXTS

ZONE_HALF_WIDTH_METERS = 0.216
ZONE_BOTTOM_METERS = 0.486
ZONE_TOP_METERS = 0.963
BALL_RADIUS_METERS = 0.037
BATTER_OFFSET_METERS = 0.65
# The dome's radar alternates between working and failing for this many rounds.
DOME_OUTAGE_ROUND_COUNT = 20

# Checked in order: the first text that a row's content contains gives its call.
PITCH_CALLS = {
    "觸身死球": "HitByPitch",
    "壞球": "BallCalled",
    "好球沒揮棒": "StrikeCalled",
    "揮棒落空": "StrikeSwinging",
    "擊出界外球": "FoulBallNotFieldable",
    "擊出": "InPlay",
}
# The range of a pitch's distance outside the zone, by call. A negative distance is inside it.
ZONE_DISTANCE_RANGES_METERS = {
    "BallCalled": (BALL_RADIUS_METERS + 0.01, 0.45),
    "StrikeCalled": (-1, BALL_RADIUS_METERS / 2),
    "StrikeSwinging": (-1, 0.25),
    "FoulBallNotFieldable": (-1, 0.12),
    "InPlay": (-1, 0.07),
}


def has_tracking(scheduled: ScheduledGame) -> bool:
    if scheduled.ballpark == TAIPEI_DOME:
        return scheduled.round_index // DOME_OUTAGE_ROUND_COUNT % 2 == 1
    return scheduled.ballpark not in (CHIAYI, HUALIEN, TAITUNG)


def _draw_location(rng: Random, call: str) -> tuple[float, float]:
    if call == "HitByPitch":
        return rng.gauss(BATTER_OFFSET_METERS, 0.04), rng.uniform(0.6, 1.3)
    minimum, maximum = ZONE_DISTANCE_RANGES_METERS[call]
    while True:
        side, height = rng.gauss(0, 0.25), rng.gauss(0.7, 0.28)
        distance = max(
            abs(side) - ZONE_HALF_WIDTH_METERS,
            ZONE_BOTTOM_METERS - height,
            height - ZONE_TOP_METERS,
        )
        if minimum <= distance <= maximum:
            return side, height


def _draw_trackman(rng: Random, row: Row, is_final: bool) -> Row | None:
    if "1" not in (row["IsBall"], row["IsStrike"]) or row["Content"] in MARKER_TEXTS.values():
        return None
    call = next(call for text, call in PITCH_CALLS.items() if text in row["Content"])
    side, height = _draw_location(rng, call)
    is_fastball = rng.random() < 0.52
    fastball_speed_kmh = Random(row["PitcherAcnt"]).uniform(141, 151)
    speed_kmh = fastball_speed_kmh + (rng.gauss(0, 1.4) if is_fastball else rng.gauss(-18, 5))
    spin_rpm = rng.gauss(2230, 110) if is_fastball else rng.gauss(2200, 380)
    return {
        "Play": {
            "PitchTag": {
                "PitchCall": call if is_final else None,
                "AutoPitchType": "breakingball",
                "TaggedPitchType": "fastball" if is_fastball else "breakingball",
            }
        },
        "Pitch": {
            "Release": {"RelSpeed": speed_kmh, "SpinRate": spin_rpm},
            "Location": {
                "ZoneSpeed": speed_kmh * 0.915,
                "PlateLocSide": side,
                "PlateLocHeight": height,
            },
        },
        "Hit": None,
    }


def add_tracking(scheduled: ScheduledGame, log: list[Row], *, is_final: bool) -> list[Row]:
    """Measurements are drawn in log order, so a pitch keeps its values as the log grows."""
    rng = Random(f"{scheduled.seed}-tracking")
    return [row | {"Trackman": _draw_trackman(rng, row, is_final)} for row in log]
