"""The `Trackman` member of a log row, which only the stats site sends."""

from pydantic import AliasPath, Field

from homestand.league.codes import PitchType
from homestand.league.parsers.wire import WireModel
from homestand.league.types import PitchTracking

_PITCH_TYPES: dict[str | None, PitchType] = {
    "fastball": PitchType.FASTBALL,
    "breakingball": PitchType.BREAKING_BALL,
}


class TrackingRecord(WireModel):
    # `AutoPitchType` is a constant, and `ZoneSpeed` is not the speed that scoreboards show.
    pitch_type: str | None = Field(
        validation_alias=AliasPath("Play", "PitchTag", "TaggedPitchType")
    )
    speed_kmh: float | None = Field(
        validation_alias=AliasPath("Pitch", "Release", "RelSpeed"), ge=0, le=999
    )
    spin_rpm: float | None = Field(
        validation_alias=AliasPath("Pitch", "Release", "SpinRate"), ge=0, le=9999
    )
    side_meters: float | None = Field(
        validation_alias=AliasPath("Pitch", "Location", "PlateLocSide")
    )
    height_meters: float | None = Field(
        validation_alias=AliasPath("Pitch", "Location", "PlateLocHeight")
    )


def build_tracking(record: TrackingRecord | None) -> PitchTracking | None:
    """Return `None` unless the radar measured location, speed and spin."""
    if (
        record is None
        or record.side_meters is None
        or record.height_meters is None
        or record.speed_kmh is None
        or record.spin_rpm is None
    ):
        return None
    return PitchTracking(
        # `PlateLocSide` is from the pitcher's view.
        plate_x=round(-record.side_meters, 3),
        plate_z=round(record.height_meters, 3),
        speed_kmh=round(record.speed_kmh, 1),
        spin_rpm=round(record.spin_rpm),
        pitch_type=_PITCH_TYPES.get(record.pitch_type),
    )
