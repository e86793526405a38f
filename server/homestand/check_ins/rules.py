"""When and where a fan may check in."""

import math
from datetime import datetime, timedelta

from homestand.check_ins.schemas import DevicePosition
from homestand.core.errors import ApiError, ErrorCode
from homestand.games.models import Game, GameDate, Venue

OPENS_BEFORE_START = timedelta(hours=2)
CLOSES_AFTER_END = timedelta(hours=1)
# Closes the check-in of a game whose end the league never reported.
FALLBACK_GAME_DURATION = timedelta(hours=8)

CHECK_IN_RADIUS_METERS = 500
MAX_TRUSTED_ACCURACY_METERS = 200
EARTH_RADIUS_METERS = 6_371_000


def get_open_date(game: Game, *, now: datetime) -> GameDate:
    """Return the date of `game` whose check-in is open, or raise the reason that none is."""
    for game_date in game.all_dates:
        opens_at = game_date.start_time - OPENS_BEFORE_START
        ended_at = game_date.ended_at or game_date.start_time + FALLBACK_GAME_DURATION
        # A date that is called off early closes before it would have opened.
        if max(now, opens_at) > ended_at + CLOSES_AFTER_END:
            continue
        if now < opens_at:
            raise ApiError(
                ErrorCode.CHECK_IN_NOT_OPEN,
                f"check-in for game_id={game.id} opens at {opens_at.isoformat()}",
                opens_at=opens_at.isoformat(),
            )
        return game_date
    raise ApiError(ErrorCode.CHECK_IN_CLOSED, f"check-in for game_id={game.id} has closed")


def validate_position(position: DevicePosition, venue: Venue) -> None:
    if venue.latitude is None or venue.longitude is None:
        raise ApiError(ErrorCode.CHECK_IN_UNAVAILABLE, f"venue_id={venue.id} has no coordinates")

    distance_meters = calculate_distance_meters(position, venue.latitude, venue.longitude)
    may_be_on_either_side = abs(distance_meters - CHECK_IN_RADIUS_METERS) < position.accuracy_meters
    if may_be_on_either_side and position.accuracy_meters > MAX_TRUSTED_ACCURACY_METERS:
        raise ApiError(
            ErrorCode.POSITION_INACCURATE,
            f"accuracy_meters={position.accuracy_meters} exceeds {MAX_TRUSTED_ACCURACY_METERS}",
        )
    if distance_meters > CHECK_IN_RADIUS_METERS:
        raise ApiError(
            ErrorCode.TOO_FAR_FROM_VENUE,
            f"distance_meters={distance_meters} exceeds limit {CHECK_IN_RADIUS_METERS}",
            distance_meters=distance_meters,
        )


def calculate_distance_meters(position: DevicePosition, latitude: float, longitude: float) -> int:
    """Return the great-circle distance, by the haversine formula."""
    start_latitude, end_latitude = math.radians(position.latitude), math.radians(latitude)
    longitude_delta = math.radians(longitude - position.longitude)
    haversine = (
        math.sin((end_latitude - start_latitude) / 2) ** 2
        + math.cos(start_latitude) * math.cos(end_latitude) * math.sin(longitude_delta / 2) ** 2
    )
    return round(2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine))))
